import { type Box, heightOf, widthOf } from '../geometry';
import type { Raster } from '../host';
import { invert, multiply } from './matrix';
import { frameOf, type PageFrame, type PageObject } from './page-objects';
import { withHeap } from './pdfium';

const BITMAP_BGRA = 4;
const RGB_BYTE_ORDER = 0x10;

/** Hides every object, so that `drawObjects` can show a few at a time. It lasts until the page closes. */
export function hideObjects({ pdfium }: PageFrame, objects: PageObject[]): void {
  for (const { handle } of objects) pdfium.calls.FPDFPageObj_SetIsActive(handle, 0);
}

/** Paints `objects` of a page whose others are hidden onto a transparent ground that spans `box`. */
export function drawObjects(
  frame: PageFrame,
  objects: PageObject[],
  box: Box,
  { width, height }: { width: number; height: number },
): Raster {
  const { pdfium, page } = frame;
  const { calls, memory, out } = pdfium;
  const [scaleX, scaleY] = [width / widthOf(box), height / heightOf(box)];
  const turn = multiply(invert(frameOf(pdfium, page, 0).toShown), frame.toShown);
  const matrix = multiply(turn, [scaleX, 0, 0, scaleY, -box.left * scaleX, -box.top * scaleY]);
  const length = width * height * 4;
  return withHeap(pdfium, length, (pixels) => {
    memory.HEAPU8.fill(0, pixels, pixels + length);
    const bitmap = calls.FPDFBitmap_CreateEx(width, height, BITMAP_BGRA, pixels, width * 4);
    for (const { handle } of objects) calls.FPDFPageObj_SetIsActive(handle, 1);
    memory.HEAPF32.set([...matrix, 0, 0, width, height], out >>> 2);
    calls.FPDF_RenderPageBitmapWithMatrix(bitmap, page, out, out + 24, RGB_BYTE_ORDER);
    hideObjects(frame, objects);
    calls.FPDFBitmap_Destroy(bitmap);
    return { width, height, channels: 4, data: memory.HEAPU8.slice(pixels, pixels + length) };
  });
}
