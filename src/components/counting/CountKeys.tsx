import type {ReactElement} from 'react';

import {findSlot, type VisitDraft} from '../../domain/visitDraft';
import {clearSlot, undoLastStep} from '../../domain/visitDraftEdits';
import type {DraftEditor} from '../../features/visits/useDraftEditor';
import {createRange} from '../../utils/numbers';
import {KEY_COLUMN_COUNT, KeyGrid, type PadKey} from './KeyGrid';

/** Three rows, less the Undo key. */
const MAX_KEY_COUNT = 3 * KEY_COLUMN_COUNT - 1;

interface CountKeysProps {
  editor: DraftEditor;
  onCount: (counted: number) => void;
  onTypeCount: () => void;
}

function getKeyVariant(draft: VisitDraft, value: number): PadKey['variant'] {
  if (draft.activeSlotId === null) {
    return undefined;
  }
  if (value === draft.linesBySlotId[draft.activeSlotId]?.counted) {
    return 'primary';
  }
  return value === draft.expectedLevels[draft.activeSlotId] ? 'outlined' : undefined;
}

/** Undo, or Clear while the pad points at a counted slot. */
function createUndoKey({draft, editDraft}: DraftEditor): PadKey {
  const slot = findSlot(draft, draft.activeSlotId);
  if (slot && draft.linesBySlotId[slot.id]) {
    return {
      label: `Clear ${slot.code}`,
      icon: 'backspace-outline',
      onPress: () => editDraft(current => clearSlot(current, slot)),
    };
  }
  return {
    label: 'Undo',
    icon: 'arrow-undo-outline',
    isDisabled: draft.undoStack.length === 0,
    onPress: () => editDraft(undoLastStep),
  };
}

/** A key for each count up to the machine's largest capacity, so no key moves during a visit. */
export function CountKeys({editor, onCount, onTypeCount}: CountKeysProps): ReactElement {
  const {draft} = editor;
  const slot = findSlot(draft, draft.activeSlotId);
  const valueCount = Math.max(0, ...draft.machine.slots.map(({capacity}) => capacity)) + 1;

  const keys = createRange(Math.min(valueCount, MAX_KEY_COUNT)).map((value): PadKey => {
    const isDisabled = !slot || value > slot.capacity;
    if (valueCount > MAX_KEY_COUNT && value === MAX_KEY_COUNT - 1) {
      const isExpected = slot && (draft.expectedLevels[slot.id] ?? 0) >= value;
      return {
        label: `Count ${value} or more`,
        text: `${value}+`,
        variant: isExpected ? 'outlined' : undefined,
        isDisabled,
        onPress: onTypeCount,
      };
    }
    return {
      label: `Count ${value}`,
      text: String(value),
      variant: getKeyVariant(draft, value),
      isDisabled,
      onPress: () => onCount(value),
    };
  });

  return <KeyGrid keys={[...keys, createUndoKey(editor)]} />;
}
