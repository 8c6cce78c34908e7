import type {ReactElement} from 'react';
import {StyleSheet, View, type ViewProps} from 'react-native';

import {spacing} from '../theme/metrics';

interface ColumnProps extends ViewProps {
  gap?: keyof typeof spacing;
  /** Takes the remaining space of the parent. */
  isFlexible?: boolean;
}

export function Column({gap, isFlexible, style, ...viewProps}: ColumnProps): ReactElement {
  return (
    <View
      style={[gap && {gap: spacing[gap]}, isFlexible && styles.flexible, style]}
      {...viewProps}
    />
  );
}

interface RowProps extends ColumnProps {
  isWrapping?: boolean;
}

export function Row({gap = 'sm', isWrapping, style, ...columnProps}: RowProps): ReactElement {
  return (
    <Column gap={gap} style={[styles.row, isWrapping && styles.wrapping, style]} {...columnProps} />
  );
}

const styles = StyleSheet.create({
  flexible: {flex: 1},
  row: {flexDirection: 'row', alignItems: 'center'},
  wrapping: {flexWrap: 'wrap'},
});
