import {expect, type Page} from '@playwright/test';

import {tapButton, tapTab} from './phone';

/** Waits for a figure of Sales or of a visit, such as "Revenue: $10.00". */
export async function expectFigure(page: Page, name: string): Promise<void> {
  await expect(page.getByRole('group', {name, exact: true})).toBeVisible();
}

export async function selectFilter(
  page: Page,
  chipName: string,
  optionName: string,
): Promise<void> {
  await tapButton(page, chipName);
  await page.getByRole('radio', {name: optionName}).click();
}

/** Goes from Sales through a machine's history to the visit whose row matches `visitName`. */
export async function openVisit(page: Page, machineName: RegExp, visitName: RegExp): Promise<void> {
  await tapButton(page, machineName);
  await tapTab(page, 'Visits');
  await tapButton(page, visitName);
}
