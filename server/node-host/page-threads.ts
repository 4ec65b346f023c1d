import { EngineError, type EngineErrorCode } from '#engine/errors';
import type { PageService } from '#engine/pdf/page-service';
import { packageFile } from './package-file';

/** Enough for the reading thread to stay busy while a whole batch of pages is laid out. */
const READ_AHEAD = 32;
/** Calls are sent at once and wait on the thread, since this one may be too busy to pass them on later. */
const CALLS_IN_FLIGHT = 256;

export interface PageThreadData {
  path: string;
  name: string;
  password: string | undefined;
}

export type PageCall =
  | { method: 'readPage'; args: Parameters<PageService['readPage']> }
  | { method: 'paint'; args: Parameters<PageService['paint']> };

/** An error's class and code do not survive the way between threads. */
export type PageReply<Result> = { result: Result } | { code: EngineErrorCode; reason: string };

/** One thread reads pages and another paints pictures, each with its own PDFium, while the caller lays out. */
export async function startPageThreads(workerData: PageThreadData): Promise<PageService> {
  const { Piscina } = await import('piscina');
  const start = (minThreads: number) =>
    new Piscina({
      filename: packageFile('#dist/page-thread.js'),
      workerData,
      minThreads,
      maxThreads: 1,
      idleTimeout: Infinity,
      concurrentTasksPerWorker: CALLS_IN_FLIGHT,
      atomics: 'disabled',
    });
  const threads = { readPage: start(1), paint: start(0) };
  async function ask<Result>(call: PageCall): Promise<Result> {
    const reply: PageReply<Result> = await threads[call.method].run(call);
    if ('result' in reply) return reply.result;
    throw new EngineError(reply.code, workerData.name, reply.reason);
  }
  return {
    readAhead: READ_AHEAD,
    readPage: (...args) => ask({ method: 'readPage', args }),
    paint: (...args) => ask({ method: 'paint', args }),
    async close() {
      await Promise.all([threads.readPage.destroy(), threads.paint.destroy()]);
    },
  };
}
