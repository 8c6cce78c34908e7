import {act, screen} from '@testing-library/react-native';

import {pressButton, pressButtons, pressControl} from '../../../dev/testing/actions';
import {createFakeBackend} from '../../../dev/testing/createFakeBackend';
import {buildMachine, buildOrganization, buildRoute} from '../../../dev/testing/records';
import {renderApp} from '../../../dev/testing/renderApp';
import {renderToday} from '../../../dev/testing/renderToday';
import {buildRouteData} from '../../../dev/testing/routeRecords';

test('lists only the machines that need service, in route order, with every reason', async () => {
  await renderToday({routes: [buildRoute({machineIds: ['machine-2', 'machine-3', 'machine-1']})]});

  const cards = screen.getAllByRole('checkbox', {checked: true});
  expect(cards).toHaveLength(2);
  expect(cards[0]).toHaveTextContent(/Gym entrance.*Empty slot.*Overdue/);
  expect(cards[1]).toHaveTextContent(/Library lobby.*Low stock/);
  expect(screen.getByText('2 of 3 machines need service')).toBeOnTheScreen();
});

test('ignores an archived machine', async () => {
  await renderToday({routes: [buildRoute()], machines: [buildMachine({archived: true})]});

  expect(screen.getByText('No machines on this route')).toBeOnTheScreen();
});

test('says so when every machine is stocked', async () => {
  await renderToday({routes: [buildRoute({machineIds: ['machine-3']})]});

  expect(screen.getByText('All stocked')).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: 'Build kit'})).toBeNull();
});

test('a deselected stop stays listed and leaves the totals', async () => {
  await renderToday();

  await pressControl('checkbox', /Gym entrance/);

  expect(screen.getByRole('checkbox', {name: /Gym entrance/})).not.toBeChecked();
  expect(screen.getByText('7 units')).toBeOnTheScreen();
  expect(screen.getByText('1 stop · 1 product')).toBeOnTheScreen();
});

test('a kit needs at least one stop', async () => {
  await renderToday();

  await pressButton('Select none');

  expect(screen.getByRole('button', {name: 'Build kit'})).toBeDisabled();
});

test('adds a machine that needs no service', async () => {
  await renderToday();

  await pressButton('Add a stop');
  await pressButton(/Clinic hall/);

  expect(screen.getByRole('checkbox', {name: /Clinic hall/})).toBeChecked();
  expect(screen.getByText('23 units')).toBeOnTheScreen();
});

test('pull-to-refresh selects a newly due machine and keeps a deselection', async () => {
  const serverData = buildRouteData();
  await renderApp({backend: createFakeBackend(serverData)});
  await pressControl('checkbox', /Gym entrance/);
  serverData.organization = buildOrganization({restockThresholdPct: 95});

  const [list] = screen.container.queryAll(element => element.props.refreshControl);
  await act(() => list?.props.refreshControl.props.onRefresh());

  expect(await screen.findByRole('checkbox', {name: /Clinic hall/})).toBeChecked();
  expect(screen.getByRole('checkbox', {name: /Gym entrance/})).not.toBeChecked();
});

test('uses the weekday of the organization’s time zone', async () => {
  await renderToday({
    organization: buildOrganization({timeZone: 'Pacific/Auckland'}),
    routes: [buildRoute({weekdays: [1]})],
  });

  expect(screen.getByText('No route today')).toBeOnTheScreen();
});

test('offers a route that is scheduled on another day', async () => {
  await renderToday({routes: [buildRoute({weekdays: [2, 4]})]});

  await pressButton(/Tue, Thu/);

  expect(screen.getByRole('checkbox', {name: /Library lobby/})).toBeChecked();
});

test('switches between two routes of the same day', async () => {
  await renderToday({
    routes: [buildRoute(), buildRoute({id: 'route-2', name: 'Uptown', machineIds: ['machine-2']})],
  });

  await pressButton(/Downtown/);
  await pressControl('radio', /Uptown/);

  expect(screen.getByRole('checkbox')).toHaveTextContent(/Gym entrance/);
});

test('a machine can be added to today from its detail screen', async () => {
  await renderToday();
  await pressControl('tab', 'Machines');
  await pressButton(/Clinic hall/);

  await pressButton('Add to today');

  expect(screen.getByText('On today’s list for Downtown.')).toBeOnTheScreen();
});

test('a machine that is serviced after its kit was built leaves the list', async () => {
  await renderToday();
  await pressButtons('Build kit', 'Back');

  await pressControl('tab', 'Machines');
  await pressButtons(/Library lobby/, 'Visit now', 'Count 3', 'Complete visit', 'Back');
  await pressControl('tab', 'Today');

  expect(screen.getByRole('checkbox')).toHaveTextContent(/Gym entrance/);
});
