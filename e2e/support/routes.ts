import type {Page} from '@playwright/test';

import {tapButton} from './phone';

/** Goes from Today through Kit to the first Stop, with every listed machine as a stop. */
export async function startRoute(page: Page): Promise<void> {
  await tapButton(page, 'Build kit');
  await tapButton(page, 'Start route');
}
