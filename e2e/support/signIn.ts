/** Operates the screens before the tabs. */
import type {Page} from '@playwright/test';

import {pollUntil} from '../../dev/client/pollUntil';
import {listLinkTokens} from '../../dev/client/signIn';
import {fillFields, getServerUrls, launchApp, tapButton} from './phone';

/** Launches the app, asks for a link and returns the token of the mail that arrives. */
export async function requestLinkOnScreen(page: Page, email: string): Promise<string> {
  const {inboxUrl} = getServerUrls();
  const previousCount = (await listLinkTokens(inboxUrl, email)).length;
  await launchApp(page);
  await fillFields(page, {'E-mail': email});
  await tapButton(page, 'Send sign-in link');
  return pollUntil(
    `a mail to ${email}`,
    async () => (await listLinkTokens(inboxUrl, email))[previousCount],
  );
}

export async function submitLinkCode(page: Page, code: string): Promise<void> {
  await fillFields(page, {Code: code});
  await tapButton(page, 'Sign in');
}
