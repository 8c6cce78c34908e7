import type {Kit, Machine} from '../services/generatedApi';
import {buildKitLines, type DemandByProductId, getDemand} from './kitLines';
import type {MachineStatus} from './stock';

export interface MachineWithStatus {
  machine: Machine;
  status: MachineStatus;
}

/** The driver's choices in a draft kit, and the `stops` that follow from them. */
export type KitContents = Pick<Kit, 'stops' | 'addedMachineIds' | 'excludedMachineIds' | 'lines'>;

const EMPTY_KIT_CONTENTS: KitContents = {
  stops: [],
  addedMachineIds: [],
  excludedMachineIds: [],
  lines: [],
};

interface ListedMachine extends MachineWithStatus {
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
  const addedIds = new Set(draft.addedMachineIds);
  const excludedIds = new Set(draft.excludedMachineIds);
  let stopCount = 0;
  const serviceList = routeMachines
    .filter(entry => needsService(entry) || addedIds.has(entry.machine.id))
    .map(({machine, status}) => ({
      machine,
      status,
      stopNumber: excludedIds.has(machine.id) ? null : ++stopCount,
    }));

  const selectedMachines = serviceList.filter(entry => entry.stopNumber !== null);
  const demandByProductId = getDemand(selectedMachines.map(entry => entry.status));
  return {
    serviceList,
    demandByProductId,
    contents: {
      stops: selectedMachines.map(({machine}) => ({machineId: machine.id, outcome: 'pending'})),
      addedMachineIds: draft.addedMachineIds,
      excludedMachineIds: draft.excludedMachineIds,
      lines: buildKitLines(demandByProductId, draft.lines),
    },
  };
}

/** Reverts `excludeMachines` for machines that need service. */
export function includeMachines(draft: KitContents, machineIds: readonly string[]): KitContents {
  const excludedMachineIds = draft.excludedMachineIds.filter(id => !machineIds.includes(id));
  return {...draft, excludedMachineIds};
}

export function excludeMachines(draft: KitContents, machineIds: readonly string[]): KitContents {
  return {
    ...draft,
    addedMachineIds: draft.addedMachineIds.filter(id => !machineIds.includes(id)),
    excludedMachineIds: [...new Set([...draft.excludedMachineIds, ...machineIds])],
  };
}

/** Makes the machine a stop whether or not it needs service. */
export function addMachine(draft: KitContents, machineId: string): KitContents {
  const addedMachineIds = [...new Set([...draft.addedMachineIds, machineId])];
  return {...includeMachines(draft, [machineId]), addedMachineIds};
}
