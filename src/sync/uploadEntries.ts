import {HttpStatusCode} from 'axios';

import {saveEntries} from '../features/localEntries/entryThunks';
import type {UploadStatus} from '../features/localEntries/entryTypes';
import {saveEntriesAndReleasePhotos} from '../features/localEntries/photoCleanup';
import {selectSessionPhase} from '../features/session/sessionSelectors';
import {selectLocalVisit, selectUploads, type Upload} from '../features/uploads/uploadSelectors';
import {type ApiError, getErrorDetails, getErrorStatus} from '../services/apiError';
import {sendAuthorizedRequest} from '../services/authorizedRequest';
import type {ErrorDetail} from '../services/generatedApi';
import type {ApiResult} from '../services/httpClient';
import type {AppThunk, RootState} from '../store';
import {pullChanges} from './pullChanges';
import {getRetryDelayMs, isPermanentRefusal} from './retryPolicy';
import {uploadsFinished} from './syncStatusSlice';
import {createUploadRequest} from './uploadRequests';

interface UploadOutcome extends Pick<UploadStatus, 'syncState' | 'errors'> {
  /** Why the entry stays local. */
  retryError?: ApiError;
}

const UNREADABLE_FILE: ErrorDetail = {
  code: 'file_unreadable',
  detail: 'The photo file is missing or cannot be read.',
  attr: 'file',
};

function getOutcome(upload: Upload, result: ApiResult): UploadOutcome {
  if (!result.error && (result.data as {id?: unknown} | null)?.id === upload.id) {
    return {syncState: 'synced', errors: []};
  }
  // A success that does not echo the id came from something else than the API.
  const error = result.error ?? {kind: 'unreachable'};
  return isPermanentRefusal(error)
    ? {syncState: 'failed', errors: getErrorDetails(error)}
    : {syncState: 'local', errors: [], retryError: error};
}

/** False once the entry has been edited or deleted, or its member has signed out. */
function isCurrent(state: RootState, {collection, id, entry}: Upload): boolean {
  return state.localEntries[collection][id] === entry;
}

function findNextUpload(state: RootState, postponedIds?: Set<string>): Upload | undefined {
  if (selectSessionPhase(state) !== 'member') {
    return undefined;
  }
  return selectUploads(state).find(
    ({collection, id, entry}) =>
      entry.syncState === 'local' &&
      !postponedIds?.has(id) &&
      (collection !== 'photos' || selectLocalVisit(state, entry.visitId)?.syncState === 'synced'),
  );
}

/** Sends the entry and stores the outcome. Resolves to the error if the entry needs a retry. */
function sendUpload(upload: Upload): AppThunk<Promise<ApiError | undefined>> {
  return async (dispatch, getState, {device}) => {
    const request = await createUploadRequest(upload, device.photoFiles);
    if (!isCurrent(getState(), upload)) {
      return undefined;
    }
    const outcome: UploadOutcome = request
      ? getOutcome(upload, await dispatch(sendAuthorizedRequest(request)))
      : {syncState: 'failed', errors: [UNREADABLE_FILE]};
    if (!isCurrent(getState(), upload)) {
      return undefined;
    }

    const {collection, id, entry} = upload;
    if (collection === 'photos' && outcome.syncState === 'synced') {
      await dispatch(saveEntriesAndReleasePhotos({photos: {[id]: null}}));
    } else if (!outcome.retryError) {
      await dispatch(saveEntries({[collection]: {[id]: {...entry, ...outcome}}}));
    }
    return outcome.retryError;
  };
}

/** Resolves to whether any entry needs a retry. */
function sendWaitingUploads(): AppThunk<Promise<boolean>> {
  return async (dispatch, getState) => {
    const postponedIds = new Set<string>();
    let upload;
    while ((upload = findNextUpload(getState(), postponedIds))) {
      const retryError = await dispatch(sendUpload(upload));
      // A 500 can be specific to one entry. Any other failure would hit the rest as well.
      if (getErrorStatus(retryError) === HttpStatusCode.InternalServerError) {
        postponedIds.add(upload.id);
      } else if (retryError) {
        return true;
      }
    }
    return postponedIds.size > 0;
  };
}

/** Sends the waiting entries one at a time, and schedules a retry for those that stay local. */
export function uploadEntries(): AppThunk<Promise<void>> {
  return async (dispatch, getState, {scheduler}) => {
    await scheduler.uploadQueue.runCoalescedTask(async () => {
      scheduler.uploadTimer.cancel();
      const hasUploads = findNextUpload(getState()) !== undefined;
      const needsRetry = await dispatch(sendWaitingUploads());
      dispatch(uploadsFinished({needsRetry}));
      if (needsRetry) {
        const delayMs = getRetryDelayMs(getState().syncStatus.uploadFailureCount);
        scheduler.uploadTimer.start(delayMs, () => dispatch(uploadEntries()));
      }
      if (hasUploads) {
        // Fetches what the uploads changed, or finds out that the app is offline.
        dispatch(pullChanges());
      }
    });
    await scheduler.pullQueue.waitUntilIdle();
  };
}
