import { Appearance, Linking, Platform } from 'react-native';
import type { Device } from '../device';
import { clock } from './clock';
import { startCrashReports } from './crashReports';
import { locate } from './locate';
import { NativeMap } from './NativeMap';
import { createNotifications } from './notifications';
import { photos } from './photos';
import { PinList } from './PinList';
import { createPlatformSignIn } from './platformSignIn';
import { shareFile } from './shareFile';
import { TimePicker } from './TimePicker';
import { watchNetwork } from './watchNetwork';

type DeviceKeys = {
  googleMapsKey?: string;
  googleClientId?: string;
  sentryDsn?: string;
};

/** Call once, at the top of an entry file: it starts listening at once. */
export function createDevice(keys: DeviceKeys): Device {
  // Google's map crashes the app when it is mounted without a key.
  const canDrawMap = Platform.OS === 'ios' || Boolean(keys.googleMapsKey);
  return {
    reportCrash: startCrashReports(keys.sentryDsn),
    clock,
    watchNetwork,
    locate,
    photos,
    Map: canDrawMap ? NativeMap : PinList,
    TimePicker,
    notifications: createNotifications(),
    platformSignIn: createPlatformSignIn(keys.googleClientId),
    setTheme: theme =>
      Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme),
    shareFile,
    openUrl: url => Linking.openURL(url),
    openSystemSettings: () => Linking.openSettings(),
  };
}
