/** Builders of API records for Jest tests. Every default is fixed, so tests can state literals. */
import type {
  Kit,
  KitLine,
  Machine,
  MachineSummary,
  Member,
  Organization,
  Product,
  Route,
  Slot,
  SyncChanges,
} from '../../src/services/generatedApi';

/** Monday, January 11, 2027, 09:41 in New York. */
export const TEST_TIME = '2027-01-11T14:41:00Z';

export function buildOrganization(fields: Partial<Organization> = {}): Organization {
  return {
    id: 'organization-1',
    name: 'Harbor Vending',
    currency: 'USD',
    timeZone: 'America/New_York',
    restockThresholdPct: 40,
    createdAt: '2026-01-01T12:00:00Z',
    ...fields,
  };
}

export function buildMember(fields: Partial<Member> = {}): Member {
  return {
    uid: 'member-1',
    orgId: 'organization-1',
    email: 'diego@example.com',
    displayName: 'Diego Alvarez',
    role: 'driver',
    notifyPrefs: {overdue: true, emptySlot: true, routeSkipped: true, visitCompleted: true},
    active: true,
    ...fields,
  };
}

export function buildProduct(fields: Partial<Product> = {}): Product {
  return {
    id: 'product-1',
    orgId: 'organization-1',
    name: 'Cola 330 ml',
    barcode: null,
    price: '2.00',
    caseSize: null,
    archived: false,
    ...fields,
  };
}

export function buildSlot(fields: Partial<Slot> = {}): Slot {
  return {
    id: 'slot-1',
    machineId: 'machine-1',
    code: 'A1',
    productId: 'product-1',
    plannedProductId: null,
    capacity: 10,
    par: 10,
    level: 8,
    levelAt: TEST_TIME,
    avgDailyUnits: 0,
    isRateMeasured: true,
    hasVisits: true,
    archived: false,
    ...fields,
  };
}

export function buildMachine(fields: Partial<Machine> = {}): Machine {
  return {
    id: 'machine-1',
    orgId: 'organization-1',
    name: 'Library lobby',
    locationText: 'Main Library',
    accessNotes: '',
    lat: null,
    lng: null,
    warehouseId: 'warehouse-1',
    serviceIntervalDays: 7,
    lastVisitAt: null,
    archived: false,
    slots: [buildSlot()],
    ...fields,
  };
}

export function buildMachineSummary(fields: Partial<MachineSummary> = {}): MachineSummary {
  return {
    id: 'machine-1',
    name: 'Library lobby',
    locationText: 'Main Library',
    warehouseId: 'warehouse-1',
    serviceIntervalDays: 7,
    lastVisitAt: null,
    archived: false,
    slotCount: 1,
    fillPct: 80,
    unitsToFill: 2,
    reasons: ['overdue'],
    ...fields,
  };
}

export function buildRoute(fields: Partial<Route> = {}): Route {
  return {
    id: 'route-1',
    orgId: 'organization-1',
    name: 'Downtown',
    driverUid: 'member-1',
    weekdays: [1, 2, 3, 4, 5, 6, 7],
    machineIds: ['machine-1'],
    archived: false,
    ...fields,
  };
}

export function buildKitLine(fields: Partial<KitLine> = {}): KitLine {
  return {productId: 'product-1', qty: 10, neededQty: fields.qty ?? 10, picked: true, ...fields};
}

export function buildKit(fields: Partial<Kit> = {}): Kit {
  return {
    id: 'kit-1',
    routeId: 'route-1',
    driverUid: 'member-1',
    date: '2027-01-11',
    status: 'locked',
    revision: 1,
    addedMachineIds: [],
    excludedMachineIds: [],
    stops: [{machineId: 'machine-1', outcome: 'pending'}],
    lines: [buildKitLine()],
    ...fields,
  };
}

export function buildSyncChanges(fields: Partial<SyncChanges> = {}): SyncChanges {
  return {
    cursor: 1,
    isFullSync: true,
    organization: buildOrganization(),
    member: buildMember(),
    products: [buildProduct()],
    warehouses: [
      {id: 'warehouse-1', orgId: 'organization-1', name: 'Main warehouse', archived: false},
    ],
    routes: [buildRoute()],
    machines: [buildMachine()],
    kits: [],
    ...fields,
  };
}
