import {createEmail} from '../dev/client/Business';
import {expect, test} from './support/fixtures';
import {fillFields, getServerUrls, launchAppAs, openLink, tapButton, tapTab} from './support/phone';
import {requestLinkOnScreen, submitLinkCode} from './support/signIn';

test('acceptance 10: a driver is shown neither Setup nor Sales', async ({page, driver}) => {
  await launchAppAs(page, driver);

  await expect(page.getByRole('tab')).toHaveText([
    /Today/,
    /Machines/,
    /Notifications/,
    /Settings/,
  ]);
  await expect(driver.api.get('/sales?from=2027-01-01&to=2027-01-07')).rejects.toThrow(
    'returned 403',
  );
});

test('a new user opens the mailed link and creates an organization', async ({
  page,
  secondPage: browserPage,
}) => {
  const token = await requestLinkOnScreen(page, createEmail());
  await browserPage.goto(`${getServerUrls().apiUrl}/auth/open?token=${token}`);
  const appUrl = await browserPage.getByRole('link', {name: 'Open Fillrun'}).getAttribute('href');

  await openLink(page, appUrl ?? '');
  await tapButton(page, /Create an organization/);
  await fillFields(page, {'Your name': 'Maya Chen', 'Organization name': 'Harbor Vending'});
  await tapButton(page, 'Create organization');

  await expect(page.getByText('Sales appear after the first completed visit')).toBeVisible();
});

test('an invited driver joins, and is signed out on deactivation', async ({
  page,
  secondPage: driverPage,
  business,
}) => {
  await launchAppAs(page, business.manager);
  await tapTab(page, 'Setup');
  await tapTab(page, 'Drivers');
  await tapButton(page, 'Add first driver');
  await tapButton(page, 'Create invite');
  const code = await page
    .getByRole('dialog')
    .getByText(/^[2-9A-Z]{6}$/)
    .innerText();
  await tapButton(page, 'Close');

  await submitLinkCode(driverPage, await requestLinkOnScreen(driverPage, createEmail()));
  await tapButton(driverPage, /Join with an invite code/);
  await fillFields(driverPage, {'Invite code': code, 'Your name': 'Diego Alvarez'});
  await tapButton(driverPage, 'Join');
  await expect(driverPage.getByText('No route today')).toBeVisible();

  await tapButton(page, /Diego Alvarez/);
  await tapButton(page, 'Deactivate driver');
  await tapButton(page, 'Deactivate');
  await expect(driverPage.getByText('You were signed out.')).toBeVisible();
});
