export const SLOT_CODE_MAX_LENGTH = 8;
export const MAX_COLUMN_COUNT = 12;

interface Coded {
  code: string;
}

export interface SlotRow<Item> {
  /** "A" for A1, "1" for 101, and empty for codes that name no row. */
  label: string;
  slots: Item[];
}

function getSortKey(code: string): string {
  const paddedCode = code.replace(/\d+/g, digits => digits.padStart(SLOT_CODE_MAX_LENGTH, '0'));
  return `${paddedCode.toLowerCase()}\0${code}`;
}

/** Returns a copy in the server's order, which ignores case and has A2 before A10. */
export function sortSlots<Item extends Coded>(slots: readonly Item[]): Item[] {
  return slots
    .map(slot => ({slot, key: getSortKey(slot.code)}))
    .sort((left, right) => Number(left.key > right.key) - Number(left.key < right.key))
    .map(({slot}) => slot);
}

export function isSameSlotCode(left: string, right: string): boolean {
  return left.toLowerCase() === right.toLowerCase();
}

/** Returns how many trailing digits of the machine's numeric codes are the column. */
function getColumnDigitCount(slots: readonly Coded[]): number {
  const numbers = slots.filter(({code}) => /^\d+$/.test(code)).map(({code}) => Number(code));
  const [lowest, highest] = [Math.min(...numbers), Math.max(...numbers)];
  // 1, 2, 3 … is a sequence without rows.
  if (lowest < 10) {
    return SLOT_CODE_MAX_LENGTH;
  }
  // 11 … 68 and 110 … 168 have their row in the tens; 101 … 608 has it in the hundreds.
  const isOneHundred = Math.floor(lowest / 100) === Math.floor(highest / 100);
  return lowest < 100 || (isOneHundred && highest % 100 > MAX_COLUMN_COUNT) ? 1 : 2;
}

function getRowLabel(code: string, columnDigitCount: number): string {
  if (/^\d+$/.test(code)) {
    return code.slice(0, -columnDigitCount);
  }
  const [, beforeNumber, beforeLetter] = /^(?:(.*?)[\s._-]*\d+|(\d+)\D+)$/.exec(code) ?? [];
  return (beforeNumber ?? beforeLetter ?? '').toUpperCase();
}

/** Splits a machine's slots, which must be in natural order, into its shelves. */
export function groupSlotsByRow<Item extends Coded>(slots: readonly Item[]): SlotRow<Item>[] {
  const columnDigitCount = getColumnDigitCount(slots);
  const rows: SlotRow<Item>[] = [];
  for (const slot of slots) {
    const label = getRowLabel(slot.code, columnDigitCount);
    const lastRow = rows.at(-1);
    if (lastRow?.label === label) {
      lastRow.slots.push(slot);
    } else {
      rows.push({label, slots: [slot]});
    }
  }
  return rows;
}
