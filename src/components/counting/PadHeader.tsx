import type {ReactElement, ReactNode} from 'react';
import {StyleSheet} from 'react-native';

import {MIN_TOUCH_SIZE} from '../../theme/metrics';
import {AppText} from '../AppText';
import {Column, Row} from '../Stack';

interface PadHeaderProps {
  title: string;
  subtitle: string;
  /** Controls on the right. */
  children?: ReactNode;
}

export function PadHeader({title, subtitle, children}: PadHeaderProps): ReactElement {
  return (
    <Row style={styles.header}>
      <Column isFlexible>
        <AppText role="heading" aria-live="polite" variant="button" numberOfLines={2}>
          {title}
        </AppText>
        <AppText variant="secondary" color="textMuted" numberOfLines={1} ellipsizeMode="middle">
          {subtitle}
        </AppText>
      </Column>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: {minHeight: MIN_TOUCH_SIZE},
});
