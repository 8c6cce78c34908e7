import {getCountableSlots, getDraftLines, type VisitDraft} from '../../domain/visitDraft';
import {getLevelBeforeFill, type LineQuantities, validateVisitLine} from '../../domain/visitLines';
import type {Product, Slot} from '../../services/generatedApi';
import {formatCount} from '../../utils/formatNumbers';

type NamedSlot = Pick<Slot, 'code' | 'capacity'>;

export const WRITE_FAILED_MESSAGE =
  'Couldn’t save on this phone. Free up some storage, then try again. What you entered is still here.';

export function getProductName(productsById: Record<string, Product>, id: string | null): string {
  return id === null ? 'No product' : (productsById[id]?.name ?? 'Unknown product');
}

export function getProgressLabel(draft: VisitDraft): string {
  const slotCount = getCountableSlots(draft).length;
  return `${getDraftLines(draft).length} of ${formatCount(slotCount, 'slot')} counted`;
}

export function getCapacityMessage(slot: NamedSlot): string {
  return `${slot.code} holds only ${slot.capacity}.`;
}

export function getLineErrorMessage(slot: NamedSlot, line: LineQuantities): string | null {
  switch (validateVisitLine(line, slot.capacity)?.code) {
    case 'capacity_exceeded':
    case 'counted_exceeds_capacity':
      return getCapacityMessage(slot);
    case 'invalid_quantity':
      return `${slot.code} already has ${getLevelBeforeFill(line)}.`;
    case 'removed_exceeds_counted':
      return `${slot.code} has only ${line.counted} to remove.`;
    case undefined:
      return null;
  }
}
