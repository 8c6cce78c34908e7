import {type BrowserContext, expect, type Page, test as baseTest} from '@playwright/test';

import {type Account, Business} from '../../dev/client/Business';
import {getServerUrls} from './phone';

interface Fixtures {
  /** A new organization with its manager, `business.manager`. */
  business: Business;
  /** A driver of `business`. */
  driver: Account;
  /** A second phone, with storage of its own. */
  secondPage: Page;
}

async function failOnPageError(
  context: BrowserContext,
  runTest: () => Promise<void>,
): Promise<void> {
  const errors: Error[] = [];
  context.on('weberror', webError => errors.push(webError.error()));
  await runTest();
  expect(errors).toEqual([]);
}

export const test = baseTest.extend<Fixtures>({
  context: ({context}, provide) => failOnPageError(context, () => provide(context)),

  business: async ({}, provide) => provide(await Business.create(getServerUrls())),
  driver: async ({business}, provide) => provide(await business.addMember('driver')),
  secondPage: async ({browser}, provide) => {
    const context = await browser.newContext();
    await failOnPageError(context, async () => provide(await context.newPage()));
    await context.close();
  },
});

export {expect};
