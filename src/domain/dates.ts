import {tzOffset} from '@date-fns/tz';
import {addDays, formatISO, getISODay, parseISO} from 'date-fns';
import {millisecondsInDay, millisecondsInMinute} from 'date-fns/constants';

/** A calendar date in the organization's time zone, as YYYY-MM-DD. */
export type LocalDate = string;

const offsetByZoneAndDay = new Map<string, number>();

// Cached, because an Intl lookup is slow on a phone, where a polyfill answers it.
function getOffsetAtStartOfDay(timeZone: string, utcDayIndex: number): number {
  const key = `${timeZone} ${utcDayIndex}`;
  const offset =
    offsetByZoneAndDay.get(key) ?? tzOffset(timeZone, new Date(utcDayIndex * millisecondsInDay));
  offsetByZoneAndDay.set(key, offset);
  return offset;
}

function getOffsetMinutes(timeZone: string, instant: Date): number {
  const utcDayIndex = Math.floor(instant.getTime() / millisecondsInDay);
  const offset = getOffsetAtStartOfDay(timeZone, utcDayIndex);
  const hasClockChange = offset !== getOffsetAtStartOfDay(timeZone, utcDayIndex + 1);
  return hasClockChange ? tzOffset(timeZone, instant) : offset;
}

/** The date and time on the clocks of `timeZone`, as YYYY-MM-DDTHH:mm. */
export function getLocalDateTime(timestamp: string | number, timeZone: string): string {
  const instant = new Date(timestamp);
  const offsetMs = getOffsetMinutes(timeZone, instant) * millisecondsInMinute;
  return new Date(instant.getTime() + offsetMs).toISOString().slice(0, 16);
}

export function getLocalDate(timestamp: string | number, timeZone: string): LocalDate {
  return getLocalDateTime(timestamp, timeZone).slice(0, 10);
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
