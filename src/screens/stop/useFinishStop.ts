import {useStore} from 'react-redux';

import {getNextStop} from '../../domain/kitStops';
import {isResend} from '../../domain/visitDraft';
import type {CompletedVisit} from '../../features/localEntries/entryTypes';
import {selectKit} from '../../features/snapshot/snapshotSelectors';
import type {DraftEditor} from '../../features/visits/useDraftEditor';
import {useToast} from '../../hooks/useToast';
import {useAppNavigation} from '../../navigation/rootStack';
import type {RootState} from '../../store';

/** Resolves to whether the visit was queued. */
type FinishStop = (visit: CompletedVisit) => Promise<boolean>;

/** Queues the visit, then opens the kit's next stop or its summary, or else goes back. */
export function useFinishStop({draft, submitVisit}: DraftEditor): FinishStop {
  const store = useStore<RootState>();
  const navigation = useAppNavigation();
  const showToast = useToast();

  function leaveStop(message: string): void {
    const kit =
      draft.kitId && !isResend(draft) ? selectKit(store.getState(), draft.kitId) : undefined;
    const nextStop = kit && getNextStop(kit, draft.machine.id);
    // An unplanned visit fills from the kit without being one of its stops.
    if (!kit?.stops.some(stop => stop.machineId === draft.machine.id)) {
      showToast({message});
      navigation.goBack();
    } else if (nextStop) {
      showToast({message, isAtTop: true});
      navigation.replace('Stop', {machineId: nextStop.machineId, kitId: kit.id});
    } else {
      // Replaces this screen, unless the stop was opened from the summary.
      navigation.popTo('RouteSummary', {kitId: kit.id});
    }
  }

  return async visit => {
    const isQueued = await submitVisit(visit);
    // The driver may have gone back during the write.
    if (isQueued && navigation.isFocused()) {
      leaveStop(visit.kind === 'skipped' ? 'Stop skipped' : 'Visit saved');
    }
    return isQueued;
  };
}
