import {skipToken} from '@reduxjs/toolkit/query';
import type {ReactElement} from 'react';

import {QueryContent} from '../../components/QueryContent';
import {Screen} from '../../components/Screen';
import {copyLayout} from '../../domain/slotLayouts';
import {selectProductsById, selectWarehouses} from '../../features/snapshot/snapshotSelectors';
import {useAppSelector} from '../../hooks/useStore';
import type {ScreenProps} from '../../navigation/rootStack';
import {useGetMachineQuery} from '../../services/generatedApi';
import {MachineEditor} from './components/MachineEditor';
import {getMachineFormValues, getNewMachineFormValues} from './machineForm';

export function MachineEditorScreen({route}: ScreenProps<'MachineEditor'>): ReactElement {
  const {machineId, copyFromMachineId, tab = 'details'} = route.params;
  const warehouses = useAppSelector(selectWarehouses);
  const productsById = useAppSelector(selectProductsById);
  const id = machineId ?? copyFromMachineId;
  const query = useGetMachineQuery(id ? {id} : skipToken);
  const machine = query.currentData;
  const title = machineId ? 'Edit machine' : 'New machine';

  if (id && !machine) {
    return (
      <Screen title={title}>
        <QueryContent query={query}>{() => null}</QueryContent>
      </Screen>
    );
  }
  const editedMachine = machineId ? machine : undefined;
  const values = editedMachine
    ? getMachineFormValues(editedMachine)
    : {
        ...getNewMachineFormValues(warehouses, machine),
        slots: copyLayout([], machine?.slots ?? [], productsById),
      };
  return <MachineEditor title={title} machine={editedMachine} values={values} initialTab={tab} />;
}
