import {format, parseISO} from 'date-fns';

import {getLocalDateTime, type LocalDate} from '../domain/dates';

const PATTERNS = {
  time: 'h:mm a',
  weekday: 'EEE',
  month: 'MMM',
  monthWithYear: 'MMMM yyyy',
  day: 'MMM d',
  dayWithYear: 'MMM d, yyyy',
  dayWithWeekday: 'EEE, MMM d',
  dayWithTime: 'MMM d, h:mm a',
  dayWithYearAndTime: 'MMM d, yyyy, h:mm a',
  longDay: 'EEEE, MMMM d',
} as const;

type DateStyle = keyof typeof PATTERNS;

export function formatLocalDate(date: LocalDate, style: DateStyle): string {
  return format(parseISO(date), PATTERNS[style]);
}

export function formatTimestamp(timestamp: string, style: DateStyle, timeZone: string): string {
  return format(parseISO(getLocalDateTime(timestamp, timeZone)), PATTERNS[style]);
}
