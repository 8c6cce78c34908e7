import type {Kit, KitStop, StopOutcome} from '../services/generatedApi';
import type {MachineWithStatus} from './kitPlan';

interface VisitOfMachine {
  machineId: string;
  kind: 'service' | 'leveling' | 'skipped';
}

export function isPendingStop(stop: KitStop): boolean {
  return stop.outcome === 'pending';
}

/** The first pending stop after `afterMachineId`, or else the first pending stop of the kit. */
export function getNextStop(kit: Kit, afterMachineId?: string): KitStop | undefined {
  const index = kit.stops.findIndex(stop => stop.machineId === afterMachineId);
  return kit.stops.slice(index + 1).find(isPendingStop) ?? kit.stops.find(isPendingStop);
}

/**
 * Records the visit as its stop's outcome, and finishes the kit with its last stop. Returns `kit`
 * itself if nothing changes: a leveling visit, a draft, another machine or a completed stop.
 */
export function applyVisitToKit(kit: Kit, visit: VisitOfMachine): Kit {
  const visitedStop = kit.stops.find(stop => stop.machineId === visit.machineId);
  if (
    kit.status === 'draft' ||
    visit.kind === 'leveling' ||
    !visitedStop ||
    visitedStop.outcome === 'completed'
  ) {
    return kit;
  }
  const outcome: StopOutcome = visit.kind === 'service' ? 'completed' : 'skipped';
  const stops = kit.stops.map(stop => (stop === visitedStop ? {...stop, outcome} : stop));
  return {...kit, stops, status: stops.some(isPendingStop) ? kit.status : 'done'};
}

/** Drops the pending stops whose machine is not in `machineIds`, the route's active machines. */
export function dropStopsOffRoute(kit: Kit, machineIds: ReadonlySet<string>): Kit {
  const stops = kit.stops.filter(stop => !isPendingStop(stop) || machineIds.has(stop.machineId));
  return stops.length === kit.stops.length ? kit : {...kit, stops};
}

export function appendStop(kit: Kit, machineId: string): Kit {
  if (kit.stops.some(stop => stop.machineId === machineId)) {
    return kit;
  }
  return {...kit, stops: [...kit.stops, {machineId, outcome: 'pending'}]};
}

export interface NumberedStop extends MachineWithStatus {
  /** Counts from 1 among all stops of the kit. */
  stopNumber: number;
}

export function getPendingStops(
  kit: Pick<Kit, 'stops'>,
  routeMachines: readonly MachineWithStatus[],
): NumberedStop[] {
  const machinesById = new Map(routeMachines.map(entry => [entry.machine.id, entry]));
  return kit.stops.flatMap((stop, index) => {
    const entry = machinesById.get(stop.machineId);
    return entry && isPendingStop(stop) ? {...entry, stopNumber: index + 1} : [];
  });
}
