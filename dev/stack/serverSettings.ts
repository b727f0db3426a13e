import { settingsFrom, type SettingName } from '@server/core/settings';
import { newAppleKey } from '../standIns/apple';
import { audiences } from '../standIns/identity';
import { HOST, pageUrl, type Ports } from './addresses';

/** The server's settings, pointed at this stack's stand-ins. */
export function serverSettings(ports: Ports) {
  const standIns = `${pageUrl(ports)}/stand-ins`;
  return settingsFrom({
    APP_STORE_URL: 'https://kerbkey.example/app-store',
    APPLE_AUTH_URL: `${standIns}/apple`,
    APPLE_BUNDLE_ID: audiences.apple,
    APPLE_KEY_ID: 'dev',
    APPLE_PRIVATE_KEY: newAppleKey(),
    APPLE_TEAM_ID: 'dev',
    GOOGLE_WEB_CLIENT_ID: audiences.google,
    HASH_KEY: 'dev',
    MAIL_FROM: 'Kerbkey <hello@kerbkey.example>',
    MINIMUM_APP_VERSION: '1.0.0',
    PAYMENTS_KEY: 'dev',
    PAYMENTS_URL: `${standIns}/payments`,
    PLAY_STORE_URL: 'https://kerbkey.example/play-store',
    PRIVACY_URL: 'https://kerbkey.example/privacy',
    PUSH_KEY: 'dev',
    PUSH_URL: `${standIns}/push`,
    SMTP_URL: `smtp://${HOST}:${ports.smtp}`,
    SUPPORT_EMAIL: 'support@kerbkey.example',
    TERMS_URL: 'https://kerbkey.example/terms',
    VEHICLE_ACCESS_KEY: 'dev',
    VEHICLE_ACCESS_URL: `${standIns}/vehicle-access`,
  } satisfies Record<SettingName, string>);
}

/** What makes the Admin SDK talk to this stack's emulators and to nothing else. */
export const emulatorEnvironment = (ports: Ports) => ({
  FIRESTORE_EMULATOR_HOST: `${HOST}:${ports.firestore}`,
  FIREBASE_AUTH_EMULATOR_HOST: `${HOST}:${ports.auth}`,
  METADATA_SERVER_DETECTION: 'none',
});
