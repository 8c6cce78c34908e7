import type {DraftLine} from '../../../domain/visitDraft';
import {getOriginalProductId} from '../../../domain/visitDraftEdits';
import {selectProductsById} from '../../../features/snapshot/snapshotSelectors';
import type {DraftEditor} from '../../../features/visits/useDraftEditor';
import {getProductName} from '../../../features/visits/visitMessages';
import {useAppSelector} from '../../../hooks/useStore';
import type {Slot} from '../../../services/generatedApi';

export interface SlotSheetProps {
  editor: DraftEditor;
  slot: Slot;
  onClose: () => void;
}

/** Describes what the driver found in the slot. */
export function useSlotSubtitle(slot: Slot, line: DraftLine | undefined): string {
  const productsById = useAppSelector(selectProductsById);
  const productId = getOriginalProductId(slot, line);
  const detail = productId && line ? `${line.counted} counted` : `holds ${slot.capacity}`;
  return `${getProductName(productsById, productId)} · ${detail}`;
}
