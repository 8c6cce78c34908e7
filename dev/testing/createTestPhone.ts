import type {DeviceServices, PickedFile} from '../../src/device/DeviceServices';
import {type AppStore, createStore} from '../../src/store';
import {createStandInDevice} from '../standIns/createStandInDevice';
import {
  createDeviceControls,
  type DeviceControls,
  type DeviceSettings,
} from '../standIns/deviceControls';
import type {FileHost} from '../standIns/files';
import {TOKEN_KEY} from '../standIns/storage';
import {createFakeBackend} from './createFakeBackend';
import type {FakeBackend} from './FakeBackend';
import {TEST_TIME} from './records';

const PHOTO_URI = 'data:image/jpeg;base64,';

export interface TestPhoneOptions {
  backend?: FakeBackend;
  /** Defaults to a disk with a session token. Pass another phone's disk to restart its app. */
  disk?: Map<string, string>;
  settings?: Partial<DeviceSettings>;
  pickedFile?: PickedFile;
}

export interface TestPhone {
  backend: FakeBackend;
  controls: DeviceControls;
  device: DeviceServices;
  disk: Map<string, string>;
  store: AppStore;
}

/** Starts the app's store on a stand-in device whose clock starts at TEST_TIME. */
export function createTestPhone({
  backend = createFakeBackend(),
  disk = new Map([[TOKEN_KEY, 'session-token']]),
  settings,
  pickedFile,
}: TestPhoneOptions = {}): TestPhone {
  const controls = createDeviceControls({
    clockOffsetMs: Date.parse(TEST_TIME) - Date.now(),
    ...settings,
  });
  const fileHost: FileHost = {
    createPhoto: () => PHOTO_URI,
    createUploadForm: async () => new FormData(),
    downloadAsUri: async () => PHOTO_URI,
    downloadAsText: async file => file.url,
    pickSpreadsheet: async () => pickedFile ?? null,
  };
  const device = createStandInDevice({
    controls,
    disk,
    fileHost,
    transport: {httpAdapter: backend.httpAdapter, openSocket: backend.openSocket},
  });
  return {backend, controls, device, disk, store: createStore(device, 'https://api.example.com')};
}
