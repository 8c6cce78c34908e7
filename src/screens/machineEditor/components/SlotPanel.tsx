import type {ReactElement} from 'react';
import {KeyboardStickyView} from 'react-native-keyboard-controller';

import {ErrorNotice} from '../../../components/ErrorNotice';
import {Notice} from '../../../components/Notice';
import {
  assignProduct,
  isSwapPlanned,
  setQuantities,
  type SlotDraft,
} from '../../../domain/slotDrafts';
import {selectProductsById} from '../../../features/snapshot/snapshotSelectors';
import {useBottomPadding} from '../../../hooks/useBottomInset';
import {useDevice} from '../../../hooks/useDevice';
import {useAppSelector} from '../../../hooks/useStore';
import {radius, shadows, spacing} from '../../../theme/metrics';
import {createStylesHook} from '../../../theme/useTheme';
import type {SlotEditor} from '../useSlotEditor';
import {ProductPicker} from './ProductPicker';
import {QuantityFields} from './QuantityFields';
import {SlotActions} from './SlotActions';

/** The controls of the selected slot, below the grid and above the keyboard. */
export function SlotPanel({editor, slot}: {editor: SlotEditor; slot: SlotDraft}): ReactElement {
  const styles = useStyles();
  const paddingBottom = useBottomPadding();
  const {haptics} = useDevice();
  const productsById = useAppSelector(selectProductsById);
  const {slots} = editor;
  const error = editor.getSlotError(slot);
  const stockedProduct = productsById[slot.original?.productId ?? ''];

  function assignAndAdvance(productId: string | null): void {
    haptics.playFeedback('tick');
    // A planned swap stays selected, so that its notice is seen.
    const nextSlot = isSwapPlanned({...slot, productId}) ? slot : slots[slots.indexOf(slot) + 1];
    editor.setSlots(assignProduct(slots, slot, productId), nextSlot);
  }

  return (
    <KeyboardStickyView
      offset={{opened: paddingBottom - spacing.md}}
      style={[styles.panel, {paddingBottom}]}>
      <SlotActions editor={editor} slot={slot} />
      <ErrorNotice message={error} />
      {!error && isSwapPlanned(slot) && stockedProduct && (
        <Notice
          tone="accent"
          message={`The driver swaps out ${stockedProduct.name} at the next visit.`}
          action={{
            label: 'Cancel swap',
            onPress: () => editor.replaceSelectedSlot({...slot, productId: stockedProduct.id}),
          }}
        />
      )}
      <ProductPicker slots={slots} slot={slot} onPick={assignAndAdvance} />
      <QuantityFields
        slot={slot}
        onChange={changes => editor.replaceSelectedSlot(setQuantities(slot, changes))}
      />
    </KeyboardStickyView>
  );
}

const useStyles = createStylesHook(colors => ({
  panel: {
    gap: spacing.sm,
    // Leaves a line of the grid visible. The product list shrinks to fit.
    maxHeight: '78%',
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
}));
