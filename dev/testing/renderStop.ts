import {screen, waitFor} from '@testing-library/react-native';

import type {Machine, Slot, SyncChanges} from '../../src/services/generatedApi';
import {pressButton} from './actions';
import {createFakeBackend} from './createFakeBackend';
import type {TestPhone} from './createTestPhone';
import type {FakeRequest} from './FakeBackend';
import {buildKit, buildMachine, buildProduct, buildRoute} from './records';
import {renderApp} from './renderApp';

interface StopOptions extends Partial<Machine> {
  /** The units of "Cola 330 ml" in the kit. */
  kitUnits?: number;
}

/** A started route whose first stop has `slots`, and whose second is "Gym entrance". */
export function buildStopData(
  slots: Slot[],
  {kitUnits = 999, ...machineFields}: StopOptions = {},
): Partial<SyncChanges> {
  const machineIds = ['machine-1', 'machine-2'];
  return {
    products: [
      buildProduct(),
      buildProduct({id: 'product-2', name: 'Lemonade', barcode: '012345678905'}),
    ],
    machines: [
      buildMachine({slots, ...machineFields}),
      buildMachine({id: 'machine-2', name: 'Gym entrance'}),
    ],
    routes: [buildRoute({machineIds})],
    kits: [
      buildKit({
        stops: machineIds.map(machineId => ({machineId, outcome: 'pending'})),
        lines: [
          {productId: 'product-1', qty: kitUnits, neededQty: kitUnits, picked: true},
          {productId: 'product-2', qty: 20, neededQty: 0, picked: true},
        ],
      }),
    ],
  };
}

/** Starts the app and opens the first stop of `data`. */
export async function renderStop(data: Partial<SyncChanges>): Promise<TestPhone> {
  const phone = await renderApp({backend: createFakeBackend(data)});
  await pressButton('Continue');
  await screen.findByRole('button', {name: 'Complete visit'});
  return phone;
}

/** Waits for a visit to be uploaded, and returns the latest request. */
export function waitForVisitUpload({backend}: TestPhone): Promise<FakeRequest> {
  return waitFor(() => {
    const request = backend.getRequests('PUT /visits/:id').at(-1);
    if (!request) {
      throw new Error('PUT /visits/:id has no request');
    }
    return request;
  });
}
