import {defineConfig} from '@playwright/test';

import {findChromium} from './e2e/support/findChromium';

export default defineConfig({
  testDir: 'e2e',
  testMatch: '*.spec.ts',
  outputDir: '.output/e2e',
  globalSetup: './e2e/support/startServers.ts',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 120_000,
  expect: {timeout: 20_000},
  use: {
    actionTimeout: 20_000,
    launchOptions: {executablePath: findChromium()},
    screenshot: 'only-on-failure',
    viewport: {width: 390, height: 844},
  },
});
