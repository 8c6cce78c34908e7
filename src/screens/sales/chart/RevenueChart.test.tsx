import {fireEvent, screen} from '@testing-library/react-native';

import {pressButton} from '../../../../dev/testing/actions';
import {getLastSalesParams, renderSales} from '../../../../dev/testing/renderSales';
import {buildDailySales} from '../../../../dev/testing/salesRecords';

function getChart() {
  return screen.getByRole('slider');
}

test('the best day is selected at first', async () => {
  await renderSales();

  expect(getChart()).toHaveAccessibilityValue({text: 'Fri, Jan 8: $40.00, 20 sold'});
});

test.each([
  [50, 'Wed, Jan 6: $20.00, 10 sold'],
  [90, 'Thu, Jan 7: $0.00, 0 sold'],
  [400, 'Mon, Jan 11: $16.00, 8 sold'],
])('a touch at x = %d selects %s', async (locationX, text) => {
  await renderSales();
  await fireEvent(getChart(), 'layout', {nativeEvent: {layout: {width: 280}}});

  await fireEvent(getChart(), 'responderMove', {nativeEvent: {locationX}});

  expect(getChart()).toHaveAccessibilityValue({text});
});

test('a screen reader steps through the bars', async () => {
  await renderSales();

  await fireEvent(getChart(), 'accessibilityAction', {nativeEvent: {actionName: 'increment'}});

  expect(getChart()).toHaveAccessibilityValue({text: 'Sat, Jan 9: $6.00, 3 sold'});
});

test('a year is drawn by month, and a month opens by day', async () => {
  const phone = await renderSales({dailyTotals: buildDailySales('2026-01-11', Array(366).fill(1))});
  expect(screen.getByRole('heading', {name: 'Monthly revenue'})).toBeOnTheScreen();

  await pressButton('Show this month by day');

  expect(getLastSalesParams(phone)).toEqual({from: '2026-12-01', to: '2026-12-31'});
});
