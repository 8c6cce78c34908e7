import {changesReceived} from '../features/snapshot/snapshotSlice';
import {api} from '../services/generatedApi';
import type {AppThunk} from '../store';

export function pullChanges(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const since = getState().snapshot.cursor ?? undefined;
    const {data} = await dispatch(
      api.endpoints.getChanges.initiate({since}, {subscribe: false, forceRefetch: true}),
    );
    if (data) {
      dispatch(changesReceived(data));
    }
  };
}
