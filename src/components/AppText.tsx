import {type ReactElement, useEffect} from 'react';
import {AccessibilityInfo, Text, type TextProps} from 'react-native';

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
  const alertText = textProps.role === 'alert' ? textProps.children : undefined;

  // The role alone makes neither VoiceOver nor TalkBack speak.
  useEffect(() => {
    if (typeof alertText === 'string') {
      AccessibilityInfo.announceForAccessibility(alertText);
    }
  }, [alertText]);

  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[typography[variant], {color: colors[color], textAlign: align}, style]}
      {...textProps}
    />
  );
}
