import type { Device } from '@/device/device';
import { control } from '../devServer';
import { chooseAccount } from './accountChooser';
import { phone } from './phone';

export const platformSignIn: Device['platformSignIn'] = {
  get provider() {
    return phone().system === 'ios' ? 'apple' : 'google';
  },
  async start() {
    const { provider } = platformSignIn;
    const isApple = provider === 'apple';
    const account = await chooseAccount(
      `Stand-in for ${isApple ? 'Apple' : 'Google'}`,
    );
    if (!account) {
      return null;
    }
    const { name, email } = account;
    const nonce = isApple ? crypto.randomUUID() : undefined;
    const idToken = await control<string>('identity/token', {
      provider,
      email,
      nonce,
    });
    return {
      idToken,
      nonce,
      name,
      ...(isApple && { authorizationCode: crypto.randomUUID() }),
    };
  },
  forget: async () => {},
};
