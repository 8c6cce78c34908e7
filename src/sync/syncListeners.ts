import {createListenerMiddleware, isRejectedWithValue, type Middleware} from '@reduxjs/toolkit';

import {selectSessionPhase} from '../features/session/sessionSelectors';
import {isMemberReset, sessionEnded} from '../features/session/sessionSlice';
import {selectIsOffline} from '../features/uploads/uploadSelectors';
import {api} from '../services/generatedApi';
import type {AppDispatch, AppThunk, RootState, StoreDependencies} from '../store';
import {pullChanges} from './pullChanges';
import {isServerUnreachable} from './retryPolicy';
import {syncNow} from './syncNow';
import {connectionLost} from './syncStatusSlice';
import {uploadEntries} from './uploadEntries';

function canUpload(state: RootState): boolean {
  return selectSessionPhase(state) === 'member' && !selectIsOffline(state);
}

/** Starts the pulls, uploads and clean-ups that follow from actions anywhere in the app. */
export function createSyncMiddleware({device, snapshotStorage}: StoreDependencies): Middleware {
  const listeners = createListenerMiddleware<RootState, AppDispatch>();

  listeners.startListening({
    type: `${api.reducerPath}/executeMutation/fulfilled`,
    effect: (_action, {dispatch}) => dispatch(pullChanges()),
  });
  // The pull decides whether the app is offline, and keeps retrying if it is.
  listeners.startListening({
    predicate: (action, state) =>
      isRejectedWithValue(action) && isServerUnreachable(action.payload) && !selectIsOffline(state),
    effect: (_action, {dispatch}) => dispatch(pullChanges()),
  });
  listeners.startListening({
    predicate: (_action, state, previousState) => canUpload(state) && !canUpload(previousState),
    effect: (_action, {dispatch}) => dispatch(uploadEntries()),
  });
  listeners.startListening({
    matcher: isMemberReset,
    async effect(_action, {dispatch}) {
      dispatch(api.util.resetApiState());
      await snapshotStorage.clearSnapshot();
    },
  });
  listeners.startListening({
    actionCreator: sessionEnded,
    effect: () => device.tokenStorage.clearToken(),
  });

  return listeners.middleware;
}

/** The device's report is only a hint, so a request checks it in either direction. */
export function watchConnectivity(): AppThunk {
  return (dispatch, _getState, {device}) => {
    let wasConnected = true;
    device.network.onConnectivityChange(isConnected => {
      if (isConnected === wasConnected) {
        return;
      }
      wasConnected = isConnected;
      if (!isConnected) {
        dispatch(connectionLost());
      }
      dispatch(syncNow());
    });
  };
}
