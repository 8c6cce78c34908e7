import type {ReactElement} from 'react';

import {FloatingSpacer} from '../../../components/FloatingSpacer';
import {RouteReport} from '../../../components/kits/RouteReport';
import {MachineCard} from '../../../components/machines/MachineCard';
import type {ListSection} from '../../../components/SectionedList';
import {TotalBar} from '../../../components/TotalBar';
import type {LocalDate} from '../../../domain/dates';
import {includeMachines, needsService} from '../../../domain/kitPlan';
import type {RouteDay} from '../../../domain/routeDays';
import {selectRouteMachines} from '../../../features/kits/kitSelectors';
import {saveDraftKit} from '../../../features/kits/kitThunks';
import {useAppDispatch, useAppSelector} from '../../../hooks/useStore';
import {useAppNavigation} from '../../../navigation/rootStack';
import {formatInteger} from '../../../utils/formatNumbers';

/** A route that was finished today, with a second run for the machines that still need service. */
export function FinishedRoute({day, today}: {day: RouteDay; today: LocalDate}): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const routeMachines = useAppSelector(state => selectRouteMachines(state, day.route.id, today));
  const dueMachines = routeMachines.filter(needsService);
  if (dueMachines.length === 0) {
    return <RouteReport kits={day.finishedKits} />;
  }

  function planNextRun(): void {
    const dueIds = dueMachines.map(({machine}) => machine.id);
    dispatch(saveDraftKit({routeId: day.route.id, today}, draft => includeMachines(draft, dueIds)));
  }

  const stopIds = new Set(day.finishedKits.flatMap(kit => kit.stops.map(stop => stop.machineId)));
  const unvisitedSection: ListSection = {
    key: 'unvisited',
    title: 'Not visited',
    rows: dueMachines
      .filter(({machine}) => !stopIds.has(machine.id))
      .map(({machine, status}) => ({
        key: machine.id,
        render: () => (
          <MachineCard
            machine={machine}
            status={status}
            onPress={() => navigation.navigate('MachineDetail', {machineId: machine.id})}
          />
        ),
      })),
  };

  return (
    <>
      <RouteReport
        kits={day.finishedKits}
        leadingSections={[unvisitedSection]}
        footer={<FloatingSpacer />}
      />
      <TotalBar
        title={`${formatInteger(dueMachines.length)} still due`}
        subtitle="for service"
        action={{label: 'New run', onPress: planNextRun}}
      />
    </>
  );
}
