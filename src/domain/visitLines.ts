/** These rules also run on the server, in machines/rules.py. rule-cases.json holds the two equal. */

import {sumBy} from '../utils/numbers';

const QUANTITY_FIELDS = ['counted', 'removed', 'filled'] as const;

export type LineQuantities = Record<(typeof QUANTITY_FIELDS)[number], number>;

export interface VisitLineError {
  field: keyof LineQuantities;
  code:
    | 'invalid_quantity'
    | 'counted_exceeds_capacity'
    | 'removed_exceeds_counted'
    | 'capacity_exceeded';
}

export function getLevelBeforeFill({counted, removed}: Omit<LineQuantities, 'filled'>): number {
  return counted - removed;
}

export function getNewLevel(line: LineQuantities): number {
  return getLevelBeforeFill(line) + line.filled;
}

export function countFilledUnits(visit: {lines: readonly LineQuantities[]}): number {
  return sumBy(visit.lines, line => line.filled);
}

/** Returns the first rule that the quantities break, or null. */
export function validateVisitLine(line: LineQuantities, capacity: number): VisitLineError | null {
  const invalidField = QUANTITY_FIELDS.find(
    field => !Number.isInteger(line[field]) || line[field] < 0,
  );
  if (invalidField) {
    return {field: invalidField, code: 'invalid_quantity'};
  }
  if (line.counted > capacity) {
    return {field: 'counted', code: 'counted_exceeds_capacity'};
  }
  if (line.removed > line.counted) {
    return {field: 'removed', code: 'removed_exceeds_counted'};
  }
  if (getNewLevel(line) > capacity) {
    return {field: 'filled', code: 'capacity_exceeded'};
  }
  return null;
}
