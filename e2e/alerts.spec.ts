import {expect, test} from './support/fixtures';
import {launchAppAs, tapButton} from './support/phone';
import {startRoute} from './support/routes';
import {skipStop} from './support/stop';

test('acceptance 11: a skipped stop notifies the manager and opens the machine', async ({
  page,
  secondPage: driverPage,
  business,
  driver,
}) => {
  const product = await business.addProduct();
  const machine = await business.addMachine({slots: [{productId: product.id, level: 3}]});
  await business.addRoute(driver, [machine]);
  await launchAppAs(page, business.manager);
  await launchAppAs(driverPage, driver);

  await startRoute(driverPage);
  await skipStop(driverPage, 'Site closed');

  await expect
    .poll(() => page.evaluate(() => window.deviceControls.shownMessages))
    .toMatchObject([{title: 'Library lobby', body: 'Skipped: Site closed', machineId: machine.id}]);
  await tapButton(page, 'Notifications, 1 unread');
  await tapButton(page, /Skipped: Site closed/);
  await expect(page.getByRole('heading', {name: 'Library lobby'})).toBeVisible();
  await expect(page.getByRole('button', {name: 'Visit now'})).toBeVisible();
});
