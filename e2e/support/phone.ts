import { join } from 'node:path';
import { type BrowserContextOptions, chromium } from '@playwright/test';
import { CHROMIUM_NAMES, findProgram } from '#testing/find-program';
import { scratchFolder } from '#testing/scratch';

export const CHROMIUM_ARGS = ['--disable-gpu', '--disable-quic', '--disable-sync'];

export const PHONE = {
  viewport: { width: 390, height: 844 },
  deviceScaleFactor: 2,
  hasTouch: true,
  isMobile: true,
  locale: 'en-GB',
  serviceWorkers: 'block',
} satisfies BrowserContextOptions;

/** The whole of Chromium, with a profile on disk, since a private window keeps the app's files in memory. */
export async function launchPhone({
  args = [],
  profile = join(scratchFolder(), 'profile'),
  ...options
}: BrowserContextOptions & { args?: string[]; profile?: string } = {}) {
  const context = await chromium.launchPersistentContext(profile, {
    executablePath: findProgram(...CHROMIUM_NAMES),
    // Emulation alone would leave sandboxed frames, which run in a process of their own, at one pixel a point.
    args: [...CHROMIUM_ARGS, '--force-device-scale-factor=2', ...args],
    ...PHONE,
    ...options,
  });
  return { context, profile, page: context.pages()[0]! };
}
