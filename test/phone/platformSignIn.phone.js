import { appleAuth } from '@invertase/react-native-apple-authentication';
import { GoogleSignin } from '@react-native-google-signin/google-signin';
import { createPlatformSignIn as google } from '../../src/device/native/platformSignIn.android';
import { createPlatformSignIn as apple } from '../../src/device/native/platformSignIn.ios';

jest.mock('@invertase/react-native-apple-authentication', () => ({
  appleAuth: {
    Error: { CANCELED: '1001' },
    Operation: { LOGIN: 1 },
    Scope: { EMAIL: 0, FULL_NAME: 1 },
    performRequest: jest.fn(),
  },
}));
jest.mock('@react-native-google-signin/google-signin', () => ({
  GoogleSignin: {
    configure: jest.fn(),
    hasPlayServices: jest.fn(),
    signIn: jest.fn(),
  },
}));

describe('Apple', () => {
  test.each([
    [{ givenName: 'Ada', familyName: 'Obi' }, { name: 'Ada Obi' }],
    [{ givenName: null, familyName: null }, {}],
  ])(
    'gives the raw nonce, and a name only if there is one: %j',
    async (fullName, name) => {
      const proof = { nonce: 'raw', authorizationCode: 'code' };
      appleAuth.performRequest.mockResolvedValue({
        identityToken: 'jwt',
        fullName,
        ...proof,
      });
      expect(await apple().start()).toStrictEqual({
        idToken: 'jwt',
        ...proof,
        ...name,
      });
    },
  );

  test('backing out is null, and a failure is thrown', async () => {
    appleAuth.performRequest.mockRejectedValue({ code: '1001' });
    expect(await apple().start()).toBeNull();
    appleAuth.performRequest.mockRejectedValue({ code: '1004' });
    await expect(apple().start()).rejects.toEqual({ code: '1004' });
  });
});

describe('Google', () => {
  test('gives a token for the configured client', async () => {
    GoogleSignin.signIn.mockResolvedValue({
      type: 'success',
      data: { idToken: 'jwt', user: { name: 'Ada Obi' } },
    });
    expect(await google('client').start()).toEqual({
      idToken: 'jwt',
      name: 'Ada Obi',
    });
    expect(GoogleSignin.configure).toHaveBeenCalledWith({
      webClientId: 'client',
    });
  });

  test('backing out is null', async () => {
    GoogleSignin.signIn.mockResolvedValue({ type: 'cancelled', data: null });
    expect(await google('client').start()).toBeNull();
  });

  test('a missing client id is named', async () => {
    await expect(google().start()).rejects.toThrow('GOOGLE_WEB_CLIENT_ID');
  });
});
