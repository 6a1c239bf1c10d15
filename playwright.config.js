import { defineConfig } from '@playwright/test';
import { getLaunchOptions } from './dev/browser/chromium.js';

// `npm test` starts the servers that these tests need.
export default defineConfig({
  testDir: 'test/browser',
  // The Functions emulator serves one project, which each test clears.
  workers: 1,
  forbidOnly: Boolean(process.env.CI),
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  build: { external: ['**/functions/**', '**/dev/**', '**/test/support/**'] },
  use: {
    launchOptions: getLaunchOptions(),
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
});
