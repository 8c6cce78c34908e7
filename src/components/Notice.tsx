import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';

import type {Tone} from '../theme/colors';
import {radius, spacing} from '../theme/metrics';
import {useTheme} from '../theme/useTheme';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';
import {Row} from './Stack';
import {TextButton} from './TextButton';

const ICON_BY_TONE: Record<Tone, IconName> = {
  accent: 'information-circle',
  neutral: 'information-circle',
  success: 'checkmark-circle',
  warning: 'warning',
  danger: 'alert-circle',
};

interface NoticeProps {
  tone: Tone;
  message: string;
  /** Defaults to the tone's icon. */
  icon?: IconName;
  action?: {label: string; onPress: () => void};
}

export function Notice({tone, message, icon, action}: NoticeProps): ReactElement {
  const {colors} = useTheme();
  return (
    <Row style={[styles.notice, {backgroundColor: colors[`${tone}Tint`]}]}>
      <Icon name={icon ?? ICON_BY_TONE[tone]} size={18} color={tone} />
      <AppText
        role={tone === 'danger' ? 'alert' : undefined}
        variant="secondaryStrong"
        color={tone}
        style={styles.message}>
        {message}
      </AppText>
      {action && <TextButton tone={tone} {...action} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: {paddingHorizontal: spacing.md, borderRadius: radius.field},
  message: {flex: 1, paddingVertical: spacing.md},
});
