import {subDays} from 'date-fns';

import type {
  ListVisitsApiResponse,
  Machine,
  VisitInputRequest,
  VisitLineInputRequest,
  VisitSummary,
} from '../../src/services/generatedApi';
import type {Account} from './Business';

export function getTimestampDaysAgo(dayCount: number): string {
  return subDays(new Date(), dayCount).toISOString();
}

interface VisitOptions extends Partial<Omit<VisitInputRequest, 'lines'>> {
  /** The count of each slot, in the order of `machine.slots`. Each is filled to its capacity. */
  counts: number[];
  /** Replaces fields of the line at each index. */
  lineFields?: Record<number, Partial<VisitLineInputRequest>>;
}

/** Uploads a service visit and returns its id. */
export async function uploadServiceVisit(
  driver: Account,
  machine: Machine,
  {counts, lineFields = {}, completedAt = new Date().toISOString(), ...visitFields}: VisitOptions,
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
      ...lineFields[index],
    };
  });
  await driver.api.put(`/visits/${visitId}`, {
    machineId: machine.id,
    kind: 'service',
    startedAt: completedAt,
    completedAt,
    lines,
    ...visitFields,
  });
  return visitId;
}

/** Returns every visit that `account` may see, newest first. */
export async function listVisits(account: Account, page = 1): Promise<VisitSummary[]> {
  const {results, next} = await account.api.get<ListVisitsApiResponse>(`/visits?page=${page}`);
  return next ? [...results, ...(await listVisits(account, page + 1))] : results;
}
