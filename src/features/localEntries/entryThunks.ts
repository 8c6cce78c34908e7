import type {AppThunk} from '../../store';
import {writeFinished} from '../../sync/syncStatusSlice';
import {mapValues} from '../../utils/records';
import type {EntryChanges} from './entryTypes';
import {entriesChanged} from './localEntriesSlice';

const WRITE_RETRY_DELAY_MS = 5000;

/** Returns the changes that delete `entries`. */
export function markDeleted(entries: Record<string, unknown>): Record<string, null> {
  return mapValues(entries, () => null);
}

/** Resolves to whether every change is on disk. A failure is shown and retried until it is. */
function writeStagedChanges(): AppThunk<Promise<boolean>> {
  return async (dispatch, getState, {entryStorage, scheduler}) => {
    const isWritten = await entryStorage.writeStagedChanges().then(
      () => true,
      () => false,
    );
    if (getState().syncStatus.hasWriteFailed === isWritten) {
      dispatch(writeFinished({isWritten}));
    }
    if (!isWritten) {
      scheduler.writeTimer.start(WRITE_RETRY_DELAY_MS, () => dispatch(writeStagedChanges()));
    }
    return isWritten;
  };
}

/** Applies `changes` to the state at once, and resolves to whether they reached the disk. */
export function saveEntries(changes: EntryChanges): AppThunk<Promise<boolean>> {
  return async (dispatch, getState, {entryStorage}) => {
    const {memberUid} = getState().localEntries;
    if (memberUid === null) {
      return false;
    }
    entryStorage.stageChanges(memberUid, changes);
    dispatch(entriesChanged(changes));
    return dispatch(writeStagedChanges());
  };
}
