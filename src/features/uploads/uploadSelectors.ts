import {createSelector} from '@reduxjs/toolkit';

import type {RootState} from '../../store';
import type {LocalKit, LocalPhoto, LocalVisit} from '../localEntries/entryTypes';

/** An entry that the server has not confirmed. */
export type Upload =
  | {collection: 'visits'; id: string; entry: LocalVisit}
  | {collection: 'kits'; id: string; entry: LocalKit}
  | {collection: 'photos'; id: string; entry: LocalPhoto};

/** The visits that were completed on this phone, oldest first. */
export const selectLocalVisits = createSelector(
  [(state: RootState) => state.localEntries.visits],
  (visits): LocalVisit[] =>
    Object.values(visits)
      .map(visit => ({visit, time: Date.parse(visit.completedAt)}))
      .sort((first, second) => first.time - second.time)
      .map(({visit}) => visit),
);

export function selectLocalVisit(state: RootState, visitId: string): LocalVisit | undefined {
  return state.localEntries.visits[visitId];
}

/** Whether the visit may have reached the server, so that its content must not change. */
export function selectIsVisitQueued(state: RootState, visitId: string): boolean {
  const visit = selectLocalVisit(state, visitId);
  return visit !== undefined && visit.syncState !== 'failed';
}

export function selectLocalPhotosById(state: RootState): Record<string, LocalPhoto> {
  return state.localEntries.photos;
}

/** In upload order. Photos come last, because they are large and need their visit. */
export const selectUploads = createSelector(
  [selectLocalVisits, (state: RootState) => state.localEntries.kits, selectLocalPhotosById],
  (visits, kits, photos): Upload[] =>
    [
      ...visits.map((entry): Upload => ({collection: 'visits', id: entry.id, entry})),
      ...Object.values(kits).map((entry): Upload => ({
        collection: 'kits',
        id: entry.kit.id,
        entry,
      })),
      ...Object.values(photos).map((entry): Upload => ({
        collection: 'photos',
        id: entry.id,
        entry,
      })),
    ].filter(({entry}) => entry.syncState !== 'synced'),
);

/** The number of visits, kits and photos that exist only on this phone, refused ones included. */
export function selectWaitingCount(state: RootState): number {
  return selectUploads(state).length;
}

export function selectIsOffline(state: RootState): boolean {
  return state.syncStatus.isOffline;
}
