import {tzOffset} from '@date-fns/tz';
import {addDays, formatISO, getISODay, parseISO} from 'date-fns';
import {millisecondsInDay, millisecondsInMinute} from 'date-fns/constants';

/** A calendar date in the organization's time zone, as YYYY-MM-DD. */
export type LocalDate = string;

const dailyOffsetsByZone = new Map<string, Map<number, number>>();

function getDayIndex(epochMs: number): number {
  return Math.floor(epochMs / millisecondsInDay);
}

// Cached, because an Intl lookup is slow on a phone, where a polyfill answers it.
function getOffsetAtStartOfDay(timeZone: string, utcDayIndex: number): number {
  let offsetByDayIndex = dailyOffsetsByZone.get(timeZone);
  if (!offsetByDayIndex) {
    offsetByDayIndex = new Map();
    dailyOffsetsByZone.set(timeZone, offsetByDayIndex);
  }
  let offset = offsetByDayIndex.get(utcDayIndex);
  if (offset === undefined) {
    offset = tzOffset(timeZone, new Date(utcDayIndex * millisecondsInDay));
    offsetByDayIndex.set(utcDayIndex, offset);
  }
  return offset;
}

function getOffsetMinutes(timeZone: string, instant: Date): number {
  const utcDayIndex = getDayIndex(instant.getTime());
  const offset = getOffsetAtStartOfDay(timeZone, utcDayIndex);
  const hasClockChange = offset !== getOffsetAtStartOfDay(timeZone, utcDayIndex + 1);
  return hasClockChange ? tzOffset(timeZone, instant) : offset;
}

/** The epoch milliseconds of `timestamp`, shifted by the UTC offset of `timeZone`. */
function getLocalTimeMs(timestamp: string | number, timeZone: string): number {
  const instant = new Date(timestamp);
  const timeMs = instant.getTime() + getOffsetMinutes(timeZone, instant) * millisecondsInMinute;
  if (Number.isNaN(timeMs)) {
    throw new RangeError(`Invalid timestamp "${timestamp}" or timeZone "${timeZone}"`);
  }
  return timeMs;
}

/** The date and time on the clocks of `timeZone`, as YYYY-MM-DDTHH:mm. */
export function getLocalDateTime(timestamp: string | number, timeZone: string): string {
  return new Date(getLocalTimeMs(timestamp, timeZone)).toISOString().slice(0, 16);
}

export function getLocalDate(timestamp: string | number, timeZone: string): LocalDate {
  return getLocalDateTime(timestamp, timeZone).slice(0, 10);
}

function countElapsedDays(fromMs: number, toMs: number): number {
  return Math.max(getDayIndex(toMs) - getDayIndex(fromMs), 0);
}

/** Calendar days from `date` to `today`, never below 0. */
export function getDaysSince(date: LocalDate, today: LocalDate): number {
  return countElapsedDays(Date.parse(date), Date.parse(today));
}

/** `getDaysSince` for the local date of `timestamp`, without formatting and parsing that date. */
export function getDaysSinceTimestamp(
  timestamp: string,
  timeZone: string,
  today: LocalDate,
): number {
  return countElapsedDays(getLocalTimeMs(timestamp, timeZone), Date.parse(today));
}

export function addLocalDays(date: LocalDate, dayCount: number): LocalDate {
  return formatISO(addDays(parseISO(date), dayCount), {representation: 'date'});
}

/** 1 is Monday and 7 is Sunday. */
export function getWeekday(date: LocalDate): number {
  return getISODay(parseISO(date));
}
