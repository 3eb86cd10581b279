import { defineConfig } from '@playwright/test';
import { findChromiumPath } from './support/chromium';

export default defineConfig({
  globalSetup: './support/globalSetup.ts',
  fullyParallel: true,
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    viewport: { width: 390, height: 844 },
    actionTimeout: 20_000,
    launchOptions: { executablePath: findChromiumPath() },
  },
  projects: [
    // The screen tours run an accessibility check under `npm test`, and save pictures otherwise.
    { name: 'tests', testMatch: ['tests/*.test.ts', 'screens/*.test.ts'] },
    {
      name: 'screenshots',
      testMatch: 'screens/*.test.ts',
      timeout: 300_000,
      use: { deviceScaleFactor: 2 },
    },
    { name: 'benchmarks', testMatch: 'benchmarks/*.test.ts', timeout: 600_000, workers: 1 },
  ],
});
