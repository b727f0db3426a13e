import { Platform } from 'react-native';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { PERMISSIONS, request } from 'react-native-permissions';
import { delay } from 'es-toolkit';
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

const PICKER_CLOSING_MS = 700;

async function openLibrary(selectionLimit: number) {
  const answer = await launchImageLibrary({ ...uploadSized, selectionLimit });
  // iOS answers as its picker starts to close, and until it has closed ignores
  // the closing of the sheet under it, which would then block the app for good.
  if (Platform.OS === 'ios') {
    await delay(PICKER_CLOSING_MS);
  }
  return answer;
}

export const photos: Device['photos'] = {
  async pick(source, most, purpose) {
    if (source === 'camera' && (await cameraDenied())) {
      return { problem: 'denied' };
    }
    const cameraType = purpose === 'avatar' ? 'front' : 'back';
    const { errorCode, assets = [] } = await (source === 'camera'
      ? launchCamera({ ...uploadSized, cameraType })
      : openLibrary(most));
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
