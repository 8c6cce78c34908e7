import {retrySessionRevocation} from '../features/accounts/sessionRevocation';
import type {AppThunk} from '../store';
import {pullChanges} from './pullChanges';
import {uploadEntries} from './uploadEntries';

/** Uploads and pulls without waiting for a retry delay. Failures are retried and never reject. */
export function syncNow(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, {scheduler}) => {
    // Background fetch can call this while the stored session is still being read.
    await scheduler.restoreQueue.waitUntilIdle();
    await Promise.all([
      dispatch(pullChanges()),
      dispatch(uploadEntries()),
      dispatch(retrySessionRevocation()),
    ]);
  };
}
