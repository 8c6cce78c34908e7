import type {KitLine, Product, Slot} from '../services/generatedApi';
import {clampNumber, sumBy} from '../utils/numbers';
import type {MachineStatus, SlotStatus} from './stock';

export const MAX_KIT_LINE_QTY = 999_999;

/** Spares cover the sale of this share of the stock in a slot that has no sales history. */
const SPARE_RATIO = 0.5;

interface ProductDemand {
  neededQty: number;
  spareQty: number;
}

export type DemandByProductId = ReadonlyMap<string, ProductDemand>;

export type LineEdit = (line: KitLine) => KitLine;

export function getProductIdToLoad(slot: Slot): string | null {
  return slot.plannedProductId ?? slot.productId;
}

/** A slot without a measured rate is estimated to have sold nothing, so it may need more. */
export function getSpareQty({slot, estimatedLevel}: SlotStatus): number {
  const needsSpares = !slot.isRateMeasured && slot.plannedProductId === null;
  return needsSpares ? Math.ceil(estimatedLevel * SPARE_RATIO) : 0;
}

/** What fills the machines to capacity. A planned swap needs a full slot of its new product. */
export function getDemand(statuses: readonly MachineStatus[]): DemandByProductId {
  const demandByProductId = new Map<string, ProductDemand>();
  for (const status of statuses) {
    for (const slotStatus of status.slots) {
      const productId = getProductIdToLoad(slotStatus.slot);
      const spareQty = getSpareQty(slotStatus);
      if (productId !== null && slotStatus.unitsToFill + spareQty > 0) {
        let demand = demandByProductId.get(productId);
        if (!demand) {
          demand = {neededQty: 0, spareQty: 0};
          demandByProductId.set(productId, demand);
        }
        demand.neededQty += slotStatus.unitsToFill;
        demand.spareQty += spareQty;
      }
    }
  }
  return demandByProductId;
}

/** The pick list for a demand. Keeps the driver's ticks and adjustments from `previousLines`. */
export function buildKitLines(
  demandByProductId: DemandByProductId,
  previousLines: readonly KitLine[] = [],
): KitLine[] {
  const previousByProductId = new Map(previousLines.map(line => [line.productId, line]));
  return [...demandByProductId].map(([productId, {neededQty}]) => {
    const line = previousByProductId.get(productId);
    return line
      ? updateNeededQty(line, neededQty)
      : {productId, qty: neededQty, neededQty, picked: false};
  });
}

function updateNeededQty(line: KitLine, neededQty: number): KitLine {
  if (neededQty === line.neededQty) {
    return line;
  }
  const qty = clampNumber(line.qty + neededQty - line.neededQty, 0, MAX_KIT_LINE_QTY);
  return {...line, qty, neededQty, picked: line.picked && qty <= line.qty};
}

/** The spares that `line` still lacks. Units that the driver added by hand count as spares. */
export function getMissingSpareQty(line: KitLine, demandByProductId: DemandByProductId): number {
  const spareQty = demandByProductId.get(line.productId)?.spareQty ?? 0;
  // A driver who lowered a quantity has usually run out of that product.
  return line.qty < line.neededQty ? 0 : Math.max(line.neededQty + spareQty - line.qty, 0);
}

export function addSpares(line: KitLine, demandByProductId: DemandByProductId): KitLine {
  const missingQty = getMissingSpareQty(line, demandByProductId);
  return missingQty === 0 ? line : {...line, qty: line.qty + missingQty, picked: false};
}

export function markPicked(line: KitLine): KitLine {
  return {...line, picked: true};
}

export function clearUnpickedQty(line: KitLine): KitLine {
  return line.picked ? line : {...line, qty: 0};
}

/** Pairs each line with its product, in the order of `products`. */
export function joinProducts(
  lines: readonly KitLine[],
  products: readonly Product[],
): {line: KitLine; product: Product}[] {
  const linesByProductId = new Map(lines.map(line => [line.productId, line]));
  return products.flatMap(product => {
    const line = linesByProductId.get(product.id);
    return line ? {line, product} : [];
  });
}

export interface KitTotals {
  unitCount: number;
  /** Excludes lines whose quantity is 0. */
  productCount: number;
  pickedCount: number;
}

export function getKitTotals(lines: readonly KitLine[]): KitTotals {
  const loadedLines = lines.filter(line => line.qty > 0);
  return {
    unitCount: sumBy(loadedLines, line => line.qty),
    productCount: loadedLines.length,
    pickedCount: loadedLines.filter(line => line.picked).length,
  };
}
