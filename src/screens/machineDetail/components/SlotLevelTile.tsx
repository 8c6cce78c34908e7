import type {ReactElement} from 'react';
import {View} from 'react-native';

import {AppText} from '../../../components/AppText';
import {Icon} from '../../../components/Icon';
import {COLOR_BY_STOCK_STATE} from '../../../components/machines/FillBar';
import {SlotProductName} from '../../../components/machines/SlotProductName';
import {Touchable} from '../../../components/Touchable';
import type {SlotStatus} from '../../../domain/stock';
import {selectProductsById} from '../../../features/snapshot/snapshotSelectors';
import {useAppSelector} from '../../../hooks/useStore';
import {radius, spacing} from '../../../theme/metrics';
import {createStylesHook, useTheme} from '../../../theme/useTheme';

interface SlotLevelTileProps {
  status: SlotStatus;
  onPress: () => void;
}

/** A slot as a gauge that is filled to its estimated level. */
export function SlotLevelTile({status, onPress}: SlotLevelTileProps): ReactElement {
  const styles = useStyles();
  const {colors} = useTheme();
  const {slot, estimatedLevel, state} = status;
  const productName = useAppSelector(selectProductsById)[slot.productId ?? '']?.name ?? 'Unused';
  const getHeight = (units: number): `${number}%` => `${(100 * units) / slot.capacity}%`;
  const levelText = state === 'unused' ? '–' : estimatedLevel;
  const swapLabel = slot.plannedProductId ? ', swap planned' : '';

  return (
    <Touchable
      aria-label={`${slot.code}: ${levelText} ${productName}, holds ${slot.capacity}${swapLabel}`}
      onPress={() => onPress()}
      style={styles.tile}>
      <View style={[styles.gauge, state === 'empty' && styles.empty]}>
        {state !== 'unused' && (
          <View
            style={[
              styles.level,
              {
                height: getHeight(estimatedLevel),
                backgroundColor: colors[COLOR_BY_STOCK_STATE[state]],
              },
            ]}
          />
        )}
        {slot.par < slot.capacity && <View style={[styles.par, {bottom: getHeight(slot.par)}]} />}
        <AppText variant="caption" numberOfLines={1} style={styles.code}>
          {slot.code}
        </AppText>
        <AppText variant="subtitle" color={state === 'empty' ? 'danger' : 'text'}>
          {levelText}
        </AppText>
        {slot.plannedProductId !== null && <Icon name="swap-horizontal" size={14} />}
      </View>
      <View style={styles.productName}>
        <SlotProductName name={productName} color="textMuted" />
      </View>
    </Touchable>
  );
}

const useStyles = createStylesHook(colors => ({
  tile: {gap: spacing.xs, paddingBottom: spacing.xs},
  gauge: {
    alignItems: 'center',
    minHeight: 68,
    overflow: 'hidden',
    borderRadius: radius.field,
    backgroundColor: colors.surfaceRaised,
  },
  // Not the gauge's padding, which Yoga would subtract from the level's percentage height.
  code: {marginTop: spacing.sm},
  empty: {backgroundColor: colors.dangerTint},
  level: {position: 'absolute', left: 0, right: 0, bottom: 0, opacity: 0.35},
  par: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: 2,
    borderLeftWidth: 7,
    borderRightWidth: 7,
    borderColor: colors.text,
  },
  // The name also uses the gap between tiles.
  productName: {marginHorizontal: -spacing.xxs},
}));
