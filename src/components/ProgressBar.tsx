import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import type {ColorName} from '../theme/colors';
import {radius} from '../theme/metrics';
import {useTheme} from '../theme/useTheme';
import {clampNumber} from '../utils/numbers';

interface ProgressBarProps {
  value: number;
  total: number;
  color?: ColorName;
  trackColor?: ColorName;
}

/** Decorative: the figure that it shows must also stand beside it as text. */
export function ProgressBar({
  value,
  total,
  color = 'chart',
  trackColor = 'progressTrack',
}: ProgressBarProps): ReactElement {
  const {colors} = useTheme();
  const percent = total > 0 ? clampNumber((value / total) * 100, 0, 100) : 0;
  return (
    <View aria-hidden style={[styles.bar, {backgroundColor: colors[trackColor]}]}>
      <View style={[styles.bar, {width: `${percent}%`, backgroundColor: colors[color]}]} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {height: 6, borderRadius: radius.pill},
});
