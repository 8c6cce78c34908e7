import {act, screen, waitFor} from '@testing-library/react-native';
import {millisecondsInDay} from 'date-fns/constants';

import {pressButton, pressButtons, pressControl} from '../../../dev/testing/actions';
import {waitUntilIdle} from '../../../dev/testing/phoneLifecycle';
import {buildKitLine, buildRoute} from '../../../dev/testing/records';
import {renderApp} from '../../../dev/testing/renderApp';
import {renderToday} from '../../../dev/testing/renderToday';
import {buildKitWithOutcomes} from '../../../dev/testing/routeRecords';

const LOCKED_KIT = buildKitWithOutcomes(['pending', 'pending']);

async function completeFirstStop() {
  await pressButton('Continue');
  await pressButton('Count 3');
  await pressButton('Complete visit');
}

async function endRoute(reason: string) {
  await pressButton('End route');
  await pressControl('radio', reason);
  await pressButton('End route');
}

test('stops open in any order', async () => {
  await renderToday({kits: [LOCKED_KIT]});

  await pressButton(/Gym entrance/);

  expect(await screen.findByText(/^Stop 2 of 2/)).toBeOnTheScreen();
});

test('Continue leads to the stop with an unfinished count', async () => {
  await renderToday({kits: [LOCKED_KIT]});
  await pressButton(/Gym entrance/);
  await pressButton('Count 5');

  await pressButton('Back');

  expect(await screen.findByText('Stop 2')).toBeOnTheScreen();
});

test('a stop completed offline shows under Done as Local, then as Synced', async () => {
  const {controls} = await renderToday({kits: [LOCKED_KIT]});
  await act(() => controls.updateSettings({isAirplaneMode: true}));
  await completeFirstStop();
  await screen.findByText(/^Stop 2 of 2/);
  await pressButton('Back');

  expect(screen.getByRole('button', {name: /Library lobby/})).toHaveTextContent(
    /9:41 AM · 7 filled.*Local/,
  );
  await act(() => controls.updateSettings({isAirplaneMode: false}));
  expect(await screen.findByText('Synced')).toBeOnTheScreen();
});

test('a route started offline survives midnight and a restart', async () => {
  const {backend, controls, disk} = await renderToday({routes: [buildRoute({weekdays: [1]})]});
  await act(() => controls.updateSettings({isAirplaneMode: true}));
  await pressButton('Build kit');
  await pressButton('Start route');
  await act(waitUntilIdle);
  await screen.unmount();

  const clockOffsetMs = controls.settings.clockOffsetMs + millisecondsInDay;
  await renderApp({backend, disk, settings: {isAirplaneMode: true, clockOffsetMs}});

  expect(await screen.findByText(/^Started on Mon, Jan 11/)).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Continue'})).toBeOnTheScreen();
});

test('End route skips each remaining stop with one reason', async () => {
  const {backend} = await renderToday({
    kits: [buildKitWithOutcomes(['completed', 'pending', 'pending'])],
  });

  await endRoute('Out of time');

  expect(await screen.findByRole('heading', {name: 'Route summary'})).toBeOnTheScreen();
  await waitFor(() =>
    expect(backend.getRequests('PUT /kits/:id').at(-1)?.body.status).toBe('done'),
  );
  expect(backend.getRequests('PUT /visits/:id').map(request => request.body)).toMatchObject([
    {machineId: 'machine-2', kind: 'skipped', skipReason: 'Out of time'},
    {machineId: 'machine-3', kind: 'skipped', skipReason: 'Out of time'},
  ]);
});

test('End route leads to a visit that was started and not completed', async () => {
  await renderToday({kits: [LOCKED_KIT]});
  await pressButtons(/Gym entrance/, 'Count 5', 'Back');

  await pressButtons('End route', 'Open');

  expect(screen.getByRole('button', {name: 'A1 count: 5'})).toBeOnTheScreen();
});

test('End route reports a full disk and leaves the stops pending', async () => {
  const {controls} = await renderToday({kits: [LOCKED_KIT]});
  await act(() => controls.updateSettings({isStorageFull: true}));

  await endRoute('Out of time');

  expect(await screen.findByRole('alert')).toBeOnTheScreen();
  expect(screen.getByText('This skips 2 remaining stops.')).toBeOnTheScreen();
});

