import {act, screen, userEvent} from '@testing-library/react-native';
import {millisecondsInDay, millisecondsInMinute} from 'date-fns/constants';

import {pressButton} from '../../../../dev/testing/actions';
import {getLastSalesParams, renderSales} from '../../../../dev/testing/renderSales';

async function openCalendar() {
  const phone = await renderSales();
  await userEvent.press(screen.getByRole('tab', {name: 'Custom'}));
  return phone;
}

async function pressDay(name: string) {
  await userEvent.press(screen.getByLabelText(name));
}

async function showPreviousYear() {
  for (let monthCount = 0; monthCount < 12; monthCount++) {
    await userEvent.press(screen.getByLabelText('Previous month'));
  }
}

test('Sales starts with today and the six days before', async () => {
  const phone = await renderSales();

  expect(screen.getByText('Jan 5 – Jan 11')).toBeOnTheScreen();
  expect(getLastSalesParams(phone)).toEqual({from: '2027-01-05', to: '2027-01-11'});
});

test('"7 days" moves on after midnight', async () => {
  const {controls} = await renderSales();

  await act(async () => {
    controls.updateSettings({clockOffsetMs: controls.settings.clockOffsetMs + millisecondsInDay});
    await jest.advanceTimersByTimeAsync(millisecondsInMinute);
  });

  expect(screen.getByText('Jan 6 – Jan 12')).toBeOnTheScreen();
});

test.each([
  ['This month', '2027-01-01', '2027-01-11'],
  ['Last month', '2026-12-01', '2026-12-31'],
])('"%s" shows %s to %s with one tap', async (name, from, to) => {
  const phone = await openCalendar();

  await pressButton(name);

  expect(getLastSalesParams(phone)).toEqual({from, to});
  expect(screen.getByRole('tab', {name: 'Custom'})).toBeSelected();
});

test('the two days of a period can be tapped in either order', async () => {
  const phone = await openCalendar();

  await pressDay('Jan 8, 2027');
  await pressDay('Jan 2, 2027');
  await pressButton('Show sales');

  expect(getLastSalesParams(phone)).toEqual({from: '2027-01-02', to: '2027-01-08'});
});

test('days after today cannot be chosen', async () => {
  await openCalendar();

  expect(screen.getByRole('checkbox', {name: 'Jan 12, 2027'})).toBeDisabled();
});

test('a period of 366 days is accepted', async () => {
  await openCalendar();

  await pressDay('Jan 11, 2027');
  await showPreviousYear();
  await pressDay('Jan 11, 2026');

  expect(screen.getByRole('button', {name: 'Show sales'})).toBeEnabled();
});

test('a period of 367 days is refused', async () => {
  await openCalendar();

  await pressDay('Jan 11, 2027');
  await showPreviousYear();
  await pressDay('Jan 10, 2026');

  expect(screen.getByText('Choose at most 366 days.')).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Show sales'})).toBeDisabled();
});
