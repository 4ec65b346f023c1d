import type { Task } from '../host';
import { commonest } from '../layout/statistics';
import { pace } from '../pace';
import type { PdfDocument } from './open-document';
import type { PageContent } from './page-content';
import { readPage } from './read-page';
import { type PageSize, pageSize } from './render-page';

const SIZE_SAMPLES = 25;

export function usualPageSize(document: PdfDocument): PageSize {
  const count = Math.min(document.pageCount, SIZE_SAMPLES);
  const sizes = Array.from({ length: count }, (_, index) => pageSize(document, index));
  const shapeOf = ({ width, height }: PageSize): string => (width / height).toFixed(2);
  const usual = commonest(sizes, shapeOf);
  return sizes.find((size) => shapeOf(size) === usual)!;
}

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
