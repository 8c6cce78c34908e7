import {screen} from '@testing-library/react-native';

import {createFakeBackend} from '../../dev/testing/createFakeBackend';
import {buildMember, buildRoute} from '../../dev/testing/records';
import {renderApp} from '../../dev/testing/renderApp';

test('a driver starts on Today', async () => {
  await renderApp();

  expect(await screen.findByRole('tab', {name: 'Today'})).toBeSelected();
});

test('a manager starts on Sales', async () => {
  await renderApp({backend: createFakeBackend({member: buildMember({role: 'manager'})})});

  expect(await screen.findByRole('tab', {name: 'Sales'})).toBeSelected();
});

test.each([
  {routes: [], expected: 0},
  {routes: [buildRoute()], expected: 1},
])('a manager who drives $expected routes has $expected Today tabs', async ({routes, expected}) => {
  await renderApp({backend: createFakeBackend({member: buildMember({role: 'manager'}), routes})});
  await screen.findByRole('tab', {name: 'Sales'});

  expect(screen.queryAllByRole('tab', {name: 'Today'})).toHaveLength(expected);
});
