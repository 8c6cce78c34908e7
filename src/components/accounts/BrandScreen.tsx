import type {ReactElement, ReactNode} from 'react';
import {useWindowDimensions, View} from 'react-native';
import {KeyboardAwareScrollView} from 'react-native-keyboard-controller';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {CONTROL_HEIGHT, radius, spacing} from '../../theme/metrics';
import {createStylesHook} from '../../theme/useTheme';
import {AppText} from '../AppText';
import {Column, Row} from '../Stack';
import {Logo} from './Logo';

const MIN_HEIGHT_FOR_LARGE_LOGO = 760;
/** Keeps the button below the focused field above the keyboard too. */
const KEYBOARD_OFFSET = 2 * CONTROL_HEIGHT;

interface BrandScreenProps {
  title: string;
  message: string;
  children: ReactNode;
  /** TextButtons in a row below `children`. */
  links?: ReactNode;
}

/** The frame of the screens before the tabs: the logo above a panel. */
export function BrandScreen({title, message, children, links}: BrandScreenProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isCompact = useWindowDimensions().height < MIN_HEIGHT_FOR_LARGE_LOGO;

  return (
    <View style={[styles.screen, {paddingTop: insets.top}]}>
      <KeyboardAwareScrollView
        bounces={false}
        bottomOffset={KEYBOARD_OFFSET}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}>
        <View style={[styles.brand, isCompact && styles.compactBrand]}>
          <Logo height={isCompact ? 96 : 150} />
          <View style={isCompact ? styles.compactWordmark : styles.wordmark}>
            <AppText variant="display" color="onHeader">
              Fillrun
            </AppText>
            <AppText color="onHeaderMuted">Know what to load and where to go.</AppText>
          </View>
        </View>
        <Column gap="lg" style={[styles.panel, {paddingBottom: insets.bottom + spacing.sm}]}>
          <Column gap="xxs">
            <AppText role="heading" variant="subtitle">
              {title}
            </AppText>
            <AppText color="textMuted">{message}</AppText>
          </Column>
          {children}
          <Row isWrapping style={styles.links}>
            {links}
          </Row>
        </Column>
      </KeyboardAwareScrollView>
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  screen: {flex: 1, backgroundColor: colors.header},
  content: {flexGrow: 1},
  brand: {alignItems: 'center', gap: spacing.xl, padding: spacing.xl, paddingVertical: 44},
  compactBrand: {flexDirection: 'row', gap: spacing.lg, paddingVertical: spacing.xl},
  wordmark: {alignItems: 'center'},
  compactWordmark: {flex: 1},
  links: {justifyContent: 'space-between'},
  panel: {
    flexGrow: 1,
    padding: spacing.xl,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.background,
  },
}));
