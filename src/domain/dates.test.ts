import {addLocalDays, getDaysSince, getDaysSinceTimestamp, getLocalDate, getWeekday} from './dates';

test.each([
  ['America/New_York', '2027-01-10'],
  ['Asia/Kolkata', '2027-01-11'],
])('the local date of a timestamp follows the time zone %s', (timeZone, expected) => {
  expect(getLocalDate('2027-01-11T02:30:00Z', timeZone)).toBe(expected);
});

test('the local date uses the new offset right after a clock change', () => {
  expect(getLocalDate('2027-03-28T22:30:00Z', 'Europe/Berlin')).toBe('2027-03-29');
});

test('days since counts calendar days across a clock change', () => {
  expect(getDaysSince('2027-03-13', '2027-03-15')).toBe(2);
});

test('days since a future date is 0', () => {
  expect(getDaysSince('2027-01-12', '2027-01-11')).toBe(0);
});

test.each([
  ['2027-03-15T03:59:59Z', 1],
  ['2027-03-15T04:00:00Z', 0],
  ['2027-03-17T12:00:00Z', 0],
])('days since the timestamp %s count from its local date', (timestamp, expected) => {
  expect(getDaysSinceTimestamp(timestamp, 'America/New_York', '2027-03-15')).toBe(expected);
});

test('days since an invalid timestamp throws a RangeError', () => {
  expect(() => getDaysSinceTimestamp('invalid', 'UTC', '2027-03-15')).toThrow(RangeError);
});

test('adding negative days crosses the start of a year', () => {
  expect(addLocalDays('2027-01-03', -6)).toBe('2026-12-28');
});

test('Sunday is weekday 7', () => {
  expect(getWeekday('2027-01-10')).toBe(7);
});
