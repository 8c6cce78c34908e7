import type {ReactElement} from 'react';

import {countFilledUnits} from '../../domain/visitLines';
import {type FinishedStop} from '../../features/kits/progressSelectors';
import {useMembership} from '../../hooks/useMembership';
import {useAppNavigation} from '../../navigation/rootStack';
import {formatTimestamp} from '../../utils/formatDates';
import {formatInteger} from '../../utils/formatNumbers';
import {ListRow} from '../ListRow';
import type {ListSection} from '../SectionedList';
import {SyncBadge} from '../sync/SyncBadge';
import {Touchable} from '../Touchable';
import {VisitKindTile} from '../visits/VisitKindTile';

function describeStop({outcome, visit}: FinishedStop, timeZone: string): string {
  if (outcome === 'skipped') {
    return visit?.skipReason ? `Skipped · ${visit.skipReason}` : 'Skipped';
  }
  if (!visit) {
    return 'Completed';
  }
  const time = formatTimestamp(visit.completedAt, 'time', timeZone);
  return `${time} · ${formatInteger(countFilledUnits(visit))} filled`;
}

function FinishedStopRow({stop}: {stop: FinishedStop}): ReactElement {
  const navigation = useAppNavigation();
  const {timeZone} = useMembership().organization;
  const {kitId, machineId, machine, visit} = stop;
  const isSkipped = stop.outcome === 'skipped';

  function openStop(): void {
    if (visit?.syncState === 'failed') {
      navigation.navigate('Uploads');
    } else if (isSkipped) {
      navigation.navigate('Stop', {machineId, kitId});
    } else if (visit) {
      navigation.navigate('VisitDetail', {visitId: visit.id});
    } else {
      navigation.navigate('MachineDetail', {machineId});
    }
  }

  return (
    <Touchable onPress={openStop}>
      <ListRow
        title={machine?.name ?? 'Machine no longer on this route'}
        subtitle={describeStop(stop, timeZone)}
        leading={<VisitKindTile kind={isSkipped ? 'skipped' : 'service'} />}
        trailing={visit && <SyncBadge syncState={visit.syncState} />}
      />
    </Touchable>
  );
}

export function buildFinishedSection(title: string, stops: readonly FinishedStop[]): ListSection {
  return {
    key: 'finished',
    title,
    isGrouped: true,
    rows: stops.map(stop => ({
      key: `${stop.kitId}/${stop.machineId}`,
      render: () => <FinishedStopRow stop={stop} />,
    })),
  };
}
