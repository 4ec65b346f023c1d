import type { Raster, Task } from '../host';
import type { PdfDocument } from '../pdf/open-document';
import { pageSize, renderPage } from '../pdf/render-page';
import { toGrey } from '../raster';
import type { OcrLanguage, OcrPage } from './ocr-page';

const OCR_DPI = 300;
/** An A4 page at 300 DPI is 8.7 million pixels; larger sheets are drawn coarser to fit in a phone's memory. */
const MAX_PIXELS = 12e6;
const MAX_EDGE = 16_000;

/** A page as it is shown, in grey, at the resolution that OCR reads best. */
export function renderForOcr(document: PdfDocument, index: number): { raster: Raster; dpi: number } {
  const { width, height } = pageSize(document, index);
  const longSide = Math.max(width, height);
  const scale = Math.min(OCR_DPI / 72, Math.sqrt(MAX_PIXELS / (width * height)), MAX_EDGE / longSide);
  return { raster: toGrey(renderPage(document, index, longSide * scale)), dpi: scale * 72 };
}

/** Reads a page whichever way up its text lies. */
export function readPdfPage(
  document: PdfDocument,
  index: number,
  task: Task,
  language?: OcrLanguage,
): Promise<OcrPage> {
  return task.host.ocr.read({ ...renderForOcr(document, index), findTurn: true, language }, task.signal);
}
