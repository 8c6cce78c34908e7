/** Operates the stand-in phone in a page. `page.reload()` kills the app and starts it again. */
import type {Page} from '@playwright/test';

import type {Account} from '../../dev/client/Business';
import {type ServerUrls, signInUser} from '../../dev/client/signIn';
import {getSetting} from '../../dev/scripts/environment';
import type {DeviceSettings} from '../../dev/standIns/deviceControls';
import {TOKEN_KEY} from '../../dev/standIns/storage';

export function getServerUrls(): ServerUrls {
  return {apiUrl: getSetting('E2E_API_URL'), inboxUrl: getSetting('E2E_INBOX_URL')};
}

export async function launchApp(page: Page): Promise<void> {
  await page.goto(`${getSetting('E2E_PREVIEW_URL')}/phone.html`);
}

/** Launches the app with a new session of `account` in the phone's token storage. */
export async function launchAppAs(page: Page, account: Account): Promise<void> {
  const {token = ''} = await signInUser(getServerUrls(), account.member.email);
  await page.context().setStorageState({
    cookies: [],
    origins: [
      {origin: getSetting('E2E_PREVIEW_URL'), localStorage: [{name: TOKEN_KEY, value: token}]},
    ],
  });
  await launchApp(page);
  await page.getByRole('tab').first().waitFor();
}

export async function updateDeviceSettings(
  page: Page,
  settings: Partial<DeviceSettings>,
): Promise<void> {
  await page.evaluate(changes => window.deviceControls.updateSettings(changes), settings);
}

export async function openLink(page: Page, url: string): Promise<void> {
  await page.evaluate(value => window.deviceControls.links.emit(value), url);
}

export async function scanBarcode(page: Page, barcode: string): Promise<void> {
  await page.evaluate(value => window.deviceControls.barcodeScans.emit(value), barcode);
}

export async function tapButton(page: Page, name: string | RegExp): Promise<void> {
  // An open sheet comes last in the document, above any button of the same name on the screen.
  await page.getByRole('button', {name, exact: true}).last().click();
}

export async function tapTab(page: Page, name: string | RegExp): Promise<void> {
  // The tab bar comes last in the document, after a header's segment of the same name.
  await page.getByRole('tab', {name}).last().click();
}

/** Types each value into the text field whose label is its key. */
export async function fillFields(page: Page, values: Record<string, string>): Promise<void> {
  for (const [name, value] of Object.entries(values)) {
    await page.getByRole('textbox', {name, exact: true}).last().fill(value);
  }
}
