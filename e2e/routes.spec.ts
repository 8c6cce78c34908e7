import type {Locator, Page} from '@playwright/test';

import type {Route} from '../src/services/generatedApi';
import {createRange} from '../src/utils/numbers';
import {expect, test} from './support/fixtures';
import {launchAppAs, tapButton, tapTab} from './support/phone';
import {startRoute} from './support/routes';
import {skipStop} from './support/stop';

const DRAG_ACTIVATION_TIMEOUT_MS = 3000;

async function getCenter(locator: Locator): Promise<{x: number; y: number}> {
  const {x, y, width, height} = await locator.evaluate(element => element.getBoundingClientRect());
  return {x: x + width / 2, y: y + height / 2};
}

async function dragFirstStop(page: Page, targetIndex: number): Promise<void> {
  const handles = page.getByTestId('drag-handle');
  await handles.first().hover();
  const start = await getCenter(handles.first());
  const target = await getCenter(handles.nth(targetIndex));

  // The list ignores a press until it has measured its rows. A row grows once its drag is active.
  await expect(async () => {
    await page.mouse.up();
    await page.mouse.down();
    await expect
      .poll(async () => (await getCenter(handles.first())).x, {timeout: DRAG_ACTIVATION_TIMEOUT_MS})
      .toBeGreaterThan(start.x);
  }).toPass();
  await page.mouse.move(target.x, target.y, {steps: 20});
  // The target row moves up once it has been passed.
  await expect
    .poll(async () => (await getCenter(handles.nth(targetIndex))).y)
    .toBeLessThan(target.y);
  await page.mouse.up();
}

test('dragging a stop in the editor reorders the driver’s list', async ({
  page,
  secondPage,
  business,
  driver,
}) => {
  const machines = await Promise.all(
    ['Library', 'Clinic', 'Gym'].map(name =>
      business.addMachine({name, locationText: '', slots: []}),
    ),
  );
  await business.addRoute(driver, machines);
  await launchAppAs(page, business.manager);
  await tapTab(page, 'Routes');
  await tapButton(page, /Downtown/);

  await dragFirstStop(page, 2);
  await expect(page.getByRole('button', {name: '3 Library'})).toBeVisible();
  await tapButton(page, 'Save');
  await expect(page.getByText('Downtown saved')).toBeVisible();

  await launchAppAs(secondPage, driver);
  await expect(secondPage.getByRole('checkbox')).toContainText(['Clinic', 'Gym', 'Library']);
});

test('dragging in a long route keeps the stops that are not shown yet', async ({
  page,
  business,
  driver,
}) => {
  const machines = [];
  for (const index of createRange(45)) {
    machines.push(await business.addMachine({name: `Kiosk ${index + 1}`, slots: []}));
  }
  const route = await business.addRoute(driver, machines);
  await launchAppAs(page, business.manager);
  await tapTab(page, 'Routes');
  await tapButton(page, /Downtown/);

  await dragFirstStop(page, 1);
  await expect(page.getByRole('button', {name: /^2 Kiosk 1 /})).toBeVisible();
  await tapButton(page, 'Save');
  await expect(page.getByText('Downtown saved')).toBeVisible();

  const [firstId, secondId, ...otherIds] = route.machineIds;
  const {machineIds} = await business.manager.api.get<Route>(`/routes/${route.id}`);
  expect(machineIds).toEqual([secondId, firstId, ...otherIds]);
});

test('Routes follows the driver’s progress without a reload', async ({
  page,
  secondPage,
  business,
  driver,
}) => {
  await business.addRoute(driver, [
    await business.addMachine({slots: []}),
    await business.addMachine({name: 'Gym', slots: []}),
  ]);
  await launchAppAs(page, business.manager);
  await tapTab(page, 'Routes');
  await expect(page.getByText('Not started')).toBeVisible();

  await launchAppAs(secondPage, driver);
  await startRoute(secondPage);
  await skipStop(secondPage);

  await expect(page.getByText('1 of 2 stops · 1 skipped')).toBeVisible();
});
