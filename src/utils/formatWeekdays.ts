/** Indexed by the ISO weekday minus 1. */
export const WEEKDAY_NAMES = [
  'Monday',
  'Tuesday',
  'Wednesday',
  'Thursday',
  'Friday',
  'Saturday',
  'Sunday',
] as const;

const LABEL_BY_WEEKDAYS: Partial<Record<string, string>> = {
  '': 'No fixed days',
  '12345': 'Mon to Fri',
  '123456': 'Mon to Sat',
  '1234567': 'Every day',
};

export function abbreviateWeekday(name: string): string {
  return name.slice(0, 3);
}

/** "Mon, Thu" for [1, 4]. `weekdays` must be in ascending order. */
export function formatWeekdays(weekdays: readonly number[]): string {
  const names = WEEKDAY_NAMES.filter((_name, index) => weekdays.includes(index + 1));
  return LABEL_BY_WEEKDAYS[weekdays.join('')] ?? names.map(abbreviateWeekday).join(', ');
}
