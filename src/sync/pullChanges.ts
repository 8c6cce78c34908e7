import {getMemberKeyPrefix} from '../features/localEntries/entryKeys';
import {entriesLoaded} from '../features/localEntries/localEntriesSlice';
import {selectSessionPhase, selectToken} from '../features/session/sessionSelectors';
import {membershipChanged, storageStatusChanged} from '../features/session/sessionSlice';
import {changesReceived} from '../features/snapshot/snapshotSlice';
import {type ApiError, hasErrorCode} from '../services/apiError';
import {sendAuthorizedRequest} from '../services/authorizedRequest';
import {addTagTypes as allTags, api, type SyncChanges} from '../services/generatedApi';
import type {AppThunk, RootState} from '../store';
import {markEntriesPulled, pruneSyncedEntries} from './retention';
import {getRetryDelayMs} from './retryPolicy';
import {pullFinished} from './syncStatusSlice';

/** False for a success that a Wi-Fi portal sent. */
function isSyncChanges(data: unknown): data is SyncChanges {
  return typeof data === 'object' && data !== null && 'cursor' in data;
}

function handlePullError(error: ApiError): AppThunk {
  return (dispatch, getState, {scheduler}) => {
    if (hasErrorCode(error, 'not_a_member')) {
      if (selectSessionPhase(getState()) !== 'noOrganization') {
        dispatch(membershipChanged({hasNoOrganization: true}));
      }
      dispatch(pullFinished(null));
      return;
    }
    dispatch(pullFinished(error));
    const delayMs = getRetryDelayMs(getState().syncStatus.pullFailureCount);
    scheduler.pullTimer.start(delayMs, () => dispatch(pullChanges()));
  };
}

/** Resolves to whether the entries were read and the session is still the same. */
function loadMemberEntries(memberUid: string): AppThunk<Promise<boolean>> {
  return async (dispatch, getState, {entryStorage}) => {
    const token = selectToken(getState());
    const entries = await entryStorage.readEntries(getMemberKeyPrefix(memberUid)).catch(() => null);
    if (token !== selectToken(getState())) {
      return false;
    }
    dispatch(entries ? entriesLoaded({memberUid, entries}) : storageStatusChanged('failed'));
    return entries !== null;
  };
}

function applyChanges(changes: SyncChanges, stateAtRequest: RootState): AppThunk {
  return (dispatch, getState) => {
    const {cursor} = stateAtRequest.snapshot;
    const wasOffline = getState().syncStatus.isOffline;
    dispatch(changesReceived(changes));
    dispatch(markEntriesPulled(stateAtRequest.localEntries, changes.cursor));
    dispatch(pruneSyncedEntries());
    dispatch(pullFinished(null));
    // Queries that failed while offline provide their tags too, so this also refetches them.
    if (cursor !== null && (cursor !== changes.cursor || wasOffline)) {
      dispatch(api.util.invalidateTags([...allTags]));
    }
  };
}

function pullOnce(token: string): AppThunk<Promise<void>> {
  return async (dispatch, getState, {snapshotStorage}) => {
    const stateAtRequest = getState();
    const since = stateAtRequest.snapshot.cursor ?? undefined;
    const result = await dispatch(sendAuthorizedRequest({url: '/sync', params: {since}}));
    if (token !== selectToken(getState())) {
      return;
    }
    if (result.error || !isSyncChanges(result.data)) {
      return dispatch(handlePullError(result.error ?? {kind: 'unreachable'}));
    }

    const changes = result.data;
    const {memberUid} = getState().localEntries;
    if (memberUid !== null && memberUid !== changes.member.uid) {
      // The user joined another organization on another device, where `since` means nothing.
      dispatch(membershipChanged({hasNoOrganization: false}));
      return dispatch(pullOnce(token));
    }
    if (memberUid !== null || (await dispatch(loadMemberEntries(changes.member.uid)))) {
      dispatch(applyChanges(changes, stateAtRequest));
      await snapshotStorage.writeSnapshot(token, getState().snapshot);
    }
  };
}

/** Updates the snapshot. All calls made during a pull share one more pull after it. */
export function pullChanges(): AppThunk<Promise<void>> {
  return (dispatch, getState, {scheduler}) =>
    scheduler.pullQueue.runCoalescedTask(async () => {
      scheduler.pullTimer.cancel();
      const {token, storageStatus} = getState().session;
      if (token !== null && storageStatus === 'read') {
        await dispatch(pullOnce(token));
      }
    });
}
