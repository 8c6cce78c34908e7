import type {Kit, Route} from '../services/generatedApi';
import {getWeekday, type LocalDate} from './dates';

/** In order of precedence: Today opens with the route whose phase comes first. */
const PHASES = ['started', 'drafted', 'scheduled', 'finished', 'unscheduled'] as const;

export type RoutePhase = (typeof PHASES)[number];

/** Where one of the member's routes stands today. */
export interface RouteDay {
  route: Route;
  phase: RoutePhase;
  /** A locked kit of any date, or else today's draft. */
  openKit: Kit | undefined;
  finishedKits: Kit[];
}

export function getRouteDay(route: Route, kits: readonly Kit[], today: LocalDate): RouteDay {
  const routeKits = kits.filter(kit => kit.routeId === route.id);
  const todaysKits = routeKits.filter(kit => kit.date === today);
  const day = {
    route,
    openKit:
      routeKits.find(kit => kit.status === 'locked') ??
      todaysKits.find(kit => kit.status === 'draft'),
    finishedKits: todaysKits.filter(kit => kit.status === 'done'),
  };
  return {...day, phase: getPhase(day, today)};
}

export function isScheduledOn(route: Pick<Route, 'weekdays'>, date: LocalDate): boolean {
  return route.weekdays.includes(getWeekday(date));
}

function getPhase(
  {route, openKit, finishedKits}: Omit<RouteDay, 'phase'>,
  today: LocalDate,
): RoutePhase {
  if (openKit?.status === 'locked') {
    return 'started';
  }
  if (openKit && openKit.stops.length > 0) {
    return 'drafted';
  }
  if (finishedKits.length > 0) {
    return 'finished';
  }
  return isScheduledOn(route, today) ? 'scheduled' : 'unscheduled';
}

export function sortByPrecedence(days: readonly RouteDay[]): RouteDay[] {
  return [...days].sort((a, b) => PHASES.indexOf(a.phase) - PHASES.indexOf(b.phase));
}

export function getDefaultRouteDay(days: readonly RouteDay[]): RouteDay | undefined {
  return sortByPrecedence(days).find(day => day.phase !== 'unscheduled');
}
