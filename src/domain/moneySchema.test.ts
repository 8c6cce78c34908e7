import {createOptionalMoneySchema} from './moneySchema';

test.each([
  {currency: 'USD', expected: 'Enter an amount like 1.50.'},
  {currency: 'JPY', expected: 'Enter an amount like 150.'},
  {currency: 'KWD', expected: 'Enter an amount like 1.500.'},
])('an invalid amount in $currency gets "$expected"', ({currency, expected}) => {
  const {error} = createOptionalMoneySchema(currency).safeParse('1.2345');

  expect(error?.issues[0]?.message).toBe(expected);
});
