import { intersectionOf, isEmpty } from '../geometry';
import type { PdfDocument } from './open-document';
import type { PageContent, PlacedImage } from './page-content';
import { boundsOf, clipOf, frameOf, listObjects, OBJECT_TYPE, type PageObject } from './page-objects';
import { intOut, type Pdfium } from './pdfium';
import { readLinks } from './read-links';
import { readShapes } from './read-shapes';
import { readWords, type StyleTable } from './read-words';
import { uprightTurn } from './upright-turn';

const styleTables = new WeakMap<PdfDocument, StyleTable>();

/** Everything that a page draws, as plain data in the coordinates of the page as it is shown. */
export function readPage(document: PdfDocument, index: number, { upright = true } = {}): PageContent {
  const { pdfium } = document;
  const styles = styleTables.get(document) ?? new Map();
  styleTables.set(document, styles);
  return document.withPage(index, (page) => {
    let frame = frameOf(pdfium, page);
    let objects = listObjects(frame);
    const turn = upright ? uprightTurn(frame, objects) : 0;
    if (turn) {
      frame = frameOf(pdfium, page, turn);
      objects = listObjects(frame);
    }
    const ofType = (...types: number[]) => objects.filter(({ type }) => types.includes(type));
    return {
      index,
      width: frame.width,
      height: frame.height,
      origin: 'text',
      turn,
      words: readWords(frame, ofType(OBJECT_TYPE.text), styles),
      shapes: ofType(OBJECT_TYPE.path, OBJECT_TYPE.shading).flatMap((object) => readShapes(pdfium, object)),
      images: ofType(OBJECT_TYPE.image).flatMap((object) => readImage(pdfium, object)),
      links: readLinks(frame, document.handle),
    };
  });
}

function readImage(pdfium: Pdfium, object: PageObject): PlacedImage[] {
  const box = intersectionOf(boundsOf(pdfium, object), clipOf(pdfium, object));
  if (
    isEmpty(box) ||
    !pdfium.calls.FPDFImageObj_GetImagePixelSize(object.handle, pdfium.out, pdfium.out + 4)
  ) {
    return [];
  }
  return [{ ...box, pixelWidth: intOut(pdfium), pixelHeight: intOut(pdfium, 1), z: object.z }];
}
