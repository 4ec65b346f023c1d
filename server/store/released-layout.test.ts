import { mkdirSync, utimesSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { apiClient } from '#testing/api-client';
import { scratchFolder } from '#testing/scratch';
import { startRedis, startServer } from '#testing/server-process';
import { textPdf } from '#testing/text-pdf';

// Names and records as version 0.1.0 wrote them. If this fails, migrate the folder; do not edit these.
const INPUT = 'ef90887fac0f02dac8ad9027338a6239';
const DONE_JOB = '6d977e2044d4c05b36e20ebb98478a6e';
const RESULT = '3c4e88ba94ab555f6060c66d8dfa509a';
const INTERRUPTED_JOB = '87a0aa0d606cb17dfcce4b0bd36f56dc';
const WORKSPACE = '1d9283e0a75870012772398fe597e872';
const SHARED = '317588ad845f81355ba61a4454416a2e';
const LINK = '29ae78f116e9aacb7d9ce7078d9a1adb';
const UPLOAD = '2789dc37dff96d586111f278e2d52819';

async function releasedFolder(expiresAt: number) {
  const order = `{"kind":"convert","target":"docx","fileKey":"${INPUT}"}`;
  const attempt = `{"state":"processing","progress":0,"workspace":"${WORKSPACE}"}`;
  const contents = {
    'server.lock': '',
    [`files/${INPUT}`]: await textPdf(['The quarterly figures are enclosed.']),
    [`files/${RESULT}`]: 'result',
    [`files/${SHARED}`]: 'shared',
    [`links/${LINK}`]: `{"fileKey":"${SHARED}","name":"a.pdf","expiresAt":${expiresAt}}`,
    [`jobs/${DONE_JOB}/order.json`]: order,
    [`jobs/${DONE_JOB}/outcome.json`]: `{"state":"done","conversion":{"pageCount":1,"ocrPages":[],"doubtfulPages":[],"notices":[]},"resultBytes":6,"expiresAt":${expiresAt}}`,
    [`jobs/${INTERRUPTED_JOB}/order.json`]: order,
    [`jobs/${INTERRUPTED_JOB}/attempt.json`]: attempt,
    [`work/${WORKSPACE}/input.pdf`]: '',
    [`uploads/${UPLOAD}`]: 'half',
    [`uploads/${UPLOAD}.json`]: `{"id":"${UPLOAD}","size":7,"offset":0,"creation_date":"2027-01-06T10:15:16.670Z"}`,
  };
  const data = scratchFolder();
  for (const [name, content] of Object.entries(contents)) {
    const path = join(data, name);
    mkdirSync(dirname(path), { recursive: true });
    writeFileSync(path, content);
    if (name.startsWith('files/')) utimesSync(path, new Date(), new Date(expiresAt));
  }
  return data;
}

test('a data folder of version 0.1.0 keeps its uploads, jobs, results and links', async () => {
  const expiresAt = Date.now() + 3_600_000;
  const redis = await startRedis();
  const server = await startServer(['--redis', redis.url], await releasedFolder(expiresAt));
  onTestFinished(async () => void (await server.stop().then(() => redis.stop())));
  const api = apiClient(server.url);
  const textAt = async (address: string) => Buffer.from(await api.download(address)).toString();

  const done = await api.status(DONE_JOB);
  expect(done).toMatchObject({ state: 'done', conversion: { pageCount: 1 } });
  expect(await textAt(done.resultUrl!)).toBe('result');
  expect((await api.until(INTERRUPTED_JOB)).state).toBe('done');

  expect(await textAt(`/s/${LINK}/download`)).toBe('shared');
  const again = await api.post('/links', { fileKey: SHARED, name: 'a.pdf' });
  expect(await again.json()).toEqual({ url: `${server.url}/s/${LINK}`, expiresAt });

  await api.append(UPLOAD, await api.offset(UPLOAD), Buffer.from('way'));
  expect(await textAt(`/files/${UPLOAD}`)).toBe('halfway');
});
