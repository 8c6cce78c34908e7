import {shallowEqual} from 'react-redux';
import {z} from 'zod';

import {nameSchema} from '../../domain/nameSchema';
import type {
  PatchedRouteUpdateRequest,
  RouteDetail,
  RouteInputRequest,
} from '../../services/generatedApi';

const MAX_ROUTE_MACHINES = 500;

export const routeSchema = z.object({
  name: nameSchema,
  driver: z.object({uid: z.string(), displayName: z.string()}).nullable(),
  weekdays: z.array(z.number()),
  machines: z
    .array(
      z.object({id: z.string(), name: z.string(), locationText: z.string(), archived: z.boolean()}),
    )
    .max(MAX_ROUTE_MACHINES, `A route holds up to ${MAX_ROUTE_MACHINES} machines.`),
});

export type RouteFormValues = z.infer<typeof routeSchema>;
export type RouteDriver = RouteFormValues['driver'];

/** Runs every day, so that a first route shows on Today at once. */
export function getNewRouteValues(driver: RouteDriver): RouteFormValues {
  return {name: '', driver, weekdays: [1, 2, 3, 4, 5, 6, 7], machines: []};
}

export function getRouteValues(route: RouteDetail): RouteFormValues {
  const {name, driverUid, driverName, weekdays, machines} = route;
  const driver = driverUid && driverName ? {uid: driverUid, displayName: driverName} : null;
  return {name, driver, weekdays, machines};
}

export function getRouteInput(values: RouteFormValues): RouteInputRequest {
  return {
    name: values.name,
    driverUid: values.driver?.uid ?? null,
    weekdays: values.weekdays,
    machineIds: values.machines.map(machine => machine.id),
  };
}

/** Leaves out what was not edited, so that a save keeps another manager's change to it. */
export function getRouteChanges(
  initialValues: RouteFormValues,
  values: RouteFormValues,
): PatchedRouteUpdateRequest {
  const initialInput: Record<string, unknown> = getRouteInput(initialValues);
  return Object.fromEntries(
    Object.entries(getRouteInput(values)).filter(
      ([key, value]) => !shallowEqual(value, initialInput[key]),
    ),
  );
}
