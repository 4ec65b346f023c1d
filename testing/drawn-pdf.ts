import { type PDFContext, PDFDocument } from '@cantoo/pdf-lib';

type Entries = NonNullable<Parameters<PDFContext['stream']>[1]>;

const FONTS = { F: 'Helvetica', B: 'Helvetica-Bold', I: 'Times-Italic', M: 'Courier' };

export interface Drawing {
  size?: [width: number, height: number];
  /** More resources by category, entries for every page, and entries for the catalog. */
  extras?(context: PDFContext): { resources?: Record<string, Entries>; page?: Entries; catalog?: Entries };
}

/** A page for each content stream. The fonts are /F (regular), /B (bold), /I (italic) and /M (monospace). */
export async function drawnPdf(contents: string[], { size = [595, 842], extras }: Drawing = {}) {
  const document = await PDFDocument.create();
  const { context } = document;
  const { resources = {}, page = {}, catalog = {} } = extras?.(context) ?? {};
  const fonts = Object.entries(FONTS).map(([name, BaseFont]) => [
    name,
    context.register(context.obj({ Type: 'Font', Subtype: 'Type1', BaseFont, Encoding: 'WinAnsiEncoding' })),
  ]);
  const Resources = context.register(
    context.obj({ ...resources, Font: { ...Object.fromEntries(fonts), ...resources.Font } }),
  );
  for (const content of contents) {
    const { node } = document.addPage(size);
    const Contents = context.register(context.flateStream(content));
    for (const [key, value] of context.obj({ ...page, Resources, Contents }).entries()) node.set(key, value);
  }
  for (const [key, value] of context.obj(catalog).entries()) document.catalog.set(key, value);
  return document.save({ useObjectStreams: false, updateFieldAppearances: false });
}

/** Operators that print `text` with its baseline starting at x, y. `•` is WinAnsi's bullet. */
export const printed = (text: string, x: number, y: number, font = '/F 12') =>
  `BT ${font} Tf ${x} ${y} Td (${text.replace(/[()\\]/g, '\\$&').replaceAll('•', '\\225')}) Tj ET\n`;

/** A font whose codes from `A` upwards stand for these texts, each drawn as a Helvetica capital. */
export function fontFor(context: PDFContext, texts: string[]) {
  const hex = (text: string) => Buffer.from(text, 'utf16le').swap16().toString('hex');
  const pairs = texts.map((text, at) => `<${(65 + at).toString(16)}> <${hex(text)}>`);
  const map = `begincmap 1 begincodespacerange <00> <ff> endcodespacerange ${texts.length} beginbfchar ${pairs.join(' ')} endbfchar endcmap`;
  const ToUnicode = context.register(context.stream(map));
  return context.register(context.obj({ Type: 'Font', Subtype: 'Type1', BaseFont: 'Helvetica', ToUnicode }));
}
