import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';

import {createStylesHook} from '../theme/useTheme';
import {ScreenHeader, type ScreenHeaderProps} from './ScreenHeader';
import {Column} from './Stack';
import {SyncBanner} from './sync/SyncBanner';

interface ScreenProps extends ScreenHeaderProps {
  children?: ReactNode;
}

/** The frame of every screen. */
export function Screen({children, ...headerProps}: ScreenProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.screen}>
      <ScreenHeader {...headerProps} />
      <SyncBanner />
      <Column isFlexible>{children}</Column>
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  screen: {flex: 1, backgroundColor: colors.background},
}));
