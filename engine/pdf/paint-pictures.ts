import type { Box } from '../geometry';
import type { ImageCodec, Raster } from '../host';
import type { Turn } from '../raster';
import { loadFlatPage } from './annotations';
import { setShown } from './draw-objects';
import type { PdfDocument } from './open-document';
import type { PlacedImage } from './page-content';
import { frameOf, listObjects, type PageFrame, type PageObject } from './page-objects';
import { type PictureSource, type Placement, type Probe, readBitmap, readDrawing } from './read-pictures';

const JPEG_QUALITY = 90;
const EXIF_WINDOW_BYTES = 4096;
/** A picture is encoded while the next is drawn, up to this many at once. */
const MAX_ENCODING = 3;

/** One bitmap, some of a page's objects by their `z`, or all that the page shows in a box. */
export type PictureRequest = { image: PlacedImage } | { box: Box; parts: number[] | 'all' };

export interface PaintedPicture extends Placement {
  /** Such as `image3.png`; the same for a picture that comes again. */
  name: string;
  /** Only the first time that the picture comes. */
  bytes?: Uint8Array;
}

/** Makes image files of a document's bitmaps and drawings. */
export class PicturePainter {
  readonly #names = new Map<string, string>();
  readonly #probes = new Map<string, Probe>();

  constructor(
    readonly document: PdfDocument,
    readonly codec: ImageCodec,
  ) {}

  async paint(index: number, turn: Turn, requests: PictureRequest[]): Promise<PaintedPicture[]> {
    const page = loadFlatPage(this.document, index);
    const pictures: Promise<PaintedPicture>[] = [];
    try {
      const frame = frameOf(this.document.pdfium, page.handle, turn);
      const objects = listObjects(frame);
      setShown(frame, objects, false);
      for (const request of requests) {
        const picture = this.#encode(this.#read(frame, objects, request));
        // A failure is heard below, and must not count as unhandled until then.
        void Promise.allSettled([picture]);
        await pictures[pictures.push(picture) - MAX_ENCODING];
      }
    } finally {
      page.close();
    }
    return Promise.all(pictures);
  }

  #read(frame: PageFrame, objects: PageObject[], request: PictureRequest): PictureSource {
    if ('image' in request) return readBitmap(frame, objects[request.image.z]!, request.image, this.#probes);
    const { box, parts } = request;
    return parts === 'all'
      ? readDrawing(frame, objects, box, true)
      : readDrawing(
          frame,
          parts.flatMap((z) => objects[z] ?? []),
          box,
        );
  }

  async #encode({ key, load, ...placement }: PictureSource): Promise<PaintedPicture> {
    const known = this.#names.get(key);
    if (known) return { ...placement, name: known };
    const content = load();
    const asJpeg = 'jpeg' in content || (content.lossy && isOpaque(content.raster));
    const name = `image${this.#names.size + 1}.${asJpeg ? 'jpeg' : 'png'}`;
    this.#names.set(key, name);
    if ('jpeg' in content) return { ...placement, name, bytes: await withoutExif(content.jpeg) };
    const { codec } = this;
    const bytes = await (asJpeg
      ? codec.encodeJpeg(content.raster, JPEG_QUALITY)
      : codec.encodePng(content.raster));
    return { ...placement, name, bytes };
  }
}

/** Office obeys an orientation tag that PDF ignores. The JPEG reader is slow to load and seldom needed. */
async function withoutExif(jpeg: Uint8Array): Promise<Uint8Array> {
  if (!new TextDecoder('latin1').decode(jpeg.subarray(0, EXIF_WINDOW_BYTES)).includes('Exif\0')) return jpeg;
  return (await import('../merge/images/jpeg')).jpegImage(jpeg)?.data ?? jpeg;
}

function isOpaque({ data }: Raster): boolean {
  for (let alpha = 3; alpha < data.length; alpha += 4) if (data[alpha]! < 240) return false;
  return true;
}
