import { AppState } from 'react-native';
import Share from 'react-native-share';
import NetInfo from '@react-native-community/netinfo';
import { clock } from '@/device/native/clock';
import { shareFile } from '@/device/native/shareFile';
import { watchNetwork } from '@/device/native/watchNetwork';

jest.mock('react-native-share', () => ({ open: jest.fn() }));
jest.mock('@react-native-community/netinfo', () => ({
  addEventListener: jest.fn(),
}));

test('the network is offline only when known to be, and each change comes once', () => {
  const states = [];
  watchNetwork(online => states.push(online));
  const [report] = NetInfo.addEventListener.mock.lastCall;
  report({ isConnected: null, isInternetReachable: null });
  report({ isConnected: true, isInternetReachable: true });
  report({ isConnected: true, isInternetReachable: false });
  report({ isConnected: true, isInternetReachable: null });
  report({ isConnected: false, isInternetReachable: null });
  expect(states).toEqual([true, false, true, false]);
});

test('the clock may have jumped when the app wakes, not when it sleeps', () => {
  const jumped = jest.fn();
  clock.onJump(jumped);
  const [, become] = AppState.addEventListener.mock.lastCall;
  become('background');
  expect(jumped).not.toHaveBeenCalled();
  become('active');
  expect(jumped).toHaveBeenCalledTimes(1);
});

test('a shared file keeps its name and every character', async () => {
  const text = '\uFEFFCitroën,¥9000,東京 🚗\r\n';
  await shareFile({ name: 'earnings.csv', type: 'text/csv', text });
  const [{ urls, filenames }] = Share.open.mock.lastCall;
  expect(filenames).toEqual(['earnings.csv']);
  expect(urls).toEqual([
    `data:text/csv;base64,${Buffer.from(text).toString('base64')}`,
  ]);
});
