import type {Slot} from '../services/generatedApi';
import {sumBy} from '../utils/numbers';
import {
  type DraftLine,
  type FillChoice,
  getDraftLines,
  getUncountedSlots,
  type StockLimits,
  type VisitDraft,
} from './visitDraft';
import {getLevelBeforeFill} from './visitLines';

export type StockAnswer = 'noneLeft' | 'hasSpares';

/** Whether the driver has answered "None left" for the product. */
export function isOutOfStock(draft: VisitDraft, productId: string | null): boolean {
  return productId !== null && typeof draft.stockLimits[productId] === 'number';
}

function sumCoveredUnits(lines: DraftLine[], productId: string): number {
  return sumBy(lines, line => (line.productId === productId ? line.filled - line.shortage : 0));
}

/** The units of the line's product that the draft's other lines leave over. */
function getAvailableUnits(draft: VisitDraft, {slotId, productId}: DraftLine): number {
  const limit = draft.stockLimits[productId];
  if (limit === null) {
    return Infinity;
  }
  const kitUnits = draft.kitStock ? (draft.kitStock[productId] ?? 0) : Infinity;
  const otherLines = getDraftLines(draft).filter(line => line.slotId !== slotId);
  return Math.max((limit ?? kitUnits) - sumCoveredUnits(otherLines, productId), 0);
}

/** The units of a product that the kit holds after the draft's fills. */
export function getKitUnitsLeft(draft: VisitDraft, productId: string): number {
  const kitUnits = isOutOfStock(draft, productId) ? 0 : draft.kitStock?.[productId];
  return kitUnits ? Math.max(kitUnits - sumCoveredUnits(getDraftLines(draft), productId), 0) : 0;
}

/** Negative if the chosen level is below the units that stay in the slot. */
export function getChosenUnits({counted, removed}: DraftLine, {figure, value}: FillChoice): number {
  return figure === 'added' ? value : value - getLevelBeforeFill({counted, removed});
}

/** Stores `line` with its fill: the driver's choice, or else up to capacity while stock lasts. */
export function setLine(draft: VisitDraft, slot: Slot, line: DraftLine): VisitDraft {
  let filled = 0;
  let shortage = 0;
  if (line.fillChoice) {
    filled = getChosenUnits(line, line.fillChoice);
  } else if (draft.kind === 'service') {
    const freeUnits = Math.max(slot.capacity - line.counted + line.removed, 0);
    const coveredUnits = Math.min(freeUnits, getAvailableUnits(draft, line));
    filled = isOutOfStock(draft, line.productId) ? coveredUnits : freeUnits;
    shortage = filled - coveredUnits;
  }
  // An unchanged line keeps its identity, so that its row does not render again.
  const isUnchanged = filled === line.filled && shortage === line.shortage;
  const nextLine = isUnchanged ? line : {...line, filled, shortage};
  return {...draft, linesBySlotId: {...draft.linesBySlotId, [slot.id]: nextLine}};
}

function recalculateLines(draft: VisitDraft, predicate: (line: DraftLine) => boolean): VisitDraft {
  return draft.machine.slots.reduce((nextDraft, slot) => {
    const line = draft.linesBySlotId[slot.id];
    return line && predicate(line) ? setLine(nextDraft, slot, line) : nextDraft;
  }, draft);
}

/** Gives the short lines the kit's units that an edit of another line has released. */
export function recalculateShortages(draft: VisitDraft): VisitDraft {
  return recalculateLines(draft, line => line.shortage > 0);
}

/** Records whether the driver has more of a product, and recalculates its default fills. */
export function setStockAnswer(
  draft: VisitDraft,
  productId: string,
  answer: StockAnswer,
): VisitDraft {
  const limit = answer === 'noneLeft' ? sumCoveredUnits(getDraftLines(draft), productId) : null;
  const stockLimits = {...draft.stockLimits, [productId]: limit};
  return recalculateLines({...draft, stockLimits}, line => line.productId === productId);
}

/** The units by product id that default fills take beyond the kit, until the driver answers. */
export function getShortages(draft: VisitDraft): Map<string, number> {
  const shortages = new Map<string, number>();
  for (const {productId, shortage} of getDraftLines(draft)) {
    if (shortage > 0) {
      shortages.set(productId, (shortages.get(productId) ?? 0) + shortage);
    }
  }
  return shortages;
}

/** Whether completing the draft needs an answer about a shortage or an uncounted slot. */
export function needsConfirmation(draft: VisitDraft): boolean {
  return getShortages(draft).size > 0 || getUncountedSlots(draft).length > 0;
}

export function resolveShortages(draft: VisitDraft, answer: StockAnswer): VisitDraft {
  return [...getShortages(draft).keys()].reduce(
    (nextDraft, productId) => setStockAnswer(nextDraft, productId, answer),
    draft,
  );
}

/** The limits that a stop starts with after `visits`, its kit's earlier ones, oldest first. */
export function inheritStockLimits(visits: readonly {stockLimits: StockLimits}[]): StockLimits {
  return Object.fromEntries(
    visits
      .flatMap(visit => Object.entries(visit.stockLimits))
      .map(([productId, limit]) => [productId, limit === null ? null : 0]),
  );
}
