import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { PDFDocument, type PDFRef } from '@cantoo/pdf-lib';
import { scratchFolder } from './scratch';

type Entries = Parameters<PDFDocument['context']['stream']>[1];

export interface StoredImage {
  bytes: Uint8Array;
  entries: Entries;
  softMask?: StoredImage;
}

function register(document: PDFDocument, { bytes, entries, softMask }: StoredImage): PDFRef {
  const mask = softMask && { SMask: register(document, softMask) };
  return document.context.register(document.context.stream(bytes, { Subtype: 'Image', ...entries, ...mask }));
}

/** One page for each image, which fills it. The streams are stored exactly as given. */
export async function imagePdf(images: StoredImage[], [width, height] = [595, 842]) {
  const document = await PDFDocument.create();
  for (const image of images) {
    const { node } = document.addPage([width, height]);
    const name = node.newXObject('Image', register(document, image));
    const content = document.context.stream(`q ${width} 0 0 ${height} 0 0 cm ${name} Do Q`);
    node.addContentStream(document.context.register(content));
  }
  return document.save({ useObjectStreams: false });
}

/** The one-bit images of a PDF as poppler decodes them: packed rows, 1 for white. */
export function bilevelImagesOf(pdf: Uint8Array) {
  const folder = scratchFolder();
  writeFileSync(join(folder, 'in.pdf'), pdf);
  execFileSync('pdfimages', ['in.pdf', 'image'], { cwd: folder });
  return readdirSync(folder)
    .filter((name) => name.endsWith('.pbm'))
    .map((name) => {
      const file = readFileSync(join(folder, name));
      return Uint8Array.from(file.subarray(file.indexOf('\n', 3) + 1), (byte) => byte ^ 0xff);
    });
}
