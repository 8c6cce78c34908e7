import type {Account, Business} from '../../dev/client/Business';
import {getTimestampDaysAgo, uploadServiceVisit} from '../../dev/client/visits';
import {createCatalog} from '../../dev/demo/fleet';
import {captureScreen, captureWithText} from '../support/captureScreen';
import {test} from '../support/fixtures';
import {
  fillFields,
  launchAppAs,
  scanBarcode,
  tapButton,
  tapTab,
  updateDeviceSettings,
} from '../support/phone';
import {completeVisit, countSlots, takePhoto} from '../support/stop';

const LONG_NAME = 'International terminal arrivals hall, beside baggage claim 12';

async function createFleet(business: Business, driver: Account): Promise<void> {
  const {drinks, snacks} = await createCatalog(business);
  const products = [...drinks.slice(0, 6), ...snacks];
  const library = await business.addMachine({
    accessNotes: 'Sign in at the front desk. Opens at 8.',
    lat: 40.7532,
    lng: -73.9822,
    slots: products.slice(0, 18).map(({id}, index) => ({
      code: `${'ABC'[Math.floor(index / 6)]}${(index % 6) + 1}`,
      productId: id,
      par: index % 5 === 3 ? 7 : 10,
      level: 10,
      levelAt: getTimestampDaysAgo(14),
    })),
  });
  const airport = await business.addMachine({
    name: LONG_NAME,
    locationText: 'Harbor International Airport, terminal 4, after the customs exit',
    slots: products.slice(0, 20).map(({id}, index) => ({
      code: String(index < 10 ? 101 + index : 191 + index),
      productId: index === 4 ? null : id,
      capacity: 99,
      level: index * 5,
    })),
  });
  const gym = await business.addMachine({
    name: 'Gym entrance',
    locationText: 'Northside Gym',
    slots: drinks.slice(0, 2).map(({id}) => ({productId: id})),
  });
  await business.addMachine({name: 'Pier kiosk', locationText: '', slots: []});
  await business.addRoute(driver, [library, airport, gym]);
  await uploadServiceVisit(driver, gym, {counts: [0, 0]});
  await uploadServiceVisit(driver, library, {
    counts: [3, 0, 5, 4, 7, 2, 1, 3, 6, 8, 2, 5, 0, 4, 3, 2, 9, 3],
    completedAt: getTimestampDaysAgo(7),
  });
  await business.manager.api.patch(`/slots/${library.slots[2]?.id}`, {productId: drinks[6]?.id});
}

test('fleet states', async ({page, business}) => {
  const response = Promise.withResolvers<void>();
  await launchAppAs(page, business.manager);
  await page.route(/\/machines[?/]/, route =>
    response.promise.then(() => route.fulfill({status: 500})),
  );
  await tapTab(page, 'Machines');
  await captureScreen(page, 'machines-loading');
  response.resolve();
  await captureWithText(page, 'Couldn’t load this', 'machines-failed');
  await page.unrouteAll();
  await updateDeviceSettings(page, {isAirplaneMode: true});
  await tapButton(page, 'Retry');
  await captureWithText(page, 'No connection', 'machines-offline');
  await updateDeviceSettings(page, {isAirplaneMode: false});
  await page.reload();
  await tapTab(page, 'Machines');
  await captureWithText(page, 'Your fleet starts here', 'machines-empty');
});

test('machine detail states', async ({page, business}) => {
  const machine = await business.addMachine({slots: []});
  const response = Promise.withResolvers<void>();
  await launchAppAs(page, business.manager);
  await page.route(`**/machines/${machine.id}`, route =>
    response.promise.then(() => route.fulfill({status: 500})),
  );
  await tapTab(page, 'Machines');
  await tapButton(page, /Library lobby/);
  await captureScreen(page, 'machines-detail-loading');
  response.resolve();
  await captureWithText(page, 'Couldn’t load this', 'machines-detail-failed');
  await tapButton(page, 'Back');
  await fillFields(page, {'Search by name or location': 'Stadium'});
  await captureWithText(page, 'No machines found', 'machines-no-matches');
});

