import type { Request } from '@playwright/test';
import type { App } from './app';

export const API_PATH = /^\/(files|jobs|links)\b/;

/** A list that grows with each API request that the app makes. */
export function recordCalls(app: App) {
  const calls: Request[] = [];
  app.page.on('request', (request) => API_PATH.test(new URL(request.url()).pathname) && calls.push(request));
  return calls;
}
