import {createRange} from '../../src/utils/numbers';
import type {Account, Business, SlotOptions} from '../client/Business';
import {getTimestampDaysAgo} from '../client/visits';
import {DRINKS, type ProductRow, SNACKS} from './catalog';
import {type DemoStop, HISTORY_DAYS} from './history';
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

interface DemoRoute {
  name: string;
  driver: Account;
  sites: SiteRow[];
}

/** Creates a daily route with its machines. */
export async function createRoute(
  business: Business,
  catalog: Catalog,
  {name, driver, sites}: DemoRoute,
): Promise<DemoStop[]> {
  const products = [...catalog.drinks, ...catalog.snacks];
  const stops: DemoStop[] = [];
  for (const [stopIndex, site] of sites.entries()) {
    const [machineName, locationText, assortment, traffic, daysSinceLastVisit, accessNotes] = site;
    const slots = buildSlots(
      catalog,
      assortment,
      getTimestampDaysAgo(HISTORY_DAYS + daysSinceLastVisit),
    );
    const machine = await business.addMachine({
      name: machineName,
      locationText,
      accessNotes,
      slots,
    });
    const dailyUnitsByProductId = new Map(
      products.map(({id, dailyUnits}) => [id, dailyUnits * traffic]),
    );
    stops.push({driver, machine, stopIndex, daysSinceLastVisit, dailyUnitsByProductId});
  }
  const machines = stops.map(stop => stop.machine);
  await business.addRoute(driver, machines, {name});
  return stops;
}
