import type {Storage} from 'redux-persist';

import type {KeyValueStorage} from '../../device/DeviceServices';
import {createRange} from '../../utils/numbers';
import {TaskQueue} from '../../utils/TaskQueue';

/** At most 900 KB in UTF-8. Android cannot read back a value above about 2 MB. */
const MAX_CHUNK_LENGTH = 300_000;
const HIGH_SURROGATE = /[\uD800-\uDBFF]/;

function splitIntoChunks(text: string): string[] {
  const chunks = [];
  for (let start = 0; start < text.length;) {
    let end = start + MAX_CHUNK_LENGTH;
    // Half of a surrogate pair does not survive the conversion to UTF-8.
    if (HIGH_SURROGATE.test(text.charAt(end - 1))) {
      end -= 1;
    }
    chunks.push(text.slice(start, end));
    start = end;
  }
  return chunks;
}

/** A redux-persist engine that stores the chunk count under `key` and each chunk under `key/index`. */
export function createChunkedStorage(storage: KeyValueStorage): Storage {
  const queue = new TaskQueue();

  async function readValue(key: string): Promise<string> {
    const chunkCount = Number((await storage.getMany([key]))[key]);
    const chunkKeys = createRange(chunkCount).map(index => `${key}/${index}`);
    const chunkByKey = await storage.getMany(chunkKeys);
    return chunkKeys.map(chunkKey => chunkByKey[chunkKey]).join('');
  }

  async function removeKeys(key: string, keptKeys: string[]): Promise<void> {
    const staleKeys = (await storage.getAllKeys()).filter(
      storedKey => `${storedKey}/`.startsWith(`${key}/`) && !keptKeys.includes(storedKey),
    );
    if (staleKeys.length > 0) {
      await storage.removeMany(staleKeys);
    }
  }

  async function writeValue(key: string, value: string): Promise<void> {
    const chunks = splitIntoChunks(value);
    const valueByKey = {
      ...Object.fromEntries(chunks.map((chunk, index) => [`${key}/${index}`, chunk])),
      [key]: String(chunks.length),
    };
    await storage.setMany(valueByKey);
    await removeKeys(key, Object.keys(valueByKey));
  }

  return {
    getItem: key => queue.runTask(() => readValue(key)),
    setItem: (key, value) => queue.runTask(() => writeValue(key, value)),
    removeItem: key => queue.runTask(() => removeKeys(key, [])),
  };
}
