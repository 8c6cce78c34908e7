import type {ReactElement} from 'react';
import {View} from 'react-native';

import {Icon} from '../../../components/Icon';
import {IconTile} from '../../../components/IconTile';
import {radius, spacing} from '../../../theme/metrics';
import {createStylesHook} from '../../../theme/useTheme';

const TILE_SIZE = 40;

/** A selected stop's number with a tick, or an empty box for a deselected one. */
export function StopSelectionTile({stopNumber}: {stopNumber: number | null}): ReactElement {
  const styles = useStyles();
  if (stopNumber === null) {
    return (
      <View style={styles.emptyBox}>
        <Icon name="add" color="textMuted" />
      </View>
    );
  }
  return (
    <View>
      <IconTile text={String(stopNumber)} size={TILE_SIZE} />
      <View style={styles.tick}>
        <Icon name="checkmark-circle" size={18} color="accent" />
      </View>
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  emptyBox: {
    alignItems: 'center',
    justifyContent: 'center',
    width: TILE_SIZE,
    height: TILE_SIZE,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: colors.controlBorder,
    borderRadius: radius.field,
  },
  tick: {
    position: 'absolute',
    right: -spacing.xs,
    bottom: -spacing.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.surface,
  },
}));
