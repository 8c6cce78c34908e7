import type {ReactElement} from 'react';
import {View} from 'react-native';

import {createStylesHook} from '../theme/useTheme';

export function Divider(): ReactElement {
  const styles = useStyles();
  return <View style={styles.divider} />;
}

const useStyles = createStylesHook(colors => ({
  divider: {height: 1, backgroundColor: colors.border},
}));
