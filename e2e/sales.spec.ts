import type {Page} from '@playwright/test';

import type {Account, Business} from '../dev/client/Business';
import {getTimestampDaysAgo, uploadServiceVisit} from '../dev/client/visits';
import {sumMoney} from '../src/domain/money';
import {expect, test} from './support/fixtures';
import {launchAppAs, tapButton} from './support/phone';
import {expectFigure, selectFilter} from './support/sales';

/** Downtown sells 5 at 2.00 and 3 at 1.10, of which only the first has a cost. Campus sells 2. */
async function recordSalesOnTwoRoutes(business: Business, driver: Account): Promise<void> {
  const cola = await business.addProduct({price: '2.00', cost: '0.80'});
  const chips = await business.addProduct({name: '=Chips', price: '1.10'});
  const slots = [cola, chips].map(({id}) => ({
    productId: id,
    level: 10,
    levelAt: getTimestampDaysAgo(5),
  }));
  const library = await business.addMachine({name: 'Library lobby', slots});
  const gym = await business.addMachine({name: 'Gym entrance', slots});
  await business.addRoute(driver, [library], {name: 'Downtown'});
  await business.addRoute(driver, [gym], {name: 'Campus'});
  const completedAt = getTimestampDaysAgo(3);
  await uploadServiceVisit(driver, library, {
    counts: [5, 7],
    lineFields: {0: {removed: 2, removalReason: 'expired'}},
    cashCollected: '12.45',
    completedAt,
  });
  await uploadServiceVisit(driver, gym, {counts: [8, 10], completedAt});
}

/** Reads the shared file by column. None of these tests' values has a comma or a quote. */
async function exportColumns(page: Page): Promise<(title: string) => string[]> {
  await tapButton(page, 'Export as CSV');
  const textHandle = await page.waitForFunction(() => window.deviceControls.sharedItems[0]?.text);
  const lines = String(await textHandle.jsonValue())
    .trim()
    .split('\r\n');
  const [titles = [], ...rows] = lines.map(line => line.split(','));
  return title => rows.flatMap(row => row[titles.indexOf(title)] || []);
}

test.beforeEach(async ({page, business, driver}) => {
  await recordSalesOnTwoRoutes(business, driver);
  await launchAppAs(page, business.manager);
});

test('acceptance 12: filtering Sales to one route shows only its machines’ totals', async ({
  page,
}) => {
  await expectFigure(page, 'Revenue: $17.30');

  await selectFilter(page, 'All routes', 'Campus');

  await expectFigure(page, 'Revenue: $4.00');
  await expectFigure(page, 'Units sold: 2');
  await expect(page.getByRole('button', {name: 'Cola 330 ml 2 sold $4.00'})).toBeVisible();
  await expect(page.getByRole('button', {name: 'Gym entrance 2 sold $4.00'})).toBeVisible();
  await expect(page.getByText('Library lobby')).toBeHidden();
});

test('Sales shows profit, revenue without a cost, waste and cash', async ({page}) => {
  await expectFigure(page, 'Gross profit: $8.40');
  await expect(page.getByText('Leaves out $3.30 of revenue with no cost')).toBeVisible();
  await expectFigure(page, 'Waste: 2 units');
  await expect(page.getByText('Expired or damaged, costing $1.60')).toBeVisible();
  await expectFigure(page, 'Cash collected: $12.45');
  await expect(
    page.getByRole('button', {name: /Library lobby.*\$13.30 \$12.45 cash/}),
  ).toBeVisible();
});

test('a product has its own chart, whose bars can be touched', async ({page}) => {
  await tapButton(page, /Cola 330 ml/);
  const chart = page.getByRole('slider', {name: 'Daily revenue'});
  await expect(chart).toHaveAttribute('aria-valuetext', /\$14.00, 7 sold/);

  await chart.click({position: {x: 10, y: 40}});

  await expect(chart).toHaveAttribute('aria-valuetext', /\$0.00, 0 sold/);
});

test('the sums of an export equal the filtered Sales screen to the cent', async ({page}) => {
  await selectFilter(page, 'All routes', 'Downtown');

  const getColumn = await exportColumns(page);

  await expectFigure(page, 'Revenue: $13.30');
  expect(sumMoney(getColumn('Revenue'))).toBe('13.300');
  await expectFigure(page, 'Gross profit: $6.00');
  expect(sumMoney(getColumn('Gross profit'))).toBe('6.000');
  await expectFigure(page, 'Cash collected: $12.45');
  expect(sumMoney(getColumn('Cash collected'))).toBe('12.450');
  await expectFigure(page, 'Units sold: 8');
  expect(getColumn('Units sold')).toEqual(['5', '3']);
  expect(getColumn('Product')).toEqual(['Cola 330 ml', "'=Chips"]);
});
