import { defineConfig } from '@playwright/test';
import { originOf } from './dev/stack/addresses';
import { chromiumOptions, PHONE_SIZE } from './dev/stack/browser';
import { stack } from './test/browser/support/stack';

export default defineConfig({
  testDir: 'test/browser',
  outputDir: '.cache/browser-results',
  globalSetup: './test/browser/support/globalSetup.ts',
  forbidOnly: true,
  fullyParallel: true,
  workers: 2,
  reporter: 'list',
  timeout: 180_000,
  expect: { timeout: 30_000 },
  use: {
    baseURL: originOf(stack, 'app'),
    viewport: PHONE_SIZE,
    launchOptions: chromiumOptions(),
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
  },
});
