import type {LocalDate} from '../domain/dates';
import {getRecentDays, type Period} from '../domain/periods';
import {formatLocalDate} from './formatDates';

// Dates this recent are unambiguous without a year.
const RECENT_DAY_COUNT = 300;

/** "Fri, Jan 8", "Jan 5 – Jan 11" or "Jan 11, 2026 – Jan 11, 2027". */
export function formatPeriod({from, to}: Period, today: LocalDate): string {
  const isRecent = from >= getRecentDays(today, RECENT_DAY_COUNT).from;
  if (from === to) {
    return formatLocalDate(from, isRecent ? 'dayWithWeekday' : 'dayWithYear');
  }
  const isWithinOneYear = from.slice(0, 4) === to.slice(0, 4);
  const start = formatLocalDate(from, isRecent || isWithinOneYear ? 'day' : 'dayWithYear');
  return `${start} – ${formatLocalDate(to, isRecent ? 'day' : 'dayWithYear')}`;
}
