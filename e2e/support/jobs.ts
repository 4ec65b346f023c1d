import type { Request } from '@playwright/test';
import type { App } from './app';

export const API_PATH = /^\/(files|jobs|links)\b/;

/** Adds a PDF, and leaves the app on Convert with that PDF chosen. */
export async function openConvert(app: App, name: string, pdf: Uint8Array) {
  await app.addPdfs({ [name]: pdf });
  await app.menu(name, 'Convert');
}

/** A list that grows with each API request that the app makes. */
export function recordCalls(app: App) {
  const calls: Request[] = [];
  app.page.on('request', (request) => API_PATH.test(new URL(request.url()).pathname) && calls.push(request));
  return calls;
}

/** In kbit/s, both ways. */
export async function throttle(app: App, speed: number) {
  const devtools = await app.page.context().newCDPSession(app.page);
  const bytes = (speed * 1000) / 8;
  await devtools.send('Network.enable');
  await devtools.send('Network.emulateNetworkConditions', {
    offline: false,
    latency: 100,
    uploadThroughput: bytes,
    downloadThroughput: bytes,
  });
  return devtools;
}
