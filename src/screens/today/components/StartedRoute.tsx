import {type ReactElement, useState} from 'react';
import {StyleSheet} from 'react-native';

import {Button} from '../../../components/Button';
import {EmptyState} from '../../../components/EmptyState';
import {FloatingSpacer} from '../../../components/FloatingSpacer';
import {IconTile} from '../../../components/IconTile';
import {buildFinishedSection} from '../../../components/kits/FinishedStopRow';
import {MachineCard} from '../../../components/machines/MachineCard';
import {Notice} from '../../../components/Notice';
import {type ListSection, SectionedList} from '../../../components/SectionedList';
import {Row} from '../../../components/Stack';
import {TextButton} from '../../../components/TextButton';
import type {LocalDate} from '../../../domain/dates';
import {getPendingStops} from '../../../domain/kitStops';
import {selectRouteMachines} from '../../../features/kits/kitSelectors';
import {useKitProgress} from '../../../features/kits/useKitProgress';
import {useAppDispatch, useAppSelector} from '../../../hooks/useStore';
import {useAppNavigation} from '../../../navigation/rootStack';
import type {Kit} from '../../../services/generatedApi';
import {syncNow} from '../../../sync/syncNow';
import {spacing} from '../../../theme/metrics';
import {formatLocalDate} from '../../../utils/formatDates';
import {EndRouteSheet} from './EndRouteSheet';
import {NextStopBar} from './NextStopBar';

interface StartedRouteProps {
  kit: Kit;
  today: LocalDate;
  onSwitchRoute?: () => void;
}

/** A route on the road: the stops that are up next, in any order, and those that are done. */
export function StartedRoute({kit, today, onSwitchRoute}: StartedRouteProps): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const [isEnding, setIsEnding] = useState(false);
  const {finishedStops} = useKitProgress(kit);
  const routeMachines = useAppSelector(state => selectRouteMachines(state, kit.routeId, today));
  const pendingStops = getPendingStops(kit, routeMachines);

  const pendingSection: ListSection = {
    key: 'pending',
    title: 'Up next',
    action: (
      <TextButton
        label="View kit"
        icon="cube-outline"
        onPress={() => navigation.navigate('Kit', {kitId: kit.id})}
      />
    ),
    rows: pendingStops.map(({machine, status, stopNumber}) => ({
      key: machine.id,
      render: () => (
        <MachineCard
          machine={machine}
          status={status}
          leading={<IconTile text={String(stopNumber)} />}
          onPress={() => navigation.navigate('Stop', {machineId: machine.id, kitId: kit.id})}
        />
      ),
    })),
  };

  return (
    <>
      <SectionedList
        sections={[pendingSection, buildFinishedSection('Done', finishedStops)]}
        header={
          kit.date < today ? (
            <Notice
              tone="warning"
              message={`Started on ${formatLocalDate(kit.date, 'dayWithWeekday')}. Finish or end it to get a new list.`}
            />
          ) : undefined
        }
        emptyState={
          <EmptyState
            icon="map-outline"
            title="Your stops have changed"
            message="They were taken off this route. Finish it, or add another stop."
          />
        }
        footer={
          <>
            <Row style={styles.actions}>
              {onSwitchRoute && (
                <Button
                  label="Switch route"
                  variant="secondary"
                  isFlexible
                  onPress={onSwitchRoute}
                />
              )}
              {pendingStops.length > 0 && (
                <Button
                  label="End route"
                  variant="danger"
                  isFlexible
                  onPress={() => setIsEnding(true)}
                />
              )}
            </Row>
            <FloatingSpacer />
          </>
        }
        onRefresh={() => dispatch(syncNow())}
      />
      <NextStopBar kit={kit} pendingStops={pendingStops} />
      {isEnding && (
        <EndRouteSheet
          kitId={kit.id}
          machines={pendingStops.map(stop => stop.machine)}
          onClose={() => setIsEnding(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  actions: {paddingTop: spacing.lg},
});
