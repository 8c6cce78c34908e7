import {buildVisitDraft} from '../../../dev/testing/entryRecords';
import {addPhotoFile, launchPhone, relaunchPhone} from '../../../dev/testing/phoneLifecycle';
import {signOut, startSession} from '../session/sessionThunks';
import {selectVisitDraft, selectVisitDrafts} from './draftSelectors';
import {saveVisitDraft} from './draftThunks';

test('saving a draft updates the state before the write resolves', async () => {
  const {store} = await launchPhone();

  store.dispatch(saveVisitDraft(buildVisitDraft({note: 'Door sticks'})));

  expect(selectVisitDraft(store.getState(), 'visit-1').note).toBe('Door sticks');
});

test('saving a draft writes only that draft', async () => {
  const {device, store} = await launchPhone();
  await store.dispatch(saveVisitDraft(buildVisitDraft({id: 'visit-2'})));
  const setMany = jest.spyOn(device.keyValueStorage, 'setMany');

  await store.dispatch(saveVisitDraft(buildVisitDraft()));
  await jest.advanceTimersByTimeAsync(10_000);

  expect(setMany.mock.calls.flatMap(([values]) => Object.keys(values))).toEqual([
    'entries/v1/member-1/drafts/visit-1',
  ]);
});

test('a draft that met a full disk is written once there is space', async () => {
  const phone = await launchPhone();
  phone.controls.updateSettings({isStorageFull: true});
  expect(await phone.store.dispatch(saveVisitDraft(buildVisitDraft()))).toBe(false);

  phone.controls.updateSettings({isStorageFull: false});
  await jest.advanceTimersByTimeAsync(5000);

  const {store} = await relaunchPhone(phone);
  expect(selectVisitDrafts(store.getState())).toHaveLength(1);
});

test('a draft that met a full disk survives signing out and in', async () => {
  const {controls, store} = await launchPhone();
  controls.updateSettings({isStorageFull: true});
  await store.dispatch(saveVisitDraft(buildVisitDraft()));

  store.dispatch(signOut());
  controls.updateSettings({isStorageFull: false});
  await store.dispatch(startSession('new-token'));

  expect(selectVisitDrafts(store.getState())).toHaveLength(1);
});

test('removing a photo from a draft deletes its file', async () => {
  const phone = await launchPhone();
  ['photo-1', 'photo-2'].forEach(photoId => addPhotoFile(phone, photoId));
  await phone.store.dispatch(saveVisitDraft(buildVisitDraft({photoIds: ['photo-1', 'photo-2']})));

  await phone.store.dispatch(saveVisitDraft(buildVisitDraft({photoIds: ['photo-2']})));

  expect(await phone.device.photoFiles.listPhotoIds()).toEqual(['photo-2']);
});
