import {fireEvent, screen} from '@testing-library/react-native';

import {pressControl} from '../../../dev/testing/actions';
import {createFakeBackend} from '../../../dev/testing/createFakeBackend';
import {createErrorResponse, createJsonResponse} from '../../../dev/testing/FakeBackend';
import {buildMember, buildSyncChanges} from '../../../dev/testing/records';
import {renderApp} from '../../../dev/testing/renderApp';
import {pressButtons} from '../../../dev/testing/renderStop';
import type {Role} from '../../services/generatedApi';

function renderNewUserApp() {
  const backend = createFakeBackend();
  function createMember(role: Role) {
    const member = buildMember({role});
    backend.setRoute('GET /sync', () => createJsonResponse(buildSyncChanges({member})));
    return createJsonResponse(member);
  }
  backend.setRoute('GET /sync', () => createErrorResponse(403, 'not_a_member'));
  backend.setRoute('POST /orgs', () => createMember('manager'));
  backend.setRoute('POST /invites/redeem', ({body}) =>
    body.code === 'K7M2QX'
      ? createMember('driver')
      : createErrorResponse(400, 'invite_expired', 'code'),
  );
  return renderApp({backend});
}

async function joinWithCode(code: string) {
  await pressButtons(/Join with an invite code/);
  await fireEvent.changeText(await screen.findByLabelText('Invite code'), code);
  await fireEvent.changeText(screen.getByLabelText('Your name'), 'Diego');
  await pressButtons('Join');
}

test('an organization is created with the phone’s time zone and the chosen currency', async () => {
  const {backend} = await renderNewUserApp();
  await pressButtons(/Create an organization/);
  await fireEvent.changeText(await screen.findByLabelText('Your name'), 'Maya');
  await fireEvent.changeText(screen.getByLabelText('Organization name'), 'Harbor');
  await pressButtons('Currency: US Dollar (USD)');
  await fireEvent.changeText(screen.getByLabelText('Search by name or country'), 'portugal');
  await pressControl('radio', /Euro/);

  await pressButtons('Create organization');

  expect(await screen.findByRole('tab', {name: 'Sales'})).toBeSelected();
  expect(backend.getRequests('POST /orgs')[0]?.body).toEqual({
    displayName: 'Maya',
    name: 'Harbor',
    currency: 'EUR',
    timeZone: 'America/New_York',
  });
});

test('an invite code leads a driver to Today', async () => {
  await renderNewUserApp();

  await joinWithCode('k7m 2qx');

  expect(await screen.findByRole('tab', {name: 'Today'})).toBeSelected();
});

test('an expired invite is explained and the form is kept', async () => {
  await renderNewUserApp();

  await joinWithCode('AAAAAA');

  expect(await screen.findByRole('alert')).toHaveTextContent(/This code has expired/);
  expect(screen.getByLabelText('Your name')).toHaveDisplayValue('Diego');
});
