import NetInfo from '@react-native-community/netinfo';
import type { Device } from '../device';

export const watchNetwork: Device['watchNetwork'] = listener => {
  let reported: boolean | undefined;
  return NetInfo.addEventListener(({ isConnected, isInternetReachable }) => {
    // Both are null until known, which must not flash the offline banner.
    const online = isConnected !== false && isInternetReachable !== false;
    if (online !== reported) {
      reported = online;
      listener(online);
    }
  });
};
