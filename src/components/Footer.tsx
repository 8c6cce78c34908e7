import type {ReactElement, ReactNode} from 'react';
import {StyleSheet} from 'react-native';

import {useBottomInset} from '../hooks/useBottomInset';
import {spacing} from '../theme/metrics';
import {Row} from './Stack';

/** A screen's main buttons, below its scrolling content. */
export function Footer({children}: {children: ReactNode}): ReactElement {
  const bottomInset = useBottomInset();
  return (
    <Row style={[styles.footer, {paddingBottom: Math.max(bottomInset, spacing.md)}]}>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  footer: {paddingHorizontal: spacing.lg, paddingTop: spacing.sm},
});
