import axios, {type AxiosAdapter} from 'axios';

import type {DeviceServices} from '../../src/device/DeviceServices';
import {openWebSocket} from '../../src/device/openWebSocket';
import {type AppStore, createStore} from '../../src/store';
import {syncNow} from '../../src/sync/syncNow';
import {browserFileHost} from '../preview/browserFileHost';
import {createDeviceControls} from '../standIns/deviceControls';
import {createPhotoFiles} from '../standIns/files';
import {createNetwork} from '../standIns/network';
import {
  createKeyValueStorage,
  createTokenStorage,
  SIGNED_OUT_TOKEN_KEY,
  TOKEN_KEY,
} from '../standIns/storage';
import type {Account} from './Business';

export interface HeadlessPhone {
  disk: Map<string, string>;
  store: AppStore;
}

/** Runs the app's store on plain Node, signed in as `account` and synced with the real server. */
export async function createHeadlessPhone(
  {api}: Account,
  httpAdapter: AxiosAdapter = axios.getAdapter('fetch'),
): Promise<HeadlessPhone> {
  const controls = createDeviceControls();
  const disk = new Map([[TOKEN_KEY, api.token ?? '']]);
  // Only screens use the other services, whose stand-ins import React Native.
  const device: Partial<DeviceServices> = {
    backgroundFetch: {registerTask: controls.backgroundFetches.subscribe},
    clock: {getTime: Date.now},
    keyValueStorage: createKeyValueStorage(disk, controls.settings),
    network: createNetwork({httpAdapter, openSocket: openWebSocket}, controls),
    photoFiles: createPhotoFiles(disk, browserFileHost, controls.settings),
    tokenStorage: createTokenStorage(disk, TOKEN_KEY),
    signedOutTokenStorage: createTokenStorage(disk, SIGNED_OUT_TOKEN_KEY),
  };
  const store = createStore(device as DeviceServices, api.apiUrl);
  await store.dispatch(syncNow());
  return {disk, store};
}
