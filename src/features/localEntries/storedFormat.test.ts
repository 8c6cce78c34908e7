import {screen} from '@testing-library/react-native';

import {PHOTO_PREFIX} from '../../../dev/standIns/files';
import {TOKEN_KEY} from '../../../dev/standIns/storage';
import {buildVisitDraft} from '../../../dev/testing/entryRecords';
import {launchPhone} from '../../../dev/testing/phoneLifecycle';
import {renderApp} from '../../../dev/testing/renderApp';
import storedValues from './storedFormat.v1.json';

// storedFormat.v1.json is what a phone holds after work offline with version 1 of the format.
// Never edit that file: if these tests fail, the change needs a migration.

function createVersion1Disk() {
  return new Map([
    [TOKEN_KEY, 'session-token'],
    [`${PHOTO_PREFIX}photo-1`, 'data:image/jpeg;base64,'],
    ...Object.entries(storedValues).map(([key, value]) => [`values/${key}`, JSON.stringify(value)]),
  ]);
}

test('a version 1 visit uploads with the body that version 1 sent', async () => {
  const {backend} = await launchPhone({disk: createVersion1Disk()});

  expect(backend.getRequests('PUT /visits/:id').map(({body}) => body)).toEqual([
    {
      machineId: 'machine-1',
      kind: 'service',
      startedAt: '2027-01-11T14:00:00.000Z',
      completedAt: '2027-01-11T14:05:00.000Z',
      note: 'Door sticks',
      cashCollected: '12.50',
      lines: [
        {
          slotId: 'slot-1',
          productId: 'product-1',
          isSwap: false,
          swappedFromProductId: null,
          expected: 8,
          counted: 3,
          removed: 1,
          removalReason: 'expired',
          filled: 8,
        },
      ],
    },
  ]);
});

test('a version 1 kit and photo upload', async () => {
  const {backend} = await launchPhone({disk: createVersion1Disk()});

  expect(backend.getRequests('PUT /kits/:id')).toMatchObject([
    {id: 'kit-1', body: {status: 'done'}},
  ]);
  expect(backend.getRequests('POST /visits/:id/photos')).toMatchObject([
    {id: 'visit-1', body: {id: 'photo-1'}},
  ]);
});

test('a version 1 draft reopens with its count', async () => {
  await renderApp({disk: createVersion1Disk()});

  expect(await screen.findByRole('button', {name: 'A1 count: 4'})).toBeOnTheScreen();
});

test('a version 1 draft has every field of a new draft', () => {
  const storedDraft = storedValues['entries/v1/member-1/drafts/visit-2'];

  expect(Object.keys(storedDraft).sort()).toEqual(Object.keys(buildVisitDraft()).sort());
});

test('a damaged entry stays on disk and does not block the others', async () => {
  const warn = jest.spyOn(console, 'warn').mockImplementation();
  const damagedKey = 'values/entries/v1/member-1/visits/damaged';

  const {backend, disk} = await launchPhone({disk: createVersion1Disk().set(damagedKey, '{"id')});

  expect(backend.getRequests('PUT /visits/:id')).toHaveLength(1);
  expect(disk.get(damagedKey)).toBe('{"id');
  warn.mockRestore();
});
