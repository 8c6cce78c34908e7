import {createSelector} from '@reduxjs/toolkit';

import {getRemainingKitStock} from '../../domain/kitStock';
import {isPendingStop} from '../../domain/kitStops';
import {inheritStockLimits} from '../../domain/visitDraftFills';
import {countFilledUnits} from '../../domain/visitLines';
import type {Kit, KitStop, Machine, Product} from '../../services/generatedApi';
import type {RootState} from '../../store';
import {sumBy} from '../../utils/numbers';
import type {LocalVisit} from '../localEntries/entryTypes';
import {selectMachinesById, selectProducts} from '../snapshot/snapshotSelectors';
import {selectLocalVisits} from '../uploads/uploadSelectors';

export interface FinishedStop extends KitStop {
  kitId: string;
  /** Undefined once the machine has left the route, unless this phone made the visit. */
  machine: Machine | undefined;
  /** Undefined if another phone made the visit. */
  visit: LocalVisit | undefined;
}

export interface KitProgress {
  finishedStops: FinishedStop[];
  filledUnitCount: number;
  /** What the kits still hold, by product name. */
  remainingStock: {product: Product; qty: number}[];
}

function getFinishedStops(
  kit: Kit,
  visits: readonly LocalVisit[],
  machinesById: Record<string, Machine>,
): FinishedStop[] {
  const latestVisits = new Map(visits.map(visit => [`${visit.kind}/${visit.machineId}`, visit]));
  return kit.stops
    .filter(stop => !isPendingStop(stop))
    .map(stop => {
      const kind = stop.outcome === 'completed' ? 'service' : 'skipped';
      const visit = latestVisits.get(`${kind}/${stop.machineId}`);
      const machine = machinesById[stop.machineId] ?? visit?.machine;
      return {...stop, kitId: kit.id, machine, visit};
    });
}

/** The driver's "None left" overrides the calculated stock. */
function getUnusedStock(kit: Kit, visits: readonly LocalVisit[]): Map<string, number> {
  const limits = inheritStockLimits(visits);
  const stock = [...getRemainingKitStock(kit, visits)];
  return new Map(stock.filter(([productId]) => limits[productId] !== 0));
}

/** The combined progress of `kits`. Pass a memoized array. */
export const selectKitProgress = createSelector(
  [
    (_state: RootState, kits: readonly Kit[]) => kits,
    (state: RootState) => selectLocalVisits(state),
    (state: RootState) => selectMachinesById(state),
    (state: RootState) => selectProducts(state),
  ],
  (kits, localVisits, machinesById, products): KitProgress => {
    const entries = kits.map(kit => ({
      kit,
      visits: localVisits.filter(visit => visit.kitId === kit.id),
    }));
    const stocks = entries.map(({kit, visits}) => getUnusedStock(kit, visits));
    return {
      finishedStops: entries.flatMap(({kit, visits}) =>
        getFinishedStops(kit, visits, machinesById),
      ),
      filledUnitCount: sumBy(entries, ({visits}) => sumBy(visits, countFilledUnits)),
      remainingStock: products
        .map(product => ({product, qty: sumBy(stocks, stock => stock.get(product.id) ?? 0)}))
        .filter(({qty}) => qty > 0),
    };
  },
);
