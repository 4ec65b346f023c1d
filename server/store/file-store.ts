import { rename, utimes } from 'node:fs/promises';
import { join } from 'node:path';
import { FILE_LIFETIME_MS, LINK_LIFETIME_MS } from '#contract/http';
import type { DataFolder } from './data-folder';
import { remove, statIfPresent, unless } from './disk';
import { derivedKey } from './keys';
import { createRecord, readRecord } from './records';

export interface StoredFile {
  path: string;
  size: number;
  expiresAt: number;
}

export interface Link {
  fileKey: string;
  name: string;
  expiresAt: number;
}

const setExpiry = (path: string, expiresAt: number): Promise<void> =>
  utimes(path, new Date(), new Date(expiresAt));

/**
 * Finished uploads, results, and the links to them. A file's modification time holds its expiry, so
 * there is no second record for a crash to separate from it.
 */
export class FileStore {
  constructor(private readonly folder: DataFolder) {}

  /** An expired file is absent, swept or not. */
  async find(key: string): Promise<StoredFile | undefined> {
    const path = join(this.folder.files, key);
    const stats = await statIfPresent(path);
    if (!stats || stats.mtimeMs <= Date.now()) return undefined;
    return { path, size: stats.size, expiresAt: Math.round(stats.mtimeMs) };
  }

  /** Moves a complete file into the store. */
  async adopt(path: string, key: string): Promise<void> {
    await setExpiry(path, Date.now() + FILE_LIFETIME_MS);
    await rename(path, join(this.folder.files, key));
  }

  /** Never shortens a life, and never brings a file back. */
  async keepUntil(key: string, expiresAt: number): Promise<void> {
    const file = await this.find(key);
    if (file && file.expiresAt < expiresAt) await unless('ENOENT', setExpiry(file.path, expiresAt));
  }

  /** Revokes the file's link too. */
  async delete(key: string): Promise<void> {
    await remove(join(this.folder.files, key));
    await remove(join(this.folder.links, derivedKey('link', key)));
  }

  /** A file has one link; asking again returns it with its first expiry. */
  async share(fileKey: string, name: string): Promise<string> {
    const token = derivedKey('link', fileKey);
    const path = join(this.folder.links, token);
    const link: Link = (await readRecord(path)) ?? {
      fileKey,
      name,
      expiresAt: Date.now() + LINK_LIFETIME_MS,
    };
    await this.keepUntil(fileKey, link.expiresAt);
    await createRecord(path, link);
    return token;
  }

  async findLink(token: string): Promise<(Link & { file: StoredFile }) | undefined> {
    const link = await readRecord<Link>(join(this.folder.links, token));
    const file = link && link.expiresAt > Date.now() && (await this.find(link.fileKey));
    return file ? { ...link, file } : undefined;
  }
}
