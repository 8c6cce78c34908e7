import {render, screen} from '@testing-library/react-native';

import {pressButton} from '../../../dev/testing/actions';
import {createFakeBackend} from '../../../dev/testing/createFakeBackend';
import {buildCompletedVisit} from '../../../dev/testing/entryRecords';
import {launchOfflinePhone, launchPhone, waitUntilIdle} from '../../../dev/testing/phoneLifecycle';
import {renderApp} from '../../../dev/testing/renderApp';
import {App} from '../../App';
import {queueVisit} from '../../features/uploads/uploadThunks';
import {createStore} from '../../store';

async function expectRetryToOpenToday() {
  await pressButton('Retry');
  expect(await screen.findByRole('tab', {name: 'Today'})).toBeSelected();
}

test('a failed storage read writes nothing and can be retried', async () => {
  const phone = await launchOfflinePhone();
  await phone.store.dispatch(queueVisit(buildCompletedVisit()));
  await waitUntilIdle();

  const {controls, disk} = await renderApp({
    disk: new Map(phone.disk),
    settings: {isStorageReadFailing: true},
  });

  await screen.findByText('Couldn’t open your saved work');
  expect(disk).toEqual(phone.disk);
  controls.updateSettings({isStorageReadFailing: false});
  await expectRetryToOpenToday();
});

test('a failed keychain read does not sign the user out', async () => {
  const {device} = await launchPhone();
  jest
    .spyOn(device.tokenStorage, 'readToken')
    .mockRejectedValueOnce(new Error('Keychain is locked'));

  await render(<App device={device} store={createStore(device, 'https://api.example.com')} />);

  await screen.findByText('Couldn’t open your saved work');
  await expectRetryToOpenToday();
});

test('a failed first sync can be retried', async () => {
  const backend = createFakeBackend();
  const restoreRoute = backend.interceptRoute('GET /sync', () => ({status: 500}));
  await renderApp({backend});

  await screen.findByText('Couldn’t download your data');
  restoreRoute();

  await expectRetryToOpenToday();
});
