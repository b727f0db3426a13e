import { defineConfig } from '@playwright/test';
import { launchOptions } from './test/support/chromium';

export default defineConfig({
  testDir: 'test',
  outputDir: 'build/playwright',
  fullyParallel: true,
  // One per running stack; `npm test` starts more and says so.
  workers: 1,
  timeout: 180_000,
  expect: { timeout: 25_000 },
  reporter: 'list',
  use: {
    launchOptions: launchOptions(),
    actionTimeout: 25_000,
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'journeys', testMatch: ['*.journey.ts', '*.scenes.ts'] },
    {
      name: 'screenshots',
      testMatch: '*.scenes.ts',
      timeout: 600_000,
      use: { deviceScaleFactor: 2 },
    },
  ],
});
