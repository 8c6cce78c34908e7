import {getErrorMessage, type MessagesByCode} from '../services/errorMessages';
import {useToast} from './useToast';

export interface ArchivableRecord {
  id: string;
  name: string;
  archived: boolean;
}

/** Returns a function that archives an active record, or restores an archived one, with Undo. */
export function useArchiveWithUndo(
  setArchived: (id: string, archived: boolean) => Promise<unknown>,
  errorMessages?: MessagesByCode,
): (record: ArchivableRecord) => Promise<void> {
  const showToast = useToast();

  return async function toggleArchived(record) {
    const archived = !record.archived;
    try {
      await setArchived(record.id, archived);
    } catch (error) {
      showToast({message: getErrorMessage(error, errorMessages), isError: true});
      return;
    }
    const undo = {label: 'Undo', onPress: () => toggleArchived({...record, archived})};
    showToast(
      archived
        ? {message: `${record.name} archived`, action: undo}
        : {message: `${record.name} restored`},
    );
  };
}
