import { EngineError } from '../errors';
import type { ByteSource, Host } from '../host';
import { loadPdfium, type Pdfium, withHeap } from './pdfium';

/** PDFium takes a file's length as 32 bits. */
const MAX_FILE_BYTES = 2 ** 32 - 1;
const HEADER_WINDOW_BYTES = 1024;
const PASSWORD_ERROR = 4;
const SECURITY_ERROR = 5;

/** PDFium keeps every stream that it has read until the document closes, so long walks reopen it. */
const REOPEN_AFTER_BYTES = 64 * 2 ** 20;

export interface PdfDocument {
  readonly name: string;
  readonly pdfium: Pdfium;
  readonly pageCount: number;
  /** PDFium's handle. It may change between calls of `withPage`. */
  readonly handle: number;
  /** Loads a page for the length of `use`. No handle taken from the page outlives it. */
  withPage<T>(index: number, use: (page: number) => T): T;
  /** For work that has to wait while it holds a page. */
  loadPage(index: number): LoadedPage;
  close(): void;
}

export interface LoadedPage {
  readonly handle: number;
  close(): void;
}

export async function openDocument(source: ByteSource, host: Host, password = ''): Promise<PdfDocument> {
  if (source.size > MAX_FILE_BYTES) {
    throw new EngineError('too-large', source.name, 'This PDF is over 4 GiB, the largest that can be read');
  }
  const pdfium = await loadPdfium(host);
  const { calls, memory } = pdfium;
  const reader = await source.openSync();

  let bytesRead = 0;
  const readBlock = memory.addFunction((_context, position, buffer, length) => {
    reader.readInto(memory.HEAPU8.subarray(buffer >>> 0, (buffer >>> 0) + length), position >>> 0);
    bytesRead += length;
    return 1;
  }, 'iiiii');
  const fileAccess = calls.malloc(12);
  memory.HEAPU32.set([source.size, readBlock, 0], fileAccess >>> 2);
  const release = (): void => {
    calls.free(fileAccess);
    memory.removeFunction(readBlock);
    reader.close();
  };

  const secret = new TextEncoder().encode(`${password}\0`);
  const load = (): number =>
    withHeap(pdfium, secret.length, (pointer) => {
      memory.HEAPU8.set(secret, pointer);
      const loaded = calls.FPDF_LoadCustomDocument(fileAccess, pointer);
      bytesRead = 0;
      return loaded;
    });

  let handle = load();
  const pageCount = handle === 0 ? 0 : calls.FPDF_GetPageCount(handle);
  if (pageCount === 0) {
    const pdfiumError = handle === 0 ? calls.FPDF_GetLastError() : 0;
    calls.FPDF_CloseDocument(handle);
    release();
    throw await explainFailure(source, pdfiumError, password);
  }

  let pagesInUse = 0;
  const loadPage = (index: number): LoadedPage => {
    if (pagesInUse === 0 && bytesRead > REOPEN_AFTER_BYTES) {
      calls.FPDF_CloseDocument(handle);
      handle = load();
    }
    const page = calls.FPDF_LoadPage(handle, index);
    if (page === 0) throw new EngineError('damaged', source.name, `Page ${index + 1} of this PDF is damaged`);
    pagesInUse++;
    return {
      handle: page,
      close() {
        pagesInUse--;
        calls.FPDF_ClosePage(page);
      },
    };
  };
  return {
    name: source.name,
    pdfium,
    pageCount,
    get handle() {
      return handle;
    },
    loadPage,
    withPage(index, use) {
      const page = loadPage(index);
      try {
        return use(page.handle);
      } finally {
        page.close();
      }
    },
    close() {
      calls.FPDF_CloseDocument(handle);
      release();
    },
  };
}

export async function startsLikePdf(source: ByteSource): Promise<boolean> {
  return String.fromCharCode(...(await source.read(0, HEADER_WINDOW_BYTES))).includes('%PDF-');
}

async function explainFailure(
  source: ByteSource,
  pdfiumError: number,
  password: string,
): Promise<EngineError> {
  if (pdfiumError === PASSWORD_ERROR) {
    return password
      ? new EngineError('wrong-password', source.name, 'The password is wrong')
      : new EngineError('password-required', source.name, 'This PDF is locked with a password');
  }
  if (pdfiumError === SECURITY_ERROR) {
    return new EngineError('damaged', source.name, 'This PDF is locked in a way that cannot be opened here');
  }
  return (await startsLikePdf(source))
    ? new EngineError('damaged', source.name, 'This PDF is damaged')
    : new EngineError('not-pdf', source.name, 'This file is not a PDF');
}
