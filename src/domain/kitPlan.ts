import type {Kit, Machine} from '../services/generatedApi';
import {buildKitLines, type DemandByProductId, getDemand} from './kitLines';
import type {MachineStatus} from './stock';

export interface MachineWithStatus {
  machine: Machine;
  status: MachineStatus;
}

/** The part of a draft kit that the driver edits. */
export type KitContents = Pick<Kit, 'stops' | 'excludedMachineIds' | 'lines'>;

export const EMPTY_KIT_CONTENTS: KitContents = {stops: [], excludedMachineIds: [], lines: []};

export interface ListedMachine extends MachineWithStatus {
  /** Counts from 1 among the selected machines. Null if the machine is deselected. */
  stopNumber: number | null;
}

export interface KitPlan {
  /** The machines that need service or were added by the driver, in route order. */
  serviceList: ListedMachine[];
  demandByProductId: DemandByProductId;
  contents: KitContents;
}

export function needsService({status}: MachineWithStatus): boolean {
  return status.reasons.length > 0;
}

/** Brings `draft` up to date with the route's machines, keeping the driver's choices. */
export function planKit(
  routeMachines: readonly MachineWithStatus[],
  draft: KitContents = EMPTY_KIT_CONTENTS,
): KitPlan {
  const includedIds = new Set(draft.stops.map(stop => stop.machineId));
  const excludedIds = new Set(draft.excludedMachineIds);
  let stopCount = 0;
  const serviceList = routeMachines
    .filter(entry => needsService(entry) || includedIds.has(entry.machine.id))
    .map(entry => ({...entry, stopNumber: excludedIds.has(entry.machine.id) ? null : ++stopCount}));

  const selectedMachines = serviceList.filter(entry => entry.stopNumber !== null);
  const demandByProductId = getDemand(selectedMachines.map(entry => entry.status));
  return {
    serviceList,
    demandByProductId,
    contents: {
      stops: selectedMachines.map(({machine}) => ({machineId: machine.id, outcome: 'pending'})),
      excludedMachineIds: draft.excludedMachineIds,
      lines: buildKitLines(demandByProductId, draft.lines),
    },
  };
}

export function includeMachines(draft: KitContents, machineIds: readonly string[]): KitContents {
  const includedIds = new Set([...draft.stops.map(stop => stop.machineId), ...machineIds]);
  return {
    ...draft,
    stops: [...includedIds].map(machineId => ({machineId, outcome: 'pending'})),
    excludedMachineIds: draft.excludedMachineIds.filter(id => !includedIds.has(id)),
  };
}

export function excludeMachines(draft: KitContents, machineIds: readonly string[]): KitContents {
  const excludedIds = new Set([...draft.excludedMachineIds, ...machineIds]);
  return {
    ...draft,
    stops: draft.stops.filter(stop => !excludedIds.has(stop.machineId)),
    excludedMachineIds: [...excludedIds],
  };
}
