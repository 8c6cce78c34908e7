import type {ReactElement, ReactNode} from 'react';
import {Modal, Pressable, StyleSheet, View} from 'react-native';
import {KeyboardAvoidingView} from 'react-native-keyboard-controller';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {radius, spacing} from '../theme/metrics';
import {createStylesHook} from '../theme/useTheme';
import {AppText} from './AppText';
import {Entrance} from './Entrance';
import {IconButton} from './IconButton';
import {SheetScrollView} from './SheetScrollView';
import {Column, Row} from './Stack';

interface SheetProps {
  title: string;
  subtitle?: string;
  onClose: () => void;
  children?: ReactNode;
  /** Stays visible above the footer, wherever the content is scrolled. */
  notice?: ReactNode;
  /** Buttons that stay visible below the content. */
  footer?: ReactNode;
  /** Takes the full height and leaves scrolling to `children`, for a virtualized list. */
  isFullHeight?: boolean;
}

/**
 * A bottom sheet, open while it is mounted. iOS presents one modal per parent, so render a sheet
 * that opens from another sheet among that sheet's children.
 */
export function Sheet({
  title,
  subtitle,
  onClose,
  children,
  notice,
  footer,
  isFullHeight,
}: SheetProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const safeArea = {
    marginTop: insets.top + spacing.xl,
    paddingBottom: Math.max(insets.bottom, spacing.lg),
  };

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}>
      <KeyboardAvoidingView behavior="padding" style={styles.backdrop}>
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={() => onClose()}
          style={StyleSheet.absoluteFill}
        />
        <Entrance
          onAccessibilityEscape={onClose}
          style={[styles.sheet, isFullHeight && styles.fullHeight, safeArea]}>
          <Row style={styles.gutter}>
            <Column isFlexible>
              <AppText role="heading" variant="subtitle" numberOfLines={3}>
                {title}
              </AppText>
              {subtitle ? (
                <AppText variant="secondary" color="textMuted">
                  {subtitle}
                </AppText>
              ) : null}
            </Column>
            <IconButton icon="close" label="Close" variant="neutral" onPress={onClose} />
          </Row>
          {isFullHeight ? (
            <View style={[styles.gutter, styles.content, styles.fullHeight]}>{children}</View>
          ) : (
            <SheetScrollView contentStyle={[styles.gutter, styles.content]}>
              {children}
            </SheetScrollView>
          )}
          {notice ? <View style={styles.gutter}>{notice}</View> : null}
          {footer ? <Row style={styles.gutter}>{footer}</Row> : null}
        </Entrance>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = createStylesHook(colors => ({
  backdrop: {flex: 1, justifyContent: 'flex-end', backgroundColor: colors.backdrop},
  sheet: {
    flexShrink: 1,
    gap: spacing.lg,
    paddingTop: spacing.lg,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.surface,
  },
  fullHeight: {flex: 1},
  gutter: {paddingHorizontal: spacing.lg},
  content: {gap: spacing.md},
}));
