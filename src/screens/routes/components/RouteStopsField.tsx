import {type ReactElement, useCallback, useMemo, useState} from 'react';
import {type Control, useController} from 'react-hook-form';
import Sortable, {
  type SortableGridProps,
  type SortableGridRenderItem,
} from 'react-native-sortables';

import {AppText} from '../../../components/AppText';
import {Button} from '../../../components/Button';
import {EmptyState} from '../../../components/EmptyState';
import {ErrorNotice} from '../../../components/ErrorNotice';
import {MachineMultiPickerSheet} from '../../../components/machines/MachineMultiPickerSheet';
import {Section} from '../../../components/Section';
import {TextButton} from '../../../components/TextButton';
import {useDevice} from '../../../hooks/useDevice';
import type {RouteMachine} from '../../../services/generatedApi';
import {spacing} from '../../../theme/metrics';
import type {RouteFormValues} from '../routeForm';
import {RouteStopRow} from './RouteStopRow';
import {RouteStopSheet} from './RouteStopSheet';

/** A sortable list cannot be virtualized, so a long route is shown in pages. */
const PAGE_SIZE = 40;

interface RouteStopsFieldProps {
  control: Control<RouteFormValues>;
  scrollRef: SortableGridProps<RouteMachine>['scrollableRef'];
}

export function RouteStopsField({control, scrollRef}: RouteStopsFieldProps): ReactElement {
  const {haptics} = useDevice();
  const {field, fieldState} = useController({control, name: 'machines'});
  const machines = field.value;
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [editedMachine, setEditedMachine] = useState<RouteMachine | null>(null);
  const [shownCount, setShownCount] = useState(PAGE_SIZE);
  const shownMachines = useMemo(() => machines.slice(0, shownCount), [machines, shownCount]);
  const hiddenMachines = machines.slice(shownCount);

  const renderRow = useCallback<SortableGridRenderItem<RouteMachine>>(
    ({item, index}) => (
      <RouteStopRow machine={item} stopNumber={index + 1} onPress={() => setEditedMachine(item)} />
    ),
    [],
  );

  return (
    <Section
      title="Stops, in order"
      action={<TextButton label="Add machines" icon="add" onPress={() => setIsPickerOpen(true)} />}>
      <ErrorNotice message={fieldState.error?.message} />
      <Sortable.Grid
        data={shownMachines}
        renderItem={renderRow}
        rowGap={spacing.sm}
        scrollableRef={scrollRef}
        customHandle
        dragActivationDelay={0}
        overDrag="vertical"
        activeItemScale={1.03}
        inactiveItemOpacity={1}
        onOrderChange={() => haptics.playFeedback('tick')}
        onDragEnd={({data}) => field.onChange([...data, ...hiddenMachines])}
      />
      {hiddenMachines.length > 0 && (
        <Button
          label={`Show more (${hiddenMachines.length} left)`}
          variant="secondary"
          onPress={() => setShownCount(shownCount + PAGE_SIZE)}
        />
      )}
      {machines.length === 0 ? (
        <EmptyState
          icon="location-outline"
          title="No stops yet"
          message="Add machines in the order that you drive to them."
        />
      ) : (
        <AppText variant="secondary" color="textMuted" align="center">
          Drag to reorder, or tap a stop to move or remove it.
        </AppText>
      )}
      {isPickerOpen && (
        <MachineMultiPickerSheet
          title="Add machines"
          excludedIds={machines.map(machine => machine.id)}
          onConfirm={addedMachines => {
            field.onChange([...machines, ...addedMachines]);
            setIsPickerOpen(false);
          }}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
      {editedMachine && (
        <RouteStopSheet
          machine={editedMachine}
          machines={machines}
          onChange={field.onChange}
          onClose={() => setEditedMachine(null)}
        />
      )}
    </Section>
  );
}
