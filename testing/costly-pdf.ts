import { randomBytes } from 'node:crypto';
import { deflateSync } from 'node:zlib';
import { PDFDocument, PDFName, StandardFonts } from '@cantoo/pdf-lib';

/** A small file whose `pages` all draw one stream, which ends in `paddingBytes` of spaces. */
async function paddedPdf(pages: number, paddingBytes: number) {
  const document = await PDFDocument.create();
  const font = await document.embedFont(StandardFonts.Helvetica);
  const content = Buffer.alloc(paddingBytes, ' ');
  content.write('BT /F 12 Tf 72 700 Td (A page that costs more than it shows) Tj ET');
  const { context } = document;
  const stream = context.register(
    context.stream(deflateSync(content, { level: 1 }), { Filter: 'FlateDecode' }),
  );
  for (let index = 0; index < pages; index++) {
    const { node } = document.addPage([595, 842]);
    node.set(PDFName.of('Contents'), stream);
    node.setFontDictionary(PDFName.of('F'), font.ref);
  }
  return document.save({ useObjectStreams: false });
}

/** Takes minutes to convert, in little memory. */
export const slowPdf = () => paddedPdf(3000, 20 * 2 ** 20);

/** Needs over 256 MB to read its one page. */
export const greedyPdf = () => paddedPdf(1, 256 * 2 ** 20);

/** Quick to convert but slow to send: one line of text, and `bytes` of noise that nothing draws. */
export async function heavyPdf(bytes: number) {
  const document = await PDFDocument.create();
  document.addPage().drawText('A heavy file', { x: 72, y: 700, size: 12 });
  document.context.register(document.context.stream(randomBytes(bytes)));
  return document.save();
}
