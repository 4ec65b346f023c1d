// PDF.js turns a soft mask into opacity with an SVG filter, which neither a worker nor WebKit has.
// Without this, shadows and fades would be drawn as solid blocks.
import { CanvasGraphics } from 'pdfjs-dist/legacy/build/pdf.mjs';

type Context = OffscreenCanvasRenderingContext2D;

declare module 'pdfjs-dist/legacy/build/pdf.mjs' {
  class CanvasGraphics {
    genericComposeSMask(
      mask: Context,
      layer: Context,
      width: number,
      height: number,
      subtype: 'Alpha' | 'Luminosity',
      backdrop: string | null,
      transferMap: Uint8Array | null,
      layerX: number,
      layerY: number,
      maskX: number,
      maskY: number,
    ): void;
  }
}

const compose = CanvasGraphics.prototype.genericComposeSMask;

CanvasGraphics.prototype.genericComposeSMask = function (...options) {
  const [mask, layer, width, height, subtype, backdrop, transferMap, layerX, layerY, maskX, maskY] = options;
  if (subtype === 'Alpha' && !transferMap) return compose.apply(this, options);
  if (width <= 0 || height <= 0) return;

  const opacity = new OffscreenCanvas(width, height).getContext('2d', {
    willReadFrequently: true,
  }) as Context;
  if (subtype === 'Luminosity') {
    opacity.fillStyle = backdrop ?? 'black';
    opacity.fillRect(0, 0, width, height);
  }
  opacity.drawImage(mask.canvas, maskX - layerX, maskY - layerY);
  const image = opacity.getImageData(0, 0, width, height);
  const pixels = new Uint32Array(image.data.buffer);
  for (let index = 0; index < pixels.length; index++) {
    const pixel = pixels[index] as number;
    const level = subtype === 'Alpha' ? pixel >>> 24 : luminosity(pixel);
    pixels[index] = (transferMap?.[level] ?? level) << 24;
  }
  opacity.putImageData(image, 0, 0);
  compose.call(this, opacity, layer, width, height, 'Alpha', null, null, layerX, layerY, layerX, layerY);
};

/** The PDF standard's weights of 0.30, 0.59 and 0.11, in 256ths, on a little-endian RGBA pixel. */
function luminosity(pixel: number): number {
  return ((pixel & 255) * 77 + ((pixel >> 8) & 255) * 151 + ((pixel >> 16) & 255) * 28) >> 8;
}
