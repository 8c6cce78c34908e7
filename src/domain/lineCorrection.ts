import type {VisitKind} from '../services/generatedApi';
import {getLevelBeforeFill, getNewLevel, type LineQuantities} from './visitLines';

/**
 * Applies a manager's `edits` to a line. The quantities that were not edited follow, so that the
 * slot is left at the same level as the driver left it.
 */
export function getCorrectedQuantities(
  line: LineQuantities & {isSwap: boolean},
  visitKind: VisitKind,
  edits: Partial<LineQuantities>,
): LineQuantities {
  const counted = edits.counted ?? line.counted;
  const wasEmptiedBySwap = line.isSwap && line.removed === line.counted;
  const removed = edits.removed ?? (wasEmptiedBySwap ? counted : line.removed);
  const fillToSameLevel = Math.max(getNewLevel(line) - getLevelBeforeFill({counted, removed}), 0);
  const filled = edits.filled ?? (visitKind === 'service' ? fillToSameLevel : 0);
  return {counted, removed, filled};
}
