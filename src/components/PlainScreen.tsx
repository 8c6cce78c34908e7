import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {createStylesHook} from '../theme/useTheme';
import {ScrollBody} from './ScrollBody';

/** A frame without a header, for states that are shown outside of the navigators. */
export function PlainScreen({children}: {children: ReactNode}): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={styles.screen}>
      <View style={[styles.statusBar, {height: insets.top}]} />
      <ScrollBody>{children}</ScrollBody>
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  screen: {flex: 1, backgroundColor: colors.background},
  statusBar: {backgroundColor: colors.header},
}));
