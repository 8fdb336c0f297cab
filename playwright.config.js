const { defineConfig } = require('@playwright/test');

const { chromiumLaunchOptions } = require('./dev/previewServer/chromium');

module.exports = defineConfig({
  globalSetup: './e2e/support/buildPreview.js',
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: {
    launchOptions: chromiumLaunchOptions,
    viewport: { width: 390, height: 844 },
    isMobile: true,
    hasTouch: true,
    locale: 'en-GB',
    timezoneId: 'Europe/Paris',
    // A page that was reloaded offline counts as public, and needs this to reach the dev server.
    permissions: ['local-network-access'],
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'flows', testDir: 'e2e', testMatch: '*.spec.js' },
    {
      name: 'screenshots',
      testDir: 'e2e/screenshots',
      testMatch: '*.shots.js',
      timeout: 300_000,
      use: { deviceScaleFactor: 2 },
    },
    { name: 'bench', testDir: 'bench', testMatch: '*.bench.js', timeout: 900_000, workers: 1 },
  ],
});
