import type {Page} from '@playwright/test';

import type {Account} from '../dev/client/Business';
import {requestLinkToken} from '../dev/client/signIn';
import {listVisits} from '../dev/client/visits';
import {expect} from './support/fixtures';
import {
  expectStoredVisits,
  reduceCapacity,
  serviceStop,
  setAirplaneMode,
  test,
} from './support/offline';
import {
  getServerUrls,
  launchAppAs,
  openLink,
  tapButton,
  updateDeviceSettings,
} from './support/phone';
import {startRoute} from './support/routes';
import {expectFigure} from './support/sales';
import {completeVisit, countSlots, takePhoto} from './support/stop';

const LIBRARY_VISIT = {machineName: 'Library lobby', unitsSold: 10, photoCount: 0};
const GYM_VISIT = {machineName: 'Gym entrance', unitsSold: 10, photoCount: 0};

function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', {name});
}

async function signInByLink(page: Page, {member}: Account) {
  await expect(page.getByRole('textbox', {name: /e-?mail/i})).toBeVisible();
  const token = await requestLinkToken(getServerUrls(), member.email);
  await openLink(page, `${getServerUrls().apiUrl}/auth/open?token=${token}`);
}

function readDisk(page: Page) {
  return page.evaluate(() =>
    Object.entries(localStorage)
      .filter(([key]) => key.includes('/'))
      .sort(),
  );
}

test.beforeEach(({page, driver}) => launchAppAs(page, driver));

test('acceptance 8: a visit and its photo from airplane mode sync, and appear once in Sales', async ({
  page,
  secondPage,
  business,
}) => {
  await setAirplaneMode(page, true);
  await startRoute(page);
  await takePhoto(page);
  await serviceStop(page);
  await page.reload();
  await expect(getButton(page, /Library lobby.*Local/)).toBeVisible();
  await expect(getButton(page, 'Offline. 1 visit is saved on this phone.')).toBeVisible();

  await setAirplaneMode(page, false);

  await expect(getButton(page, /Library lobby.*Synced/)).toBeVisible();
  await expectStoredVisits(business.manager, [{...LIBRARY_VISIT, photoCount: 1}]);
  await launchAppAs(secondPage, business.manager);
  await expectFigure(secondPage, 'Units sold: 10');
  await expectFigure(secondPage, 'Revenue: $20.00');
});

test('the app reopens where it was killed, in a count and in a photo', async ({page, business}) => {
  await setAirplaneMode(page, true);
  await startRoute(page);
  await countSlots(page, [3]);

  await page.reload();
  await expect(getButton(page, 'A1 count: 3')).toBeVisible();
  await countSlots(page, [3]);
  await tapButton(page, 'Photos');
  await tapButton(page, 'Take photo');
  await expect(page.getByText('1 of 5 taken')).toBeVisible();

  await page.reload();
  await expect(page.getByText('1 of 5 taken')).toBeVisible();
  await tapButton(page, 'Done');
  await completeVisit(page, 'I filled up with spares');
  await setAirplaneMode(page, false);
  await expectStoredVisits(business.manager, [{...LIBRARY_VISIT, photoCount: 1}]);
});

test('Complete is tapped twice, and the response to the upload is lost', async ({
  page,
  business,
}) => {
  const statuses: number[] = [];
  await page.route('**/api/visits/*', async route => {
    const response = await route.fetch();
    statuses.push(response.status());
    await (statuses.length === 1 ? route.abort() : route.fulfill({response}));
  });
  await startRoute(page);
  await countSlots(page, [7, 7]);

  await getButton(page, 'Complete visit').evaluate((button: HTMLElement) => {
    button.click();
    button.click();
  });

  await expect.poll(() => statuses).toEqual([201, 200]);
  await expectStoredVisits(business.manager, [{...LIBRARY_VISIT, unitsSold: 2}]);
});

test('a Wi-Fi portal answers 200 with HTML', async ({page, business}) => {
  await page.route('**/api/**', route =>
    route.fulfill({contentType: 'text/html', body: '<h1>Guest Wi-Fi</h1>'}),
  );
  await startRoute(page);
  await serviceStop(page);
  await page.reload();
  await expect(getButton(page, 'Offline. 1 visit is saved on this phone.')).toBeVisible();
  await expect(getButton(page, /Library lobby.*Local/)).toBeVisible();

  await page.unrouteAll();

  await expectStoredVisits(business.manager, [LIBRARY_VISIT]);
});

test('a photo upload fails after its visit has synced', async ({page, business}) => {
  await page.route('**/api/visits/*/photos', route => route.fulfill({status: 500}));
  await startRoute(page);
  await takePhoto(page);
  await serviceStop(page);
  await page.reload();
  await expect(getButton(page, /Library lobby.*Synced/)).toBeVisible();
  await tapButton(page, /1 photo is saved on this phone/);

  await page.unrouteAll();

  await expect(page.getByText('Everything is uploaded')).toBeVisible();
  await expectStoredVisits(business.manager, [{...LIBRARY_VISIT, photoCount: 1}]);
});

