import type {Locator, Page} from '@playwright/test';

import {tapButton, tapTab} from './phone';

export async function openSetupTab(page: Page, name: string): Promise<void> {
  await tapTab(page, 'Setup');
  await page.getByRole('tab', {name}).first().click();
}

export async function swipeRowOpen(row: Locator): Promise<void> {
  await row.dragTo(row, {
    sourcePosition: {x: 300, y: 30},
    targetPosition: {x: 100, y: 30},
    steps: 10,
  });
}

/** Picks a file with `content` on the open Import screen. */
export async function chooseSpreadsheet(page: Page, name: string, content: string): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await tapButton(page, 'Choose a file');
  await (await fileChooser).setFiles({name, mimeType: 'text/csv', buffer: Buffer.from(content)});
}
