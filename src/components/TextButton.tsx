import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';

import type {Tone} from '../theme/colors';
import {MIN_TOUCH_SIZE, spacing} from '../theme/metrics';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';
import {Touchable} from './Touchable';

interface TextButtonProps {
  label: string;
  onPress: () => void;
  /** Read instead of `label` where several buttons share one, such as "See all". */
  accessibilityLabel?: string;
  icon?: IconName;
  tone?: Tone;
  isDisabled?: boolean;
}

export function TextButton({
  label,
  onPress,
  accessibilityLabel = label,
  icon,
  tone = 'accent',
  isDisabled,
}: TextButtonProps): ReactElement {
  return (
    <Touchable
      aria-label={accessibilityLabel}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={styles.button}>
      {icon && <Icon name={icon} size={18} color={tone} />}
      <AppText variant="bodyStrong" color={tone} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
  },
  label: {flexShrink: 1},
});
