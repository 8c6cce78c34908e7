import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';

import {pressButton, pressButtons, pressControl} from '../../../dev/testing/actions';
import {buildStopData, renderStop, waitForVisitUpload} from '../../../dev/testing/renderStop';
import {buildCodedSlot} from '../../../dev/testing/visitDrafts';

const A1 = buildCodedSlot('A1');
const A2 = buildCodedSlot('A2');

describe('swap', () => {
  test('a scanned barcode finds the product offline', async () => {
    const {controls} = await renderStop(buildStopData([A1]));
    await act(() => controls.updateSettings({isAirplaneMode: true}));

    await pressButtons('Swap A1', 'Count 2', 'Scan barcode');
    await act(() => controls.barcodeScans.emit('0012345678905'));
    await pressButton('Save swap');

    expect(screen.getByText(/Lemonade$/)).toBeVisible();
    expect(screen.getByText('Replaces Cola 330 ml')).toBeVisible();
  });

  test('an unknown barcode is named', async () => {
    const {controls} = await renderStop(buildStopData([A1]));

    await pressButtons('Count 2', 'Swap A1', 'Scan barcode');
    await act(() => controls.barcodeScans.emit('4006381333931'));

    expect(await screen.findByText(/No product has the barcode 4006381333931/)).toBeOnTheScreen();
  });

  test('old stock that stays in the slot lowers the fill', async () => {
    const phone = await renderStop(buildStopData([A1]));

    await pressButtons('Count 2', 'Swap A1', /Lemonade/);
    await fireEvent(screen.getByRole('switch', {name: 'Old stock removed'}), 'valueChange', false);
    await pressButtons('Save swap', 'Complete visit');

    expect((await waitForVisitUpload(phone)).body.lines).toMatchObject([
      {productId: 'product-2', counted: 2, removed: 0, filled: 8},
    ]);
  });

  test.each([
    ['Save swap', {productId: 'product-2', swappedFromProductId: 'product-1', removed: 2}],
    ['Not now', {productId: 'product-1', swappedFromProductId: null, removed: 0}],
  ])('a planned swap is proposed after the count and answered with "%s"', async (answer, line) => {
    const phone = await renderStop(buildStopData([{...A1, plannedProductId: 'product-2'}]));

    await pressButtons('Count 2', answer, 'Complete visit');

    expect((await waitForVisitUpload(phone)).body.lines).toMatchObject([line]);
  });

  test('a slot without a product is loaded', async () => {
    const phone = await renderStop(buildStopData([{...A1, productId: null, level: 0}]));

    await pressButtons('Load A1', /Lemonade/, 'Load slot', 'Complete visit');

    expect((await waitForVisitUpload(phone)).body.lines).toMatchObject([
      {productId: 'product-2', isSwap: true, swappedFromProductId: null, counted: 0, filled: 10},
    ]);
  });
});

test('damaged units are removed with their reason and replaced', async () => {
  const phone = await renderStop(buildStopData([A1]));

  await pressButtons('Remove', 'Count 5', 'Increase Units removed');
  await pressControl('radio', 'Damaged');
  await pressButtons('Save removal', 'Complete visit');

  expect((await waitForVisitUpload(phone)).body.lines).toMatchObject([
    {counted: 5, removed: 2, removalReason: 'damaged', filled: 7},
  ]);
});

describe('running out', () => {
  const data = buildStopData([A1, A2], {kitUnits: 9});

  test('a fill beyond the kit says what the kit has', async () => {
    await renderStop(data);

    await pressButtons('Count 3', 'Count 5');

    expect(screen.getByText('A2: kit has 2 of 5')).toBeVisible();
  });

  test('"None left" offers a swap', async () => {
    await renderStop(data);

    await pressButtons('Count 3', 'Count 5', 'None left', 'Swap it');

    expect(screen.getByRole('heading', {name: 'Swap A2'})).toBeOnTheScreen();
  });

  test('"None left" lowers the default fill at the next stop', async () => {
    await renderStop(data);

    await pressButtons('Count 3', 'Count 5', 'None left', 'Complete visit');
    await screen.findByRole('heading', {name: 'Gym entrance'});
    await pressButton('Count 4');

    expect(screen.getByRole('button', {name: 'A1 fill to: 4'})).toBeVisible();
  });

  test('"None left" does not apply to a slot that is planned for another product', async () => {
    await renderStop(buildStopData([A1, {...A2, plannedProductId: 'product-2'}], {kitUnits: 2}));

    await pressButtons('Count 3', 'None left');

    expect(screen.getByRole('button', {name: 'A2 fill to: 10'})).toBeVisible();
  });

  test('the fills of an earlier stop are taken from the kit', async () => {
    await renderStop(data);

    await pressButtons('Count 6', 'Count 6', 'Complete visit');
    await screen.findByRole('heading', {name: 'Gym entrance'});
    await pressButton('Count 4');

    expect(screen.getByText('A1: kit has 1 of 6')).toBeVisible();
  });

  test('a double tap on the shortage answer does not answer for uncounted slots', async () => {
    await renderStop(data);

    await pressButtons('Count 0', 'Complete visit', 'Only what the kit held');

    expect(screen.getByRole('button', {name: 'These are full'})).toBeDisabled();
    await waitFor(() => expect(screen.getByRole('button', {name: 'These are full'})).toBeEnabled());
  });

  test.each([
    ['Only what the kit held', 2],
    ['I filled up with spares', 5],
  ])('an ignored shortage is asked about, and "%s" records %i', async (answer, filled) => {
    const phone = await renderStop(data);

    await pressButtons('Count 3', 'Count 5', 'Complete visit', answer);

    expect((await waitForVisitUpload(phone)).body.lines).toMatchObject([{filled: 7}, {filled}]);
  });
});
