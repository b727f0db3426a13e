import Share from 'react-native-share';
import { encode } from 'js-base64';
import type { Device } from '../device';

export const shareFile: Device['shareFile'] = async ({ name, type, text }) => {
  await Share.open({
    // With `url` and `filename`, Android would add a second extension.
    urls: [`data:${type};base64,${encode(text)}`],
    filenames: [name],
    // The library's Android file provider serves only the internal cache.
    useInternalStorage: true,
    failOnCancel: false,
  });
};
