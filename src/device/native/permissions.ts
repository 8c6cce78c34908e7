import {Linking, Platform} from 'react-native';
import {
  type Permission,
  PERMISSIONS,
  requestMultiple,
  requestNotifications,
  RESULTS,
} from 'react-native-permissions';

import type {Permissions} from '../DeviceServices';

const {ANDROID, IOS} = PERMISSIONS;

async function requestAnyPermission(options: {
  ios: Permission[];
  android: Permission[];
}): Promise<boolean> {
  const statuses = await requestMultiple(Platform.OS === 'ios' ? options.ios : options.android);
  return Object.values(statuses).includes(RESULTS.GRANTED);
}

export function requestLocationPermission(): Promise<boolean> {
  // Android ignores a request for the precise location that omits the approximate one.
  return requestAnyPermission({
    ios: [IOS.LOCATION_WHEN_IN_USE],
    android: [ANDROID.ACCESS_FINE_LOCATION, ANDROID.ACCESS_COARSE_LOCATION],
  });
}

export async function requestNotificationPermission(): Promise<boolean> {
  const {status} = await requestNotifications(['alert', 'sound']);
  return status === RESULTS.GRANTED;
}

export const permissions: Permissions = {
  requestCamera: () => requestAnyPermission({ios: [IOS.CAMERA], android: [ANDROID.CAMERA]}),
  openSystemSettings: () => Linking.openSettings(),
};
