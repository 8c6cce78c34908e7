import {formatLocalDate, formatTimestamp} from './formatDates';

test('a timestamp is shown in the organization’s time zone', () => {
  expect(formatTimestamp('2027-01-11T02:30:00Z', 'dayWithTime', 'America/New_York')).toBe(
    'Jan 10, 9:30 PM',
  );
});

test('a local date is shown with its weekday', () => {
  expect(formatLocalDate('2027-01-11', 'longDay')).toBe('Monday, January 11');
});
