import {type ArchivableRecord, useArchiveWithUndo} from '../../hooks/useArchiveWithUndo';
import {useUpdateMachineMutation} from '../../services/generatedApi';

/** Returns a function that archives an active machine, with Undo, or restores an archived one. */
export function useMachineArchiving(): (machine: ArchivableRecord) => Promise<void> {
  const [updateMachine] = useUpdateMachineMutation();
  return useArchiveWithUndo((id, archived) =>
    updateMachine({id, patchedMachineUpdateRequest: {archived}}).unwrap(),
  );
}
