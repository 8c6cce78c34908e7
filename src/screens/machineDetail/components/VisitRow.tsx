import type {ReactElement} from 'react';

import {Badge} from '../../../components/Badge';
import {ListGroup} from '../../../components/ListGroup';
import {ListRow} from '../../../components/ListRow';
import {SyncBadge} from '../../../components/sync/SyncBadge';
import {VisitKindTile} from '../../../components/visits/VisitKindTile';
import {getDaysSince, getLocalDate} from '../../../domain/dates';
import {formatMemberName} from '../../../domain/members';
import {useMembership} from '../../../hooks/useMembership';
import {useToday} from '../../../hooks/useToday';
import {useAppNavigation} from '../../../navigation/rootStack';
import {formatTimestamp} from '../../../utils/formatDates';
import {formatInteger} from '../../../utils/formatNumbers';
import type {HistoryVisit} from '../history';

// An older visit shows its year instead of its weekday.
const MAX_RECENT_DAYS = 180;

function describeOutcome({kind, unitsFilled, skipReason}: HistoryVisit): string {
  switch (kind) {
    case 'service':
      return `${formatInteger(unitsFilled)} filled`;
    case 'leveling':
      return 'Stock leveled';
    case 'skipped':
      return `Skipped: ${skipReason}`;
  }
}

export function VisitRow({visit}: {visit: HistoryVisit}): ReactElement {
  const navigation = useAppNavigation();
  const {timeZone} = useMembership().organization;
  const ageInDays = getDaysSince(getLocalDate(visit.completedAt, timeZone), useToday());
  const dateStyle = ageInDays > MAX_RECENT_DAYS ? 'dayWithYear' : 'dayWithWeekday';
  const time = formatTimestamp(visit.completedAt, 'time', timeZone);
  const summary = `${time} · ${describeOutcome(visit)}\n${formatMemberName(visit.driverName)}`;
  return (
    <ListGroup>
      <ListRow
        title={formatTimestamp(visit.completedAt, dateStyle, timeZone)}
        subtitle={visit.note ? `${summary}: “${visit.note}”` : summary}
        leading={<VisitKindTile kind={visit.kind} />}
        trailing={
          visit.isVoided ? (
            <Badge label="Voided" tone="neutral" icon="ban-outline" />
          ) : (
            visit.syncState && <SyncBadge syncState={visit.syncState} />
          )
        }
        onPress={() => navigation.push('VisitDetail', {visitId: visit.id})}
      />
    </ListGroup>
  );
}
