import {createEmail} from '../../dev/client/Business';
import {requestLinkToken} from '../../dev/client/signIn';
import {captureScreen} from '../support/captureScreen';
import {test} from '../support/fixtures';
import {
  getServerUrls,
  launchApp,
  launchAppAs,
  openLink,
  tapButton,
  tapTab,
  updateDeviceSettings,
} from '../support/phone';
import {requestLinkOnScreen, submitLinkCode} from '../support/signIn';

const LONG_NAME = 'Maximiliana Alexandrina Featherstonehaugh-Villanueva de Souza';
const UNKNOWN_LINK = 'fillrun://auth/open?token=ABCDEFGHJKLM';

test('sign-in', async ({page}) => {
  await page.goto(`${getServerUrls().apiUrl}/auth/open?token=ABCDEFGHJKLM`);
  await captureScreen(page, 'accounts-open-page');
  await launchApp(page);
  await page.getByRole('textbox', {name: 'E-mail'}).waitFor();
  await captureScreen(page, 'accounts-sign-in');

  const response = Promise.withResolvers<void>();
  await page.route('**/auth/verify', route => response.promise.then(() => route.continue()));
  await openLink(page, UNKNOWN_LINK);
  await captureScreen(page, 'accounts-link-slow');
  response.resolve();
  await page.getByRole('alert').waitFor();
  await captureScreen(page, 'accounts-link-refused');
  await tapButton(page, 'Close');

  await updateDeviceSettings(page, {isAirplaneMode: true});
  await page.getByRole('textbox', {name: 'E-mail'}).fill('maya@example.com');
  await tapButton(page, 'Send sign-in link');
  await captureScreen(page, 'accounts-sign-in-offline');
});

test('onboarding', async ({page}) => {
  const token = await requestLinkOnScreen(page, createEmail());
  await page.getByText('Check your mail').waitFor();
  await captureScreen(page, 'accounts-check-mail');
  await submitLinkCode(page, token);
  await page.getByText('Welcome').waitFor();
  await captureScreen(page, 'accounts-welcome');
  await tapButton(page, /Join with an invite code/);
  await tapButton(page, 'Join');
  await captureScreen(page, 'accounts-join-invalid');
  await tapButton(page, 'Back');
  await tapButton(page, /Create an organization/);
  await captureScreen(page, 'accounts-create-organization');
  await tapButton(page, /^Currency/);
  await captureScreen(page, 'accounts-currency');
});

test('drivers', async ({page, secondPage, business}) => {
  await launchAppAs(page, business.manager);
  await tapTab(page, 'Setup');
  await tapTab(page, 'Drivers');
  await page.getByText('No drivers yet').waitFor();
  await captureScreen(page, 'accounts-drivers-empty');
  await tapButton(page, 'Add first driver');
  await captureScreen(page, 'accounts-new-invite');
  await tapButton(page, 'Create invite');
  await page.getByText('Driver invite').waitFor();
  await captureScreen(page, 'accounts-invite');
  await tapButton(page, 'Close');

  await business.addMember('manager', {displayName: 'Priya Nair'});
  await business.addMember('driver');
  const driver = await business.addMember('driver', {displayName: LONG_NAME});
  const machine = await business.addMachine({slots: []});
  const route = await business.addRoute(driver, [machine]);
  await driver.api.put(`/kits/${crypto.randomUUID()}`, {
    routeId: route.id,
    date: '2027-01-11',
    status: 'locked',
    stops: [{machineId: machine.id, outcome: 'pending'}],
    lines: [],
  });
  await page.getByText('1 route').waitFor();
  await captureScreen(page, 'accounts-drivers');
  await tapButton(page, /Maximiliana/);
  await captureScreen(page, 'accounts-member');
  await tapButton(page, 'Deactivate driver');
  await captureScreen(page, 'accounts-deactivate');
  await tapButton(page, 'Deactivate');
  await page.getByText('Souza deactivated').waitFor();

  await launchApp(secondPage);
  const token = await requestLinkToken(getServerUrls(), driver.member.email);
  await openLink(secondPage, `fillrun://auth/open?token=${token}`);
  await secondPage.getByText('Your access is turned off').waitFor();
  await captureScreen(secondPage, 'accounts-link-deactivated');
});

test('a manager’s settings', async ({page, business}) => {
  await launchAppAs(page, business.manager);
  await tapButton(page, 'Settings');
  await captureScreen(page, 'accounts-settings');
  for (const title of [
    'Restock threshold',
    'Time zone',
    'Sign out',
    'Delete account',
    'Delete organization',
  ]) {
    await tapButton(page, new RegExp(title));
    await captureScreen(page, `accounts-${title.toLowerCase().replace(' ', '-')}`);
    await tapButton(page, 'Close');
  }
});

test('a driver’s settings', async ({page, business}) => {
  await launchAppAs(page, await business.addMember('driver', {displayName: LONG_NAME}));
  await updateDeviceSettings(page, {isNotificationDenied: true});
  await page.reload();
  await tapTab(page, 'Settings');
  await updateDeviceSettings(page, {isAirplaneMode: true});
  await captureScreen(page, 'accounts-settings-driver-offline');
  await openLink(page, UNKNOWN_LINK);
  await captureScreen(page, 'accounts-link-signed-in');
});
