import type { Raster } from '../host';
import { blankRaster } from '../raster';
import { clamp } from './plane';
import { distance, type Perspective, perspectiveOnto, type Quad } from './quad';

/** Up to this many source pixels to one, plain interpolation drops no stroke. */
const MOST_SHRINK_PER_SAMPLE = 1.5;
const MAX_SAMPLES = 3;

/** Resamples the part of a photo inside `quad`, in pixels, to an RGB rectangle. Alpha is flattened onto white. */
export function flatten(photo: Raster, quad: Quad, width: number, height: number): Raster {
  const [a, b, c, d] = quad;
  const shrink =
    Math.max((distance(a, b) + distance(d, c)) / width, (distance(a, d) + distance(b, c)) / height) / 2;
  const samples = Math.min(MAX_SAMPLES, Math.ceil(shrink / MOST_SHRINK_PER_SAMPLE));
  const perspective = perspectiveOnto(quad);
  const page = blankRaster(width, height, 3);
  const row = new Float32Array(width * 3);
  const share = 1 / samples ** 2;
  for (let y = 0; y < height; y++) {
    row.fill(0);
    for (let sample = 0; sample < samples * samples; sample++) {
      const u = ((sample % samples) + 0.5) / samples / width;
      const v = (y + (Math.floor(sample / samples) + 0.5) / samples) / height;
      addRow(photo, perspective, u, v, row);
    }
    const { data } = page;
    for (let i = 0, to = y * row.length; i < row.length; i++) data[to++] = row[i]! * share + 0.5;
  }
  return page;
}

/** Adds one bilinear sample to each pixel of `row`. Beyond the photo, its border carries on. */
function addRow(
  photo: Raster,
  { a, b, c, d, e, f, g, h }: Perspective,
  firstU: number,
  v: number,
  row: Float32Array,
): void {
  const { width, height, channels, data } = photo;
  const stepU = 3 / row.length;
  const nextChannel = channels === 1 ? 0 : 1;
  for (let to = 0, u = firstU; to < row.length; u += stepU) {
    const w = 1 / (g * u + h * v + 1);
    let x = (a * u + b * v + c) * w - 0.5;
    let y = (d * u + e * v + f) * w - 0.5;
    if (!(x >= 0 && y >= 0 && x < width - 1 && y < height - 1)) {
      x = clamp(x, 0, width - 1);
      y = clamp(y, 0, height - 1);
    }
    const left = x | 0;
    const top = y | 0;
    const across = x - left;
    const down = y - top;
    const right = left < width - 1 ? channels : 0;
    const below = top < height - 1 ? width * channels : 0;
    let at = (top * width + left) * channels;
    const opacity = channels === 4 ? data[at + 3]! * (1 / 255) : 1;
    for (let channel = 0; channel < 3; channel++, at += nextChannel) {
      const upper = data[at]! + (data[at + right]! - data[at]!) * across;
      const lower = data[at + below]! + (data[at + below + right]! - data[at + below]!) * across;
      row[to++]! += 255 + (upper + (lower - upper) * down - 255) * opacity;
    }
  }
}
