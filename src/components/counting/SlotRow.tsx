import {type ComponentRef, memo, type ReactElement, type Ref} from 'react';
import {View} from 'react-native';

import type {Slot} from '../../services/generatedApi';
import {radius, spacing} from '../../theme/metrics';
import {createStylesHook} from '../../theme/useTheme';
import {AppText} from '../AppText';
import {type SlotControl, SlotControls} from './SlotControls';
import type {SlotState} from './slotRemarks';
import {SlotSummary} from './SlotSummary';

interface SlotRowProps extends SlotState {
  ref?: Ref<ComponentRef<typeof View>>;
  expected: number;
  /** The box that the pad points at, if it is in this row. */
  activeControl: SlotControl | null;
  isFirst: boolean;
  isLast: boolean;
  isCodeInline: boolean;
  onPress: (slot: Slot, control: SlotControl) => void;
}

/** Memoized: every prop is a primitive or keeps its identity while other slots are counted. */
export const SlotRow = memo(function SlotRowView({
  ref,
  expected,
  activeControl,
  isFirst,
  isLast,
  isCodeInline,
  onPress,
  ...state
}: SlotRowProps): ReactElement {
  const styles = useStyles();
  const code = (
    <AppText
      variant="bodyStrong"
      color={activeControl ? 'accent' : 'textMuted'}
      style={styles.code}>
      {state.slot.code}
    </AppText>
  );
  return (
    <View
      ref={ref}
      style={[
        styles.row,
        isFirst && styles.first,
        isLast && styles.last,
        activeControl && styles.active,
      ]}>
      {!isCodeInline && code}
      <SlotSummary {...state} expected={expected} inlineCode={isCodeInline ? code : null} />
      <SlotControls
        {...state}
        activeControl={activeControl}
        onPress={control => onPress(state.slot, control)}
      />
    </View>
  );
});

const useStyles = createStylesHook(colors => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: 61,
    paddingVertical: 7,
    paddingLeft: spacing.md,
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  first: {borderTopWidth: 1, borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card},
  last: {borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card},
  active: {backgroundColor: colors.accentTint},
  code: {minWidth: 28, fontSize: 14},
}));
