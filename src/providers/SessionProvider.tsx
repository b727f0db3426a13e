import { useEffect, type ReactNode } from 'react';
import { useAnswer } from '@/hooks/useAnswer';
import { useInstallation } from '@/hooks/useInstallation';
import { watchSession } from '@/services/session.service';
import { api } from '@/store/api';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { session } from '@/store/session';
import { useBackend, useDevice } from './outside';

function ServerClock() {
  const device = useDevice();
  // Every answer carries the server's time, so asking anything sets the clock.
  const { retry } = useAnswer('app.status', {});
  useEffect(() => device.clock.onJump(retry), [device, retry]);
  return null;
}

/** Follows the sign-in, the network and the clock. Draws once the first is known. */
export function SessionProvider({ children }: { children: ReactNode }) {
  const device = useDevice();
  const backend = useBackend();
  const dispatch = useAppDispatch();
  const restored = useAppSelector(state => state.restored);
  const known = useAppSelector(state => state.session.userId !== undefined);
  useInstallation();

  useEffect(() => {
    if (!restored) {
      return;
    }
    let lastUserId: string | null = null;
    const stops = [
      device.watchNetwork(online => {
        dispatch(session.actions.networkChanged(online));
        const { onOnline, onOffline } = api.internalActions;
        dispatch(online ? onOnline() : onOffline());
      }),
      watchSession(backend, userId => {
        dispatch(session.actions.userChanged(userId));
        if (lastUserId) {
          dispatch(api.util.resetApiState());
        }
        lastUserId = userId;
      }),
    ];
    return () => stops.forEach(stop => stop());
  }, [backend, device, dispatch, restored]);

  return (
    known && (
      <>
        <ServerClock />
        {children}
      </>
    )
  );
}
