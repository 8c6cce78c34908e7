import {createSelector, weakMapMemoize} from '@reduxjs/toolkit';

import type {LocalDate} from '../../domain/dates';
import {type MachineWithStatus, planKit} from '../../domain/kitPlan';
import {getRouteDay, type RouteDay} from '../../domain/routeDays';
import {getMachineStatus, type StockSettings} from '../../domain/stock';
import type {Kit, Machine, Route} from '../../services/generatedApi';
import type {RootState} from '../../store';
import {
  selectKits,
  selectMachinesById,
  selectMembership,
  selectRoutes,
} from '../snapshot/snapshotSelectors';

/**
 * Memoized per machine object, so a visit recalculates one machine and not the whole route.
 * `machine` comes last, because every argument but the last allocates a map per value.
 */
const attachStatus = weakMapMemoize(
  (settings: StockSettings, today: LocalDate, machine: Machine): MachineWithStatus => ({
    machine,
    status: getMachineStatus(machine, settings, today),
  }),
);

export const selectRouteDays = createSelector(
  [selectRoutes, selectKits, (_state: RootState, today: LocalDate) => today],
  (routes, kits, today) => routes.map(route => getRouteDay(route, kits, today)),
);

export function selectRoute(state: RootState, routeId: string): Route | undefined {
  return selectRoutes(state).find(route => route.id === routeId);
}

/** The route's active machines, in route order. */
export const selectRouteMachines = createSelector(
  [
    selectRoute,
    (state: RootState) => selectMachinesById(state),
    (state: RootState) => selectMembership(state)?.organization,
    (_state: RootState, _routeId: string, today: LocalDate) => today,
  ],
  (route, machinesById, organization, today): MachineWithStatus[] => {
    if (!route || !organization) {
      return [];
    }
    return route.machineIds.flatMap(machineId => {
      const machine = machinesById[machineId];
      return machine && !machine.archived ? attachStatus(organization, today, machine) : [];
    });
  },
);

/** The route's service list and pick list, with the driver's choices from `draft`. */
export const selectKitPlan = createSelector(
  [
    (state: RootState, routeId: string, today: LocalDate) =>
      selectRouteMachines(state, routeId, today),
    (_state: RootState, _routeId: string, _today: LocalDate, draft: Kit | undefined) => draft,
  ],
  planKit,
);

/** The ids of the machines that are stops of the route's kit on the road, or of its next kit. */
export const selectStopMachineIds = createSelector(
  [
    (state: RootState, {route, phase, openKit}: RouteDay, today: LocalDate) => {
      if (phase === 'started' || phase === 'finished') {
        return openKit?.stops;
      }
      return selectKitPlan(state, route.id, today, openKit).contents.stops;
    },
  ],
  stops => new Set(stops?.map(stop => stop.machineId)),
);
