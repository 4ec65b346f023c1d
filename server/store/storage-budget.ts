import { readdir, statfs } from 'node:fs/promises';
import { join } from 'node:path';
import type { ServerSettings } from '../settings';
import type { DataFolder } from './data-folder';
import { statIfPresent } from './disk';

/** An upload that has been silent for this long gives up its claim, or a few empty ones could fill the server. */
const CLAIM_MS = 2 * 60_000;

async function bytesIn(folder: string): Promise<number> {
  const sizes = await Promise.all((await readdir(folder)).map((name) => statIfPresent(join(folder, name))));
  return sizes.reduce((sum, stats) => sum + (stats?.size ?? 0), 0);
}

/** Keeps uploads within the disk and the operator's quota, counting what those under way have yet to send. */
export class StorageBudget {
  readonly #claims = new Map<string, { bytes: number; until: number }>();

  constructor(
    private readonly folder: DataFolder,
    private readonly settings: Pick<ServerSettings, 'maxStorage' | 'minFreeDisk'>,
  ) {}

  /** Whether there is room for the `bytes` that an upload still needs. */
  async claim(key: string, bytes: number): Promise<boolean> {
    const isAdmitted = (this.#claims.get(key)?.until ?? 0) > Date.now();
    const room = isAdmitted ? await this.#freeDisk() : await this.#room();
    let claimedByOthers = 0;
    for (const [other, claim] of this.#claims) {
      if (other === key || claim.until <= Date.now()) this.#claims.delete(other);
      else claimedByOthers += claim.bytes;
    }
    if (bytes + (isAdmitted ? 0 : claimedByOthers) > room) return false;
    this.#claims.set(key, { bytes, until: Date.now() + CLAIM_MS });
    return true;
  }

  release(key: string): void {
    this.#claims.delete(key);
  }

  async #freeDisk(): Promise<number> {
    const { bavail, bsize } = await statfs(this.folder.root);
    return bavail * bsize - this.settings.minFreeDisk;
  }

  async #room(): Promise<number> {
    const { maxStorage } = this.settings;
    const free = await this.#freeDisk();
    if (maxStorage === undefined) return free;
    return Math.min(
      free,
      maxStorage - (await bytesIn(this.folder.uploads)) - (await bytesIn(this.folder.files)),
    );
  }
}
