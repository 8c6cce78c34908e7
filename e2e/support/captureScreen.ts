import path from 'node:path';

import AxeBuilder from '@axe-core/playwright';
import {expect, type Page} from '@playwright/test';

import {OUTPUT_DIRECTORY} from '../../dev/scripts/environment';

const VARIANTS = [
  {width: 320, height: 640, colorScheme: 'light'},
  {width: 320, height: 640, colorScheme: 'dark'},
  {width: 390, height: 844, colorScheme: 'dark'},
  {width: 390, height: 844, colorScheme: 'light'},
] as const;
// Longer than the app's entrance animation and a list's layout after a resize.
const SETTLE_DELAY_MS = 250;

async function expectAccessible(page: Page, name: string): Promise<void> {
  // That rule is about keyboard focus in a browser. On a phone, any list scrolls by touch.
  const {violations} = await new AxeBuilder({page})
    .setLegacyMode()
    .disableRules('scrollable-region-focusable')
    .analyze();
  const findings = violations
    .filter(({impact}) => impact === 'serious' || impact === 'critical')
    .flatMap(({id, nodes}) => nodes.map(node => `${id}: ${node.html} ${node.failureSummary}`));
  expect.soft(findings, `accessibility of ${name}`).toEqual([]);
}

async function saveCombinedScreenshot(
  page: Page,
  name: string,
  screenshots: Buffer[],
): Promise<void> {
  const combinedPage = await page.context().newPage();
  const images = screenshots.map(
    screenshot => `<img src="data:image/png;base64,${screenshot.toString('base64')}">`,
  );
  await combinedPage.setContent(
    `<main style="display: inline-flex; align-items: start; gap: 12px; background: #94A3B8">${images.join('')}</main>`,
  );
  await combinedPage
    .getByRole('main')
    .screenshot({path: path.join(OUTPUT_DIRECTORY, 'screenshots', `${name}.png`)});
  await combinedPage.close();
}

/**
 * Saves the current screen, light and dark at both widths, as .output/screenshots/`name`.png, and
 * fails the test on a serious accessibility finding.
 */
export async function captureScreen(page: Page, name: string): Promise<void> {
  const screenshots = [];
  for (const {width, height, colorScheme} of VARIANTS) {
    await page.setViewportSize({width, height});
    await page.emulateMedia({colorScheme});
    await page.waitForTimeout(SETTLE_DELAY_MS);
    screenshots.unshift(await page.screenshot());
    if (width === 390) {
      await expectAccessible(page, `${name} (${colorScheme})`);
    }
  }
  await saveCombinedScreenshot(page, name, screenshots);
}

/** Captures the screen once it shows `text`. */
export async function captureWithText(page: Page, text: string, name: string): Promise<void> {
  await page.getByText(text).last().waitFor();
  await captureScreen(page, name);
}
