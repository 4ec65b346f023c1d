import type { PDFPageProxy } from 'pdfjs-dist/legacy/build/pdf.mjs';
import type { Box } from '../page-geometry';

export interface PaintRequest {
  /** Pixels to a point. */
  scale: number;
  /** The whole page unless given. */
  area?: Box;
}

export async function paintPage(
  page: PDFPageProxy,
  { scale, area }: PaintRequest,
  signal?: AbortSignal,
): Promise<OffscreenCanvas> {
  signal?.throwIfAborted();
  const { x, y, width, height } = area ?? { ...page.getViewport({ scale: 1 }), x: 0, y: 0 };
  const pixels = (points: number): number => Math.max(1, Math.round(points * scale));
  const canvas = new OffscreenCanvas(pixels(width), pixels(height));
  const task = page.render({
    canvas: canvas as unknown as HTMLCanvasElement,
    viewport: page.getViewport({ scale, offsetX: -x * scale, offsetY: -y * scale }),
  });
  // Between its slices of work PDF.js would not return to the event loop, where a cancellation waits.
  const { port1, port2 } = new MessageChannel();
  task.onContinue = (proceed: () => void) => {
    port1.onmessage = proceed;
    port2.postMessage(null);
  };
  signal?.addEventListener('abort', () => task.cancel());
  await task.promise.finally(() => port1.close());
  return canvas;
}
