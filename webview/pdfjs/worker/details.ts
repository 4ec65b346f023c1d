import { PDFDateString, type PDFDocumentProxy } from 'pdfjs-dist/legacy/build/pdf.mjs';
import type { DocumentDetails } from '#contract/viewer';

export async function readDetails(pdf: PDFDocumentProxy): Promise<DocumentDetails> {
  const info = (await pdf.getMetadata()).info as Record<string, unknown>;
  const text = (key: string): string | undefined =>
    (typeof info[key] === 'string' && info[key].trim()) || undefined;
  const { width, height } = (await pdf.getPage(1)).getViewport({ scale: 1 });
  return {
    title: text('Title'),
    author: text('Author'),
    subject: text('Subject'),
    creator: text('Creator'),
    producer: text('Producer'),
    version: text('PDFFormatVersion'),
    createdAt: PDFDateString.toDateObject(text('CreationDate') ?? '')?.getTime(),
    encrypted: text('EncryptFilterName') !== undefined,
    pageSize: { width, height },
  };
}
