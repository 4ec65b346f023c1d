import type { Pdfium } from './instance';

/** Loads a page's characters for the length of `use`. */
export function withTextPage<T>({ calls }: Pdfium, page: number, use: (text: number) => T): T {
  const text = calls.FPDFText_LoadPage(page);
  try {
    return use(text);
  } finally {
    calls.FPDFText_ClosePage(text);
  }
}

/** The codes of a page's characters in PDFium's reading order, without spaces and line breaks. */
export function printedCharacters(pdfium: Pdfium, page: number): Uint32Array {
  const { calls } = pdfium;
  return withTextPage(pdfium, page, (text) =>
    Uint32Array.from({ length: calls.FPDFText_CountChars(text) }, (_, at) =>
      calls.FPDFText_GetUnicode(text, at),
    ).filter((code) => code > 0x20),
  );
}
