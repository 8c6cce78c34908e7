import {act, render, screen} from '@testing-library/react-native';

import {TOKEN_KEY} from '../../../dev/standIns/storage';
import {pressButton, pressControl} from '../../../dev/testing/actions';
import {createFakeBackend} from '../../../dev/testing/createFakeBackend';
import {createTestPhone} from '../../../dev/testing/createTestPhone';
import {createJsonResponse, createPageResponse} from '../../../dev/testing/FakeBackend';
import {waitUntilIdle} from '../../../dev/testing/phoneLifecycle';
import {buildMember, TEST_TIME} from '../../../dev/testing/records';
import {renderApp} from '../../../dev/testing/renderApp';
import {buildVisit} from '../../../dev/testing/visitRecords';
import {App} from '../../App';
import type {Notification} from '../../services/generatedApi';

const SKIP: Notification = {
  id: 'notification-1',
  orgId: 'organization-1',
  recipientUid: 'member-1',
  type: 'routeSkipped',
  machineId: 'machine-1',
  machineName: 'Library lobby',
  visitId: 'visit-1',
  text: 'Skipped: Site closed',
  revenue: null,
  read: false,
  createdAt: TEST_TIME,
};
const VISIT: Notification = {
  ...SKIP,
  id: 'notification-2',
  type: 'visitCompleted',
  machineName: 'Gym entrance',
  visitId: 'visit-2',
  text: 'Visit completed. 7 filled.',
  revenue: '10.00',
  // Still January 10 in the organization's time zone.
  createdAt: '2027-01-11T03:00:00Z',
};

function createManagerBackend() {
  const backend = createFakeBackend({member: buildMember({role: 'manager'})});
  backend.setRoute('GET /notifications', () => createPageResponse([SKIP, VISIT]));
  backend.setRoute('GET /notifications/unread-count', () =>
    createJsonResponse({unreadCount: 2, unreadCountByType: {routeSkipped: 1, visitCompleted: 1}}),
  );
  backend.setRoute('PATCH /notifications', () =>
    createJsonResponse({unreadCount: 0, unreadCountByType: {}}),
  );
  backend.setRoute('PATCH /me', () => createJsonResponse(buildMember({role: 'manager'})));
  backend.setRoute('GET /visits/:id', ({id}) => createJsonResponse(buildVisit({id})));
  return backend;
}

async function renderNotifications() {
  const phone = await renderApp({backend: createManagerBackend()});
  await pressButton('Notifications, 2 unread');
  await screen.findByText(SKIP.text);
  return phone;
}

async function showSkippedStops() {
  await pressButton('All types');
  await pressControl('radio', /Skipped stops.*1 unread/);
  await act(waitUntilIdle);
}

test('notifications are grouped by the organization’s days', async () => {
  await renderNotifications();

  expect(screen.getAllByRole('heading', {name: /^(Today|Yesterday)$/})).toHaveLength(2);
});

test('a completed visit shows its revenue and opens the visit', async () => {
  const {backend} = await renderNotifications();

  await pressButton(/Visit completed\. 7 filled\. \$10\.00 sold\./);
  await act(waitUntilIdle);

  expect(backend.getRequests('GET /visits/:id')).toMatchObject([{id: 'visit-2'}]);
});

test.each([
  [/Skipped: Site closed/, {ids: ['notification-1'], read: true}],
  ['Mark as read: Gym entrance', {ids: ['notification-2'], read: true}],
  ['Mark all as read', {read: true}],
])('pressing %s marks %j', async (name, expected) => {
  const {backend} = await renderNotifications();

  await pressButton(name);
  await act(waitUntilIdle);

  expect(backend.getRequests('PATCH /notifications').map(({body}) => body)).toEqual([expected]);
});

test('the list is filtered by type', async () => {
  const {backend} = await renderNotifications();

  await showSkippedStops();

  expect(backend.getRequests('GET /notifications').at(-1)?.params).toEqual({
    type: 'routeSkipped',
    page: 1,
  });
});

test('Mark all as read marks only the chosen type', async () => {
  const {backend} = await renderNotifications();
  await showSkippedStops();

  await pressButton('Mark all as read');
  await act(waitUntilIdle);

  expect(backend.getRequests('PATCH /notifications')[0]?.body).toEqual({
    type: 'routeSkipped',
    read: true,
  });
});

test.each([
  ['machine-1', 'Library lobby'],
  [null, 'Notifications'],
])('a banner with machineId %s that launches the app opens %s', async (machineId, expected) => {
  const {controls, device, store} = createTestPhone({backend: createManagerBackend()});
  controls.messageTaps.emit({id: 'message-1', title: '', body: '', machineId, visitId: null});

  await render(<App device={device} store={store} />);

  expect(await screen.findByRole('heading', {name: expected})).toBeOnTheScreen();
});

test.each([
  [false, 'installation-1'],
  [true, null],
])('with isNotificationDenied %s, the push token is %s', async (isNotificationDenied, expected) => {
  const disk = new Map([
    [TOKEN_KEY, 'session-token'],
    ['installationId', 'installation-1'],
  ]);
  const {backend} = await renderApp({
    backend: createManagerBackend(),
    disk,
    settings: {isNotificationDenied},
  });

  await screen.findByRole('tab', {name: 'Today'});
  await act(waitUntilIdle);

  expect(backend.getRequests('PATCH /me')).toMatchObject([{body: {pushToken: expected}}]);
});
