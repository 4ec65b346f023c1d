import type { PDFRawStream } from '@cantoo/pdf-lib';
import type { Host, Raster } from '../../host';
import { toBilevel } from '../../pdf/bilevel';
import { encodeJbig2 } from '../../pdf/jbig2-encoder';
import { arrayAt, numberAt, rawAt, streamAt, valueAt } from '../../pdf/objects';
import type { ImageQuality } from '../levels';
import { withData } from '../streams';
import type { Placement } from '../survey';
import { decodeJpeg, decodeWithPdfium, plainJpeg } from './decode-image';
import { flateRaster, repackImage } from './lossless';
import { deviceSpace, type StoredImage } from './stored-image';

export interface ImageJob {
  image: StoredImage;
  placement: Placement | undefined;
  /** Whether this is another image's soft mask. */
  isMask: boolean;
  /** Undefined changes no pixel. */
  quality: ImageQuality | undefined;
}

export interface ShrunkImage {
  stream: PDFRawStream;
  /** The pixels that a plain JPEG was decoded to. */
  decoded?: Raster;
}

/** Black-and-white print needs this to stay sharp, whatever the level. */
const BILEVEL_DPI = 300;
/** Resampling blurs, so it must take off at least a tenth of each side. */
const WORTH_RESAMPLING = 0.9;
/** Icons, rules and gradient strips cost little and blur badly. */
const MIN_LOSSY_BYTES = 1024;
const MIN_SIDE = 16;
/** What PDFium's heap holds with room to spare. Plain JPEGs do not pass through it. */
const MAX_PDFIUM_PIXELS = 150e6;
const MAX_JPEG_SIDE = 65_500;

/** How many times smaller than an exact copy each lossy form has to be. JPEG's ripples show in a mask as a halo. */
const PENALTY = { jpeg: 1.15, resampled: 1.15, jpegMask: 2 };
/** Repacking rarely gets an image under this share of its size, or under this many bits a pixel as a photograph. */
const BEST_REPACKING = 0.4;
const DRAWING_BITS_PER_PIXEL = 2;

function targetSize({ image, placement }: ImageJob, dpi: number): { width: number; height: number } {
  const needed = placement
    ? (Math.max(placement.width / image.width, placement.height / image.height) * dpi) / 72
    : 1;
  const scale = Math.max(needed, MIN_SIDE / Math.min(image.width, image.height));
  if (!(scale <= WORTH_RESAMPLING)) return { width: image.width, height: image.height };
  return { width: Math.ceil(image.width * scale), height: Math.ceil(image.height * scale) };
}

async function resized(
  raster: Raster,
  { width, height }: { width: number; height: number },
  host: Host,
): Promise<Raster> {
  return raster.width > width || raster.height > height ? host.codec.resize(raster, width, height) : raster;
}

async function asBilevel(job: ImageJob, pixels: Raster, host: Host): Promise<PDFRawStream> {
  const size = targetSize(job, job.quality ? BILEVEL_DPI : Infinity);
  // Thresholding again roughens the edges, unless there are several pixels for each new one.
  const raster = size.width * 1.5 <= pixels.width ? await resized(pixels, size, host) : pixels;
  const entries = { Width: raster.width, Height: raster.height, BitsPerComponent: 1, Filter: 'JBIG2Decode' };
  return withData(job.image.stream, encodeJbig2(toBilevel(raster)), entries);
}

const isBlackAndWhite = ({ channels, data }: Raster): boolean =>
  channels === 1 && data.every((level) => level === 0 || level === 255);

/** A colour key names exact values, and a matte ties an image to its mask pixel by pixel. */
function mustStayExact({ image: { stream, width, height } }: ImageJob): boolean {
  const hasMatte = [stream, streamAt(stream.dict, 'SMask')].some((part) => valueAt(part?.dict, 'Matte'));
  return (
    hasMatte ||
    Boolean(arrayAt(stream.dict, 'Mask') ?? numberAt(stream.dict, 'SMaskInData')) ||
    !(width * height > 0)
  );
}

