import type {Account, Business} from '../../dev/client/Business';
import {getTimestampDaysAgo, uploadServiceVisit} from '../../dev/client/visits';
import {buildCorrection} from '../../dev/testing/visitRecords';
import type {Machine, Visit} from '../../src/services/generatedApi';
import {captureScreen, captureWithText} from '../support/captureScreen';
import {test} from '../support/fixtures';
import {fillFields, launchAppAs, tapButton, tapTab, updateDeviceSettings} from '../support/phone';
import {openVisit} from '../support/sales';
import {completeVisit, countSlots, takePhoto} from '../support/stop';

const PRODUCT_NAMES = [
  'Cola 330 ml',
  'Organic cold brew coffee with oat milk and vanilla, 12 fl oz',
  'Granola bar',
  'Spring water',
];

async function createMachine(business: Business, driver: Account): Promise<Machine> {
  const products = await Promise.all(PRODUCT_NAMES.map(name => business.addProduct({name})));
  const machine = await business.addMachine({
    slots: products.map(({id}) => ({productId: id, level: 8, levelAt: getTimestampDaysAgo(5)})),
  });
  await business.addRoute(driver, [machine]);
  return machine;
}

test('a manager’s corrections', async ({page, business, driver}) => {
  const machine = await createMachine(business, driver);
  const tea = await business.addProduct({name: 'Iced tea 500 ml'});
  await uploadServiceVisit(driver, machine, {
    counts: [3, 2, 4, 9],
    lineFields: {
      1: {
        productId: tea.id,
        swappedFromProductId: machine.slots[1]?.productId,
        removed: 2,
        filled: 10,
      },
      2: {removed: 2, removalReason: 'expired', filled: 8},
    },
    cashCollected: '1218.25',
    note: 'The coin return sticks. Left a note with the front desk.',
  });
  await uploadServiceVisit(driver, machine, {
    counts: [],
    kind: 'skipped',
    skipReason: 'Site closed',
  });
  await launchAppAs(page, business.manager);
  await openVisit(page, /Library lobby/, /Site closed/);
  await captureWithText(page, 'Skipped stop', 'visit-skipped');
  await tapButton(page, 'Back');
  await tapButton(page, /26 filled/);
  await captureWithText(page, 'Service visit', 'visit-service');
  await tapButton(page, /^A2 /);
  await tapButton(page, 'Increase Filled');
  await captureScreen(page, 'visit-correct-swap-refused');
  await tapButton(page, 'Decrease Filled');
  await tapButton(page, 'Increase Counted');
  await tapButton(page, /^Correct the price/);
  await fillFields(page, {'Right price': '2.50'});
  await captureWithText(page, '$12.00 → $15.00', 'visit-correct-price');
  await tapButton(page, 'Correct price');
  await tapButton(page, 'Save correction');
  await captureWithText(page, 'Slot A2', 'visit-corrected');
  await tapButton(page, 'Correct the cash');
  await fillFields(page, {'Amount in USD': '18.25'});
  await captureScreen(page, 'visit-correct-cash');
  await tapButton(page, 'Save amount');
  await page.getByText('$1,218.25 → $18.25').waitFor();
  await page.getByText('Void this visit').scrollIntoViewIfNeeded();
  await captureScreen(page, 'visit-manager-actions');
  await tapButton(page, 'Void this visit');
  await captureScreen(page, 'visit-void');
  await tapButton(page, 'Void visit');
  await page.getByText('no longer counts').scrollIntoViewIfNeeded();
  await captureScreen(page, 'visit-voided');
});

test('a price correction that is still being applied', async ({page, business, driver}) => {
  await uploadServiceVisit(driver, await createMachine(business, driver), {counts: [3]});
  const correction = buildCorrection({
    kind: 'price',
    productName: 'Cola 330 ml',
    originalPrice: '20.00',
    price: '2.00',
    isPending: true,
  });
  await page.route(/\/visits\//, async route => {
    const visit: Visit = await (await route.fetch()).json();
    await route.fulfill({json: {...visit, corrections: [correction]}});
  });
  await launchAppAs(page, business.manager);
  await openVisit(page, /Library lobby/, /7 filled/);
  await page.getByText('still being updated').scrollIntoViewIfNeeded();
  await captureScreen(page, 'visit-price-pending');
});

test('a driver’s visits without signal', async ({page, business, driver}) => {
  const machine = await createMachine(business, driver);
  await uploadServiceVisit(driver, machine, {counts: [10, 10], kind: 'leveling'});
  const response = Promise.withResolvers<void>();
  await page.route(/\/visits\//, route =>
    response.promise.then(() => route.fulfill({status: 500})),
  );
  await launchAppAs(page, driver);
  await tapTab(page, 'Machines');
  await openVisit(page, /Library lobby/, /leveled/);
  await captureScreen(page, 'visit-loading');
  response.resolve();
  await captureWithText(page, 'Couldn’t load this', 'visit-failed');
  await page.unrouteAll();
  await tapButton(page, 'Retry');
  await captureWithText(page, 'records no sales', 'visit-leveling');
  await tapButton(page, 'Back');
  await updateDeviceSettings(page, {isAirplaneMode: true});
  await tapButton(page, 'Visit now');
  await countSlots(page, [3, 5, 0, 8]);
  await takePhoto(page);
  await completeVisit(page);
  await tapButton(page, /24 filled/);
  await captureWithText(page, 'It uploads when', 'visit-local');
});
