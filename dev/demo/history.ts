/** Simulates the sales of machines and uploads their weekly visits. */
import {tz} from '@date-fns/tz';
import {addMinutes, startOfDay, subDays} from 'date-fns';
import {daysInWeek} from 'date-fns/constants';

import type {Machine} from '../../src/services/generatedApi';
import type {Account} from '../client/Business';
import {uploadServiceVisit} from '../client/visits';

export const TIME_ZONE = 'America/New_York';
// One factor for each week of the history, oldest first.
const WEEKLY_DEMAND = [0.8, 0.84, 0.82, 0.87, 0.9, 0.86, 0.91, 0.95, 0.9, 0.94, 0.97, 0.92, 1.1];
export const HISTORY_DAYS = WEEKLY_DEMAND.length * daysInWeek;
const FIRST_STOP_MINUTE = 8 * 60;
const MINUTES_PER_STOP = 27;

export interface DemoStop {
  driver: Account;
  machine: Machine;
  stopIndex: number;
  daysSinceLastVisit: number;
  dailyUnitsByProductId: Map<string | null, number>;
}

function uploadVisit(stop: DemoStop, weeksAgo: number, demandFactor: number): Promise<string> {
  const counts = stop.machine.slots.map(slot => {
    const weeklyUnits = (stop.dailyUnitsByProductId.get(slot.productId) ?? 0) * daysInWeek;
    const noiseFactor = 0.7 + Math.random() * 0.6;
    return Math.max(slot.capacity - Math.round(weeklyUnits * demandFactor * noiseFactor), 0);
  });
  const today = startOfDay(new Date(), {in: tz(TIME_ZONE)});
  const day = subDays(today, stop.daysSinceLastVisit + weeksAgo * daysInWeek);
  const completedAt = addMinutes(day, FIRST_STOP_MINUTE + stop.stopIndex * MINUTES_PER_STOP);
  return uploadServiceVisit(stop.driver, stop.machine, {
    counts,
    completedAt: completedAt.toISOString(),
  });
}

export async function uploadHistory(stops: DemoStop[]): Promise<void> {
  for (const [weekIndex, demandFactor] of WEEKLY_DEMAND.entries()) {
    const weeksAgo = WEEKLY_DEMAND.length - 1 - weekIndex;
    await Promise.all(stops.map(stop => uploadVisit(stop, weeksAgo, demandFactor)));
  }
}
