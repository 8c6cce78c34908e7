import type {Page} from '@playwright/test';

import type {Account} from '../../dev/client/Business';
import {listVisits} from '../../dev/client/visits';
import type {Machine, Route} from '../../src/services/generatedApi';
import {expect, test as baseTest} from './fixtures';
import {updateDeviceSettings} from './phone';
import {completeVisit, countSlots} from './stop';

interface Fixtures {
  /** The two stops of `route`. Each has two slots that hold 8 of 10 units, at 2.00 a unit. */
  machines: {library: Machine; gym: Machine};
  /** Assigned to `driver` for every day. */
  route: Route;
}

export const test = baseTest.extend<Fixtures>({
  machines: async ({business}, provide) => {
    const cola = await business.addProduct();
    const slots = [8, 8].map(level => ({productId: cola.id, level}));
    await provide({
      library: await business.addMachine({name: 'Library lobby', slots}),
      gym: await business.addMachine({name: 'Gym entrance', slots}),
    });
  },
  route: [
    async ({business, driver, machines}, provide) =>
      provide(await business.addRoute(driver, [machines.library, machines.gym])),
    {auto: true},
  ],
});

export async function setAirplaneMode(page: Page, isAirplaneMode: boolean): Promise<void> {
  await updateDeviceSettings(page, {isAirplaneMode});
}

/** Completes the open stop with 10 units sold. The app asks about spares once a route. */
export async function serviceStop(page: Page, {hasConfirmedSpares = false} = {}): Promise<void> {
  await countSlots(page, [3, 3]);
  await (hasConfirmedSpares ? completeVisit(page) : completeVisit(page, 'I filled up with spares'));
}

/** Makes the server refuse a visit that fills the machine's first slot to 10 from now on. */
export async function reduceCapacity(manager: Account, machine: Machine): Promise<void> {
  await manager.api.patch(`/slots/${machine.slots[0]?.id}`, {capacity: 8, par: 8});
}

/** Waits until the server holds exactly the `expected` visits, oldest first. */
export async function expectStoredVisits(
  manager: Account,
  expected: {machineName: string; unitsSold: number; photoCount: number}[],
): Promise<void> {
  await expect
    .poll(async () =>
      (await listVisits(manager))
        .map(({machineName, unitsSold, photos}) => ({
          machineName,
          unitsSold,
          photoCount: photos.length,
        }))
        .reverse(),
    )
    .toEqual(expected);
}
