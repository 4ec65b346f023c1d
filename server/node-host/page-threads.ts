import { Worker } from 'node:worker_threads';
import type { PageService } from '#engine/read/page-service';
import { resultOf, type ThreadReply } from '#engine/thread-reply';
import { packageFile } from './package-file';

/** Enough for the threads to stay busy while a whole batch of pages is laid out. */
const READ_AHEAD = 32;
/** Neighbouring pages share fonts, which a thread then loads once. */
const PAGES_IN_A_RUN = 8;
/** About how long each call takes. */
const COSTS = { readPage: 1, paint: 4 };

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
  /** The cost of the calls that are not yet answered. */
  backlog = 0;
  #failure?: PageReply;

  constructor(file: PageThreadData) {
    this.#worker = new Worker(packageFile('#dist/page-thread.js'), { workerData: file });
    this.#worker.on('message', ([id, reply]: [number, PageReply]) => this.#waiting.get(id)?.(reply));
    this.#worker.on('error', (error) => {
      this.#failure = { error };
      for (const settle of this.#waiting.values()) settle(this.#failure);
    });
  }

  async ask<Result>(call: PageCall): Promise<Result> {
    const id = ++this.#lastId;
    this.backlog += COSTS[call.method];
    this.#worker.postMessage([id, call]);
    const reply = this.#failure ?? (await new Promise<PageReply>((settle) => this.#waiting.set(id, settle)));
    this.#waiting.delete(id);
    this.backlog -= COSTS[call.method];
    return resultOf(reply) as Result;
  }

  async close(): Promise<void> {
    await this.#worker.terminate();
  }
}

/** Two threads, each with its own PDFium, read pages and paint pictures while the caller lays out. */
export async function startPageThreads(file: PageThreadData): Promise<PageService> {
  const [first, second] = [new PageThread(file), new PageThread(file)];
  const lessBusy = (): PageThread => (second.backlog < first.backlog ? second : first);
  let reader = first;
  return {
    readAhead: READ_AHEAD,
    readPage(index, options) {
      if (index % PAGES_IN_A_RUN === 0) reader = lessBusy();
      return reader.ask({ method: 'readPage', args: [index, options] });
    },
    paint: (...args) => lessBusy().ask({ method: 'paint', args }),
    async close() {
      await Promise.all([first.close(), second.close()]);
    },
  };
}
