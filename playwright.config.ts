import { defineConfig } from '@playwright/test';

import { findBrowser } from './scripts/browser';

// Not the app's own port, so that tests never meet a wardrobe or server in use.
const port = process.env.WARDROBE_PORT ?? '4681';
const baseURL = `http://localhost:${port}`;

// The journeys that phones share then drive a page.
process.env.JOURNEYS_IN_BROWSER = 'true';

export default defineConfig({
  projects: [
    { name: 'e2e', testDir: 'e2e' },
    { name: 'web', testDir: 'tests/phone/journeys', testIgnore: /\.(phone|ios|android)\.spec/ },
  ],
  fullyParallel: true,
  forbidOnly: true,
  workers: '100%',
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'UTC',
    serviceWorkers: 'block',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findBrowser(),
      args: [
        // Chromium would load these pages of its own for every test.
        '--disable-features=WebUIOmniboxPopup,WebUIOmniboxAimPopup,WebUIOmniboxFullPopup',
        '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost, EXCLUDE 127.0.0.1',
        // A test's page is gone before optimizing pays, except for the model's hottest loops.
        '--js-flags=--max-opt=1 --wasm-tiering-budget=400000000',
        '--use-fake-device-for-media-stream',
      ],
    },
  },
  webServer: { command: `npm start -- --port ${port}`, url: baseURL, timeout: 600_000 },
});
