import { Worker } from 'node:worker_threads';
import type { PageService } from '#engine/read/page-service';
import { resultOf, type ThreadReply } from '#engine/thread-reply';
import { packageFile } from './package-file';

/** Enough for the reading thread to stay busy while a whole batch of pages is laid out. */
const READ_AHEAD = 32;

export interface PageThreadData {
  path: string;
  name: string;
  password: string | undefined;
}

export type PageCall =
  | { method: 'readPage'; args: Parameters<PageService['readPage']> }
  | { method: 'paint'; args: Parameters<PageService['paint']> };

type PageReply = ThreadReply<unknown>;

/** Calls are sent at once and wait on the thread, since this one may be too busy to pass them on later. */
class PageThread {
  readonly #worker: Worker;
  readonly #waiting = new Map<number, (reply: PageReply) => void>();
  #lastId = 0;
  #failure?: PageReply;

  constructor(file: PageThreadData) {
    this.#worker = new Worker(packageFile('#dist/page-thread.js'), { workerData: file });
    this.#worker.on('message', ([id, reply]: [number, PageReply]) => this.#waiting.get(id)?.(reply));
    this.#worker.on('error', (error) => {
      this.#failure = { error };
      for (const settle of this.#waiting.values()) settle(this.#failure);
    });
  }

  get backlog(): number {
    return this.#waiting.size;
  }

  async ask<Result>(call: PageCall): Promise<Result> {
    const id = ++this.#lastId;
    this.#worker.postMessage([id, call]);
    const reply = this.#failure ?? (await new Promise<PageReply>((settle) => this.#waiting.set(id, settle)));
    this.#waiting.delete(id);
    return resultOf(reply) as Result;
  }

  async close(): Promise<void> {
    await this.#worker.terminate();
  }
}

/**
 * One thread reads pages and another paints pictures, each with its own PDFium, while the caller lays out.
 * The reader paints too when it has less to do.
 */
export async function startPageThreads(file: PageThreadData): Promise<PageService> {
  const reader = new PageThread(file);
  let painter: PageThread | undefined;
  return {
    readAhead: READ_AHEAD,
    readPage: (...args) => reader.ask({ method: 'readPage', args }),
    paint(...args) {
      painter ??= new PageThread(file);
      return (reader.backlog < painter.backlog ? reader : painter).ask({ method: 'paint', args });
    },
    async close() {
      await Promise.all([reader.close(), painter?.close()]);
    },
  };
}