test('after a 401, queued visits wait for their driver while another member uses the phone', async ({
  page,
  business,
  driver,
}) => {
  const otherDriver = await business.addMember('driver', {displayName: 'Priya Nair'});
  const memberPath = `/members/${driver.member.uid}`;
  await setAirplaneMode(page, true);
  await startRoute(page);
  await serviceStop(page);
  await countSlots(page, [3]);
  await business.manager.api.patch(memberPath, {active: false});
  await setAirplaneMode(page, false);

  await signInByLink(page, otherDriver);
  await expect(page.getByText('No route today')).toBeVisible();
  await setAirplaneMode(page, true);
  await expect(getButton(page, 'Offline. Nothing is waiting to upload.')).toBeVisible();
  await expect(page.getByText(/Library lobby|Gym entrance/)).toHaveCount(0);
  await expectStoredVisits(business.manager, []);

  await business.manager.api.patch(`/members/${otherDriver.member.uid}`, {active: false});
  await business.manager.api.patch(memberPath, {active: true});
  await setAirplaneMode(page, false);
  await signInByLink(page, driver);

  await expect(getButton(page, 'A1 count: 3')).toBeVisible();
  await expectStoredVisits(business.manager, [LIBRARY_VISIT]);
  expect(await listVisits(business.manager)).toMatchObject([{driverName: 'Diego Alvarez'}]);
});

test('the route is reassigned and a machine archived while the driver is offline', async ({
  page,
  business,
  machines,
  route,
}) => {
  const {api, member} = business.manager;
  await setAirplaneMode(page, true);
  await api.patch(`/routes/${route.id}`, {driverUid: member.uid});
  await api.patch(`/machines/${machines.gym.id}`, {archived: true});
  await startRoute(page);
  await takePhoto(page);
  await serviceStop(page);
  await serviceStop(page, {hasConfirmedSpares: true});
  await tapButton(page, /2 visits are saved on this phone/);

  await setAirplaneMode(page, false);

  await expect(page.getByText('Everything is uploaded')).toBeVisible();
  await expectStoredVisits(business.manager, [{...LIBRARY_VISIT, photoCount: 1}, GYM_VISIT]);
});

test('a refused visit blocks nothing, and is fixed and resent', async ({
  page,
  business,
  machines,
}) => {
  await setAirplaneMode(page, true);
  await reduceCapacity(business.manager, machines.library);
  await startRoute(page);
  await takePhoto(page);
  await serviceStop(page);
  await serviceStop(page, {hasConfirmedSpares: true});
  await setAirplaneMode(page, false);
  await expectStoredVisits(business.manager, [GYM_VISIT]);

  await tapButton(page, /1 visit couldn’t be uploaded/);
  await expect(
    page.getByText('A1: The count plus the fill is more than the slot holds.'),
  ).toBeVisible();
  await tapButton(page, 'Fix and resend');
  await tapButton(page, 'A1 fill to: 10');
  await tapButton(page, 'Full 8');
  await tapButton(page, 'Resend visit');

  await expect(page.getByText('Everything is uploaded')).toBeVisible();
  await expectStoredVisits(business.manager, [{...LIBRARY_VISIT, photoCount: 1}, GYM_VISIT]);
});

test('a pull arrives while kit ticks and a visit are still local', async ({
  page,
  business,
  machines,
}) => {
  const {api} = business.manager;
  await page.route(/\/api\/(kits|visits)\//, route => route.abort());
  await tapButton(page, 'Build kit');
  await page.getByRole('checkbox', {name: 'Cola 330 ml'}).click();

  await api.patch(`/products/${machines.library.slots[0]?.productId}`, {name: 'Cola Classic'});
  await expect(page.getByRole('checkbox', {name: 'Cola Classic'})).toBeChecked();

  await tapButton(page, 'Start route');
  await serviceStop(page);
  await tapButton(page, 'Back');
  await api.patch(`/machines/${machines.library.id}`, {name: 'Library hall'});
  await expect(getButton(page, /Library hall.*14 filled.*Local/)).toBeVisible();

  await page.unrouteAll();
  await page.reload();
  await expectStoredVisits(business.manager, [{...LIBRARY_VISIT, machineName: 'Library hall'}]);
});

test('a storage read fails at launch', async ({page, business}) => {
  await setAirplaneMode(page, true);
  await startRoute(page);
  await serviceStop(page);
  await updateDeviceSettings(page, {isStorageReadFailing: true});
  const expectedDisk = await readDisk(page);

  await page.reload();
  await setAirplaneMode(page, false);

  await expect(page.getByText('Couldn’t open your saved work')).toBeVisible();
  expect(await readDisk(page)).toEqual(expectedDisk);
  await updateDeviceSettings(page, {isStorageReadFailing: false});
  await tapButton(page, 'Retry');
  await expectStoredVisits(business.manager, [LIBRARY_VISIT]);
});

test('writes fail on a full disk', async ({page, business}) => {
  await startRoute(page);
  await countSlots(page, [7]);
  await updateDeviceSettings(page, {isStorageFull: true});
  const expectedDisk = await readDisk(page);

  await countSlots(page, [7]);
  await expect(getButton(page, /Can’t save on this phone/)).toBeVisible();
  await tapButton(page, 'Complete visit');

  await expect(page.getByText(/Couldn’t save on this phone/)).toBeVisible();
  expect(await readDisk(page)).toEqual(expectedDisk);
  await updateDeviceSettings(page, {isStorageFull: false});
  await completeVisit(page);
  await expect(getButton(page, /Can’t save on this phone/)).toBeHidden();
  await expectStoredVisits(business.manager, [{...LIBRARY_VISIT, unitsSold: 2}]);
});
