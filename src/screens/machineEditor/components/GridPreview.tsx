import type {ReactElement} from 'react';
import {View} from 'react-native';

import type {GridOptions} from '../../../domain/slotLayouts';
import {radius, spacing} from '../../../theme/metrics';
import {createStylesHook} from '../../../theme/useTheme';
import {createRange} from '../../../utils/numbers';

/** A drawing of the machine's window, to compare with the real one. */
export function GridPreview({rowCount, columnCount}: GridOptions): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.window}>
      {createRange(rowCount).map(rowIndex => (
        <View key={rowIndex} style={styles.row}>
          {createRange(columnCount).map(columnIndex => (
            <View key={columnIndex} style={styles.cell} />
          ))}
        </View>
      ))}
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  window: {
    alignSelf: 'center',
    gap: spacing.xs,
    width: 148,
    height: 164,
    padding: spacing.md,
    borderRadius: radius.card,
    backgroundColor: colors.accentTint,
  },
  row: {flex: 1, flexDirection: 'row', gap: spacing.xs},
  cell: {flex: 1, borderRadius: spacing.xs, opacity: 0.55, backgroundColor: colors.accent},
}));
