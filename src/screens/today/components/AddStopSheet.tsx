import {type ReactElement, useState} from 'react';

import {AppText} from '../../../components/AppText';
import {EmptyState} from '../../../components/EmptyState';
import {IconTile} from '../../../components/IconTile';
import {List} from '../../../components/List';
import {ListRow} from '../../../components/ListRow';
import {NoMachinesFound} from '../../../components/machines/NoMachinesFound';
import {SearchField} from '../../../components/SearchField';
import {Sheet} from '../../../components/Sheet';
import type {LocalDate} from '../../../domain/dates';
import type {RouteDay} from '../../../domain/routeDays';
import {selectRouteMachines, selectStopMachineIds} from '../../../features/kits/kitSelectors';
import {addStop} from '../../../features/kits/kitThunks';
import {useAppDispatch, useAppSelector} from '../../../hooks/useStore';
import {useToast} from '../../../hooks/useToast';
import type {Machine} from '../../../services/generatedApi';
import {matchesMachineSearch} from '../../../utils/search';

interface AddStopSheetProps {
  day: RouteDay;
  today: LocalDate;
  onClose: () => void;
}

export function AddStopSheet({day, today, onClose}: AddStopSheetProps): ReactElement {
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const [searchText, setSearchText] = useState('');
  const routeMachines = useAppSelector(state => selectRouteMachines(state, day.route.id, today));
  const stopMachineIds = useAppSelector(state => selectStopMachineIds(state, day, today));
  const otherMachines = routeMachines.filter(({machine}) => !stopMachineIds.has(machine.id));

  function addMachine(machine: Machine): void {
    dispatch(addStop({routeId: day.route.id, today}, machine.id));
    onClose();
    showToast({message: `${machine.name} added`});
  }

  if (otherMachines.length === 0) {
    return (
      <Sheet title="Add a stop" onClose={onClose}>
        <EmptyState
          icon="checkmark-done"
          title="Nothing to add"
          message={`${day.route.name} has no other machines.`}
        />
      </Sheet>
    );
  }
  return (
    <Sheet
      isFullHeight
      title="Add a stop"
      subtitle={
        day.phase === 'started'
          ? 'You’ll fill it from what is already in your kit.'
          : `The other machines on ${day.route.name}`
      }
      onClose={onClose}>
      <SearchField label="Search machines" value={searchText} onChangeText={setSearchText} />
      <List
        isFlush
        items={otherMachines.filter(({machine}) => matchesMachineSearch(machine, searchText))}
        getKey={({machine}) => machine.id}
        renderItem={({machine, status}) => (
          <ListRow
            title={machine.name}
            subtitle={machine.locationText}
            leading={<IconTile icon="add" />}
            trailing={
              status.fillPct !== null && (
                <AppText variant="secondary" color="textMuted">
                  {status.fillPct}% full
                </AppText>
              )
            }
            onPress={() => addMachine(machine)}
          />
        )}
        emptyState={<NoMachinesFound searchText={searchText} />}
      />
    </Sheet>
  );
}
