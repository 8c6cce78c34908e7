import {memo, type ReactElement} from 'react';

import {AppText} from '../../../components/AppText';
import {Icon} from '../../../components/Icon';
import {SlotProductName} from '../../../components/machines/SlotProductName';
import {Column, Row} from '../../../components/Stack';
import {Touchable} from '../../../components/Touchable';
import {radius, spacing} from '../../../theme/metrics';
import {createStylesHook} from '../../../theme/useTheme';

interface SlotDraftTileProps {
  code: string;
  productName: string | null;
  capacity: number;
  isSelected: boolean;
  isSwapPlanned: boolean;
  isInvalid: boolean;
  onSelect: (code: string) => void;
}

/** Takes primitive props, so that an edit re-renders only the tiles that it changes. */
export const SlotDraftTile = memo(function MemoizedSlotDraftTile({
  code,
  productName,
  capacity,
  isSelected,
  isSwapPlanned,
  isInvalid,
  onSelect,
}: SlotDraftTileProps): ReactElement {
  const styles = useStyles();
  const color = isSelected ? 'onPrimary' : 'text';
  const mutedColor = isSelected ? 'onPrimary' : 'textMuted';
  const content = `${isSwapPlanned ? 'swap to ' : ''}${productName ?? 'no product'}`;
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={`${code}, ${content}, holds ${capacity}`}
      onPress={() => onSelect(code)}
      style={[
        styles.tile,
        productName === null ? styles.unassigned : styles.assigned,
        isSelected && styles.selected,
        isInvalid && styles.invalid,
      ]}>
      <Row gap="xxs">
        {isInvalid && <Icon name="alert-circle" size={13} color={color} />}
        {isSwapPlanned && <Icon name="swap-horizontal" size={13} color={color} />}
        <AppText variant="badge" color={color} numberOfLines={1} style={styles.code}>
          {code}
        </AppText>
      </Row>
      <Column style={styles.product}>
        {productName === null ? (
          <Icon name="add" color={mutedColor} />
        ) : (
          <SlotProductName name={productName} color={color} />
        )}
      </Column>
      <AppText variant="caption" color={mutedColor}>
        ×{capacity}
      </AppText>
    </Touchable>
  );
});

const useStyles = createStylesHook(colors => ({
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    minHeight: 72,
    paddingVertical: spacing.xs,
    borderWidth: 1,
    borderRadius: radius.field,
  },
  assigned: {borderColor: colors.border, backgroundColor: colors.surface},
  unassigned: {borderColor: colors.controlBorder, borderStyle: 'dashed'},
  selected: {borderColor: colors.primary, borderStyle: 'solid', backgroundColor: colors.primary},
  invalid: {borderColor: colors.danger},
  code: {flexShrink: 1},
  product: {flexGrow: 1, justifyContent: 'center', maxWidth: '100%'},
}));
