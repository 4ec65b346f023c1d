import type { Task } from '../host';
import { pace } from '../pace';
import type { PdfDocument } from './open-document';
import type { PageContent } from './page-content';
import { readPage } from './read-page';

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
  for (let index = 0; index < document.pageCount; index++) {
    await pace(task);
    yield readPage(document, index, options);
    task.progress((index + 1) / document.pageCount);
  }
}
