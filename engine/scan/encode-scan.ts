import type { ImageCodec, Raster } from '../host';
import { jpegImage } from '../merge/images/jpeg';
import type { PdfImage } from '../merge/images/pdf-image';
import { toBilevel } from '../pdf/bilevel';
import { encodeJbig2 } from '../pdf/jbig2-encoder';

/** A cleaned page is to stay under 250 KB with its text layer. */
const CLEAN_PAGE_BYTES = 235_000;
const CLEAN_QUALITIES = [75, 60, 45, 35, 28];
const PHOTO_QUALITY = 85;

/** A page ready to be stored. */
export interface Sheet {
  raster: Raster;
  kind: 'photo' | 'clean' | 'bilevel';
}

export async function sheetAsJpeg({ raster, kind }: Sheet, codec: ImageCodec): Promise<Uint8Array> {
  if (kind === 'photo') return codec.encodeJpeg(raster, PHOTO_QUALITY);
  let jpeg: Uint8Array | undefined;
  for (const quality of CLEAN_QUALITIES) {
    jpeg = await codec.encodeJpeg(raster, quality);
    if (jpeg.length <= CLEAN_PAGE_BYTES) break;
  }
  return jpeg!;
}

export async function sheetAsPdfImage(sheet: Sheet, codec: ImageCodec): Promise<PdfImage> {
  if (sheet.kind !== 'bilevel') return jpegImage(await sheetAsJpeg(sheet, codec))!;
  const { width, height } = sheet.raster;
  const encoding = { Filter: 'JBIG2Decode', BitsPerComponent: 1 };
  return { width, height, orientation: 1, channels: 1, encoding, data: encodeJbig2(toBilevel(sheet.raster)) };
}
