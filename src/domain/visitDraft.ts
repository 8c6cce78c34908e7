import type {Machine, RemovalReason, Slot} from '../services/generatedApi';
import {sortSlots} from './slotCodes';
import {validateVisitLine} from './visitLines';

export const MAX_PHOTO_COUNT = 5;

/** A fill as the driver entered it: the level to reach, or the units added. */
export interface FillChoice {
  figure: 'level' | 'added';
  value: number;
}

/** A counted slot. */
export interface DraftLine {
  slotId: string;
  /** The new product on a swap line. */
  productId: string;
  isSwap: boolean;
  swappedFromProductId: string | null;
  expected: number;
  counted: number;
  removed: number;
  removalReason: RemovalReason | null;
  filled: number;
  /** Null while `filled` is the default. */
  fillChoice: FillChoice | null;
  /** The part of a default fill that the kit does not cover. */
  shortage: number;
}

/**
 * The driver's answers about products that ran short, by product id: the units available for this
 * visit after "None left", or null for a product of which there are spares.
 */
export type StockLimits = Record<string, number | null>;

/** A visit in progress. It is stored after every tap, so it holds only JSON values. */
export interface VisitDraft {
  /** Becomes the id of the visit. */
  id: string;
  kind: 'service' | 'leveling';
  /** A copy, so that the visit can be finished after the machine is reassigned or archived. */
  machine: Machine;
  /** The estimated level by slot id. */
  expectedLevels: Record<string, number>;
  kitId: string | null;
  /** The units that the kit held before this visit, by product id. Null without a kit. */
  kitStock: Record<string, number> | null;
  startedAt: string;
  updatedAt: string;
  /** The original time of a refused visit that is being fixed; otherwise null. */
  completedAt: string | null;
  linesBySlotId: Record<string, DraftLine>;
  /** The line that each step replaced, oldest first. */
  undoStack: {slotId: string; line: DraftLine | null}[];
  /** The slot that the pad points at. Null once every slot is counted. */
  activeSlotId: string | null;
  stockLimits: StockLimits;
  note: string;
  cashCollected: string | null;
  photoIds: string[];
  /** The view to restore if the app is killed. Null once the driver has left the draft. */
  openView: 'slots' | 'camera' | null;
}

/** What a draft takes from the phone's data when it is opened and when its machine changes. */
export type DraftContext = Pick<
  VisitDraft,
  'machine' | 'expectedLevels' | 'kitId' | 'kitStock' | 'stockLimits'
>;

/** The slots that have a product, or are loaded with one in this visit. */
export function getCountableSlots(draft: VisitDraft): Slot[] {
  return draft.machine.slots.filter(
    slot => slot.productId !== null || draft.linesBySlotId[slot.id],
  );
}

export function getUncountedSlots(draft: VisitDraft): Slot[] {
  return getCountableSlots(draft).filter(slot => !draft.linesBySlotId[slot.id]);
}

/** The draft's lines in shelf order. */
export function getDraftLines(draft: VisitDraft): DraftLine[] {
  return draft.machine.slots.flatMap(slot => draft.linesBySlotId[slot.id] ?? []);
}

export function findSlot(draft: VisitDraft, slotId: string | null | undefined): Slot | undefined {
  return draft.machine.slots.find(slot => slot.id === slotId);
}

export function findInvalidSlot(draft: VisitDraft): Slot | undefined {
  return draft.machine.slots.find(slot => {
    const line = draft.linesBySlotId[slot.id];
    return line && validateVisitLine(line, slot.capacity);
  });
}

/** Whether the draft fixes a visit that the server refused. */
export function isResend(draft: VisitDraft): boolean {
  return draft.completedAt !== null;
}

export function getLastEditedSlotId(draft: VisitDraft): string | undefined {
  return draft.undoStack.at(-1)?.slotId;
}

export function hasDraftInput(draft: VisitDraft): boolean {
  return (
    getDraftLines(draft).length > 0 ||
    draft.photoIds.length > 0 ||
    draft.note.trim() !== '' ||
    draft.cashCollected !== null
  );
}

/** Points the pad at the next uncounted slot after `slotId`, or else at the first one. */
export function advancePad(draft: VisitDraft, slotId: string | null): VisitDraft {
  const {slots} = draft.machine;
  const slotIndex = slots.findIndex(slot => slot.id === slotId);
  const uncountedSlots = getUncountedSlots(draft);
  const nextSlot =
    uncountedSlots.find(slot => slots.indexOf(slot) > slotIndex) ?? uncountedSlots[0];
  return {...draft, activeSlotId: nextSlot?.id ?? null};
}

export function createDraft(
  fields: Pick<VisitDraft, 'id' | 'kind' | 'startedAt'>,
  context: DraftContext,
): VisitDraft {
  const draft: VisitDraft = {
    ...fields,
    ...context,
    updatedAt: fields.startedAt,
    completedAt: null,
    linesBySlotId: {},
    undoStack: [],
    activeSlotId: null,
    note: '',
    cashCollected: null,
    photoIds: [],
    openView: 'slots',
  };
  return advancePad(draft, null);
}

/** Applies `edit` at `timestamp`. A visit starts with its first entry, not with the drive to it. */
export function applyDraftEdit(
  draft: VisitDraft,
  edit: (draft: VisitDraft) => VisitDraft,
  timestamp: string,
): VisitDraft {
  const hasStarted = isResend(draft) || hasDraftInput(draft);
  return {
    ...edit(draft),
    startedAt: hasStarted ? draft.startedAt : timestamp,
    updatedAt: timestamp,
  };
}

/** Applies the current `context` to a stored draft. A counted slot stays, even if it was archived. */
export function resumeDraft(draft: VisitDraft, context: DraftContext): VisitDraft {
  const {slots} = context.machine;
  const archivedSlots = draft.machine.slots.filter(
    ({id}) => draft.linesBySlotId[id] && !slots.some(slot => slot.id === id),
  );
  const resumedDraft: VisitDraft = {
    ...draft,
    ...context,
    machine: {...context.machine, slots: sortSlots([...slots, ...archivedSlots])},
    stockLimits: {...context.stockLimits, ...(draft.kitId === context.kitId && draft.stockLimits)},
    openView: draft.openView ?? 'slots',
  };
  const hasActiveSlot = getCountableSlots(resumedDraft).some(({id}) => id === draft.activeSlotId);
  return hasActiveSlot ? resumedDraft : advancePad(resumedDraft, null);
}
