import { GoogleSignin } from '@react-native-google-signin/google-signin';
import type { Device } from '../device';

export function createPlatformSignIn(
  webClientId?: string,
): Device['platformSignIn'] {
  GoogleSignin.configure(webClientId ? { webClientId } : {});
  return {
    provider: 'google',
    async start() {
      if (!webClientId) {
        throw new Error('Google sign-in needs GOOGLE_WEB_CLIENT_ID in .env.');
      }
      await GoogleSignin.hasPlayServices();
      const answer = await GoogleSignin.signIn();
      if (answer.type === 'cancelled') {
        return null;
      }
      const { idToken, user } = answer.data;
      if (!idToken) {
        throw new Error('Google gave no ID token.');
      }
      return { idToken, ...(user.name && { name: user.name }) };
    },
    // Otherwise the next sign-in skips the account chooser.
    async forget() {
      await GoogleSignin.signOut();
    },
  };
}
