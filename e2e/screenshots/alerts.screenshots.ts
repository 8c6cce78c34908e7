import {getTimestampDaysAgo} from '../../dev/client/visits';
import {captureScreen, captureWithText} from '../support/captureScreen';
import {test} from '../support/fixtures';
import {launchAppAs, tapButton, tapTab, updateDeviceSettings} from '../support/phone';

const LIST_URL = /\/notifications\?/;
const UNREAD_COUNTS = {
  unreadCount: 1403,
  unreadCountByType: {emptySlot: 700, routeSkipped: 3, visitCompleted: 700},
};
const NOTIFICATIONS = [
  ['routeSkipped', 'Depot break room', 'Skipped: Site closed'],
  ['visitCompleted', 'Library lobby', 'Visit completed. 96 filled.', '171.50'],
  ['emptySlot', 'Library lobby', 'A2 and C1 are probably empty.'],
  ['overdue', 'Gym entrance', 'Overdue. Last serviced 9 days ago.'],
  [
    'visitCompleted',
    'International terminal arrivals hall, beside baggage claim 12',
    'Visit completed. 3,960 filled.',
    '1234567.50',
  ],
  ['overdue', 'Courthouse hall', 'Overdue. Not serviced yet.'],
].map(([type, machineName, text, revenue = null], index) => ({
  id: String(index),
  type,
  machineName,
  text,
  revenue,
  read: index > 2,
  createdAt: getTimestampDaysAgo(index > 3 ? 1 : 0),
}));

test('notifications', async ({page, business}) => {
  // Morning alerts need Celery beat and the hour, so the list is answered here.
  await page.route(LIST_URL, route => route.fulfill({json: {results: NOTIFICATIONS, next: null}}));
  await page.route('**/unread-count', route => route.fulfill({json: UNREAD_COUNTS}));
  await launchAppAs(page, business.manager);
  await tapButton(page, 'Notifications, 1403 unread');
  await captureWithText(page, 'Depot break room', 'alerts-loaded');
  await tapButton(page, 'All types');
  await captureScreen(page, 'alerts-types');
  await page.unroute(LIST_URL);
  await page.getByRole('radio', {name: /Overdue machines/}).click();
  await captureWithText(page, 'Nothing of this type', 'alerts-type-empty');
});

test('notification states', async ({page, driver}) => {
  const response = Promise.withResolvers<void>();
  await page.route(LIST_URL, route => response.promise.then(() => route.fulfill({status: 500})));
  await launchAppAs(page, driver);
  await tapTab(page, 'Notifications');
  await captureScreen(page, 'alerts-loading');
  response.resolve();
  await captureWithText(page, 'Couldn’t load this', 'alerts-failed');
  await page.unrouteAll();
  await updateDeviceSettings(page, {isAirplaneMode: true});
  await tapButton(page, 'Retry');
  await captureScreen(page, 'alerts-offline');
  await updateDeviceSettings(page, {isAirplaneMode: false});
  await captureWithText(page, 'No notifications yet', 'alerts-empty');
});
