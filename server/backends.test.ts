import { mkdirSync, readFileSync, statSync, utimesSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { FILE_LIFETIME_MS, IDEMPOTENCY_HEADER } from '#contract/http';
import { type ApiClient, apiClient, storedIn } from '#testing/api-client';
import { slowPdf } from '#testing/costly-pdf';
import { unzipOffice } from '#testing/office';
import { type Running, startRedis, startServer, startWorker, type TestServer } from '#testing/server-process';
import { textPdf } from '#testing/text-pdf';
import { scheduleExpiry, startExpiry } from './expiry';
import { openServices } from './services';
import { openDataFolder } from './store/data-folder';

const letter = await textPdf(['The quarterly figures are enclosed.']);
const slow = await slowPdf();
const backdate = (path: string, ms: number) => utimesSync(path, new Date(), new Date(Date.now() - ms));

// Redis comes first, since choosing the embedded backend changes BullMQ's default for this process.
describe.each(['Redis with a separate worker', 'embedded PGlite'])('on %s', (backend) => {
  let redis: Awaited<ReturnType<typeof startRedis>> | undefined;
  let server: TestServer;
  let worker: Running | undefined;
  let api: ApiClient;

  async function start(data?: string) {
    server = await startServer(redis ? ['--redis', redis.url, '--jobs', '0'] : ['--jobs', '2'], data);
    worker = redis && (await startWorker(redis.url, server.data, ['--jobs', '2']));
    api = apiClient(server.url);
  }
  const stop = (signal?: NodeJS.Signals) => Promise.all([server.stop(signal), worker?.stop(signal) ?? 0]);
  async function startSlowJob() {
    const id = await api.startJob(await api.upload(slow));
    await api.until(id, ['processing']);
    return id;
  }

  beforeAll(async () => {
    if (backend.startsWith('Redis')) redis = await startRedis();
    await start();
  });
  afterAll(() => stop('SIGKILL').then(() => redis?.stop()));

  test('a PDF becomes a Word file, which goes when the client has it', async () => {
    const id = await api.startJob(await api.upload(letter));
    const status = await api.until(id);
    expect(status).toMatchObject({ state: 'done', progress: 100, conversion: { pageCount: 1 } });
    const result = await api.download(status.resultUrl!);
    expect(result.length).toBe(status.resultBytes);
    expect(unzipOffice(result).xml('word/document.xml')).toContain('quarterly figures');

    await api.send('DELETE', `/jobs/${id}`);
    await expect(api.download(status.resultUrl!)).rejects.toThrow('404');
    expect((await api.status(id)).resultUrl).toBeUndefined();
  });

  test('a repeated request makes no second job', async () => {
    const fileKey = await api.upload(letter);
    const ask = (attempt: string) => api.startJob(fileKey, undefined, { [IDEMPOTENCY_HEADER]: attempt });
    const before = storedIn(server.data, 'jobs').length;
    const [first, repeat] = await Promise.all([ask('a'), ask('a')]);
    await api.until(first);
    expect([repeat, await ask('a')]).toEqual([first, first]);
    expect(storedIn(server.data, 'jobs')).toHaveLength(before + 1);
  });

  test('slow jobs that fill every place make way for a small one, and cancelling ends them', async () => {
    const ids = [await startSlowJob(), await startSlowJob()];
    expect((await api.run(letter)).state).toBe('done');
    for (const id of ids) await api.until(id, ['processing']);
    for (const id of ids) {
      await api.send('DELETE', `/jobs/${id}`);
      expect((await api.status(id)).state).toBe('cancelled');
    }
    await expect.poll(() => storedIn(server.data, 'work')).toEqual([]);
  });

  test('a job that made way gets the next long job’s place, ahead of newer ones', async () => {
    const [first, displaced] = [await startSlowJob(), await startSlowJob()];
    const fileKey = await api.upload(slow);
    const newer = [];
    while (newer.length < 4) newer.push(await api.startJob(fileKey));
    await api.until(displaced, ['queued']);
    await api.send('DELETE', `/jobs/${first}`);
    await api.until(displaced, ['processing']);
    expect((await api.status(newer.at(-1))).state).toBe('queued');
    for (const id of [displaced, ...newer]) await api.send('DELETE', `/jobs/${id}`);
    await expect.poll(() => storedIn(server.data, 'work')).toEqual([]);
  });

  test('a second server on the same folder is refused', async () => {
    await expect(startServer([], server.data)).rejects.toThrow('Another server is using this data folder');
  });

  test('jobs and uploads outlive kill -9, and the next start sweeps up', async () => {
    const [cancelled, other] = [await startSlowJob(), await startSlowJob()];
    const waiting = await api.startJob(await api.upload(letter));
    const [resumed, abandoned] = [await api.createUpload(letter.length), await api.createUpload(10)];
    await api.append(resumed, 0, letter.subarray(0, 100));
    const expired = await api.upload(letter);
    await stop('SIGKILL');

    backdate(join(server.data, 'uploads', abandoned), FILE_LIFETIME_MS + 1000);
    backdate(join(server.data, 'files', expired), 1000);
    mkdirSync(join(server.data, 'work', 'orphan'));
    backdate(join(server.data, 'work', 'orphan'), 3_600_000);
    await start(server.data);

    for (const id of [cancelled, other]) await api.send('DELETE', `/jobs/${id}`);
    expect((await api.until(waiting)).state).toBe('done');
    expect(await api.offset(resumed)).toBe(100);
    await api.append(resumed, 100, letter.subarray(100));
    expect(await api.download(`/files/${resumed}`)).toEqual(letter);
    expect(storedIn(server.data, 'files')).not.toContain(expired);
    await expect.poll(() => storedIn(server.data, 'uploads', 'work')).toEqual([]);
  });

  test('a graceful stop keeps a running job, and delayed jobs delete what has expired', async () => {
    const [soon, kept] = [await api.upload(letter), await api.upload(letter)];
    const finished = await api.startJob(kept);
    await api.until(finished);
    const running = await startSlowJob();
    expect(await stop()).toEqual([0, 0]);
    expect(storedIn(server.data, 'work')).toEqual([]);
    const keptUntil = statSync(join(server.data, 'files', kept)).mtimeMs;
    expect((keptUntil - Date.now()) / FILE_LIFETIME_MS).toBeCloseTo(1, 2);

    const settings = { data: server.data, redis: redis?.url, jobs: 0, jobMemory: 0, jobTimeout: 0 };
    const services = await openServices(openDataFolder(server.data), settings);
    const stopExpiry = await startExpiry(services);
    expect(await services.jobs.attempt(running)).toMatchObject({ state: 'queued' });
    expect(await services.queues.jobs.getJob(running)).toBeDefined();
    const scheduled = (await services.queues.expiry.getDelayed()).find(({ data }) => data.jobId === finished);
    expect(scheduled!.delay / FILE_LIFETIME_MS).toBeCloseTo(1, 3);

    backdate(join(server.data, 'files', soon), 1);
    const outcome = join(server.data, 'jobs', finished, 'outcome.json');
    writeFileSync(outcome, JSON.stringify({ ...JSON.parse(readFileSync(outcome, 'utf8')), expiresAt: 0 }));
    await scheduleExpiry(services, { fileKeys: [soon, kept], jobId: finished }, 0);
    await expect.poll(() => storedIn(server.data, 'jobs')).not.toContain(finished);
    expect(storedIn(server.data, 'files')).not.toContain(soon);
    expect(storedIn(server.data, 'files')).toContain(kept);
    await stopExpiry();
    await services.close();
  });
});
