import { Platform } from 'react-native';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { request } from 'react-native-permissions';
import { photos } from '@/device/native/photos';

jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);
jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));

global.fetch = jest.fn();
global.FileReader = class {
  readAsDataURL(bytes) {
    this.result = `data:image/jpeg;base64,${bytes.toString('base64')}`;
    this.onload();
  }
};

test('a denied camera on iOS is reported, not opened', async () => {
  Platform.OS = 'ios';
  request.mockResolvedValueOnce('blocked');
  expect(await photos.pick('camera', 1)).toEqual({ problem: 'denied' });
  expect(launchCamera).not.toHaveBeenCalled();
});

test('the camera on Android needs no permission', async () => {
  Platform.OS = 'android';
  launchCamera.mockResolvedValue({ assets: [{ uri: 'file:///a.jpg' }] });
  expect(await photos.pick('camera', 4)).toEqual([
    { uri: 'file:///a.jpg', source: 'camera' },
  ]);
  expect(request).not.toHaveBeenCalled();
});

test.each([
  ['avatar', 'front'],
  ['checkin', 'back'],
])('a photo for %s opens the %s camera', async (purpose, cameraType) => {
  launchCamera.mockResolvedValue({ didCancel: true });
  await photos.pick('camera', 1, purpose);
  expect(launchCamera.mock.lastCall).toMatchObject([{ cameraType }]);
});

test('the library gives no more than was asked, and no photo without a file', async () => {
  launchImageLibrary.mockResolvedValue({
    assets: [{ uri: 'a' }, {}, { uri: 'b' }, { uri: 'c' }],
  });
  expect(await photos.pick('library', 2)).toEqual([
    { uri: 'a', source: 'library' },
    { uri: 'b', source: 'library' },
  ]);
});

test('the library on iOS answers only once its picker has closed', async () => {
  Platform.OS = 'ios';
  jest.useFakeTimers();
  launchImageLibrary.mockResolvedValue({ didCancel: true });
  const answered = jest.fn();
  photos.pick('library', 1).then(answered);
  await jest.advanceTimersByTimeAsync(500);
  expect(answered).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(500);
  expect(answered).toHaveBeenCalledWith([]);
  jest.useRealTimers();
});

test.each([
  [{ didCancel: true }, []],
  [{ errorCode: 'permission' }, { problem: 'denied' }],
  [{ errorCode: 'camera_unavailable' }, { problem: 'unavailable' }],
  [{ errorCode: 'others' }, { problem: 'unavailable' }],
])('the picker answering %j gives %j', async (answer, result) => {
  launchCamera.mockResolvedValue(answer);
  expect(await photos.pick('camera', 1)).toEqual(result);
});

test('a photo is read as bare base64', async () => {
  fetch.mockResolvedValue({ blob: async () => Buffer.from([255, 216, 255]) });
  expect(await photos.read('file:///a.jpg')).toBe('/9j/');
});

test('a photo that is gone or emptied reads as null', async () => {
  fetch.mockRejectedValue(new TypeError('Network request failed'));
  expect(await photos.read('file:///a.jpg')).toBeNull();
  fetch.mockResolvedValue({ blob: async () => Buffer.alloc(0) });
  expect(await photos.read('file:///a.jpg')).toBeNull();
});
