import { Platform } from 'react-native';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { PERMISSIONS, request } from 'react-native-permissions';
import type { Device } from '../device';

// A quality below 1 also makes iOS turn HEIC into JPEG.
const uploadSized = {
  mediaType: 'photo',
  maxWidth: 2000,
  maxHeight: 2000,
  quality: 0.8,
} as const;

const asDataUrl = (file: Blob) =>
  new Promise<string>((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(String(reader.result));
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(file);
  });

// The picker never checks on iOS: a denied camera would open as a black screen.
const cameraDenied = async () =>
  Platform.OS === 'ios' &&
  (await request(PERMISSIONS.IOS.CAMERA)) === 'blocked';

export const photos: Device['photos'] = {
  async pick(source, most, purpose) {
    if (source === 'camera' && (await cameraDenied())) {
      return { problem: 'denied' };
    }
    const cameraType = purpose === 'avatar' ? 'front' : 'back';
    const { errorCode, assets = [] } = await (source === 'camera'
      ? launchCamera({ ...uploadSized, cameraType })
      : launchImageLibrary({ ...uploadSized, selectionLimit: most }));
    if (errorCode) {
      return { problem: errorCode === 'permission' ? 'denied' : 'unavailable' };
    }
    // Older Android pickers ignore the selection limit.
    return assets
      .flatMap(({ uri }) => (uri ? [{ uri, source }] : []))
      .slice(0, most);
  },

  async read(uri) {
    const file = await fetch(uri).catch(() => null);
    if (!file) {
      return null;
    }
    const [, base64] = (await asDataUrl(await file.blob())).split(',');
    return base64 || null;
  },
};
