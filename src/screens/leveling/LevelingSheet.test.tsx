import {screen, userEvent} from '@testing-library/react-native';

import {pressButton, pressButtons} from '../../../dev/testing/actions';
import {createFakeBackend} from '../../../dev/testing/createFakeBackend';
import {buildMachine} from '../../../dev/testing/records';
import {renderApp, restartApp} from '../../../dev/testing/renderApp';
import {waitForVisitUpload} from '../../../dev/testing/renderStop';
import {buildCodedSlot} from '../../../dev/testing/visitDrafts';

async function openLevelingSheet() {
  const machine = buildMachine({slots: [buildCodedSlot('A1'), buildCodedSlot('A2')]});
  const phone = await renderApp({backend: createFakeBackend({machines: [machine]})});
  await userEvent.press(await screen.findByRole('tab', {name: 'Machines'}));
  await pressButtons(/Library lobby/, 'Level stock');
  return phone;
}

test('says that it records no sales', async () => {
  await openLevelingSheet();

  expect(screen.getByText(/records no sales/)).toBeOnTheScreen();
});

test('cannot be saved without a count', async () => {
  await openLevelingSheet();

  expect(screen.getByRole('button', {name: 'Save levels'})).toBeDisabled();
});

test('sends the counted slots with no fill', async () => {
  const phone = await openLevelingSheet();

  await pressButtons('Count 3', 'Save levels');

  expect((await waitForVisitUpload(phone)).body).toMatchObject({
    kind: 'leveling',
    lines: [{slotId: 'A1', counted: 3, filled: 0, removed: 0}],
  });
});

test('asks before it discards counts', async () => {
  await openLevelingSheet();

  await pressButtons('Count 3', 'Cancel', 'Discard', 'Level stock');

  expect(screen.getByText('0 of 2 slots counted')).toBeOnTheScreen();
});

test('reopens after a kill', async () => {
  const phone = await openLevelingSheet();
  await pressButton('Count 3');

  await restartApp(phone);

  expect(await screen.findByRole('heading', {name: 'Level stock'})).toBeOnTheScreen();
  expect(screen.getByText('1 of 2 slots counted')).toBeOnTheScreen();
});

test('leads to a service visit with open counts instead of leveling', async () => {
  await openLevelingSheet();
  await pressButtons('Cancel', 'Visit now', 'Count 3', 'Back');

  await pressButtons('Level stock', 'Open visit');

  expect(screen.getByRole('button', {name: 'A1 count: 3'})).toBeOnTheScreen();
});