test('fleet and machine detail for a manager', async ({page, business, driver}) => {
  await createFleet(business, driver);
  await launchAppAs(page, business.manager);
  await tapTab(page, 'Machines');
  await captureWithText(page, 'Library lobby', 'machines-fleet');
  await tapButton(page, /International terminal/);
  await captureWithText(page, 'full, estimated', 'machines-detail-long');
  await tapTab(page, 'Visits');
  await captureWithText(page, 'No visits yet', 'machines-detail-no-visits');
  await tapTab(page, 'Photos');
  await captureWithText(page, 'No photos yet', 'machines-detail-no-photos');
  await tapButton(page, 'Back');
  await tapButton(page, /Pier kiosk/);
  await captureWithText(page, 'No slots yet', 'machines-detail-no-slots');
  await tapButton(page, 'Back');
  await tapButton(page, /Library lobby/);
  await captureWithText(page, 'full, estimated', 'machines-detail');
  await tapButton(page, /^A3: /);
  await captureScreen(page, 'machines-detail-slot');
  await tapButton(page, 'Close');
  await tapButton(page, 'Edit machine');
  await page.getByText('Archive machine').scrollIntoViewIfNeeded();
  await captureScreen(page, 'machines-editor-pin');
  await tapTab(page, 'Slots');
  await page.getByRole('radio', {name: /^A3, /}).click();
  await captureScreen(page, 'machines-editor-planned-swap');
  await tapButton(page, 'Remove slot A3');
  await captureScreen(page, 'machines-editor-remove-slot');
  await tapButton(page, 'Close');
  await tapButton(page, 'Add slot');
  await captureScreen(page, 'machines-editor-slot-code');
  await tapButton(page, 'Close');
  await tapButton(page, '3 rows × 6');
  await tapButton(page, 'Decrease Rows');
  await captureScreen(page, 'machines-editor-grid-sheet');
});

test('machines for a driver without a connection', async ({page, business, driver}) => {
  await createFleet(business, driver);
  await launchAppAs(page, driver);
  await updateDeviceSettings(page, {isAirplaneMode: true});
  await tapTab(page, 'Machines');
  await captureScreen(page, 'machines-driver');
  await tapButton(page, /Library lobby/);
  await captureScreen(page, 'machines-driver-detail');
  await tapButton(page, 'Visit now');
  await countSlots(page, [3, 0]);
  await takePhoto(page);
  await completeVisit(page, 'Leave uncounted');
  await tapTab(page, 'Visits');
  await captureWithText(page, 'Retry', 'machines-driver-visits-offline');
  await updateDeviceSettings(page, {isAirplaneMode: false});
  await captureWithText(page, '113 filled', 'machines-driver-visits');
  await tapTab(page, 'Photos');
  await page.getByRole('button', {name: 'Photo 1'}).waitFor();
  await captureScreen(page, 'machines-driver-photos');
});

test('new machine', async ({page, business, driver}) => {
  await createFleet(business, driver);
  await launchAppAs(page, business.manager);
  await tapTab(page, 'Setup');
  await page.getByRole('tab', {name: 'Machines'}).first().click();
  await captureWithText(page, '18 slots', 'machines-setup-tab');
  await tapButton(page, 'Add machine');
  await tapButton(page, 'Save');
  await captureScreen(page, 'machines-editor-details');
  await tapButton(page, 'Next: slots');
  await captureScreen(page, 'machines-editor-no-slots');
  await tapButton(page, 'Copy from a machine');
  await captureWithText(page, 'Pier kiosk', 'machines-editor-copy');
  await tapButton(page, 'Close');
  await tapButton(page, 'Create 30 slots');
  for (const name of ['Cola 330 ml', 'Cola Zero 330 ml', 'Energy drink 250 ml', 'Spring water']) {
    await tapButton(page, name);
    await tapButton(page, name);
  }
  await captureScreen(page, 'machines-editor-slots');
  await tapButton(page, 'Scan barcode');
  await page.getByLabel('Simulated barcode').waitFor();
  await scanBarcode(page, '049000028911');
  await captureScreen(page, 'machines-editor-unknown-barcode');
  await page.getByRole('radio', {name: /^B3, /}).click();
  await tapButton(page, 'Apply to row');
  await captureScreen(page, 'machines-editor-apply-to-row');
});
