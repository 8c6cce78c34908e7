import {getTimestampDaysAgo, uploadServiceVisit} from '../dev/client/visits';
import {expect, test} from './support/fixtures';
import {launchAppAs, tapButton} from './support/phone';
import {addColaMachine} from './support/routes';

test('acceptance 2: a slot below the restock threshold lists its machine as Low stock', async ({
  page,
  business,
  driver,
}) => {
  await addColaMachine(business, driver, [{capacity: 10, level: 3}]);

  await launchAppAs(page, driver);

  await expect(page.getByRole('checkbox', {name: 'Library lobby'})).toContainText('Low stock');
});

test('acceptance 3: a full machine that was visited yesterday is not listed', async ({
  page,
  business,
  driver,
}) => {
  const machine = await addColaMachine(business, driver, [
    {capacity: 10, level: 10, levelAt: getTimestampDaysAgo(8)},
  ]);
  await uploadServiceVisit(driver, machine, {counts: [10], completedAt: getTimestampDaysAgo(1)});

  await launchAppAs(page, driver);

  await expect(page.getByRole('heading', {name: 'All stocked'})).toBeVisible();
  await expect(page.getByText('Library lobby')).toBeHidden();
});

test('acceptance 4: the kit totals a product across machines', async ({page, business, driver}) => {
  const cola = await business.addProduct();
  await business.addRoute(driver, [
    await business.addMachine({slots: [{productId: cola.id, capacity: 10, level: 3}]}),
    await business.addMachine({name: 'Gym', slots: [{productId: cola.id, capacity: 10, level: 5}]}),
  ]);
  await launchAppAs(page, driver);

  await tapButton(page, 'Build kit');

  await expect(page.getByRole('textbox', {name: 'Units of Cola 330 ml'})).toHaveValue('12');
});