/** Each lossy form of the image, with the penalty that it pays. */
async function lossyForms(
  job: ImageJob,
  quality: ImageQuality,
  host: Host,
): Promise<(ShrunkImage & { penalty: number })[]> {
  const { image, isMask } = job;
  const size = targetSize(job, quality.dpi);
  const jpeg = plainJpeg(image);
  const decoded =
    jpeg && (await decodeJpeg(jpeg, image.colours.stored, Math.max(size.width, size.height), host));
  const pixels = decoded ?? (await decodeLarge(image, image.colours.decodeAs, host));
  if (!pixels) return [];
  const keepsSpace =
    image.colours.storeAs && (!image.colours.isDirect || pixels.channels === image.colours.stored);
  const colours = keepsSpace
    ? image.colours.storeAs
    : { ColorSpace: deviceSpace(pixels.channels), Decode: undefined };
  if (!isMask && image.colours.isDirect && isBlackAndWhite(pixels) && !decoded) {
    return [{ stream: await asBilevel(job, pixels, host), penalty: 1 }];
  }

  const raster = await resized(pixels, size, host);
  const entries = { ...colours, Width: raster.width, Height: raster.height, BitsPerComponent: 8 };
  const forms = [];
  const wasLossy = image.codec === 'DCTDecode' || image.codec === 'JPXDecode';
  if (Math.max(raster.width, raster.height) <= MAX_JPEG_SIDE) {
    const data = await host.codec.encodeJpeg(raster, quality.jpeg, 'smallest');
    const stream = withData(image.stream, data, { ...entries, Filter: 'DCTDecode' });
    forms.push({ stream, decoded, penalty: isMask && !wasLossy ? PENALTY.jpegMask : PENALTY.jpeg });
  }
  const isDrawing =
    (8 * image.stream.contents.length) / (image.width * image.height) < DRAWING_BITS_PER_PIXEL;
  if (isMask || (isDrawing && !wasLossy && raster !== pixels)) {
    const flate = flateRaster(raster, 2 * (forms[0]?.stream.contents.length ?? Infinity));
    forms.push({
      stream: withData(image.stream, flate.data, { ...entries, ...flate.entries }),
      decoded,
      penalty: PENALTY.resampled,
    });
  }
  return forms;
}

function decodeLarge(
  image: StoredImage,
  colours: StoredImage['colours']['decodeAs'],
  host: Host,
): Promise<Raster | undefined> | undefined {
  return image.width * image.height > MAX_PDFIUM_PIXELS ? undefined : decodeWithPdfium(image, colours, host);
}

/** The smallest form of an image that meets the quality, or undefined if that is the one that it has. */
export async function shrinkImage(job: ImageJob, host: Host): Promise<ShrunkImage | undefined> {
  const { image, quality } = job;
  const { dict, contents } = image.stream;
  const forms: (ShrunkImage & { penalty: number })[] = [{ stream: image.stream, penalty: 1 }];
  const cost = ({ stream, penalty }: (typeof forms)[number]): number => stream.contents.length * penalty;

  if (contents.length >= MIN_LOSSY_BYTES && !mustStayExact(job)) {
    if (image.isBilevel) {
      const isDone = image.codec === 'JBIG2Decode' && targetSize(job, BILEVEL_DPI).width * 1.5 > image.width;
      const pixels = isDone ? undefined : await decodeLarge(image, { ColorSpace: 'DeviceGray' }, host);
      if (pixels) forms.push({ stream: await asBilevel(job, pixels, host), penalty: 1 });
    } else if (quality) forms.push(...(await lossyForms(job, quality, host)));
  }

  const ceiling = Math.min(...forms.map(cost));
  if (image.codec !== 'FlateDecode' || ceiling > contents.length * BEST_REPACKING) {
    const allowsPalette = image.colours.isDirect && !mustStayExact(job) && !valueAt(dict, 'Decode');
    const repacked = repackImage(image, ceiling * 1.2, allowsPalette ? rawAt(dict, 'ColorSpace') : undefined);
    if (repacked) forms.push({ stream: repacked, penalty: 1 });
  }
  const best = forms.reduce((a, b) => (cost(b) < cost(a) ? b : a));
  return best.stream === image.stream ? undefined : best;
}
