import type { Raster } from '../../host';
import { blankRaster, toGrey } from '../../raster';
import { clamp, enlargedRows, type Plane, ramp } from '../plane';
import { usualInkDepth } from './ink-depth';
import { estimatePaper } from './paper';

/** Anything this bright against blank paper becomes white, and the grain of the paper with it. */
const WHITE_POINT = 0.935;
/** The darkest print is stretched towards black, but never from lighter than this, which would blacken pencil. */
const HIGHEST_BLACK_POINT = 0.3;
const BLACK_SHARE = 0.002;
/** Mid-tones on paper are deepened until the page's usual ink is this light, by a gamma within these bounds. */
const INK_TONE = 0.25;
const [LEAST_GAMMA, MOST_GAMMA] = [1.2, 3.5];
const SHARPENING = 0.7;
/** Differences between channels below the first level are the sensor's noise; from the second they are colour. */
const [NOISE_TINT, REAL_TINT] = [8, 24];
const SATURATION = 1.2;
/** Deepened ink would turn grey unless its colour grew too. */
const TINT_DEEPENING = 0.6;

/** Takes out shadows and the colour of the light, so that paper is white. Ink, stamps and pictures stay. */
export function whiten(page: Raster): Raster {
  const { blank, bare } = estimatePaper(page);
  const even = evenLight(page, blank);
  const { width, height, data } = even;
  const grey = toGrey(even).data;
  const blackPoint = blackPointOf(grey);
  const stretch = (level: number): number => ramp(level, blackPoint, WHITE_POINT);
  const ink = stretch(1 - usualInkDepth(width, height, (at) => 1 - grey[at]! / 255));
  const gamma = clamp(Math.log(INK_TONE) / Math.log(Math.min(ink, 0.99)), LEAST_GAMMA, MOST_GAMMA);
  const pictureTones = Float32Array.from({ length: 256 }, (_, level) => 255 * stretch(level / 255));
  const deepening = pictureTones.map((tone) => tone - 255 * (tone / 255) ** gamma);
  const bareAt = enlargedRows(bare, width, height);
  const vividness = Float32Array.from(
    { length: 256 },
    (_, tint) => SATURATION * ramp(tint, NOISE_TINT, REAL_TINT),
  );
  const white = Math.round(255 * WHITE_POINT);
  const target = new Uint8ClampedArray(data.buffer);
  for (let y = 0; y < height; y++) {
    const onPaper = bareAt(y);
    const above = y > 0 ? -width : 0;
    const below = y < height - 1 ? width : 0;
    for (let x = 0, at = y * width; x < width; x++, at++) {
      const light = grey[at]!;
      const around =
        grey[at + above]! +
        grey[at + below]! +
        grey[x > 0 ? at - 1 : at]! +
        grey[x < width - 1 ? at + 1 : at]!;
      if (light > white && around > 4 * white && data[3 * at + 2]! > white - NOISE_TINT) {
        data[3 * at] = data[3 * at + 1] = data[3 * at + 2] = 255;
        continue;
      }
      const sharp = clamp(light + SHARPENING * (light - around / 4), 0, 255) | 0;
      const tone = pictureTones[sharp]! - onPaper[x]! * deepening[sharp]!;
      const red = data[3 * at]!;
      const green = data[3 * at + 1]!;
      const blue = data[3 * at + 2]!;
      const vivid =
        vividness[Math.max(red, green, blue) - Math.min(red, green, blue)]! *
        (1 + onPaper[x]! * (gamma - LEAST_GAMMA) * TINT_DEEPENING);
      target[3 * at] = tone + (red - light) * vivid;
      target[3 * at + 1] = tone + (green - light) * vivid;
      target[3 * at + 2] = tone + (blue - light) * vivid;
    }
  }
  return even;
}

/** Divides each channel by what blank paper would show there. */
function evenLight(page: Raster, blank: Plane[]): Raster {
  const { width, height, data } = page;
  const even = blankRaster(width, height, 3);
  const target = even.data;
  const gainsAt = blank.map((plane) =>
    enlargedRows({ ...plane, data: plane.data.map((level) => 255 / Math.max(level, 1)) }, width, height),
  );
  for (let y = 0; y < height; y++) {
    for (const [channel, gainAt] of gainsAt.entries()) {
      const gains = gainAt(y);
      for (let x = 0, at = 3 * y * width + channel; x < width; x++, at += 3) {
        const excess = ((data[at]! * gains[x]!) | 0) - 255;
        target[at] = 255 + (excess & (excess >> 31));
      }
    }
  }
  return even;
}

function blackPointOf(grey: Uint8Array): number {
  const counts = new Uint32Array(256);
  for (let at = 0; at < grey.length; at++) counts[grey[at]!]!++;
  let darkest = 0;
  for (let seen = counts[0]!; seen < BLACK_SHARE * grey.length; seen += counts[darkest]!) darkest++;
  return Math.min(darkest / 255, HIGHEST_BLACK_POINT);
}
