import {
  countPeriodDays,
  getMonthToDate,
  getPreviousMonth,
  getPreviousYear,
  getRecentDays,
} from './periods';

test('7 days are today and the six days before', () => {
  expect(getRecentDays('2027-01-04', 7)).toEqual({from: '2026-12-29', to: '2027-01-04'});
});

test('a period counts both of its dates', () => {
  expect(countPeriodDays({from: '2028-01-01', to: '2028-12-31'})).toBe(366);
});

test('on the first of a month, the month to date is one day', () => {
  expect(getMonthToDate('2027-03-01')).toEqual({from: '2027-03-01', to: '2027-03-01'});
});

test('the previous month ends on its last day', () => {
  expect(getPreviousMonth('2028-03-31')).toEqual({from: '2028-02-01', to: '2028-02-29'});
});

test('the previous year is a calendar year', () => {
  expect(getPreviousYear('2027-06-15')).toEqual({from: '2026-01-01', to: '2026-12-31'});
});
