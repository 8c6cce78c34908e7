import {act, screen} from '@testing-library/react-native';
import {AxiosError} from 'axios';

import {TOKEN_KEY} from '../../../dev/standIns/storage';
import {fillField, pressButton} from '../../../dev/testing/actions';
import {LINK_TOKEN} from '../../../dev/testing/createFakeBackend';
import type {TestPhone} from '../../../dev/testing/createTestPhone';
import {createErrorResponse} from '../../../dev/testing/FakeBackend';
import {waitUntilIdle} from '../../../dev/testing/phoneLifecycle';
import {renderApp} from '../../../dev/testing/renderApp';
import {signOut} from '../../features/session/sessionThunks';

const LINK_URL = `fillrun://auth/open?token=${LINK_TOKEN}`;

function renderSignedOutApp(launchUrl: string | null = null) {
  return renderApp({disk: new Map(), settings: {launchUrl}});
}

async function requestLink(email = 'diego@example.com') {
  await fillField('E-mail', email);
  await pressButton('Send sign-in link');
}

async function submitCode(code: string) {
  await requestLink();
  await fillField('Code', code);
  await pressButton('Sign in');
}

async function openLink({controls}: TestPhone) {
  await act(waitUntilIdle);
  await act(() => controls.links.emit(LINK_URL));
}

test('an address without a domain is refused at the field', async () => {
  const {backend} = await renderSignedOutApp();

  await requestLink('diego');

  expect(await screen.findByRole('alert')).toHaveTextContent('Enter your e-mail address.');
  expect(backend.getRequests('POST /auth/link')).toEqual([]);
});

test.each([
  [AxiosError.ERR_NETWORK, /Can’t reach Fillrun/],
  [AxiosError.ETIMEDOUT, /taking too long/],
])('%s keeps the typed address and offers a retry', async (code, expected) => {
  const {backend} = await renderSignedOutApp();
  backend.setRoute('POST /auth/link', () => Promise.reject(new AxiosError(code, code)));

  await requestLink();

  expect(await screen.findByRole('alert')).toHaveTextContent(expected);
  expect(screen.getByLabelText('E-mail')).toHaveDisplayValue('diego@example.com');
  expect(screen.getByRole('button', {name: 'Try again'})).toBeEnabled();
});

test('Send again mails the same address', async () => {
  const {backend} = await renderSignedOutApp();
  await requestLink(' diego@example.com ');

  await pressButton('Send again');

  await screen.findByText(/We sent a new link/);
  expect(backend.getRequests('POST /auth/link')[1]?.body).toEqual({email: 'diego@example.com'});
});

test('the typed code signs in', async () => {
  await renderSignedOutApp();

  await submitCode('abcd-2345 efgh');

  expect(await screen.findByRole('tab', {name: 'Today'})).toBeSelected();
});

test('a code can be typed without asking for another mail', async () => {
  await renderSignedOutApp();
  await pressButton('I have a sign-in code');
  await fillField('Code', LINK_TOKEN);

  await pressButton('Sign in');

  expect(await screen.findByRole('tab', {name: 'Today'})).toBeSelected();
});

test('an invite code in the sign-in code field is explained', async () => {
  await renderSignedOutApp();

  await submitCode('K7M2QX');

  expect(await screen.findByRole('alert')).toHaveTextContent(
    /An invite code comes after signing in/,
  );
});

test.each([
  ['link_expired', /This code has expired/],
  ['link_used', /This code has already been used/],
  ['link_unknown', /This code isn’t valid/],
])('%s is explained at the code field', async (code, expected) => {
  const {backend} = await renderSignedOutApp();
  backend.setRoute('POST /auth/verify', () => createErrorResponse(400, code, 'token'));

  await submitCode(LINK_TOKEN);

  expect(await screen.findByRole('alert')).toHaveTextContent(expected);
});

test('the link that launches the app is opened once, also across a sign-out', async () => {
  const {backend, store} = await renderSignedOutApp(LINK_URL);
  await screen.findByRole('tab', {name: 'Today'});

  await act(() => store.dispatch(signOut()));
  await act(waitUntilIdle);

  expect(backend.getRequests('POST /auth/verify')).toHaveLength(1);
});

test('a link that was opened without a connection can be retried', async () => {
  const phone = await renderSignedOutApp();
  await act(() => phone.controls.updateSettings({isAirplaneMode: true}));
  await openLink(phone);
  await screen.findByText(/Can’t reach Fillrun/);

  await act(() => phone.controls.updateSettings({isAirplaneMode: false}));
  await pressButton('Try again');

  expect(await screen.findByRole('tab', {name: 'Today'})).toBeSelected();
});

test('a link that arrives while signed in is not used without asking', async () => {
  const phone = await renderApp();

  await openLink(phone);

  expect(screen.getByText('You’re already signed in')).toBeOnTheScreen();
  expect(phone.backend.getRequests('POST /auth/verify')).toEqual([]);
});

test('switching accounts revokes the previous session', async () => {
  const phone = await renderApp();
  await openLink(phone);

  await pressButton('Switch account');
  await act(waitUntilIdle);

  expect(phone.disk.get(TOKEN_KEY)).toBe('session-token-1');
  expect(phone.backend.getRequests('POST /auth/logout')).toMatchObject([{token: 'session-token'}]);
});

test('a deactivated member can leave the organization', async () => {
  const phone = await renderSignedOutApp();
  phone.backend.setRoute('POST /auth/verify', () => createErrorResponse(403, 'member_deactivated'));
  await openLink(phone);

  await pressButton('Leave for good');
  await act(waitUntilIdle);

  expect(phone.backend.getRequests('POST /auth/verify')[1]?.body).toEqual({
    token: LINK_TOKEN,
    leaveIfDeactivated: true,
  });
});
