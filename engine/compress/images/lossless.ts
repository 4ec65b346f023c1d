import { PDFHexString, type PDFRawStream } from '@cantoo/pdf-lib';
import type { Raster } from '../../host';
import type { Entries } from '../../pdf/objects';
import { applyPngPredictor, type RowLayout, rowBytesOf } from '../../pdf/predictor';
import { deflate, deflateQuickly, plainData, withData } from '../streams';
import type { StoredImage } from './stored-image';

/** Data, and the dictionary entries that describe it. */
export interface Encoding {
  data: Uint8Array;
  entries: Entries;
}

const PNG_PREDICTOR = 15;
const PREDICTOR_ENTRY_BYTES = 60;
const PALETTE_SIZE = 256;

/** Drawings deflate best as they are, and photographs after prediction. */
export function flateSamples(samples: Uint8Array, layout: RowLayout, ceiling = Infinity): Encoding {
  const predicted = applyPngPredictor(samples, layout);
  const [asItIs, withPredictor] = [deflateQuickly(samples), deflateQuickly(predicted)];
  const predict = withPredictor.length + PREDICTOR_ENTRY_BYTES < asItIs.length;
  const quick = predict ? withPredictor : asItIs;
  const DecodeParms = {
    Predictor: PNG_PREDICTOR,
    Columns: layout.columns,
    Colors: layout.colours,
    BitsPerComponent: layout.bits,
  };
  return {
    // Thorough deflating is slow, and gains too little to matter to a candidate that is over the ceiling.
    data: quick.length > ceiling ? quick : deflate(predict ? predicted : samples),
    entries: { Filter: 'FlateDecode', DecodeParms: predict ? DecodeParms : undefined },
  };
}

function toPalette(rgb: Uint8Array): { indexes: Uint8Array; palette: Uint8Array } | undefined {
  const indexes = new Uint8Array(rgb.length / 3);
  const places = new Map<number, number>();
  for (let at = 0, last = -1, index = 0; at < indexes.length; at++) {
    const colour = (rgb[3 * at]! << 16) | (rgb[3 * at + 1]! << 8) | rgb[3 * at + 2]!;
    if (colour !== last) {
      index = places.get(colour) ?? places.set(colour, places.size).size - 1;
      if (index === PALETTE_SIZE) return undefined;
      last = colour;
    }
    indexes[at] = index;
  }
  return {
    indexes,
    palette: Uint8Array.from([...places.keys()].flatMap((colour) => [colour >> 16, colour >> 8, colour])),
  };
}

export function flateRaster({ width, channels, data }: Raster, ceiling: number): Encoding {
  return flateSamples(data, { columns: width, colours: channels, bits: 8 }, ceiling);
}

/** The same pixels in fewer bytes, with a palette if they have few colours. `paletteBase` allows one. */
export function repackImage(
  image: StoredImage,
  ceiling: number,
  paletteBase: Entries[string],
): PDFRawStream | undefined {
  const layout = {
    columns: image.width,
    colours: image.isBilevel ? 1 : image.colours.stored,
    bits: image.bits,
  };
  const length = rowBytesOf(layout) * image.height;
  const samples = length > 0 ? plainData(image.stream)?.subarray(0, length) : undefined;
  if (samples?.length !== length) return undefined;

  const indexed = paletteBase && layout.colours === 3 && layout.bits === 8 && toPalette(samples);
  if (!indexed) {
    const { data, entries } = flateSamples(samples, layout, ceiling);
    return withData(image.stream, data, entries);
  }
  const { data, entries } = flateSamples(indexed.indexes, { ...layout, colours: 1 }, ceiling);
  const ColorSpace = [
    'Indexed',
    paletteBase,
    indexed.palette.length / 3 - 1,
    PDFHexString.fromBytes(indexed.palette),
  ];
  return withData(image.stream, data, { ...entries, ColorSpace });
}
