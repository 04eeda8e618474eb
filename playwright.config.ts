import { defineConfig } from '@playwright/test';

import {
  API_PORT,
  API_URL,
  APP_PORT,
  APP_URL,
  deriveDatabaseUrl,
  findChromiumPath,
} from './tests/support/environment';

const DEV_SERVER_COMMAND = 'npm run --silent dev:server --';

export default defineConfig({
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  globalSetup: './tests/support/buildBundle.ts',
  use: {
    baseURL: APP_URL,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    hasTouch: true,
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions: { executablePath: findChromiumPath() },
  },
  projects: [
    { name: 'e2e', testDir: 'tests/e2e' },
    { name: 'screenshots', testDir: 'tests/screenshots', timeout: 300_000 },
  ],
  webServer: [
    {
      command: `${DEV_SERVER_COMMAND} prepare --sample --reset && ${DEV_SERVER_COMMAND} serve --port ${API_PORT}`,
      url: `${API_URL}/health`,
      env: { DATABASE_URL: deriveDatabaseUrl('e2e') },
      stderr: 'ignore',
      timeout: 180_000,
    },
    {
      command: `npm run --silent dev:app -- --port ${APP_PORT}`,
      port: APP_PORT,
      // CI turns off Metro's watch mode, so an edit does not reload the app during a test.
      env: { CI: '1' },
      timeout: 180_000,
    },
  ],
});
