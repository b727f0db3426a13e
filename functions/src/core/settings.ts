import { Refused } from '@domain/refusal';

export const secretNames = [
  'APPLE_PRIVATE_KEY',
  'HASH_KEY',
  'PAYMENTS_KEY',
  'PUSH_KEY',
  'SMTP_URL',
  'VEHICLE_ACCESS_KEY',
] as const;

export type SettingName =
  | (typeof secretNames)[number]
  | 'APP_STORE_URL'
  | 'APPLE_AUTH_URL'
  | 'APPLE_BUNDLE_ID'
  | 'APPLE_KEY_ID'
  | 'APPLE_TEAM_ID'
  | 'GOOGLE_WEB_CLIENT_ID'
  | 'MAIL_FROM'
  | 'MINIMUM_APP_VERSION'
  | 'PAYMENTS_URL'
  | 'PLAY_STORE_URL'
  | 'PRIVACY_URL'
  | 'PUSH_URL'
  | 'SUPPORT_EMAIL'
  | 'TERMS_URL'
  | 'VEHICLE_ACCESS_URL';

export type ReadSetting = (name: SettingName) => string;

/** Reads on use, so a missing setting stops only what needs it, by name. */
export const settingsFrom =
  (values: Partial<Record<string, string>>): ReadSetting =>
  name => {
    const value = values[name]?.trim();
    if (!value) {
      throw new Refused('settingMissing', { name });
    }
    return value;
  };
