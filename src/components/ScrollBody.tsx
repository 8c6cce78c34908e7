import type {ReactElement, ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {KeyboardAwareScrollView} from 'react-native-keyboard-controller';

import {useBottomInset} from '../hooks/useBottomInset';
import {useRefreshControl} from '../hooks/useRefreshControl';
import {spacing} from '../theme/metrics';

interface ScrollBodyProps {
  children: ReactNode;
  /** Enables pull-to-refresh; the spinner shows until the promise settles. */
  onRefresh?: () => Promise<unknown>;
}

/** A screen's scrolling content, which keeps the focused field above the keyboard. */
export function ScrollBody({children, onRefresh}: ScrollBodyProps): ReactElement {
  const bottomInset = useBottomInset();
  const refreshControl = useRefreshControl(onRefresh);
  return (
    <KeyboardAwareScrollView
      bottomOffset={spacing.xxl}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="interactive"
      refreshControl={refreshControl}
      contentContainerStyle={[styles.content, {paddingBottom: bottomInset + spacing.lg}]}>
      {children}
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  content: {flexGrow: 1, gap: spacing.md, padding: spacing.lg},
});
