import type {KeyValueStorage} from '../../device/DeviceServices';
import {TaskQueue} from '../../utils/TaskQueue';
import {parseEntries, serializeChanges} from './entryKeys';
import type {EntryChanges} from './entryTypes';

/** Only `setMany` is atomic, so a deletion that belongs with other writes first stores this. */
const TOMBSTONE = JSON.stringify(null);

/** Reads and writes local entries, one operation at a time. Storage failures reject. */
export class EntryStorage {
  private readonly queue = new TaskQueue();
  /** Values that are not on disk yet. They outlive a failed write and a sign-out. */
  private readonly stagedValues = new Map<string, string>();

  constructor(private readonly storage: KeyValueStorage) {}

  readEntries(keyPrefix: string): Promise<EntryChanges> {
    return this.queue.runTask(async () => {
      const keys = await this.storage.getAllKeys();
      const storedValues = await this.storage.getMany(
        keys.filter(key => key.startsWith(keyPrefix)),
      );
      const stagedValues = [...this.stagedValues].filter(([key]) => key.startsWith(keyPrefix));
      return parseEntries({...storedValues, ...Object.fromEntries(stagedValues)});
    });
  }

  stageChanges(memberUid: string, changes: EntryChanges): void {
    serializeChanges(memberUid, changes).forEach((value, key) => this.stagedValues.set(key, value));
  }

  writeStagedChanges(): Promise<void> {
    return this.queue.runTask(async () => {
      const values = [...this.stagedValues];
      const deletedKeys = values.filter(([, value]) => value === TOMBSTONE).map(([key]) => key);
      // Deletions alone skip the tombstones, so that they succeed on a full disk.
      if (deletedKeys.length < values.length) {
        await this.storage.setMany(Object.fromEntries(values));
      }
      if (deletedKeys.length > 0) {
        await this.storage.removeMany(deletedKeys);
      }
      values
        .filter(([key, value]) => this.stagedValues.get(key) === value)
        .forEach(([key]) => this.stagedValues.delete(key));
    });
  }

  /** Runs `task` while nothing else reads or writes. `writeChanges` stores all changes or none. */
  runTransaction(
    memberUid: string,
    task: (writeChanges: (changes: EntryChanges) => Promise<void>) => Promise<void>,
  ): Promise<void> {
    return this.queue.runTask(() =>
      task(changes =>
        this.storage.setMany(Object.fromEntries(serializeChanges(memberUid, changes))),
      ),
    );
  }
}
