/** These rules also run on the server, in machines/rules.py. rule-cases.json holds the two equal. */
import type {Machine, Organization, ServiceReason, Slot} from '../services/generatedApi';
import {getDaysSinceTimestamp, type LocalDate} from './dates';

// Estimated sales are rounded to 6 decimals, so floating-point error never costs a unit.
const SALES_ROUNDING_SCALE = 1_000_000;

export type StockSettings = Pick<Organization, 'timeZone' | 'restockThresholdPct'>;

export type StockState = 'empty' | 'low' | 'stocked';

export interface SlotStatus {
  slot: Slot;
  estimatedLevel: number;
  /** A slot without a product is 'unused'. */
  state: StockState | 'unused';
  /** For a planned swap, the whole capacity in the planned product. */
  unitsToFill: number;
}

export interface MachineStatus {
  reasons: ServiceReason[];
  /** Null if no slot has a product. */
  fillPct: number | null;
  unitsToFill: number;
  slots: SlotStatus[];
}

/** Returns the slot's level `dayCount` calendar days after its `levelAt`. */
export function estimateLevel(
  slot: Pick<Slot, 'level' | 'avgDailyUnits' | 'capacity'>,
  dayCount: number,
): number {
  const scaledSales = Math.round(slot.avgDailyUnits * dayCount * SALES_ROUNDING_SCALE);
  const level = Math.floor(slot.level - scaledSales / SALES_ROUNDING_SCALE);
  return Math.min(Math.max(level, 0), slot.capacity);
}

export function getStockState(level: number, capacity: number, thresholdPct: number): StockState {
  if (level === 0) {
    return 'empty';
  }
  return level * 100 < capacity * thresholdPct ? 'low' : 'stocked';
}

/** `daysSinceVisit` is null for a machine without a service visit. */
function getServiceReasons(
  machine: Pick<Machine, 'archived' | 'serviceIntervalDays'>,
  slots: readonly SlotStatus[],
  daysSinceVisit: number | null,
): ServiceReason[] {
  const reasons: ServiceReason[] = [];
  if (machine.archived) {
    return reasons;
  }
  if (slots.some(({state}) => state === 'empty')) {
    reasons.push('emptySlot');
  }
  if (slots.some(({state}) => state === 'low')) {
    reasons.push('lowStock');
  }
  if (daysSinceVisit === null || daysSinceVisit >= machine.serviceIntervalDays) {
    reasons.push('overdue');
  }
  return reasons;
}

/** A visit gives its slots one timestamp, so the cache leaves few time zone conversions. */
function createDayCounter(timeZone: string, today: LocalDate): (timestamp: string) => number {
  const dayCountByTimestamp = new Map<string, number>();
  return timestamp => {
    let dayCount = dayCountByTimestamp.get(timestamp);
    if (dayCount === undefined) {
      dayCount = getDaysSinceTimestamp(timestamp, timeZone, today);
      dayCountByTimestamp.set(timestamp, dayCount);
    }
    return dayCount;
  };
}

function getSlotStatus(slot: Slot, dayCount: number, thresholdPct: number): SlotStatus {
  if (slot.productId === null) {
    return {slot, estimatedLevel: 0, state: 'unused', unitsToFill: 0};
  }
  const estimatedLevel = estimateLevel(slot, dayCount);
  return {
    slot,
    estimatedLevel,
    state: getStockState(estimatedLevel, slot.capacity, thresholdPct),
    unitsToFill: slot.plannedProductId ? slot.capacity : slot.capacity - estimatedLevel,
  };
}

export function getMachineStatus(
  machine: Machine,
  {timeZone, restockThresholdPct}: StockSettings,
  today: LocalDate,
): MachineStatus {
  const countDaysSince = createDayCounter(timeZone, today);
  const slots: SlotStatus[] = [];
  let totalLevel = 0;
  let totalCapacity = 0;
  let unitsToFill = 0;
  let levelAt: string | undefined;
  let dayCount = 0;
  for (const slot of machine.slots) {
    // Adjacent slots usually share `levelAt`, and a comparison costs less than a cache lookup.
    if (slot.levelAt !== levelAt) {
      levelAt = slot.levelAt;
      dayCount = countDaysSince(levelAt);
    }
    const status = getSlotStatus(slot, dayCount, restockThresholdPct);
    slots.push(status);
    totalLevel += status.estimatedLevel;
    totalCapacity += status.state === 'unused' ? 0 : slot.capacity;
    unitsToFill += status.unitsToFill;
  }
  const daysSinceVisit = machine.lastVisitAt === null ? null : countDaysSince(machine.lastVisitAt);
  return {
    reasons: getServiceReasons(machine, slots, daysSinceVisit),
    fillPct: totalCapacity > 0 ? Math.round((100 * totalLevel) / totalCapacity) : null,
    unitsToFill,
    slots,
  };
}
