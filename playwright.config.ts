import { availableParallelism } from 'node:os';
import { defineConfig } from '@playwright/test';
import { PHONE } from './e2e/support/phone';

export default defineConfig({
  testDir: 'e2e',
  testMatch: '*.spec.ts',
  fullyParallel: true,
  workers: Math.min(6, availableParallelism()),
  timeout: 180_000,
  expect: { timeout: 30_000 },
  forbidOnly: !!process.env.CI,
  reporter: 'list',
  use: {
    ...PHONE,
    // Every frame is drawn in software, so fewer pixels and fewer frames save much of the work.
    deviceScaleFactor: 1,
    contextOptions: { reducedMotion: 'reduce' },
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
  },
});
