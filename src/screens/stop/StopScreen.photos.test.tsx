import {act, screen, waitFor} from '@testing-library/react-native';

import {pressButtons} from '../../../dev/testing/actions';
import {buildSlot} from '../../../dev/testing/records';
import {restartApp} from '../../../dev/testing/renderApp';
import {buildStopData, renderStop, waitForVisitUpload} from '../../../dev/testing/renderStop';

const data = buildStopData([buildSlot()]);

test('a photo uploads with its visit', async () => {
  const {backend} = await renderStop(data);

  await pressButtons('Photos', 'Take photo', 'Done', 'Count 3', 'Complete visit');

  await waitFor(() => expect(backend.getRequests('POST /visits/:id/photos')).toHaveLength(1));
});

test('the camera closes after the fifth photo', async () => {
  await renderStop(data);

  await pressButtons('Photos', ...Array(5).fill('Take photo'));

  expect(screen.getByText('5 of 5 taken')).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: 'Take photo'})).toBeNull();
});

test('deleting a photo deletes its file', async () => {
  const {device} = await renderStop(data);

  await pressButtons('Photos', 'Take photo', 'Photo 1', 'Delete photo', 'Delete');

  expect(screen.getByText('0 of 5 taken')).toBeOnTheScreen();
  expect(await device.photoFiles.listPhotoIds()).toEqual([]);
});

test('after a kill, the app reopens in the camera with the photo', async () => {
  const phone = await renderStop(data);
  await pressButtons('Photos', 'Take photo');

  await restartApp(phone);

  expect(await screen.findByRole('button', {name: 'Take photo'})).toBeOnTheScreen();
  expect(screen.getByText('1 of 5 taken')).toBeOnTheScreen();
});

test('a photo that cannot be written is reported and not counted', async () => {
  const {controls} = await renderStop(data);
  await act(() => controls.updateSettings({isStorageFull: true}));

  await pressButtons('Photos', 'Take photo');

  expect(screen.getByText(/^That photo wasn’t saved/)).toBeOnTheScreen();
  expect(screen.getByText('0 of 5 taken')).toBeOnTheScreen();
});

test('a denied camera leads to the settings, and the visit still completes', async () => {
  const phone = await renderStop(data);
  await act(() => phone.controls.updateSettings({isCameraDenied: true}));

  await pressButtons('Photos', 'Open settings', 'Done', 'Count 3', 'Complete visit');

  expect(phone.controls.systemSettingsOpenCount).toBe(1);
  expect((await waitForVisitUpload(phone)).body.lines).toMatchObject([{counted: 3}]);
});
