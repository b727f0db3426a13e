import { Platform } from 'react-native';
import notifee, {
  AndroidImportance,
  AndroidStyle,
  AuthorizationStatus,
  type NotificationSettings,
} from '@notifee/react-native';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { escape } from 'es-toolkit';
import { palettes } from '@/theme/palettes';
import type { Device, NotificationPermission } from '../device';
import { watchNotificationTaps } from './notificationTaps';

type Notifications = Device['notifications'];

const askedKey = 'device.notificationsAsked';

async function permissionFrom({
  authorizationStatus,
}: NotificationSettings): Promise<NotificationPermission> {
  switch (authorizationStatus) {
    case AuthorizationStatus.NOT_DETERMINED:
      return 'unasked';
    case AuthorizationStatus.DENIED:
      // Android says "denied" before it has ever asked.
      return Platform.OS === 'android' &&
        !(await AsyncStorage.getItem(askedKey))
        ? 'unasked'
        : 'denied';
    default:
      return 'granted';
  }
}

async function ask() {
  const settings = await notifee.requestPermission();
  await AsyncStorage.setItem(askedKey, 'yes');
  return permissionFrom(settings);
}

/** Android reads a title and a body as HTML, and they can quote users. */
const forAndroid = async (
  title: string,
  body: string,
  channelName: string,
) => ({
  title: escape(title),
  body: escape(body),
  android: {
    channelId: await notifee.createChannel({
      id: 'trips',
      name: channelName,
      importance: AndroidImportance.HIGH,
      sound: 'default',
    }),
    smallIcon: 'ic_notification',
    color: palettes.light.brand,
    pressAction: { id: 'default' },
    ...(body && {
      style: { type: AndroidStyle.BIGTEXT, text: escape(body) } as const,
    }),
  },
});

const show: Notifications['show'] = async ({
  id,
  title,
  body,
  channelName,
  path,
}) => {
  const content =
    Platform.OS === 'android'
      ? await forAndroid(title, body, channelName)
      : { title, body, ios: { sound: 'default' } };
  await notifee.displayNotification({ id, data: { path }, ...content });
};

export const createNotifications = (): Notifications => ({
  permission: () => notifee.getNotificationSettings().then(permissionFrom),
  ask,
  show,
  onOpen: watchNotificationTaps(),
});
