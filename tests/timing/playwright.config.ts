import { defineConfig } from '@playwright/test';

import browserTests from '../../playwright.config';

export default defineConfig({
  ...browserTests,
  testDir: '.',
  testMatch: 'flows.ts',
  timeout: 900_000,
  workers: 1,
  use: { ...browserTests.use, actionTimeout: 300_000 },
  expect: { timeout: 300_000 },
  projects: browserTests.projects!.filter(({ name }) => name === 'jitless'),
});
