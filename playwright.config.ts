import { defineConfig } from '@playwright/test';
import { launchOptions } from './e2e/support/chromium';

// Runs side by side must not clear each other's results. Workers inherit the name.
process.env.E2E_RUN ??= String(process.pid);

export default defineConfig({
  testDir: 'e2e',
  outputDir: `test-results/${process.env.E2E_RUN}`,
  globalSetup: './e2e/support/globalSetup.ts',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 180_000,
  expect: { timeout: 15_000 },
  use: { launchOptions: launchOptions(), actionTimeout: 20_000 },
});
