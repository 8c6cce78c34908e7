import type {VisitDraft} from '../../domain/visitDraft';
import type {AppThunk} from '../../store';
import {saveEntriesAndReleasePhotos} from '../localEntries/photoCleanup';
import {selectIsVisitQueued} from '../uploads/uploadSelectors';

/** Updates the state at once, and resolves to whether the draft reached the disk. */
export function saveVisitDraft(draft: VisitDraft): AppThunk<Promise<boolean>> {
  return async (dispatch, getState) => {
    // A tap that lands after "Complete visit" must not bring the draft back.
    if (selectIsVisitQueued(getState(), draft.id)) {
      return false;
    }
    return dispatch(saveEntriesAndReleasePhotos({drafts: {[draft.id]: draft}}));
  };
}

export function discardVisitDraft(visitId: string): AppThunk<Promise<boolean>> {
  return saveEntriesAndReleasePhotos({drafts: {[visitId]: null}});
}
