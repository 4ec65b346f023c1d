import { readFileSync, writeFileSync } from 'node:fs';
import { link, rename } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { remove, unless } from './disk';
import { randomKey } from './keys';

/** In one step: a record is tiny, and each step of an asynchronous read would wait behind a query of the embedded queue. */
export async function readRecord<T>(path: string): Promise<T | undefined> {
  const text = await unless('ENOENT', (async () => readFileSync(path, 'utf8'))());
  return text ? JSON.parse(text) : undefined;
}

async function publishRecord(path: string, record: object, publish: typeof rename): Promise<void> {
  const draft = join(dirname(path), `${randomKey()}.draft`);
  try {
    // On Node 26 the asynchronous call fails with no stack, which leaves a crash report empty.
    writeFileSync(draft, JSON.stringify(record));
    await publish(draft, path);
  } finally {
    await remove(draft);
  }
}

/** Readers see the old record or the new one, never a part. */
export const replaceRecord = (path: string, record: object): Promise<void> =>
  publishRecord(path, record, rename);

/** Of several processes that race to write a record, the first wins. */
export const createRecord = (path: string, record: object): Promise<void> =>
  unless('EEXIST', publishRecord(path, record, link));
