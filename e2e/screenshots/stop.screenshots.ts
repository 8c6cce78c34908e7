import {millisecondsInDay} from 'date-fns/constants';

import type {Account, Business} from '../../dev/client/Business';
import {getTimestampDaysAgo, uploadServiceVisit} from '../../dev/client/visits';
import {captureScreen, captureWithText} from '../support/captureScreen';
import {expect, test} from '../support/fixtures';
import {fillFields, launchAppAs, tapButton, updateDeviceSettings} from '../support/phone';
import {startRoute} from '../support/routes';
import {countSlots, openMachine, skipStop} from '../support/stop';

const PRODUCT_NAMES = [
  'Cola 330 ml',
  'Cola Zero 330 ml',
  'Iced tea 500 ml',
  'Spring water',
  'Orange juice',
  'Energy drink',
  'Lemonade 330 ml',
  'Salted chips',
  'Granola bar',
];
const LONG_NAME = 'Sparkling mineral water with blood orange and ginger, 500 ml';

async function addDueMachine(business: Business, driver: Account) {
  const products = await Promise.all(PRODUCT_NAMES.map(name => business.addProduct({name})));
  const machine = await business.addMachine({
    slots: products.map((product, index) => ({
      code: `${index < 6 ? 'A' : 'B'}${(index % 6) + 1}`,
      productId: product.id,
      par: 8,
      level: 10,
      levelAt: getTimestampDaysAgo(14),
    })),
  });
  await business.addRoute(driver, [machine]);
  await uploadServiceVisit(driver, machine, {
    counts: [3, 1, 5, 4, 7, 2, 6, 3, 4],
    completedAt: getTimestampDaysAgo(9),
  });
}

test('a stop on a route', async ({page, business, driver}) => {
  await addDueMachine(business, driver);
  await launchAppAs(page, driver);
  await startRoute(page);
  await countSlots(page, [3, 1, 6]);
  await captureScreen(page, 'stop-counting');

  await countSlots(page, [1]);
  await captureScreen(page, 'stop-running-out');
  await tapButton(page, 'Complete visit');
  await captureScreen(page, 'stop-shortage-question');
  await tapButton(page, 'Only what the kit held');
  await captureScreen(page, 'stop-uncounted-question');
  await tapButton(page, 'Go back');
  await tapButton(page, 'None left');
  await captureScreen(page, 'stop-none-left');

  await tapButton(page, 'A1 fill to: 10');
  await tapButton(page, 'Add: 7');
  await tapButton(page, '9');
  await captureScreen(page, 'stop-capacity-error');
  await tapButton(page, 'Par 8');
  await countSlots(page, [7, 3, 6, 4, 5]);
  await captureScreen(page, 'stop-counted');
});

test('the sheets of a stop', async ({page, business, driver}) => {
  await addDueMachine(business, driver);
  await launchAppAs(page, driver);
  await startRoute(page);
  await countSlots(page, [3, 1, 6]);
  await tapButton(page, 'Swap A3');
  await captureScreen(page, 'stop-swap-search');
  await tapButton(page, /Lemonade/);
  await captureScreen(page, 'stop-swap');
  await tapButton(page, 'Save swap');

  await tapButton(page, 'Remove');
  await captureScreen(page, 'stop-count-first');
  await countSlots(page, [6]);
  await captureScreen(page, 'stop-remove');
  await tapButton(page, 'Save removal');

  await tapButton(page, 'Add note');
  await fillFields(page, {Note: 'The coin return sticks.'});
  await captureScreen(page, 'stop-note');
  await tapButton(page, 'Done');
  await tapButton(page, 'Cash collected');
  await fillFields(page, {'Amount in USD': '123456789.50'});
  await captureScreen(page, 'stop-cash');
  await tapButton(page, 'Save amount');
  await tapButton(page, 'Skip');
  await tapButton(page, 'Skip stop');
  await captureScreen(page, 'stop-skip');
});

