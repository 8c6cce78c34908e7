import {screen} from '@testing-library/react-native';

import {fillField, pressButton, pressControl} from '../../../dev/testing/actions';
import {createFakeBackend} from '../../../dev/testing/createFakeBackend';
import {createErrorResponse, createJsonResponse} from '../../../dev/testing/FakeBackend';
import {buildMember, buildSyncChanges} from '../../../dev/testing/records';
import {renderApp} from '../../../dev/testing/renderApp';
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
  await pressButton(/Join with an invite code/);
  await fillField('Invite code', code);
  await fillField('Your name', 'Diego');
  await pressButton('Join');
}

test('an organization is created with the phone’s time zone and the chosen currency', async () => {
  const {backend} = await renderNewUserApp();
  await pressButton(/Create an organization/);
  await fillField('Your name', 'Maya');
  await fillField('Organization name', 'Harbor');
  await pressButton('Currency: US Dollar (USD)');
  await fillField('Search by name or country', 'portugal');
  await pressControl('radio', /Euro/);

  await pressButton('Create organization');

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
