import {createSelector} from '@reduxjs/toolkit';

import type {VisitDraft} from '../../domain/visitDraft';
import type {RootState} from '../../store';

export function selectVisitDraftsById(state: RootState): Record<string, VisitDraft> {
  return state.localEntries.drafts;
}

export const selectVisitDrafts = createSelector([selectVisitDraftsById], drafts =>
  Object.values(drafts),
);

export function selectVisitDraft(state: RootState, visitId: string): VisitDraft | undefined {
  return state.localEntries.drafts[visitId];
}
