import { Platform } from 'react-native';
import { checkMultiple, requestMultiple } from 'react-native-permissions';
import Geolocation from '@react-native-community/geolocation';
import { locate } from '@/device/native/locate';

jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);
jest.mock('@react-native-community/geolocation', () => ({
  setRNConfiguration: jest.fn(),
  getCurrentPosition: jest.fn(),
}));

beforeEach(() => {
  Platform.OS = 'android';
  checkMultiple.mockResolvedValue({ fine: 'denied', coarse: 'denied' });
  requestMultiple.mockResolvedValue({ fine: 'granted', coarse: 'granted' });
  Geolocation.getCurrentPosition.mockImplementation(found =>
    found({ coords: { latitude: 48.85, longitude: 2.35 } }),
  );
});

test('iOS is asked for the location only while the app is in use', async () => {
  Platform.OS = 'ios';
  expect(await locate()).toEqual({ lat: 48.85, lng: 2.35 });
  expect(requestMultiple).toHaveBeenCalledWith([
    'ios.permission.LOCATION_WHEN_IN_USE',
  ]);
});

test('an approximate location is enough, and is not asked about again', async () => {
  checkMultiple.mockResolvedValue({ fine: 'denied', coarse: 'granted' });
  expect(await locate()).toEqual({ lat: 48.85, lng: 2.35 });
  expect(requestMultiple).not.toHaveBeenCalled();
});

test('a refusal is denied without waiting for a fix', async () => {
  requestMultiple.mockResolvedValue({ fine: 'blocked', coarse: 'denied' });
  expect(await locate()).toEqual({ problem: 'denied' });
  expect(Geolocation.getCurrentPosition).not.toHaveBeenCalled();
});

test.each([
  [1, 'denied'],
  [2, 'unavailable'],
  [3, 'unavailable'],
])('location error %i is %s', async (code, problem) => {
  Geolocation.getCurrentPosition.mockImplementation((_found, failed) =>
    failed({ code, PERMISSION_DENIED: 1 }),
  );
  expect(await locate()).toEqual({ problem });
});
