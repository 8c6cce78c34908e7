import {createSelector, weakMapMemoize} from '@reduxjs/toolkit';

import {applyVisitToMachine} from '../../domain/applyVisitToMachine';
import {dropStopsOffRoute} from '../../domain/kitStops';
import type {Membership} from '../../hooks/useMembership';
import type {Kit, Machine, Product} from '../../services/generatedApi';
import type {RootState} from '../../store';
import {indexById, mapValues} from '../../utils/records';
import {createShallowEqualSelector} from '../../utils/selectors';
import type {UploadStatus} from '../localEntries/entryTypes';
import {selectLocalVisits} from '../uploads/uploadSelectors';

function sortByName<Row extends {name: string}>(rowsById: Record<string, Row>): Row[] {
  const collator = new Intl.Collator('en-US');
  return Object.values(rowsById).sort((first, second) => collator.compare(first.name, second.name));
}

/** Compares cursors, because the stored snapshot can be older than the stored entry after a kill. */
function isInSnapshot({syncedCursor}: UploadStatus, cursor: number | null): boolean {
  return syncedCursor !== null && cursor !== null && syncedCursor <= cursor;
}

function selectCursor(state: RootState): number | null {
  return state.snapshot.cursor;
}

export const selectMembership = createSelector(
  [(state: RootState) => state.snapshot.member, (state: RootState) => state.snapshot.organization],
  (member, organization): Membership | null =>
    member && organization && {member, organization, isManager: member.role === 'manager'},
);

export function selectProductsById(state: RootState): Record<string, Product> {
  return state.snapshot.products;
}

/** Includes archived products. */
export const selectProducts = createSelector([selectProductsById], products =>
  sortByName(products),
);

export const selectWarehouses = createSelector(
  [(state: RootState) => state.snapshot.warehouses],
  warehouses => sortByName(warehouses),
);

/** The routes that the member drives. */
export const selectRoutes = createSelector([(state: RootState) => state.snapshot.routes], routes =>
  sortByName(routes),
);

const selectVisitsAheadOfSnapshot = createShallowEqualSelector(
  [selectLocalVisits, selectCursor],
  (visits, cursor) => visits.filter(visit => !isInSnapshot(visit, cursor)),
);

const applyVisitMemoized = weakMapMemoize(applyVisitToMachine);

/** The machines of the member's routes, with this phone's visits laid on top. */
export const selectMachinesById = createSelector(
  [(state: RootState) => state.snapshot.machines, selectVisitsAheadOfSnapshot],
  (snapshotMachines, visits): Record<string, Machine> => {
    if (visits.length === 0) {
      return snapshotMachines;
    }
    const machines = {...snapshotMachines};
    for (const visit of visits) {
      const machine = machines[visit.machineId];
      if (machine) {
        machines[machine.id] = applyVisitMemoized(machine, visit);
      }
    }
    return machines;
  },
);

export function selectMachine(state: RootState, machineId: string): Machine | undefined {
  return selectMachinesById(state)[machineId];
}

/** Lays this phone's visits on top of a machine that is not in the snapshot. */
export function selectMachineWithVisits(state: RootState, machine: Machine): Machine {
  return selectVisitsAheadOfSnapshot(state)
    .filter(visit => visit.machineId === machine.id)
    .reduce((result, visit) => applyVisitMemoized(result, visit), machine);
}

const selectKitsAheadOfSnapshot = createShallowEqualSelector(
  [(state: RootState) => state.localEntries.kits, selectCursor],
  (localKits, cursor) =>
    Object.values(localKits)
      .filter(localKit => !isInSnapshot(localKit, cursor))
      .map(({kit}) => kit),
);

/** The machines that each route still serves. */
const selectActiveMachineIdsByRouteId = createSelector(
  [(state: RootState) => state.snapshot.routes, (state: RootState) => state.snapshot.machines],
  (routes, machines) =>
    mapValues(routes, route => new Set(route.machineIds.filter(id => !machines[id]?.archived))),
);

/** The member's kits, with this phone's edits laid on top and without stops taken off the route. */
const selectKitsById = createShallowEqualSelector(
  [
    (state: RootState) => state.snapshot.kits,
    selectKitsAheadOfSnapshot,
    selectActiveMachineIdsByRouteId,
  ],
  (snapshotKits, localKits, machineIdsByRouteId): Record<string, Kit> =>
    mapValues({...snapshotKits, ...indexById(localKits)}, kit => {
      const machineIds = machineIdsByRouteId[kit.routeId];
      return machineIds ? dropStopsOffRoute(kit, machineIds) : kit;
    }),
);

export const selectKits = createSelector([selectKitsById], kits => Object.values(kits));

export function selectKit(state: RootState, kitId: string): Kit | undefined {
  return selectKitsById(state)[kitId];
}
