import {screen} from '@testing-library/react-native';

import type {Machine, SyncChanges} from '../../src/services/generatedApi';
import {fillField, pressButton, pressControl} from './actions';
import {createFakeBackend} from './createFakeBackend';
import type {TestPhone} from './createTestPhone';
import {createJsonResponse, createPageResponse, type FakeBackend} from './FakeBackend';
import {buildMachine, buildMachineSummary, buildMember, buildProduct} from './records';
import {renderApp} from './renderApp';

/** A manager's backend with one machine and the products Cola 330 ml and Lemonade. */
export function createFleetBackend(
  machine: Machine = buildMachine(),
  data: Partial<SyncChanges> = {},
): FakeBackend {
  const lemonade = buildProduct({id: 'product-2', name: 'Lemonade', barcode: '049000028911'});
  const backend = createFakeBackend({
    member: buildMember({role: 'manager'}),
    products: [buildProduct(), lemonade],
    routes: [],
    machines: [],
    ...data,
  });
  backend.setRoute('GET /machines', () => createPageResponse([buildMachineSummary()]));
  backend.setRoute('GET /machines/counts', () =>
    createJsonResponse({machineCount: 1, needsServiceCount: 1}),
  );
  backend.setRoute('GET /machines/:id', () => createJsonResponse(machine));
  backend.setRoute('POST /machines', () => createJsonResponse(machine));
  backend.setRoute('PATCH /machines/:id', () => createJsonResponse(machine));
  return backend;
}

export async function renderMachines(backend = createFleetBackend()): Promise<TestPhone> {
  const phone = await renderApp({backend});
  await pressControl('tab', 'Machines');
  return phone;
}

export async function renderMachineDetail(backend?: FakeBackend): Promise<TestPhone> {
  const phone = await renderMachines(backend);
  await pressButton(/Library lobby/);
  return phone;
}

export async function renderMachineEditor(backend?: FakeBackend): Promise<TestPhone> {
  const phone = await renderMachineDetail(backend);
  await pressButton('Edit machine');
  await screen.findByLabelText('Name');
  return phone;
}

/** Opens the editor of a new machine and names it "Gym entrance". */
export async function renderNewMachine(backend?: FakeBackend): Promise<TestPhone> {
  const phone = await renderMachines(backend);
  await pressButton('New machine');
  await fillField('Name', 'Gym entrance');
  return phone;
}

/** Presses Save in the editor and returns the body of the request. */
export async function saveMachine({backend}: TestPhone): Promise<unknown> {
  await pressButton('Save');
  await screen.findByText(/ saved$/);
  const requests = [
    ...backend.getRequests('POST /machines'),
    ...backend.getRequests('PATCH /machines/:id'),
  ];
  return requests.at(-1)?.body;
}
