import type {ReactElement} from 'react';
import {ActivityIndicator, StyleSheet} from 'react-native';

import {CONTROL_HEIGHT, MIN_TOUCH_SIZE, radius, spacing} from '../theme/metrics';
import {useTheme} from '../theme/useTheme';
import {AppText} from './AppText';
import {BUTTON_COLORS, type ButtonVariant} from './buttonColors';
import {Icon, type IconName} from './Icon';
import {Touchable} from './Touchable';

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: IconName;
  trailingIcon?: IconName;
  isCompact?: boolean;
  /** Takes the remaining width of a row. */
  isFlexible?: boolean;
  isLoading?: boolean;
  isDisabled?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  trailingIcon,
  isCompact,
  isFlexible,
  isLoading,
  isDisabled,
}: ButtonProps): ReactElement {
  const {colors} = useTheme();
  const {background, foreground} = BUTTON_COLORS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[
        styles.button,
        isCompact && styles.compact,
        isFlexible && styles.flexible,
        {backgroundColor: colors[background]},
      ]}>
      {isLoading && <ActivityIndicator aria-hidden color={colors[foreground]} />}
      {icon && !isLoading && <Icon name={icon} color={foreground} />}
      <AppText
        variant={isCompact ? 'bodyStrong' : 'button'}
        color={foreground}
        align="center"
        style={styles.label}>
        {label}
      </AppText>
      {trailingIcon && <Icon name={trailingIcon} color={foreground} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: CONTROL_HEIGHT,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radius.button,
  },
  compact: {minHeight: MIN_TOUCH_SIZE},
  flexible: {flexGrow: 1, flexShrink: 1},
  label: {flexShrink: 1},
});
