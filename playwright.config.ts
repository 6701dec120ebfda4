import { availableParallelism } from 'node:os';
import { defineConfig } from '@playwright/test';
import { getLaunchOptions } from './test/e2e/support/chromium';
import { DEVELOPMENT_PORT, PRODUCTION_PORT, PRODUCTION_URL } from './test/e2e/support/urls';

export default defineConfig({
  testDir: 'test/e2e',
  testMatch: '*.spec.ts',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: Math.min(availableParallelism(), 4),
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: {
    baseURL: PRODUCTION_URL,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    actionTimeout: 20_000,
    permissions: ['camera'],
    contextOptions: { reducedMotion: 'reduce' },
    screenshot: 'only-on-failure',
    launchOptions: getLaunchOptions(),
  },
  webServer: Object.entries({ dist: PRODUCTION_PORT, 'dev/dist': DEVELOPMENT_PORT }).map(([directory, port]) => ({
    command: `serve ${directory} --listen tcp://127.0.0.1:${port} --no-clipboard --no-compression --no-request-logging`,
    port,
    env: { NO_UPDATE_CHECK: '1' },
    reuseExistingServer: !process.env.CI,
  })),
});
