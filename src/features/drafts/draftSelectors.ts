import {createSelector} from '@reduxjs/toolkit';

import type {VisitDraft} from '../../domain/visitDraft';
import type {RootState} from '../../store';

export const selectVisitDrafts = createSelector(
  [(state: RootState) => state.localEntries.drafts],
  drafts => Object.values(drafts),
);

export function selectVisitDraft(state: RootState, visitId: string): VisitDraft | undefined {
  return state.localEntries.drafts[visitId];
}
