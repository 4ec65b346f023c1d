import { EngineError } from '#engine/errors';
import type { ImageCodec, Raster } from '#engine/host';
import { encodeExactJpeg } from '#engine/jpeg/jpeg-encoder';

function contextOf(width: number, height: number): OffscreenCanvasRenderingContext2D {
  const context = new OffscreenCanvas(width, height).getContext('2d', { willReadFrequently: true });
  if (!context) throw new RangeError('Not enough memory for this image');
  context.imageSmoothingQuality = 'high';
  return context;
}

/** Canvases are collected late, and a photo's holds tens of megabytes. */
function release({ canvas }: OffscreenCanvasRenderingContext2D): void {
  canvas.width = 0;
}

function drawn(
  { width, height, channels, data }: Raster,
  onWhite = false,
): OffscreenCanvasRenderingContext2D {
  const image = new ImageData(width, height);
  const rgba = image.data;
  const step = channels === 1 ? 0 : 1;
  for (let from = 0, to = 0; to < rgba.length; from += channels, to += 4) {
    rgba[to] = data[from] as number;
    rgba[to + 1] = data[from + step] as number;
    rgba[to + 2] = data[from + 2 * step] as number;
    rgba[to + 3] = channels === 4 ? (data[from + 3] as number) : 255;
  }
  const context = contextOf(width, height);
  context.putImageData(image, 0, 0);
  if (onWhite && channels === 4) {
    context.globalCompositeOperation = 'destination-over';
    context.fillStyle = 'white';
    context.fillRect(0, 0, width, height);
  }
  return context;
}

function scaled(
  image: CanvasImageSource,
  width: number,
  height: number,
  channels: Raster['channels'],
): Raster {
  const context = contextOf(width, height);
  context.drawImage(image, 0, 0, width, height);
  const rgba = new Uint8Array(context.getImageData(0, 0, width, height).data.buffer);
  release(context);
  if (channels === 4) return { width, height, channels, data: rgba };
  const data = new Uint8Array(width * height * channels);
  for (let from = 0, to = 0; to < data.length; from += 4) {
    for (let channel = 0; channel < channels; channel++) data[to++] = rgba[from + channel] as number;
  }
  return { width, height, channels, data };
}

async function encoded(
  context: OffscreenCanvasRenderingContext2D,
  options: ImageEncodeOptions,
): Promise<Uint8Array> {
  const blob = await context.canvas.convertToBlob(options);
  release(context);
  return new Uint8Array(await blob.arrayBuffer());
}

export const canvasCodec: ImageCodec = {
  async decode({ name, bytes }, maxEdge = Infinity) {
    const bitmap = await createImageBitmap(new Blob([bytes as Uint8Array<ArrayBuffer>])).catch(
      (cause: unknown) => {
        throw new EngineError('unsupported-image', name, 'This image is damaged, or cannot be read here', {
          cause,
        });
      },
    );
    try {
      const scale = Math.min(1, maxEdge / Math.max(bitmap.width, bitmap.height));
      const side = (pixels: number): number => Math.max(1, Math.round(pixels * scale));
      return scaled(bitmap, side(bitmap.width), side(bitmap.height), 4);
    } finally {
      bitmap.close();
    }
  },

  async encodeJpeg(raster, quality, options) {
    if (options?.exact) return encodeExactJpeg(raster, quality);
    return encoded(drawn(raster, true), { type: 'image/jpeg', quality: quality / 100 });
  },

  encodePng: (raster) => encoded(drawn(raster), { type: 'image/png' }),

  async resize(raster, width, height) {
    const source = drawn(raster);
    const resized = scaled(source.canvas, width, height, raster.channels);
    release(source);
    return resized;
  },
};
