import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';

import {MIN_TOUCH_SIZE, radius} from '../theme/metrics';
import {useTheme} from '../theme/useTheme';
import {BUTTON_COLORS, type ButtonVariant} from './buttonColors';
import {CountBadge} from './CountBadge';
import {Icon, type IconName} from './Icon';
import {Touchable} from './Touchable';

interface IconButtonProps {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  size?: number;
  badgeCount?: number;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'secondary',
  size = MIN_TOUCH_SIZE,
  badgeCount = 0,
  isDisabled,
}: IconButtonProps): ReactElement {
  const {colors} = useTheme();
  const {background, foreground} = BUTTON_COLORS[variant];
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, {width: size, height: size, backgroundColor: colors[background]}]}>
      <Icon name={icon} size={22} color={foreground} />
      <CountBadge count={badgeCount} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {alignItems: 'center', justifyContent: 'center', borderRadius: radius.button},
});
