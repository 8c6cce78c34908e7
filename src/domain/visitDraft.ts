import type {Machine} from '../services/generatedApi';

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
  removalReason: 'expired' | 'damaged' | null;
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
  kitId: string | null;
  startedAt: string;
  updatedAt: string;
  /** The original time of a refused visit that is being fixed; otherwise null. */
  completedAt: string | null;
  linesBySlotId: Record<string, DraftLine>;
  /** The line that each count replaced, oldest first. */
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
