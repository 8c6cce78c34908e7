import type {Account, Business} from '../../dev/client/Business';
import {getLocalDate} from '../../src/domain/dates';
import type {Machine, Route, StopOutcome} from '../../src/services/generatedApi';
import {captureScreen} from '../support/captureScreen';
import {test} from '../support/fixtures';
import {launchAppAs, tapButton, tapTab, updateDeviceSettings} from '../support/phone';

const LONG_NAME = 'Northside Medical Center, outpatient wing, third floor lobby';

async function addMachines(business: Business): Promise<Machine[]> {
  const machines = [];
  for (const [name, locationText] of [
    ['Library lobby', 'Main Library'],
    ['Clinic waiting room', 'Harbor Clinic'],
    ['Depot break room', 'Transit Depot'],
    [LONG_NAME, LONG_NAME],
    ['Gym entrance', 'Northside Gym'],
    ['Courthouse hall', 'County Court'],
  ]) {
    machines.push(await business.addMachine({name, locationText, slots: []}));
  }
  return machines;
}

async function uploadKit(driver: Account, route: Route, outcomes: StopOutcome[]): Promise<void> {
  await driver.api.put(`/kits/${crypto.randomUUID()}`, {
    routeId: route.id,
    date: getLocalDate(Date.now(), 'America/New_York'),
    status: 'locked',
    stops: outcomes.map((outcome, index) => ({machineId: route.machineIds[index], outcome})),
    lines: [],
  });
}

test('routes and the editor', async ({page, business, driver}) => {
  const machines = (await addMachines(business)).slice(0, 4);
  const downtown = await business.addRoute(driver, machines, {weekdays: [1, 4]});
  const campus = await business.addRoute(driver, machines, {name: 'Campus'});
  await business.addRoute(driver, [], {
    name: LONG_NAME,
    driverUid: null,
    weekdays: [2, 3, 4, 6, 7],
  });
  await uploadKit(driver, downtown, ['completed', 'skipped', 'pending', 'pending']);
  await uploadKit(driver, campus, ['completed', 'completed']);
  await launchAppAs(page, business.manager);

  await tapTab(page, 'Routes');
  await page.getByText('On the road').waitFor();
  await captureScreen(page, 'routes-list');
  await tapButton(page, 'Review');
  await captureScreen(page, 'routes-unrouted');
  await tapButton(page, /Gym entrance/);
  await page.getByRole('radio', {name: 'Campus'}).waitFor();
  await captureScreen(page, 'routes-add-to-route');
  await tapButton(page, 'Close');
  await tapButton(page, 'Close');

  await tapButton(page, /Downtown/);
  await page.getByRole('button', {name: '1 Library lobby'}).waitFor();
  await captureScreen(page, 'routes-editor');
  await tapButton(page, /Clinic waiting room/);
  await captureScreen(page, 'routes-editor-stop');
  await tapButton(page, 'Done');
  await tapButton(page, /^Driver/);
  await page.getByRole('radio', {name: '(you)'}).waitFor();
  await captureScreen(page, 'routes-editor-driver');
  await tapButton(page, 'Close');
  await tapButton(page, 'Archive route');
  await captureScreen(page, 'routes-editor-on-the-road');
  await tapButton(page, 'Cancel');
  await updateDeviceSettings(page, {isAirplaneMode: true});
  await tapButton(page, 'Save');
  await page.getByRole('alert').waitFor();
  await captureScreen(page, 'routes-editor-offline');
});

test('routes without data', async ({page, business}) => {
  await launchAppAs(page, business.manager);
  const {promise: releaseSignal, resolve: releaseRequest} = Promise.withResolvers<void>();
  await page.route('**/routes?*', async route => {
    await releaseSignal;
    await route.fulfill({status: 500});
  });

  await tapTab(page, 'Routes');
  await captureScreen(page, 'routes-loading');
  releaseRequest();
  await page.getByRole('button', {name: 'Retry'}).waitFor();
  await captureScreen(page, 'routes-failed');
  await page.unrouteAll();
  await tapButton(page, 'Retry');
  await page.getByText('No routes yet').waitFor();
  await captureScreen(page, 'routes-empty');
  await tapButton(page, 'Add first route');
  await tapButton(page, 'Save');
  await captureScreen(page, 'routes-editor-new');
});
