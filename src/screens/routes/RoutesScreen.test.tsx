import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {configureReanimatedLogger, ReanimatedLogLevel} from 'react-native-reanimated';

import {fillField, pressButton, pressButtons, pressControl} from '../../../dev/testing/actions';
import {
  createErrorResponse,
  createJsonResponse,
  createPageResponse,
  type FakeBackend,
  type RoutePattern,
} from '../../../dev/testing/FakeBackend';
import {buildMachine, buildMember} from '../../../dev/testing/records';
import {renderApp} from '../../../dev/testing/renderApp';
import {createSalesBackend} from '../../../dev/testing/renderSales';
import {buildRouteDetail, buildRouteSummary} from '../../../dev/testing/routeRecords';
import type {Machine, RouteDetail, RouteProgress, RouteSummary} from '../../services/generatedApi';
import {createRange} from '../../utils/numbers';

// react-native-sortables causes two warnings on each mount: it passes dependency arrays that only
// the web needs, and it observes a scroll view that has no native tag in Jest.
configureReanimatedLogger({level: ReanimatedLogLevel.error});

const MANAGER = buildMember({role: 'manager'});
const OTHER_DRIVER = buildMember({uid: 'member-2', displayName: 'Priya Nair'});
const PIER_MACHINE = buildMachine({id: 'machine-4', name: 'Pier kiosk'});
const PROGRESS: RouteProgress = {
  status: 'locked',
  date: '2027-01-11',
  completedStopCount: 2,
  skippedStopCount: 1,
  pendingStopCount: 2,
};

async function openRoutes({
  routes = [buildRouteSummary()],
  members = [MANAGER, OTHER_DRIVER],
  machines = [] as Machine[],
} = {}) {
  const backend = createSalesBackend();
  backend.setRoute('GET /routes', () => createPageResponse(routes));
  backend.setRoute('GET /members', () => createPageResponse(members));
  backend.setRoute('GET /machines', () => createPageResponse(machines));
  for (const pattern of ['GET /routes/:id', 'PATCH /routes/:id', 'POST /routes'] as const) {
    backend.setRoute(pattern, () => createJsonResponse(buildRouteDetail()));
  }
  await renderApp({backend});
  await pressControl('tab', 'Routes');
  return backend;
}

async function openEditor(fields?: Partial<RouteDetail>) {
  const backend = await openRoutes({machines: [PIER_MACHINE]});
  backend.setRoute('GET /routes/:id', () => createJsonResponse(buildRouteDetail(fields)));
  await pressButton(/Downtown/);
  await screen.findByLabelText('Name');
  return backend;
}

function getBodies(backend: FakeBackend, pattern: RoutePattern = 'PATCH /routes/:id') {
  return backend.getRequests(pattern).map(request => request.body);
}

async function saveRoute() {
  await pressButton('Save');
  await screen.findByRole('heading', {name: 'Routes'});
}

describe('the list', () => {
  test.each<[RegExp, Partial<RouteSummary>]>([
    [/On the road.*3 of 5 stops · 1 skipped/, {progress: PROGRESS}],
    [/Open since Jan 8/, {progress: {...PROGRESS, date: '2027-01-08'}}],
    [/Finished/, {progress: {...PROGRESS, status: 'done'}}],
    [/Not started/, {weekdays: [1]}],
    [/Not today/, {weekdays: [2]}],
    [/No driver.*Unassigned/, {driverUid: null, driverName: null}],
  ])('shows %s', async (expected, fields) => {
    await openRoutes({routes: [buildRouteSummary(fields)]});

    expect(await screen.findByRole('button', {name: /Downtown/})).toHaveTextContent(expected);
  });

  test('points out a machine on no route and appends it to a route', async () => {
    const backend = await openRoutes({machines: [PIER_MACHINE]});
    await screen.findByText('1 machine is on no route.');

    await pressButton('Review');
    await pressButton(/Pier kiosk/);
    await pressControl('radio', /Downtown/);

    await waitFor(() =>
      expect(getBodies(backend)).toEqual([
        {machineIds: ['machine-1', 'machine-2', 'machine-3', 'machine-4']},
      ]),
    );
  });
});

