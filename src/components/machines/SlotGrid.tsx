import type {ReactElement} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';

import {groupSlotsByRow} from '../../domain/slotCodes';
import {spacing} from '../../theme/metrics';
import {Divider} from '../Divider';

const CELL_PADDING = 3;
const MIN_COLUMN_COUNT = 4;
// The window width per column at which a tile is still a full touch target.
const MIN_WIDTH_PER_COLUMN = 60;

interface SlotGridProps<Item> {
  /** In natural order. */
  slots: readonly Item[];
  renderSlot: (slot: Item) => ReactElement;
}

/** Lays slots out like the machine's shelves. A shelf that is too wide wraps into even lines. */
export function SlotGrid<Item extends {code: string}>({
  slots,
  renderSlot,
}: SlotGridProps<Item>): ReactElement {
  const {width, fontScale} = useWindowDimensions();
  const rows = groupSlotsByRow(slots);
  const rowLength = Math.max(MIN_COLUMN_COUNT, ...rows.map(row => row.slots.length));
  const maxColumnCount = Math.max(Math.floor(width / fontScale / MIN_WIDTH_PER_COLUMN), 2);
  const linesPerRow = Math.ceil(rowLength / maxColumnCount);
  // Slightly narrower than exact, so that rounding cannot wrap the last cell of a line.
  const cellWidth = `${100 / Math.ceil(rowLength / linesPerRow) - 0.01}%` as const;

  return (
    <View style={styles.grid}>
      {rows.map((row, rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          {rowIndex > 0 && linesPerRow > 1 && (
            <View style={styles.divider}>
              <Divider />
            </View>
          )}
          {row.slots.map(slot => (
            <View key={slot.code} style={[styles.cell, {width: cellWidth}]}>
              {renderSlot(slot)}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {margin: -CELL_PADDING},
  row: {flexDirection: 'row', flexWrap: 'wrap'},
  divider: {width: '100%', paddingHorizontal: CELL_PADDING, paddingVertical: spacing.xs},
  cell: {padding: CELL_PADDING},
});
