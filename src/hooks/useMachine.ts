import {skipToken} from '@reduxjs/toolkit/query';

import {selectMachine, selectMachineWithVisits} from '../features/snapshot/snapshotSelectors';
import {type Machine, useGetMachineQuery} from '../services/generatedApi';
import {syncNow} from '../sync/syncNow';
import {useAppDispatch, useAppSelector} from './useStore';

interface MachineQuery {
  currentData?: Machine;
  error?: unknown;
  isFetching: boolean;
  refetch: () => Promise<unknown>;
}

/** A machine for QueryContent. One on the member's own routes needs no connection. */
export function useMachine(machineId: string): MachineQuery {
  const dispatch = useAppDispatch();
  const ownMachine = useAppSelector(state => selectMachine(state, machineId));
  const query = useGetMachineQuery(ownMachine ? skipToken : {id: machineId});
  const fetchedMachine = useAppSelector(
    state => query.currentData && selectMachineWithVisits(state, query.currentData),
  );
  return ownMachine
    ? {currentData: ownMachine, isFetching: false, refetch: () => dispatch(syncNow())}
    : {...query, currentData: fetchedMachine};
}
