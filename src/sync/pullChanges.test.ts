import {createFakeBackend} from '../../dev/testing/createFakeBackend';
import {buildCompletedVisit} from '../../dev/testing/entryRecords';
import {createJsonResponse, createPageResponse} from '../../dev/testing/FakeBackend';
import {launchPhone, setAirplaneMode, waitUntilIdle} from '../../dev/testing/phoneLifecycle';
import {buildProduct, buildSyncChanges} from '../../dev/testing/records';
import {selectMachine, selectProducts, selectRoutes} from '../features/snapshot/snapshotSelectors';
import {selectIsOffline} from '../features/uploads/uploadSelectors';
import {queueVisit} from '../features/uploads/uploadThunks';
import {api} from '../services/generatedApi';
import {pullChanges} from './pullChanges';

const GET_SYNC = 'GET /sync';

function getLevel(store) {
  return selectMachine(store.getState(), 'machine-1').slots[0].level;
}

async function launchWithProductList(data = {}) {
  const phone = await launchPhone({backend: createFakeBackend(data)});
  phone.backend.setRoute('GET /products', () => createPageResponse([]));
  return phone;
}

test('an incremental pull updates its rows and keeps the others', async () => {
  const {backend, store} = await launchPhone();
  const products = [buildProduct({id: 'product-2', name: 'Apple juice'})];
  backend.setRoute(GET_SYNC, () =>
    createJsonResponse(buildSyncChanges({cursor: 2, isFullSync: false, products})),
  );

  await store.dispatch(pullChanges());

  expect(backend.getRequests(GET_SYNC).at(-1).params).toEqual({since: 1});
  expect(selectProducts(store.getState()).map(({name}) => name)).toEqual([
    'Apple juice',
    'Cola 330 ml',
  ]);
});

test('a full sync removes the rows that it does not list', async () => {
  const {backend, store} = await launchPhone();
  backend.setRoute(GET_SYNC, () => createJsonResponse(buildSyncChanges({routes: []})));

  await store.dispatch(pullChanges());

  expect(selectRoutes(store.getState())).toEqual([]);
});

test('a portal’s JSON leaves the snapshot as it is', async () => {
  const {backend, store} = await launchPhone();
  backend.setRoute(GET_SYNC, () => createJsonResponse({status: 'login required'}));

  await store.dispatch(pullChanges());

  expect(getLevel(store)).toBe(8);
  expect(selectIsOffline(store.getState())).toBe(true);
});

test('pulls that are requested during a pull share one request', async () => {
  const {backend, store} = await launchPhone();
  const previousCount = backend.getRequests(GET_SYNC).length;
  const sendResponse = backend.delayNextResponse(GET_SYNC);
  store.dispatch(pullChanges());
  await waitUntilIdle();

  const pulls = [1, 2, 3].map(() => store.dispatch(pullChanges()));
  sendResponse();
  await Promise.all(pulls);

  expect(backend.getRequests(GET_SYNC).length - previousCount).toBe(2);
});

test('a visit’s level never flickers, even when a pull from before its upload arrives after it', async () => {
  const {backend, store} = await launchPhone();
  const sendStaleResponse = backend.delayNextResponse(GET_SYNC);
  store.dispatch(pullChanges());
  await waitUntilIdle();
  await store.dispatch(queueVisit(buildCompletedVisit()));
  const levels = new Set();
  store.subscribe(() => levels.add(getLevel(store)));

  await waitUntilIdle();
  sendStaleResponse();
  await waitUntilIdle();

  expect([...levels]).toEqual([10]);
});

test('a visit that a manager has voided no longer sets the level', async () => {
  const {backend, store} = await launchPhone();
  await store.dispatch(queueVisit(buildCompletedVisit()));
  await waitUntilIdle();
  backend.setRoute(GET_SYNC, () => createJsonResponse(buildSyncChanges({cursor: 9})));

  await store.dispatch(pullChanges());

  expect(getLevel(store)).toBe(8);
});

test('a successful mutation triggers a pull', async () => {
  const data = {};
  const {backend, store} = await launchPhone({backend: createFakeBackend(data)});
  backend.setRoute('POST /products', () => {
    data.products = [buildProduct({name: 'Lemonade'})];
    return createJsonResponse(data.products[0]);
  });

  await store.dispatch(api.endpoints.createProduct.initiate({}));
  await waitUntilIdle();

  expect(selectProducts(store.getState())).toMatchObject([{name: 'Lemonade'}]);
});

test.each([
  ['refetches open queries when it moves the cursor', 2, 2],
  ['refetches nothing when the cursor stays', 1, 1],
])('a pull %s', async (_name, cursor, expectedRequestCount) => {
  const data = {cursor: 1};
  const {backend, store} = await launchWithProductList(data);
  await store.dispatch(api.endpoints.listProducts.initiate({}));

  data.cursor = cursor;
  await store.dispatch(pullChanges());
  await waitUntilIdle();

  expect(backend.getRequests('GET /products')).toHaveLength(expectedRequestCount);
});

test('a query that failed offline is fetched again on reconnect', async () => {
  const phone = await launchWithProductList();
  await setAirplaneMode(phone, true);
  await phone.store.dispatch(api.endpoints.listProducts.initiate({}));

  await setAirplaneMode(phone, false);

  expect(api.endpoints.listProducts.select({})(phone.store.getState()).isSuccess).toBe(true);
});

test('a query that cannot reach the server reveals that the app is offline', async () => {
  const {backend, store} = await launchPhone();
  backend.setRoute(GET_SYNC, () => ({status: 502}));
  backend.setRoute('GET /products', () => ({status: 502}));

  await store.dispatch(api.endpoints.listProducts.initiate({}));
  await waitUntilIdle();

  expect(selectIsOffline(store.getState())).toBe(true);
});
