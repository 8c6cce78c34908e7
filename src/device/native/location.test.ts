import {createLocation} from './location';

// These load native modules, which Jest cannot.
jest.mock('@react-native-community/geolocation', () => ({
  setRNConfiguration() {},
  getCurrentPosition() {},
}));
jest.mock('./permissions', () => ({requestLocationPermission: async () => true}));
jest.mock('./PinMap', () => ({}));

test('a position request that the provider never answers times out', async () => {
  const outcome = createLocation(false)
    .getPosition()
    .catch(error => error.message);

  await jest.advanceTimersByTimeAsync(15_000);

  expect(await outcome).toBe('No position within timeout = 15000 ms');
});
