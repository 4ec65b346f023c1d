import type { ImageCodec, Raster } from '../host';
import type { Figure } from '../layout/figures/figure';
import { loadFlatPage } from '../pdf/annotations';
import { setShown } from '../pdf/draw-objects';
import type { PdfDocument } from '../pdf/open-document';
import { type PageContent, RECOGNISED_Z, type Word } from '../pdf/page-content';
import { frameOf, listObjects, type PageFrame, type PageObject } from '../pdf/page-objects';
import {
  type PictureSource,
  type Placement,
  type Probe,
  readBitmap,
  readDrawing,
} from '../pdf/read-pictures';
import type { OfficePackage } from './ooxml/office-package';

const JPEG_QUALITY = 90;
/** Pictures are encoded while the next pages are read, up to this many at once. */
const MAX_ENCODING = 3;

export interface StoredPicture extends Placement {
  /** The media part's path in the package. */
  path: string;
}

/** Turns figures into media parts. A picture that comes again is stored once. */
export class PictureStore {
  readonly #paths = new Map<string, string>();
  readonly #probes = new Map<string, Probe>();
  readonly #encoding: Promise<unknown>[] = [];

  constructor(
    readonly document: PdfDocument,
    readonly office: OfficePackage,
    readonly codec: ImageCodec,
    /** Such as `word/media`. */
    readonly folder: string,
    /** Told of the words that end up in a picture and not in the text. */
    readonly onPainted: (pageIndex: number, words: Word[]) => void,
  ) {}

  /** One picture for each figure, to fill its box. Each call loads the page again, so ask for a page's at once. */
  async store(page: Pick<PageContent, 'index' | 'turn'>, figures: Figure[]): Promise<StoredPicture[]> {
    if (figures.length === 0) return [];
    const loaded = loadFlatPage(this.document, page.index);
    try {
      const frame = frameOf(this.document.pdfium, loaded.handle, page.turn);
      const objects = listObjects(frame);
      setShown(frame, objects, false);
      const stored: StoredPicture[] = [];
      for (const figure of figures) {
        const { key, load, ...placement } = this.#read(frame, objects, figure);
        const path = this.#paths.get(key) ?? this.#add(key, load());
        stored.push({ ...placement, path });
        this.onPainted(page.index, figure.words);
        await this.flush(MAX_ENCODING);
      }
      return stored;
    } finally {
      loaded.close();
    }
  }

  /** Waits until at most `leave` pictures are still on their way into the package. */
  async flush(leave = 0): Promise<void> {
    while (this.#encoding.length > leave) {
      const failure = await this.#encoding.shift();
      if (failure) throw failure;
    }
  }

  #read(frame: PageFrame, objects: PageObject[], figure: Figure): PictureSource {
    const { shapes, images, words } = figure;
    const [image] = images;
    if (
      images.some(({ cutFrom }) => cutFrom) ||
      shapes.some(({ scanned }) => scanned) ||
      words.some(({ z }) => z >= RECOGNISED_Z)
    ) {
      return readDrawing(frame, objects, (images.length === 1 && image!.cutFrom) || figure, true);
    }
    if (image && images.length + shapes.length + words.length === 1) {
      return readBitmap(frame, objects[image.z]!, image, this.#probes);
    }
    const parts = new Set([...shapes, ...images].map(({ z }) => z));
    for (const word of words) for (let z = word.z; z <= (word.lastZ ?? word.z); z++) parts.add(z);
    return readDrawing(
      frame,
      [...parts].flatMap((z) => objects[z] ?? []),
      figure,
    );
  }

  #add(key: string, content: ReturnType<PictureSource['load']>): string {
    const asJpeg = 'jpeg' in content || (content.lossy && isOpaque(content.raster));
    const path = `${this.folder}/image${this.#paths.size + 1}.${asJpeg ? 'jpeg' : 'png'}`;
    const encode = async (): Promise<Uint8Array> => {
      if ('jpeg' in content) return content.jpeg;
      return asJpeg
        ? this.codec.encodeJpeg(content.raster, JPEG_QUALITY)
        : this.codec.encodePng(content.raster);
    };
    this.#paths.set(key, path);
    // A failure is kept as a value for `flush`, since nothing awaits the promise yet.
    this.#encoding.push(
      encode()
        .then((bytes) => this.office.addMedia(path, bytes))
        .catch((failure) => failure),
    );
    return path;
  }
}

function isOpaque({ data }: Raster): boolean {
  for (let alpha = 3; alpha < data.length; alpha += 4) if (data[alpha]! < 240) return false;
  return true;
}
