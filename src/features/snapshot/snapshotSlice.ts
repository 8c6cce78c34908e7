import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

import type {Member, Organization, SyncChanges} from '../../services/generatedApi';
import {sessionEnded} from '../session/sessionSlice';

/** The server's data that works offline, as of `cursor`. */
export interface SnapshotState {
  cursor: number | null;
  member: Member | null;
  organization: Organization | null;
}

const initialState: SnapshotState = {cursor: null, member: null, organization: null};

export const snapshotSlice = createSlice({
  name: 'snapshot',
  initialState,
  reducers: {
    changesReceived: (_state, {payload}: PayloadAction<SyncChanges>) => ({
      cursor: payload.cursor,
      member: payload.member,
      organization: payload.organization,
    }),
  },
  extraReducers: builder => builder.addCase(sessionEnded, () => initialState),
});

export const {changesReceived} = snapshotSlice.actions;
