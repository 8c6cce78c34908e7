/** Simulates the sales of one machine and uploads its weekly visits. */
import {tz} from '@date-fns/tz';
import {addMinutes, startOfDay, subDays} from 'date-fns';

import type {Machine} from '../../src/services/generatedApi';
import type {Account} from '../client/Business';
import {uploadServiceVisit} from '../client/visits';

export const HISTORY_DAYS = 91;
export const TIME_ZONE = 'America/New_York';
const DAYS_BETWEEN_VISITS = 7;
const FIRST_STOP_MINUTE = 8 * 60;
const MINUTES_PER_STOP = 27;

interface HistoryOptions {
  driver: Account;
  machine: Machine;
  stopIndex: number;
  daysSinceLastVisit: number;
  getDailyUnits: (productId: string | null) => number;
}

export async function uploadHistory({
  driver,
  machine,
  stopIndex,
  daysSinceLastVisit,
  getDailyUnits,
}: HistoryOptions): Promise<void> {
  const today = startOfDay(new Date(), {in: tz(TIME_ZONE)});
  const firstVisitAge = daysSinceLastVisit + HISTORY_DAYS - DAYS_BETWEEN_VISITS;
  for (let age = firstVisitAge; age > 0; age -= DAYS_BETWEEN_VISITS) {
    // Sales grow by about a fifth over the whole history.
    const growthFactor = 1 - (0.2 * age) / HISTORY_DAYS;
    const counts = machine.slots.map(slot => {
      const noiseFactor = 0.7 + Math.random() * 0.6;
      const demand =
        getDailyUnits(slot.productId) * DAYS_BETWEEN_VISITS * growthFactor * noiseFactor;
      return Math.max(slot.capacity - Math.round(demand), 0);
    });
    const completedAt = addMinutes(
      subDays(today, age),
      FIRST_STOP_MINUTE + stopIndex * MINUTES_PER_STOP,
    );
    await uploadServiceVisit(driver, machine, {counts, completedAt: completedAt.toISOString()});
  }
}
