import {act, screen} from '@testing-library/react-native';

import {pressButton, pressControl} from '../../../dev/testing/actions';
import {createFakeBackend} from '../../../dev/testing/createFakeBackend';
import {createErrorResponse, createPageResponse} from '../../../dev/testing/FakeBackend';
import {buildMachine, buildSlot, TEST_TIME} from '../../../dev/testing/records';
import {
  createFleetBackend,
  renderMachineDetail,
  renderMachines,
} from '../../../dev/testing/renderMachines';
import {buildVisit} from '../../../dev/testing/visitRecords';
import {skipStop} from '../../features/visits/visitThunks';

const machine = buildMachine({
  accessNotes: 'Sign in at the front desk.',
  slots: [buildSlot({level: 10, levelAt: '2027-01-07T15:00:00Z', avgDailyUnits: 1.5})],
});

async function renderOfflineForDriver() {
  const phone = await renderMachines(createFakeBackend({machines: [machine]}));
  await act(() => phone.controls.updateSettings({isAirplaneMode: true}));
  await pressButton(/Library lobby/);
  return phone;
}

test('a driver sees estimated levels and access notes offline', async () => {
  await renderOfflineForDriver();

  expect(screen.getByRole('button', {name: 'A1: 4 Cola 330 ml, holds 10'})).toBeOnTheScreen();
  expect(screen.getByText('Sign in at the front desk.')).toBeOnTheScreen();
});

test('a driver has none of the manager’s actions', async () => {
  await renderOfflineForDriver();

  expect(screen.getByRole('button', {name: 'Visit now'})).toBeOnTheScreen();
  expect(screen.queryAllByRole('button', {name: /Edit machine|Prices|Duplicate/})).toEqual([]);
});

test('the history lists an unsynced visit offline', async () => {
  const {store} = await renderOfflineForDriver();
  await act(() => store.dispatch(skipStop({machine, kitId: null, reason: 'Site closed'})));

  await pressControl('tab', 'Visits');

  expect(screen.getByText(/Skipped: Site closed\sDiego Alvarez$/)).toBeOnTheScreen();
  expect(screen.getByText('Local')).toBeOnTheScreen();
});

test('the history marks a voided visit', async () => {
  const {backend} = await renderMachineDetail();
  backend.setRoute('GET /visits', () => createPageResponse([buildVisit({isVoided: true})]));

  await pressControl('tab', 'Visits');

  expect(await screen.findByText('Voided')).toBeOnTheScreen();
});

test('photos are listed under their date', async () => {
  const {backend} = await renderMachineDetail();
  const photo = {id: 'photo-1', visitId: 'visit-1', url: '/photos/photo-1', createdAt: TEST_TIME};
  backend.setRoute('GET /photos', () => createPageResponse([photo]));

  await pressControl('tab', 'Photos');

  expect(await screen.findByRole('button', {name: 'Photo 1'})).toBeOnTheScreen();
  expect(screen.getByRole('heading', {name: 'Jan 11, 2027'})).toBeOnTheScreen();
});

test('a slot’s sheet names its planned swap', async () => {
  const slots = [buildSlot({plannedProductId: 'product-2'})];
  await renderMachineDetail(createFleetBackend(buildMachine({slots})));

  await pressButton(/^A1.*swap planned$/);

  expect(screen.getByText('Swap to Lemonade at the next visit.')).toBeOnTheScreen();
});

test('"Visit now" opens the count pad', async () => {
  await renderMachineDetail();

  await pressButton('Visit now');

  expect(await screen.findByRole('button', {name: 'Complete visit'})).toBeOnTheScreen();
});

test('an archived machine offers Restore instead of a visit', async () => {
  await renderMachineDetail(createFleetBackend(buildMachine({archived: true})));

  expect(await screen.findByRole('button', {name: 'Restore'})).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: 'Visit now'})).not.toBeOnTheScreen();
});

test('a machine that is no longer visible says so', async () => {
  const backend = createFleetBackend();
  backend.setRoute('GET /machines/:id', () => createErrorResponse(404, 'not_found'));

  await renderMachineDetail(backend);

  expect(await screen.findByText('This is no longer available.')).toBeOnTheScreen();
});
