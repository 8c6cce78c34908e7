import type {ReactElement, ReactNode} from 'react';
import {SafeAreaInsetsContext} from 'react-native-safe-area-context';

const INSETS = {top: 47, bottom: 28, left: 0, right: 0};

/** Provides the insets of a phone with a notch and a home indicator. */
export function FixedSafeAreaProvider({children}: {children: ReactNode}): ReactElement {
  return <SafeAreaInsetsContext value={INSETS}>{children}</SafeAreaInsetsContext>;
}
