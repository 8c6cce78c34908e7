import {act, screen, userEvent, waitFor} from '@testing-library/react-native';

import {fillField, pressButton} from '../../../dev/testing/actions';
import {
  createErrorResponse,
  createJsonResponse,
  createPageResponse,
} from '../../../dev/testing/FakeBackend';
import {buildProduct, buildRoute} from '../../../dev/testing/records';
import {createSetupBackend, renderSetup} from '../../../dev/testing/renderSetup';

const cola = buildProduct({barcode: '049000028904', cost: '0.417'});

async function enterProduct(name: string, price: string) {
  await pressButton('Add first product');
  await fillField('Name', name);
  await fillField('Price', price);
}

test.each(['1.50', '1,50'])('the price %s is saved as 1.50', async price => {
  const {backend} = await renderSetup();

  await enterProduct(' Cola ', price);
  await pressButton('Save product');

  expect(backend.getRequests('POST /products').map(request => request.body)).toEqual([
    {
      id: expect.any(String),
      name: 'Cola',
      price: '1.50',
      cost: null,
      caseSize: null,
      barcode: null,
    },
  ]);
});

test.each([
  ['', 'Enter a price.'],
  ['-1', 'Enter an amount like 1.50.'],
])('the price "%s" is refused at its field', async (price, expectedMessage) => {
  const {backend} = await renderSetup();

  await enterProduct('Cola', price);
  await pressButton('Save product');

  expect(screen.getByRole('alert', {name: expectedMessage})).toBeOnTheScreen();
  expect(backend.getRequests('POST /products')).toEqual([]);
});

test('a barcode that the server refuses is explained', async () => {
  const {backend} = await renderSetup();
  backend.setRoute('POST /products', () =>
    createErrorResponse(400, 'duplicate_barcode', 'barcode'),
  );

  await enterProduct('Cola', '1.50');
  await pressButton('Save product');

  expect(await screen.findByText('Another product already has this barcode.')).toBeOnTheScreen();
});

test('a save without a connection keeps what was typed', async () => {
  const {controls} = await renderSetup();
  await enterProduct('Cola', '1.50');

  await act(() => controls.updateSettings({isAirplaneMode: true}));
  await pressButton('Save product');

  expect(await screen.findByRole('alert', {name: /Can’t reach Fillrun/})).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Cola');
});

test('closing an edited form asks first', async () => {
  await renderSetup();
  await enterProduct('Cola', '1.50');

  await pressButton('Cancel');

  expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
});

test('"Save and add another" leaves a blank form open', async () => {
  await renderSetup();
  await enterProduct('Cola', '1.50');

  await pressButton('Save and add another');

  expect(await screen.findByText('Cola added')).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('');
});

test('each product of "Save and add another" has its own id', async () => {
  const {backend} = await renderSetup();
  await enterProduct('Cola', '1.50');
  await pressButton('Save and add another');
  await screen.findByText('Cola added');

  await fillField('Name', 'Water');
  await fillField('Price', '1');
  await pressButton('Save product');

  expect(new Set(backend.getRequests('POST /products').map(({body}) => body.id)).size).toBe(2);
});

test('an edited product cannot be archived, which would discard the edit', async () => {
  await renderSetup({backend: createSetupBackend([cola])});
  await pressButton(/Cola 330 ml/);

  await fillField('Price', '1.75');

  expect(screen.getByRole('button', {name: 'Archive product'})).toBeDisabled();
});

test('an edit sends only the changed field', async () => {
  const {backend} = await renderSetup({backend: createSetupBackend([cola])});

  await pressButton(/Cola 330 ml/);
  await fillField('Units per case', '24');
  await pressButton('Save product');

  expect(backend.getRequests('PATCH /products/:id')[0]?.body).toEqual({caseSize: 24});
});

test.each([
  ['0049000028904', 'Edit product', '049000028904'],
  ['4006381333931', 'New product', '4006381333931'],
])('scanning %s opens "%s"', async (barcode, expectedTitle, expectedBarcode) => {
  const {controls} = await renderSetup({backend: createSetupBackend([cola])});

  await pressButton('Scan barcode');
  await act(() => controls.barcodeScans.emit(barcode));

  expect(screen.getByRole('heading', {name: expectedTitle})).toBeOnTheScreen();
  expect(screen.getByLabelText('Barcode')).toHaveDisplayValue(expectedBarcode);
});

test('a denied camera leads to the system settings', async () => {
  const {controls} = await renderSetup({
    backend: createSetupBackend([cola]),
    settings: {isCameraDenied: true},
  });

  await pressButton('Scan barcode');
  await pressButton('Open settings');

  expect(controls.systemSettingsOpenCount).toBe(1);
});

test('typing searches on the server', async () => {
  const {backend} = await renderSetup({backend: createSetupBackend([cola])});

  await fillField('Search products', 'cola ');

  await waitFor(() =>
    expect(backend.getRequests('GET /products').at(-1)?.params.search).toBe('cola'),
  );
});

test('Undo restores a product that was archived from its editor', async () => {
  const {backend} = await renderSetup({backend: createSetupBackend([cola])});

  await pressButton(/Cola 330 ml/);
  await pressButton('Archive product');
  await pressButton('Undo');

  expect(backend.getRequests('PATCH /products/:id').map(request => request.body)).toEqual([
    {archived: true},
    {archived: false},
  ]);
});

test('an archived product can be restored while none is active', async () => {
  await renderSetup({backend: createSetupBackend([{...cola, archived: true}])});

  await pressButton('Show archived products');
  await pressButton(/Cola 330 ml/);
  await pressButton('Restore product');

  expect(await screen.findByText('Cola 330 ml restored')).toBeOnTheScreen();
});

test('a machine’s own price can be cleared from the product', async () => {
  const {backend} = await renderSetup({backend: createSetupBackend([cola])});
  backend.setRoute('GET /products/:id/price-overrides', () =>
    createPageResponse([{machineId: 'machine-1', machineName: 'Airport', price: '3.50'}]),
  );
  backend.setRoute('GET /machines/:id/prices', () =>
    createJsonResponse({
      prices: [
        {productId: 'product-1', productName: 'Cola', productPrice: '2.00', price: '3.50'},
        {productId: 'product-2', productName: 'Water', productPrice: '1.00', price: '2.50'},
      ],
    }),
  );
  backend.setRoute('POST /machines/:id/prices', () => ({status: 204}));

  await pressButton(/Cola 330 ml/);
  await pressButton(/\$3.50 at Airport/);
  await pressButton(/Airport ?\$3.50/);
  await fillField('Price of Cola', '');
  await pressButton('Save prices');

  expect(backend.getRequests('POST /machines/:id/prices')[0]?.body).toEqual({
    prices: [{productId: 'product-1', price: null}],
  });
});

test.each([
  {routes: [], expectedCount: 1},
  {routes: [buildRoute()], expectedCount: 0},
])(
  'with $routes.length routes, Setup shows $expectedCount next steps',
  async ({routes, expectedCount}) => {
    const backend = createSetupBackend([cola]);
    backend.setRoute('GET /routes', () => createPageResponse(routes));
    backend.setRoute('GET /machines/counts', () => createJsonResponse({machineCount: 0}));

    await renderSetup({backend});
    await userEvent.press(screen.getByRole('tab', {name: 'Warehouses'}));

    expect(screen.queryAllByRole('button', {name: 'Next: Add your machines'})).toHaveLength(
      expectedCount,
    );
  },
);
