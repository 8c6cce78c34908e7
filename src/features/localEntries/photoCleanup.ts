import type {AppThunk} from '../../store';
import {ENTRY_KEY_PREFIX} from './entryKeys';
import {saveEntries} from './entryThunks';
import type {EntryChanges} from './entryTypes';

function getReferencedPhotoIds({drafts = {}, photos = {}}: EntryChanges): string[] {
  return [
    ...Object.values(drafts).flatMap(draft => draft?.photoIds ?? []),
    ...Object.values(photos).flatMap(photo => photo?.id ?? []),
  ];
}

/** A file that cannot be deleted now is an orphan at the next launch. */
function deleteUnreferencedFiles(
  photoIds: string[],
  entries: EntryChanges,
): AppThunk<Promise<void>> {
  return async (_dispatch, _getState, {device}) => {
    const referencedIds = new Set(getReferencedPhotoIds(entries));
    await Promise.allSettled(
      photoIds.filter(id => !referencedIds.has(id)).map(id => device.photoFiles.deletePhoto(id)),
    );
  };
}

/** Like `saveEntries`, then deletes the photo files whose last reference `changes` removed. */
export function saveEntriesAndReleasePhotos(changes: EntryChanges): AppThunk<Promise<boolean>> {
  return async (dispatch, getState) => {
    const previousPhotoIds = getReferencedPhotoIds(getState().localEntries);
    const write = dispatch(saveEntries(changes));
    // Read before the write resolves, because a sign-out in between empties the state.
    const entries = getState().localEntries;
    const isWritten = await write;
    if (isWritten) {
      await dispatch(deleteUnreferencedFiles(previousPhotoIds, entries));
    }
    return isWritten;
  };
}

/**
 * Deletes the files that no member's entries refer to, which a kill or a failed write leaves.
 * Only safe before any screen is shown, because a new photo's file exists before its reference.
 */
export function deleteOrphanedPhotos(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, {device, entryStorage}) => {
    const photoIds = await device.photoFiles.listPhotoIds().catch(() => []);
    if (photoIds.length > 0) {
      const entries = await entryStorage.readEntries(ENTRY_KEY_PREFIX);
      await dispatch(deleteUnreferencedFiles(photoIds, entries));
    }
  };
}
