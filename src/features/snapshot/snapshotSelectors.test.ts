import {createFakeBackend} from '../../../dev/testing/createFakeBackend';
import {buildCompletedVisit} from '../../../dev/testing/entryRecords';
import {createJsonResponse} from '../../../dev/testing/FakeBackend';
import {launchOfflinePhone, launchPhone, waitUntilIdle} from '../../../dev/testing/phoneLifecycle';
import {
  buildKit,
  buildKitLine,
  buildMachine,
  buildSlot,
  buildSyncChanges,
} from '../../../dev/testing/records';
import {pullChanges} from '../../sync/pullChanges';
import {queueVisit, saveKit} from '../uploads/uploadThunks';
import {selectKit, selectMachinesById} from './snapshotSelectors';

const GYM = buildMachine({id: 'machine-2', slots: [buildSlot({id: 'slot-2'})]});

test('a visit changes the identity of its machine only', async () => {
  const {store} = await launchOfflinePhone({
    backend: createFakeBackend({machines: [buildMachine(), GYM]}),
  });
  await store.dispatch(queueVisit(buildCompletedVisit()));
  const previousMachines = selectMachinesById(store.getState());

  await store.dispatch(queueVisit(buildCompletedVisit({id: 'visit-2', machine: GYM, lines: []})));

  const machines = selectMachinesById(store.getState());
  expect(machines['machine-1']).toBe(previousMachines['machine-1']);
  expect(machines['machine-2']).not.toBe(previousMachines['machine-2']);
});

test('a pull with equal rows keeps their identity', async () => {
  const {store} = await launchPhone();
  const previousMachines = selectMachinesById(store.getState());

  await store.dispatch(pullChanges());

  expect(selectMachinesById(store.getState())).toBe(previousMachines);
});

test('a pull does not erase kit ticks that are still local', async () => {
  const kit = buildKit({status: 'draft', lines: [buildKitLine({picked: false})]});
  const {store} = await launchPhone({backend: createFakeBackend({kits: [kit]})});
  await store.dispatch(saveKit({...kit, lines: [buildKitLine({picked: true})]}));

  await store.dispatch(pullChanges());

  expect(selectKit(store.getState(), 'kit-1').lines).toMatchObject([{picked: true}]);
});

test('the server’s version of a kit wins once the local one has synced', async () => {
  const {backend, store} = await launchPhone();
  await store.dispatch(saveKit(buildKit({status: 'locked'})));
  await waitUntilIdle();
  backend.setRoute('GET /sync', () =>
    createJsonResponse(buildSyncChanges({cursor: 9, kits: [buildKit({status: 'done'})]})),
  );

  await store.dispatch(pullChanges());

  expect(selectKit(store.getState(), 'kit-1').status).toBe('done');
});

test('a kit drops the pending stop of an archived machine', async () => {
  const backend = createFakeBackend({
    machines: [buildMachine({archived: true})],
    kits: [buildKit()],
  });

  const {store} = await launchPhone({backend});

  expect(selectKit(store.getState(), 'kit-1').stops).toEqual([]);
});
