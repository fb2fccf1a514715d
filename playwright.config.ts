import { defineConfig } from '@playwright/test';

import { findChromium } from './scripts/findChromium';

const STATIC_PREVIEW_URL = 'http://127.0.0.1:8199';

export default defineConfig({
  testDir: 'e2e',
  timeout: 90_000,
  expect: { timeout: 15_000 },
  fullyParallel: true,
  reporter: 'list',
  projects: [
    { name: 'e2e', testMatch: '*.spec.ts' },
    { name: 'accessibility', testMatch: '*.screens.ts' },
    { name: 'screenshots', testMatch: '*.screens.ts' },
  ],
  use: {
    baseURL: process.env.PREVIEW_URL ?? STATIC_PREVIEW_URL,
    launchOptions: { executablePath: findChromium() },
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    isMobile: true,
    locale: 'en-GB',
    timezoneId: 'Europe/Berlin',
    actionTimeout: 20_000,
  },
  // With PREVIEW_URL set, the tests use a preview that is already running.
  webServer: process.env.PREVIEW_URL
    ? undefined
    : {
        command:
          'expo export --platform web --output-dir dist-web dev && serve --no-clipboard --no-request-logging --listen tcp://127.0.0.1:8199 dev/dist-web',
        env: { NO_UPDATE_CHECK: '1' },
        url: STATIC_PREVIEW_URL,
        timeout: 900_000,
      },
});
