import {screen} from '@testing-library/react-native';

import type {SyncChanges} from '../../src/services/generatedApi';
import {createFakeBackend} from './createFakeBackend';
import type {TestPhone} from './createTestPhone';
import {renderApp} from './renderApp';
import {buildRouteData} from './routeRecords';

/** Starts the app as the driver of buildRouteData's route and waits for Today. */
export async function renderToday(fields?: Partial<SyncChanges>): Promise<TestPhone> {
  const phone = await renderApp({backend: createFakeBackend(buildRouteData(fields))});
  await screen.findByRole('heading', {name: 'Today'});
  return phone;
}
