import {act, screen, userEvent} from '@testing-library/react-native';

import {pressButton, pressButtons, pressControl} from '../../../dev/testing/actions';
import {createFakeBackend} from '../../../dev/testing/createFakeBackend';
import {createJsonResponse} from '../../../dev/testing/FakeBackend';
import {buildMachine, buildMember} from '../../../dev/testing/records';
import {renderApp} from '../../../dev/testing/renderApp';
import {buildStopData, renderStop, waitForVisitUpload} from '../../../dev/testing/renderStop';
import {buildCodedSlot} from '../../../dev/testing/visitDrafts';

const data = buildStopData([buildCodedSlot('A1'), buildCodedSlot('A2')], {
  accessNotes: 'Sign in at the front desk.',
  lastVisitAt: '2027-01-04T15:00:00Z',
});

test('a stop shows the last visit, the location and the access notes', async () => {
  await renderStop(data);

  expect(screen.getByText(/last visit Jan 4$/)).toBeVisible();
  expect(screen.getByText('Main Library')).toBeVisible();
  expect(screen.getByText('Sign in at the front desk.')).toBeVisible();
});

describe('Complete visit', () => {
  test('leads to the next stop, and after the last one to the summary', async () => {
    await renderStop(data);

    await pressButtons('Count 3', 'Count 4', 'Complete visit');
    expect(await screen.findByRole('heading', {name: 'Gym entrance'})).toBeVisible();
    await pressButtons('Count 5', 'Complete visit');

    expect(await screen.findByRole('heading', {name: 'Route finished'})).toBeVisible();
  });

  test.each([
    ['These are full', [{slotId: 'A1'}, {slotId: 'A2', counted: 10, filled: 0}]],
    ['Leave uncounted', [{slotId: 'A1'}]],
  ])('asks about uncounted slots and applies "%s"', async (answer, lines) => {
    const phone = await renderStop(data);

    await pressButtons('Count 3', 'Complete visit', answer);

    expect((await waitForVisitUpload(phone)).body.lines).toMatchObject(lines);
  });

  test.each([
    [10, [], 10],
    [6, ['Only what the kit held'], 6],
  ])('fills an empty machine from a kit of %i', async (kitUnits, nextAnswers, filled) => {
    const phone = await renderStop(buildStopData([buildCodedSlot('A1', {level: 0})], {kitUnits}));

    await pressButtons('Complete visit', 'I filled them from empty');
    await act(() => jest.advanceTimersByTimeAsync(1000));
    await pressButtons(...nextAnswers);

    expect((await waitForVisitUpload(phone)).body.lines).toMatchObject([{counted: 0, filled}]);
  });

  test('does not offer to count slots as empty that were left with stock', async () => {
    await renderStop(data);

    await pressButton('Complete visit');

    expect(screen.queryByRole('button', {name: 'I filled them from empty'})).toBeNull();
  });

  test('sends the note and the cash', async () => {
    const phone = await renderStop(data);

    await pressButtons('Count 3', 'Count 4', 'Add note');
    await userEvent.paste(screen.getByLabelText('Note'), 'Door sticks');
    await pressButtons('Done', 'Cash collected');
    await userEvent.paste(screen.getByLabelText('Amount in USD'), '12,5');
    await pressButtons('Save amount', 'Complete visit');

    expect((await waitForVisitUpload(phone)).body).toMatchObject({
      note: 'Door sticks',
      cashCollected: '12.50',
    });
  });

  test('ignores further taps while the visit is being written', async () => {
    const phone = await renderStop(data);
    await pressButtons('Count 3', 'Count 4');
    let finishWrite = () => {};
    jest
      .spyOn(phone.device.keyValueStorage, 'setMany')
      .mockReturnValueOnce(new Promise(resolve => (finishWrite = resolve)));

    await pressButtons('Complete visit', 'Complete visit', 'Undo');
    await act(() => finishWrite());

    expect((await waitForVisitUpload(phone)).body.lines).toHaveLength(2);
    expect(phone.backend.getRequests('PUT /visits/:id')).toHaveLength(1);
    expect(screen.getByRole('heading', {name: 'Gym entrance'})).toBeVisible();
  });

  test('shows a failed write, and works on the next try', async () => {
    const phone = await renderStop(data);
    await act(() => phone.controls.updateSettings({isStorageFull: true}));

    await pressButtons('Count 3', 'Count 4', 'Complete visit');
    expect(await screen.findByText(/^Couldn’t save on this phone/)).toBeVisible();
    await act(() => phone.controls.updateSettings({isStorageFull: false}));
    await pressButton('Complete visit');

    expect((await waitForVisitUpload(phone)).body.lines).toMatchObject([
      {counted: 3},
      {counted: 4},
    ]);
  });
});

describe('Skip', () => {
  test('needs a reason', async () => {
    await renderStop(data);

    await pressButtons('Skip', 'Skip stop');

    expect(await screen.findByText('Choose a reason or type one.')).toBeOnTheScreen();
  });

  test('sends the reason and leads to the next stop', async () => {
    const phone = await renderStop(data);

    await pressButton('Skip');
    await pressControl('radio', 'Site closed');
    await pressButton('Skip stop');

    expect((await waitForVisitUpload(phone)).body).toMatchObject({
      kind: 'skipped',
      skipReason: 'Site closed',
    });
    expect(screen.getByRole('heading', {name: 'Gym entrance'})).toBeVisible();
  });

  test('warns that counts are discarded', async () => {
    await renderStop(data);

    await pressButtons('Count 3', 'Count 4', 'Skip');

    expect(screen.getByText('Skipping discards the 2 counts you entered here.')).toBeOnTheScreen();
  });
});

describe('a manager at a machine that is on none of their routes', () => {
  async function openMachine() {
    const backend = createFakeBackend({
      member: buildMember({role: 'manager'}),
      routes: [],
      machines: [],
    });
    backend.setRoute('GET /machines/:id', () => createJsonResponse(buildMachine()));
    const phone = await renderApp({backend});
    await screen.findByRole('tab', {name: 'Sales'});
    await act(() =>
      phone.controls.messageTaps.emit({
        id: 'alert-1',
        title: 'Overdue',
        body: '',
        machineId: 'machine-1',
        visitId: null,
      }),
    );
    return phone;
  }

  test('visits it and returns to it', async () => {
    const phone = await openMachine();

    await pressButtons('Visit now', 'Count 3', 'Complete visit');

    expect((await waitForVisitUpload(phone)).body.lines).toMatchObject([{counted: 3, filled: 7}]);
    expect(screen.getByRole('button', {name: 'Visit now'})).toBeVisible();
  });

  test('sees the result of a visit that is still local', async () => {
    const {controls} = await openMachine();
    await pressButton('Visit now');
    await act(() => controls.updateSettings({isAirplaneMode: true}));

    await pressButtons('Count 3', 'Complete visit');

    expect(await screen.findByText('Last visit Jan 11')).toBeVisible();
  });
});
