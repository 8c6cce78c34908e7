import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import type {ColorName} from '../theme/colors';
import {CONTROL_HEIGHT, spacing} from '../theme/metrics';
import {AppText} from './AppText';
import {Icon} from './Icon';
import {Column} from './Stack';
import {Touchable} from './Touchable';

export interface ListRowProps {
  title: string;
  subtitle?: string;
  titleColor?: ColorName;
  leading?: ReactNode;
  trailing?: ReactNode;
  onPress?: () => void;
  /** A 'button' row shows a chevron; 'radio' and 'checkbox' rows announce `isChecked`. */
  role?: 'button' | 'radio' | 'checkbox';
  isChecked?: boolean;
}

export function ListRow({
  title,
  subtitle,
  titleColor,
  leading,
  trailing,
  onPress,
  role = 'button',
  isChecked,
}: ListRowProps): ReactElement {
  const content = (
    <>
      {leading}
      <Column isFlexible>
        <AppText variant="bodyStrong" color={titleColor} numberOfLines={2}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="secondary" color="textMuted" numberOfLines={3}>
            {subtitle}
          </AppText>
        ) : null}
      </Column>
      {trailing}
    </>
  );
  if (!onPress) {
    return <View style={styles.row}>{content}</View>;
  }
  return (
    <Touchable role={role} aria-checked={isChecked} onPress={() => onPress()} style={styles.row}>
      {content}
      {role === 'button' && <Icon name="chevron-forward" size={16} color="textMuted" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: CONTROL_HEIGHT,
    paddingVertical: spacing.md,
  },
});
