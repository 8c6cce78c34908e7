import type {Kit} from '../services/generatedApi';

interface VisitFills {
  lines: readonly {productId: string; filled: number}[];
}

/**
 * The units that the kit still holds after `visits`, by product id and never below 0. A product
 * that was not loaded has no entry. Units removed from a machine do not return to the kit.
 */
export function getRemainingKitStock(kit: Kit, visits: readonly VisitFills[]): Map<string, number> {
  const stock = new Map(kit.lines.map(line => [line.productId, line.qty]));
  for (const {productId, filled} of visits.flatMap(visit => visit.lines)) {
    const units = stock.get(productId);
    if (units !== undefined) {
      stock.set(productId, Math.max(units - filled, 0));
    }
  }
  return stock;
}
