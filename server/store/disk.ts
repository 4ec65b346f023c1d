import type { Stats } from 'node:fs';
import { rm, stat } from 'node:fs/promises';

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
