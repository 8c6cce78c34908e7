import type {ReactElement} from 'react';

import {Button} from '../../../components/Button';
import {CheckMark} from '../../../components/CheckMark';
import {ListRow} from '../../../components/ListRow';
import {OptionRow} from '../../../components/OptionRow';
import {Sheet} from '../../../components/Sheet';
import {Column} from '../../../components/Stack';
import type {ImportColumn, ImportField} from '../../../services/generatedApi';
import {FIELD_LABELS, getColumnTitle, JOINABLE_FIELDS} from '../importFields';

const MAX_JOINED_COLUMN_COUNT = 5;

interface ColumnPickerSheetProps {
  field: ImportField;
  columns: ImportColumn[];
  selectedIndexes: number[];
  onChange: (columnIndexes: number[]) => void;
  onClose: () => void;
}

export function ColumnPickerSheet({
  field,
  columns,
  selectedIndexes,
  onChange,
  onClose,
}: ColumnPickerSheetProps): ReactElement {
  const options = columns.map(({example}, index) => ({
    title: getColumnTitle(columns, index),
    subtitle: example,
  }));

  function toggleColumn(index: number): void {
    const others = selectedIndexes.filter(selectedIndex => selectedIndex !== index);
    onChange(
      selectedIndexes.includes(index)
        ? others
        : [...others, index].slice(0, MAX_JOINED_COLUMN_COUNT),
    );
  }

  function selectAndClose(columnIndexes: number[]): void {
    onChange(columnIndexes);
    onClose();
  }

  if (JOINABLE_FIELDS.includes(field)) {
    const example = selectedIndexes.map(index => columns[index]?.example).join(' ');
    return (
      <Sheet
        title={FIELD_LABELS[field]}
        subtitle={
          example
            ? `For example: ${example}`
            : `Tick a column, or up to ${MAX_JOINED_COLUMN_COUNT} to join.`
        }
        footer={<Button label="Done" isFlexible onPress={onClose} />}
        onClose={onClose}>
        <Column>
          {options.map((option, index) => (
            <ListRow
              key={index}
              role="checkbox"
              isChecked={selectedIndexes.includes(index)}
              leading={<CheckMark isChecked={selectedIndexes.includes(index)} />}
              onPress={() => toggleColumn(index)}
              {...option}
            />
          ))}
        </Column>
      </Sheet>
    );
  }
  return (
    <Sheet title={FIELD_LABELS[field]} subtitle="Choose its column." onClose={onClose}>
      <Column>
        <OptionRow
          title="Not in this file"
          isSelected={selectedIndexes.length === 0}
          onPress={() => selectAndClose([])}
        />
        {options.map((option, index) => (
          <OptionRow
            key={index}
            isSelected={selectedIndexes.includes(index)}
            onPress={() => selectAndClose([index])}
            {...option}
          />
        ))}
      </Column>
    </Sheet>
  );
}
