// PDF.js loads every image that a page's resources name, even to extract text, so searching a scan
// would read all of it. Here an image's bytes are fetched only when it is about to be drawn.
import { ChunkedStream, type Dict, PartialEvaluator, Stream } from 'pdfjs-dist/legacy/build/pdf.worker.mjs';

const loaders = new WeakMap<Dict, () => Promise<void>>();
const { makeSubStream } = ChunkedStream.prototype;
const { buildPaintImageXObject } = PartialEvaluator.prototype;

ChunkedStream.prototype.makeSubStream = function (start, length, dict) {
  const subtype = dict?.get('Subtype') as { name?: string } | undefined;
  if (!length) return makeSubStream.call(this, start, length, dict);
  if (!dict || subtype?.name !== 'Image') {
    // PDF.js would make a new class for each stream and check every byte again, which slows all parsing.
    this.ensureRange(start, start + length);
    return new Stream(this.bytes, start, length, dict);
  }

  // Without a length, only the first byte has to be there.
  const stream = makeSubStream.call(this, start, 0, dict);
  stream.end = start + length;
  stream.getBaseStreams = () => null;
  loaders.set(dict, () => this.manager.requestRange(start, start + length));
  return stream;
};

async function loadImage(dict: Dict | undefined): Promise<void> {
  if (dict) await loaders.get(dict)?.();
}

PartialEvaluator.prototype.buildPaintImageXObject = async function (options) {
  const { dict } = options.image;
  if (loaders.has(dict)) {
    const masks = ['SMask', 'Mask'].map((key) => dict.get(key) as { dict?: Dict } | undefined);
    await Promise.all([dict, ...masks.map((mask) => mask?.dict)].map(loadImage));
  }
  return buildPaintImageXObject.call(this, options);
};
