import { grayscale, PDFDocument, StandardFonts } from '@cantoo/pdf-lib';

export const TABLE_PDF_SENTENCE =
  'The committee reviewed the quarterly figures, found that every branch had kept within its budget, and agreed to meet again in the spring.';

const ROWS = [
  ['Branch', 'Staff', 'Spent'],
  ['Harbour', '12', '1,204.50'],
  ['Market', '7', '860.00'],
  ['Station', '9', '975.25'],
];

/** One page: a sentence that wraps, then a ruled table. */
export async function tablePdf() {
  const document = await PDFDocument.create();
  const font = await document.embedFont(StandardFonts.Helvetica);
  const page = document.addPage([595, 842]);
  page.drawText(TABLE_PDF_SENTENCE, { font, size: 12, x: 72, y: 760, maxWidth: 451, lineHeight: 15 });
  for (const [row, cells] of ROWS.entries()) {
    for (const [column, text] of cells.entries()) {
      const [x, y] = [72 + column * 150, 680 - row * 24];
      page.drawRectangle({ x, y, width: 150, height: 24, borderWidth: 0.5, borderColor: grayscale(0) });
      page.drawText(text, { font, size: 11, x: x + 6, y: y + 8 });
    }
  }
  return document.save();
}
