import type {Product, Slot} from '../services/generatedApi';
import {createRange} from '../utils/numbers';
import {groupSlotsByRow, isSameSlotCode} from './slotCodes';
import {convertToSlotDraft, createSlotDraft, type SlotDraft} from './slotDrafts';

export const MAX_ROW_COUNT = 12;

/** 'letters' gives A1, A2 … B1, and 'numbers' gives 101, 102 … 201. */
export type CodeStyle = 'letters' | 'numbers';

const PATTERN_BY_CODE_STYLE: Record<CodeStyle, RegExp> = {
  letters: /^[a-z][1-9]\d?$/i,
  numbers: /^[1-9]\d?(0[1-9]|1[0-2])$/,
};

export interface GridOptions {
  rowCount: number;
  columnCount: number;
  codeStyle: CodeStyle;
  /** The capacity of the slots that the grid adds. */
  capacity: number;
}

export const DEFAULT_GRID: GridOptions = {
  rowCount: 6,
  columnCount: 5,
  codeStyle: 'letters',
  capacity: 10,
};

export function formatSlotCode(style: CodeStyle, rowIndex: number, columnIndex: number): string {
  return style === 'letters'
    ? `${String.fromCharCode('A'.charCodeAt(0) + rowIndex)}${columnIndex + 1}`
    : String((rowIndex + 1) * 100 + columnIndex + 1);
}

/** Returns the smallest grid that holds `slots`. */
export function measureGrid(slots: readonly SlotDraft[]): GridOptions {
  const rows = groupSlotsByRow(slots);
  const lastSlot = slots.at(-1);
  if (!lastSlot) {
    return DEFAULT_GRID;
  }
  return {
    rowCount: rows.length,
    columnCount: Math.max(...rows.map(row => row.slots.length)),
    codeStyle: /^\d+$/.test(lastSlot.code) ? 'numbers' : 'letters',
    capacity: lastSlot.capacity,
  };
}

export function findSlotByCode(slots: readonly SlotDraft[], code: string): SlotDraft | undefined {
  return slots.find(slot => isSameSlotCode(slot.code, code));
}

/** Whether most codes are of `style`. A few can be by chance, such as 110 among 110 … 169. */
export function usesCodeStyle(slots: readonly SlotDraft[], style: CodeStyle): boolean {
  const matchingSlots = slots.filter(({code}) => PATTERN_BY_CODE_STYLE[style].test(code));
  return matchingSlots.length > slots.length / 2;
}

/** Keeps the slots whose code is in the grid. Slots of another style are renamed by position. */
export function generateGrid(slots: readonly SlotDraft[], options: GridOptions): SlotDraft[] {
  const rows = groupSlotsByRow(slots);
  const keepsCodes = usesCodeStyle(slots, options.codeStyle);
  return createRange(options.rowCount).flatMap(rowIndex =>
    createRange(options.columnCount).map(columnIndex => {
      const code = formatSlotCode(options.codeStyle, rowIndex, columnIndex);
      const keptSlot = keepsCodes
        ? findSlotByCode(slots, code)
        : rows[rowIndex]?.slots[columnIndex];
      return keptSlot ? {...keptSlot, code} : createSlotDraft(code, options.capacity);
    }),
  );
}

/**
 * Replaces `slots` with the layout of another machine, without its stock or archived products.
 * A saved slot whose code is in that layout keeps its identity and history.
 */
export function copyLayout(
  slots: readonly SlotDraft[],
  sourceSlots: readonly Slot[],
  productsById: Record<string, Product>,
): SlotDraft[] {
  return sourceSlots.map(convertToSlotDraft).map(source => {
    const original = findSlotByCode(slots, source.code)?.original ?? null;
    const hasActiveProduct = source.productId !== null && !productsById[source.productId]?.archived;
    const fallbackProductId = original?.hasVisits ? original.productId : null;
    return {
      ...source,
      original,
      productId: hasActiveProduct ? source.productId : fallbackProductId,
    };
  });
}

/**
 * Gives a new slot the identity of a removed saved slot with its code, as the server does on saving.
 * Unless the new slot has a product, the saved one comes back as it was.
 */
export function restoreSavedSlots(
  slots: readonly SlotDraft[],
  savedSlots: readonly SlotDraft[],
): SlotDraft[] {
  const keptIds = new Set(slots.map(({original}) => original?.id));
  const removedSlots = savedSlots.filter(({original}) => original && !keptIds.has(original.id));
  return slots.map(slot => {
    const savedSlot = slot.original ? undefined : findSlotByCode(removedSlots, slot.code);
    if (!savedSlot) {
      return slot;
    }
    return slot.productId === null
      ? {...savedSlot, code: slot.code}
      : {...slot, original: savedSlot.original};
  });
}

/** Returns the first unused code that counts on from `code`: A6 for A5, 0010 for 0009. */
export function suggestNextCode(slots: readonly SlotDraft[], code: string): string {
  const nextCode = code.replace(/\d*$/, digits =>
    String(Number(digits) + 1).padStart(digits.length, '0'),
  );
  return findSlotByCode(slots, nextCode) ? suggestNextCode(slots, nextCode) : nextCode;
}
