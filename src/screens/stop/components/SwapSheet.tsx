import {type ReactElement, useState} from 'react';

import {FormSheet} from '../../../components/FormSheet';
import {ListGroup} from '../../../components/ListGroup';
import {Notice} from '../../../components/Notice';
import {SelectField} from '../../../components/SelectField';
import {SwitchRow} from '../../../components/SwitchRow';
import {TextButton} from '../../../components/TextButton';
import {cancelSwap, getOriginalProductId, swapProduct} from '../../../domain/visitDraftEdits';
import {selectProductsById} from '../../../features/snapshot/snapshotSelectors';
import {getProductName} from '../../../features/visits/visitMessages';
import {useAppSelector} from '../../../hooks/useStore';
import {type SlotSheetProps, useSlotSubtitle} from './slotSheet';
import {SwapProductPicker} from './SwapProductPicker';
import {UnitsRemovedRow} from './UnitsRemovedRow';

/** Swaps a counted slot's product, or loads a slot that has none. */
export function SwapSheet({
  editor: {draft, editDraft},
  slot,
  onClose,
}: SlotSheetProps): ReactElement {
  const productsById = useAppSelector(selectProductsById);
  const line = draft.linesBySlotId[slot.id];
  const counted = line?.counted ?? 0;
  const isLoad = getOriginalProductId(slot, line) === null;
  const subtitle = useSlotSubtitle(slot, line);
  const initialProductId = line?.isSwap ? line.productId : slot.plannedProductId;
  const [productId, setProductId] = useState(initialProductId);
  const [isStockRemoved, setIsStockRemoved] = useState(!line?.isSwap || line.removed > 0);
  const [removedUnits, setRemovedUnits] = useState((line?.isSwap && line.removed) || counted);
  // Expired or damaged units stay removed, even if the rest of the old stock stays in.
  const wasteUnits = line?.removalReason ? line.removed : 0;
  const removed = isStockRemoved ? removedUnits : wasteUnits;

  function saveSwap(): void {
    if (productId) {
      editDraft(current => swapProduct(current, slot, {productId, removed}));
      onClose();
    }
  }

  function undoSwap(): void {
    editDraft(current => cancelSwap(current, slot));
    onClose();
  }

  return (
    <FormSheet
      isFullHeight={productId === null}
      title={`${isLoad ? 'Load' : 'Swap'} ${slot.code}`}
      subtitle={subtitle}
      isDirty={productId !== null && productId !== initialProductId}
      submit={{
        label: isLoad ? 'Load slot' : 'Save swap',
        isDisabled: !productId,
        onPress: saveSwap,
      }}
      onClose={onClose}>
      {productId === null ? (
        <SwapProductPicker draft={draft} slot={slot} onSelect={setProductId} />
      ) : (
        <>
          <SelectField
            label="New product"
            value={getProductName(productsById, productId)}
            placeholder="Choose a product"
            hint={
              productId === slot.plannedProductId ? 'Your manager planned this swap.' : undefined
            }
            onPress={() => setProductId(null)}
          />
          {counted > 0 && (
            <ListGroup>
              <SwitchRow
                title="Old stock removed"
                value={isStockRemoved}
                onChange={setIsStockRemoved}
              />
              {isStockRemoved && (
                <UnitsRemovedRow value={removedUnits} max={counted} onChange={setRemovedUnits} />
              )}
            </ListGroup>
          )}
          {removed < counted && (
            <Notice
              tone="warning"
              message={`The ${counted - removed} left in the slot will count as the new product.`}
            />
          )}
          {line?.isSwap && (
            <TextButton
              icon="arrow-undo-outline"
              label={isLoad ? 'Leave slot empty' : 'Undo swap'}
              onPress={undoSwap}
            />
          )}
        </>
      )}
    </FormSheet>
  );
}
