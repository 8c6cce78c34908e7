import {addLocalDays, getDaysSince, type LocalDate} from './dates';

export const MAX_PERIOD_DAYS = 366;

/** Includes both dates. */
export interface Period {
  from: LocalDate;
  to: LocalDate;
}

export function countPeriodDays({from, to}: Period): number {
  return getDaysSince(from, to) + 1;
}

/** Today and the `dayCount` - 1 days before it. */
export function getRecentDays(today: LocalDate, dayCount: number): Period {
  return {from: addLocalDays(today, 1 - dayCount), to: today};
}

export function getMonthToDate(date: LocalDate): Period {
  return {from: `${date.slice(0, 7)}-01`, to: date};
}

export function getPreviousMonth(date: LocalDate): Period {
  return getMonthToDate(addLocalDays(getMonthToDate(date).from, -1));
}

export function getYearToDate(date: LocalDate): Period {
  return {from: `${date.slice(0, 4)}-01-01`, to: date};
}

export function getPreviousYear(date: LocalDate): Period {
  return getYearToDate(addLocalDays(getYearToDate(date).from, -1));
}
