import {formatPeriod} from './formatPeriod';

test.each([
  ['2027-01-08', '2027-01-08', 'Fri, Jan 8'],
  ['2026-12-13', '2027-01-11', 'Dec 13 – Jan 11'],
  ['2026-01-08', '2026-01-08', 'Jan 8, 2026'],
  ['2026-01-01', '2026-12-31', 'Jan 1 – Dec 31, 2026'],
  ['2026-01-11', '2027-01-11', 'Jan 11, 2026 – Jan 11, 2027'],
])('%s to %s reads "%s"', (from, to, expected) => {
  expect(formatPeriod({from, to}, '2027-01-11')).toBe(expected);
});
