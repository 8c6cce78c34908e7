import {screen} from '@testing-library/react-native';

import {pressButton, pressButtons, pressControl} from '../../../dev/testing/actions';
import {createFakeBackend} from '../../../dev/testing/createFakeBackend';
import {createJsonResponse, createPageResponse} from '../../../dev/testing/FakeBackend';
import {buildMember} from '../../../dev/testing/records';
import {renderApp} from '../../../dev/testing/renderApp';
import type {Invite, TeamMember} from '../../services/generatedApi';

const DRIVER: TeamMember = {
  ...buildMember({uid: 'member-2'}),
  routeCount: 1,
  hasUnfinishedRoute: false,
};
const INVITE: Invite = {
  id: 'invite-1',
  orgId: 'organization-1',
  code: 'K7M2QX',
  role: 'manager',
  expiresAt: '2027-01-18T14:41:00Z',
  usedBy: null,
};

async function renderDriversTab(members: TeamMember[], invites: Invite[] = []) {
  const backend = createFakeBackend({member: buildMember({role: 'manager'})});
  backend.setRoute('GET /members', ({params}) =>
    createPageResponse(members.filter(({active}) => active === params.active)),
  );
  backend.setRoute('PATCH /members/:id', ({body}) => createJsonResponse({...DRIVER, ...body}));
  backend.setRoute('GET /invites', () => createPageResponse(invites));
  backend.setRoute('POST /invites', ({body}) => createJsonResponse({...INVITE, ...body}));
  backend.setRoute('DELETE /invites/:id', () => ({status: 204}));
  const phone = await renderApp({backend});
  await pressControl('tab', 'Setup');
  await pressControl('tab', 'Drivers');
  return phone;
}

test('a new invite is shared with its role, code and expiry', async () => {
  const {controls} = await renderDriversTab([]);
  await pressButton('Add first driver');
  await pressControl('radio', /Manager/);

  await pressButtons('Create invite', 'Share code');

  expect(controls.sharedItems[0]?.text).toMatch(/as a manager.*K7M2QX.*until Jan 18, 9:41 AM/);
});

test('an open invite can be revoked', async () => {
  const {backend} = await renderDriversTab([], [INVITE]);

  await pressButtons(/Expires Jan 18/, 'Revoke', 'Revoke invite');

  await screen.findByText('Invite revoked');
  expect(backend.getRequests('DELETE /invites/:id')).toMatchObject([{id: 'invite-1'}]);
});

test('a driver can be made a manager', async () => {
  const {backend} = await renderDriversTab([DRIVER]);
  await pressButton(/Diego Alvarez/);
  await pressControl('radio', /Manager/);

  await pressButton('Save');

  await screen.findByText('Diego Alvarez saved');
  expect(backend.getRequests('PATCH /members/:id')).toMatchObject([
    {id: 'member-2', body: {role: 'manager'}},
  ]);
});

test('saving sends no field that was left untouched', async () => {
  const {backend} = await renderDriversTab([DRIVER]);

  await pressButtons(/Diego Alvarez/, 'Save');

  await screen.findByText('Diego Alvarez saved');
  expect(backend.getRequests('PATCH /members/:id')[0]?.body).toEqual({});
});

test('deactivating warns of an unfinished route first', async () => {
  const {backend} = await renderDriversTab([{...DRIVER, hasUnfinishedRoute: true}]);
  await pressButtons(/Diego Alvarez/, 'Deactivate driver');
  expect(screen.getByText(/in the middle of a route/)).toBeOnTheScreen();

  await pressButton('Deactivate');

  await screen.findByText('Diego Alvarez deactivated');
  expect(backend.getRequests('PATCH /members/:id')).toMatchObject([{body: {active: false}}]);
});

test('a deactivated driver can be restored', async () => {
  const {backend} = await renderDriversTab([{...DRIVER, active: false}]);

  await pressButtons('Show deactivated drivers', /Diego Alvarez/, 'Restore access');

  await screen.findByText('Diego Alvarez restored');
  expect(backend.getRequests('PATCH /members/:id')).toMatchObject([{body: {active: true}}]);
});
