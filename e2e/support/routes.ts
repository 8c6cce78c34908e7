import type {Page} from '@playwright/test';

import type {Account, Business, SlotOptions} from '../../dev/client/Business';
import type {Machine} from '../../src/services/generatedApi';
import {tapButton} from './phone';

/** Adds a machine of "Cola 330 ml" at 2.00 to a new route of `driver`. */
export async function addColaMachine(
  business: Business,
  driver: Account,
  slots: Partial<SlotOptions>[],
): Promise<Machine> {
  const cola = await business.addProduct();
  const machine = await business.addMachine({
    slots: slots.map(slot => ({productId: cola.id, ...slot})),
  });
  await business.addRoute(driver, [machine]);
  return machine;
}

/** Goes from Today through Kit to the first Stop, with every listed machine as a stop. */
export async function startRoute(page: Page): Promise<void> {
  await tapButton(page, 'Build kit');
  await tapButton(page, 'Start route');
}
