import type {Page} from '@playwright/test';

import type {Business} from '../dev/client/Business';
import {DRINKS, SNACKS} from '../dev/demo/catalog';
import {createCatalog} from '../dev/demo/fleet';
import type {Machine, PaginatedMachineSummaryList} from '../src/services/generatedApi';
import {expect, test} from './support/fixtures';
import {launchAppAs, tapButton, tapTab} from './support/phone';

/** Counts every press on the page from now on. */
async function countTaps(page: Page): Promise<() => Promise<number>> {
  const counter = await page.evaluateHandle(() => {
    const state = {tapCount: 0};
    document.addEventListener('pointerdown', () => state.tapCount++, {capture: true});
    return state;
  });
  return () => counter.evaluate(state => state.tapCount);
}

async function startNewMachine(page: Page, name: string): Promise<void> {
  await tapTab(page, 'Setup');
  await page.getByRole('tab', {name: 'Machines'}).first().click();
  await tapButton(page, /^Add (first )?machine$/);
  await page.getByRole('textbox', {name: 'Name'}).click();
  await page.keyboard.type(name);
  await page.getByRole('textbox', {name: 'Location'}).click();
  await page.keyboard.type('Northside Gym');
  await tapButton(page, 'Next: slots');
}

async function saveMachine(page: Page, business: Business, name: string): Promise<Machine> {
  await tapButton(page, 'Save');
  await expect(page.getByText(`${name} saved`)).toBeVisible();
  const {api} = business.manager;
  const {results} = await api.get<PaginatedMachineSummaryList>(`/machines?search=${name}`);
  return api.get(`/machines/${results[0]?.id}`);
}

test('a 40-slot machine with 40 products and three capacities takes 56 taps', async ({
  page,
  business,
}) => {
  const {snacks, drinks} = await createCatalog(business);
  await business.addWarehouse('Main warehouse');
  const pickProducts = async (rows: typeof SNACKS) => {
    for (const [name] of rows) {
      await tapButton(page, name);
    }
  };
  const tapRepeatedly = (name: string, clickCount: number) =>
    page.getByRole('button', {name}).click({clickCount});
  await launchAppAs(page, business.manager);
  const getTapCount = await countTaps(page);

  await startNewMachine(page, 'Gym entrance');
  await tapRepeatedly('Increase Rows', 2);
  await tapButton(page, 'Create 40 slots');
  await pickProducts(SNACKS.slice(0, 10));
  await tapRepeatedly('Increase Capacity', 2);
  await pickProducts(SNACKS.slice(10));
  await tapRepeatedly('Decrease Capacity', 4);
  await pickProducts(DRINKS);
  await expect(page.getByRole('radio', {name: /^H5, Chocolate milk/})).toBeInViewport({ratio: 1});
  const {slots} = await saveMachine(page, business, 'Gym entrance');

  expect(await getTapCount()).toBe(56);
  expect(slots.map(slot => slot.productId)).toEqual([...snacks, ...drinks].map(({id}) => id));
  expect([9, 10, 23, 24, 39].map(index => slots[index]?.capacity)).toEqual([10, 12, 12, 8, 8]);
});

test('a copy of a 40-slot machine takes 9 taps', async ({page, business}) => {
  const {snacks, drinks} = await createCatalog(business);
  await business.addWarehouse('Garage');
  const source = await business.addMachine({
    slots: [...snacks, ...drinks].map(({id}) => ({productId: id, capacity: 12, par: 9, level: 5})),
  });
  await launchAppAs(page, business.manager);
  const getTapCount = await countTaps(page);

  await startNewMachine(page, 'Gym entrance');
  await tapButton(page, 'Copy from a machine');
  await page.getByRole('radio', {name: /Library lobby/}).click();
  await page.getByText('40 of 40 slots set up').waitFor();
  const copy = await saveMachine(page, business, 'Gym entrance');

  expect(await getTapCount()).toBe(9);
  expect(copy).toMatchObject({
    warehouseId: source.warehouseId,
    slots: source.slots.map(({code, productId}) => ({
      code,
      productId,
      capacity: 12,
      par: 9,
      level: 0,
    })),
  });
});

test('saving keeps the level and the swap that a driver recorded while the editor was open', async ({
  page,
  business,
  driver,
}) => {
  const cola = await business.addProduct();
  const lemonade = await business.addProduct({name: 'Lemonade'});
  const machine = await business.addMachine({slots: [{productId: cola.id, level: 8}]});
  await business.addRoute(driver, [machine]);
  await launchAppAs(page, business.manager);
  await tapTab(page, 'Machines');
  await tapButton(page, /Library lobby/);
  await tapButton(page, 'Edit machine');
  await page.getByRole('textbox', {name: 'Name'}).waitFor();
  await tapTab(page, 'Slots');
  await tapButton(page, 'Increase Capacity');

  const completedAt = new Date().toISOString();
  const refetch = page.waitForResponse(`**/machines/${machine.id}`);
  const swap = {productId: lemonade.id, swappedFromProductId: cola.id};
  await driver.api.put(`/visits/${crypto.randomUUID()}`, {
    machineId: machine.id,
    kind: 'service',
    startedAt: completedAt,
    completedAt,
    lines: [
      {slotId: machine.slots[0]?.id, ...swap, expected: 8, counted: 3, removed: 3, filled: 7},
    ],
  });
  await refetch;
  const {slots} = await saveMachine(page, business, 'Library lobby');

  expect(slots).toMatchObject([
    {productId: lemonade.id, plannedProductId: null, level: 7, capacity: 11},
  ]);
  await expect(page.getByRole('button', {name: 'A1: 7 Lemonade, holds 11'})).toBeVisible();
});
