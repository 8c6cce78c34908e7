import {createSlice, original, type PayloadAction} from '@reduxjs/toolkit';
import {copyWithStructuralSharing} from '@reduxjs/toolkit/query';

import type {
  Kit,
  Machine,
  Member,
  Organization,
  Product,
  Route,
  SyncChanges,
  Warehouse,
} from '../../services/generatedApi';
import {indexById} from '../../utils/records';
import {isMemberReset} from '../session/sessionSlice';

/** The server's data that works offline, as of `cursor`. Rows are indexed by id. */
export interface SnapshotState {
  cursor: number | null;
  member: Member | null;
  organization: Organization | null;
  products: Record<string, Product>;
  warehouses: Record<string, Warehouse>;
  routes: Record<string, Route>;
  machines: Record<string, Machine>;
  kits: Record<string, Kit>;
}

const EMPTY_SNAPSHOT: SnapshotState = {
  cursor: null,
  member: null,
  organization: null,
  products: {},
  warehouses: {},
  routes: {},
  machines: {},
  kits: {},
};

/** Whatever is equal to its previous value keeps its identity, so memoized selectors stay valid. */
function mergeChanges(snapshot: SnapshotState, changes: SyncChanges): SnapshotState {
  const base = changes.isFullSync ? EMPTY_SNAPSHOT : snapshot;
  return copyWithStructuralSharing<SnapshotState>(snapshot, {
    cursor: changes.cursor,
    member: changes.member,
    organization: changes.organization,
    products: {...base.products, ...indexById(changes.products)},
    warehouses: {...base.warehouses, ...indexById(changes.warehouses)},
    routes: {...base.routes, ...indexById(changes.routes)},
    machines: {...base.machines, ...indexById(changes.machines)},
    kits: {...base.kits, ...indexById(changes.kits)},
  });
}

export const snapshotSlice = createSlice({
  name: 'snapshot',
  initialState: EMPTY_SNAPSHOT,
  reducers: {
    snapshotRestored: (_state, {payload}: PayloadAction<SnapshotState>) => payload,
    // `original` avoids an Immer proxy for each of up to 12,000 slots.
    changesReceived: (state, {payload}: PayloadAction<SyncChanges>) =>
      mergeChanges(original(state) ?? state, payload),
    kitsExpired(state, {payload: kitIds}: PayloadAction<string[]>) {
      kitIds.forEach(kitId => delete state.kits[kitId]);
    },
  },
  extraReducers: builder => builder.addMatcher(isMemberReset, () => EMPTY_SNAPSHOT),
});

export const {snapshotRestored, changesReceived, kitsExpired} = snapshotSlice.actions;
