import { defineConfig } from '@playwright/test';
import { findProgram } from './scripts/support/find-program';

const chromium = process.env.CHROMIUM_PATH ?? findProgram(['chromium', 'chromium-browser']);

export default defineConfig({
  testDir: 'e2e',
  testMatch: '*.spec.ts',
  forbidOnly: Boolean(process.env.CI),
  // A test that passes only the second time is still listed, as flaky.
  retries: process.env.CI ? 1 : 0,
  reporter: 'list',
  timeout: 180_000,
  expect: { timeout: 30_000 },
  use: {
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    actionTimeout: 30_000,
    navigationTimeout: 60_000,
    screenshot: 'only-on-failure',
    // Without a Chromium, use the installed Google Chrome.
    ...(chromium ? { launchOptions: { executablePath: chromium } } : { channel: 'chrome' }),
  },
});