test('photos and leveling', async ({page, business, driver}) => {
  await addDueMachine(business, driver);
  await launchAppAs(page, driver);
  await openMachine(page);
  await tapButton(page, 'Level stock');
  await countSlots(page, [4]);
  await captureScreen(page, 'leveling');
  await tapButton(page, 'Cancel');
  await tapButton(page, 'Discard');

  await tapButton(page, 'Visit now');
  await updateDeviceSettings(page, {isCameraDenied: true});
  await tapButton(page, 'Photos');
  await captureScreen(page, 'photos-denied');
  await updateDeviceSettings(page, {isCameraDenied: false});
  await tapButton(page, 'Try again');
  await tapButton(page, 'Take photo');
  await captureScreen(page, 'photos-camera');
  for (let photoCount = 2; photoCount <= 5; photoCount += 1) {
    await tapButton(page, 'Take photo');
  }
  await captureScreen(page, 'photos-limit');
  await tapButton(page, 'Photo 2');
  await expect(page.getByText('2 of 5', {exact: true})).toBeVisible();
  await captureScreen(page, 'photos-viewer');
});

test('a stop with long names and large slots, offline', async ({page, business, driver}) => {
  const {id: productId} = await business.addProduct({name: LONG_NAME});
  const machine = await business.addMachine({
    name: 'Northside Community Recreation Center, upper east concourse',
    accessNotes: 'Sign in at the front desk. Opens at 8.',
    slots: [
      {code: 'TRAY-101', productId, capacity: 99, level: 12},
      {code: 'TRAY-102', productId: null},
      {code: 'TRAY-103', productId, capacity: 24, level: 20},
    ],
  });
  await business.addRoute(driver, [machine]);
  await launchAppAs(page, driver);
  await startRoute(page);
  await updateDeviceSettings(page, {isAirplaneMode: true});
  await countSlots(page, [14]);
  await captureScreen(page, 'stop-long-offline');
  await tapButton(page, 'Count 16 or more');
  await tapButton(page, '2');
  await captureScreen(page, 'stop-two-digits');

  await updateDeviceSettings(page, {isStorageFull: true});
  await tapButton(page, '0');
  await tapButton(page, 'Complete visit');
  await captureScreen(page, 'stop-write-failed');
});

test('a first fill and an interrupted visit', async ({page, business, driver}) => {
  const {id: productId} = await business.addProduct();
  const slots = [{productId}, {productId}];
  await business.addRoute(driver, [
    await business.addMachine({name: 'Gym entrance', slots}),
    await business.addMachine({slots}),
  ]);
  await launchAppAs(page, driver);
  await startRoute(page);
  await tapButton(page, 'Complete visit');
  await captureScreen(page, 'stop-first-fill');
  await tapButton(page, 'I filled them from empty');
  await captureWithText(page, 'Visit saved', 'stop-next');

  await countSlots(page, [0]);
  await tapButton(page, 'Discard this visit');
  await captureScreen(page, 'stop-discard');
  await tapButton(page, 'Keep');
  await tapButton(page, 'Back');
  await tapButton(page, 'End route');
  await captureScreen(page, 'today-end-route-open-visit');
  await tapButton(page, 'Cancel');
  await openMachine(page);
  await tapButton(page, 'Level stock');
  await captureScreen(page, 'leveling-open-visit');
  await updateDeviceSettings(page, {clockOffsetMs: millisecondsInDay});
  await tapButton(page, 'Open visit');
  await captureWithText(page, 'Unfinished visit', 'stop-unfinished');
});

test('a stop whose machine is no longer on the phone', async ({page, business, driver}) => {
  const route = await business.addRoute(driver, [await business.addMachine({slots: []})]);
  await launchAppAs(page, driver);
  await startRoute(page);
  await captureScreen(page, 'stop-no-slots');
  await skipStop(page);
  await tapButton(page, 'Done');
  await business.manager.api.patch(`/routes/${route.id}`, {machineIds: []});
  await page.getByText('Done for today').waitFor();

  const response = Promise.withResolvers<void>();
  await page.route('**/api/machines/*', request =>
    response.promise.then(() => request.fulfill({status: 500})),
  );
  await tapButton(page, /Library lobby/);
  await captureScreen(page, 'stop-loading');
  response.resolve();
  await captureWithText(page, 'Couldn’t load this', 'stop-failed');
});
