import {BottomTabBarHeightContext} from '@react-navigation/bottom-tabs';
import {useContext} from 'react';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {spacing} from '../theme/metrics';

/** The height of the home indicator, or 0 on a tab's screen, where the tab bar covers it. */
export function useBottomInset(): number {
  const insets = useSafeAreaInsets();
  const hasTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  return hasTabBar ? 0 : insets.bottom;
}

/** The space below controls at the bottom of a screen, with or without a home indicator. */
export function useBottomPadding(): number {
  return Math.max(useBottomInset(), spacing.md);
}
