import type {Product, Slot} from '../services/generatedApi';
import {matchesSearch} from '../utils/search';
import type {VisitDraft} from './visitDraft';
import {getOriginalProductId} from './visitDraftEdits';
import {getKitUnitsLeft} from './visitDraftFills';

export interface SwapOption {
  product: Product;
  isPlanned: boolean;
  kitUnits: number;
}

/** The products that can replace the slot's: the planned one, those in the kit, then the rest. */
export function getSwapOptions(
  draft: VisitDraft,
  slot: Slot,
  products: readonly Product[],
  search: string,
): SwapOption[] {
  const originalProductId = getOriginalProductId(slot, draft.linesBySlotId[slot.id]);
  return products
    .filter(product => !product.archived && product.id !== originalProductId)
    .filter(product => matchesSearch(`${product.name} ${product.barcode ?? ''}`, search))
    .map(product => ({
      product,
      isPlanned: product.id === slot.plannedProductId,
      kitUnits: getKitUnitsLeft(draft, product.id),
    }))
    .sort(
      (first, second) =>
        Number(second.isPlanned) - Number(first.isPlanned) ||
        Math.sign(second.kitUnits) - Math.sign(first.kitUnits),
    );
}
