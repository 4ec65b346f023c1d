import type { Raster } from './host';
import type { Box } from './maths/geometry';

/** Clockwise degrees. */
export type Turn = 0 | 90 | 180 | 270;

export const addTurns = (a: number, b: number): Turn => ((((a + b) % 360) + 360) % 360) as Turn;

export function blankRaster(width: number, height: number, channels: Raster['channels']): Raster {
  return { width, height, channels, data: new Uint8Array(width * height * channels) };
}

export const luma = (red: number, green: number, blue: number): number =>
  (77 * red + 150 * green + 29 * blue + 128) >> 8;

/** Ignores alpha. */
export function toGrey(raster: Raster): Raster {
  const { width, height, channels, data } = raster;
  if (channels === 1) return raster;
  const grey = blankRaster(width, height, 1);
  const target = grey.data;
  for (let to = 0, from = 0; to < target.length; to++, from += channels) {
    target[to] = luma(data[from]!, data[from + 1]!, data[from + 2]!);
  }
  return grey;
}

/** Leaves the colours as they are, whatever their opacity was. */
export function withoutAlpha(raster: Raster): Raster {
  if (raster.channels !== 4) return raster;
  const opaque = blankRaster(raster.width, raster.height, 3);
  const [source, target] = [raster.data, opaque.data];
  for (let from = 0, to = 0; to < target.length; from += 4) {
    for (let channel = 0; channel < 3; channel++) target[to++] = source[from + channel]!;
  }
  return opaque;
}

/** `box` is in whole pixels and lies inside the raster. */
export function cropRaster({ width, channels, data }: Raster, box: Box): Raster {
  const part = blankRaster(box.right - box.left, box.bottom - box.top, channels);
  for (let y = box.top; y < box.bottom; y++) {
    const row = data.subarray((y * width + box.left) * channels, (y * width + box.right) * channels);
    part.data.set(row, (y - box.top) * row.length);
  }
  return part;
}

export function turnRaster(raster: Raster, turn: Turn): Raster {
  if (turn === 0) return raster;
  const { width, height, channels, data } = raster;
  const turned = turn === 180 ? blankRaster(width, height, channels) : blankRaster(height, width, channels);
  const [start, across, down] = {
    90: [(height - 1) * width, -width, 1] as const,
    180: [width * height - 1, -1, -width] as const,
    270: [width - 1, width, -1] as const,
  }[turn];
  const target = turned.data;
  for (let y = 0, to = 0; y < turned.height; y++) {
    for (let x = 0; x < turned.width; x++) {
      const from = (start + y * down + x * across) * channels;
      for (let channel = 0; channel < channels; channel++) target[to++] = data[from + channel]!;
    }
  }
  return turned;
}

/** For a raster with alpha. Resampling leaves a solid picture a shade short of full opacity. */
export function isOpaque({ data }: Raster): boolean {
  for (let alpha = 3; alpha < data.length; alpha += 4) if (data[alpha]! < 240) return false;
  return true;
}
