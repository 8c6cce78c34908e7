import {type ReactElement, useState} from 'react';

import {FormSheet} from '../../../components/FormSheet';
import {Notice} from '../../../components/Notice';
import {MAX_COLUMN_COUNT} from '../../../domain/slotCodes';
import {countAssignedSlots, type SlotDraft} from '../../../domain/slotDrafts';
import {generateGrid, MAX_ROW_COUNT, measureGrid, usesCodeStyle} from '../../../domain/slotLayouts';
import {formatCount} from '../../../utils/formatNumbers';
import {GridFields} from './GridFields';

interface GridSheetProps {
  slots: SlotDraft[];
  onApply: (slots: SlotDraft[]) => void;
  onClose: () => void;
}

export function GridSheet({slots, onApply, onClose}: GridSheetProps): ReactElement {
  const [options, setOptions] = useState(() => {
    const grid = measureGrid(slots);
    return {
      ...grid,
      rowCount: Math.min(grid.rowCount, MAX_ROW_COUNT),
      columnCount: Math.min(grid.columnCount, MAX_COLUMN_COUNT),
    };
  });
  const nextSlots = generateGrid(slots, options);
  const removedCount = countAssignedSlots(slots) - countAssignedSlots(nextSlots);
  const isRenaming = !usesCodeStyle(slots, options.codeStyle);

  function applyGrid(): void {
    onApply(nextSlots);
    onClose();
  }

  return (
    <FormSheet
      title="Change the grid"
      subtitle="Slots that stay keep their product."
      isDirty={false}
      submit={{label: `Use ${formatCount(nextSlots.length, 'slot')}`, onPress: applyGrid}}
      onClose={onClose}>
      <GridFields options={options} onChange={setOptions} />
      {isRenaming && (
        <Notice
          tone="warning"
          message={`This renames every slot: ${slots[0]?.code} becomes ${nextSlots[0]?.code}, and so on.`}
        />
      )}
      {removedCount > 0 && (
        <Notice
          tone="warning"
          message={`This removes ${formatCount(removedCount, 'slot')} with a product.`}
        />
      )}
    </FormSheet>
  );
}
