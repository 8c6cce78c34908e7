import {listCurrencyOptions, proposeRegion} from './regions';

test.each([
  ['en-US', 'Europe/Berlin', {timeZone: 'Europe/Berlin', currency: 'EUR'}],
  ['hi-IN', 'Asia/Calcutta', {timeZone: 'Asia/Kolkata', currency: 'INR'}],
  ['zh-Hant-TW', 'UTC', {timeZone: 'UTC', currency: 'TWD'}],
  ['en', 'UTC', {timeZone: 'UTC', currency: 'USD'}],
])('a phone set to %s in %s is proposed %o', (languageTag, timeZone, expected) => {
  expect(proposeRegion({languageTag, timeZone})).toEqual(expected);
});

test('a national currency is described by the country that issues it', () => {
  expect(listCurrencyOptions().find(({value}) => value === 'CHF')).toMatchObject({
    title: 'Swiss Franc (CHF)',
    subtitle: 'Switzerland',
  });
});
