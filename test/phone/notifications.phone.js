import { Platform } from 'react-native';
import notifee, { AuthorizationStatus, EventType } from '@notifee/react-native';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { createNotifications } from '@/device/native/notifications';

jest.mock('@notifee/react-native', () => ({
  ...require('@notifee/react-native/dist/types/Notification'),
  ...require('@notifee/react-native/dist/types/NotificationAndroid'),
  createChannel: jest.fn(async channel => channel.id),
  displayNotification: jest.fn(),
  getInitialNotification: jest.fn(async () => null),
  getNotificationSettings: jest.fn(),
  onBackgroundEvent: jest.fn(),
  onForegroundEvent: jest.fn(),
  requestPermission: jest.fn(),
}));
jest.mock('@react-native-async-storage/async-storage', () => {
  const items = new Map();
  return {
    getItem: async key => items.get(key) ?? null,
    setItem: async (key, value) => items.set(key, value),
    clear: async () => items.clear(),
  };
});

const notification = { id: 'n1', data: { path: 'trips/t1' } };
const notice = {
  id: 'n1',
  title: 'Tom & Jo',
  body: 'Use <b>bay 2</b>',
  channelName: 'Trips',
  path: 'trips/t1',
};

const send = (subscribe, type) =>
  subscribe.mock.lastCall[0]({ type, detail: { notification } });

function systemSays(status) {
  const settings = { authorizationStatus: AuthorizationStatus[status] };
  notifee.getNotificationSettings.mockResolvedValue(settings);
  notifee.requestPermission.mockResolvedValue(settings);
}

beforeEach(() => AsyncStorage.clear());

test.each([
  ['NOT_DETERMINED', 'unasked'],
  ['DENIED', 'denied'],
  ['AUTHORIZED', 'granted'],
  ['PROVISIONAL', 'granted'],
])('on iOS %s is %s', async (status, permission) => {
  Platform.OS = 'ios';
  systemSays(status);
  expect(await createNotifications().permission()).toBe(permission);
});

test('Android is denied only once it has asked, also after a restart', async () => {
  Platform.OS = 'android';
  systemSays('DENIED');
  expect(await createNotifications().permission()).toBe('unasked');
  expect(await createNotifications().ask()).toBe('denied');
  expect(await createNotifications().permission()).toBe('denied');
});

test.each([
  ['ios', 'Tom & Jo', 'Use <b>bay 2</b>'],
  ['android', 'Tom &amp; Jo', 'Use &lt;b&gt;bay 2&lt;/b&gt;'],
])('on %s, what a user typed stays text', async (platform, title, body) => {
  Platform.OS = platform;
  await createNotifications().show(notice);
  expect(notifee.displayNotification).toHaveBeenCalledWith(
    expect.objectContaining({ ...notification, title, body }),
  );
});

test('the tap that launched the app waits for a listener and opens once', async () => {
  notifee.getInitialNotification.mockResolvedValueOnce({ notification });
  const { onOpen } = createNotifications();
  await new Promise(setImmediate);
  const opened = jest.fn();
  onOpen(opened);
  expect(opened).toHaveBeenCalledWith('trips/t1');
  await send(notifee.onBackgroundEvent, EventType.PRESS);
  expect(opened).toHaveBeenCalledTimes(1);
});

test('a notification shown again opens again, and dismissing opens nothing', async () => {
  const opened = jest.fn();
  const stop = createNotifications().onOpen(opened);
  await send(notifee.onForegroundEvent, EventType.DISMISSED);
  expect(opened).not.toHaveBeenCalled();
  await send(notifee.onForegroundEvent, EventType.PRESS);
  await send(notifee.onForegroundEvent, EventType.DELIVERED);
  await send(notifee.onBackgroundEvent, EventType.PRESS);
  expect(opened).toHaveBeenCalledTimes(2);

  stop();
  await send(notifee.onForegroundEvent, EventType.DELIVERED);
  await send(notifee.onForegroundEvent, EventType.PRESS);
  expect(opened).toHaveBeenCalledTimes(2);
});
