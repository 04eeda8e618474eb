import { randomUUID } from 'node:crypto';

import { test as base, expect, type BrowserContext, type Page } from '@playwright/test';

import { TinletApp } from './TinletApp';

// Chromium itself logs each refused connection and each 4xx or 5xx response, handled or not.
const NETWORK_LOG_PATTERN = /^(Failed to load resource|WebSocket connection to)/;

function collectConsoleErrors(page: Page, errors: string[]) {
  page.on('pageerror', error => errors.push(error.stack ?? error.message));
  page.on('console', message => {
    if (message.type() === 'error' && !NETWORK_LOG_PATTERN.test(message.text())) {
      errors.push(message.text());
    }
  });
}

interface Fixtures {
  createApp: (page: Page) => Promise<TinletApp>;
  app: TinletApp;
  /** Another device, whose test logins reach the same accounts as those of app. */
  openDevice: () => Promise<TinletApp>;
}

export const test = base.extend<Fixtures>({
  // eslint-disable-next-line no-empty-pattern -- Playwright requires the destructuring pattern.
  createApp: async ({}, provide) => {
    const accountSuffix = `-${randomUUID().slice(0, 8)}`;
    const consoleErrors: string[] = [];
    await provide(async page => {
      collectConsoleErrors(page, consoleErrors);
      const app = new TinletApp(page, accountSuffix);
      await app.routeLiveUpdates();
      return app;
    });
    expect(consoleErrors).toEqual([]);
  },
  app: async ({ page, createApp }, provide) => provide(await createApp(page)),
  openDevice: async ({ browser, createApp }, provide) => {
    const contexts: BrowserContext[] = [];
    await provide(async () => {
      const context = await browser.newContext();
      contexts.push(context);
      return createApp(await context.newPage());
    });
    await Promise.all(contexts.map(context => context.close()));
  },
});

export { expect };
