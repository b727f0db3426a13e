import type { Actions } from './core/action';

export const statusActions: Actions<'app.status'> = {
  'app.status': {
    access: 'anyone',
    input: {},
    run: async ({ setting }) => ({
      minimumVersion: setting('MINIMUM_APP_VERSION'),
      appStoreUrl: setting('APP_STORE_URL'),
      playStoreUrl: setting('PLAY_STORE_URL'),
      termsUrl: setting('TERMS_URL'),
      privacyUrl: setting('PRIVACY_URL'),
      supportEmail: setting('SUPPORT_EMAIL'),
    }),
  },
};
