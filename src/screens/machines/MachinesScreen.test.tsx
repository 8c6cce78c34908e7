import {act, screen} from '@testing-library/react-native';

import {fillField, pressButton, pressControl} from '../../../dev/testing/actions';
import {createFakeBackend} from '../../../dev/testing/createFakeBackend';
import {createJsonResponse, createPageResponse} from '../../../dev/testing/FakeBackend';
import {buildMachine, buildRoute, TEST_TIME} from '../../../dev/testing/records';
import {createFleetBackend, renderMachines} from '../../../dev/testing/renderMachines';

describe('for a driver', () => {
  async function renderOwnMachines() {
    const machines = [
      buildMachine(),
      buildMachine({
        id: 'gym',
        name: 'Gym entrance',
        locationText: 'Northside',
        lastVisitAt: TEST_TIME,
      }),
      buildMachine({id: 'pier', name: 'Pier kiosk', archived: true}),
    ];
    const routes = [
      buildRoute({machineIds: ['machine-1', 'gym', 'pier']}),
      buildRoute({id: 'route-2', machineIds: ['gym']}),
    ];
    await renderMachines(createFakeBackend({machines, routes}));
  }

  test('each active machine of the driver’s routes is counted once', async () => {
    await renderOwnMachines();

    expect(screen.getByRole('radio', {name: 'All · 2'})).toBeChecked();
  });

  test('"Needs service" hides machines without a reason', async () => {
    await renderOwnMachines();

    await pressControl('radio', 'Needs service · 1');

    expect(screen.getByText('Library lobby')).toBeOnTheScreen();
    expect(screen.queryByText('Gym entrance')).not.toBeOnTheScreen();
  });

  test('search matches words of the name and the location', async () => {
    await renderOwnMachines();

    await fillField('Search by name or location', 'north GYM');

    expect(screen.getByText('Gym entrance')).toBeOnTheScreen();
    expect(screen.queryByText('Library lobby')).not.toBeOnTheScreen();
  });

  test('a driver without a route is told to ask for one', async () => {
    await renderMachines(createFakeBackend({routes: [], machines: []}));

    expect(screen.getByText(/Ask your manager to assign you a route/)).toBeOnTheScreen();
  });
});

describe('for a manager', () => {
  async function renderFleetWithoutMatches() {
    const {backend} = await renderMachines();
    await screen.findByText('Library lobby');
    backend.setRoute('GET /machines', () => createPageResponse([]));
    return () => backend.getRequests('GET /machines').at(-1)?.params;
  }

  test('a machine shows its fill level and reasons', async () => {
    await renderMachines();

    expect(await screen.findByText('80% full')).toBeOnTheScreen();
    expect(screen.getByText('Overdue')).toBeOnTheScreen();
  });

  test('the server applies the "Needs service" filter', async () => {
    const getLastParams = await renderFleetWithoutMatches();

    await pressControl('radio', 'Needs service · 1');

    expect(await screen.findByText('Nothing needs service')).toBeOnTheScreen();
    expect(getLastParams()).toEqual({page: 1, needsService: true});
  });

  test('the server applies the search', async () => {
    const getLastParams = await renderFleetWithoutMatches();

    await fillField('Search by name or location', 'pier ');

    expect(await screen.findByText('No machines found')).toBeOnTheScreen();
    expect(getLastParams()).toEqual({page: 1, search: 'pier'});
  });

  test('a manager who drives sees their own machines offline', async () => {
    const ownData = {routes: [buildRoute()], machines: [buildMachine({name: 'Gym entrance'})]};
    const {controls} = await renderMachines(createFleetBackend(buildMachine(), ownData));

    await act(() => controls.updateSettings({isAirplaneMode: true}));

    expect(await screen.findByText('On your routes')).toBeOnTheScreen();
    expect(screen.getByRole('button', {name: /Gym entrance/})).toBeOnTheScreen();
  });

  test('an empty fleet leads to the editor', async () => {
    const backend = createFleetBackend();
    backend.setRoute('GET /machines/counts', () =>
      createJsonResponse({machineCount: 0, needsServiceCount: 0}),
    );
    await renderMachines(backend);

    await pressButton('Add a machine');

    expect(screen.getByRole('heading', {name: 'New machine'})).toBeOnTheScreen();
  });
});
