import {useCallback, useState} from 'react';
import {AccessibilityInfo} from 'react-native';

import type {VisitDraft} from '../../domain/visitDraft';
import {countSlot} from '../../domain/visitDraftEdits';
import type {DraftEditor} from '../../features/visits/useDraftEditor';
import type {Slot} from '../../services/generatedApi';

interface SlotAction {
  type: 'fill' | 'swap' | 'remove';
  slot: Slot;
}

export interface SlotActions {
  /** The action whose keypad or sheet is showing. */
  openAction: SlotAction | null;
  /** The action that opens once its slot is counted. */
  pendingAction: SlotAction | null;
  /** Its identity is stable. */
  startAction: (slot: Slot, type: SlotAction['type'] | 'count') => void;
  closeAction: () => void;
  recordCount: (slot: Slot, counted: number) => void;
}

function isCountMissing(draft: VisitDraft, slot: Slot): boolean {
  return slot.productId !== null && !draft.linesBySlotId[slot.id];
}

/** Decides what the pad and the sheets show. Fill, swap and remove ask for the count first. */
export function useSlotActions({draft, editDraft}: DraftEditor): SlotActions {
  const [action, setAction] = useState<SlotAction | null>(null);
  const isWaiting = action !== null && isCountMissing(draft, action.slot);
  const pendingAction = isWaiting && action.slot.id === draft.activeSlotId ? action : null;

  const startAction = useCallback<SlotActions['startAction']>(
    (slot, type) => {
      setAction(type === 'count' ? null : {type, slot});
      editDraft(current =>
        type === 'count' || isCountMissing(current, slot)
          ? {...current, activeSlotId: slot.id}
          : current,
      );
    },
    [editDraft],
  );

  function recordCount(slot: Slot, counted: number): void {
    const isSwapProposed = slot.plannedProductId !== null && isCountMissing(draft, slot);
    const line = editDraft(current => countSlot(current, slot, counted)).linesBySlotId[slot.id];
    setAction(pendingAction ?? (isSwapProposed ? {type: 'swap', slot} : null));
    AccessibilityInfo.announceForAccessibility(`${slot.code}: add ${line?.filled ?? 0}`);
  }

  return {
    openAction: isWaiting ? null : action,
    pendingAction,
    startAction,
    closeAction: () => setAction(null),
    recordCount,
  };
}
