import { Platform } from 'react-native';
import {
  checkMultiple,
  PERMISSIONS,
  requestMultiple,
  type Permission,
} from 'react-native-permissions';
import Geolocation from '@react-native-community/geolocation';
import type { Device } from '../device';

// High accuracy means GPS alone on Android, which fails indoors and for anyone
// who shares only an approximate location.
const recentFix = {
  enableHighAccuracy: false,
  maximumAge: 60_000,
  timeout: 15_000,
};

const anyGranted = (answers: object) =>
  Object.values(answers).includes('granted');

async function allowed() {
  const { ANDROID, IOS } = PERMISSIONS;
  const permissions: Permission[] =
    Platform.OS === 'ios'
      ? [IOS.LOCATION_WHEN_IN_USE]
      : [ANDROID.ACCESS_FINE_LOCATION, ANDROID.ACCESS_COARSE_LOCATION];
  // Asking again would nag someone who chose "approximate".
  return (
    anyGranted(await checkMultiple(permissions)) ||
    anyGranted(await requestMultiple(permissions))
  );
}

export const locate: Device['locate'] = async () => {
  if (!(await allowed())) {
    return { problem: 'denied' };
  }
  Geolocation.setRNConfiguration({
    skipPermissionRequests: true,
    authorizationLevel: 'whenInUse',
    locationProvider: 'android',
    enableBackgroundLocationUpdates: false,
  });
  return new Promise(resolve =>
    Geolocation.getCurrentPosition(
      ({ coords }) => resolve({ lat: coords.latitude, lng: coords.longitude }),
      ({ code, PERMISSION_DENIED }) =>
        resolve({
          problem: code === PERMISSION_DENIED ? 'denied' : 'unavailable',
        }),
      recentFix,
    ),
  );
};
