import type {DeviceServices} from '../../src/device/DeviceServices';
import {createCamera} from './camera';
import type {DeviceControls} from './deviceControls';
import {createPhotoFiles, createSharing, type FileHost} from './files';
import {FixedSafeAreaProvider} from './FixedSafeAreaProvider';
import {createNetwork, type Transport} from './network';
import {PinMap} from './PinMap';
import {createPushGateway} from './pushGateway';
import {
  createKeyValueStorage,
  createTokenStorage,
  type Disk,
  SIGNED_OUT_TOKEN_KEY,
  TOKEN_KEY,
} from './storage';

const DEVICE_POSITION = {lat: 40.7033, lng: -74.017};

interface StandInOptions {
  controls: DeviceControls;
  disk: Disk;
  fileHost: FileHost;
  transport: Transport;
}

export function createStandInDevice({
  controls,
  disk,
  fileHost,
  transport,
}: StandInOptions): DeviceServices {
  const {settings} = controls;
  return {
    backgroundFetch: {registerTask: controls.backgroundFetches.subscribe},
    camera: createCamera(disk, fileHost, controls),
    clock: {getTime: () => Date.now() + settings.clockOffsetMs},
    deepLinks: {getInitialUrl: async () => settings.launchUrl, onUrl: controls.links.subscribe},
    haptics: {playFeedback: type => controls.hapticFeedback.push(type)},
    keyValueStorage: createKeyValueStorage(disk, settings),
    location: {
      getPosition: async () => (settings.isLocationDenied ? null : DEVICE_POSITION),
      PinMap,
    },
    network: createNetwork(transport, controls),
    permissions: {
      requestCamera: async () => !settings.isCameraDenied,
      async openSystemSettings() {
        controls.systemSettingsOpenCount += 1;
      },
    },
    photoFiles: createPhotoFiles(disk, fileHost, settings),
    pushGateway: createPushGateway(disk, controls),
    sharing: createSharing(fileHost, controls),
    systemLocale: {languageTag: 'en-US', timeZone: 'America/New_York'},
    tokenStorage: createTokenStorage(disk, TOKEN_KEY),
    signedOutTokenStorage: createTokenStorage(disk, SIGNED_OUT_TOKEN_KEY),
    SafeAreaProvider: FixedSafeAreaProvider,
  };
}
