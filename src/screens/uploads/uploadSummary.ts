import type {IconName} from '../../components/Icon';
import type {LocalVisit} from '../../features/localEntries/entryTypes';
import {selectLocalVisit, type Upload} from '../../features/uploads/uploadSelectors';
import type {RootState} from '../../store';
import {formatLocalDate, formatTimestamp} from '../../utils/formatDates';
import {formatCount, formatInteger} from '../../utils/formatNumbers';
import {sumBy} from '../../utils/numbers';

export interface UploadSummary {
  icon: IconName;
  title: string;
  subtitle: string;
}

function summarizeVisit(
  {kind, lines, machine, completedAt}: LocalVisit,
  timeZone: string,
): UploadSummary {
  const title = machine.name;
  const time = formatTimestamp(completedAt, 'dayWithTime', timeZone);
  switch (kind) {
    case 'service': {
      const filledUnits = formatInteger(sumBy(lines, line => line.filled));
      return {icon: 'checkmark', title, subtitle: `${filledUnits} filled · ${time}`};
    }
    case 'leveling':
      return {icon: 'options-outline', title, subtitle: `Leveled · ${time}`};
    case 'skipped':
      return {icon: 'play-skip-forward', title, subtitle: `Skipped · ${time}`};
  }
}

export function selectUploadSummary(
  state: RootState,
  upload: Upload,
  timeZone: string,
): UploadSummary {
  switch (upload.collection) {
    case 'visits':
      return summarizeVisit(upload.entry, timeZone);
    case 'kits': {
      const {routeId, date, stops} = upload.entry.kit;
      return {
        icon: 'cube-outline',
        title: `${state.snapshot.routes[routeId]?.name ?? 'Route'} kit`,
        subtitle: `${formatCount(stops.length, 'stop')} · ${formatLocalDate(date, 'day')}`,
      };
    }
    case 'photos':
      return {
        icon: 'image-outline',
        title: 'Photo',
        subtitle: selectLocalVisit(state, upload.entry.visitId)?.machine.name ?? '',
      };
  }
}
