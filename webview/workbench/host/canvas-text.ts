import type { TextPainter } from '#engine/fill/markup';

const FAMILY = 'Helvetica, Arial, sans-serif';
const MEASURING_PIXELS = 100;
/** A line runs the way of its first letter. */
const STARTS_RIGHT_TO_LEFT = /^\P{L}*[\p{Script=Hebrew}\p{Script=Arabic}\p{Script=Syriac}\p{Script=Thaana}]/u;

export function createTextPainter(): TextPainter {
  const canvas = new OffscreenCanvas(1, 1);
  const context = canvas.getContext('2d', { willReadFrequently: true });
  if (!context) throw new RangeError('Not enough memory to draw text');
  return {
    measure(text) {
      context.font = `${MEASURING_PIXELS}px ${FAMILY}`;
      return context.measureText(text).width / MEASURING_PIXELS;
    },
    paint(text, { fontSize, x, baseline, width, height }) {
      Object.assign(canvas, { width, height });
      context.font = `${fontSize}px ${FAMILY}`;
      context.direction = STARTS_RIGHT_TO_LEFT.test(text) ? 'rtl' : 'ltr';
      context.textAlign = 'left';
      context.fillText(text, x, baseline);
      const rgba = context.getImageData(0, 0, width, height).data;
      return {
        width,
        height,
        channels: 1,
        data: new Uint8Array(width * height).map((_, at) => rgba[4 * at + 3] ?? 0),
      };
    },
  };
}
