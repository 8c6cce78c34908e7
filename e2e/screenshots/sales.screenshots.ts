import type {Page} from '@playwright/test';

import {Business} from '../../dev/client/Business';
import {getTimestampDaysAgo, uploadServiceVisit} from '../../dev/client/visits';
import {createCatalog} from '../../dev/demo/fleet';
import {buildDailySales, buildSalesSummary} from '../../dev/testing/salesRecords';
import {createRange} from '../../src/utils/numbers';
import {captureScreen, captureWithText} from '../support/captureScreen';
import {test} from '../support/fixtures';
import {
  getServerUrls,
  launchAppAs,
  tapButton,
  tapTab,
  updateDeviceSettings,
} from '../support/phone';

const LONG_NAME = 'International terminal arrivals hall, beside baggage claim 12';
const LARGE_FIGURES = {revenue: '98765432109.85', unitsSold: 45_678_901};
const LARGE_YEAR = buildSalesSummary({
  ...LARGE_FIGURES,
  previousPeriod: {revenue: '0.00', unitsSold: 45_678_901},
  grossProfit: '45678901234.55',
  grossMarginPct: 52,
  uncostedRevenue: '10987654321.00',
  cashCollected: '34567890123.45',
  wasteUnits: 1_234_567,
  wasteCost: '987654321.10',
  dailyTotals: buildDailySales(
    '2024-01-11',
    createRange(366).map(index => Math.round(13e7 + 5e7 * Math.sin(index / 50))),
  ),
  products: [{...LARGE_FIGURES, productId: '1', name: LONG_NAME, wasteUnits: 1_234_567}],
  machines: [{...LARGE_FIGURES, machineId: '1', name: LONG_NAME, cashCollected: '34567890123.45'}],
});

async function recordFiveWeeks(business: Business): Promise<void> {
  const {drinks} = await createCatalog(business);
  const driver = await business.addMember('driver');
  const slots = drinks
    .slice(0, 12)
    .map(({id}) => ({productId: id, levelAt: getTimestampDaysAgo(40)}));
  const names = ['Library lobby', 'Gym entrance', LONG_NAME];
  for (const [machineIndex, name] of names.entries()) {
    const machine = await business.addMachine({name, slots});
    await business.addRoute(driver, [machine], {
      name: ['Downtown', 'Campus'][machineIndex] ?? name,
    });
    for (const visitIndex of createRange(12)) {
      await uploadServiceVisit(driver, machine, {
        counts: slots.map(
          (_, index) => (index % 4) + ((visitIndex * 5 + machineIndex * 3) % 7) + 1,
        ),
        lineFields: {2: {removed: 1, removalReason: 'expired'}},
        cashCollected: machineIndex === 0 ? '48.25' : null,
        completedAt: getTimestampDaysAgo(33 - visitIndex * 3 + machineIndex),
      });
    }
  }
  await business.addRoute(driver, [], {name: 'Harbor'});
}

async function captureScrolledTo(page: Page, text: string, name: string): Promise<void> {
  await page.getByText(text).evaluate(element => element.scrollIntoView());
  await captureScreen(page, name);
}

test('without sales', async ({page, business}) => {
  const response = Promise.withResolvers<void>();
  await page.route(/\/sales\?/, route => response.promise.then(() => route.fulfill({status: 500})));
  await launchAppAs(page, business.manager);
  await captureScreen(page, 'sales-loading');
  response.resolve();
  await captureWithText(page, 'Couldn’t load this', 'sales-failed');
  await page.unrouteAll();
  await updateDeviceSettings(page, {isAirplaneMode: true});
  await tapButton(page, 'Retry');
  await captureWithText(page, 'No connection', 'sales-offline');
  await updateDeviceSettings(page, {isAirplaneMode: false});
  await page.reload();
  await captureWithText(page, 'Sales appear after', 'sales-first-run');
  const product = await business.addProduct();
  const machine = await business.addMachine({slots: [{productId: product.id}]});
  await business.addRoute(await business.addMember('driver'), [machine]);
  await captureWithText(page, 'works out what sold', 'sales-no-visits');
});

test('with sales', async ({page, business}) => {
  await recordFiveWeeks(business);
  await launchAppAs(page, business.manager);
  await captureWithText(page, 'Daily revenue', 'sales-week');
  await captureScrolledTo(page, 'Gross profit', 'sales-profit');
  await tapButton(page, 'See all machines');
  await captureWithText(page, 'Highest revenue first', 'sales-all-machines');
  await tapButton(page, 'Back');
  await tapTab(page, '30 days');
  await tapButton(page, 'See all products');
  await captureWithText(page, 'Highest revenue first', 'sales-all-products');
  await tapButton(page, /wasted/);
  await captureWithText(page, 'All routes', 'sales-product');
  await tapButton(page, 'All routes');
  await captureWithText(page, 'Harbor', 'sales-route-filter');
  await page.getByRole('radio', {name: 'Harbor'}).click();
  await captureWithText(page, 'No sales in this period', 'sales-empty-period');
  await tapTab(page, 'Custom');
  await tapButton(page, 'Previous month');
  await page.getByRole('checkbox').nth(9).click();
  await page.getByRole('checkbox').nth(18).click();
  await captureScreen(page, 'sales-calendar');
});

test('one machine by week, then without signal', async ({page, business}) => {
  await recordFiveWeeks(business);
  await launchAppAs(page, business.manager);
  await tapButton(page, 'All machines');
  await page.getByRole('radio', {name: /International/}).waitFor();
  await captureScreen(page, 'sales-machine-filter');
  await page.getByRole('radio', {name: /International/}).click();
  await tapTab(page, 'Custom');
  await tapButton(page, '90 days');
  await captureWithText(page, 'Weekly revenue', 'sales-weekly');
  await page.route(/\/sales\?/, route => route.fulfill({status: 500}));
  await business.addProduct();
  await captureWithText(page, 'may be out of date', 'sales-refresh-failed');
  await updateDeviceSettings(page, {isAirplaneMode: true});
  await tapButton(page, 'Export as CSV');
  await captureWithText(page, 'Couldn’t export', 'sales-export-failed');
  await tapButton(page, 'See all products');
  await captureWithText(page, 'No connection', 'sales-all-products-offline');
});

test('while a price correction is applied', async ({page, business}) => {
  const summary = buildSalesSummary({isRepricing: true});
  await page.route(/\/sales\?/, route => route.fulfill({json: summary}));
  await launchAppAs(page, business.manager);
  await captureWithText(page, 'still being applied', 'sales-repricing');
});

for (const currency of ['USD', 'JPY']) {
  test(`a year of large amounts in ${currency}`, async ({page}) => {
    const business = await Business.create(getServerUrls(), {currency});
    await page.route(/\/sales\?/, route => route.fulfill({json: LARGE_YEAR}));
    await launchAppAs(page, business.manager);
    await tapTab(page, 'Custom');
    await tapButton(page, '365 days');
    await captureWithText(page, 'Monthly revenue', `sales-large-${currency}`);
    await captureScrolledTo(page, 'Monthly revenue', `sales-large-${currency}-chart`);
    await captureScrolledTo(page, 'Top products', `sales-large-${currency}-rankings`);
  });
}
