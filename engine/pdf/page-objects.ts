import { type Box, intersectionOf } from '../geometry';
import type { Turn } from '../raster';
import { type Matrix, mapRectangle, multiply } from './matrix';
import type { Colour } from './page-content';
import { floatOut, intOut, type Pdfium } from './pdfium';

export const OBJECT_TYPE = { text: 1, path: 2, image: 3, shading: 4, form: 5 } as const;

/** A loaded page, and the map from its user space to the page as it is shown. */
export interface PageFrame {
  pdfium: Pdfium;
  page: number;
  width: number;
  height: number;
  toShown: Matrix;
}

/** One thing that a page draws. Its place in the list of `listObjects` is its `z`. */
export interface PageObject {
  handle: number;
  type: number;
  z: number;
  /** From the space of the page or form that holds the object to the shown page. */
  toShown: Matrix;
  /** What the enclosing forms leave visible. */
  outerClip: Box;
}

export function frameOf(pdfium: Pdfium, page: number, turn: Turn = 0): PageFrame {
  const { calls, out } = pdfium;
  calls.FPDF_GetPageBoundingBox(page, out);
  const [left, top, right, bottom] = [0, 1, 2, 3].map((slot) => floatOut(pdfium, slot)) as [
    number,
    number,
    number,
    number,
  ];
  const byRotation: Matrix[] = [
    [1, 0, 0, -1, -left, top],
    [0, 1, 1, 0, -bottom, -left],
    [-1, 0, 0, 1, right, -bottom],
    [0, -1, -1, 0, top, right],
  ];
  const toShown = byRotation[(calls.FPDFPage_GetRotation(page) + turn / 90) & 3]!;
  const shown = mapRectangle(toShown, left, bottom, right, top);
  return { pdfium, page, width: shown.right, height: shown.bottom, toShown };
}

/** The page's objects in drawing order, with form XObjects replaced by what they hold. */
export function listObjects({ pdfium, page, width, height, toShown }: PageFrame): PageObject[] {
  const { calls } = pdfium;
  const objects: PageObject[] = [];
  const add = (handle: number, toShown: Matrix, outerClip: Box): void => {
    const object = { handle, type: calls.FPDFPageObj_GetType(handle), z: objects.length, toShown, outerClip };
    if (object.type !== OBJECT_TYPE.form) {
      objects.push(object);
      return;
    }
    const inner = matrixOf(pdfium, object);
    const clip = clipOf(pdfium, object);
    const count = calls.FPDFFormObj_CountObjects(handle);
    for (let index = 0; index < count; index++) add(calls.FPDFFormObj_GetObject(handle, index), inner, clip);
  };
  const pageBox = { left: 0, top: 0, right: width, bottom: height };
  const count = calls.FPDFPage_CountObjects(page);
  for (let index = 0; index < count; index++) add(calls.FPDFPage_GetObject(page, index), toShown, pageBox);
  return objects;
}

/** From the object's own space to the shown page. */
export function matrixOf(pdfium: Pdfium, object: PageObject): Matrix {
  pdfium.calls.FPDFPageObj_GetMatrix(object.handle, pdfium.out);
  const at = (slot: number): number => floatOut(pdfium, slot);
  return multiply([at(0), at(1), at(2), at(3), at(4), at(5)], object.toShown);
}

export function boundsOf(pdfium: Pdfium, object: PageObject): Box {
  const { calls, out } = pdfium;
  calls.FPDFPageObj_GetBounds(object.handle, out, out + 4, out + 8, out + 12);
  return rectangleOut(pdfium, object.toShown);
}

/** Maps the four floats that the last call left: two opposite corners. */
export function rectangleOut(pdfium: Pdfium, toShown: Matrix): Box {
  return mapRectangle(
    toShown,
    floatOut(pdfium),
    floatOut(pdfium, 1),
    floatOut(pdfium, 2),
    floatOut(pdfium, 3),
  );
}

/** The box that the object's clipping paths leave visible. */
export function clipOf(pdfium: Pdfium, object: PageObject): Box {
  const { calls, out } = pdfium;
  const clipPath = calls.FPDFPageObj_GetClipPath(object.handle);
  const pathCount = calls.FPDFClipPath_CountPaths(clipPath);
  let clip = object.outerClip;
  for (let path = 0; path < pathCount; path++) {
    let [x0, y0, x1, y1] = [Infinity, Infinity, -Infinity, -Infinity];
    const segmentCount = calls.FPDFClipPath_CountPathSegments(clipPath, path);
    for (let index = 0; index < segmentCount; index++) {
      calls.FPDFPathSegment_GetPoint(calls.FPDFClipPath_GetPathSegment(clipPath, path, index), out, out + 4);
      x0 = Math.min(x0, floatOut(pdfium));
      x1 = Math.max(x1, floatOut(pdfium));
      y0 = Math.min(y0, floatOut(pdfium, 1));
      y1 = Math.max(y1, floatOut(pdfium, 1));
    }
    if (segmentCount > 0) clip = intersectionOf(clip, mapRectangle(object.toShown, x0, y0, x1, y1));
  }
  return clip;
}

export interface Paint {
  colour: Colour;
  opacity: number;
}

/** Null for a pattern, which has no one colour. */
export function paintOf(pdfium: Pdfium, handle: number, part: 'fill' | 'stroke'): Paint | null {
  const { calls, out } = pdfium;
  const get = part === 'fill' ? calls.FPDFPageObj_GetFillColor : calls.FPDFPageObj_GetStrokeColor;
  if (!get(handle, out, out + 4, out + 8, out + 12)) return null;
  const rgb = (intOut(pdfium) << 16) | (intOut(pdfium, 1) << 8) | intOut(pdfium, 2);
  return { colour: rgb.toString(16).padStart(6, '0').toUpperCase(), opacity: intOut(pdfium, 3) / 255 };
}

/** From a text object's em square to the shown page. */
export function textMatrixOf(pdfium: Pdfium, object: PageObject): Matrix {
  pdfium.calls.FPDFTextObj_GetFontSize(object.handle, pdfium.out);
  const size = floatOut(pdfium);
  return multiply([size, 0, 0, size, 0, 0], matrixOf(pdfium, object));
}
