import {useIsFocused} from '@react-navigation/native';
import {skipToken} from '@reduxjs/toolkit/query';
import {type ReactElement, useState} from 'react';

import {QueryContent} from '../../components/QueryContent';
import {Screen} from '../../components/Screen';
import type {VisitDraft} from '../../domain/visitDraft';
import {selectMachine} from '../../features/snapshot/snapshotSelectors';
import {selectMachineDraft} from '../../features/visits/visitSelectors';
import {openVisitDraft} from '../../features/visits/visitThunks';
import {useAppDispatch, useAppSelector} from '../../hooks/useStore';
import type {RootParamList, ScreenProps} from '../../navigation/rootStack';
import {useGetMachineQuery} from '../../services/generatedApi';
import {StopVisit} from './components/StopVisit';

function StopLoader({machineId, kitId}: RootParamList['Stop']): ReactElement {
  const dispatch = useAppDispatch();
  const [draft, setDraft] = useState<VisitDraft | null>(null);
  const storedMachine = useAppSelector(
    state =>
      selectMachine(state, machineId) ?? selectMachineDraft(state, machineId, 'service')?.machine,
  );
  // A manager's snapshot holds only the machines of the routes that they drive.
  const machineQuery = useGetMachineQuery(storedMachine || draft ? skipToken : {id: machineId});
  const machine = storedMachine ?? machineQuery.currentData;

  if (draft) {
    return <StopVisit initialDraft={draft} />;
  }
  if (machine) {
    setDraft(dispatch(openVisitDraft({machine, kind: 'service', kitId})));
  }
  return (
    <Screen title="Visit">
      <QueryContent query={machineQuery}>{() => null}</QueryContent>
    </Screen>
  );
}

export function StopScreen({route}: ScreenProps<'Stop'>): ReactElement {
  // The key loads the draft again on return, because a screen above this one may have changed it.
  return <StopLoader key={String(useIsFocused())} {...route.params} />;
}
