import { useEffect } from 'react';
import { withTimeout } from 'es-toolkit';
import { v4 as uuid } from 'uuid';
import { SECOND } from '@domain/time';
import { useAppDispatch, useAppSelector, useOnline } from '@/store/hooks';
import { perform } from '@/store/outside';
import { preferences } from '@/store/preferences';
import { useTask } from './useTask';

const SIGN_OUT_PATIENCE = 5 * SECOND;

const useToken = () =>
  useAppSelector(state => state.preferences.installationId);

/** Has pushes for the signed-in user sent here. Each start and reconnection tries. */
export function useRegisteredInstallation() {
  const dispatch = useAppDispatch();
  const online = useOnline();
  const token = useToken();
  useEffect(() => {
    if (!token) {
      dispatch(preferences.actions.chosen({ installationId: uuid() }));
    } else if (online) {
      void Promise.allSettled([
        dispatch(perform('installation.register', { token })),
      ]);
    }
  }, [dispatch, online, token]);
}

/** Ends pushes to this phone. It never throws, and never holds a sign-out up for long. */
export function useForgetInstallation(): () => Promise<unknown> {
  const dispatch = useAppDispatch();
  const token = useToken();
  return useTask(async () => {
    if (token) {
      await withTimeout(
        () => dispatch(perform('installation.forget', { token })),
        SIGN_OUT_PATIENCE,
      );
    }
  }).run;
}
