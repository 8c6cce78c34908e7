import {act, screen} from '@testing-library/react-native';

import {pressButton} from '../../dev/testing/actions';
import {createFakeBackend} from '../../dev/testing/createFakeBackend';
import {buildMember, buildRoute} from '../../dev/testing/records';
import {renderApp} from '../../dev/testing/renderApp';
import {pullChanges} from '../sync/pullChanges';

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

test('a manager who becomes a driver is taken from the open screen to Today', async () => {
  const data = {member: buildMember({role: 'manager'})};
  const {store} = await renderApp({backend: createFakeBackend(data)});
  await pressButton('Settings');

  data.member = buildMember({role: 'driver'});
  await act(() => store.dispatch(pullChanges()));

  expect(await screen.findByRole('tab', {name: 'Today'})).toBeSelected();
  expect(screen.queryByRole('heading', {name: 'Settings'})).toBeNull();
});
