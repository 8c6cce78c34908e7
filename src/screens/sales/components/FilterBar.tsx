import {type ReactElement, useState} from 'react';
import {StyleSheet} from 'react-native';

import {Chip} from '../../../components/Chip';
import {MachinePickerSheet} from '../../../components/machines/MachinePickerSheet';
import {RoutePickerSheet} from '../../../components/routes/RoutePickerSheet';
import {Row} from '../../../components/Stack';
import type {SalesSelection} from '../salesSelection';
import {ExportButton} from './ExportButton';

interface FilterBarProps {
  selection: SalesSelection;
  onChange: (changes: Partial<SalesSelection>) => void;
}

export function FilterBar({selection, onChange}: FilterBarProps): ReactElement {
  const {route, machine} = selection;
  const [openPicker, setOpenPicker] = useState<'route' | 'machine' | null>(null);

  function applyChanges(changes: Partial<SalesSelection>): void {
    setOpenPicker(null);
    onChange(changes);
  }

  return (
    <Row style={styles.bar}>
      <Row isFlexible isWrapping>
        <Chip
          label={route?.name ?? 'All routes'}
          isSelected={route !== undefined}
          trailingIcon="chevron-down"
          onPress={() => setOpenPicker('route')}
        />
        <Chip
          label={machine?.name ?? 'All machines'}
          isSelected={machine !== undefined}
          trailingIcon="chevron-down"
          onPress={() => setOpenPicker('machine')}
        />
      </Row>
      <ExportButton selection={selection} />
      {openPicker === 'route' && (
        <RoutePickerSheet
          title="Filter by route"
          selectedId={route?.id}
          // The chosen machine may not be on the new route.
          onSelect={({id, name}) => applyChanges({route: {id, name}, machine: undefined})}
          onClear={() => applyChanges({route: undefined})}
          onClose={() => setOpenPicker(null)}
        />
      )}
      {openPicker === 'machine' && (
        <MachinePickerSheet
          title="Filter by machine"
          selectedId={machine?.id}
          filters={{routeId: route?.id}}
          onSelect={({id, name}) => applyChanges({machine: {id, name}})}
          onClear={() => applyChanges({machine: undefined})}
          onClose={() => setOpenPicker(null)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: {alignItems: 'flex-start'},
});
