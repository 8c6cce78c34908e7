import type {Slot} from '../services/generatedApi';
import {
  advancePad,
  type DraftLine,
  type FillChoice,
  findSlot,
  getLastEditedSlotId,
  getUncountedSlots,
  MAX_PHOTO_COUNT,
  type VisitDraft,
} from './visitDraft';
import {recalculateShortages, setLine, setStockAnswer} from './visitDraftFills';

const MAX_UNDO_STEP_COUNT = 200;

type Removal = Pick<DraftLine, 'removed' | 'removalReason'>;
type Swap = Pick<DraftLine, 'productId' | 'removed'>;

function createLine(draft: VisitDraft, slot: Slot, productId: string): DraftLine {
  return {
    slotId: slot.id,
    productId,
    isSwap: false,
    swappedFromProductId: null,
    expected: draft.expectedLevels[slot.id] ?? 0,
    counted: 0,
    removed: 0,
    removalReason: null,
    filled: 0,
    fillChoice: null,
    shortage: 0,
  };
}

/** Stores `line` as a step that Undo reverts. Consecutive edits of one slot are one step. */
function applyStep(draft: VisitDraft, slot: Slot, line: DraftLine): VisitDraft {
  const step = {slotId: slot.id, line: draft.linesBySlotId[slot.id] ?? null};
  const undoStack =
    getLastEditedSlotId(draft) === slot.id
      ? draft.undoStack
      : [...draft.undoStack, step].slice(-MAX_UNDO_STEP_COUNT);
  return recalculateShortages(setLine({...draft, undoStack}, slot, line));
}

function updateLine(draft: VisitDraft, slot: Slot, changes: Partial<DraftLine>): VisitDraft {
  const line = draft.linesBySlotId[slot.id];
  return line ? applyStep(draft, slot, {...line, ...changes}) : draft;
}

/** Records the count and points the pad at the next uncounted slot. */
export function countSlot(draft: VisitDraft, slot: Slot, counted: number): VisitDraft {
  const line =
    draft.linesBySlotId[slot.id] ?? (slot.productId && createLine(draft, slot, slot.productId));
  if (!line) {
    return draft;
  }
  const isEmptiedBySwap = line.isSwap && line.removed === line.counted;
  const removed = isEmptiedBySwap ? counted : Math.min(line.removed, counted);
  return advancePad(applyStep(draft, slot, {...line, counted, removed}), slot.id);
}

export function countRemainingAsFull(draft: VisitDraft): VisitDraft {
  return getUncountedSlots(draft).reduce(
    (nextDraft, slot) => countSlot(nextDraft, slot, slot.capacity),
    draft,
  );
}

export function countRemainingAsEmpty(draft: VisitDraft): VisitDraft {
  return getUncountedSlots(draft).reduce((nextDraft, slot) => countSlot(nextDraft, slot, 0), draft);
}

/** Makes the slot uncounted again, and points the pad at it if it has a product. */
export function clearSlot(draft: VisitDraft, slot: Slot): VisitDraft {
  const linesBySlotId = {...draft.linesBySlotId};
  delete linesBySlotId[slot.id];
  const undoStack = draft.undoStack.filter(step => step.slotId !== slot.id);
  const nextDraft = recalculateShortages({
    ...draft,
    linesBySlotId,
    undoStack,
    activeSlotId: slot.id,
  });
  return slot.productId === null ? advancePad(nextDraft, slot.id) : nextDraft;
}

export function undoLastStep(draft: VisitDraft): VisitDraft {
  const step = draft.undoStack.at(-1);
  const slot = findSlot(draft, step?.slotId);
  if (!step || !slot) {
    return draft;
  }
  if (!step.line) {
    return clearSlot(draft, slot);
  }
  const undoStack = draft.undoStack.slice(0, -1);
  const nextDraft = setLine({...draft, undoStack, activeSlotId: slot.id}, slot, step.line);
  return recalculateShortages(nextDraft);
}

/** A `fillChoice` of null restores the default. An invalid choice is kept, so it can be shown. */
export function chooseFill(
  draft: VisitDraft,
  slot: Slot,
  fillChoice: FillChoice | null,
): VisitDraft {
  return updateLine(draft, slot, {fillChoice});
}

/**
 * Records that the product ran out at this slot. The slot keeps a fill that the driver entered, or
 * the kit's last units if it was short; any other default fill was not loaded, and becomes 0.
 */
export function markNoneLeft(draft: VisitDraft, slot: Slot): VisitDraft {
  const line = draft.linesBySlotId[slot.id];
  if (!line) {
    return draft;
  }
  const filled = line.fillChoice || line.shortage > 0 ? line.filled : 0;
  const linesBySlotId = {...draft.linesBySlotId, [slot.id]: {...line, filled}};
  return setStockAnswer({...draft, linesBySlotId}, line.productId, 'noneLeft');
}

export function removeUnits(draft: VisitDraft, slot: Slot, removal: Removal): VisitDraft {
  return updateLine(draft, slot, removal);
}

/** The product that the slot held when the driver arrived. */
export function getOriginalProductId(slot: Slot, line: DraftLine | undefined): string | null {
  if (!line) {
    return slot.productId;
  }
  return line.isSwap ? line.swappedFromProductId : line.productId;
}

/** Swaps the product of a counted slot, or loads a slot that has none. */
export function swapProduct(draft: VisitDraft, slot: Slot, {productId, removed}: Swap): VisitDraft {
  const countedLine = draft.linesBySlotId[slot.id];
  const swappedFromProductId = getOriginalProductId(slot, countedLine);
  if (!countedLine && swappedFromProductId !== null) {
    return draft;
  }
  const line = countedLine ?? createLine(draft, slot, productId);
  return applyStep(draft, slot, {
    ...line,
    productId,
    isSwap: true,
    swappedFromProductId,
    removed,
    // A line has one reason, and stock taken back in a swap must not be booked as waste.
    removalReason: removed === line.removed ? line.removalReason : null,
    fillChoice: productId === line.productId ? line.fillChoice : null,
  });
}

/** The expired or damaged units, which stay removed whether or not the slot is swapped. */
export function getWasteUnits(line: DraftLine | undefined): number {
  return line?.removalReason ? line.removed : 0;
}

/** Restores the slot's original product. Its count and its waste stay. */
export function cancelSwap(draft: VisitDraft, slot: Slot): VisitDraft {
  const line = draft.linesBySlotId[slot.id];
  const productId = getOriginalProductId(slot, line);
  if (productId === null) {
    return clearSlot(draft, slot);
  }
  return updateLine(draft, slot, {
    productId,
    isSwap: false,
    swappedFromProductId: null,
    removed: getWasteUnits(line),
    fillChoice: null,
  });
}

export function addPhoto(draft: VisitDraft, photoId: string): VisitDraft {
  return {...draft, photoIds: [...draft.photoIds, photoId].slice(0, MAX_PHOTO_COUNT)};
}

export function removePhoto(draft: VisitDraft, photoId: string): VisitDraft {
  return {...draft, photoIds: draft.photoIds.filter(id => id !== photoId)};
}
