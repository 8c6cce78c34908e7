import {type ReactElement, useState} from 'react';

import {Chip} from '../../../components/Chip';
import {Row} from '../../../components/Stack';
import {createSlotDraft, MAX_SLOT_COUNT} from '../../../domain/slotDrafts';
import {measureGrid, suggestNextCode} from '../../../domain/slotLayouts';
import {formatCount} from '../../../utils/formatNumbers';
import type {SlotEditor} from '../useSlotEditor';
import {GridSheet} from './GridSheet';
import {SlotCodeSheet} from './SlotCodeSheet';

interface LayoutToolbarProps {
  editor: SlotEditor;
  onCopy: () => void;
}

export function LayoutToolbar({editor, onCopy}: LayoutToolbarProps): ReactElement {
  const {slots, selectedSlot, setSlots} = editor;
  const [openSheet, setOpenSheet] = useState<'grid' | 'newSlot' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const grid = measureGrid(slots);

  function addSlot(code: string): void {
    const slot = createSlotDraft(code, (selectedSlot ?? grid).capacity);
    setSlots([...slots, slot], slot);
  }

  return (
    <Row isWrapping>
      <Chip
        label={`${formatCount(grid.rowCount, 'row')} × ${grid.columnCount}`}
        icon="grid-outline"
        onPress={() => setOpenSheet('grid')}
      />
      <Chip
        label="Add slot"
        icon="add"
        isDisabled={slots.length >= MAX_SLOT_COUNT}
        onPress={() => setOpenSheet('newSlot')}
      />
      <Chip label="Copy…" icon="copy-outline" onPress={onCopy} />
      {openSheet === 'grid' && <GridSheet slots={slots} onApply={setSlots} onClose={closeSheet} />}
      {openSheet === 'newSlot' && (
        <SlotCodeSheet
          title="New slot"
          submitLabel="Add slot"
          initialCode={suggestNextCode(slots, selectedSlot?.code ?? '')}
          otherSlots={slots}
          onSubmit={addSlot}
          onClose={closeSheet}
        />
      )}
    </Row>
  );
}
