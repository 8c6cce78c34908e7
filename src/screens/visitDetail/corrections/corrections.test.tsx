import {screen} from '@testing-library/react-native';

import {fillField, pressButton} from '../../../../dev/testing/actions';
import {createErrorResponse, createJsonResponse} from '../../../../dev/testing/FakeBackend';
import {renderVisitDetail} from '../../../../dev/testing/renderVisitDetail';
import {buildVisit, buildVisitLine} from '../../../../dev/testing/visitRecords';
import type {PriceCorrectionPreview} from '../../../services/generatedApi';

const LINE_ROUTE = 'POST /visits/:id/corrections';
const PREVIEW: PriceCorrectionPreview = {
  productName: 'Cola 330 ml',
  originalPrice: '2.00',
  isMachinePrice: false,
  isCurrentPrice: false,
  firstDate: '2027-01-04',
  lastDate: '2027-01-11',
  machineCount: 2,
  visitCount: 3,
  unitsSold: 20,
  originalRevenue: '40.00',
  correctedRevenue: '40.00',
};

async function openLineSheet() {
  const phone = await renderVisitDetail('manager');
  await pressButton(/^A1/);
  return phone;
}

test.each([
  ['driver', false],
  ['manager', true],
] as const)('a %s cannot correct a visit with isVoided = %s', async (role, isVoided) => {
  await renderVisitDetail(role, {isVoided});

  expect(screen.queryByRole('button', {name: /^A1|cash|^Void/})).not.toBeOnTheScreen();
});

test('a corrected count is sent with the fill that keeps the level', async () => {
  const {backend} = await openLineSheet();
  backend.setRoute(LINE_ROUTE, () => createJsonResponse(buildVisit()));

  await pressButton('Increase Counted');
  await pressButton('Save correction');

  expect(await screen.findByText('A1 corrected')).toBeOnTheScreen();
  expect(backend.getRequests(LINE_ROUTE)[0]?.body).toEqual({
    slotId: 'slot-1',
    counted: 4,
    removed: 0,
    filled: 6,
  });
});

test('the sheet of a swap names the product that was counted', async () => {
  const line = buildVisitLine({isSwap: true, swappedFromProductName: 'Salted chips'});
  await renderVisitDetail('manager', {lines: [line]});

  await pressButton(/^A1/);

  expect(screen.getByText(/^Salted chips → Cola 330 ml/)).toBeOnTheScreen();
});

test('a fill above the capacity cannot be saved', async () => {
  await openLineSheet();

  await pressButton('Increase Filled');

  expect(screen.getByText('A1 holds only 10.')).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Save correction'})).toBeDisabled();
});

test('a refused correction says why and keeps the input', async () => {
  const {backend} = await openLineSheet();
  backend.setRoute(LINE_ROUTE, () => createErrorResponse(409, 'visit_voided'));

  await pressButton('Increase Counted');
  await pressButton('Save correction');

  expect(await screen.findByText(/has been voided/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Counted')).toHaveDisplayValue('4');
});

test('a price correction shows what it would change', async () => {
  const {backend} = await openLineSheet();
  backend.setRoute('GET /visits/:id/price-correction', ({params}) =>
    createJsonResponse(params.price === '1.50' ? {...PREVIEW, correctedRevenue: '30.00'} : PREVIEW),
  );
  await pressButton(/Correct the price/);

  await fillField('Right price', '1,5');

  expect(await screen.findByText('$40.00 → $30.00')).toBeOnTheScreen();
  expect(screen.getByText(/^20 units in 3 visits to 2 machines, Jan 4 – Jan 11/)).toBeOnTheScreen();
});

test.each([
  ['', 'Enter the right price.'],
  ['1.505', 'Enter an amount like 1.50.'],
  ['2', 'This is the price already.'],
])('the price "%s" is refused at its field', async (text, expectedMessage) => {
  await openLineSheet();
  await pressButton(/Correct the price/);

  await fillField('Right price', text);
  await pressButton('Correct price');

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

test('a price correction starts from the price of a pending correction', async () => {
  const {backend} = await openLineSheet();
  backend.setRoute('GET /visits/:id/price-correction', () =>
    createJsonResponse({...PREVIEW, originalPrice: '2.50'}),
  );
  await pressButton(/Correct the price/);
  await screen.findByText(/sold at \$2.50/);

  await fillField('Right price', '2.5');
  await pressButton('Correct price');

  expect(await screen.findByText('This is the price already.')).toBeOnTheScreen();
});

test('a refused cash correction says why and keeps the input', async () => {
  const {backend} = await renderVisitDetail('manager');
  backend.setRoute('POST /visits/:id/cash-correction', () =>
    createErrorResponse(409, 'visit_voided'),
  );
  await pressButton('Add cash collected');

  await fillField('Amount in USD', '12.45');
  await pressButton('Save amount');

  expect(await screen.findByText(/has been voided/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Amount in USD')).toHaveDisplayValue('12.45');
});

test('voiding asks first', async () => {
  const {backend} = await renderVisitDetail('manager');
  backend.setRoute('POST /visits/:id/void', () => createJsonResponse(buildVisit()));

  await pressButton('Void this visit');
  await pressButton('Cancel');

  expect(backend.getRequests('POST /visits/:id/void')).toEqual([]);
});

test('a failure to void is shown in the sheet', async () => {
  const {backend} = await renderVisitDetail('manager');
  backend.setRoute('POST /visits/:id/void', () => ({status: 503}));

  await pressButton('Void this visit');
  await pressButton('Void visit');

  expect(await screen.findByText(/has a problem right now/)).toBeOnTheScreen();
});
