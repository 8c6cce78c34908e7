import {findFreePort} from '../dev/scripts/ports';
import {getPreviewConfig} from '../dev/scripts/previewConfig';
import {TOKEN_KEY} from '../dev/standIns/storage';
import {expect, test as baseTest} from './support/fixtures';
import {getServerUrls, tapButton, tapTab} from './support/phone';

/** The other tests use a production build, in which libraries omit their development checks. */
const test = baseTest.extend<{developmentUrl: string}>({
  developmentUrl: async ({}, provide, testInfo) => {
    const vite = await import('vite');
    const port = await findFreePort();
    const server = await vite.createServer({
      ...getPreviewConfig({port, ...getServerUrls()}),
      cacheDir: testInfo.outputPath('node_modules/.vite'),
    });
    await server.listen();
    await provide(`http://127.0.0.1:${port}`);
    await server.close();
  },
});

test('the route editor opens in the development build', async ({
  page,
  business,
  driver,
  developmentUrl,
}) => {
  // The first page load waits for Vite to bundle the dependencies.
  test.slow();
  await business.addRoute(driver, [await business.addMachine({slots: []})]);
  await page.addInitScript(({key, token}) => localStorage.setItem(key, token), {
    key: TOKEN_KEY,
    token: business.manager.api.token ?? '',
  });
  await page.goto(`${developmentUrl}/phone.html`);

  await tapTab(page, 'Routes');
  await tapButton(page, /Downtown/);

  await expect(page.getByTestId('drag-handle')).toBeVisible();
});
