import Geolocation from '@react-native-community/geolocation';
import {Platform} from 'react-native';

import type {Coordinates, Location} from '../DeviceServices';
import {requestLocationPermission} from './permissions';
import {PinMap} from './PinMap';

// Android's defaults wait 10 minutes and accept a cached position of any age.
const POSITION_OPTIONS = {enableHighAccuracy: true, timeout: 15_000, maximumAge: 30_000};

async function getPosition(): Promise<Coordinates | null> {
  if (!(await requestLocationPermission())) {
    return null;
  }
  return new Promise((resolve, reject) => {
    // The Play Services provider ignores the `timeout` option.
    const {timeout} = POSITION_OPTIONS;
    setTimeout(() => reject(new Error(`No position within timeout = ${timeout} ms`)), timeout);
    Geolocation.getCurrentPosition(
      ({coords}) => resolve({lat: coords.latitude, lng: coords.longitude}),
      reject,
      POSITION_OPTIONS,
    );
  });
}

export function createLocation(hasGoogleMapsKey: boolean): Location {
  // Play Services also locate by Wi-Fi, and most machines stand where GPS has no signal.
  Geolocation.setRNConfiguration({skipPermissionRequests: true, locationProvider: 'playServices'});
  // Android's map view crashes without a key. Apple's needs none.
  return {getPosition, PinMap: Platform.OS === 'ios' || hasGoogleMapsKey ? PinMap : null};
}
