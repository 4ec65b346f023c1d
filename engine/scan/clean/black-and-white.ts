import type { Raster } from '../../host';
import { blankRaster } from '../../raster';
import { blankPlane, clamp, enlargedRows } from '../plane';
import { blur, spreadHighs } from '../plane-filters';
import { forEachRegion } from '../regions';
import { type Darkness, measureDarkness } from './darkness';
import { usualInkDepth } from './ink-depth';

/** A stroke ends where it has faded to this share of its own darkest, so faint and bold ink keep their width. */
const STROKE_EDGE = 0.4;
/** Nothing is ink below this many times the paper's grain, or this share of the page's usual ink within these bounds. */
const FLOOR_SHARE = 0.27;
const LEAST_OVER_GRAIN = 3;
const [LOWEST_FLOOR, HIGHEST_FLOOR] = [0.04, 0.15];
const FAINTEST_MARK = 0.08;
/** A mark is plainly ink when it is this dark and this steep against the page's usual ink. */
const PLAIN_DEPTH = 0.55;
const PLAIN_STEEPNESS = 0.5;
/** A fainter one, such as pencil, must stand on clean paper and be sharp, as what shows through from the back is not. */
const FAINT_OVER_GRAIN = 15;
const FAINT_SHARPNESS = 0.7;
const FAINT_PIXELS = 25;
/** A shape with this much of its outline on the picture's border is the desk showing, not print. */
const DESK_CONTACT = 0.3;

interface Mark {
  size: number;
  depth: number;
  /** The mean gradient along its outline. */
  steepness: number;
  outline: number;
  grain: number;
  isDesk: boolean;
}

/** Black ink on white: one channel holding only 0 and 255. */
export function toBlackAndWhite(page: Raster): Raster {
  const measured = measureDarkness(page);
  const inkDepth = usualInkDepth(page.width, page.height, (at) => measured.darkness.data[at]!);
  const mask = markStrokes(measured, clamp(FLOOR_SHARE * inkDepth, LOWEST_FLOOR, HIGHEST_FLOOR));
  const marks: Mark[] = [];
  forEachRegion(mask, page.width, (pixels) => marks.push(measureMark(pixels, mask, measured)));

  const isInk = inkTest(marks, inkDepth);
  const result = blankRaster(page.width, page.height, 1);
  result.data.fill(255);
  let next = 0;
  forEachRegion(mask, page.width, (pixels) => {
    if (isInk(marks[next++]!)) for (let i = 0; i < pixels.length; i++) result.data[pixels[i]!] = 0;
  });
  return result;
}

function markStrokes({ darkness, grain }: Darkness, floor: number): Uint8Array {
  const { width, height, data } = darkness;
  const peaks = blankPlane(Math.ceil(width / 2), Math.ceil(height / 2));
  for (let y = 0; y < height; y++) {
    for (let x = 0, to = (y >> 1) * peaks.width; x < width; x++) {
      const here = data[y * width + x]!;
      if (here > floor && here > peaks.data[to + (x >> 1)]!) peaks.data[to + (x >> 1)] = here;
    }
  }
  const peakAt = enlargedRows(blur(spreadHighs(peaks, 1), 1), width, height);
  const grainAt = enlargedRows(grain, width, height);
  const mask = new Uint8Array(data.length);
  for (let y = 0; y < height; y++) {
    const [peak, rough] = [peakAt(y), grainAt(y)];
    for (let x = 0, at = y * width; x < width; x++, at++) {
      const here = data[at]!;
      if (here > floor && here > STROKE_EDGE * peak[x]! && here > LEAST_OVER_GRAIN * rough[x]!) mask[at] = 1;
    }
  }
  return mask;
}

function measureMark(pixels: Int32Array, mask: Uint8Array, { darkness, grain }: Darkness): Mark {
  const { width, height, data } = darkness;
  let [depth, gradients, outline, contact, roughness] = [0, 0, 0, 0, 0];
  for (let i = 0; i < pixels.length; i++) {
    const at = pixels[i]!;
    const y = Math.floor(at / width);
    const x = at - y * width;
    depth = Math.max(depth, data[at]!);
    roughness +=
      grain.data[
        Math.floor((y * grain.height) / height) * grain.width + Math.floor((x * grain.width) / width)
      ]!;
    if (x === 0 || y === 0 || x === width - 1 || y === height - 1) contact++;
    else if (!(mask[at - 1] && mask[at + 1] && mask[at - width] && mask[at + width])) {
      gradients += Math.sqrt(
        (data[at + 1]! - data[at - 1]!) ** 2 + (data[at + width]! - data[at - width]!) ** 2,
      );
      outline++;
    }
  }
  const size = pixels.length;
  const isDesk = contact >= DESK_CONTACT * (outline + contact);
  return { size, depth, steepness: gradients / (outline || 1), outline, grain: roughness / size, isDesk };
}

function inkTest(marks: Mark[], inkDepth: number): (mark: Mark) => boolean {
  const isDark = ({ depth }: Mark): boolean => depth > PLAIN_DEPTH * inkDepth;
  let [outline, sharpness] = [Number.EPSILON, 0];
  for (const mark of marks.filter(isDark)) {
    outline += mark.outline;
    sharpness += (mark.outline * mark.steepness) / mark.depth;
  }
  sharpness /= outline;
  return (mark) => {
    if (mark.isDesk || mark.depth < Math.max(FAINTEST_MARK, (LEAST_OVER_GRAIN + 1) * mark.grain))
      return false;
    if (isDark(mark) && mark.steepness > PLAIN_STEEPNESS * sharpness * inkDepth) return true;
    const isSharp = mark.steepness > FAINT_SHARPNESS * sharpness * mark.depth;
    return isSharp && mark.size > FAINT_PIXELS && mark.depth > FAINT_OVER_GRAIN * mark.grain;
  };
}
