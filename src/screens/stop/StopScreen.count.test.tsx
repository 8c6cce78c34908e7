import {screen} from '@testing-library/react-native';

import {pressButton, pressButtons} from '../../../dev/testing/actions';
import {buildStopData, renderStop, waitForVisitUpload} from '../../../dev/testing/renderStop';
import {buildCodedSlot} from '../../../dev/testing/visitDrafts';
import * as slotRemarks from '../../components/counting/slotRemarks';
import {createRange} from '../../utils/numbers';

const A1 = buildCodedSlot('A1', {par: 6});
const A2 = buildCodedSlot('A2', {capacity: 8, par: 8});

describe('the count pad', () => {
  test('a tap records the count, shows the fill, ticks and moves on', async () => {
    const {controls} = await renderStop(buildStopData([A1, A2]));

    await pressButton('Count 3');

    expect(screen.getByText('Expected 8 · add 7')).toBeVisible();
    expect(screen.getByRole('heading', {name: 'How many left in A2?'})).toBeVisible();
    expect(controls.hapticFeedback).toEqual(['tick']);
  });

  test('the estimate is shown but not entered', async () => {
    await renderStop(buildStopData([{...A1, avgDailyUnits: 1, levelAt: '2027-01-08T15:00:00Z'}]));

    expect(screen.getByText('Expected 5')).toBeVisible();
    expect(screen.getByRole('button', {name: 'A1 count: blank'})).toBeVisible();
  });

  test('keys above the slot’s capacity stay in place, disabled', async () => {
    await renderStop(buildStopData([A1, A2]));

    await pressButton('A2 count: blank');

    expect(screen.getByRole('button', {name: 'Count 8'})).toBeEnabled();
    expect(screen.getByRole('button', {name: 'Count 9'})).toBeDisabled();
  });

  test('Undo steps back', async () => {
    await renderStop(buildStopData([A1, A2]));

    await pressButtons('Count 3', 'Count 4', 'Undo');

    expect(screen.getByRole('button', {name: 'A2 count: blank'})).toBeVisible();
    expect(screen.getByText('1 of 2 slots counted')).toBeVisible();
  });

  test('an earlier count can be cleared', async () => {
    await renderStop(buildStopData([A1, A2]));

    await pressButtons('Count 3', 'Count 4', 'A1 count: 3', 'Clear A1');

    expect(screen.getByRole('button', {name: 'A1 count: blank'})).toBeVisible();
    expect(screen.getByRole('button', {name: 'A2 count: 4'})).toBeVisible();
  });

  test('a capacity of 16 still has a key for each count', async () => {
    await renderStop(buildStopData([{...A1, capacity: 16}]));

    expect(screen.getAllByRole('button', {name: /^Count \d+$/})).toHaveLength(17);
  });

  test('a count without a key is typed as two digits', async () => {
    await renderStop(buildStopData([{...A1, capacity: 24}]));

    await pressButtons('Count 16 or more', '2', '1');

    expect(screen.getByRole('button', {name: 'A1 count: 21'})).toBeVisible();
  });

  test('two digits above the capacity are refused', async () => {
    await renderStop(buildStopData([{...A1, capacity: 24}]));

    await pressButtons('Count 16 or more', '2', '5');

    expect(screen.getByRole('alert')).toHaveTextContent('A1 holds only 24.');
    expect(screen.getByRole('button', {name: 'A1 count: blank'})).toBeVisible();
  });

  test('only a count above the previous level is flagged', async () => {
    await renderStop(buildStopData([A1, A2]));

    await pressButtons('Count 9', 'Count 8');

    expect(screen.getAllByText('Count above expected')).toHaveLength(1);
  });
});

describe('a tap on the count pad of a 40-slot machine', () => {
  const slots = createRange(40).map(index => buildCodedSlot(`A${index + 1}`));

  afterEach(() => jest.restoreAllMocks());

  test('renders two slot rows', async () => {
    await renderStop(buildStopData(slots));
    await pressButton('Count 3');
    // Each render of a row calls this function once.
    const getSlotRemarks = jest.spyOn(slotRemarks, 'getSlotRemarks');

    await pressButton('Count 4');

    expect(getSlotRemarks.mock.calls.map(([{slot}]) => slot.code)).toEqual(['A2', 'A3']);
  });

  test('writes only its draft', async () => {
    const {device} = await renderStop(buildStopData(slots));
    const setMany = jest.spyOn(device.keyValueStorage, 'setMany');

    await pressButton('Count 3');

    expect(setMany.mock.calls.flatMap(([entries]) => Object.keys(entries))).toEqual([
      expect.stringContaining('drafts'),
    ]);
  });
});

describe('the fill keypad', () => {
  async function openFillPad() {
    const phone = await renderStop(buildStopData([A1]));
    await pressButtons('Count 4', 'A1 fill to: 10');
    return phone;
  }

  test('a level shows the units to add', async () => {
    await openFillPad();

    await pressButton('7');

    expect(screen.getByRole('button', {name: 'Add: 3'})).toBeVisible();
  });

  test('units to add show the level', async () => {
    await openFillPad();

    await pressButtons('Add: 6', '2');

    expect(screen.getByRole('button', {name: 'Fill to: 6'})).toBeVisible();
  });

  test('reopens on the level after units to add were typed', async () => {
    await openFillPad();
    await pressButtons('Add: 6', '2', 'Done');

    await pressButtons('A1 fill to: 6', '8');

    expect(screen.getByRole('button', {name: 'A1 fill to: 8'})).toBeVisible();
  });

  test('par takes one tap', async () => {
    const phone = await openFillPad();

    await pressButtons('Par 6', 'Complete visit');

    expect((await waitForVisitUpload(phone)).body.lines).toMatchObject([{filled: 2}]);
  });

  test('the first digit of 10 is no error', async () => {
    await openFillPad();

    await pressButton('1');

    expect(screen.getByRole('button', {name: 'Fill to: 1'})).toBeVisible();
    expect(screen.queryByRole('alert')).toBeNull();
  });

  test.each([
    [['1', '1'], 'A1 holds only 10.'],
    [['3'], 'A1 already has 4.'],
  ])('a level of %j blocks the visit with "%s"', async (digits, message) => {
    const {backend} = await openFillPad();

    await pressButtons(...digits, 'Complete visit');

    expect(screen.getByRole('alert')).toHaveTextContent(message);
    expect(backend.getRequests('PUT /visits/:id')).toEqual([]);
  });

  test('an uncounted slot is counted first', async () => {
    await renderStop(buildStopData([A1, A2]));

    await pressButton('A2 fill to: 8');
    expect(screen.getByText('Count A2 first, then set its fill.')).toBeVisible();
    await pressButton('Count 2');

    expect(screen.getByRole('heading', {name: 'Fill A2'})).toBeVisible();
  });
});
