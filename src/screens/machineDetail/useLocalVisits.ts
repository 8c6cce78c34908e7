import type {LocalVisit} from '../../features/localEntries/entryTypes';
import {selectLocalVisits} from '../../features/uploads/uploadSelectors';
import {useAppSelector} from '../../hooks/useStore';

/** The visits to a machine that were made on this phone. */
export function useLocalVisits(machineId: string): LocalVisit[] {
  return useAppSelector(selectLocalVisits).filter(visit => visit.machineId === machineId);
}
