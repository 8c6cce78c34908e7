import {countFilledUnits} from '../../domain/visitLines';
import type {LocalVisit} from '../../features/localEntries/entryTypes';
import {selectLocalVisit, type Upload} from '../../features/uploads/uploadSelectors';
import type {RootState} from '../../store';
import {formatLocalDate, formatTimestamp} from '../../utils/formatDates';
import {formatCount, formatInteger} from '../../utils/formatNumbers';

export interface UploadSummary {
  title: string;
  subtitle: string;
}

function describeVisit(visit: LocalVisit, timeZone: string): string {
  const labelByKind = {
    service: `${formatInteger(countFilledUnits(visit))} filled`,
    leveling: 'Leveled',
    skipped: 'Skipped',
  };
  return `${labelByKind[visit.kind]} · ${formatTimestamp(visit.completedAt, 'dayWithTime', timeZone)}`;
}

export function selectUploadSummary(
  state: RootState,
  upload: Upload,
  timeZone: string,
): UploadSummary {
  switch (upload.collection) {
    case 'visits':
      return {title: upload.entry.machine.name, subtitle: describeVisit(upload.entry, timeZone)};
    case 'kits': {
      const {routeId, date, stops} = upload.entry.kit;
      return {
        title: `${state.snapshot.routes[routeId]?.name ?? 'Route'} kit`,
        subtitle: `${formatCount(stops.length, 'stop')} · ${formatLocalDate(date, 'day')}`,
      };
    }
    case 'photos':
      return {
        title: 'Photo',
        subtitle: selectLocalVisit(state, upload.entry.visitId)?.machine.name ?? '',
      };
  }
}
