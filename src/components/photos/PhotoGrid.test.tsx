import {render, screen} from '@testing-library/react-native';
import {Provider as StoreProvider} from 'react-redux';

import {pressButton, pressButtons} from '../../../dev/testing/actions';
import {createTestPhone, type TestPhoneOptions} from '../../../dev/testing/createTestPhone';
import {DeviceContext} from '../../hooks/useDevice';
import {PhotoGrid} from './PhotoGrid';

const photos = [
  {id: 'photo-1', url: '/photos/photo-1', caption: 'Jan 4'},
  {id: 'photo-2', url: '/photos/photo-2', caption: 'Jan 11'},
];

async function renderGrid(options?: TestPhoneOptions) {
  const {controls, device, store} = createTestPhone(options);
  await render(
    <DeviceContext value={device}>
      <StoreProvider store={store}>
        <device.SafeAreaProvider>
          <PhotoGrid photos={photos} />
        </device.SafeAreaProvider>
      </StoreProvider>
    </DeviceContext>,
  );
  return controls;
}

test('the viewer steps to the next photo and its caption', async () => {
  await renderGrid();

  await pressButtons('Photo 1', 'Next photo');

  expect(screen.getByText('2 of 2')).toBeVisible();
  expect(screen.getByText('Jan 11')).toBeVisible();
});

test('a failed download can be retried', async () => {
  const controls = await renderGrid({settings: {isAirplaneMode: true}});
  await screen.findByRole('button', {name: 'Photo 1 didn’t load. Retry'});
  controls.updateSettings({isAirplaneMode: false});

  await pressButton('Photo 1 didn’t load. Retry');

  expect(screen.getByRole('button', {name: 'Photo 1'})).toBeVisible();
});
