import type {ReactElement} from 'react';

import {AppText} from '../../../components/AppText';
import {Badge, type BadgeProps} from '../../../components/Badge';
import {Card} from '../../../components/Card';
import {Icon} from '../../../components/Icon';
import {IconTile} from '../../../components/IconTile';
import {ProgressBar} from '../../../components/ProgressBar';
import {Column, Row} from '../../../components/Stack';
import {type LocalDate} from '../../../domain/dates';
import {isScheduledOn} from '../../../domain/routeDays';
import type {RouteProgress, RouteSummary} from '../../../services/generatedApi';
import {formatLocalDate} from '../../../utils/formatDates';
import {formatCount} from '../../../utils/formatNumbers';
import {formatWeekdays} from '../../../utils/formatWeekdays';

function getStatusBadge(route: RouteSummary, today: LocalDate): BadgeProps {
  const {progress} = route;
  if (route.archived) {
    return {label: 'Archived', tone: 'neutral', icon: 'archive'};
  }
  if (route.driverUid === null) {
    return {label: 'Unassigned', tone: 'warning', icon: 'warning'};
  }
  if (progress?.status === 'done') {
    return {label: 'Finished', tone: 'success', icon: 'checkmark-circle'};
  }
  if (progress && progress.date < today) {
    const label = `Open since ${formatLocalDate(progress.date, 'day')}`;
    return {label, tone: 'warning', icon: 'time'};
  }
  if (progress) {
    return {label: 'On the road', tone: 'accent', icon: 'navigate'};
  }
  return isScheduledOn(route, today)
    ? {label: 'Not started', tone: 'neutral', icon: 'time'}
    : {label: 'Not today', tone: 'neutral', icon: 'calendar'};
}

function StopProgress({progress}: {progress: RouteProgress}): ReactElement {
  const doneCount = progress.completedStopCount + progress.skippedStopCount;
  const stopCount = doneCount + progress.pendingStopCount;
  return (
    <Row gap="md">
      <Column isFlexible>
        <ProgressBar
          value={doneCount}
          total={stopCount}
          color={progress.status === 'done' ? 'levelHigh' : 'chart'}
        />
      </Column>
      <AppText variant="secondaryStrong">
        {doneCount} of {formatCount(stopCount, 'stop')}
        {progress.skippedStopCount > 0 && ` · ${progress.skippedStopCount} skipped`}
      </AppText>
    </Row>
  );
}

interface RouteCardProps {
  route: RouteSummary;
  today: LocalDate;
  onPress: () => void;
}

export function RouteCard({route, today, onPress}: RouteCardProps): ReactElement {
  return (
    <Card onPress={onPress}>
      <Row gap="md">
        <IconTile icon="map-outline" tone={route.archived ? 'neutral' : 'accent'} />
        <Column isFlexible>
          <AppText variant="button" numberOfLines={2}>
            {route.name}
          </AppText>
          <AppText variant="secondary" color="textMuted" numberOfLines={1}>
            {formatCount(route.machineCount, 'machine')} · {route.driverName ?? 'No driver'}
          </AppText>
        </Column>
        <Icon name="chevron-forward" size={16} color="textMuted" />
      </Row>
      <Row>
        <Badge {...getStatusBadge(route, today)} />
        <Column isFlexible>
          <AppText variant="secondary" color="textMuted" align="right">
            {formatWeekdays(route.weekdays)}
          </AppText>
        </Column>
      </Row>
      {route.progress && !route.archived && <StopProgress progress={route.progress} />}
    </Card>
  );
}
