import type { Device } from '@/device/device';
import { phone } from './phone';

export const platformSignIn: Device['platformSignIn'] = {
  get provider() {
    return phone().system === 'ios' ? 'apple' : 'google';
  },
  start: async () => null,
  forget: async () => {},
};
