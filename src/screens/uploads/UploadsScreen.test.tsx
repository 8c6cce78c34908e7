import {act, screen} from '@testing-library/react-native';
import {AppState} from 'react-native';

import {pressButton} from '../../../dev/testing/actions';
import {buildCompletedVisit} from '../../../dev/testing/entryRecords';
import {createErrorResponse} from '../../../dev/testing/FakeBackend';
import {waitUntilIdle} from '../../../dev/testing/phoneLifecycle';
import {renderApp} from '../../../dev/testing/renderApp';
import {selectLocalVisits} from '../../features/uploads/uploadSelectors';
import {queueVisit} from '../../features/uploads/uploadThunks';

/** Queues a visit that gets `response`, after which the server works again. */
async function renderWithVisit(response, visitFields = {}) {
  const phone = await renderApp();
  await screen.findByRole('tab', {name: 'Today'});
  const restoreRoute = phone.backend.interceptRoute('PUT /visits/:id', () => response);
  await act(async () => {
    await phone.store.dispatch(queueVisit(buildCompletedVisit(visitFields)));
    await waitUntilIdle();
  });
  restoreRoute();
  return phone;
}

async function openRefusedVisit(code, attr, visitFields) {
  const phone = await renderWithVisit(createErrorResponse(400, code, attr), visitFields);
  await pressButton(/1 visit couldn’t be uploaded/);
  return phone;
}

test('the banner leads to the waiting visit, which uploads on request', async () => {
  await renderWithVisit({status: 502});
  await pressButton(/1 visit is saved on this phone/);
  expect(screen.getByText('7 filled · Jan 11, 9:41 AM')).toBeOnTheScreen();

  await pressButton('Upload now');

  expect(await screen.findByText('Everything is uploaded')).toBeOnTheScreen();
});

test('returning to the foreground retries at once', async () => {
  AppState.addEventListener.mockClear();
  await renderWithVisit({status: 500});
  expect(screen.getByText('Retrying. 1 visit is saved on this phone.')).toBeOnTheScreen();

  await act(async () => {
    AppState.addEventListener.mock.calls.forEach(([, listener]) => listener('active'));
    await waitUntilIdle();
  });

  expect(screen.queryByText(/saved on this phone/)).not.toBeOnTheScreen();
});

test('a refused line names its slot and the reason in the driver’s words', async () => {
  await openRefusedVisit('capacity_exceeded', 'lines.0.filled');

  expect(
    screen.getByText('A1: The count plus the fill is more than the slot holds.'),
  ).toBeOnTheScreen();
});

test('the photo of a refused visit is not offered as an upload of its own', async () => {
  await openRefusedVisit('capacity_exceeded', null, {photoIds: ['photo-1']});

  expect(screen.getByText('1 failed')).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: 'Upload now'})).not.toBeOnTheScreen();
});

test('an unknown refusal shows the server’s own reason', async () => {
  await openRefusedVisit('new_rule');

  expect(screen.getByText('Fillrun didn’t accept this: new_rule')).toBeOnTheScreen();
});

test('a refused skip has nothing to fix and can be retried', async () => {
  await openRefusedVisit('unknown_machine', 'machineId', {kind: 'skipped', lines: []});
  expect(screen.queryByRole('button', {name: 'Fix and resend'})).not.toBeOnTheScreen();

  await pressButton('Retry');

  expect(await screen.findByText('Everything is uploaded')).toBeOnTheScreen();
});

test.each([
  ['Keep', 1],
  ['Discard visit', 0],
])('discarding asks first, and "%s" leaves %i visits', async (answer, expectedCount) => {
  const {store} = await openRefusedVisit('unknown_machine');

  await pressButton('Discard');
  await pressButton(answer);

  expect(selectLocalVisits(store.getState())).toHaveLength(expectedCount);
});
