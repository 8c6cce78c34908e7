import {formatAxisMoney} from './formatAxisMoney';

test.each([
  [0, 'USD', '$0'],
  [1000, 'USD', '$1,000'],
  [25_000, 'EUR', '€25K'],
  [1_500_000, 'JPY', '¥1.5M'],
  [500, 'KWD', 'KWD\u00A0500'],
])('%d %s is labelled %s', (value, currency, expected) => {
  expect(formatAxisMoney(value, currency)).toBe(expected);
});
