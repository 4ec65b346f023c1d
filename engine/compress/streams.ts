import { type PDFContext, PDFRawStream, type PDFRef } from '@cantoo/pdf-lib';
import { deflate } from '../pdf/codecs/deflate';
import { decodeStream } from '../pdf/decode-stream';
import { asName, type Entries, itemsAt, setEntries } from '../pdf/objects';

const LOSSLESS_FILTERS = ['FlateDecode', 'LZWDecode', 'ASCII85Decode', 'ASCIIHexDecode', 'RunLengthDecode'];

/** Larger streams are copied as they are, which bounds memory. */
const MAX_DECODED_BYTES = 128 * 2 ** 20;

export const filtersOf = (stream: PDFRawStream): string[] =>
  itemsAt(stream.dict, 'Filter').map((filter) => asName(filter) ?? '');

const isLossless = (filter: string): boolean => LOSSLESS_FILTERS.includes(filter);

export function streamsOf(context: PDFContext): [PDFRef, PDFRawStream][] {
  return context
    .enumerateIndirectObjects()
    .filter((entry): entry is [PDFRef, PDFRawStream] => entry[1] instanceof PDFRawStream);
}

/** Undefined for a stream that is damaged, too large or in an image codec. Such a stream is left as it is. */
export function plainData(stream: PDFRawStream): Uint8Array | undefined {
  if (!filtersOf(stream).every(isLossless)) return undefined;
  try {
    return decodeStream(stream, MAX_DECODED_BYTES);
  } catch {
    return undefined;
  }
}

/** A copy of `stream` with other data, and with only the filter that `entries` names. */
export function withData(stream: PDFRawStream, data: Uint8Array, entries: Entries): PDFRawStream {
  const dict = stream.dict.clone();
  setEntries(dict, { Filter: undefined, DecodeParms: undefined, DL: undefined, ...entries });
  return PDFRawStream.of(dict, data);
}

const FILTER_ENTRY_BYTES = '/Filter/FlateDecode'.length;

export async function withPlainData(
  stream: PDFRawStream,
  data: Uint8Array,
  entries: Entries = {},
): Promise<PDFRawStream> {
  const packed = await deflate(data);
  return packed.length + FILTER_ENTRY_BYTES < data.length
    ? withData(stream, packed, { ...entries, Filter: 'FlateDecode' })
    : withData(stream, data, entries);
}
