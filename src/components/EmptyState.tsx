import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, useWindowDimensions} from 'react-native';

import type {Tone} from '../theme/colors';
import {spacing} from '../theme/metrics';
import {AppText} from './AppText';
import type {IconName} from './Icon';
import {IconTile} from './IconTile';
import {Column} from './Stack';

// On a shorter window, the full illustration pushes the buttons off the screen.
const MIN_HEIGHT_FOR_FULL_SIZE = 700;

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message: string;
  tone?: Tone;
  /** The buttons for the next step. */
  children?: ReactNode;
}

export function EmptyState({icon, title, message, tone, children}: EmptyStateProps): ReactElement {
  const isCompact = useWindowDimensions().height < MIN_HEIGHT_FOR_FULL_SIZE;
  return (
    <Column gap={isCompact ? 'md' : 'xl'} style={styles.container}>
      <Column style={styles.illustration}>
        <IconTile icon={icon} tone={tone} size={isCompact ? 56 : 104} />
      </Column>
      <Column gap="sm">
        <AppText role="heading" variant="subtitle" align="center">
          {title}
        </AppText>
        <AppText color="textMuted" align="center">
          {message}
        </AppText>
      </Column>
      {children ? <Column gap="sm">{children}</Column> : null}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: {flexGrow: 1, justifyContent: 'center', padding: spacing.lg},
  illustration: {alignItems: 'center'},
});
