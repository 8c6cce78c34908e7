import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

import {isMemberReset} from '../features/session/sessionSlice';
import type {ApiError} from '../services/apiError';
import {isServerUnreachable} from './retryPolicy';

interface SyncStatusState {
  /** The device reports no connection, or the last pull did not reach the server. */
  isOffline: boolean;
  pullError: ApiError | null;
  /** Consecutive failures, which set the retry delay. */
  pullFailureCount: number;
  uploadFailureCount: number;
  /** Some local entries are in memory only. */
  hasWriteFailed: boolean;
}

const NO_FAILURES = {pullError: null, pullFailureCount: 0, uploadFailureCount: 0};
const initialState: SyncStatusState = {...NO_FAILURES, isOffline: false, hasWriteFailed: false};

export const syncStatusSlice = createSlice({
  name: 'syncStatus',
  initialState,
  reducers: {
    connectionLost(state) {
      state.isOffline = true;
    },
    pullFinished(state, {payload: error}: PayloadAction<ApiError | null>) {
      state.isOffline = isServerUnreachable(error);
      state.pullError = error;
      state.pullFailureCount = error ? state.pullFailureCount + 1 : 0;
    },
    uploadsFinished(state, {payload}: PayloadAction<{needsRetry: boolean}>) {
      state.uploadFailureCount = payload.needsRetry ? state.uploadFailureCount + 1 : 0;
    },
    writeFinished(state, {payload}: PayloadAction<{isWritten: boolean}>) {
      state.hasWriteFailed = !payload.isWritten;
    },
  },
  extraReducers: builder =>
    builder.addMatcher(isMemberReset, state => ({...state, ...NO_FAILURES})),
});

export const {connectionLost, pullFinished, uploadsFinished, writeFinished} =
  syncStatusSlice.actions;
