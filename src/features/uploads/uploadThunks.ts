import {applyVisitToKit} from '../../domain/kitStops';
import type {Kit} from '../../services/generatedApi';
import type {AppThunk, RootState} from '../../store';
import {uploadEntries} from '../../sync/uploadEntries';
import {filterValues, indexById, mapValues} from '../../utils/records';
import {markDeleted, saveEntries} from '../localEntries/entryThunks';
import {type CompletedVisit, type EntryChanges, WAITING_STATUS} from '../localEntries/entryTypes';
import {saveEntriesAndReleasePhotos} from '../localEntries/photoCleanup';
import {selectKit} from '../snapshot/snapshotSelectors';
import {selectIsVisitQueued, type Upload} from './uploadSelectors';

/** Ticks on a pick list come in bursts, which upload as one request. */
const DRAFT_KIT_UPLOAD_DELAY_MS = 2000;

function getPhotoDeletions(state: RootState, visitId: string): Record<string, null> {
  return markDeleted(filterValues(state.localEntries.photos, photo => photo.visitId === visitId));
}

function getKitChanges(state: RootState, visit: CompletedVisit): EntryChanges['kits'] {
  const kit = visit.kitId === null ? undefined : selectKit(state, visit.kitId);
  return kit ? {[kit.id]: {kit: applyVisitToKit(kit, visit), ...WAITING_STATUS}} : {};
}

function getVisitChanges(state: RootState, visit: CompletedVisit): EntryChanges {
  const photos = visit.photoIds.map(id => ({id, visitId: visit.id, ...WAITING_STATUS}));
  return {
    drafts: {[visit.id]: null},
    visits: {[visit.id]: {...visit, ...WAITING_STATUS}},
    kits: getKitChanges(state, visit),
    photos: {...getPhotoDeletions(state, visit.id), ...indexById(photos)},
  };
}

/**
 * Replaces the visit's draft with the visit, its photos and its kit's stop outcome in one write,
 * and only then updates the state. Resolves to false, with nothing changed, if the write fails.
 * A visit that is already queued stays as it is; a refused one is replaced.
 */
export function queueVisit(visit: CompletedVisit): AppThunk<Promise<boolean>> {
  return async (dispatch, getState, {entryStorage}) => {
    const {memberUid} = getState().localEntries;
    if (memberUid === null) {
      return false;
    }
    const transaction = entryStorage.runTransaction(memberUid, async writeChanges => {
      if (selectIsVisitQueued(getState(), visit.id)) {
        return;
      }
      const changes = getVisitChanges(getState(), visit);
      await writeChanges(changes);
      // Older values of the draft and the kit may still be staged, and must not be written now.
      entryStorage.stageChanges(memberUid, changes);
      if (getState().localEntries.memberUid === memberUid) {
        // Calculated again, because the kit may have been edited during the write.
        dispatch(saveEntriesAndReleasePhotos(getVisitChanges(getState(), visit)));
        dispatch(uploadEntries());
      }
    });
    return transaction.then(
      () => true,
      () => false,
    );
  };
}

/** Updates the state at once, and resolves to whether the kit reached the disk. */
export function saveKit(kit: Kit): AppThunk<Promise<boolean>> {
  return async (dispatch, _getState, {scheduler}) => {
    const isWritten = await dispatch(saveEntries({kits: {[kit.id]: {kit, ...WAITING_STATUS}}}));
    if (kit.status === 'draft') {
      scheduler.kitTimer.start(DRAFT_KIT_UPLOAD_DELAY_MS, () => dispatch(uploadEntries()));
    } else {
      dispatch(uploadEntries());
    }
    return isWritten;
  };
}

/** Sends a refused entry again, unchanged. */
export function retryUpload({collection, id, entry}: Upload): AppThunk<Promise<void>> {
  return async dispatch => {
    await dispatch(saveEntries({[collection]: {[id]: {...entry, ...WAITING_STATUS}}}));
    await dispatch(uploadEntries());
  };
}

/** Deletes a refused entry. A visit takes its draft and its photos with it. */
export function discardUpload({collection, id}: Upload): AppThunk<Promise<boolean>> {
  return (dispatch, getState) => {
    const dependents =
      collection === 'visits'
        ? {drafts: {[id]: null}, photos: getPhotoDeletions(getState(), id)}
        : {};
    return dispatch(saveEntriesAndReleasePhotos({...dependents, [collection]: {[id]: null}}));
  };
}

/** Deletes everything that the signed-in member has stored on this phone, uploaded or not. */
export function discardLocalEntries(): AppThunk<Promise<boolean>> {
  return (dispatch, getState) => {
    const {drafts, visits, kits, photos} = getState().localEntries;
    return dispatch(
      saveEntriesAndReleasePhotos(mapValues({drafts, visits, kits, photos}, markDeleted)),
    );
  };
}
