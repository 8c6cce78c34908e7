import type {Locator, Page} from '@playwright/test';

import {expect, test} from './support/fixtures';
import {launchAppAs, tapButton, tapTab} from './support/phone';
import {startRoute} from './support/routes';
import {skipStop} from './support/stop';

async function getCenter(locator: Locator): Promise<{x: number; y: number}> {
  const {x, y, width, height} = await locator.evaluate(element => element.getBoundingClientRect());
  return {x: x + width / 2, y: y + height / 2};
}

async function dragFirstStopToEnd(page: Page): Promise<void> {
  const handles = page.getByTestId('drag-handle');
  await handles.first().hover();
  const start = await getCenter(handles.first());
  const target = await getCenter(handles.last());

  await page.mouse.down();
  // The row grows once the drag is active, and the last row moves up once it has been passed.
  await expect.poll(async () => (await getCenter(handles.first())).x).toBeGreaterThan(start.x);
  await page.mouse.move(target.x, target.y, {steps: 20});
  await expect.poll(async () => (await getCenter(handles.last())).y).toBeLessThan(target.y);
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

  await dragFirstStopToEnd(page);
  await expect(page.getByRole('button', {name: '3 Library'})).toBeVisible();
  await tapButton(page, 'Save');
  await expect(page.getByText('Downtown saved')).toBeVisible();

  await launchAppAs(secondPage, driver);
  await expect(secondPage.getByRole('checkbox')).toContainText(['Clinic', 'Gym', 'Library']);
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
