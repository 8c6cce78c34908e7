import type {ReactElement, ReactNode} from 'react';
import {StyleSheet} from 'react-native';

import {MIN_TOUCH_SIZE} from '../../theme/metrics';
import {AppText} from '../AppText';
import {Column, Row} from '../Stack';

interface PadHeaderProps {
  title: string;
  subtitle: string;
  /** Follows the subtitle, and stays whole when that is cut off. */
  detail?: string;
  /** Controls on the right. */
  children?: ReactNode;
}

export function PadHeader({title, subtitle, detail, children}: PadHeaderProps): ReactElement {
  return (
    <Row style={styles.header}>
      <Column isFlexible>
        <AppText role="heading" aria-live="polite" variant="button" numberOfLines={2}>
          {title}
        </AppText>
        <Row gap="xs">
          <AppText variant="secondary" color="textMuted" numberOfLines={1} style={styles.subtitle}>
            {subtitle}
          </AppText>
          {detail ? (
            <AppText variant="secondary" color="textMuted" style={styles.detail}>
              · {detail}
            </AppText>
          ) : null}
        </Row>
      </Column>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: {minHeight: MIN_TOUCH_SIZE},
  subtitle: {flexShrink: 1},
  detail: {flexShrink: 0},
});
