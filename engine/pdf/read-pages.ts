import type { Task } from '../host';
import type { PdfDocument } from './open-document';
import type { PageContent } from './page-content';
import { readPage } from './read-page';

/** How long reading may keep the thread from hearing that it has been cancelled. */
const MAX_BUSY_MS = 100;

export interface ReadingOptions {
  /** Turns a page whose text is mostly sideways. */
  upright: boolean;
  timeBudgetSeconds?: number;
}

export async function* readPages(
  document: PdfDocument,
  options: ReadingOptions,
  task: Task,
): AsyncGenerator<PageContent> {
  let lastPause = performance.now();
  for (let index = 0; index < document.pageCount; index++) {
    if (performance.now() - lastPause > MAX_BUSY_MS) {
      await new Promise((resolve) => setTimeout(resolve));
      lastPause = performance.now();
    }
    task.signal.throwIfAborted();
    yield readPage(document, index, options);
    task.progress((index + 1) / document.pageCount);
  }
}
