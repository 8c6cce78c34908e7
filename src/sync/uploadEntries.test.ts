import {buildCompletedVisit} from '../../dev/testing/entryRecords';
import {createErrorResponse, createJsonResponse} from '../../dev/testing/FakeBackend';
import {
  addPhotoFile,
  launchOfflinePhone,
  launchPhone,
  relaunchPhone,
  setAirplaneMode,
  waitUntilIdle,
} from '../../dev/testing/phoneLifecycle';
import {buildKit} from '../../dev/testing/records';
import {
  selectLocalVisits,
  selectUploads,
  selectWaitingCount,
} from '../features/uploads/uploadSelectors';
import {queueVisit, saveKit} from '../features/uploads/uploadThunks';

const PUT_VISIT = 'PUT /visits/:id';
const POST_PHOTO = 'POST /visits/:id/photos';

async function queueVisits(phone, ...visits) {
  await Promise.all(
    visits.map(fields => phone.store.dispatch(queueVisit(buildCompletedVisit(fields)))),
  );
  await waitUntilIdle();
}

function getSyncStates(phone) {
  return selectLocalVisits(phone.store.getState()).map(visit => visit.syncState);
}

test('a visit that the server confirms becomes synced', async () => {
  const phone = await launchPhone();

  await queueVisits(phone, {});

  expect(getSyncStates(phone)).toEqual(['synced']);
});

test('a visit that was queued offline uploads on reconnect after a restart', async () => {
  const offlinePhone = await launchOfflinePhone();
  await queueVisits(offlinePhone, {});
  const phone = await relaunchPhone(offlinePhone);
  expect(getSyncStates(phone)).toEqual(['local']);

  await setAirplaneMode(phone, false);

  expect(getSyncStates(phone)).toEqual(['synced']);
});

test.each([
  ['408', createErrorResponse(408, 'timeout')],
  ['429', createErrorResponse(429, 'throttled')],
  ['500', createErrorResponse(500, 'error')],
  ['502', {status: 502}],
  ['a portal’s 200 with HTML', {status: 200, data: '<html></html>'}],
  ['a portal’s 403 with HTML', {status: 403, data: '<html></html>'}],
  ['a 200 that does not echo the id', createJsonResponse({status: 'ok'})],
  ['a 204', {status: 204}],
])('a visit stays local after %s and is retried', async (_name, response) => {
  const phone = await launchPhone();
  const restoreRoute = phone.backend.interceptRoute(PUT_VISIT, () => response);
  await queueVisits(phone, {});
  expect(getSyncStates(phone)).toEqual(['local']);

  restoreRoute();
  await jest.advanceTimersByTimeAsync(2000);

  expect(getSyncStates(phone)).toEqual(['synced']);
});

test('retries back off while the server is down', async () => {
  const phone = await launchPhone();
  phone.backend.setRoute(PUT_VISIT, () => ({status: 503}));

  await queueVisits(phone, {});
  await jest.advanceTimersByTimeAsync(62_500);

  expect(phone.backend.getRequests(PUT_VISIT)).toHaveLength(6);
});

test.each([
  [400, ['failed', 'synced']],
  [500, ['local', 'synced']],
])('a visit that gets a %i blocks nothing behind it', async (status, expectedStates) => {
  const phone = await launchPhone();
  phone.backend.interceptRoute(PUT_VISIT, (request, handler) =>
    request.id === 'visit-1' ? createErrorResponse(status, 'error') : handler(request),
  );

  await queueVisits(phone, {id: 'visit-1'}, {id: 'visit-2'});

  expect(getSyncStates(phone)).toEqual(expectedStates);
});

test('a kit that is edited during its upload is uploaded again', async () => {
  const {backend, store} = await launchPhone();
  const sendResponse = backend.delayNextResponse('PUT /kits/:id');
  await store.dispatch(saveKit(buildKit({status: 'locked'})));
  await waitUntilIdle();

  await store.dispatch(saveKit(buildKit({status: 'done'})));
  sendResponse();
  await waitUntilIdle();

  expect(backend.getRequests('PUT /kits/:id').map(({body}) => body.status)).toEqual([
    'locked',
    'done',
  ]);
});

test('a burst of ticks on a draft kit uploads once', async () => {
  const {backend, store} = await launchPhone();

  for (const revision of [1, 2, 3]) {
    await store.dispatch(saveKit(buildKit({status: 'draft', revision})));
  }
  await jest.advanceTimersByTimeAsync(2000);

  expect(backend.getRequests('PUT /kits/:id').map(({body}) => body.revision)).toEqual([3]);
});

describe('a photo', () => {
  let phone;

  beforeEach(async () => {
    phone = await launchPhone();
    addPhotoFile(phone, 'photo-1');
  });

  test('is deleted from the phone once its upload is confirmed', async () => {
    const sendResponse = phone.backend.delayNextResponse(POST_PHOTO);
    await queueVisits(phone, {photoIds: ['photo-1']});
    expect(await phone.device.photoFiles.listPhotoIds()).toEqual(['photo-1']);

    sendResponse();
    await waitUntilIdle();

    expect(await phone.device.photoFiles.listPhotoIds()).toEqual([]);
    expect(selectWaitingCount(phone.store.getState())).toBe(0);
  });

  test('waits while its visit is refused', async () => {
    phone.backend.setRoute(PUT_VISIT, () => createErrorResponse(400, 'capacity_exceeded'));

    await queueVisits(phone, {photoIds: ['photo-1']});

    expect(phone.backend.getRequests(POST_PHOTO)).toEqual([]);
  });

  test('whose file is gone fails without blocking the next one', async () => {
    await queueVisits(phone, {photoIds: ['missing-photo', 'photo-1']});

    expect(selectUploads(phone.store.getState())).toMatchObject([
      {id: 'missing-photo', entry: {syncState: 'failed', errors: [{code: 'file_unreadable'}]}},
    ]);
  });
});
