import type {ReactElement} from 'react';

import {TotalBar} from '../../../components/TotalBar';
import type {NumberedStop} from '../../../domain/kitStops';
import {saveKit} from '../../../features/uploads/uploadThunks';
import {selectMachineDraft} from '../../../features/visits/visitSelectors';
import {useAppDispatch, useAppSelector} from '../../../hooks/useStore';
import {useAppNavigation} from '../../../navigation/rootStack';
import type {Kit} from '../../../services/generatedApi';

interface NextStopBarProps {
  kit: Kit;
  pendingStops: readonly NumberedStop[];
}

/** Leads to the stop with an unfinished count, or else to the first pending stop. */
export function NextStopBar({kit, pendingStops}: NextStopBarProps): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const startedStop = useAppSelector(state =>
    pendingStops.find(({machine}) => selectMachineDraft(state, machine.id, 'service')),
  );
  const nextStop = startedStop ?? pendingStops[0];

  function finishRoute(): void {
    dispatch(saveKit({...kit, status: 'done'}));
    navigation.navigate('RouteSummary', {kitId: kit.id});
  }

  // A locked kit has no pending stop only if a manager took its last ones off the route.
  if (!nextStop) {
    return (
      <TotalBar
        title="All done"
        subtitle="No stops left"
        action={{label: 'Finish route', onPress: finishRoute}}
      />
    );
  }
  return (
    <TotalBar
      title={`Stop ${nextStop.stopNumber}`}
      subtitle={nextStop.machine.name}
      action={{
        label: 'Continue',
        onPress: () => navigation.navigate('Stop', {machineId: nextStop.machine.id, kitId: kit.id}),
      }}
    />
  );
}
