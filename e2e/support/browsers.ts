import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { type Browser as Chromium, expect, type Page } from '@playwright/test';
import { scratchFolder } from '#testing/scratch';
import { freePort } from '#testing/server-process';

/** The little that the pages' tests need of a browser. Scripts run inside the loaded page's first frame. */
export interface Browser {
  load(url: string): Promise<void>;
  stop(): Promise<void>;
  run<Argument, Result>(
    script: (argument: Argument) => Result,
    argument?: Argument,
  ): Promise<Awaited<Result>>;
}

export function chromiumBrowser(page: Page): Browser {
  return {
    load: async (url) => void (await page.goto(url)),
    stop: () => page.close(),
    run: (script, argument) => page.frames()[1]!.evaluate(`(${script})(${JSON.stringify(argument)})`),
  };
}

/** WebKitGTK through its WebDriver, the nearest thing to iOS that runs on Linux. */
async function startWebKit(): Promise<Browser> {
  const port = await freePort();
  const driver = spawn('xvfb-run', ['-a', 'WebKitWebDriver', `--port=${port}`], {
    stdio: 'ignore',
    detached: true,
    // xvfb-run leaves its temporary folder behind when it is stopped.
    env: { ...process.env, TMPDIR: scratchFolder() },
  });
  await once(driver, 'spawn');

  async function command(path: string, body?: object, method = body ? 'POST' : 'GET') {
    const response = await fetch(`http://127.0.0.1:${port}${path}`, { method, body: JSON.stringify(body) });
    const { value } = await response.json();
    if (!response.ok) throw new Error(`WebKit: ${value.error}: ${value.message}`);
    return value;
  }

  await expect(() => command('/status')).toPass({ timeout: 30_000 });
  const session = `/session/${(await command('/session', { capabilities: { alwaysMatch: { timeouts: { script: null } } } })).sessionId}`;
  return {
    async load(url) {
      await command(`${session}/url`, { url });
      await command(`${session}/frame`, { id: 0 });
    },
    run: (script, argument) =>
      command(`${session}/execute/sync`, {
        script: `return (${script})(${JSON.stringify(argument)})`,
        args: [],
      }),
    async stop() {
      await command(session, undefined, 'DELETE').finally(() => process.kill(-driver.pid!));
    },
  };
}

export const ENGINES: Record<string, (chromium: Chromium) => Promise<Browser>> = {
  Chromium: async (chromium) => chromiumBrowser(await chromium.newPage({ deviceScaleFactor: 2 })),
  WebKit: startWebKit,
};
