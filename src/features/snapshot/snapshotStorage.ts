import {shallowEqual} from 'react-redux';
import {
  createPersistoid,
  getStoredState,
  type PersistConfig,
  purgeStoredState,
} from 'redux-persist';
import {v5 as createNameBasedUuid} from 'uuid';

import type {KeyValueStorage} from '../../device/DeviceServices';
import {createChunkedStorage} from './chunkedStorage';
import type {SnapshotState} from './snapshotSlice';

interface StoredSnapshot extends SnapshotState {
  /** Ties the snapshot to its session, because the keychain is written separately. */
  tokenHash: string;
}

export interface SnapshotStorage {
  /** Resolves to null if the session has no usable snapshot, and rejects if the read fails. */
  readSnapshot(token: string): Promise<SnapshotState | null>;
  /** A failed write leaves the previous snapshot with its cursor, from which a pull catches up. */
  writeSnapshot(token: string, snapshot: SnapshotState): Promise<void>;
  clearSnapshot(): Promise<void>;
}

function hashToken(token: string): string {
  return createNameBasedUuid(token, createNameBasedUuid.URL);
}

/** Does not use `persistReducer`, which overwrites the stored state after a failed read. */
export function createSnapshotStorage(storage: KeyValueStorage): SnapshotStorage {
  let writtenSnapshot: SnapshotState | null = null;
  const config: PersistConfig<StoredSnapshot> = {
    key: 'snapshot/v1',
    storage: createChunkedStorage(storage),
    writeFailHandler() {
      writtenSnapshot = null;
    },
  };
  let persistoid = createPersistoid(config);

  return {
    async readSnapshot(token) {
      try {
        const {tokenHash, ...snapshot} = ((await getStoredState(config)) ?? {}) as StoredSnapshot;
        writtenSnapshot = tokenHash === hashToken(token) ? snapshot : null;
        return writtenSnapshot;
      } catch (error) {
        if (error instanceof SyntaxError) {
          return null;
        }
        throw error;
      }
    },

    async writeSnapshot(token, snapshot) {
      // Every write in the organization moves the cursor. The same rows with an older one are valid.
      if (shallowEqual({...writtenSnapshot, cursor: snapshot.cursor}, snapshot)) {
        return;
      }
      if (writtenSnapshot === null) {
        // A persistoid skips values that it has seen, even if they are no longer on disk.
        persistoid = createPersistoid(config);
      }
      writtenSnapshot = snapshot;
      persistoid.update({...snapshot, tokenHash: hashToken(token)});
      await persistoid.flush();
    },

    async clearSnapshot() {
      writtenSnapshot = null;
      await purgeStoredState(config);
    },
  };
}
