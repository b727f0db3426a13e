import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

function subscribe(listener: () => void) {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

/** Whether the user is looking at the app. */
export const useIsInFront = () =>
  useSyncExternalStore(subscribe, () => AppState.currentState === 'active');
