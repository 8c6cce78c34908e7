import {useClientId} from '../../hooks/useClientId';
import {useAppDispatch} from '../../hooks/useStore';
import {
  api,
  type Machine,
  useCreateMachineMutation,
  useUpdateMachineMutation,
} from '../../services/generatedApi';
import {getMachineChanges, getMachineInput, type MachineFormValues} from './machineForm';

/** Returns a function that updates the machine `machineId`, or creates one. It rejects on failure. */
export function useSaveMachine(
  machineId: string | undefined,
  initialValues: MachineFormValues,
): (values: MachineFormValues) => Promise<Machine> {
  const dispatch = useAppDispatch();
  const {clientId} = useClientId();
  const [createMachine] = useCreateMachineMutation();
  const [updateMachine] = useUpdateMachineMutation();

  return async function saveMachine(values) {
    const request = machineId
      ? updateMachine({
          id: machineId,
          patchedMachineUpdateRequest: getMachineChanges(values, initialValues),
        })
      : createMachine({machineInputRequest: {id: clientId, ...getMachineInput(values)}});
    const machine = await request.unwrap();
    // An editor that is reopened before the refetch arrives must not start from the old slots.
    dispatch(api.util.updateQueryData('getMachine', {id: machine.id}, () => machine));
    return machine;
  };
}
