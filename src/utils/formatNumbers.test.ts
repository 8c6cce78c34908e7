import {formatCount, formatMoney} from './formatNumbers';

test.each([
  ['4218.50', 'USD', '$4,218.50'],
  ['1500.00', 'JPY', '¥1,500'],
  ['0.125', 'KWD', 'KWD\u00a00.125'],
])('%s %s is formatted with the decimals of its currency', (amount, currency, expected) => {
  expect(formatMoney(amount, currency)).toBe(expected);
});

test.each([
  [0, '0 stops'],
  [1, '1 stop'],
  [1200, '1,200 stops'],
])('a count of %i agrees with its noun', (count, expected) => {
  expect(formatCount(count, 'stop')).toBe(expected);
});
