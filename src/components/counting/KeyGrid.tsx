import type {ReactElement} from 'react';
import {View} from 'react-native';

import {MIN_TOUCH_SIZE, radius} from '../../theme/metrics';
import {createStylesHook} from '../../theme/useTheme';
import {createRange} from '../../utils/numbers';
import {AppText} from '../AppText';
import {Icon, type IconName} from '../Icon';
import {Touchable} from '../Touchable';
import {useIsCompact} from './useIsCompact';

export const KEY_COLUMN_COUNT = 6;
const KEY_GAP = 6;
const KEY_MAX_FONT_SCALE = 1.2;

export interface PadKey {
  /** Read by screen readers. */
  label: string;
  text?: string;
  icon?: IconName;
  variant?: 'outlined' | 'primary';
  isDisabled?: boolean;
  onPress: () => void;
}

function KeyButton({label, text, icon, variant, isDisabled, onPress}: PadKey): ReactElement {
  const styles = useStyles();
  const color = variant && ({outlined: 'accent', primary: 'onPrimary'} as const)[variant];
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      hitSlop={KEY_GAP / 2}
      onPress={() => onPress()}
      style={[styles.key, variant && styles[variant]]}>
      {icon ? (
        <Icon name={icon} size={22} color={color} />
      ) : (
        <AppText variant="figure" color={color} maxFontSizeMultiplier={KEY_MAX_FONT_SCALE}>
          {text}
        </AppText>
      )}
    </Touchable>
  );
}

/** Lays `keys` out in rows of six. The last takes the bottom right corner; `footer`, a whole row. */
export function KeyGrid({keys, footer}: {keys: PadKey[]; footer?: PadKey}): ReactElement {
  const styles = useStyles();
  const rowStyle = [styles.row, useIsCompact() && styles.compactRow];
  const rowCount = Math.ceil(keys.length / KEY_COLUMN_COUNT);
  const emptyCells = createRange(rowCount * KEY_COLUMN_COUNT - keys.length).map(() => undefined);
  const cells = [...keys.slice(0, -1), ...emptyCells, keys.at(-1)];
  return (
    <View style={styles.grid}>
      {createRange(rowCount).map(rowIndex => (
        <View key={rowIndex} style={rowStyle}>
          {cells
            .slice(rowIndex * KEY_COLUMN_COUNT, (rowIndex + 1) * KEY_COLUMN_COUNT)
            .map((padKey, columnIndex) => (
              <View key={columnIndex} style={styles.cell}>
                {padKey && <KeyButton {...padKey} />}
              </View>
            ))}
        </View>
      ))}
      {footer && (
        <View style={rowStyle}>
          <KeyButton {...footer} />
        </View>
      )}
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  grid: {gap: KEY_GAP},
  row: {flexDirection: 'row', gap: KEY_GAP, height: 52},
  compactRow: {height: MIN_TOUCH_SIZE},
  cell: {flex: 1},
  key: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.field,
    backgroundColor: colors.surfaceRaised,
  },
  outlined: {borderWidth: 2, borderColor: colors.accent, backgroundColor: colors.accentTint},
  primary: {backgroundColor: colors.primary},
}));
