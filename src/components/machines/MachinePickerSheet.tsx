import type {ReactElement, ReactNode} from 'react';

import type {MachineSummary} from '../../services/generatedApi';
import {IconTile} from '../IconTile';
import {OptionRow} from '../OptionRow';
import {PagedList} from '../PagedList';
import {SearchField} from '../SearchField';
import {Sheet} from '../Sheet';
import {NoMachinesFound} from './NoMachinesFound';
import {type MachineFilters, useMachineSearch} from './useMachineSearch';

interface MachinePickerSheetProps {
  title: string;
  subtitle?: string;
  selectedId?: string;
  filters?: MachineFilters;
  onSelect: (machine: MachineSummary) => void;
  /** Adds an "All machines" option, for a filter. */
  onClear?: () => void;
  onClose: () => void;
  /** Shown above the list. */
  children?: ReactNode;
}

/** Picks one machine from the server's list. The caller closes the sheet after a choice. */
export function MachinePickerSheet({
  selectedId,
  filters,
  onSelect,
  onClear,
  children,
  ...sheetProps
}: MachinePickerSheetProps): ReactElement {
  const {searchText, setSearchText, query} = useMachineSearch(filters);
  return (
    <Sheet isFullHeight {...sheetProps}>
      <SearchField label="Search machines" value={searchText} onChangeText={setSearchText} />
      {children}
      {onClear && (
        <OptionRow
          title="All machines"
          leading={<IconTile icon="apps-outline" />}
          isSelected={!selectedId}
          onPress={onClear}
        />
      )}
      <PagedList
        isFlush
        query={query}
        getKey={machine => machine.id}
        renderItem={machine => (
          <OptionRow
            title={machine.name}
            subtitle={machine.locationText}
            leading={<IconTile icon="grid-outline" />}
            isSelected={machine.id === selectedId}
            onPress={() => onSelect(machine)}
          />
        )}
        emptyState={<NoMachinesFound searchText={searchText} />}
      />
    </Sheet>
  );
}
