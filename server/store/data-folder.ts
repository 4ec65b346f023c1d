import { closeSync, existsSync, mkdirSync, openSync, readdirSync, realpathSync } from 'node:fs';
import { join } from 'node:path';
import { tryLock } from 'fs-native-extensions';

const PARTS = ['uploads', 'files', 'links', 'jobs', 'work', 'queue'] as const;
const LOCK_FILE = 'server.lock';

/** The one record of every file, link and job. The queue only says what to do next, and can be rebuilt. */
export type DataFolder = Record<(typeof PARTS)[number] | 'root', string>;

export const isServersFolder = (root: string): boolean => existsSync(join(root, LOCK_FILE));

/** The sweep deletes whatever it does not know, so only a folder that a server has used may hold anything. */
function assertNothingToLose(root: string): void {
  const filled = PARTS.map((part) => join(root, part)).find(
    (path) => existsSync(path) && readdirSync(path).length > 0,
  );
  if (filled && !isServersFolder(root)) {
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
