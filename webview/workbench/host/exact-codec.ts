import PQueue from 'p-queue';
import pica from 'pica/pica_main';
import type { ImageCodec, Raster } from '#engine/host';
import { encodeExactJpeg } from '#engine/jpeg/jpeg-encoder';
import { canvasCodec, fromRgba, scaled, sizeWithin, toRgba, withBitmap } from './canvas-codec';

/** A canvas halves an image well, so Lanczos is left only the last step, of between this and twice this. */
const LAST_STEP = 1.3;

/** A decoded photo takes a hundred megabytes, and this thread can only work on one anyway. */
const decodes = new PQueue({ concurrency: 1 });

const resizer = pica({ features: ['js'] });

async function lanczos(raster: Raster, toWidth: number, toHeight: number): Promise<Raster> {
  const { width, height, channels } = raster;
  if (width === toWidth && height === toHeight) return raster;
  const rgba = await resizer.resizeBuffer({
    src: toRgba(raster),
    width,
    height,
    toWidth,
    toHeight,
    filter: 'lanczos3',
  });
  return fromRgba(rgba, toWidth, toHeight, channels);
}

const decode: ImageCodec['decode'] = (file, maxEdge) =>
  withBitmap(file, (bitmap) => {
    const { width, height } = sizeWithin(bitmap, maxEdge);
    const shrink = 2 ** Math.max(0, Math.floor(Math.log2(bitmap.width / width / LAST_STEP)));
    return lanczos(
      scaled(bitmap, Math.ceil(bitmap.width / shrink), Math.ceil(bitmap.height / shrink), 4),
      width,
      height,
    );
  });

/** A canvas blurs small print as it shrinks it, and its JPEGs differ from one browser to the next. */
export const exactCodec: ImageCodec = {
  ...canvasCodec,

  decode: (file, maxEdge) => decodes.add(() => decode(file, maxEdge), { throwOnTimeout: true }),

  encodeJpeg: async (raster, quality) => encodeExactJpeg(raster, quality),

  resize: lanczos,
};
