import {createSlice, isAnyOf, type PayloadAction} from '@reduxjs/toolkit';

export interface SessionState {
  /** The progress of reading the keychain and the stored data. */
  storageStatus: 'reading' | 'failed' | 'read';
  token: string | null;
  /** The server has answered that the signed-in user is not a member. */
  hasNoOrganization: boolean;
  /** The last session was ended by a 401, not by the user. */
  isExpired: boolean;
}

const SIGNED_OUT: SessionState = {
  storageStatus: 'read',
  token: null,
  hasNoOrganization: false,
  isExpired: false,
};

const initialState: SessionState = {...SIGNED_OUT, storageStatus: 'reading'};

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    storageStatusChanged(state, {payload}: PayloadAction<SessionState['storageStatus']>) {
      state.storageStatus = payload;
    },
    sessionRestored: (_state, {payload}: PayloadAction<string | null>) => ({
      ...SIGNED_OUT,
      token: payload,
    }),
    sessionStarted: (_state, {payload}: PayloadAction<string>) => ({...SIGNED_OUT, token: payload}),
    sessionEnded: (_state, {payload}: PayloadAction<{isExpired: boolean}>) => ({
      ...SIGNED_OUT,
      ...payload,
    }),
    /** The user has no membership, or another one than the snapshot's. */
    membershipChanged(state, {payload}: PayloadAction<{hasNoOrganization: boolean}>) {
      state.hasNoOrganization = payload.hasNoOrganization;
    },
  },
});

export const {
  storageStatusChanged,
  sessionRestored,
  sessionStarted,
  sessionEnded,
  membershipChanged,
} = sessionSlice.actions;

/** Matches the actions after which nothing of the previous member may remain in the state. */
export const isMemberReset = isAnyOf(sessionStarted, sessionEnded, membershipChanged);
