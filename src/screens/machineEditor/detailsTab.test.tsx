import {act, fireEvent, screen} from '@testing-library/react-native';

import {fillField, pressButton, pressControl} from '../../../dev/testing/actions';
import {createErrorResponse, createJsonResponse} from '../../../dev/testing/FakeBackend';
import {buildMachine} from '../../../dev/testing/records';
import {
  createFleetBackend,
  renderMachineDetail,
  renderMachineEditor,
  renderNewMachine,
  saveMachine,
} from '../../../dev/testing/renderMachines';

test('a new machine defaults to the only warehouse and a weekly visit', async () => {
  const phone = await renderNewMachine();

  expect(await saveMachine(phone)).toEqual({
    id: expect.any(String),
    name: 'Gym entrance',
    locationText: '',
    accessNotes: '',
    lat: null,
    lng: null,
    warehouseId: 'warehouse-1',
    serviceIntervalDays: 7,
    slots: [],
  });
});

test('saving closes the editor without a question', async () => {
  await saveMachine(await renderNewMachine());

  expect(await screen.findByRole('heading', {name: 'Machines'})).toBeOnTheScreen();
});

test('an edit sends only the changed fields', async () => {
  const phone = await renderMachineEditor();

  await fillField('Access notes', 'Ring twice ');

  expect(await saveMachine(phone)).toEqual({accessNotes: 'Ring twice'});
});

test('a blank name is shown at its field from the Slots tab too', async () => {
  await renderNewMachine();
  await fillField('Name', ' ');
  await pressControl('tab', 'Slots');

  await pressButton('Save');

  expect(await screen.findByText('Enter a name.')).toBeOnTheScreen();
});

test('a refused warehouse is shown at its field from the Slots tab too', async () => {
  const {backend} = await renderNewMachine();
  backend.setRoute('POST /machines', () =>
    createErrorResponse(400, 'does_not_exist', 'warehouseId'),
  );
  await pressControl('tab', 'Slots');

  await pressButton('Save');

  expect(await screen.findByText('This was archived meanwhile. Choose another.')).toBeOnTheScreen();
  expect(screen.getByRole('tab', {name: 'Details'})).toBeSelected();
});

test('saving offline says so and keeps the input', async () => {
  const {controls} = await renderNewMachine();
  await act(() => controls.updateSettings({isAirplaneMode: true}));

  await pressButton('Save');

  expect(await screen.findByText(/^Can’t reach Fillrun/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Gym entrance');
});

test('saving again after a failure repeats the new machine’s id', async () => {
  const {backend} = await renderNewMachine();
  backend.setRoute('POST /machines', () => ({status: 504}));

  await pressButton('Save');
  await screen.findByRole('alert');
  await pressButton('Save');

  const [firstId, secondId] = backend.getRequests('POST /machines').map(({body}) => body.id);
  expect(secondId).toBe(firstId);
});

test('leaving with unsaved input asks first', async () => {
  await renderNewMachine();

  await pressButton('Back');

  expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
});

test('leaving an unchanged machine asks nothing', async () => {
  await renderMachineEditor();
  await pressControl('tab', 'Slots');

  await pressButton('Back');

  expect(await screen.findByRole('heading', {name: 'Library lobby'})).toBeOnTheScreen();
});

test('a warehouse that is created in the editor is selected', async () => {
  const phone = await renderNewMachine(createFleetBackend(buildMachine(), {warehouses: []}));
  phone.backend.setRoute('POST /warehouses', () => createJsonResponse({id: 'garage'}));

  await pressButton('New warehouse');
  await fireEvent.changeText(screen.getAllByLabelText('Name').at(-1)!, 'Garage');
  await pressButton('Save warehouse');

  expect(await saveMachine(phone)).toMatchObject({warehouseId: 'garage'});
});

test('"Use my position" sets the pin', async () => {
  const phone = await renderNewMachine();

  await pressButton('Use my position');

  expect(await saveMachine(phone)).toMatchObject({lat: 40.7033, lng: -74.017});
});

test('denied location access leaves the pin empty', async () => {
  const phone = await renderNewMachine();
  await act(() => phone.controls.updateSettings({isLocationDenied: true}));

  await pressButton('Use my position');

  expect(await screen.findByText(/^Location access is off/)).toBeOnTheScreen();
  expect(await saveMachine(phone)).toMatchObject({lat: null, lng: null});
});

test('removing the pin clears both coordinates', async () => {
  const phone = await renderMachineEditor(createFleetBackend(buildMachine({lat: 40, lng: -74})));

  await pressButton('Remove pin');

  expect(await saveMachine(phone)).toEqual({lat: null, lng: null});
});

test('a duplicate has the interval and slots of its source, but not its location', async () => {
  const phone = await renderMachineDetail(
    createFleetBackend(buildMachine({serviceIntervalDays: 3})),
  );

  await pressButton('Duplicate');
  await fillField('Name', 'Gym entrance');

  expect(await saveMachine(phone)).toMatchObject({
    locationText: '',
    serviceIntervalDays: 3,
    slots: [{code: 'A1', productId: 'product-1', level: 0}],
  });
});

test('dragging the pin moves it', async () => {
  const phone = await renderMachineEditor(createFleetBackend(buildMachine({lat: 40, lng: -74})));
  const pin = screen.getAllByTestId('map-pin').at(-1)!;

  await fireEvent(pin, 'responderGrant', {nativeEvent: {pageX: 0, pageY: 0}});
  await fireEvent(pin, 'responderMove', {nativeEvent: {pageX: 0, pageY: -100}});
  await fireEvent(pin, 'responderRelease');

  expect(await saveMachine(phone)).toEqual({lat: 40.001, lng: -74});
});
