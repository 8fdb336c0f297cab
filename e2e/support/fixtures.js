const { expect, test: baseTest } = require('@playwright/test');

const { App } = require('./App');
const { captureScreen } = require('./capture');
const { DevServer } = require('./DevServer');
const { startPreviewServer } = require('./previewServer');

const DEFAULT_NOW = '2027-04-03T10:00:00Z';
const WORKER_FIXTURE = { scope: 'worker', timeout: 120_000 };

const test = baseTest.extend({
  /** The instant at which both clocks start; change it with `test.use({ now })`. */
  now: [DEFAULT_NOW, { option: true }],

  server: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads the pattern for dependencies.
    async ({}, use) => {
      const server = new DevServer();
      await server.start();
      await use(server);
      await server.stop();
    },
    WORKER_FIXTURE,
  ],

  previewUrl: [
    async ({ browser }, use) => {
      const previewServer = await startPreviewServer(browser);
      await use(previewServer.url);
      previewServer.stop();
    },
    WORKER_FIXTURE,
  ],

  app: [
    async ({ page, server, previewUrl, now }, use, testInfo) => {
      const outputOffset = server.output.length;
      const app = new App({ page, server, previewUrl });
      await app.install(now);
      await use(app);

      await page.unrouteAll({ behavior: 'ignoreErrors' });
      if (testInfo.status !== testInfo.expectedStatus) {
        await testInfo.attach('server output', { body: server.output.slice(outputOffset) });
      }
      expect(app.pageErrors, 'uncaught errors in the app').toEqual([]);
    },
    { auto: true },
  ],

  /** A new account with a complete profile and no records. */
  landlord: ({ server }, use) => server.createLandlord().then(use),

  capture: ({ page }, use) => use((name, variants) => captureScreen(page, name, variants)),
});

module.exports = { test };
