import {screen} from '@testing-library/react-native';

import {createFakeBackend} from '../../dev/testing/createFakeBackend';
import {buildMember} from '../../dev/testing/records';
import {renderApp} from '../../dev/testing/renderApp';

test('a driver starts on Today', async () => {
  await renderApp();

  expect(await screen.findByRole('tab', {name: 'Today'})).toBeSelected();
});

test('a manager starts on Sales', async () => {
  await renderApp({backend: createFakeBackend({member: buildMember({role: 'manager'})})});

  expect(await screen.findByRole('tab', {name: 'Sales'})).toBeSelected();
});
