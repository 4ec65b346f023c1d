import type { Raster } from '../host';

/** A one-bit image as PDF's DeviceGray holds it: rows padded to whole bytes, high bit first, 1 for white. */
export interface Bilevel {
  readonly width: number;
  readonly height: number;
  readonly data: Uint8Array;
}

/** Pixels whose first channel is 128 or more become white. */
export function toBilevel({ width, height, channels, data }: Raster): Bilevel {
  const rowBytes = (width + 7) >> 3;
  const bits = new Uint8Array(rowBytes * height);
  for (let y = 0, source = 0; y < height; y++) {
    for (let x = 0; x < width; x++, source += channels) {
      bits[y * rowBytes + (x >> 3)]! |= (data[source]! & 0x80) >> (x & 7);
    }
  }
  return { width, height, data: bits };
}
