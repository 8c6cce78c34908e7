import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';

import {pressButton, pressControl} from '../../../dev/testing/actions';
import type {TestPhone} from '../../../dev/testing/createTestPhone';
import {createJsonResponse} from '../../../dev/testing/FakeBackend';
import {buildKit, buildMachine, buildSlot, buildSyncChanges} from '../../../dev/testing/records';
import {renderToday} from '../../../dev/testing/renderToday';
import type {SyncChanges} from '../../services/generatedApi';
import {syncNow} from '../../sync/syncNow';

async function openKit(fields?: Partial<SyncChanges>) {
  const phone = await renderToday(fields);
  await pressButton('Build kit');
  await screen.findByRole('heading', {name: 'Kit'});
  return phone;
}

function waitForLockedKit({backend}: TestPhone) {
  return waitFor(() => {
    const kit = backend.getRequests('PUT /kits/:id').at(-1)?.body;
    expect(kit?.status).toBe('locked');
    return kit;
  });
}

function getColaInput() {
  return screen.getByLabelText('Units of Cola 330 ml');
}

test('totals each product in cases and singles', async () => {
  await openKit();

  expect(getColaInput()).toHaveDisplayValue('12');
  expect(screen.getByText('1 case + 2')).toBeOnTheScreen();
});

test('lists each machine’s slots, with a planned swap as its new product', async () => {
  await openKit({machines: [buildMachine({slots: [buildSlot({plannedProductId: 'product-2'})]})]});

  await pressControl('tab', 'By machine');

  expect(screen.getByText('A1').parent).toHaveTextContent('A1Spring waterPlanned swap10');
});

test('ticks and quantities survive a change of stops', async () => {
  await openKit();
  await fireEvent.changeText(getColaInput(), '20');
  await pressControl('checkbox', /Spring water/);

  await pressButton('Back');
  await pressControl('checkbox', /Library lobby/);
  await pressButton('Build kit');

  expect(getColaInput()).toHaveDisplayValue('13');
  expect(screen.getByRole('checkbox', {name: /Spring water/})).toBeChecked();
});

test('one tap adds spares for a slot without sales history', async () => {
  await openKit({
    machines: [buildMachine({slots: [buildSlot({level: 10, isRateMeasured: false})]})],
  });
  expect(screen.getByText('No sales history yet')).toBeOnTheScreen();

  await pressButton('Add 5 spares');

  expect(getColaInput()).toHaveDisplayValue('5');
});

test('Start route locks the kit and opens the first stop', async () => {
  const phone = await openKit();

  await pressButton('Start route');

  expect(await screen.findByText(/^Stop 1 of 2/)).toBeOnTheScreen();
  expect(await waitForLockedKit(phone)).toMatchObject({
    date: '2027-01-11',
    lines: [{qty: 12}, {qty: 10}],
  });
});

test.each([
  ['I loaded everything', 10],
  ['I loaded only what’s ticked', 0],
])('"%s" starts with %d units of an unticked product', async (answer, qty) => {
  const phone = await openKit();
  await pressControl('checkbox', /Cola/);

  await pressButton('Start route');
  await pressButton(answer);

  expect(await waitForLockedKit(phone)).toMatchObject({lines: [{qty: 12}, {qty}]});
});

test('a locked kit can be viewed but not edited', async () => {
  await renderToday({kits: [buildKit()]});

  await pressButton('View kit');

  expect(await screen.findByText('Loaded 10')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Units of Cola 330 ml')).toBeNull();
});

test('says so when the route is reassigned while its kit is open', async () => {
  const {backend, store} = await openKit();
  backend.setRoute('GET /sync', () => createJsonResponse(buildSyncChanges({routes: []})));

  await act(() => store.dispatch(syncNow()));

  expect(screen.getByText('This kit is no longer yours')).toBeOnTheScreen();
});
