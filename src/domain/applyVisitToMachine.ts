import type {
  Machine,
  Slot,
  VisitInputRequest,
  VisitLineInputRequest,
} from '../services/generatedApi';
import {getNewLevel} from './visitLines';

function isBefore(timestamp: string, otherTimestamp: string | null): boolean {
  return otherTimestamp !== null && Date.parse(timestamp) < Date.parse(otherTimestamp);
}

function applyLineToSlot(slot: Slot, line: VisitLineInputRequest, completedAt: string): Slot {
  if (isBefore(completedAt, slot.levelAt)) {
    return slot;
  }
  const isSwap = line.isSwap || Boolean(line.swappedFromProductId);
  const isPlannedSwap = isSwap && line.productId === slot.plannedProductId;
  return {
    ...slot,
    productId: isSwap ? line.productId : slot.productId,
    plannedProductId: isPlannedSwap ? null : slot.plannedProductId,
    level: getNewLevel(line),
    levelAt: completedAt,
  };
}

/**
 * Returns the machine as the visit left it, except where it has a later count. Sales rates are left
 * to the server, so applying a visit that the machine already includes changes no value.
 */
export function applyVisitToMachine(machine: Machine, visit: VisitInputRequest): Machine {
  if (visit.kind === 'skipped') {
    return machine;
  }
  const lineBySlotId = new Map(visit.lines.map(line => [line.slotId, line]));
  const isLastService =
    visit.kind === 'service' && !isBefore(visit.completedAt, machine.lastVisitAt);
  return {
    ...machine,
    lastVisitAt: isLastService ? visit.completedAt : machine.lastVisitAt,
    slots: machine.slots.map(slot => {
      const line = lineBySlotId.get(slot.id);
      return line ? applyLineToSlot(slot, line, visit.completedAt) : slot;
    }),
  };
}
