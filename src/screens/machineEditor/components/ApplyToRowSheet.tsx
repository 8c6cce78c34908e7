import type {ReactElement} from 'react';

import {IconTile} from '../../../components/IconTile';
import {ListGroup} from '../../../components/ListGroup';
import {ListRow} from '../../../components/ListRow';
import {Sheet} from '../../../components/Sheet';
import {applyToRow, getQuantities, getRowSlots, type SlotDraft} from '../../../domain/slotDrafts';
import {selectProductsById} from '../../../features/snapshot/snapshotSelectors';
import {useAppSelector} from '../../../hooks/useStore';
import {formatCount} from '../../../utils/formatNumbers';
import type {SlotEditor} from '../useSlotEditor';

interface ApplyToRowSheetProps {
  editor: SlotEditor;
  slot: SlotDraft;
  onClose: () => void;
}

export function ApplyToRowSheet({editor, slot, onClose}: ApplyToRowSheetProps): ReactElement {
  const {slots} = editor;
  const product = useAppSelector(selectProductsById)[slot.productId ?? ''];
  const rowSlots = getRowSlots(slots, slot);
  const {capacity, par, level} = getQuantities(slot);
  const openingLevel = slot.original ? '' : `, ${level} in it now`;

  function applySlot(includesProduct: boolean): void {
    const nextRowSlot = slots.slice(slots.indexOf(slot)).find(next => !rowSlots.includes(next));
    editor.setSlots(
      applyToRow(slots, slot, {includesProduct}),
      includesProduct ? nextRowSlot : slot,
    );
    onClose();
  }

  return (
    <Sheet
      title={`Apply ${slot.code} to its row`}
      subtitle={`The row has ${formatCount(rowSlots.length, 'slot')}.`}
      onClose={onClose}>
      <ListGroup>
        {product && (
          <ListRow
            title="Product and numbers"
            subtitle={`${product.name} in every slot`}
            leading={<IconTile icon="fast-food-outline" />}
            onPress={() => applySlot(true)}
          />
        )}
        <ListRow
          title="Numbers only"
          subtitle={`Capacity ${capacity}, par ${par}${openingLevel}`}
          leading={<IconTile icon="options-outline" />}
          onPress={() => applySlot(false)}
        />
      </ListGroup>
    </Sheet>
  );
}
