import type { PDFPageProxy } from 'pdfjs-dist/legacy/build/pdf.mjs';
import type { TextItem, TextStyle } from 'pdfjs-dist/types/src/display/api';

export interface PageText {
  items: TextItem[];
  styles: Record<string, TextStyle>;
}

export async function readPageText(page: PDFPageProxy): Promise<PageText> {
  return (await page.getTextContent()) as PageText;
}

export function itemText({ str, hasEOL }: TextItem): string {
  return hasEOL ? `${str}\n` : str;
}

export function plainText({ items }: PageText): string {
  return items.map(itemText).join('');
}
