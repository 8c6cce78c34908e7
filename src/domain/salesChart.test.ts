import {buildDailySales} from '../../dev/testing/salesRecords';
import {buildSalesBars, getAxisMax, getBarUnit, getChangePct} from './salesChart';

test.each([
  [1, 'day'],
  [45, 'day'],
  [46, 'week'],
  [184, 'week'],
  [185, 'month'],
])('%i days are drawn with one bar a %s', (dayCount, expected) => {
  expect(getBarUnit(dayCount)).toBe(expected);
});

test('weekly bars start on Monday and are cut to the period', () => {
  const saturdayToTuesday = buildDailySales('2027-01-09', [1, 2, 4, 8]);

  expect(buildSalesBars(saturdayToTuesday, 'week')).toEqual([
    {period: {from: '2027-01-09', to: '2027-01-10'}, revenue: '6.000', unitsSold: 3},
    {period: {from: '2027-01-11', to: '2027-01-12'}, revenue: '24.000', unitsSold: 12},
  ]);
});

test('the same month of two years gives two bars', () => {
  const bars = buildSalesBars(buildDailySales('2026-01-11', Array(366).fill(1)), 'month');

  expect(bars.map(bar => bar.unitsSold)).toEqual([
    21, 28, 31, 30, 31, 30, 31, 31, 30, 31, 30, 31, 11,
  ]);
});

test.each([
  [0, 2],
  [2.5, 4],
  [5, 6],
  [30, 30],
  [912.25, 1000],
  [1001, 1200],
  [170_000, 200_000],
])('the axis for %d ends at %d', (maxValue, expected) => {
  expect(getAxisMax(maxValue)).toBe(expected);
});

test.each([
  [108, 100, 8],
  [0, 100, -100],
  [5, 0, null],
])('the change to %d from %d is %s percent', (value, previousValue, expected) => {
  expect(getChangePct(value, previousValue)).toBe(expected);
});
