import { useEffect } from 'react';
import { v4 as uuid } from 'uuid';
import { useAppDispatch, useAppSelector, useOnline } from '@/store/hooks';
import { perform } from '@/store/outside';
import { preferences } from '@/store/preferences';

const { chosen } = preferences.actions;

/**
 * Has pushes sent here for whoever is signed in, and ends them once nobody is.
 * Each start and reconnection tries, so a sign-out while offline counts too.
 */
export function useInstallation() {
  const dispatch = useAppDispatch();
  const online = useOnline();
  const userId = useAppSelector(state => state.session.userId);
  const token = useAppSelector(state => state.preferences.installationId);
  const mayGetPushes = useAppSelector(state => state.preferences.mayGetPushes);
  useEffect(() => {
    if (userId && !mayGetPushes) {
      dispatch(chosen({ installationId: token ?? uuid(), mayGetPushes: true }));
    } else if (userId !== undefined && token && mayGetPushes && online) {
      void Promise.allSettled([
        userId
          ? dispatch(perform('installation.register', { token }))
          : dispatch(perform('installation.forget', { token })).then(() =>
              dispatch(chosen({ mayGetPushes: false })),
            ),
      ]);
    }
  }, [dispatch, mayGetPushes, online, token, userId]);
}
