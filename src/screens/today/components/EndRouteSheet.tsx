import type {ReactElement} from 'react';

import {SkipReasonSheet} from '../../../components/visits/SkipReasonSheet';
import {skipStop} from '../../../features/visits/visitThunks';
import {useAppDispatch} from '../../../hooks/useStore';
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

  return (
    <SkipReasonSheet
      title="End route?"
      message={`This skips ${formatCount(machines.length, 'remaining stop')}.`}
      confirmLabel="End route"
      onSkip={skipRemainingStops}
      onClose={onClose}
    />
  );
}
