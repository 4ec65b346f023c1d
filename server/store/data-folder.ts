import {
  closeSync,
  existsSync,
  mkdirSync,
  openSync,
  readdirSync,
  readFileSync,
  realpathSync,
  type Stats,
} from 'node:fs';
import { link, rename, rm, stat, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { tryLock } from 'fs-native-extensions';
import { randomKey } from './keys';

const PARTS = ['uploads', 'files', 'links', 'jobs', 'work', 'queue'] as const;
const LOCK_FILE = 'server.lock';

/** The one record of every file, link and job. The queue only says what to do next, and can be rebuilt. */
export type DataFolder = Record<(typeof PARTS)[number] | 'root', string>;

/** The sweep deletes whatever it does not know, so only a folder that a server has used may hold anything. */
function assertNothingToLose(root: string): void {
  const filled = PARTS.map((part) => join(root, part)).find(
    (path) => existsSync(path) && readdirSync(path).length > 0,
  );
  if (filled && !existsSync(join(root, LOCK_FILE))) {
    throw new Error(`${filled}: The server would delete what is in this folder; give --data a new one`);
  }
}

export function openDataFolder(path: string): DataFolder {
  assertNothingToLose(path);
  for (const part of PARTS) mkdirSync(join(path, part), { recursive: true, mode: 0o700 });
  const root = realpathSync(path);
  return { root, ...Object.fromEntries(PARTS.map((part) => [part, join(root, part)])) } as DataFolder;
}

/** The system drops this lock when the process dies, so a restart after a crash never waits for it. */
export function lockDataFolder({ root }: DataFolder): () => void {
  const descriptor = openSync(join(root, LOCK_FILE), 'a+');
  if (tryLock(descriptor)) return () => closeSync(descriptor);
  closeSync(descriptor);
  throw new Error(`${root}: Another server is using this data folder`);
}

/** Resolves to `undefined` where the operation fails with the given system error. */
export async function unless<T>(code: 'ENOENT' | 'EEXIST', operation: Promise<T>): Promise<T | undefined> {
  try {
    return await operation;
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code === code) return undefined;
    throw error;
  }
}

export const statIfPresent = (path: string): Promise<Stats | undefined> => unless('ENOENT', stat(path));

export const remove = (path: string): Promise<void> => rm(path, { recursive: true, force: true });

/** In one step: a record is tiny, and each step of an asynchronous read would wait behind a query of the embedded queue. */
export async function readRecord<T>(path: string): Promise<T | undefined> {
  const text = await unless('ENOENT', (async () => readFileSync(path, 'utf8'))());
  return text ? JSON.parse(text) : undefined;
}

async function publishRecord(path: string, record: object, publish: typeof rename): Promise<void> {
  const draft = join(dirname(path), `${randomKey()}.draft`);
  try {
    await writeFile(draft, JSON.stringify(record));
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
