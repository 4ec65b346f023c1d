import { availableParallelism } from 'node:os';
import { defineConfig } from '@playwright/test';
import { LAUNCH_OPTIONS, PHONE } from './e2e/support/phone';

export default defineConfig({
  testDir: 'e2e',
  testMatch: '*.spec.ts',
  workers: Math.min(3, availableParallelism()),
  timeout: 120_000,
  expect: { timeout: 30_000 },
  forbidOnly: !!process.env.CI,
  // Emulated touches are now and then lost on a busy machine. A test that needs a retry is reported as flaky.
  retries: process.env.CI ? 2 : 0,
  reporter: 'list',
  use: { ...PHONE, launchOptions: LAUNCH_OPTIONS, actionTimeout: 30_000, screenshot: 'only-on-failure' },
});
