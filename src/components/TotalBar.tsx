import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';

import {useBottomPadding} from '../hooks/useBottomInset';
import {shadows, spacing} from '../theme/metrics';
import {AppText} from './AppText';
import {Button, type ButtonProps} from './Button';
import {Card} from './Card';
import {Column} from './Stack';

interface TotalBarProps {
  title: string;
  subtitle: string;
  action: ButtonProps;
}

/** A total and the main action, floating over a list that ends with a FloatingSpacer. */
export function TotalBar({title, subtitle, action}: TotalBarProps): ReactElement {
  const bottom = useBottomPadding();
  return (
    <Card style={[styles.bar, {bottom}]}>
      <Column isFlexible>
        <AppText variant="figure" numberOfLines={1}>
          {title}
        </AppText>
        <AppText variant="secondary" color="textMuted" numberOfLines={2}>
          {subtitle}
        </AppText>
      </Column>
      <Button trailingIcon="arrow-forward" {...action} />
    </Card>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    flexDirection: 'row',
    alignItems: 'center',
    padding: 10,
    paddingLeft: spacing.lg,
    boxShadow: shadows.floating,
  },
});
