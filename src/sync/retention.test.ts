import {millisecondsInDay} from 'date-fns/constants';

import {listKeys} from '../../dev/standIns/storage';
import {createFakeBackend} from '../../dev/testing/createFakeBackend';
import {buildCompletedVisit} from '../../dev/testing/entryRecords';
import {createErrorResponse} from '../../dev/testing/FakeBackend';
import {addPhotoFile, launchPhone, waitUntilIdle} from '../../dev/testing/phoneLifecycle';
import {buildKit, buildRoute} from '../../dev/testing/records';
import {queueVisit} from '../features/uploads/uploadThunks';
import {pullChanges} from './pullChanges';

/** Queues a visit, pulls `dayCount` days later, and returns the entries that remain on disk. */
async function getStoredEntriesAfter(
  dayCount,
  {backend = createFakeBackend(), visitFields = {}} = {},
) {
  const phone = await launchPhone({backend});
  addPhotoFile(phone, 'photo-1');
  await phone.store.dispatch(queueVisit(buildCompletedVisit(visitFields)));
  await waitUntilIdle();
  phone.controls.settings.clockOffsetMs += dayCount * millisecondsInDay;
  await phone.store.dispatch(pullChanges());
  await waitUntilIdle();
  return listKeys(phone.disk, 'values/entries/v1/member-1/').sort();
}

test('a synced visit is kept for two days', async () => {
  expect(await getStoredEntriesAfter(2)).toEqual(['visits/visit-1']);
});

test('a synced visit and its finished kit are deleted after four days', async () => {
  const backend = createFakeBackend({kits: [buildKit()]});

  expect(await getStoredEntriesAfter(4, {backend, visitFields: {kitId: 'kit-1'}})).toEqual([]);
});

test('the visits of a route in progress are kept however old', async () => {
  const stops = ['machine-1', 'machine-2'].map(machineId => ({machineId, outcome: 'pending'}));
  const backend = createFakeBackend({
    routes: [buildRoute({machineIds: ['machine-1', 'machine-2']})],
    kits: [buildKit({stops})],
  });

  expect(await getStoredEntriesAfter(90, {backend, visitFields: {kitId: 'kit-1'}})).toEqual([
    'kits/kit-1',
    'visits/visit-1',
  ]);
});

test.each([400, 500])('a visit that got a %i is kept however old', async status => {
  const backend = createFakeBackend();
  backend.setRoute('PUT /visits/:id', () => createErrorResponse(status, 'error'));

  expect(await getStoredEntriesAfter(90, {backend})).toEqual(['visits/visit-1']);
});

test('a synced visit is kept while its photo waits', async () => {
  const backend = createFakeBackend();
  backend.setRoute('POST /visits/:id/photos', () => ({status: 500}));

  expect(await getStoredEntriesAfter(90, {backend, visitFields: {photoIds: ['photo-1']}})).toEqual([
    'photos/photo-1',
    'visits/visit-1',
  ]);
});
