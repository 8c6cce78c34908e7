import {millisecondsInDay} from 'date-fns/constants';

import {markDeleted, saveEntries} from '../features/localEntries/entryThunks';
import type {EntryChanges, LocalEntries, UploadStatus} from '../features/localEntries/entryTypes';
import {selectKits} from '../features/snapshot/snapshotSelectors';
import {kitsExpired} from '../features/snapshot/snapshotSlice';
import type {AppThunk, RootState} from '../store';
import {filterValues, mapValues} from '../utils/records';

/** Today and the route summary list synced visits too. */
const RETENTION_MS = 3 * millisecondsInDay;

function saveUnlessEmpty(changes: EntryChanges): AppThunk {
  return dispatch => {
    if (Object.values(changes).some(entries => Object.keys(entries).length > 0)) {
      dispatch(saveEntries(changes));
    }
  };
}

/** Records that the snapshot at `cursor` includes what was uploaded before it was requested. */
export function markEntriesPulled(entriesAtRequest: LocalEntries, cursor: number): AppThunk {
  function markPulled<Entry extends UploadStatus>(
    previousEntries: Record<string, Entry>,
    currentEntries: Record<string, Entry>,
  ): Record<string, Entry> {
    const unchangedEntries = new Set(Object.values(currentEntries));
    const pulledEntries = filterValues(
      previousEntries,
      entry =>
        entry.syncState === 'synced' && entry.syncedCursor === null && unchangedEntries.has(entry),
    );
    return mapValues(pulledEntries, entry => ({...entry, syncedCursor: cursor}));
  }

  return (dispatch, getState) => {
    const {visits, kits} = getState().localEntries;
    dispatch(
      saveUnlessEmpty({
        visits: markPulled(entriesAtRequest.visits, visits),
        kits: markPulled(entriesAtRequest.kits, kits),
      }),
    );
  };
}

/** A kit and its visits are needed while it is in progress, and until its last visit is old. */
function getNeededKitIds(
  state: RootState,
  isRecent: (date: string) => boolean,
): Set<string | null> {
  const kits = selectKits(state).filter(
    kit => (kit.status === 'locked' && kit.routeId in state.snapshot.routes) || isRecent(kit.date),
  );
  const visits = Object.values(state.localEntries.visits).filter(visit =>
    isRecent(visit.completedAt),
  );
  return new Set([...kits.map(kit => kit.id), ...visits.flatMap(visit => visit.kitId ?? [])]);
}

/** Deletes the old visits and kits that the server has confirmed. */
export function pruneSyncedEntries(): AppThunk {
  return (dispatch, getState, {device}) => {
    const {localEntries, snapshot} = getState();
    const isRecent = (date: string): boolean =>
      Date.parse(date) > device.clock.getTime() - RETENTION_MS;
    const neededKitIds = getNeededKitIds(getState(), isRecent);

    const visits = filterValues(
      localEntries.visits,
      ({kitId, completedAt, photoIds, syncedCursor}) =>
        syncedCursor !== null &&
        !isRecent(completedAt) &&
        !neededKitIds.has(kitId) &&
        !photoIds.some(photoId => photoId in localEntries.photos),
    );
    const kits = filterValues(
      localEntries.kits,
      ({kit, syncedCursor}) => syncedCursor !== null && !neededKitIds.has(kit.id),
    );
    dispatch(saveUnlessEmpty({visits: markDeleted(visits), kits: markDeleted(kits)}));
    dispatch(kitsExpired(Object.keys(snapshot.kits).filter(kitId => !neededKitIds.has(kitId))));
  };
}
