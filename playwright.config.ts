import { defineConfig } from '@playwright/test';

import { findChromiumPath } from './e2e/support/chromium';

const PREVIEW_URL = 'http://localhost:8081';
const PHONE_VIEWPORT = { width: 390, height: 844 };

export default defineConfig({
  outputDir: 'output/playwright',
  timeout: 180_000,
  expect: { timeout: 20_000 },
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  globalSetup: './e2e/support/buildBundle.ts',
  use: {
    baseURL: PREVIEW_URL,
    viewport: PHONE_VIEWPORT,
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    reducedMotion: 'reduce',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromiumPath() },
  },
  projects: [
    { name: 'flows', testDir: 'e2e/flows' },
    { name: 'screenshots-light', testDir: 'e2e/screenshots', use: { deviceScaleFactor: 2 } },
    { name: 'screenshots-dark', testDir: 'e2e/screenshots', use: { deviceScaleFactor: 2 } },
    { name: 'screenshots-large-text', testDir: 'e2e/screenshots', use: { deviceScaleFactor: 2 } },
    {
      name: 'screenshots-narrow',
      testDir: 'e2e/screenshots',
      use: { deviceScaleFactor: 2, viewport: { width: 320, height: 640 } },
    },
  ],
  webServer: [
    {
      command: 'node scripts/dev.mjs --server-only',
      url: 'http://localhost:8000/health',
      reuseExistingServer: true,
      gracefulShutdown: { signal: 'SIGINT', timeout: 5_000 },
      timeout: 120_000,
    },
    {
      command: 'npx expo start dev --port 8081',
      url: `${PREVIEW_URL}/status`,
      env: { CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' },
      reuseExistingServer: true,
      timeout: 120_000,
    },
  ],
});
