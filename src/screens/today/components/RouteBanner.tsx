import type {ReactElement} from 'react';

import {AppText} from '../../../components/AppText';
import {Icon} from '../../../components/Icon';
import {Column, Row} from '../../../components/Stack';
import {Touchable} from '../../../components/Touchable';
import type {LocalDate} from '../../../domain/dates';
import {type MachineWithStatus, needsService} from '../../../domain/kitPlan';
import type {RouteDay} from '../../../domain/routeDays';
import {selectRouteMachines} from '../../../features/kits/kitSelectors';
import {useAppSelector} from '../../../hooks/useStore';
import {radius, spacing} from '../../../theme/metrics';
import {createStylesHook} from '../../../theme/useTheme';
import {formatCount} from '../../../utils/formatNumbers';

function describeMachines(machines: readonly MachineWithStatus[]): string {
  if (machines.length === 0) {
    return 'No machines yet';
  }
  const dueCount = machines.filter(needsService).length;
  const verb = dueCount === 1 ? 'needs' : 'need';
  return dueCount === 0
    ? `${formatCount(machines.length, 'machine')}, none due for service`
    : `${dueCount} of ${formatCount(machines.length, 'machine')} ${verb} service`;
}

interface RouteBannerProps {
  day: RouteDay;
  today: LocalDate;
  /** Opens the choice of routes, for a member who has several. */
  onPress?: () => void;
}

export function RouteBanner({day, today, onPress}: RouteBannerProps): ReactElement {
  const styles = useStyles();
  const machines = useAppSelector(state => selectRouteMachines(state, day.route.id, today));
  const isDone = day.phase === 'finished' && !machines.some(needsService);
  const description = isDone ? 'Done for today' : describeMachines(machines);
  const banner = (
    <Row gap="md" style={styles.banner}>
      <Icon name="navigate" color="onHeader" />
      <Column isFlexible>
        <AppText variant="bodyStrong" color="onHeader" numberOfLines={1}>
          {day.route.name}
        </AppText>
        <AppText variant="secondary" color="onHeader">
          {description}
        </AppText>
      </Column>
      {onPress && <Icon name="chevron-down" color="onHeader" />}
    </Row>
  );
  if (!onPress) {
    return banner;
  }
  return (
    <Touchable accessibilityHint="Switches to another route" onPress={onPress}>
      {banner}
    </Touchable>
  );
}

const useStyles = createStylesHook(colors => ({
  banner: {
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
    borderRadius: radius.button,
    backgroundColor: colors.headerControl,
  },
}));
