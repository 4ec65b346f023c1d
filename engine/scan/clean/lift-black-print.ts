import type { Raster } from '../../host';
import { blankRaster, luma, toGrey } from '../../raster';
import { forEachRegion } from '../regions';
import { estimatePaper } from './paper';

const STROKE_EDGE = 180;
/** Black print has a pixel this dark, and on average no more than this between its channels. */
const BLACK_CORE = 120;
const MOST_TINT = 32;
/** The grey fringe of a stroke goes with it. */
const FRINGE = 1;

/**
 * Splits a whitened page into its black print, as 0 on 255, and all the rest. Marks go one way or the other
 * whole; colour, pencil and whatever touches a picture stay behind. `enlarged` is the same page with more pixels.
 */
export function liftBlackPrint(page: Raster, enlarged: Raster): { print: Raster; rest: Raster } {
  const { width, height } = enlarged;
  const { bare } = estimatePaper(enlarged);
  const print = blankRaster(width, height, 1);
  print.data.fill(255);
  const covered = new Uint8Array(page.width * page.height + FRINGE * (page.width + 1));
  const placeIn = (other: { width: number; height: number }, at: number): number =>
    Math.floor((Math.floor(at / width) * other.height) / height) * other.width +
    Math.floor(((at % width) * other.width) / width);

  const grey = toGrey(enlarged).data;
  const marks = new Uint8Array(grey.length);
  for (let at = 0; at < grey.length; at++) if (grey[at]! < STROKE_EDGE) marks[at] = 1;
  forEachRegion(marks, width, (pixels) => {
    if (!isBlack(enlarged, pixels) || pixels.some((at) => bare.data[placeIn(bare, at)] === 0)) return;
    for (const at of pixels) {
      print.data[at] = 0;
      const under = placeIn(page, at);
      for (let row = under - FRINGE * page.width; row <= under + FRINGE * page.width; row += page.width) {
        for (let near = Math.max(0, row - FRINGE); near <= row + FRINGE; near++) covered[near] = 1;
      }
    }
  });
  return { print, rest: paintOut(page, covered) };
}

function isBlack({ data, channels }: Raster, pixels: Int32Array): boolean {
  const next = channels === 1 ? 0 : 1;
  let [darkest, tint] = [255, 0];
  for (const pixel of pixels) {
    const red = data[pixel * channels]!;
    const green = data[pixel * channels + next]!;
    const blue = data[pixel * channels + 2 * next]!;
    darkest = Math.min(darkest, luma(red, green, blue));
    tint += Math.max(red, green, blue) - Math.min(red, green, blue);
  }
  return darkest < BLACK_CORE && tint < MOST_TINT * pixels.length;
}

/** The print lay on bare paper, which is white by now. */
function paintOut(page: Raster, covered: Uint8Array): Raster {
  const data = new Uint8Array(page.data);
  for (let at = 0; at < covered.length; at++) {
    if (covered[at])
      for (let channel = 0; channel < page.channels; channel++) data[at * page.channels + channel] = 255;
  }
  return { ...page, data };
}
