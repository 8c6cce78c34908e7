import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

import {isMemberReset} from '../session/sessionSlice';
import type {Collection, EntryChanges, LocalEntries} from './entryTypes';

export interface LocalEntriesState extends LocalEntries {
  /** The member whose entries are loaded. */
  memberUid: string | null;
}

function createEmptyState(memberUid: string | null): LocalEntriesState {
  return {memberUid, drafts: {}, visits: {}, kits: {}, photos: {}};
}

function applyChanges(state: LocalEntriesState, changes: EntryChanges): LocalEntriesState {
  for (const [collection, changedEntries] of Object.entries(changes)) {
    const entries: Record<string, unknown> = state[collection as Collection];
    for (const [id, entry] of Object.entries(changedEntries)) {
      if (entry === null) {
        delete entries[id];
      } else {
        entries[id] = entry;
      }
    }
  }
  return state;
}

export const localEntriesSlice = createSlice({
  name: 'localEntries',
  initialState: createEmptyState(null),
  reducers: {
    entriesLoaded: (_state, {payload}: PayloadAction<{memberUid: string; entries: EntryChanges}>) =>
      applyChanges(createEmptyState(payload.memberUid), payload.entries),
    entriesChanged: (state, {payload}: PayloadAction<EntryChanges>) => applyChanges(state, payload),
  },
  extraReducers: builder => builder.addMatcher(isMemberReset, () => createEmptyState(null)),
});

export const {entriesLoaded, entriesChanged} = localEntriesSlice.actions;
