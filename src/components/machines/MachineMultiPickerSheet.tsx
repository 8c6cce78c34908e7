import {type ReactElement, useEffect, useState} from 'react';

import type {MachineSummary} from '../../services/generatedApi';
import {formatCount} from '../../utils/formatNumbers';
import {Button} from '../Button';
import {CheckMark} from '../CheckMark';
import {Chip} from '../Chip';
import {ListRow} from '../ListRow';
import {PagedList} from '../PagedList';
import {SearchField} from '../SearchField';
import {Sheet} from '../Sheet';
import {Row} from '../Stack';
import {NoMachinesFound} from './NoMachinesFound';
import {useMachineSearch} from './useMachineSearch';

// Enough rows for the list to scroll, which is what loads further pages.
const MIN_ROW_COUNT = 20;

interface MachineMultiPickerSheetProps {
  title: string;
  /** Machines that the caller already has. */
  excludedIds: readonly string[];
  /** Receives the machines in the order in which they were ticked. */
  onConfirm: (machines: MachineSummary[]) => void;
  onClose: () => void;
}

/** Picks several machines from the server's list. The caller closes the sheet after a choice. */
export function MachineMultiPickerSheet({
  excludedIds,
  onConfirm,
  ...sheetProps
}: MachineMultiPickerSheetProps): ReactElement {
  const [hasRoute, setHasRoute] = useState<false | undefined>();
  const [selection, setSelection] = useState<MachineSummary[]>([]);
  const {searchText, setSearchText, query} = useMachineSearch({hasRoute});
  const items = query.items.filter(machine => !excludedIds.includes(machine.id));

  useEffect(() => {
    if (items.length < MIN_ROW_COUNT) {
      query.loadNextPage();
    }
  }, [items.length, query]);

  function renderRow(machine: MachineSummary): ReactElement {
    const otherMachines = selection.filter(({id}) => id !== machine.id);
    const isChecked = otherMachines.length < selection.length;
    return (
      <ListRow
        role="checkbox"
        title={machine.name}
        subtitle={machine.locationText}
        leading={<CheckMark isChecked={isChecked} />}
        isChecked={isChecked}
        onPress={() => setSelection(isChecked ? otherMachines : [...selection, machine])}
      />
    );
  }

  return (
    <Sheet
      isFullHeight
      footer={
        <Button
          isFlexible
          label={selection.length > 0 ? `Add ${formatCount(selection.length, 'machine')}` : 'Add'}
          isDisabled={selection.length === 0}
          onPress={() => onConfirm(selection)}
        />
      }
      {...sheetProps}>
      <SearchField label="Search machines" value={searchText} onChangeText={setSearchText} />
      <Row>
        <Chip
          role="checkbox"
          label="On no route"
          isSelected={hasRoute === false}
          onPress={() => setHasRoute(hasRoute === false ? undefined : false)}
        />
      </Row>
      <PagedList
        isFlush
        query={{...query, items}}
        getKey={machine => machine.id}
        renderItem={renderRow}
        emptyState={<NoMachinesFound searchText={searchText} />}
      />
    </Sheet>
  );
}
