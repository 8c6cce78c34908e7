import {screen} from '@testing-library/react-native';

import {pressButton} from '../../../dev/testing/actions';
import {createJsonResponse, type FakeBackend} from '../../../dev/testing/FakeBackend';
import {renderSetup} from '../../../dev/testing/renderSetup';
import type {ImportJob, ImportReport, ImportRowCounts} from '../../services/generatedApi';

function buildReport(rowCounts: Partial<ImportRowCounts>): ImportReport {
  return {
    rowCounts: {added: 0, changed: 0, unchanged: 0, refused: 0, ...rowCounts},
    totals: {
      addedProductCount: rowCounts.added ?? 0,
      addedWarehouseCount: 0,
      addedMachineCount: 0,
      addedSlotCount: 0,
      keptProductCount: 0,
    },
    rows: [],
  };
}

function serveJob(backend: FakeBackend, fields: Partial<ImportJob>) {
  const job: ImportJob = {
    id: 'import-1',
    kind: 'products',
    status: 'ready',
    progressPct: 0,
    fileName: 'prices.csv',
    sheetName: '',
    rowCount: 3,
    columns: [{title: 'Name', example: 'Cola'}],
    assignments: [{field: 'product', columnIndexes: [0]}],
    decimalSeparator: null,
    defaultPrice: null,
    defaultCapacity: null,
    defaultWarehouseName: 'Main warehouse',
    report: null,
    errorCode: null,
    errorRowNumber: null,
    ...fields,
  };
  backend.setRoute('POST /imports/upload', () => createJsonResponse(job));
  backend.setRoute('POST /imports/:id/apply', () => createJsonResponse(job));
  backend.setRoute('GET /imports/:id', () => createJsonResponse(job));
}

async function openImport(job: Partial<ImportJob> = {}, byteCount = 100) {
  const pickedFile = {name: 'prices.csv', byteCount, createUploadForm: () => new FormData()};
  const phone = await renderSetup({pickedFile});
  serveJob(phone.backend, job);
  await pressButton('Import a spreadsheet');
  return phone;
}

test('the template goes to the share sheet', async () => {
  const {controls} = await openImport();

  await pressButton('Get a template');

  expect(controls.sharedItems).toEqual([
    {
      fileName: 'fillrun-products.csv',
      text: 'https://api.example.com/imports/template?kind=products',
    },
  ]);
});

test('a file above the limit is refused without an upload', async () => {
  const {backend} = await openImport({}, 30_000_001);

  await pressButton('Choose a file');

  expect(await screen.findByRole('alert', {name: /The limit is 30 MB/})).toBeOnTheScreen();
  expect(backend.getRequests('POST /imports/upload')).toEqual([]);
});

test('an unusable file is explained with its row', async () => {
  await openImport({status: 'failed', errorCode: 'unbalanced_quote', errorRowNumber: 17});

  await pressButton('Choose a file');

  expect(await screen.findByRole('alert', {name: /Row 17 has a quotation mark/})).toBeOnTheScreen();
});

test('a long import shows its progress until it is complete', async () => {
  const {backend} = await openImport({status: 'applying', progressPct: 40});
  await pressButton('Choose a file');
  await screen.findByText('40%');

  serveJob(backend, {status: 'applied', report: buildReport({added: 1200})});

  expect(await screen.findByText('1,200 products')).toBeOnTheScreen();
});

test('refused rows are left out only after a confirmation', async () => {
  const {backend} = await openImport({report: buildReport({added: 2, refused: 1})});
  await pressButton('Choose a file');

  await pressButton('Import');

  expect(screen.getByText('Leave out 1 refused row?')).toBeOnTheScreen();
  expect(backend.getRequests('POST /imports/:id/apply')).toEqual([]);
});

test('leaving a preview that has not been imported asks first', async () => {
  await openImport({report: buildReport({added: 2})});
  await pressButton('Choose a file');
  await screen.findByText('2 rows');

  await pressButton('Back');

  expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
});

test('a file that changes nothing offers no import', async () => {
  await openImport({report: buildReport({unchanged: 3})});

  await pressButton('Choose a file');

  expect(await screen.findByText('Already up to date')).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: 'Import'})).not.toBeOnTheScreen();
});
