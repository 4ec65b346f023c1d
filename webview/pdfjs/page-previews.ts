import type { LentFile } from '#contract/file-access';
import type { CallApp } from '../bridge/app-files';
import type { Size } from './page-geometry';
import type { Service } from './pdf-worker';
import { lentSource, RangedDocument } from './ranged-document';

export interface PdfInput {
  file: LentFile;
  password?: string;
}

/** Long enough for the next row of a page grid to be asked for. */
const KEEP_OPEN_MS = 10_000;

let current: { key: string; document: RangedDocument } | undefined;
let queue: Promise<unknown> = Promise.resolve();
let idleTimer: ReturnType<typeof setTimeout> | undefined;

function closeCurrent(): void {
  current?.document.close();
  current = undefined;
}

/** Runs one job at a time, keeping the last document open. Aborting stops even a page that never ends. */
function withDocument<T>(
  call: CallApp,
  { file, password }: PdfInput,
  signal: AbortSignal | undefined,
  work: (service: Service) => Promise<T>,
): Promise<T & { pageCount: number }> {
  async function run(): Promise<T & { pageCount: number }> {
    signal?.throwIfAborted();
    clearTimeout(idleTimer);
    const key = JSON.stringify([file.handle, password]);
    if (current?.key !== key) {
      closeCurrent();
      current = { key, document: new RangedDocument(lentSource(call, file, password)) };
    }
    const { document } = current;
    signal?.addEventListener('abort', closeCurrent);
    try {
      return { ...(await document.use(work)), pageCount: await document.pageCount() };
    } catch (error) {
      closeCurrent();
      throw error;
    } finally {
      signal?.removeEventListener('abort', closeCurrent);
      idleTimer = setTimeout(closeCurrent, KEEP_OPEN_MS);
    }
  }
  const result = queue.then(run, run);
  queue = result;
  return result;
}

/** A page, counted from 1, as the largest JPEG that fits in `width` by `height` pixels. */
export function renderPageJpeg(
  call: CallApp,
  { page, width, height, ...input }: PdfInput & Size & { page: number },
  signal?: AbortSignal,
): Promise<Size & { bytes: Uint8Array; pageCount: number }> {
  return withDocument(call, input, signal, (service) => service.jpeg(page, { width, height }));
}

/** The unfolded text of up to `count` pages from `firstPage`, counted from 1. No image is read. */
export function readPageTexts(
  call: CallApp,
  { firstPage, count, ...input }: PdfInput & { firstPage: number; count: number },
  signal?: AbortSignal,
): Promise<{ texts: string[]; pageCount: number }> {
  return withDocument(call, input, signal, async (service) => ({
    texts: await service.texts(firstPage, count),
  }));
}
