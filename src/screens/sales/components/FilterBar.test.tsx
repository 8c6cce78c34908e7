import {act, screen} from '@testing-library/react-native';

import {pressButton, pressControl} from '../../../../dev/testing/actions';
import {createPageResponse} from '../../../../dev/testing/FakeBackend';
import {buildMachine, buildRoute} from '../../../../dev/testing/records';
import {getLastSalesParams, renderSales} from '../../../../dev/testing/renderSales';

const WEEK = {from: '2027-01-05', to: '2027-01-11'};

async function renderFilters() {
  const phone = await renderSales();
  const route = {...buildRoute(), driverName: 'Diego Alvarez', machineCount: 1};
  phone.backend.setRoute('GET /routes', () => createPageResponse([route]));
  phone.backend.setRoute('GET /machines', () => createPageResponse([buildMachine()]));
  return phone;
}

async function selectFilter(chipName: string, optionName: RegExp) {
  await pressButton(chipName);
  await pressControl('radio', optionName);
}

test('the machine filter offers the chosen route’s machines', async () => {
  const phone = await renderFilters();

  await selectFilter('All routes', /Downtown/);
  await selectFilter('All machines', /Library lobby/);

  expect(phone.backend.getRequests('GET /machines').at(-1)?.params.routeId).toBe('route-1');
  expect(getLastSalesParams(phone)).toEqual({...WEEK, routeId: 'route-1', machineId: 'machine-1'});
});

test('choosing a route clears the machine filter', async () => {
  const phone = await renderFilters();

  await selectFilter('All machines', /Library lobby/);
  await selectFilter('All routes', /Downtown/);

  expect(getLastSalesParams(phone)).toEqual({...WEEK, routeId: 'route-1'});
});

test('"All routes" clears the route filter', async () => {
  await renderFilters();
  await selectFilter('All routes', /Downtown/);

  await selectFilter('Downtown', /All routes/);

  expect(screen.getByRole('button', {name: 'All routes'})).toBeOnTheScreen();
});

test('the export has the period and filters of the screen', async () => {
  const {controls} = await renderFilters();
  await selectFilter('All routes', /Downtown/);

  await pressButton('Export as CSV');

  expect(controls.sharedItems).toEqual([
    {
      fileName: 'sales-2027-01-05-to-2027-01-11.csv',
      text: 'https://api.example.com/sales/export?from=2027-01-05&to=2027-01-11&routeId=route-1',
    },
  ]);
});

test('a failed export is reported', async () => {
  const {controls} = await renderFilters();
  await act(() => controls.updateSettings({isAirplaneMode: true}));

  await pressButton('Export as CSV');

  expect(await screen.findByText(/Couldn’t export/)).toBeOnTheScreen();
});
