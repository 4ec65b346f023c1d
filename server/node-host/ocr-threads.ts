import { availableParallelism } from 'node:os';
import type { Piscina } from 'piscina';
import type { OcrRunner } from '#engine/ocr/ocr-page';
import { packageFile } from './package-file';

/** Each thread holds about 150 MB while it reads a page. */
const MAX_THREADS = 8;
const IDLE_MS = 5000;

const concurrency = Math.min(availableParallelism(), MAX_THREADS);
let pool: Promise<Piscina> | undefined;

async function startPool(): Promise<Piscina> {
  const { Piscina } = await import('piscina');
  const filename = packageFile('#dist/ocr-thread.js');
  return new Piscina({ filename, minThreads: 0, maxThreads: concurrency, idleTimeout: IDLE_MS });
}

export const ocrThreads: OcrRunner = {
  concurrency,
  async read(request, signal) {
    pool ??= startPool();
    return (await pool).run(request, { signal });
  },
};
