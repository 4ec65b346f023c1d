import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { setTimeout } from 'node:timers/promises';
import * as v from 'valibot';
import { JobReply, JobStatus, TUS_HEADERS } from '#contract/http';

const CHUNK_TYPE = { 'Content-Type': 'application/offset+octet-stream' };

/** The HTTP API as a client sees it, with no retries. */
export function apiClient(url: string, common: Record<string, string> = {}) {
  const send = (
    method: string,
    path: string,
    headers: Record<string, string> = {},
    body?: string | Uint8Array,
  ) => fetch(url + path, { method, headers: { ...common, ...headers }, body: body as BodyInit });
  const accepted = async (reply: Promise<Response>) => {
    const response = await reply;
    if (!response.ok) throw new Error(`${response.status} ${await response.text()}`);
    return response;
  };

  const api = {
    send,
    post: (path: string, body: object, headers = {}) => send('POST', path, headers, JSON.stringify(body)),
    announce: (size: number, headers = {}) =>
      send('POST', '/files', { ...TUS_HEADERS, 'Upload-Length': String(size), ...headers }),
    createUpload: async (size: number, headers = {}) =>
      (await accepted(api.announce(size, headers))).headers.get('Location')!.split('/').at(-1)!,
    append: (key: string, offset: number, chunk: Uint8Array) =>
      send(
        'PATCH',
        `/files/${key}`,
        { ...TUS_HEADERS, ...CHUNK_TYPE, 'Upload-Offset': String(offset) },
        chunk,
      ),
    offset: async (key: string) =>
      Number((await accepted(send('HEAD', `/files/${key}`, TUS_HEADERS))).headers.get('Upload-Offset')),
    async upload(bytes: Uint8Array) {
      const key = await api.createUpload(bytes.length);
      await accepted(api.append(key, 0, bytes));
      return key;
    },
    async startJob(fileKey: string, order: object = { kind: 'convert', target: 'docx' }, headers = {}) {
      return v.parse(
        JobReply,
        await (await accepted(api.post('/jobs', { ...order, fileKey }, headers))).json(),
      ).jobId;
    },
    status: async (id: string) =>
      v.parse(JobStatus, await (await accepted(send('GET', `/jobs/${id}`))).json()),
    /** Polls until the job is in one of `states`. */
    async until(id: string, states: JobStatus['state'][] = ['done', 'failed', 'cancelled'], everyMs = 25) {
      for (;;) {
        const status = await api.status(id);
        if (states.includes(status.state)) return status;
        await setTimeout(everyMs);
      }
    },
    download: async (address: string) =>
      new Uint8Array(await (await accepted(send('GET', new URL(address, url).pathname))).arrayBuffer()),
    run: async (bytes: Uint8Array, order?: object) =>
      api.until(await api.startJob(await api.upload(bytes), order)),
  };
  return api;
}
export type ApiClient = ReturnType<typeof apiClient>;

/** The names in some parts of a server's data folder. */
export const storedIn = (data: string, ...parts: string[]) =>
  parts.flatMap((part) => readdirSync(join(data, part)));
