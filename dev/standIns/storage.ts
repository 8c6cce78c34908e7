import type {KeyValueStorage, TokenStorage} from '../../src/device/DeviceServices';
import type {DeviceSettings} from './deviceControls';

export const TOKEN_KEY = 'keychain/token';
export const SIGNED_OUT_TOKEN_KEY = 'keychain/signedOutToken';
const VALUE_PREFIX = 'values/';

/** What survives a restart of the app: a Map in tests, localStorage in the preview. */
export interface Disk {
  keys(): Iterable<string>;
  get(key: string): string | undefined;
  set(key: string, value: string): void;
  delete(key: string): void;
}

export function listKeys(disk: Disk, prefix: string): string[] {
  return [...disk.keys()]
    .filter(key => key.startsWith(prefix))
    .map(key => key.slice(prefix.length));
}

function assertReadable(settings: DeviceSettings): void {
  if (settings.isStorageReadFailing) {
    throw new Error('Storage read failed: isStorageReadFailing is true');
  }
}

export function assertWritable(settings: DeviceSettings): void {
  if (settings.isStorageFull) {
    throw new Error('Storage write failed: isStorageFull is true');
  }
}

export function createKeyValueStorage(disk: Disk, settings: DeviceSettings): KeyValueStorage {
  return {
    async getAllKeys() {
      assertReadable(settings);
      return listKeys(disk, VALUE_PREFIX);
    },
    async getMany(keys) {
      assertReadable(settings);
      return Object.fromEntries(keys.map(key => [key, disk.get(VALUE_PREFIX + key) ?? null]));
    },
    async setMany(entries) {
      assertWritable(settings);
      Object.entries(entries).forEach(([key, value]) => disk.set(VALUE_PREFIX + key, value));
    },
    async removeMany(keys) {
      keys.forEach(key => disk.delete(VALUE_PREFIX + key));
    },
  };
}

export function createTokenStorage(disk: Disk, key: string): TokenStorage {
  return {
    readToken: async () => disk.get(key) ?? null,
    writeToken: async token => disk.set(key, token),
    clearToken: async () => disk.delete(key),
  };
}
