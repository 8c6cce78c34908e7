import {type ReactElement, useState} from 'react';

import {Button} from '../../../components/Button';
import {SelectField} from '../../../components/SelectField';
import {Sheet} from '../../../components/Sheet';
import {TextButton} from '../../../components/TextButton';
import type {VisitDraft} from '../../../domain/visitDraft';
import {cancelSwap, getOriginalProductId, swapProduct} from '../../../domain/visitDraftEdits';
import {selectProductsById} from '../../../features/snapshot/snapshotSelectors';
import {getProductName} from '../../../features/visits/visitMessages';
import {useAppSelector} from '../../../hooks/useStore';
import {OldStockFields} from './OldStockFields';
import {type SlotSheetProps, useSlotSubtitle} from './slotSheet';
import {SwapProductPicker} from './SwapProductPicker';

/** Swaps a counted slot's product, or loads a slot that has none: first the product, then the rest. */
export function SwapSheet({editor, slot, onClose}: SlotSheetProps): ReactElement {
  const productsById = useAppSelector(selectProductsById);
  const line = editor.draft.linesBySlotId[slot.id];
  const swapLine = line?.isSwap ? line : undefined;
  const isLoad = getOriginalProductId(slot, line) === null;
  const subtitle = useSlotSubtitle(slot, line);
  const [productId, setProductId] = useState(swapLine?.productId ?? slot.plannedProductId);
  const [removed, setRemoved] = useState(swapLine?.removed ?? line?.counted ?? 0);
  const sheetProps = {title: `${isLoad ? 'Load' : 'Swap'} ${slot.code}`, subtitle, onClose};

  function applyEdit(edit: (draft: VisitDraft) => VisitDraft): void {
    editor.editDraft(edit);
    onClose();
  }

  if (productId === null) {
    return (
      <Sheet {...sheetProps} isFullHeight>
        <SwapProductPicker draft={editor.draft} slot={slot} onSelect={setProductId} />
      </Sheet>
    );
  }

  const isPlanned = productId === slot.plannedProductId;
  return (
    <Sheet
      {...sheetProps}
      footer={
        <>
          <Button
            label={isPlanned && !swapLine ? 'Not now' : 'Cancel'}
            variant="neutral"
            isFlexible
            onPress={onClose}
          />
          <Button
            label={isLoad ? 'Load slot' : 'Save swap'}
            isFlexible
            onPress={() => applyEdit(draft => swapProduct(draft, slot, {productId, removed}))}
          />
        </>
      }>
      <SelectField
        label="New product"
        value={getProductName(productsById, productId)}
        placeholder="Choose a product"
        hint={isPlanned ? 'Your manager planned this swap.' : undefined}
        onPress={() => setProductId(null)}
      />
      {line && line.counted > 0 && (
        <OldStockFields line={line} removed={removed} onChange={setRemoved} />
      )}
      {swapLine && (
        <TextButton
          icon="arrow-undo-outline"
          label={isLoad ? 'Leave slot empty' : 'Undo swap'}
          onPress={() => applyEdit(draft => cancelSwap(draft, slot))}
        />
      )}
    </Sheet>
  );
}
