import {act, screen} from '@testing-library/react-native';

import {buildCompletedVisit} from '../../../dev/testing/entryRecords';
import {createErrorResponse, createJsonResponse} from '../../../dev/testing/FakeBackend';
import {renderApp} from '../../../dev/testing/renderApp';
import {openVisitDetail, renderVisitDetail} from '../../../dev/testing/renderVisitDetail';
import {buildCorrection, buildVisit, buildVisitLine} from '../../../dev/testing/visitRecords';
import {queueVisit} from '../../features/uploads/uploadThunks';

async function renderOfflineVisit(photoIds: string[] = []) {
  const phone = await renderApp();
  await screen.findByRole('tab', {name: 'Machines'});
  await act(async () => {
    phone.controls.updateSettings({isAirplaneMode: true});
    await phone.store.dispatch(queueVisit(buildCompletedVisit({photoIds})));
  });
  await openVisitDetail(phone);
  return phone;
}

test('shows who counted what, and when', async () => {
  await renderVisitDetail('driver');

  expect(screen.getByText('Diego Alvarez')).toBeOnTheScreen();
  expect(screen.getByText('Jan 11, 2027, 9:41 AM')).toBeOnTheScreen();
  expect(screen.getByLabelText('counted 3')).toBeOnTheScreen();
  expect(screen.getByLabelText('filled 7')).toBeOnTheScreen();
  expect(screen.getByText('5 sold · $10.00')).toBeOnTheScreen();
});

test.each([
  ['Coin return sticks', {note: 'Coin return sticks'}],
  ['$12.45', {cashCollected: '12.45'}],
  ['Former member', {driverUid: null, driverName: null}],
  ['Site closed', {kind: 'skipped' as const, skipReason: 'Site closed', lines: []}],
  ['Voided', {isVoided: true}],
])('shows "%s" for a visit with %j', async (expectedText, fields) => {
  await renderVisitDetail('driver', fields);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test.each([
  ['Replaced Salted chips', {isSwap: true, swappedFromProductName: 'Salted chips'}],
  ['First load', {isSwap: true}],
  ['2 expired', {removed: 2, removalReason: 'expired' as const}],
  ['Count above expected', {countAboveExpected: true}],
])('shows "%s" for a line with %j', async (expectedText, fields) => {
  await renderVisitDetail('driver', {lines: [buildVisitLine(fields)]});

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('a leveling visit shows counts without sales', async () => {
  await renderVisitDetail('driver', {kind: 'leveling'});

  expect(screen.getByLabelText('counted 3')).toBeOnTheScreen();
  expect(screen.queryByText(/sold/i)).not.toBeOnTheScreen();
});

test('a correction shows the original value, who changed it and when', async () => {
  const correction = buildCorrection({
    kind: 'line',
    slotId: 'slot-1',
    slotCode: 'A1',
    originalCounted: 8,
    counted: 3,
    originalRemoved: 0,
    removed: 0,
  });
  await renderVisitDetail('driver', {corrections: [correction]});

  expect(screen.getByText(/→/)).toHaveTextContent('Counted 8 → 3');
  expect(screen.getByText('Maya Chen · Jan 11, 2027, 3:05 PM')).toBeOnTheScreen();
  expect(screen.getByText('Corrected')).toBeOnTheScreen();
});

test.each([
  [true, 1],
  [false, 0],
])('a correction with isPending = %s has %i progress notes', async (isPending, expectedCount) => {
  await renderVisitDetail('driver', {corrections: [buildCorrection({kind: 'price', isPending})]});

  expect(screen.queryAllByText(/Sales are still being updated/)).toHaveLength(expectedCount);
});

test('a visit that is only on this phone is shown with its photos', async () => {
  await renderOfflineVisit(['photo-1']);

  expect(screen.getByText('Local')).toBeOnTheScreen();
  expect(screen.getByText('Cola 330 ml')).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Photo 1'})).toBeOnTheScreen();
});

test('an open visit gains its sales once it has uploaded', async () => {
  const {backend, controls} = await renderOfflineVisit();
  backend.setRoute('GET /visits/:id', () => createJsonResponse(buildVisit()));

  await act(() => controls.updateSettings({isAirplaneMode: false}));

  expect(await screen.findByLabelText('Revenue: $10.00')).toBeOnTheScreen();
  expect(screen.getByText('Synced')).toBeOnTheScreen();
});

test('a refused visit offers the reason', async () => {
  const {backend, controls} = await renderOfflineVisit();
  backend.setRoute('PUT /visits/:id', () => createErrorResponse(400, 'capacity_exceeded'));

  await act(() => controls.updateSettings({isAirplaneMode: false}));

  expect(await screen.findByRole('button', {name: 'See why'})).toBeOnTheScreen();
});
