import type {Business} from '../../dev/client/Business';
import {getTimestampDaysAgo, uploadServiceVisit} from '../../dev/client/visits';
import type {Machine, Product} from '../../src/services/generatedApi';
import {captureScreen, captureWithText} from '../support/captureScreen';
import {test} from '../support/fixtures';
import {launchAppAs, tapButton, tapTab, updateDeviceSettings} from '../support/phone';
import {completeVisit, countSlots, skipStop} from '../support/stop';

const PRODUCTS = [
  {name: 'Cheese crackers', caseSize: 24},
  {name: 'Chocolate bar', caseSize: 48},
  {name: 'Cola 330 ml', caseSize: 12},
  {name: 'Energy drink 250 ml', caseSize: 24},
  {name: 'Granola bar', caseSize: null},
  {name: 'Iced tea 500 ml', caseSize: 12},
];

const MACHINES = [
  {
    name: 'Library lobby',
    locationText: 'Main Library, by the elevators',
    counts: [0, 2, 4, 3, 6, 5],
  },
  {
    name: 'Clinic waiting room',
    locationText: 'Harbor Clinic, 2nd floor',
    counts: [3, 6, 5, 7, 4, 6],
  },
  {name: 'Depot break room', locationText: 'Transit Depot, gate 4', counts: [7, 8, 3, 9, 6, 8]},
  {name: 'Gym entrance', locationText: 'Northside Gym', counts: [2, 5, 3, 1, 6, 5]},
  {name: 'Courthouse hall', locationText: 'County Court', counts: [9, 9, 8, 9, 8, 9]},
];

/** Half the rate of 4 days, over the 8 days since: today's estimates equal the last counts. */
async function addMachinesWithHistory(business: Business): Promise<Machine[]> {
  const products: Product[] = await Promise.all(
    PRODUCTS.map(fields => business.addProduct(fields)),
  );
  const levelAt = getTimestampDaysAgo(12);
  const slots = products.map(({id}) => ({productId: id, level: 10, levelAt}));
  return Promise.all(
    MACHINES.map(async ({counts, ...fields}, index) => {
      const serviceIntervalDays = index === 3 ? 7 : 14;
      const machine = await business.addMachine({...fields, serviceIntervalDays, slots});
      const completedAt = getTimestampDaysAgo(8);
      await uploadServiceVisit(business.manager, machine, {counts, completedAt});
      return machine;
    }),
  );
}

test('a route from Today to its summary', async ({page, business, driver}) => {
  await business.addRoute(driver, await addMachinesWithHistory(business));
  await launchAppAs(page, driver);
  await captureScreen(page, 'today-list');
  await tapButton(page, 'Add a stop');
  await captureScreen(page, 'today-add-stop');
  await tapButton(page, 'Close');

  await tapButton(page, 'Build kit');
  await page.getByRole('checkbox', {name: 'Cheese crackers'}).click();
  await page.getByRole('checkbox', {name: 'Chocolate bar'}).click();
  await captureScreen(page, 'kit-by-product');
  await tapTab(page, 'By machine');
  await captureScreen(page, 'kit-by-machine');
  await tapButton(page, 'Start route');
  await captureScreen(page, 'kit-unpicked');
  await tapButton(page, 'I loaded everything');

  await countSlots(page, [0, 2, 4, 3, 6, 5]);
  await completeVisit(page);
  await page.getByRole('heading', {name: 'Clinic waiting room'}).waitFor();
  await updateDeviceSettings(page, {isAirplaneMode: true});
  await skipStop(page);
  await page.getByRole('heading', {name: 'Depot break room'}).waitFor();
  await tapButton(page, 'Back');
  await captureScreen(page, 'today-on-the-road');
  await tapButton(page, 'View kit');
  await captureScreen(page, 'kit-locked');
  await tapButton(page, 'Back');

  await tapButton(page, 'End route');
  await page.getByRole('radio', {name: 'Out of time'}).click();
  await captureScreen(page, 'today-end-route');
  await tapButton(page, 'End route');
  await page.getByRole('heading', {name: 'Route summary'}).waitFor();
  await captureScreen(page, 'route-summary');
  await tapButton(page, 'Done');
  await updateDeviceSettings(page, {isAirplaneMode: false});
  await page.getByText('Every visit is uploaded.').waitFor();
  await captureScreen(page, 'today-finished');
});

test('long names and large amounts for a single operator', async ({page, business}) => {
  const name = 'Northside Medical Center, outpatient wing, third floor lobby';
  const product = await business.addProduct({
    name: 'Sparkling mineral water with lemon and elderflower, 500 ml',
    caseSize: 24,
  });
  const slots = Array.from({length: 120}, () => ({productId: product.id, capacity: 99, level: 9}));
  const machines = [
    await business.addMachine({name, locationText: name, slots}),
    await business.addMachine({
      slots: [{productId: product.id}, {productId: product.id, level: 1}],
    }),
  ];
  await business.addRoute(business.manager, machines, {name});
  await business.addRoute(business.manager, [], {name: 'Waterfront'});
  await launchAppAs(page, business.manager);
  await tapTab(page, 'Today');

  await page.getByRole('checkbox', {name: 'Library lobby'}).click();
  await captureScreen(page, 'today-long');
  await tapButton(page, 'Build kit');
  await captureScreen(page, 'kit-long');
  await tapButton(page, 'Back');
  await tapButton(page, /machines need service/);
  await captureScreen(page, 'today-route-choice');
  await page.getByRole('radio', {name: 'Waterfront'}).click();
  await captureScreen(page, 'today-no-machines');
});

test('a day without work', async ({page, business, driver}) => {
  const cola = await business.addProduct();
  const machine = await business.addMachine({slots: [{productId: cola.id, level: 10}]});
  const route = await business.addRoute(driver, [machine], {weekdays: []});
  await uploadServiceVisit(driver, machine, {counts: [10]});
  await launchAppAs(page, driver);

  await captureScreen(page, 'today-no-route');
  await tapButton(page, /Downtown/);
  await captureScreen(page, 'today-all-stocked');
  await tapButton(page, 'Add a stop anyway');
  await tapButton(page, /Library lobby/);
  await tapButton(page, 'Build kit');
  await captureScreen(page, 'kit-empty');
  await business.manager.api.patch(`/routes/${route.id}`, {archived: true});
  await captureWithText(page, 'no longer yours', 'kit-reassigned');
});
