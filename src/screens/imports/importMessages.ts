import {MAX_CAPACITY, MAX_SLOT_COUNT} from '../../domain/slotDrafts';
import type {
  ImportChange,
  ImportErrorCode,
  ImportField,
  ImportTotals,
  RefusalCause,
  RowErrorCode,
} from '../../services/generatedApi';
import {formatCount, formatMoney} from '../../utils/formatNumbers';
import {FIELD_LABELS} from './importFields';

export const MAX_FILE_MEGABYTES = 30;
export const FILE_TOO_LARGE_MESSAGE = `This file holds too much. Remove the sheets and columns that you don’t need, or split it. The limit is ${MAX_FILE_MEGABYTES} MB.`;

const RANGE_BY_FIELD: Partial<Record<ImportField, string>> = {
  price: 'from 0 to 999,999,999',
  cost: 'from 0 to 999,999,999',
  caseSize: 'a whole number from 1 to 999',
  serviceInterval: 'a whole number from 1 to 60',
  latitude: 'from -90 to 90',
  longitude: 'from -180 to 180',
  coordinates: 'a latitude and a longitude',
  capacity: `a whole number from 1 to ${MAX_CAPACITY}`,
};

export function describeJobError(code: ImportErrorCode, rowNumber: number | null): string {
  const messages: Record<ImportErrorCode, string> = {
    unreadable_file:
      'Fillrun can’t read this file. Save it as XLSX or CSV UTF-8, without a password, and choose it again.',
    unbalanced_quote: `Row ${rowNumber} has a quotation mark (") out of place. Remove it and choose the file again.`,
    no_rows: 'This file has no rows to import.',
    file_too_large: FILE_TOO_LARGE_MESSAGE,
    too_many_rows: 'This file has more than 250,000 rows. Split it and import the parts in turn.',
    too_many_records:
      'This file has more than 10,000 products or machines. Split it and import the parts in turn.',
    preview_outdated:
      'Your records changed after the preview, so nothing was imported. Check this new preview.',
    server_error: 'Fillrun had a problem, and nothing was imported. Please try again.',
  };
  return messages[code];
}

export function describeRefusal({code, field, value}: RefusalCause): string {
  const label = field ? FIELD_LABELS[field] : '';
  const cell = value ? `${label} “${value}”` : label;
  const range = (field && RANGE_BY_FIELD[field]) ?? 'a whole number from 0 to the capacity';
  const messages: Record<RowErrorCode, string> = {
    missing_value: `${label} is missing.`,
    too_long: `${cell} is too long.`,
    invalid_number: `${cell} isn’t a number.`,
    ambiguous_number: `${cell} could have decimals or thousands.`,
    out_of_range: `${cell} must be ${range}.`,
    exceeds_capacity: `${cell} is more than the slot holds.`,
    invalid_barcode: `“${value}” isn’t a barcode.`,
    scientific_notation: `The spreadsheet shortened this barcode to “${value}”. Format that column as Text and enter it again.`,
    formula_error: `${label} has the formula error ${value}`,
    extra_cells: 'It has more cells than the header. Put quotes around a value with a comma in it.',
    totals_row: 'This looks like a row of totals.',
    conflicting_rows: `${cell} differs from an earlier row with the same name.`,
    duplicate_barcode: `An earlier row gives the barcode ${value} to another product.`,
    ambiguous_name: `${cell} matches more than one of yours. Rename one of them.`,
    archived_record: `That ${field} is archived. Restore it in Setup first.`,
    unknown_product: `You have no product “${value}”. Add it first, or give it a name and a price.`,
    duplicate_slot: `An earlier row already has slot ${value} of this machine.`,
    too_many_slots: `A machine can have at most ${MAX_SLOT_COUNT} slots.`,
  };
  return messages[code];
}

export function describeChange(
  {field, oldValue, newValue}: ImportChange,
  currency: string,
): string {
  const isAmount = field === 'price' || field === 'cost';
  const values = [oldValue, newValue]
    .filter(value => value !== '')
    .map(value => (isAmount ? formatMoney(value, currency) : value))
    .join(' → ');
  const needsLabel = oldValue !== '' || field !== 'product';
  return needsLabel ? `${FIELD_LABELS[field]}: ${values}` : values;
}

/** "2 machines, 80 slots, 1 warehouse", or '' if nothing is added. */
export function describeAdditions(totals: ImportTotals): string {
  const countByNoun = {
    machine: totals.addedMachineCount,
    slot: totals.addedSlotCount,
    product: totals.addedProductCount,
    warehouse: totals.addedWarehouseCount,
  };
  return Object.entries(countByNoun)
    .filter(([, count]) => count > 0)
    .map(([noun, count]) => formatCount(count, noun))
    .join(', ');
}
