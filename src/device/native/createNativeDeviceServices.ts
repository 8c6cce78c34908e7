import {SafeAreaProvider} from 'react-native-safe-area-context';

import type {DeviceServices} from '../DeviceServices';
import {backgroundFetch} from './backgroundFetch';
import {BarcodeScanner} from './BarcodeScanner';
import {createDeepLinks} from './deepLinks';
import {haptics} from './haptics';
import {keyValueStorage} from './keyValueStorage';
import {createLocation} from './location';
import {createNetwork} from './network';
import {permissions} from './permissions';
import {PhotoCamera} from './PhotoCamera';
import {photoFiles} from './photoFiles';
import {createPushGateway} from './pushGateway';
import {sharing} from './sharing';
import {systemLocale} from './systemLocale';
import {createTokenStorage} from './tokenStorage';

interface BuildSettings {
  apiBaseUrl: string;
  hasGoogleMapsKey: boolean;
}

export function createNativeDeviceServices(settings: BuildSettings): DeviceServices {
  return {
    backgroundFetch,
    camera: {PhotoCamera, BarcodeScanner},
    clock: {getTime: Date.now},
    deepLinks: createDeepLinks(),
    haptics,
    keyValueStorage,
    location: createLocation(settings.hasGoogleMapsKey),
    network: createNetwork(settings.apiBaseUrl),
    permissions,
    photoFiles,
    pushGateway: createPushGateway(keyValueStorage),
    sharing,
    systemLocale,
    tokenStorage: createTokenStorage(keyValueStorage, 'session'),
    signedOutTokenStorage: createTokenStorage(keyValueStorage, 'signedOutSession'),
    SafeAreaProvider,
  };
}
