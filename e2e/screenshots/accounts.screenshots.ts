import {ApiClient} from '../../dev/client/ApiClient';
import {createEmail} from '../../dev/client/Business';
import {requestLinkToken} from '../../dev/client/signIn';
import {captureScreen, captureWithText} from '../support/captureScreen';
import {test} from '../support/fixtures';
import {
  fillFields,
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
const OPEN_PAGE_PATH = '/auth/open?token=ABCDEFGHJKLM';
const UNKNOWN_LINK = 'fillrun://auth/open?token=ABCDEFGHJKLM';

test('the mail and its link on a computer', async ({page, business}) => {
  const {apiUrl, inboxUrl} = getServerUrls();
  const [mail] = await new ApiClient(inboxUrl).get<{html: string}[]>(
    `/api/email?to.address=${business.manager.member.email}`,
  );
  await page.setContent(mail?.html ?? '');
  await captureWithText(page, 'Your sign-in link', 'accounts-mail');
  await page.goto(apiUrl + OPEN_PAGE_PATH);
  await captureWithText(page, 'enter this code', 'accounts-open-page-desktop');
  await page.goto(`${apiUrl}/auth/open`);
  await captureScreen(page, 'accounts-open-page-incomplete');
});

test.describe(() => {
  test.use({hasTouch: true, isMobile: true});

  test('the link in a phone’s browser', async ({page}) => {
    await page.goto(getServerUrls().apiUrl + OPEN_PAGE_PATH);
    await captureWithText(page, 'Open the app on this phone', 'accounts-open-page');
  });
});

test('sign-in', async ({page}) => {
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
  await fillFields(page, {'E-mail': 'maya@example.com'});
  await tapButton(page, 'Send sign-in link');
  await captureScreen(page, 'accounts-sign-in-offline');
});

test('onboarding', async ({page}) => {
  const token = await requestLinkOnScreen(page, createEmail());
  await captureWithText(page, 'Check your mail', 'accounts-check-mail');
  await submitLinkCode(page, 'ABCDEFGHJKLM');
  await captureWithText(page, 'This code isn’t valid', 'accounts-code-refused');
  await submitLinkCode(page, token);
  await captureWithText(page, 'Welcome', 'accounts-welcome');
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
  await captureWithText(page, 'No drivers yet', 'accounts-drivers-empty');
  await tapButton(page, 'Add first driver');
  await captureScreen(page, 'accounts-new-invite');
  await tapButton(page, 'Create invite');
  await captureWithText(page, 'Driver invite', 'accounts-invite');
  await tapButton(page, 'Revoke');
  await captureScreen(page, 'accounts-revoke-invite');
  await tapButton(page, 'Cancel');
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
  await captureWithText(page, '1 route', 'accounts-drivers');
  await tapButton(page, /Maximiliana/);
  await captureScreen(page, 'accounts-member');
  await tapButton(page, 'Deactivate driver');
  await captureScreen(page, 'accounts-deactivate');
  await tapButton(page, 'Deactivate');
  await page.getByText('Souza deactivated').waitFor();

  await launchApp(secondPage);
  const token = await requestLinkToken(getServerUrls(), driver.member.email);
  await openLink(secondPage, `fillrun://auth/open?token=${token}`);
  await captureWithText(secondPage, 'Your access is turned off', 'accounts-link-deactivated');
});

test('driver list states', async ({page, business}) => {
  const response = Promise.withResolvers<void>();
  await page.route(/\/members\?/, route =>
    response.promise.then(() => route.fulfill({status: 500})),
  );
  await launchAppAs(page, business.manager);
  await tapTab(page, 'Setup');
  await tapTab(page, 'Drivers');
  await captureScreen(page, 'accounts-drivers-loading');
  response.resolve();
  await captureWithText(page, 'Couldn’t load this', 'accounts-drivers-failed');
  await updateDeviceSettings(page, {isAirplaneMode: true});
  await tapButton(page, 'Retry');
  await captureWithText(page, 'No connection', 'accounts-drivers-offline');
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
  await tapButton(page, /Delete account/);
  await tapButton(page, 'Delete account');
  await captureWithText(page, 'needs a manager', 'accounts-last-manager');
  await tapButton(page, 'Close');
  await tapButton(page, /Maya Chen/);
  await captureScreen(page, 'accounts-name');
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
