import { quantile } from '../plane';

const SAMPLED_ROWS = 200;
/** Darkness below this is the paper's grain. */
const FAINTEST_STROKE = 0.06;
/** What shows through from the back can be half of all strokes, so the middle one will not do. */
const USUAL_RANK = 0.8;
const FEWEST_STROKES = 30;
const FULL_DEPTH = 0.7;

/**
 * How dark the page's ordinary strokes are, from 0 to 1. Each stroke that a row crosses counts once, so a
 * black panel weighs no more than a pencil line.
 */
export function usualInkDepth(width: number, height: number, darknessAt: (at: number) => number): number {
  const depths: number[] = [];
  for (let y = 0; y < height; y += Math.ceil(height / SAMPLED_ROWS)) {
    for (let at = y * width, depth = 0; at < (y + 1) * width; at++) {
      const here = darknessAt(at);
      if (here > FAINTEST_STROKE) depth = Math.max(depth, here);
      else if (depth > 0 && here < FAINTEST_STROKE / 2) {
        depths.push(depth);
        depth = 0;
      }
    }
  }
  return depths.length < FEWEST_STROKES ? FULL_DEPTH : quantile(depths, USUAL_RANK);
}
