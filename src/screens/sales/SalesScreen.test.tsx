import {act, screen, userEvent} from '@testing-library/react-native';

import {pressButton} from '../../../dev/testing/actions';
import {createJsonResponse, createPageResponse} from '../../../dev/testing/FakeBackend';
import {renderApp} from '../../../dev/testing/renderApp';
import {
  createSalesBackend,
  getLastSalesParams,
  renderSales,
} from '../../../dev/testing/renderSales';
import {buildSalesSummary} from '../../../dev/testing/salesRecords';
import {api} from '../../services/generatedApi';

const NO_SALES = {revenue: '0.00', unitsSold: 0, products: [], machines: []};

test('shows revenue and units with their change', async () => {
  await renderSales();

  expect(screen.getByLabelText('Revenue: $100.00')).toBeOnTheScreen();
  expect(screen.getByText('↑ 25% vs prior 7 days')).toBeOnTheScreen();
  expect(screen.getByLabelText('Units sold: 50')).toBeOnTheScreen();
  expect(screen.getByText('↓ 50% vs prior 7 days')).toBeOnTheScreen();
});

test('shows no percentage after a period without sales', async () => {
  await renderSales({previousPeriod: {revenue: '0.00', unitsSold: 0}});

  expect(screen.getAllByText('None in prior 7 days')).toHaveLength(2);
});

test('shows a currency without decimals', async () => {
  await renderSales({revenue: '421850.00'}, 'JPY');

  expect(screen.getByLabelText('Revenue: ¥421,850')).toBeOnTheScreen();
});

test('hides profit, cash and waste from an organization that records none', async () => {
  await renderSales();

  expect(screen.queryByText(/profit|cash|waste/i)).not.toBeOnTheScreen();
});

test('gross profit says how much revenue has no cost', async () => {
  await renderSales({grossProfit: '42.00', grossMarginPct: 60, uncostedRevenue: '30.00'});

  expect(screen.getByLabelText('Gross profit: $42.00')).toBeOnTheScreen();
  expect(
    screen.getByText('60% margin. Leaves out $30.00 of revenue with no cost.'),
  ).toBeOnTheScreen();
});

test('shows cash for the period and for each machine', async () => {
  const machines = buildSalesSummary().machines.map(row => ({...row, cashCollected: '60.00'}));
  await renderSales({cashCollected: '95.50', machines});

  expect(screen.getByLabelText('Cash collected: $95.50')).toBeOnTheScreen();
  expect(screen.getByText('$60.00 cash collected')).toBeOnTheScreen();
});

test('a period without sales still shows its waste', async () => {
  await renderSales({...NO_SALES, wasteUnits: 3, wasteCost: '2.40'});

  expect(screen.getByText('No sales in this period')).toBeOnTheScreen();
  expect(screen.getByLabelText('Waste: 3 units')).toBeOnTheScreen();
  expect(screen.getByText('Expired or damaged, costing $2.40')).toBeOnTheScreen();
});

test('a week without sales offers 30 days', async () => {
  const phone = await renderSales(NO_SALES);

  await pressButton('Show 30 days');

  expect(getLastSalesParams(phone)).toEqual({from: '2026-12-13', to: '2027-01-11'});
});

test('an organization without visits is told when sales appear', async () => {
  await renderSales({...NO_SALES, hasVisits: false});

  expect(screen.getByText('Sales appear after the first completed visit')).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: 'All routes'})).not.toBeOnTheScreen();
});

test('says that the figures are not final while a price correction is applied', async () => {
  await renderSales({isRepricing: true});

  expect(screen.getByText(/^A corrected price is still being applied/)).toBeOnTheScreen();
});

test('Retry loads the figures after a failure', async () => {
  const backend = createSalesBackend();
  backend.setRoute('GET /sales', () => ({status: 503}));
  await renderApp({backend});
  const retryButton = await screen.findByRole('button', {name: 'Retry'});

  backend.setRoute('GET /sales', () => createJsonResponse(buildSalesSummary()));
  await userEvent.press(retryButton);

  expect(await screen.findByLabelText('Revenue: $100.00')).toBeOnTheScreen();
});

test('a failed refresh keeps the figures and says that they may be stale', async () => {
  const {backend, store} = await renderSales();

  backend.setRoute('GET /sales', () => ({status: 503}));
  await act(() => store.dispatch(api.util.invalidateTags(['sales'])));

  expect(await screen.findByText(/may be out of date/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Revenue: $100.00')).toBeOnTheScreen();
});

test('a product opens its own sales for the same period', async () => {
  const phone = await renderSales();
  await userEvent.press(screen.getByRole('tab', {name: '30 days'}));

  await pressButton(/Salted chips/);

  expect(await screen.findByRole('heading', {name: 'Salted chips'})).toBeOnTheScreen();
  expect(getLastSalesParams(phone)).toEqual({
    from: '2026-12-13',
    to: '2027-01-11',
    productId: 'product-2',
  });
});

test.each(['products', 'machines'] as const)('"See all" lists all %s', async subject => {
  const {backend} = await renderSales();
  const sixthRow = {...buildSalesSummary()[subject][0], name: 'Sixth best'};
  backend.setRoute(`GET /sales/${subject}`, () => createPageResponse([sixthRow]));

  await pressButton(`See all ${subject}`);

  expect(await screen.findByText('Sixth best')).toBeOnTheScreen();
});
