import type {ReactElement} from 'react';

import {Button} from '../../../components/Button';
import {EmptyState} from '../../../components/EmptyState';
import {FloatingSpacer} from '../../../components/FloatingSpacer';
import {MachineCard} from '../../../components/machines/MachineCard';
import {type ListSection, SectionedList} from '../../../components/SectionedList';
import {TextButton} from '../../../components/TextButton';
import {TotalBar} from '../../../components/TotalBar';
import type {LocalDate} from '../../../domain/dates';
import {getKitTotals} from '../../../domain/kitLines';
import {excludeMachines, includeMachines} from '../../../domain/kitPlan';
import type {RouteDay} from '../../../domain/routeDays';
import {selectKitPlan, selectRouteMachines} from '../../../features/kits/kitSelectors';
import {saveDraftKit} from '../../../features/kits/kitThunks';
import {useMembership} from '../../../hooks/useMembership';
import {useAppDispatch, useAppSelector} from '../../../hooks/useStore';
import {useAppNavigation} from '../../../navigation/rootStack';
import {syncNow} from '../../../sync/syncNow';
import {formatCount} from '../../../utils/formatNumbers';
import {StopSelectionTile} from './StopSelectionTile';

interface ServiceListProps {
  day: RouteDay;
  today: LocalDate;
  onAddStop: () => void;
}

function EmptyServiceList({day, today, onAddStop}: ServiceListProps): ReactElement {
  const navigation = useAppNavigation();
  const {isManager} = useMembership();
  const machines = useAppSelector(state => selectRouteMachines(state, day.route.id, today));
  if (machines.length === 0) {
    return (
      <EmptyState
        icon="grid-outline"
        title="No machines on this route"
        message={`When ${isManager ? 'you add' : 'a manager adds'} machines to it, those that need service appear here.`}>
        {isManager && (
          <Button
            label="Edit route"
            onPress={() => navigation.navigate('RouteEditor', {routeId: day.route.id})}
          />
        )}
      </EmptyState>
    );
  }
  return (
    <EmptyState
      icon="checkmark-done"
      tone="success"
      title="All stocked"
      message="No machine on this route needs service today.">
      <Button label="Add a stop anyway" icon="add" variant="secondary" onPress={onAddStop} />
    </EmptyState>
  );
}

/** A route before it starts: the machines that need service, and the way to their kit. */
export function ServiceList(props: ServiceListProps): ReactElement {
  const {day, today} = props;
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const target = {routeId: day.route.id, today};
  const {serviceList, contents} = useAppSelector(state =>
    selectKitPlan(state, day.route.id, today, day.openKit),
  );
  const {unitCount, productCount} = getKitTotals(contents.lines);
  const stopCount = contents.stops.length;
  const areAllSelected = stopCount === serviceList.length;
  const listedIds = serviceList.map(({machine}) => machine.id);

  function setSelected(machineIds: string[], isSelected: boolean): void {
    const editStops = isSelected ? includeMachines : excludeMachines;
    dispatch(saveDraftKit(target, draft => editStops(draft, machineIds)));
  }

  function buildKit(): void {
    navigation.navigate('Kit', {kitId: dispatch(saveDraftKit(target)).id});
  }

  const section: ListSection = {
    key: 'stops',
    title: 'Stops, in order',
    action: (
      <TextButton
        label={areAllSelected ? 'Select none' : 'Select all'}
        onPress={() => setSelected(listedIds, !areAllSelected)}
      />
    ),
    rows: serviceList.map(({machine, status, stopNumber}) => ({
      key: machine.id,
      render: () => (
        <MachineCard
          machine={
            stopNumber === null ? {name: machine.name, locationText: 'Left out today'} : machine
          }
          status={status}
          leading={<StopSelectionTile stopNumber={stopNumber} />}
          isChecked={stopNumber !== null}
          onPress={() => setSelected([machine.id], stopNumber === null)}
        />
      ),
    })),
  };

  return (
    <>
      <SectionedList
        sections={[section]}
        emptyState={<EmptyServiceList {...props} />}
        footer={<FloatingSpacer />}
        onRefresh={() => dispatch(syncNow())}
      />
      {serviceList.length > 0 && (
        <TotalBar
          title={formatCount(unitCount, 'unit')}
          subtitle={`${formatCount(stopCount, 'stop')} · ${formatCount(productCount, 'product')}`}
          action={{label: 'Build kit', isDisabled: stopCount === 0, onPress: buildKit}}
        />
      )}
    </>
  );
}
