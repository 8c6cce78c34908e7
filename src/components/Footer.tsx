import type {ReactElement, ReactNode} from 'react';
import {StyleSheet} from 'react-native';

import {useBottomPadding} from '../hooks/useBottomInset';
import {spacing} from '../theme/metrics';
import {Row} from './Stack';

/** A screen's main buttons, below its scrolling content. */
export function Footer({children}: {children: ReactNode}): ReactElement {
  const paddingBottom = useBottomPadding();
  return <Row style={[styles.footer, {paddingBottom}]}>{children}</Row>;
}

const styles = StyleSheet.create({
  footer: {paddingHorizontal: spacing.lg, paddingTop: spacing.sm},
});
