import type {ReactElement, ReactNode} from 'react';
import {type StyleProp, View, type ViewStyle} from 'react-native';

import {radius, shadows, spacing} from '../theme/metrics';
import {createStylesHook} from '../theme/useTheme';
import {Touchable} from './Touchable';

interface CardProps {
  children: ReactNode;
  /** Makes the whole card a button, so it must contain no other control. */
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
}

export function Card({children, onPress, style}: CardProps): ReactElement {
  const styles = useStyles();
  if (onPress) {
    return (
      <Touchable onPress={() => onPress()} style={[styles.card, style]}>
        {children}
      </Touchable>
    );
  }
  return <View style={[styles.card, style]}>{children}</View>;
}

const useStyles = createStylesHook(colors => ({
  card: {
    gap: spacing.md,
    padding: 14,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
}));
