import source from 'worker:./decode-worker';
import { type Remote, transfer, wrap } from 'comlink';
import PQueue from 'p-queue';
import type { ImageCodec } from '#engine/host';
import { encodeExactJpeg } from '#engine/jpeg/jpeg-encoder';
import { resultOf } from '#engine/thread-reply';
import { startWorker } from '../../bridge/start-worker';
import { canvasCodec } from './canvas-codec';
import type { DecodeService } from './decode-worker';
import { lanczos } from './lanczos';

/** A decoded photo takes a hundred megabytes. */
const decodes = new PQueue({ concurrency: 1 });

let decoder: Remote<DecodeService> | undefined;

/** On a thread of its own, so that the next image is decoded while this thread encodes the last. */
const decode: ImageCodec['decode'] = async ({ name, bytes }, maxEdge) => {
  decoder ??= wrap<DecodeService>(startWorker(source));
  const copy = bytes.slice();
  return resultOf(await decoder(transfer({ name, bytes: copy }, [copy.buffer]), maxEdge));
};

/** A canvas blurs small print as it shrinks it, and its JPEGs differ from one browser to the next. */
export const exactCodec: ImageCodec = {
  ...canvasCodec,

  decode: (file, maxEdge) => decodes.add(() => decode(file, maxEdge), { throwOnTimeout: true }),

  encodeJpeg: async (raster, quality) => encodeExactJpeg(raster, quality),

  resize: lanczos,
};
