import {screen} from '@testing-library/react-native';

import type {SalesSummary} from '../../src/services/generatedApi';
import {createFakeBackend} from './createFakeBackend';
import type {TestPhone} from './createTestPhone';
import {createJsonResponse, type FakeBackend} from './FakeBackend';
import {buildMember, buildOrganization} from './records';
import {renderApp} from './renderApp';
import {buildSalesSummary} from './salesRecords';

export function createSalesBackend(
  summary: Partial<SalesSummary> = {},
  currency = 'USD',
): FakeBackend {
  const backend = createFakeBackend({
    member: buildMember({role: 'manager'}),
    organization: buildOrganization({currency}),
    routes: [],
  });
  backend.setRoute('GET /sales', () => createJsonResponse(buildSalesSummary(summary)));
  return backend;
}

/** Starts the app as a manager and waits until Sales has loaded. */
export async function renderSales(
  summary?: Partial<SalesSummary>,
  currency?: string,
): Promise<TestPhone> {
  const phone = await renderApp({backend: createSalesBackend(summary, currency)});
  await screen.findByRole('heading', {name: /revenue$|^No sales|^Sales appear/});
  return phone;
}

export function getLastSalesParams({backend}: TestPhone): Record<string, unknown> | undefined {
  return backend.getRequests('GET /sales').at(-1)?.params;
}
