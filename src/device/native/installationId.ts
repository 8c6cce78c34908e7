import {v4 as createUuid} from 'uuid';

import type {KeyValueStorage} from '../DeviceServices';

const STORAGE_KEY = 'installationId';
// Drawn once per launch, so that concurrent first calls store the same id.
const newInstallationId = createUuid();

/** Returns a random id that lasts until the app is uninstalled. */
export async function getInstallationId(storage: KeyValueStorage): Promise<string> {
  const {[STORAGE_KEY]: storedId} = await storage.getMany([STORAGE_KEY]);
  if (storedId) {
    return storedId;
  }
  await storage.setMany({[STORAGE_KEY]: newInstallationId});
  return newInstallationId;
}
