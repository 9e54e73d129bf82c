import { defineConfig } from '@playwright/test';

// `npm run e2e` sets both.
const executablePath = process.env.CHROMIUM_PATH;
const baseURL = process.env.E2E_URL;

export default defineConfig({
  testDir: 'tests/e2e',
  // Chromium may draw in software, on a busy machine.
  timeout: 180_000,
  expect: { timeout: 20_000 },
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  // A test that passes only on its second try is reported as flaky.
  retries: process.env.CI ? 1 : 0,
  reporter: 'list',
  use: {
    baseURL,
    viewport: { width: 390, height: 844 },
    deviceScaleFactor: 1,
    hasTouch: true,
    isMobile: true,
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath },
  },
  projects: [
    { name: 'chromium', grepInvert: /@jitless/ },
    // Like a phone: an interpreter, and no WebAssembly.
    {
      name: 'jitless',
      grep: /@jitless/,
      use: { launchOptions: { executablePath, args: ['--js-flags=--jitless'] } },
    },
  ],
});
