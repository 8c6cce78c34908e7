import type {
  Kit,
  RouteDetail,
  RouteSummary,
  StopOutcome,
  SyncChanges,
} from '../../src/services/generatedApi';
import {buildKit, buildMachine, buildProduct, buildRoute, buildSlot, TEST_TIME} from './records';

/** `outcomes[0]` belongs to machine-1, and so on. */
export function buildKitWithOutcomes(outcomes: StopOutcome[], fields: Partial<Kit> = {}): Kit {
  const stops = outcomes.map((outcome, index) => ({machineId: `machine-${index + 1}`, outcome}));
  return buildKit({stops, ...fields});
}

const ROUTE_MACHINES = [
  buildMachine({lastVisitAt: TEST_TIME, slots: [buildSlot({level: 3})]}),
  buildMachine({
    id: 'machine-2',
    name: 'Gym entrance',
    locationText: 'Northside',
    slots: [
      buildSlot({id: 'slot-2', machineId: 'machine-2', level: 5}),
      buildSlot({
        id: 'slot-3',
        machineId: 'machine-2',
        code: 'A2',
        productId: 'product-2',
        level: 0,
      }),
    ],
  }),
  buildMachine({
    id: 'machine-3',
    name: 'Clinic hall',
    locationText: 'Harbor Clinic',
    lastVisitAt: TEST_TIME,
    slots: [buildSlot({id: 'slot-4', machineId: 'machine-3', level: 9})],
  }),
];
const MACHINE_IDS = ROUTE_MACHINES.map(machine => machine.id);

/**
 * The Downtown route: Library lobby (low, needs 7 cola), Gym entrance (empty and overdue, needs
 * 5 cola and 10 water) and Clinic hall (no service due, has room for 1 cola).
 */
export function buildRouteData(fields: Partial<SyncChanges> = {}): Partial<SyncChanges> {
  return {
    products: [buildProduct({caseSize: 10}), buildProduct({id: 'product-2', name: 'Spring water'})],
    routes: [buildRoute({machineIds: MACHINE_IDS})],
    machines: ROUTE_MACHINES,
    ...fields,
  };
}

export function buildRouteSummary(fields: Partial<RouteSummary> = {}): RouteSummary {
  const route = buildRoute({machineIds: MACHINE_IDS});
  return {...route, driverName: 'Diego Alvarez', machineCount: 3, progress: null, ...fields};
}

export function buildRouteDetail(fields: Partial<RouteDetail> = {}): RouteDetail {
  return {...buildRouteSummary(), machines: ROUTE_MACHINES, isInProgress: false, ...fields};
}
