import { PDFDocument, StandardFonts } from '@cantoo/pdf-lib';

/** An A4 PDF with one page for each string; lines wrap at the margin. */
export async function textPdf(pages: string[], { password = '' } = {}) {
  const document = await PDFDocument.create();
  const font = await document.embedFont(StandardFonts.Helvetica);
  for (const text of pages) {
    document
      .addPage([595, 842])
      .drawText(text, { font, size: 12, x: 72, y: 760, maxWidth: 451, lineHeight: 15 });
  }
  if (password) document.encrypt({ userPassword: password, ownerPassword: `${password}-owner` });
  return document.save({ useObjectStreams: false });
}
