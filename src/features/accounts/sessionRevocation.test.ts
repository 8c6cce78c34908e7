import {
  launchOfflinePhone,
  launchPhone,
  relaunchPhone,
  setAirplaneMode,
  waitUntilIdle,
} from '../../../dev/testing/phoneLifecycle';
import {signOut} from '../session/sessionThunks';

async function signOutOffline() {
  const phone = await launchOfflinePhone();
  phone.store.dispatch(signOut());
  await waitUntilIdle();
  return phone;
}

test('a sign-out that reaches the server leaves no token on the phone', async () => {
  const {disk, store} = await launchPhone();

  store.dispatch(signOut());
  await waitUntilIdle();

  expect([...disk.values()]).not.toContain('session-token');
});

test('an offline sign-out is sent on reconnect', async () => {
  const phone = await signOutOffline();

  await setAirplaneMode(phone, false);

  expect(phone.backend.getRequests('POST /auth/logout')).toMatchObject([{token: 'session-token'}]);
});

test('an offline sign-out is sent at the next launch', async () => {
  const {backend} = await relaunchPhone(await signOutOffline(), {settings: {}});

  expect(backend.getRequests('POST /auth/logout')).toMatchObject([{token: 'session-token'}]);
});

test('a token that the server no longer knows is deleted from the phone', async () => {
  const phone = await signOutOffline();
  phone.backend.revokeToken('session-token');

  await setAirplaneMode(phone, false);

  expect([...phone.disk.values()]).not.toContain('session-token');
});
