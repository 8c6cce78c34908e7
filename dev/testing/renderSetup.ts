import {screen, userEvent} from '@testing-library/react-native';

import type {Product} from '../../src/services/generatedApi';
import {createFakeBackend} from './createFakeBackend';
import type {TestPhone, TestPhoneOptions} from './createTestPhone';
import {createJsonResponse, createPageResponse, type FakeBackend} from './FakeBackend';
import {buildMember, buildProduct} from './records';
import {renderApp} from './renderApp';

/** Returns a manager's backend that lists `products` and accepts every write to one. */
export function createSetupBackend(products: Product[] = []): FakeBackend {
  const backend = createFakeBackend({member: buildMember({role: 'manager'}), routes: [], products});
  backend.setRoute('GET /products', ({params}) =>
    createPageResponse(products.filter(product => product.archived === params.archived)),
  );
  backend.setRoute('POST /products', ({body}) => createJsonResponse(buildProduct(body)));
  backend.setRoute('PATCH /products/:id', ({body}) => createJsonResponse(buildProduct(body)));
  return backend;
}

export async function renderSetup(options: TestPhoneOptions = {}): Promise<TestPhone> {
  const phone = await renderApp({backend: createSetupBackend(), ...options});
  await userEvent.press(await screen.findByRole('tab', {name: 'Setup'}));
  return phone;
}
