import {useIsFocused} from '@react-navigation/native';
import {type ReactElement, useState} from 'react';

import {QueryContent} from '../../components/QueryContent';
import {Screen} from '../../components/Screen';
import type {VisitDraft} from '../../domain/visitDraft';
import {selectMachineDraft} from '../../features/visits/visitSelectors';
import {openVisitDraft} from '../../features/visits/visitThunks';
import {useMachine} from '../../hooks/useMachine';
import {useAppDispatch, useAppSelector} from '../../hooks/useStore';
import type {RootParamList, ScreenProps} from '../../navigation/rootStack';
import {StopVisit} from './components/StopVisit';

function StopLoader({machineId, kitId}: RootParamList['Stop']): ReactElement {
  const dispatch = useAppDispatch();
  const [draft, setDraft] = useState<VisitDraft | null>(null);
  const machineQuery = useMachine(machineId);
  const draftMachine = useAppSelector(
    state => selectMachineDraft(state, machineId, 'service')?.machine,
  );
  const machine = machineQuery.currentData ?? draftMachine;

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
