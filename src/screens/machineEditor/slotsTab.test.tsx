import {act, fireEvent, screen} from '@testing-library/react-native';

import {fillField, pressButton, pressControl} from '../../../dev/testing/actions';
import type {TestPhone} from '../../../dev/testing/createTestPhone';
import {createErrorResponse, createJsonResponse} from '../../../dev/testing/FakeBackend';
import {buildProduct} from '../../../dev/testing/records';
import {
  renderMachineEditor,
  renderNewMachine,
  saveMachine,
} from '../../../dev/testing/renderMachines';

/** Creates the slots A1, A2, B1 and B2. */
async function renderNewGrid() {
  const phone = await renderNewMachine();
  await pressControl('tab', 'Slots');
  await fillField('Rows', '2');
  await fillField('Columns', '2');
  await pressButton('Create 4 slots');
  return phone;
}

async function renderVisitedSlot() {
  const phone = await renderMachineEditor();
  await pressControl('tab', 'Slots');
  return phone;
}

async function scanBarcode({controls}: TestPhone, barcode: string) {
  await pressButton('Scan barcode');
  await screen.findByLabelText('Simulated barcode');
  await act(() => controls.barcodeScans.emit(barcode));
}

test('the size of the first grid survives a change of tab', async () => {
  await renderNewMachine();
  await pressControl('tab', 'Slots');
  await fillField('Rows', '2');

  await pressControl('tab', 'Details');
  await pressControl('tab', 'Slots');

  expect(screen.getByRole('button', {name: 'Create 10 slots'})).toBeOnTheScreen();
});

test('picking a product advances to the next slot', async () => {
  await renderNewGrid();

  await pressButton('Lemonade');

  expect(screen.getByRole('radio', {name: 'A1, Lemonade, holds 10'})).not.toBeChecked();
  expect(screen.getByRole('radio', {name: 'A2, no product, holds 10'})).toBeChecked();
});

test('a new slot is saved with its capacity, par and opening level', async () => {
  const phone = await renderNewGrid();

  await fillField('Capacity', '12');
  await pressButton('Decrease Par');
  await pressButton('Increase In it now');
  await pressButton('Lemonade');

  expect(await saveMachine(phone)).toHaveProperty('slots.0', {
    code: 'A1',
    productId: 'product-2',
    capacity: 12,
    par: 11,
    level: 1,
  });
});

test('applying a product to its row continues at the next row', async () => {
  await renderNewGrid();
  await pressButton('Lemonade');
  await pressControl('radio', /^A1/);

  await pressButton('Apply to row');
  await pressButton(/Product and numbers/);

  expect(screen.getByRole('radio', {name: /^A2, Lemonade/})).toBeOnTheScreen();
  expect(screen.getByRole('radio', {name: /^B1, no product/})).toBeChecked();
});

test('a scanned barcode fills the slot', async () => {
  await scanBarcode(await renderNewGrid(), '0049000028911');

  expect(screen.getByRole('radio', {name: /^A1, Lemonade/})).toBeOnTheScreen();
});

test('an unknown barcode creates the slot’s product', async () => {
  const phone = await renderNewGrid();
  phone.backend.setRoute('POST /products', () => createJsonResponse(buildProduct({id: 'mints'})));
  await scanBarcode(phone, '96385074');

  await pressButton('Add product');
  await fillField('Name', 'Mints');
  await fillField(/^Price/, '1');
  await pressButton('Save product');

  expect(await saveMachine(phone)).toHaveProperty('slots.0.productId', 'mints');
  expect(phone.backend.getRequests('POST /products')[0]?.body.barcode).toBe('96385074');
});

test('a search without a match names the new product', async () => {
  await renderNewGrid();

  await fillField('Search products', 'Mints');
  await pressButton('New product');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Mints');
});

test('a code that differs only in case is refused at its field', async () => {
  await renderNewGrid();

  await pressButton('Rename slot A1');
  await fillField('Code', 'b1');
  await pressButton('Rename');

  expect(await screen.findByText('Another slot has this code.')).toBeOnTheScreen();
});

test('an added slot continues the selected slot’s row', async () => {
  const phone = await renderNewGrid();

  await pressButton('Add slot');
  await fireEvent(screen.getByLabelText('Code'), 'submitEditing');

  expect(await saveMachine(phone)).toHaveProperty('slots.2.code', 'A3');
});

test('changing a visited slot’s product announces a planned swap', async () => {
  const phone = await renderVisitedSlot();

  await pressButton('Lemonade');

  expect(screen.getByText('The driver swaps out Cola 330 ml at the next visit.')).toBeOnTheScreen();
  expect(await saveMachine(phone)).toEqual({
    slots: [{id: 'slot-1', code: 'A1', productId: 'product-2', capacity: 10, par: 10}],
  });
});

test('a swap that is cancelled before saving changes nothing', async () => {
  const phone = await renderVisitedSlot();
  await pressButton('Lemonade');

  await pressButton('Cancel swap');

  expect(await saveMachine(phone)).toEqual({});
});

test('a saved slot is removed after a confirmation', async () => {
  const phone = await renderVisitedSlot();

  await pressButton('Remove slot A1');
  await pressButton('Remove slot');

  expect(await saveMachine(phone)).toEqual({slots: []});
});

test('a saved slot that is removed and added again comes back with its product', async () => {
  await renderVisitedSlot();
  await pressButton('Remove slot A1');
  await pressButton('Remove slot');

  await pressButton('Create 30 slots');

  expect(screen.getByRole('radio', {name: /^A1, Cola 330 ml/})).toBeOnTheScreen();
});

test('a grid with other codes says that it renames the slots', async () => {
  await renderNewGrid();
  await pressButton('2 rows × 2');

  await pressControl('radio', '101 …');

  expect(screen.getByText(/renames every slot: A1 becomes 101/)).toBeOnTheScreen();
});

test('leaving with an edited slot asks first', async () => {
  await renderVisitedSlot();
  await pressButton('Increase Capacity');

  await pressButton('Back');

  expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
});

describe('a slot that the server refuses', () => {
  const MESSAGE = 'This was archived meanwhile. Choose another.';

  async function renderRefusedSlot() {
    const {backend} = await renderNewGrid();
    backend.setRoute('POST /machines', () =>
      createErrorResponse(400, 'does_not_exist', 'slots.3.productId'),
    );
    await pressControl('tab', 'Details');
    await pressButton('Save');
    await screen.findByText(MESSAGE);
  }

  test('is selected', async () => {
    await renderRefusedSlot();

    expect(screen.getByRole('radio', {name: /^B2/})).toBeChecked();
  });

  test('loses its error once it is changed', async () => {
    await renderRefusedSlot();

    await pressButton('Lemonade');

    expect(screen.queryByText(MESSAGE)).not.toBeOnTheScreen();
  });
});

test('a copy that fails to load offers Retry', async () => {
  const {backend} = await renderNewMachine();
  backend.setRoute('GET /machines/:id', () => ({status: 500}));
  await pressControl('tab', 'Slots');

  await pressButton('Copy from a machine');
  await pressControl('radio', /Library lobby/);

  expect(await screen.findByRole('button', {name: 'Retry'})).toBeOnTheScreen();
});
