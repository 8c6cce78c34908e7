import type {Collection, EntryChanges} from './entryTypes';

/**
 * Each entry is JSON under `entries/v1/<member uid>/<collection>/<id>`. Phones keep entries across
 * app updates, so an incompatible change to entryTypes.ts needs a new version and a migration.
 */
export const ENTRY_KEY_PREFIX = 'entries/v1/';

export function getMemberKeyPrefix(memberUid: string): string {
  return `${ENTRY_KEY_PREFIX}${memberUid}/`;
}

export function serializeChanges(memberUid: string, changes: EntryChanges): Map<string, string> {
  const valueByKey = new Map<string, string>();
  for (const [collection, entries] of Object.entries(changes)) {
    for (const [id, entry] of Object.entries(entries)) {
      valueByKey.set(`${getMemberKeyPrefix(memberUid)}${collection}/${id}`, JSON.stringify(entry));
    }
  }
  return valueByKey;
}

export function parseEntries(valueByKey: Record<string, string | null>): EntryChanges {
  const entries: EntryChanges = {};
  for (const [key, value] of Object.entries(valueByKey)) {
    const [collection, id] = key.split('/').slice(-2) as [Collection, string];
    try {
      (entries[collection] ??= {})[id] = value === null ? null : JSON.parse(value);
    } catch {
      // A damaged value stays on disk, and must not lock the driver out of the other entries.
      console.warn(`The stored value of key = ${key} is not valid JSON`);
    }
  }
  return entries;
}
