import {fireEvent, screen} from '@testing-library/react-native';

import {pressButton, pressControl} from '../../../dev/testing/actions';
import {renderApp} from '../../../dev/testing/renderApp';
import {createFleetBackend} from '../../../dev/testing/renderMachines';

test('a machine that is opened from Setup can be archived and the archiving undone', async () => {
  const {backend} = await renderApp({backend: createFleetBackend()});
  await pressControl('tab', 'Setup');
  await fireEvent.press(screen.getAllByRole('tab', {name: 'Machines'})[0]!);
  await pressButton(/Library lobby/);

  await pressButton('Archive machine');
  await pressButton('Undo');

  await screen.findByText('Library lobby restored');
  expect(backend.getRequests('PATCH /machines/:id').map(({body}) => body)).toEqual([
    {archived: true},
    {archived: false},
  ]);
});
