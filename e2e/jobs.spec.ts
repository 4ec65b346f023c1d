import { setTimeout } from 'node:timers/promises';
import { delay, getResponse, HttpResponse, http, type RequestHandler } from 'msw';
import { storedIn } from '#testing/api-client';
import { heavyPdf, slowPdf } from '#testing/costly-pdf';
import { unzipOffice } from '#testing/office';
import { textPdf } from '#testing/text-pdf';
import type { App } from './support/app';
import { API_PATH, openConvert, recordCalls, throttle } from './support/jobs';
import { expect, test } from './support/test';

/** msw answers the requests that it has a handler for, and the real server the rest. */
function mock(app: App, ...handlers: RequestHandler[]) {
  return app.page.route(
    ({ pathname }) => API_PATH.test(pathname),
    async (route) => {
      const sent = route.request();
      const body = sent.postDataBuffer() as BodyInit | null;
      const reply = await getResponse(
        handlers,
        new Request(sent.url(), { method: sent.method(), headers: sent.headers(), body }),
      );
      if (!reply) await route.fallback();
      else if (reply.type === 'error') await route.abort();
      else await route.fulfill({ status: reply.status, body: await reply.text() });
    },
  );
}

/** Runs the page's clock about ten times as fast until `text` shows. */
async function hurryUntil(app: App, text: string) {
  while (!(await app.text(text).isVisible())) {
    await app.page.clock.runFor(500);
    await setTimeout(50);
  }
}

const letter = () => textPdf(['The figures are enclosed.']);

test('a reply slower than 15 s is retried after 2, 4 and 8 s, and then the job fails', async ({ app }) => {
  await app.page.clock.install();
  await app.open();
  await openConvert(app, 'Letter.pdf', await letter());
  await app.page.evaluate(() => {
    const [realFetch, times] = [fetch, [] as number[]];
    const timed: typeof fetch = (url, init) => {
      if (String(url).endsWith('/jobs')) times.push(Date.now());
      return realFetch(url, init);
    };
    Object.assign(window, { fetch: timed, times });
  });
  await mock(
    app,
    http.post('*/jobs', () => delay('infinite')),
  );
  const asked = app.page.waitForRequest('**/jobs');
  await app.tap('Upload and convert');
  await asked;
  await hurryUntil(app, 'Server unreachable, retry');

  const times = await app.page.evaluate<number[]>('times');
  expect(times.slice(1).map((time, index) => Math.round((time - times[index]!) / 1000))).toEqual([
    17, 19, 23,
  ]);
});

test('a request whose reply was lost makes no second job', async ({ app, server }) => {
  await openConvert(app, 'Letter.pdf', await letter());
  const before = storedIn(server.data, 'jobs').length;
  const arriveUnanswered = async ({ request }: { request: Request }) =>
    fetch(request).then(HttpResponse.error);
  await mock(app, http.post('*/jobs', arriveUnanswered, { once: true }));
  await app.tap('Upload and convert');
  await expect(app.text('Your Word file is ready')).toBeVisible();
  expect(storedIn(server.data, 'jobs')).toHaveLength(before + 1);
});

test('a 4xx shows the server’s message and is not retried', async ({ app }) => {
  await openConvert(app, 'Letter.pdf', await letter());
  const refusal = { error: 'This server takes files of up to 100 B', code: 'too-large' };
  await mock(
    app,
    http.post('*/files', () => HttpResponse.json(refusal, { status: 413 })),
  );
  const calls = recordCalls(app);
  await app.tap('Upload and convert');
  await expect(app.text(refusal.error)).toBeVisible();
  expect(calls).toHaveLength(1);
});

test('a retry is a fresh job that continues the upload', async ({ app }) => {
  await app.page.clock.install();
  await app.open();
  await openConvert(app, 'Heavy.pdf', await heavyPdf(600_000));
  const cutAfterFirstChunk = ({ request }: { request: Request }) =>
    request.headers.get('Upload-Offset') === '0' ? undefined : HttpResponse.error();
  await mock(app, http.patch('*/files/:key', cutAfterFirstChunk));
  const cut = app.page.waitForEvent('requestfailed');
  await app.tap('Upload and convert');
  await cut;
  await hurryUntil(app, 'Server unreachable, retry');

  await app.page.unrouteAll();
  const calls = recordCalls(app);
  await app.tap('Back');
  await app.tab('Jobs');
  await app.tap('Retry');
  await expect(app.page.getByRole('listitem')).toHaveText([/Done/, /Failed.*Server unreachable, retry/]);
  expect(calls.slice(0, 2).map((call) => [call.method(), call.headers()['upload-offset']])).toEqual([
    ['HEAD', undefined],
    ['PATCH', '65536'],
  ]);
  await app.tap('Clear finished');
  await expect(app.text('No jobs yet')).toBeVisible();
});

test('a job carries on after a restart in each state', async ({ app }) => {
  await openConvert(app, 'Heavy.pdf', await heavyPdf(600_000));
  const calls = recordCalls(app);
  const stalled = new Set<string>();
  const stallOnce = (state: string) =>
    stalled.has(state) ? undefined : stalled.add(state) && delay('infinite');
  await mock(
    app,
    http.patch('*/files/:key', ({ request }) =>
      request.headers.get('Upload-Offset') === '0' ? undefined : stallOnce('upload'),
    ),
    http.get('*/jobs/:id', () => stallOnce('status')),
    http.get('*/files/:key', () => stallOnce('download')),
  );
  await app.tap('Upload and convert');
  for (const state of ['upload', 'status', 'download']) {
    await expect.poll(() => stalled.has(state)).toBe(true);
    await app.page.reload();
  }
  const { bytes } = await app.received(() => app.tap('Open'));
  expect(unzipOffice(bytes).xml('word/document.xml')).toContain('A heavy file');
  expect(calls.filter((call) => call.method() === 'POST')).toHaveLength(2);
});

test('cancelling stops the job on the server and takes back the upload', async ({ app, server }) => {
  const before = storedIn(server.data, 'files');
  await openConvert(app, 'Slow.pdf', await slowPdf());
  await app.tap('Upload and convert');
  await expect(app.control('progressbar', 'Processing')).toBeVisible();
  await app.tap('Back');
  await app.tab('Jobs');
  await app.tap('Cancel');
  await expect(app.text(/^Cancelled · To Word/)).toBeVisible();
  await expect.poll(() => storedIn(server.data, 'files', 'work')).toEqual(before);
});

test('neither a 200 kbit/s link nor a minute frozen fails a job', async ({ app }) => {
  test.slow();
  // Over 15 s of upload, so it would time out if it went in one piece.
  await openConvert(app, 'Heavy.pdf', await heavyPdf(420_000));
  const devtools = await throttle(app, 200);
  await devtools.send('Debugger.enable');
  const calls = recordCalls(app);
  await app.tap('Upload and convert');
  await expect.poll(() => calls.length).toBeGreaterThan(2);

  await devtools.send('Debugger.pause');
  await setTimeout(60_000);
  const callsWhileFrozen = calls.length;
  await devtools.send('Debugger.disable');
  await expect(app.text('Your Word file is ready')).toBeVisible({ timeout: 60_000 });
  expect(callsWhileFrozen).toBeLessThan(5);
  expect(calls.filter((call) => call.method() === 'HEAD')).toEqual([]);
});
