import {formatAxisMoney} from './formatAxisMoney';

test.each([
  [0, 'USD', '$0'],
  [1000, 'USD', '$1,000'],
  [25_000, 'EUR', '€25K'],
  [1_500_000, 'JPY', '¥1.5M'],
  [500, 'KWD', 'KWD\u00A0500'],
])('%d %s is labelled %s', (value, currency, expected) => {
  expect(formatAxisMoney(value, value, currency)).toBe(expected);
});

test('all ticks of an axis have the same unit', () => {
  const labels = [5000, 2500, 0].map(value => formatAxisMoney(value, 5000, 'USD'));

  expect(labels).toEqual(['$5K', '$2.5K', '$0']);
});
