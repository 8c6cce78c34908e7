import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';

import type {KeyValueStorage, TokenStorage} from '../DeviceServices';
import {getInstallationId} from './installationId';

/**
 * Keeps the token in the Keychain or Keystore. iOS keeps Keychain entries after an uninstall, so
 * the entry names its installation, and a token of an earlier installation is ignored.
 */
export function createTokenStorage(storage: KeyValueStorage, entryName: string): TokenStorage {
  const service = `com.fillrun.app.${entryName}`;
  return {
    async readToken() {
      const entry = await getGenericPassword({service});
      return entry && entry.username === (await getInstallationId(storage)) ? entry.password : null;
    },
    async writeToken(token) {
      await setGenericPassword(await getInstallationId(storage), token, {
        service,
        // Background fetch reads the token while the phone is locked.
        accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
        storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
      });
    },
    async clearToken() {
      await resetGenericPassword({service});
    },
  };
}
