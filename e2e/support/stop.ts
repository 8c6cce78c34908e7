/** Operates the Stop screen. */
import {expect, type Page} from '@playwright/test';

import {tapButton, tapTab} from './phone';

type CompletionAnswer =
  'Only what the kit held' | 'I filled up with spares' | 'These are full' | 'Leave uncounted';

/** Opens Machine Detail, whose buttons start an unplanned visit or a leveling visit. */
export async function openMachine(page: Page, name = 'Library lobby'): Promise<void> {
  await tapTab(page, 'Machines');
  await tapButton(page, new RegExp(name));
}

/** Taps one key a slot, from the slot that the pad points at. */
export async function countSlots(page: Page, counts: number[]): Promise<void> {
  for (const count of counts) {
    await tapButton(page, `Count ${count}`);
  }
}

/** Runs `leaveStop` and waits until the stop's screen is gone, which follows the visit's write. */
async function waitForStopToClose(page: Page, leaveStop: () => Promise<void>): Promise<void> {
  const button = await page.getByRole('button', {name: 'Complete visit'}).elementHandle();
  await leaveStop();
  await button?.waitForElementState('hidden');
}

/** The app asks first about fills that exceed the kit, then about uncounted slots. */
export async function completeVisit(page: Page, ...answers: CompletionAnswer[]): Promise<void> {
  await waitForStopToClose(page, async () => {
    for (const name of ['Complete visit', ...answers]) {
      await tapButton(page, name);
    }
  });
}

export async function skipStop(page: Page, reason = 'Site closed'): Promise<void> {
  await waitForStopToClose(page, async () => {
    await tapButton(page, 'Skip');
    await page.getByRole('radio', {name: reason}).click();
    await tapButton(page, 'Skip stop');
  });
}

/** Adds the visit's first photo. */
export async function takePhoto(page: Page): Promise<void> {
  await tapButton(page, 'Photos');
  await tapButton(page, 'Take photo');
  await expect(page.getByText('1 of 5 taken')).toBeVisible();
  await tapButton(page, 'Done');
}
