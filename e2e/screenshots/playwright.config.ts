import {defineConfig} from '@playwright/test';

import baseConfig from '../../playwright.config';

export default defineConfig(baseConfig, {
  testDir: '.',
  testMatch: '*.screenshots.ts',
  outputDir: '../../.output/e2e',
  globalSetup: '../support/startServers.ts',
  timeout: 300_000,
});
