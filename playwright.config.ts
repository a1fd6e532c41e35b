import { defineConfig } from '@playwright/test';
import { launchOptions } from './e2e/support/chromium';

const port = Number(process.env.PORT ?? 4173);

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL: `http://localhost:${port}`,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: 'en-GB',
    // Only the offline tests want every font cached up front.
    serviceWorkers: 'block',
    launchOptions,
  },
  webServer: {
    command: `sirv dist --single --dev --quiet --port ${port}`,
    cwd: __dirname,
    port,
    reuseExistingServer: !process.env.CI,
  },
});
