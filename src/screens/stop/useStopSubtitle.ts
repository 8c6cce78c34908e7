import {useIsCompact} from '../../components/counting/useIsCompact';
import type {VisitDraft} from '../../domain/visitDraft';
import {selectKit} from '../../features/snapshot/snapshotSelectors';
import {useMembership} from '../../hooks/useMembership';
import {useAppSelector} from '../../hooks/useStore';
import {formatTimestamp} from '../../utils/formatDates';

/** The stop's position on the route and the machine's last visit. */
export function useStopSubtitle({machine, kitId, completedAt}: VisitDraft): string {
  const {timeZone} = useMembership().organization;
  const isCompact = useIsCompact();
  const stops = useAppSelector(state => (kitId ? selectKit(state, kitId)?.stops : undefined)) ?? [];
  if (completedAt) {
    return `Visit of ${formatTimestamp(completedAt, 'dayWithTime', timeZone)}`;
  }

  const lastDay = machine.lastVisitAt && formatTimestamp(machine.lastVisitAt, 'day', timeZone);
  const stopNumber = stops.findIndex(stop => stop.machineId === machine.id) + 1;
  if (stopNumber === 0) {
    return lastDay ? `Last visit ${lastDay}` : 'First visit';
  }
  const position = isCompact ? `#${stopNumber}` : `Stop ${stopNumber} of ${stops.length}`;
  return `${position} · ${lastDay ? `last visit ${lastDay}` : 'first visit'}`;
}
