import type {ReactElement} from 'react';

import {Notice} from '../../../components/Notice';
import {SkipReasonSheet} from '../../../components/visits/SkipReasonSheet';
import {selectMachineDraft} from '../../../features/visits/visitSelectors';
import {skipStop} from '../../../features/visits/visitThunks';
import {useAppDispatch, useAppSelector} from '../../../hooks/useStore';
import {useAppNavigation} from '../../../navigation/rootStack';
import type {Machine} from '../../../services/generatedApi';
import {formatCount} from '../../../utils/formatNumbers';

interface EndRouteSheetProps {
  kitId: string;
  /** The machines of the pending stops. */
  machines: readonly Machine[];
  onClose: () => void;
}

export function EndRouteSheet({kitId, machines, onClose}: EndRouteSheetProps): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const startedMachine = useAppSelector(state =>
    machines.find(machine => selectMachineDraft(state, machine.id, 'service')),
  );

  async function skipRemainingStops(reason: string): Promise<boolean> {
    for (const machine of machines) {
      if (!(await dispatch(skipStop({machine, kitId, reason})))) {
        return false;
      }
    }
    onClose();
    navigation.navigate('RouteSummary', {kitId});
    return true;
  }

  function openStop(machineId: string): void {
    onClose();
    navigation.navigate('Stop', {machineId, kitId});
  }

  return (
    <SkipReasonSheet
      title="End route?"
      message={`This skips ${formatCount(machines.length, 'remaining stop')}.`}
      confirmLabel="End route"
      onSkip={skipRemainingStops}
      onClose={onClose}>
      {startedMachine && (
        <Notice
          tone="warning"
          message={`Your visit at ${startedMachine.name} isn’t recorded until you complete it.`}
          action={{label: 'Open', onPress: () => openStop(startedMachine.id)}}
        />
      )}
    </SkipReasonSheet>
  );
}
