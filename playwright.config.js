const { defineConfig } = require('@playwright/test');
const { launchOptions } = require('./tools/chromium');

const PORT = 43117;

module.exports = defineConfig({
  testDir: 'test/browser',
  fullyParallel: true,
  forbidOnly: true,
  workers: '75%',
  timeout: 180_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL: `http://127.0.0.1:${PORT}`,
    viewport: { width: 390, height: 844 },
    timezoneId: 'UTC',
    permissions: ['clipboard-read', 'clipboard-write'],
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    launchOptions,
  },
  webServer: { command: `node tools/serve.js dist/preview ${PORT}`, port: PORT },
});
