import {listCurrencyOptions, listTimeZoneOptions, proposeRegion} from './regions';

test.each([
  ['en-US', 'Europe/Berlin', {timeZone: 'Europe/Berlin', currency: 'EUR'}],
  ['hi-IN', 'Asia/Calcutta', {timeZone: 'Asia/Kolkata', currency: 'INR'}],
  ['zh-Hant-TW', 'UTC', {timeZone: 'UTC', currency: 'TWD'}],
  ['en', 'UTC', {timeZone: 'UTC', currency: 'USD'}],
])('a phone set to %s in %s is proposed %o', (languageTag, timeZone, expected) => {
  expect(proposeRegion({languageTag, timeZone})).toEqual(expected);
});

test('a national currency is described by the country that issues it', () => {
  expect(listCurrencyOptions('CHF')[0]).toMatchObject({
    title: 'Swiss Franc (CHF)',
    subtitle: 'Switzerland',
  });
});

test('the selected time zone comes first, then the rest of its country', () => {
  const names = listTimeZoneOptions('Europe/Lisbon').map(({value}) => value);

  expect(names.slice(0, 2)).toEqual(['Europe/Lisbon', 'Atlantic/Azores']);
});
