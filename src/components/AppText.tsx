import type {ReactElement} from 'react';
import {Text, type TextProps} from 'react-native';

import type {ColorName} from '../theme/colors';
import {MAX_FONT_SCALE, type TextVariant, typography} from '../theme/typography';
import {useTheme} from '../theme/useTheme';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'center' | 'right';
}

export function AppText({
  variant = 'body',
  color = 'text',
  align,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const {colors} = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[typography[variant], {color: colors[color], textAlign: align}, style]}
      {...textProps}
    />
  );
}