describe('a new route', () => {
  test('goes to the sole member, with the chosen days and machines', async () => {
    const backend = await openRoutes({routes: [], members: [MANAGER], machines: [PIER_MACHINE]});
    await pressButton('Add first route');

    await fillField('Name', ' Harbor ');
    await pressControl('checkbox', 'Sunday');
    await pressButton('Add machines');
    await pressControl('checkbox', /Pier kiosk/);
    await pressButton('Add 1 machine');
    await saveRoute();

    expect(getBodies(backend, 'POST /routes')).toEqual([
      {
        id: expect.any(String),
        name: 'Harbor',
        driverUid: 'member-1',
        weekdays: [1, 2, 3, 4, 5, 6],
        machineIds: ['machine-4'],
      },
    ]);
  });

  test('has no driver in an organization with several members', async () => {
    await openRoutes();

    await pressButton('Add route');

    expect(await screen.findByRole('button', {name: 'Driver: No driver'})).toBeOnTheScreen();
  });

  test('needs a name', async () => {
    await openRoutes();
    await pressButton('Add route');

    await pressButton('Save');

    expect(await screen.findByRole('alert')).toHaveTextContent('Enter a name.');
  });
});

describe('the editor', () => {
  test('saves only the edited field', async () => {
    const backend = await openEditor();

    await pressButton('Driver: Diego Alvarez');
    await pressControl('radio', /Priya Nair/);
    await saveRoute();

    expect(getBodies(backend)).toEqual([{driverUid: 'member-2'}]);
  });

  test('moves a stop without dragging', async () => {
    const backend = await openEditor();

    await pressButton(/Clinic hall/);
    await pressButton('Decrease Stop number');
    await pressButton('Done');
    await saveRoute();

    expect(getBodies(backend)).toEqual([{machineIds: ['machine-1', 'machine-3', 'machine-2']}]);
  });

  test('shows a long route in pages', async () => {
    const backend = await openRoutes();
    const machines = createRange(41).map(index =>
      buildMachine({id: `m${index}`, name: `Kiosk ${index + 1}`}),
    );
    backend.setRoute('GET /routes/:id', () => createJsonResponse(buildRouteDetail({machines})));
    await pressButton(/Downtown/);

    await fireEvent.press(await screen.findByText('Show more (1 left)'));

    expect(screen.getByText('Kiosk 41')).toBeOnTheScreen();
  });

  test('removes a stop', async () => {
    const backend = await openEditor();

    await pressButton(/Gym entrance/);
    await pressButton('Remove from route');
    await saveRoute();

    expect(getBodies(backend)).toEqual([{machineIds: ['machine-1', 'machine-3']}]);
  });

  test('keeps the input when the server refuses the driver', async () => {
    const backend = await openEditor();
    backend.setRoute('PATCH /routes/:id', () =>
      createErrorResponse(400, 'does_not_exist', 'driverUid'),
    );
    await fillField('Name', 'Uptown');

    await pressButton('Save');

    expect(await screen.findByRole('alert')).toHaveTextContent(/no longer active/);
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Uptown');
  });

  test('asks before discarding an edit', async () => {
    await openEditor();
    await pressControl('checkbox', 'Sunday');

    await pressButton('Back');

    expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
  });

  test('archives a route and restores it with Undo', async () => {
    const backend = await openEditor();

    await pressButton('Archive route');
    await pressButton('Undo');

    await screen.findByText('Downtown restored');
    expect(getBodies(backend)).toEqual([{archived: true}, {archived: false}]);
  });
});

describe('a route on the road', () => {
  test('is reassigned after a confirmation', async () => {
    const backend = await openEditor({isInProgress: true});
    await pressButton('Driver: Diego Alvarez');
    await pressControl('radio', /Priya Nair/);

    await pressButtons('Save', 'Reassign');

    await screen.findByText('Downtown saved');
    expect(getBodies(backend)).toEqual([{driverUid: 'member-2'}]);
  });

  test('is archived after a confirmation', async () => {
    const backend = await openEditor({isInProgress: true});

    await pressButtons('Archive route', 'Archive');

    await screen.findByText('Downtown archived');
    expect(getBodies(backend)).toEqual([{archived: true}]);
  });

  test('is renamed without a confirmation', async () => {
    const backend = await openEditor({isInProgress: true});
    await fillField('Name', 'Uptown');

    await saveRoute();

    expect(getBodies(backend)).toEqual([{name: 'Uptown'}]);
  });
});
