import type {DailySales} from '../services/generatedApi';
import {addLocalDays, getWeekday, type LocalDate} from './dates';
import {sumMoney} from './money';
import {getMonthToDate, type Period} from './periods';

const MAX_DAYS_AS_DAILY_BARS = 45;
const MAX_DAYS_AS_WEEKLY_BARS = 184;
const AXIS_STEP_FACTORS = [1, 1.5, 2, 2.5, 3, 4, 5, 6, 8];

export type BarUnit = 'day' | 'week' | 'month';

export interface SalesBar {
  /** The first and the last week or month are cut to the chart's period. */
  period: Period;
  revenue: string;
  unitsSold: number;
}

const GET_UNIT_START: Record<BarUnit, (date: LocalDate) => LocalDate> = {
  day: date => date,
  week: date => addLocalDays(date, 1 - getWeekday(date)),
  month: date => getMonthToDate(date).from,
};

/** The finest unit whose bars are still wide enough to tell apart on a phone. */
export function getBarUnit(dayCount: number): BarUnit {
  if (dayCount <= MAX_DAYS_AS_DAILY_BARS) {
    return 'day';
  }
  return dayCount <= MAX_DAYS_AS_WEEKLY_BARS ? 'week' : 'month';
}

export function buildSalesBars(days: readonly DailySales[], unit: BarUnit): SalesBar[] {
  const barByStart = new Map<LocalDate, SalesBar>();
  for (const {date, revenue, unitsSold} of days) {
    const start = GET_UNIT_START[unit](date);
    const bar = barByStart.get(start);
    barByStart.set(start, {
      period: {from: bar?.period.from ?? date, to: date},
      revenue: bar ? sumMoney([bar.revenue, revenue]) : revenue,
      unitsSold: (bar?.unitsSold ?? 0) + unitsSold,
    });
  }
  return [...barByStart.values()];
}

/** The top of an axis that reaches `maxValue` and whose half is a round whole number. */
export function getAxisMax(maxValue: number): number {
  const minStep = Math.max(maxValue / 2, 1);
  const magnitude = 10 ** Math.floor(Math.log10(minStep));
  const step = AXIS_STEP_FACTORS.map(factor => factor * magnitude).find(
    candidate => candidate >= minStep && Number.isInteger(candidate),
  );
  return 2 * (step ?? 10 * magnitude);
}

/** The change in whole percent, or null if there is nothing to compare with. */
export function getChangePct(value: number, previousValue: number): number | null {
  return previousValue > 0 ? Math.round((value / previousValue - 1) * 100) : null;
}
