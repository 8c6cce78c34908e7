import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';

import type {Tone} from '../theme/colors';
import {radius, spacing} from '../theme/metrics';
import {useTheme} from '../theme/useTheme';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';
import {Row} from './Stack';

export interface BadgeProps {
  label: string;
  tone: Tone;
  icon?: IconName;
}

export function Badge({label, tone, icon}: BadgeProps): ReactElement {
  const {colors} = useTheme();
  return (
    <Row gap="xs" style={[styles.badge, {backgroundColor: colors[`${tone}Tint`]}]}>
      {icon && <Icon name={icon} size={13} color={tone} />}
      <AppText variant="badge" color={tone} style={styles.label}>
        {label}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: {paddingHorizontal: spacing.sm, paddingVertical: spacing.xs, borderRadius: radius.badge},
  label: {flexShrink: 1},
});
