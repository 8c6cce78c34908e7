import {formatMoneyInput, parseMoneyInput, sumMoney} from './money';

test.each(['1.50', '1,50', ' 1.5 ', '01,5'])('%p is the price 1.50', text => {
  expect(parseMoneyInput(text, 'USD')).toBe('1.50');
});

test.each(['', '.', 'abc', '-1', '1.2.3', '1,500', '1234567890'])(
  '%p is no amount in dollars',
  text => {
    expect(parseMoneyInput(text, 'USD')).toBeNull();
  },
);

test('a currency without decimals refuses a fraction', () => {
  expect(parseMoneyInput('150.5', 'JPY')).toBeNull();
});

test('a money field starts without decimals in a currency that has none', () => {
  expect(formatMoneyInput('150.00', 'JPY')).toBe('150');
});

test.each([
  [[], '0.000'],
  [['0.10', '0.20'], '0.300'],
  [['9007199254740993.01', '0.125'], '9007199254740993.135'],
])('the exact sum of %j is %s', (amounts, expected) => {
  expect(sumMoney(amounts)).toBe(expected);
});
