import type { PDFRawStream, PDFRef } from '@cantoo/pdf-lib';
import type { Host, Raster, Task } from '../../host';
import { pace } from '../../pace';
import type { LoadedPdf } from '../../pdf/load-pdf';
import { nameAt, streamAt } from '../../pdf/objects';
import { type Edit, replaceStream } from '../edit';
import type { ImageQuality } from '../levels';
import { streamsOf } from '../streams';
import type { Placement, Survey } from '../survey';
import { type ImageJob, shrinkImage } from './shrink-image';
import { describeImage } from './stored-image';

export interface ImageEdit extends Edit {
  readonly original: PDFRawStream;
  /** A small JPEG of a large original, for the comparison to draw in its place. */
  readonly standIn?: Uint8Array;
}

export type ListedImage = Omit<ImageJob, 'quality'> & { ref: PDFRef };

/** The codec works on other threads. More at once than this only takes memory. */
const AT_ONCE = 4;
const STAND_IN = { fromPixels: 2e6, dpi: 64, quality: 85 };

export const isImage = (stream: PDFRawStream): boolean => nameAt(stream.dict, 'Subtype') === 'Image';

export function listImages({ context }: LoadedPdf, survey: Survey): ListedImage[] {
  const images = streamsOf(context).filter(([, stream]) => isImage(stream));
  const masks = new Set(images.map(([, stream]) => streamAt(stream.dict, 'SMask')));
  return images.map(([ref, stream]) => ({
    ref,
    image: describeImage(stream),
    placement: survey.placements.get(stream),
    isMask: masks.has(stream),
  }));
}

async function standInFor(decoded: Raster, placement: Placement, host: Host): Promise<Uint8Array> {
  const side = (points: number, pixels: number): number =>
    Math.min(pixels, Math.ceil((points * STAND_IN.dpi) / 72) || 1);
  const small = await host.codec.resize(
    decoded,
    side(placement.width, decoded.width),
    side(placement.height, decoded.height),
  );
  return host.codec.encodeJpeg(small, STAND_IN.quality);
}

/** Replaces each image by its smallest form. One that no page is known to show keeps its pixels. */
export async function shrinkImages(
  images: ListedImage[],
  quality: ImageQuality | undefined,
  task: Task,
): Promise<ImageEdit[]> {
  const edits: ImageEdit[] = [];
  const waiting = images.values();
  const totalBytes = images.reduce((sum, { image }) => sum + image.stream.contents.length, 1);
  let doneBytes = 0;

  const work = async (): Promise<void> => {
    for (const listed of waiting) {
      await pace(task);
      const { ref, image, placement } = listed;
      const shrunk = await shrinkImage({ ...listed, quality: placement && quality }, task.host);
      if (shrunk) {
        const isLarge = image.width * image.height > STAND_IN.fromPixels;
        const standIn =
          isLarge && shrunk.decoded && placement
            ? await standInFor(shrunk.decoded, placement, task.host)
            : undefined;
        edits.push({
          ...replaceStream(ref, shrunk.stream, placement?.pages ?? new Set()),
          original: image.stream,
          standIn,
        });
      }
      doneBytes += image.stream.contents.length;
      task.progress(doneBytes / totalBytes);
    }
  };
  await Promise.all(Array.from({ length: AT_ONCE }, work));
  return edits;
}
