import type {Page} from '@playwright/test';

import {tapButton, tapTab} from './phone';

export async function openSetupTab(page: Page, name: string): Promise<void> {
  await tapTab(page, 'Setup');
  await page.getByRole('tab', {name}).first().click();
}

/** Types each value into the text field whose label is its key. */
export async function fillFields(page: Page, values: Record<string, string>): Promise<void> {
  for (const [name, value] of Object.entries(values)) {
    await page.getByRole('textbox', {name, exact: true}).last().fill(value);
  }
}

/** Picks a file with `content` on the open Import screen. */
export async function chooseSpreadsheet(page: Page, name: string, content: string): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await tapButton(page, 'Choose a file');
  await (await fileChooser).setFiles({name, mimeType: 'text/csv', buffer: Buffer.from(content)});
}
