import {DEFAULT_SETTINGS} from '../../../dev/standIns/deviceControls';
import {createKeyValueStorage} from '../../../dev/standIns/storage';
import {createTokenStorage} from './tokenStorage';

// The library is a native module, which Jest cannot load.
jest.mock('react-native-keychain', () => {
  let entry: object | false = false;
  return {
    ACCESSIBLE: {},
    STORAGE_TYPE: {},
    getGenericPassword: async () => entry,
    setGenericPassword: async (username: string, password: string) =>
      (entry = {username, password}),
    resetGenericPassword: async () => (entry = false),
  };
});

async function installApp(installationId: string) {
  const storage = createKeyValueStorage(new Map(), DEFAULT_SETTINGS);
  await storage.setMany({installationId});
  return createTokenStorage(storage, 'session');
}

test('a token is read back by the installation that wrote it', async () => {
  const tokenStorage = await installApp('first');

  await tokenStorage.writeToken('secret');

  expect(await tokenStorage.readToken()).toBe('secret');
});

test('a token that survived a reinstall is ignored', async () => {
  await (await installApp('first')).writeToken('secret');

  const tokenStorage = await installApp('second');

  expect(await tokenStorage.readToken()).toBeNull();
});
