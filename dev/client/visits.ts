import {subDays} from 'date-fns';

import type {Machine} from '../../src/services/generatedApi';
import type {Account} from './Business';

export function getTimestampDaysAgo(dayCount: number): string {
  return subDays(new Date(), dayCount).toISOString();
}

interface VisitOptions {
  /** The count of each slot, in the order of `machine.slots`. Each is filled to its capacity. */
  counts: number[];
  completedAt?: string;
}

/** Uploads a service visit and returns its id. */
export async function uploadServiceVisit(
  driver: Account,
  machine: Machine,
  {counts, completedAt = new Date().toISOString()}: VisitOptions,
): Promise<string> {
  const visitId = crypto.randomUUID();
  const lines = machine.slots.flatMap((slot, index) => {
    const counted = counts[index];
    if (counted === undefined) {
      return [];
    }
    return {
      slotId: slot.id,
      productId: slot.productId,
      expected: slot.level,
      counted,
      filled: slot.capacity - counted,
      removed: 0,
      swappedFromProductId: null,
    };
  });
  await driver.api.put(`/visits/${visitId}`, {
    machineId: machine.id,
    kind: 'service',
    startedAt: completedAt,
    completedAt,
    lines,
  });
  return visitId;
}
