import type {Machine} from '../../src/services/generatedApi';
import {createRange} from '../../src/utils/numbers';
import type {Account, Business, SlotOptions} from '../client/Business';
import {getTimestampDaysAgo} from '../client/visits';
import {DRINKS, type ProductRow, SNACKS} from './catalog';
import {HISTORY_DAYS, uploadHistory} from './history';
import type {Assortment, SiteRow} from './sites';

const COLUMN_COUNT = 6;
const CAPACITY = 10;
const SHELVES: Record<Assortment, (keyof Catalog)[]> = {
  drinks: ['drinks', 'drinks', 'drinks'],
  snacks: ['snacks', 'snacks', 'snacks', 'snacks'],
  mixed: ['drinks', 'snacks', 'snacks', 'snacks'],
};

interface DemoProduct {
  id: string;
  dailyUnits: number;
}

export type Catalog = Record<'drinks' | 'snacks', DemoProduct[]>;

export async function createCatalog(business: Business): Promise<Catalog> {
  async function createProduct([
    name,
    price,
    cost,
    caseSize,
    dailyUnits,
  ]: ProductRow): Promise<DemoProduct> {
    const {id} = await business.addProduct({name, price, cost, caseSize});
    return {id, dailyUnits};
  }
  return {
    drinks: await Promise.all(DRINKS.map(createProduct)),
    snacks: await Promise.all(SNACKS.map(createProduct)),
  };
}

function buildSlots(catalog: Catalog, assortment: Assortment, levelAt: string): SlotOptions[] {
  const nextIndex = {drinks: 0, snacks: 0};
  return SHELVES[assortment].flatMap((category, shelfIndex) =>
    createRange(COLUMN_COUNT).map(columnIndex => {
      const products = catalog[category];
      return {
        code: `${'ABCD'[shelfIndex]}${columnIndex + 1}`,
        productId: products[nextIndex[category]++ % products.length]?.id ?? null,
        capacity: CAPACITY,
        level: CAPACITY,
        levelAt,
      };
    }),
  );
}

/** The first stops were served a week ago and are due; the rest spread over the days since. */
function getDaysSinceLastVisit(stopIndex: number, dueStopCount: number): number {
  return stopIndex < dueStopCount ? 7 : 1 + ((stopIndex - dueStopCount) % 6);
}

export interface DemoRoute {
  name: string;
  driver: Account;
  sites: SiteRow[];
  dueStopCount: number;
}

/** Creates a daily route with its machines and their history. */
export async function createRoute(
  business: Business,
  catalog: Catalog,
  route: DemoRoute,
): Promise<void> {
  const products = [...catalog.drinks, ...catalog.snacks];
  const stops: {machine: Machine; traffic: number; daysSinceLastVisit: number}[] = [];
  for (const [
    stopIndex,
    [name, locationText, assortment, traffic, accessNotes],
  ] of route.sites.entries()) {
    const daysSinceLastVisit = getDaysSinceLastVisit(stopIndex, route.dueStopCount);
    const slots = buildSlots(
      catalog,
      assortment,
      getTimestampDaysAgo(HISTORY_DAYS + daysSinceLastVisit),
    );
    const machine = await business.addMachine({name, locationText, accessNotes, slots});
    stops.push({machine, traffic, daysSinceLastVisit});
  }
  await business.addRoute(
    route.driver,
    stops.map(stop => stop.machine),
    {name: route.name},
  );

  for (const [stopIndex, {traffic, ...stop}] of stops.entries()) {
    await uploadHistory({
      ...stop,
      stopIndex,
      driver: route.driver,
      getDailyUnits: productId =>
        (products.find(({id}) => id === productId)?.dailyUnits ?? 0) * traffic,
    });
  }
}
