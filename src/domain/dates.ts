import {tzOffset} from '@date-fns/tz';
import {addDays, formatISO, getISODay, parseISO} from 'date-fns';
import {millisecondsInDay, millisecondsInMinute} from 'date-fns/constants';

/** A calendar date in the organization's time zone, as YYYY-MM-DD. */
export type LocalDate = string;

/** Looks up the zone's offset through Intl, which is slow: call it once per distinct timestamp. */
export function getLocalDate(timestamp: string | number, timeZone: string): LocalDate {
  const instant = new Date(timestamp);
  const offsetMs = tzOffset(timeZone, instant) * millisecondsInMinute;
  return new Date(instant.getTime() + offsetMs).toISOString().slice(0, 10);
}

/** Calendar days from `date` to `today`, never below 0. */
export function getDaysSince(date: LocalDate, today: LocalDate): number {
  return Math.max((Date.parse(today) - Date.parse(date)) / millisecondsInDay, 0);
}

export function addLocalDays(date: LocalDate, dayCount: number): LocalDate {
  return formatISO(addDays(parseISO(date), dayCount), {representation: 'date'});
}

/** 1 is Monday and 7 is Sunday. */
export function getWeekday(date: LocalDate): number {
  return getISODay(parseISO(date));
}
