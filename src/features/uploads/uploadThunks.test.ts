import {listKeys} from '../../../dev/standIns/storage';
import {createFakeBackend} from '../../../dev/testing/createFakeBackend';
import {buildCompletedVisit, buildVisitDraft} from '../../../dev/testing/entryRecords';
import {createErrorResponse} from '../../../dev/testing/FakeBackend';
import {
  addPhotoFile,
  launchOfflinePhone,
  launchPhone,
  relaunchPhone,
  setAirplaneMode,
  waitUntilIdle,
} from '../../../dev/testing/phoneLifecycle';
import {buildKit} from '../../../dev/testing/records';
import {selectVisitDrafts} from '../drafts/draftSelectors';
import {discardVisitDraft, saveVisitDraft} from '../drafts/draftThunks';
import {selectKit, selectMachine} from '../snapshot/snapshotSelectors';
import {selectLocalVisits, selectUploads} from './uploadSelectors';
import {discardLocalEntries, discardUpload, queueVisit} from './uploadThunks';

const VISIT = buildCompletedVisit({kitId: 'kit-1'});

async function launchWithDraft() {
  const phone = await launchOfflinePhone({backend: createFakeBackend({kits: [buildKit()]})});
  await phone.store.dispatch(saveVisitDraft(buildVisitDraft()));
  return phone;
}

async function launchWithRefusedVisit() {
  const phone = await launchPhone();
  addPhotoFile(phone, 'photo-1');
  const restoreRoute = phone.backend.interceptRoute('PUT /visits/:id', () =>
    createErrorResponse(400, 'error'),
  );
  await phone.store.dispatch(queueVisit(buildCompletedVisit({photoIds: ['photo-1']})));
  await waitUntilIdle();
  restoreRoute();
  return phone;
}

function getProgress({store}) {
  const state = store.getState();
  return {
    draftCount: selectVisitDrafts(state).length,
    visitCount: selectLocalVisits(state).length,
    outcome: selectKit(state, 'kit-1').stops[0].outcome,
    level: selectMachine(state, 'machine-1').slots[0].level,
  };
}

const BEFORE_COMPLETION = {draftCount: 1, visitCount: 0, outcome: 'pending', level: 8};
const AFTER_COMPLETION = {draftCount: 0, visitCount: 1, outcome: 'completed', level: 10};

/** Returns an array that receives a copy of the disk after each write. */
function recordDiskStates({device, disk}) {
  const diskStates = [];
  for (const method of ['setMany', 'removeMany']) {
    const write = device.keyValueStorage[method];
    device.keyValueStorage[method] = argument => {
      const result = write(argument);
      diskStates.push(new Map(disk));
      return result;
    };
  }
  return diskStates;
}

test('a kill before the visit’s write leaves the draft', async () => {
  const phone = await launchWithDraft();
  phone.device.keyValueStorage.setMany = () => new Promise(() => {});

  phone.store.dispatch(queueVisit(VISIT));
  await waitUntilIdle();

  expect(getProgress(phone)).toEqual(BEFORE_COMPLETION);
  expect(getProgress(await relaunchPhone(phone))).toEqual(BEFORE_COMPLETION);
});

test('a kill after any write from completion to sync leaves the visit with its stop outcome', async () => {
  const phone = await launchWithDraft();
  const diskStates = recordDiskStates(phone);

  await phone.store.dispatch(queueVisit(VISIT));
  await setAirplaneMode(phone, false);

  expect(diskStates.length).toBeGreaterThan(4);
  for (const disk of diskStates) {
    expect(getProgress(await relaunchPhone(phone, {disk}))).toEqual(AFTER_COMPLETION);
  }
});

test('completing twice keeps the first visit', async () => {
  const {store} = await launchWithDraft();

  const results = await Promise.all([
    store.dispatch(queueVisit(VISIT)),
    store.dispatch(queueVisit({...VISIT, completedAt: '2027-01-11T14:41:01Z'})),
  ]);

  expect(results).toEqual([true, true]);
  expect(selectLocalVisits(store.getState())).toMatchObject([
    {completedAt: '2027-01-11T14:41:00Z'},
  ]);
});

test('taps that land during and after completion do not bring the draft back', async () => {
  const phone = await launchWithDraft();

  const completion = phone.store.dispatch(queueVisit(VISIT));
  phone.store.dispatch(saveVisitDraft(buildVisitDraft({note: 'during'})));
  await completion;
  await phone.store.dispatch(saveVisitDraft(buildVisitDraft({note: 'after'})));
  await waitUntilIdle();

  expect(getProgress(await relaunchPhone(phone))).toEqual(AFTER_COMPLETION);
});

test('completing on a full disk reports the failure and keeps the draft', async () => {
  const phone = await launchWithDraft();
  phone.controls.updateSettings({isStorageFull: true});

  expect(await phone.store.dispatch(queueVisit(VISIT))).toBe(false);
  expect(getProgress(phone)).toEqual(BEFORE_COMPLETION);
});

test('a fixed visit replaces the refused one, and a photo removed from it is deleted', async () => {
  const {backend, device, store} = await launchWithRefusedVisit();

  await store.dispatch(queueVisit(buildCompletedVisit({note: 'fixed', photoIds: []})));
  await waitUntilIdle();

  expect(selectLocalVisits(store.getState())).toMatchObject([{note: 'fixed', syncState: 'synced'}]);
  expect(backend.getRequests('POST /visits/:id/photos')).toEqual([]);
  expect(await device.photoFiles.listPhotoIds()).toEqual([]);
});

test('abandoning a fix keeps the refused visit’s photo', async () => {
  const {device, store} = await launchWithRefusedVisit();
  await store.dispatch(saveVisitDraft(buildVisitDraft({photoIds: ['photo-1']})));

  await store.dispatch(discardVisitDraft('visit-1'));

  expect(await device.photoFiles.listPhotoIds()).toEqual(['photo-1']);
});

test.each([
  ['a refused visit', state => discardUpload(selectUploads(state)[0])],
  ['all of a member’s entries', () => discardLocalEntries()],
])('discarding %s deletes the photos too, even on a full disk', async (_name, createThunk) => {
  const {controls, device, disk, store} = await launchWithRefusedVisit();
  controls.updateSettings({isStorageFull: true});

  await store.dispatch(createThunk(store.getState()));

  expect(listKeys(disk, 'values/entries/')).toEqual([]);
  expect(await device.photoFiles.listPhotoIds()).toEqual([]);
});
