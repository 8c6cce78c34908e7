import type {Page} from '@playwright/test';

import {getTimestampDaysAgo, uploadServiceVisit} from '../dev/client/visits';
import {expect, test} from './support/fixtures';
import {fillFields, launchAppAs, tapButton} from './support/phone';
import {expectFigure, openVisit} from './support/sales';

async function expectCorrection(page: Page, description: string): Promise<void> {
  await expect(page.getByText(description, {exact: true})).toBeVisible();
  await expect(page.getByText(/^Maya Chen · \w+ \d+, \d{4}, \d+:\d\d [AP]M$/)).toBeVisible();
}

async function returnToSales(page: Page): Promise<void> {
  await tapButton(page, 'Back');
  await page.getByRole('tab', {name: 'Visits'}).waitFor();
  await tapButton(page, 'Back');
}

// Two visits sell 5 and then 4 units at 2.00. Each test starts on the first of them.
test.beforeEach(async ({page, business, driver}) => {
  const cola = await business.addProduct({price: '2.00'});
  const machine = await business.addMachine({
    slots: [{productId: cola.id, level: 8, levelAt: getTimestampDaysAgo(4)}],
  });
  await business.addRoute(driver, [machine]);
  await uploadServiceVisit(driver, machine, {counts: [3], completedAt: getTimestampDaysAgo(2)});
  await uploadServiceVisit(driver, machine, {counts: [6], completedAt: getTimestampDaysAgo(1)});
  await launchAppAs(page, business.manager);
  await expectFigure(page, 'Revenue: $18.00');
  await openVisit(page, /Library lobby/, /7 filled/);
});

test('a corrected count keeps the fill-to level and changes Sales', async ({page}) => {
  await tapButton(page, /^A1 Cola/);
  await fillFields(page, {Counted: '5'});
  await tapButton(page, 'Save correction');

  await expectCorrection(page, 'Counted 3 → 5');
  await expectCorrection(page, 'Filled 7 → 5');
  await expectFigure(page, 'Sold: 3');
  await returnToSales(page);
  await expectFigure(page, 'Revenue: $14.00');
});

test('a corrected fill changes the sales of the next visit', async ({page}) => {
  await tapButton(page, /^A1 Cola/);
  await tapButton(page, 'Decrease Filled');
  await tapButton(page, 'Save correction');

  await expectCorrection(page, 'Filled 7 → 6');
  await expectFigure(page, 'Sold: 5');
  await returnToSales(page);
  await expectFigure(page, 'Revenue: $16.00');
});

test('a voided visit stays readable and leaves Sales', async ({page}) => {
  await tapButton(page, 'Void this visit');
  await tapButton(page, 'Void visit');

  await expectCorrection(page, 'Voided the visit');
  await expectFigure(page, 'Filled: 7');
  await returnToSales(page);
  await expectFigure(page, 'Revenue: $4.00');
});

test('a corrected price applies to every sale that had it', async ({page}) => {
  await tapButton(page, /^A1 Cola/);
  await tapButton(page, /^Correct the price/);
  await fillFields(page, {'Right price': '2,50'});
  await expect(page.getByText('$18.00 → $22.50')).toBeVisible();
  await tapButton(page, 'Correct price');

  await expectCorrection(page, 'Price $2.00 → $2.50');
  await returnToSales(page);
  await expectFigure(page, 'Revenue: $22.50');
});

test('cash that the driver did not enter can be added', async ({page}) => {
  await tapButton(page, 'Add cash collected');
  await fillFields(page, {'Amount in USD': '9,75'});
  await tapButton(page, 'Save amount');

  await expectCorrection(page, 'Amount none → $9.75');
  await returnToSales(page);
  await expectFigure(page, 'Cash collected: $9.75');
});
