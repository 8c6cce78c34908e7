import type {AppThunk} from '../../store';
import {pullChanges} from '../../sync/pullChanges';
import {syncNow} from '../../sync/syncNow';
import {revokeSession} from '../accounts/sessionRevocation';
import {getMemberKeyPrefix} from '../localEntries/entryKeys';
import {entriesLoaded} from '../localEntries/localEntriesSlice';
import {deleteOrphanedPhotos} from '../localEntries/photoCleanup';
import {snapshotRestored} from '../snapshot/snapshotSlice';
import {selectToken} from './sessionSelectors';
import {sessionEnded, sessionRestored, sessionStarted, storageStatusChanged} from './sessionSlice';

function readStoredSession(): AppThunk<Promise<void>> {
  return async (dispatch, getState, {device, entryStorage, snapshotStorage}) => {
    const token = selectToken(getState()) ?? (await device.tokenStorage.readToken());
    const snapshot = token === null ? null : await snapshotStorage.readSnapshot(token);
    if (snapshot?.member) {
      const memberUid = snapshot.member.uid;
      const entries = await entryStorage.readEntries(getMemberKeyPrefix(memberUid));
      dispatch(entriesLoaded({memberUid, entries}));
      dispatch(snapshotRestored(snapshot));
    }
    await dispatch(deleteOrphanedPhotos());
    dispatch(sessionRestored(token));
  };
}

/** Opens the stored session without the network. A failed read writes nothing and can be retried. */
export function restoreSession(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, {scheduler}) => {
    await scheduler.restoreQueue.runCoalescedTask(async () => {
      dispatch(storageStatusChanged('reading'));
      await dispatch(readStoredSession()).catch(() => dispatch(storageStatusChanged('failed')));
    });
    await dispatch(syncNow());
  };
}

/** Signs in with a verified `token`, and resolves when the first sync has ended. */
export function startSession(token: string): AppThunk<Promise<void>> {
  return async (dispatch, _getState, {device}) => {
    // The link is used up, so a keychain failure leaves a session that lasts until the app closes.
    await device.tokenStorage.writeToken(token).catch(console.warn);
    dispatch(sessionStarted(token));
    await dispatch(pullChanges());
  };
}

/** Works offline. Drafts and waiting uploads stay on the phone until the same member returns. */
export function signOut(): AppThunk {
  return (dispatch, getState) => {
    const token = selectToken(getState());
    if (token !== null) {
      dispatch(revokeSession(token));
    }
    dispatch(sessionEnded({isExpired: false}));
  };
}
