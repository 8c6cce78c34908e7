import type {ReactElement} from 'react';

import {MIN_TOUCH_SIZE, radius, spacing} from '../theme/metrics';
import {createStylesHook} from '../theme/useTheme';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';
import {Touchable} from './Touchable';

const CHIP_HEIGHT = 36;

interface ChipProps {
  label: string;
  onPress: () => void;
  /** 'radio' and 'checkbox' announce `isSelected`; a 'button' only shows it. */
  role?: 'button' | 'radio' | 'checkbox';
  isSelected?: boolean;
  icon?: IconName;
  trailingIcon?: IconName;
  isDisabled?: boolean;
}

export function Chip({
  label,
  onPress,
  role = 'button',
  isSelected = false,
  icon,
  trailingIcon,
  isDisabled,
}: ChipProps): ReactElement {
  const styles = useStyles();
  const color = isSelected ? 'onPrimary' : 'text';
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={role === 'button' ? undefined : isSelected}
      disabled={isDisabled}
      hitSlop={(MIN_TOUCH_SIZE - CHIP_HEIGHT) / 2}
      onPress={() => onPress()}
      style={[styles.chip, isSelected && styles.selected]}>
      {icon && <Icon name={icon} size={16} color={color} />}
      <AppText variant="secondaryStrong" color={color} numberOfLines={1} style={styles.label}>
        {label}
      </AppText>
      {trailingIcon && <Icon name={trailingIcon} size={14} color={color} />}
    </Touchable>
  );
}

const useStyles = createStylesHook(colors => ({
  chip: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: 6,
    minHeight: CHIP_HEIGHT,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: radius.pill,
    backgroundColor: colors.surface,
  },
  selected: {borderColor: colors.primary, backgroundColor: colors.primary},
  label: {flexShrink: 1},
}));
