import type {AppThunk} from '../../store';
import {pullChanges} from '../../sync/pullChanges';
import {sessionEnded, sessionStarted} from './sessionSlice';

export function restoreSession(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, {device}) => {
    const token = await device.tokenStorage.readToken();
    if (token === null) {
      dispatch(sessionEnded());
      return;
    }
    dispatch(sessionStarted(token));
    await dispatch(pullChanges());
  };
}
