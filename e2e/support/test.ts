import { test as base, expect } from '@playwright/test';
import { startServer, type TestServer } from '#testing/server-process';
import { App } from './app';

/** `app` is a fresh install, open on Files, against a real server. An uncaught error fails the test. */
export const test = base.extend<{ app: App }, { server: TestServer }>({
  server: [
    // biome-ignore lint/correctness/noEmptyPattern: Playwright reads a fixture's needs from this pattern
    async ({}, use) => {
      const server = await startServer();
      await use(server);
      await server.stop();
    },
    { scope: 'worker', timeout: 120_000 },
  ],

  app: async ({ page, server }, use) => {
    const errors: Error[] = [];
    page.on('pageerror', (error) => errors.push(error));
    const app = new App(page, server.url);
    await app.open();
    await use(app);
    expect(errors).toEqual([]);
  },
});

export { expect };
