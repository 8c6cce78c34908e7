import {act, screen} from '@testing-library/react-native';
import {millisecondsInDay} from 'date-fns/constants';

import {pressButton, pressButtons} from '../../../dev/testing/actions';
import {createErrorResponse} from '../../../dev/testing/FakeBackend';
import {restartApp} from '../../../dev/testing/renderApp';
import {buildStopData, renderStop, waitForVisitUpload} from '../../../dev/testing/renderStop';
import {buildCodedSlot} from '../../../dev/testing/visitDrafts';
import * as slotRemarks from '../../components/counting/slotRemarks';
import type {SyncChanges} from '../../services/generatedApi';
import {syncNow} from '../../sync/syncNow';

const A1 = buildCodedSlot('A1');
const A2 = buildCodedSlot('A2');

/** Opens a stop and counts 3 in the first of its two slots. */
async function startCount() {
  const data = buildStopData([A1, A2]);
  const phone = await renderStop(data);
  await pressButton('Count 3');

  async function receiveChanges(changes: Partial<SyncChanges>) {
    Object.assign(data, changes, {cursor: 100});
    await act(() => phone.store.dispatch(syncNow()));
  }
  return {phone, receiveChanges};
}

test('after a kill, the app reopens at the next slot', async () => {
  const {phone} = await startCount();

  await restartApp(phone);

  expect(await screen.findByRole('heading', {name: 'How many left in A2?'})).toBeVisible();
  expect(screen.getByRole('button', {name: 'A1 count: 3'})).toBeVisible();
});

test('a draft that the driver left waits at its stop after a restart', async () => {
  const {phone} = await startCount();
  await pressButton('Back');

  await restartApp(phone);
  await pressButton('Continue');

  expect(screen.getByRole('button', {name: 'A1 count: 3'})).toBeVisible();
});

test('a discarded draft is gone', async () => {
  await startCount();

  await pressButtons('Discard this visit', 'Discard', 'Continue');

  expect(screen.getByRole('button', {name: 'A1 count: blank'})).toBeVisible();
});

describe('a draft from the day before', () => {
  async function reopenNextDay() {
    const {phone} = await startCount();
    phone.controls.settings.clockOffsetMs += millisecondsInDay;
    return restartApp(phone);
  }

  test('keeps its date when it is completed unchanged', async () => {
    const phone = await reopenNextDay();

    await pressButtons('Continue it', 'Complete visit', 'Leave uncounted');

    expect((await waitForVisitUpload(phone)).body.completedAt).toMatch(/^2027-01-11T14:41/);
  });

  test('is saved at its own time', async () => {
    const phone = await reopenNextDay();

    await pressButton('Save it and count again');

    expect((await waitForVisitUpload(phone)).body).toMatchObject({
      completedAt: expect.stringMatching(/^2027-01-11T14:41/),
      lines: [{counted: 3, filled: 7}],
    });
  });

  test.each([
    ['Save it and count again', 'Expected 10'],
    ['Discard it', 'Expected 8'],
  ])('restarts as a blank count after "%s"', async (answer, expectedText) => {
    await reopenNextDay();

    await pressButton(answer);

    expect(await screen.findByRole('button', {name: 'A1 count: blank'})).toBeVisible();
    expect(screen.getAllByText(/^Expected/)[0]).toHaveTextContent(expectedText);
  });
});

describe('a draft that crashes its screen', () => {
  afterEach(() => jest.restoreAllMocks());

  test('is not reopened a second time', async () => {
    const {phone} = await startCount();
    jest.spyOn(console, 'error').mockImplementation(() => {});
    jest.spyOn(slotRemarks, 'getSlotRemarks').mockImplementation(() => {
      throw new Error('getSlotRemarks failed');
    });
    await restartApp(phone);

    await pressButton('Reopen Fillrun');

    expect(await screen.findByRole('heading', {name: 'Today'})).toBeVisible();
  });
});

test.each([
  ['reassigned', {routes: [], machines: [], kits: []}],
  ['archived', buildStopData([A1, A2], {archived: true})],
])('a visit completes after its machine is %s during the count', async (_event, changes) => {
  const {phone, receiveChanges} = await startCount();

  await receiveChanges(changes);
  expect(screen.getByText(/no longer on your route/)).toBeVisible();
  await pressButtons('Count 4', 'Complete visit');

  expect((await waitForVisitUpload(phone)).body.lines).toMatchObject([{counted: 3}, {counted: 4}]);
});

test('a capacity that is lowered during the count shows its error at the slot', async () => {
  const {receiveChanges} = await startCount();

  await receiveChanges(buildStopData([{...A1, capacity: 8}, A2]));

  expect(screen.getByText('A1 holds only 8.')).toBeVisible();
});

test('a refused visit is fixed and resent with its id and times', async () => {
  const {phone} = await startCount();
  phone.backend.setRoute('PUT /visits/:id', () =>
    createErrorResponse(400, 'capacity_exceeded', 'lines.0.filled'),
  );
  await pressButtons('Count 4', 'Complete visit');
  const {id, body} = await waitForVisitUpload(phone);

  await pressButtons(/upload/, 'Fix and resend');
  expect(screen.getByText(/^A1: The count plus the fill/)).toBeVisible();
  await pressButtons('A1 fill to: 10', '8', 'Resend visit');

  expect(await waitForVisitUpload(phone)).toMatchObject({
    id,
    body: {
      startedAt: body.startedAt,
      completedAt: body.completedAt,
      lines: [{filled: 5}, {filled: 6}],
    },
  });
});
