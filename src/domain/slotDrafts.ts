/** The slots of the machine editor. Every list here is in natural order and has unique codes. */
import type {MachineSlotInputRequest, Product, Slot} from '../services/generatedApi';
import {getProductIdToLoad} from './kitLines';
import {groupSlotsByRow} from './slotCodes';

export const MAX_CAPACITY = 99;
export const MAX_SLOT_COUNT = 200;

export interface SlotQuantities {
  capacity: number;
  par: number;
  /** The opening level, which only a new slot has. */
  level: number;
}

export interface SlotDraft {
  code: string;
  capacity: number;
  /** Null follows the capacity. Read it and `level` through getQuantities. */
  par: number | null;
  level: number;
  /** The product that the slot should hold, after its planned swap if it has one. */
  productId: string | null;
  /** Whether the slot takes the previous slot's quantities when the product picker reaches it. */
  inheritsQuantities: boolean;
  /** The saved slot as it was when the editor opened, or null for a new one. */
  original: Slot | null;
}

export function createSlotDraft(code: string, capacity: number): SlotDraft {
  return {
    code,
    productId: null,
    capacity,
    par: null,
    level: 0,
    inheritsQuantities: true,
    original: null,
  };
}

export function convertToSlotDraft(slot: Slot): SlotDraft {
  return {
    ...setQuantities(createSlotDraft(slot.code, slot.capacity), {par: slot.par}),
    productId: getProductIdToLoad(slot),
    original: slot,
  };
}

/** Omits an unchanged product, so that saving cannot undo a swap that a driver made meanwhile. */
export function convertToSlotInput(draft: SlotDraft): MachineSlotInputRequest {
  const {code, productId, original} = draft;
  const {capacity, par, level} = getQuantities(draft);
  if (!original) {
    return {code, productId, capacity, par, level: productId === null ? 0 : level};
  }
  const isProductEdited = productId !== convertToSlotDraft(original).productId;
  return {id: original.id, code, capacity, par, ...(isProductEdited && {productId})};
}

export function countAssignedSlots(slots: readonly SlotDraft[]): number {
  return slots.filter(({productId}) => productId !== null).length;
}

export function isSwapPlanned({original, productId}: SlotDraft): boolean {
  return original !== null && original.hasVisits && productId !== original.productId;
}

/** Caps on reading, because typing a capacity of 12 passes through 1 and must lose nothing. */
export function getQuantities({capacity, par, level}: SlotDraft): SlotQuantities {
  return {capacity, par: Math.min(par ?? capacity, capacity), level: Math.min(level, capacity)};
}

export function setQuantities(slot: SlotDraft, changes: Partial<SlotQuantities>): SlotDraft {
  const editedSlot = {...slot, ...changes, inheritsQuantities: false};
  return changes.par === editedSlot.capacity ? {...editedSlot, par: null} : editedSlot;
}

/** Sets the product of `target` and hands its quantities on to the next slot, if that inherits. */
export function assignProduct(
  slots: readonly SlotDraft[],
  target: SlotDraft,
  productId: string | null,
): SlotDraft[] {
  const {capacity, par, level} = target;
  return slots.map((slot, index) => {
    if (slot === target) {
      return {...slot, productId, inheritsQuantities: false};
    }
    const isNext = slots[index - 1] === target;
    return isNext && slot.inheritsQuantities ? {...slot, capacity, par, level} : slot;
  });
}

export function getRowSlots(slots: readonly SlotDraft[], member: SlotDraft): SlotDraft[] {
  return groupSlotsByRow(slots).find(row => row.slots.includes(member))?.slots ?? [];
}

export function applyToRow(
  slots: readonly SlotDraft[],
  source: SlotDraft,
  {includesProduct}: {includesProduct: boolean},
): SlotDraft[] {
  const rowSlots = getRowSlots(slots, source);
  return slots.map(slot =>
    rowSlots.includes(slot)
      ? {
          ...setQuantities(slot, getQuantities(source)),
          ...(includesProduct && {productId: source.productId}),
        }
      : slot,
  );
}

/**
 * Orders products by how likely they are for `target`: its own, or else its left neighbour's, then
 * those that the machine lacks so far, then the rest. Keeps the given order within each group.
 */
export function rankProducts(
  products: readonly Product[],
  slots: readonly SlotDraft[],
  target: SlotDraft,
): Product[] {
  const firstId = target.productId ?? slots[slots.indexOf(target) - 1]?.productId;
  const assignedIds = new Set(slots.map(({productId}) => productId));
  return [
    ...products.filter(({id}) => id === firstId),
    ...products.filter(({id}) => !assignedIds.has(id)),
    ...products.filter(({id}) => id !== firstId && assignedIds.has(id)),
  ];
}
