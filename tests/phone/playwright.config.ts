import { defineConfig } from '@playwright/test';

import { PLATFORMS } from '../../scripts/phone/bundles';

// The phones are set to UTC, and their `Date` follows this process.
process.env.TZ = 'UTC';

export default defineConfig({
  testDir: 'journeys',
  outputDir: '../../test-results/phone',
  fullyParallel: true,
  forbidOnly: true,
  workers: '100%',
  timeout: 120_000,
  reporter: 'list',
  projects: PLATFORMS.map((name) => ({
    name,
    testIgnore: PLATFORMS.filter((other) => other !== name).map((other) => `*.${other}.spec.ts`),
  })),
});