test('a route can finish after its last stop was taken off it', async () => {
  await renderToday({
    routes: [buildRoute({machineIds: ['machine-1']})],
    kits: [buildKitWithOutcomes(['completed', 'pending'])],
  });

  await pressButton('Finish route');

  expect(await screen.findByLabelText('Serviced: 1')).toBeOnTheScreen();
});

test('the summary follows the last stop, with the units filled and left', async () => {
  await renderToday({kits: [buildKitWithOutcomes(['pending'])]});

  await completeFirstStop();

  await screen.findByRole('heading', {name: 'Route summary'});
  expect(screen.getByLabelText('Units filled: 7')).toBeOnTheScreen();
  expect(screen.getByText('3 singles')).toBeOnTheScreen();
});

test('a stop that is reopened from the summary returns to the same summary', async () => {
  await renderToday({kits: [buildKitWithOutcomes(['pending'])]});
  await endRoute('Out of time');
  await pressButtons(/Library lobby/, 'Count 3', 'Complete visit');
  await screen.findByRole('heading', {name: 'Route summary'});

  await pressButton('Back');

  expect(screen.getByRole('heading', {name: 'Today'})).toBeOnTheScreen();
});

test('the summary lists no stock of a product that the driver ran out of', async () => {
  await renderToday({kits: [buildKitWithOutcomes(['pending'])]});

  await pressButtons('Continue', 'Count 3', 'A1 fill to: 10', 'None left', 'Complete visit');

  await screen.findByRole('heading', {name: 'Route summary'});
  expect(screen.queryByText('Left in your kit')).toBeNull();
});

test('a stop added after a finished route starts a kit without the skipped stops', async () => {
  await renderToday({kits: [buildKitWithOutcomes(['skipped', 'skipped'], {status: 'done'})]});

  await pressButton('Add a stop');
  await pressButton(/Clinic hall/);

  expect(screen.getByRole('checkbox', {checked: true})).toHaveTextContent(/Clinic hall/);
});

test('a finished route lists a due machine that was not one of its stops', async () => {
  await renderToday({kits: [buildKitWithOutcomes(['skipped'], {status: 'done'})]});

  expect(screen.getByRole('button', {name: /Gym entrance/})).toHaveTextContent(/Empty slot/);
});

test('a second run selects every machine that is still due', async () => {
  await renderToday({kits: [buildKitWithOutcomes(['skipped'], {status: 'done'})]});

  await pressButton('New run');

  expect(screen.getByText('2 stops · 2 products')).toBeOnTheScreen();
});

test.each(['pending', 'skipped'] as const)('"Visit now" completes a %s stop', async outcome => {
  const {backend} = await renderToday({kits: [buildKitWithOutcomes([outcome, 'pending'])]});
  await pressControl('tab', 'Machines');

  await pressButtons(/Library lobby/, 'Visit now', 'Count 3', 'Complete visit');

  await waitFor(() =>
    expect(backend.getRequests('PUT /kits/:id').at(-1)?.body.stops).toMatchObject([
      {outcome: 'completed'},
      {outcome: 'pending'},
    ]),
  );
});

test('"Visit now" on a machine that is not a stop deducts its fills from the kit', async () => {
  await renderToday({kits: [{...LOCKED_KIT, lines: [buildKitLine({qty: 12})]}]});
  await pressControl('tab', 'Machines');

  await pressButtons(/Clinic hall/, 'Visit now', 'Count 1', 'Complete visit');

  expect(await screen.findByRole('button', {name: 'Visit now'})).toBeVisible();
  await pressButton('Back');
  await pressControl('tab', 'Today');
  await completeFirstStop();
  expect(await screen.findByText('Cola 330 ml: 4 short')).toBeOnTheScreen();
});

test('a stop can be added on the road', async () => {
  await renderToday({kits: [LOCKED_KIT]});

  await pressButton('Add a stop');
  await pressButton(/Clinic hall/);

  expect(screen.getByText('0 of 3 stops done · Downtown')).toBeOnTheScreen();
});
