import {createFakeBackend} from '../../../dev/testing/createFakeBackend';
import {launchPhone, relaunchPhone} from '../../../dev/testing/phoneLifecycle';
import {buildProduct} from '../../../dev/testing/records';
import {pullChanges} from '../../sync/pullChanges';
import {selectProducts, selectRoutes} from './snapshotSelectors';

function launchWithProductName(name) {
  return launchPhone({backend: createFakeBackend({products: [buildProduct({name})]})});
}

test.each([
  ['three-byte characters', '水'.repeat(700_000)],
  ['surrogate pairs', `${'🥤'.repeat(200_000)} ${'🥤'.repeat(200_000)}`],
])('a large snapshot of %s survives as UTF-8 values under 1 MB', async (_name, name) => {
  const phone = await launchWithProductName(name);
  const buffers = [...phone.disk].map(([key, value]) => [key, Buffer.from(value)]);

  const {store} = await relaunchPhone(phone, {
    disk: new Map(buffers.map(([key, buffer]) => [key, buffer.toString()])),
  });

  expect(Math.max(...buffers.map(([, buffer]) => buffer.length))).toBeLessThan(1_000_000);
  expect(selectProducts(store.getState())[0].name === name).toBe(true);
});

test('a pull that only moves the cursor writes nothing', async () => {
  const data = {cursor: 1};
  const {device, store} = await launchPhone({backend: createFakeBackend(data)});
  const setMany = jest.spyOn(device.keyValueStorage, 'setMany');

  data.cursor = 2;
  await store.dispatch(pullChanges());

  expect(setMany).not.toHaveBeenCalled();
});

test('a damaged snapshot is downloaded again', async () => {
  const phone = await launchPhone();
  phone.disk.set('values/persist:snapshot/v1/0', '{"cursor":');

  const {backend, store} = await relaunchPhone(phone, {settings: {}});

  expect(backend.getRequests('GET /sync').at(-1).params).toEqual({});
  expect(selectRoutes(store.getState())).toHaveLength(1);
});
