import type {ReactElement} from 'react';
import {View} from 'react-native';

import {AppText} from '../../../components/AppText';
import {Row} from '../../../components/Stack';
import {radius, spacing} from '../../../theme/metrics';
import {createStylesHook} from '../../../theme/useTheme';

/** A small spreadsheet whose first row is the header. */
export function ExampleTable({rows}: {rows: string[][]}): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.table}>
      {rows.map((cells, rowIndex) => (
        <Row
          key={rowIndex}
          accessible
          gap="xxs"
          style={rowIndex === 0 ? styles.header : styles.row}>
          {cells.map(cell => (
            <AppText
              key={cell}
              variant={rowIndex === 0 ? 'badge' : 'secondary'}
              color={rowIndex === 0 ? 'accent' : 'text'}
              style={styles.cell}>
              {cell}
            </AppText>
          ))}
        </Row>
      ))}
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  table: {
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
  },
  header: {padding: spacing.md, backgroundColor: colors.accentTint},
  row: {padding: spacing.md, borderTopWidth: 1, borderColor: colors.border},
  cell: {flex: 1},
}));
