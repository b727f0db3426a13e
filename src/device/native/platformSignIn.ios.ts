import { appleAuth } from '@invertase/react-native-apple-authentication';
import type { Device, PlatformCredential } from '../device';

async function askApple(): Promise<PlatformCredential> {
  // The library makes the nonce, sends Apple its SHA-256 and returns it raw.
  const { identityToken, nonce, authorizationCode, fullName } =
    await appleAuth.performRequest({
      requestedOperation: appleAuth.Operation.LOGIN,
      // Apple leaves the name out unless its scope comes first.
      requestedScopes: [appleAuth.Scope.FULL_NAME, appleAuth.Scope.EMAIL],
    });
  if (!identityToken) {
    throw new Error('Apple gave no identity token.');
  }
  const names = [fullName?.givenName, fullName?.familyName].filter(Boolean);
  return {
    idToken: identityToken,
    nonce,
    ...(authorizationCode && { authorizationCode }),
    ...(names.length > 0 && { name: names.join(' ') }),
  };
}

export const createPlatformSignIn = (): Device['platformSignIn'] => ({
  provider: 'apple',
  start: () =>
    askApple().catch((error: { code?: string }) => {
      if (error.code === appleAuth.Error.CANCELED) {
        return null;
      }
      throw error;
    }),
  // Apple keeps no session in the app.
  forget: async () => {},
});
