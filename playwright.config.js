import { defineConfig } from '@playwright/test';

import { PREVIEW_URL } from './dev/stackConfig.js';
import { getChromiumLaunchOptions } from './scripts/getChromiumLaunchOptions.js';

const english = { locale: 'en-GB', viewport: { width: 390, height: 844 } };
const polish = { locale: 'pl-PL', viewport: { width: 320, height: 568 } };

export default defineConfig({
  outputDir: '.local/playwright',
  timeout: 180_000,
  expect: { timeout: 20_000 },
  fullyParallel: true,
  workers: 2,
  reporter: 'list',
  use: {
    baseURL: PREVIEW_URL,
    launchOptions: getChromiumLaunchOptions(),
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'browser', testDir: 'test/browser', use: english },
    { name: 'en', testDir: 'test/screenshots', use: english },
    { name: 'pl', testDir: 'test/screenshots', use: polish },
  ],
});
