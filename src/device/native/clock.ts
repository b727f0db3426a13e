import { AppState } from 'react-native';
import type { Device } from '../device';

export const clock: Device['clock'] = {
  now: () => Date.now(),
  onJump(listener) {
    const subscription = AppState.addEventListener('change', state => {
      if (state === 'active') {
        listener();
      }
    });
    return () => subscription.remove();
  },
};
