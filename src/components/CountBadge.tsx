import type {ReactElement} from 'react';
import {View} from 'react-native';

import {radius, spacing} from '../theme/metrics';
import {createStylesHook} from '../theme/useTheme';
import {AppText} from './AppText';

const MAX_COUNT = 99;

/** A counter on the top right corner of its parent. Renders nothing for 0. */
export function CountBadge({count}: {count: number}): ReactElement | null {
  const styles = useStyles();
  if (count === 0) {
    return null;
  }
  return (
    <View style={styles.badge}>
      <AppText variant="badge" color="onPrimary" align="center" allowFontScaling={false}>
        {count > MAX_COUNT ? `${MAX_COUNT}+` : count}
      </AppText>
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  badge: {
    position: 'absolute',
    top: -spacing.xs,
    right: -spacing.xs,
    minWidth: 18,
    paddingHorizontal: spacing.xs,
    paddingVertical: 1,
    borderRadius: radius.pill,
    backgroundColor: colors.countBadge,
  },
}));
