import {act, fireEvent, screen} from '@testing-library/react-native';

import type {DeviceSettings} from '../../../dev/standIns/deviceControls';
import {fillField, pressButton, pressButtons, pressControl} from '../../../dev/testing/actions';
import {createFakeBackend} from '../../../dev/testing/createFakeBackend';
import type {TestPhone} from '../../../dev/testing/createTestPhone';
import {buildCompletedVisit} from '../../../dev/testing/entryRecords';
import {createErrorResponse, createJsonResponse} from '../../../dev/testing/FakeBackend';
import {setAirplaneMode, waitUntilIdle} from '../../../dev/testing/phoneLifecycle';
import {buildMember, buildOrganization} from '../../../dev/testing/records';
import {renderApp} from '../../../dev/testing/renderApp';
import {queueVisit} from '../../features/uploads/uploadThunks';
import type {Role} from '../../services/generatedApi';
import {pullChanges} from '../../sync/pullChanges';

async function renderSettings(role: Role, settings?: Partial<DeviceSettings>) {
  const data = {member: buildMember({role}), organization: buildOrganization()};
  const backend = createFakeBackend(data);
  backend.setRoute('PATCH /me', ({body}) => {
    data.member = {...data.member, ...body};
    return createJsonResponse(data.member);
  });
  backend.setRoute('PATCH /orgs/current', ({body}) => {
    data.organization = {...data.organization, ...body};
    return createJsonResponse(data.organization);
  });
  backend.setRoute('DELETE /me', () => ({status: 204}));
  backend.setRoute('DELETE /orgs/current', () => ({status: 204}));
  const phone = await renderApp({backend, settings});
  await pressControl(role === 'manager' ? 'button' : 'tab', 'Settings');
  return phone;
}

async function addWaitingVisit({backend, store}: TestPhone) {
  backend.setRoute('PUT /visits/:id', () => ({status: 500}));
  await act(() => store.dispatch(queueVisit(buildCompletedVisit({id: 'visit-1'}))));
  await act(waitUntilIdle);
}

function isVisitOnDisk({disk}: TestPhone) {
  return [...disk.keys()].some(key => key.includes('visit-1'));
}

test('a driver has no organization settings', async () => {
  await renderSettings('driver');

  expect(screen.getByText('diego@example.com Driver')).toBeOnTheScreen();
  expect(screen.queryByText(/Restock threshold|Time zone|Delete organization/)).toBeNull();
});

test('a manager changes the restock threshold', async () => {
  await renderSettings('manager');

  await pressButtons(/Restock threshold/, '60%', 'Save');

  expect(await screen.findByText('Low stock below 60%')).toBeOnTheScreen();
});

test('a manager finds a time zone by city', async () => {
  await renderSettings('manager');
  await pressButton(/Time zone/);
  await fillField('Search by city or country', 'houston');

  await pressControl('radio', /Chicago/);

  expect(await screen.findByRole('button', {name: /Chicago \(Central Time\)/})).toBeOnTheScreen();
});

test('a member changes their name', async () => {
  await renderSettings('driver');
  await pressButton(/Diego Alvarez/);
  await fillField('Name', 'Diego Ruiz');

  await pressButton('Save');

  expect(await screen.findByRole('button', {name: /Diego Ruiz/})).toBeOnTheScreen();
});

test.each([
  {isAirplaneMode: false, outcome: 'stays off once it is saved'},
  {isAirplaneMode: true, outcome: 'turns on again if it cannot be saved'},
])('a toggle $outcome', async ({isAirplaneMode}) => {
  const phone = await renderSettings('driver');
  await act(() => setAirplaneMode(phone, isAirplaneMode));

  await fireEvent(screen.getByLabelText('Empty slots'), 'valueChange', false);
  await act(waitUntilIdle);

  expect(
    screen.getByRole('switch', {name: 'Empty slots', checked: isAirplaneMode}),
  ).toBeOnTheScreen();
});

test('a denied notification permission leads to the system settings', async () => {
  const {controls} = await renderSettings('driver', {isNotificationDenied: true});

  await pressButton('Allow');

  expect(controls.systemSettingsOpenCount).toBe(1);
});

test('signing out warns about a waiting upload and keeps it', async () => {
  const phone = await renderSettings('driver');
  await addWaitingVisit(phone);
  await pressButton(/Sign out/);
  expect(screen.getByText(/1 upload is still waiting/)).toBeOnTheScreen();

  await pressButton('Sign out');

  await screen.findByLabelText('E-mail');
  expect(isVisitOnDisk(phone)).toBe(true);
});

test('account deletion uploads the queue first', async () => {
  const phone = await renderSettings('driver');
  await addWaitingVisit(phone);
  phone.backend.setRoute('PUT /visits/:id', ({id}) => createJsonResponse({id}));

  await pressButton(/Delete account/);
  await act(waitUntilIdle);

  expect(screen.getByText('Nothing waiting')).toBeOnTheScreen();
});

test('account deletion asks to discard what cannot be uploaded', async () => {
  const phone = await renderSettings('driver');
  await addWaitingVisit(phone);

  await pressButtons(/Delete account/, 'Discard and delete');

  await screen.findByText('Your account was deleted');
  expect(isVisitOnDisk(phone)).toBe(false);
});

test('account deletion clears the phone when a 401 overtakes its response', async () => {
  const phone = await renderSettings('driver');
  await addWaitingVisit(phone);
  phone.backend.setRoute('DELETE /me', async () => {
    phone.backend.revokeToken('session-token');
    await phone.store.dispatch(pullChanges());
    return {status: 204};
  });

  await pressButtons(/Delete account/, 'Discard and delete');

  await screen.findByText('Your account was deleted');
  expect(isVisitOnDisk(phone)).toBe(false);
});

test('the last manager is told why the account cannot be deleted', async () => {
  const {backend} = await renderSettings('manager');
  backend.setRoute('DELETE /me', () => createErrorResponse(409, 'last_manager'));

  await pressButtons(/Delete account/, 'Delete account');

  expect(await screen.findByRole('alert')).toHaveTextContent(/make someone else a manager/);
});

test('deleting the organization leads to Welcome', async () => {
  const {backend} = await renderSettings('manager');
  await pressButton(/Delete organization/);
  await fillField('Type its name to confirm', 'Harbor Vending');

  await pressButton('Delete everything');

  await screen.findByRole('heading', {name: 'Welcome'});
  expect(backend.getRequests('DELETE /orgs/current')[0]?.params).toEqual({name: 'Harbor Vending'});
});
