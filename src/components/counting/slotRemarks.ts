import type {DraftLine, VisitDraft} from '../../domain/visitDraft';
import {getNewLevel} from '../../domain/visitLines';
import {getLineErrorMessage, getProductName} from '../../features/visits/visitMessages';
import type {Product, Slot} from '../../services/generatedApi';
import type {Tone} from '../../theme/colors';

export interface SlotState {
  kind: VisitDraft['kind'];
  slot: Slot;
  line: DraftLine | undefined;
  /** Whether the driver has none left of the product that the slot is filled with. */
  isOutOfStock: boolean;
  productsById: Record<string, Product>;
}

export interface Remark {
  tone: Tone;
  text: string;
}

function getSwapText({slot, line, productsById}: SlotState): string | null {
  if (line?.swappedFromProductId) {
    return `Replaces ${getProductName(productsById, line.swappedFromProductId)}`;
  }
  return slot.plannedProductId && !line?.isSwap
    ? `Swap to ${getProductName(productsById, slot.plannedProductId)}`
    : null;
}

function getRemovalText({line}: SlotState): string | null {
  return line?.removed ? `Remove ${line.removed} ${line.removalReason ?? ''}`.trim() : null;
}

function getStockText({slot, line, isOutOfStock}: SlotState): string | null {
  if (line?.shortage) {
    return `Kit is ${line.shortage} short`;
  }
  const isFull = line !== undefined && getNewLevel(line) >= slot.capacity;
  return isOutOfStock && !isFull ? 'None left' : null;
}

/** The lines of text below a slot's name, most urgent first. */
export function getSlotRemarks(state: SlotState): Remark[] {
  const {kind, slot, line} = state;
  const candidates: [Tone, string | null][] = [
    ['danger', line ? getLineErrorMessage(slot, line) : null],
  ];
  if (kind === 'service') {
    candidates.push(
      ['warning', getStockText(state)],
      // Only a count above the previous level is flagged, because the estimate is often too low.
      ['warning', line && line.counted > slot.level ? 'Count above expected' : null],
      ['accent', getSwapText(state)],
      ['accent', getRemovalText(state)],
    );
  }
  return candidates.flatMap(([tone, text]) => (text ? {tone, text} : []));
}
