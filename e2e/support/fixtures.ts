import {
  test as base,
  expect,
  type BrowserContext,
  type BrowserContextOptions,
  type Page,
} from '@playwright/test';
import { createDealership, type Dealership } from './api';
import { startTestServer, type TestServer } from './server';

type Fixtures = {
  /** A fresh dealership on this worker's server. */
  dealership: Dealership;
  /** Opens a page with storage of its own, as on a second phone. */
  openDevice: (options?: BrowserContextOptions) => Promise<Page>;
  /** Uncaught errors and content-policy refusals. Any left at the end fail the test. */
  pageErrors: string[];
};

function collectErrors(context: BrowserContext, errors: string[]) {
  context.on('weberror', (event) => errors.push(event.error().stack || String(event.error())));
  context.on('console', (message) => {
    if (message.text().includes('Content Security Policy')) errors.push(message.text());
  });
}

export const test = base.extend<Fixtures, { server: TestServer }>({
  server: [
    async ({}, use) => {
      const server = await startTestServer();
      await use(server);
      await server.remove();
    },
    { scope: 'worker' },
  ],

  baseURL: async ({ server }, use) => {
    // The test before may have left it stopped.
    await server.start();
    await use(server.url);
  },

  dealership: async ({ baseURL }, use) => use(await createDealership(baseURL!)),

  pageErrors: async ({}, use) => {
    const errors: string[] = [];
    await use(errors);
    expect(errors, 'errors in the page').toEqual([]);
  },

  context: async ({ context, pageErrors }, use) => {
    collectErrors(context, pageErrors);
    await use(context);
  },

  openDevice: async ({ browser, pageErrors }, use) => {
    const contexts: BrowserContext[] = [];
    await use(async (options) => {
      const context = await browser.newContext(options);
      collectErrors(context, pageErrors);
      contexts.push(context);
      return context.newPage();
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
});
