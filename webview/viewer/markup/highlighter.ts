import { type Box, boxAround, type TextRun, textOf } from '../../pdfjs/page-geometry';
import { boxesOf, characterNear } from '../text-geometry';

type Point = [x: number, y: number];

/** In points: a drag that starts this near to text highlights it, and one further off scrolls. */
const REACH = 6;
/** The height of a freehand band, about one line of print. */
const BAND_HEIGHT = 12;
/** Letters of scripts that put spaces between words. Elsewhere a highlight ends where the finger does. */
const WORD_CHARACTER = /[^\s\u3000-\u9fff]/;

/** The boxes that a drag from `from` highlights on reaching a point, or undefined if it should scroll. */
export function startHighlight(runs: TextRun[], from: Point): ((to: Point) => Box[]) | undefined {
  const text = textOf(runs);
  if (text.trim() === '') {
    // A scan has no words to follow.
    return ([x, y]) => [
      boxAround([
        [from[0], Math.min(from[1], y) - BAND_HEIGHT / 2],
        [x, Math.max(from[1], y) + BAND_HEIGHT / 2],
      ]),
    ];
  }
  const first = characterNear(runs, from);
  if (first.distance > REACH) return undefined;
  return (to) => {
    const last = characterNear(runs, to);
    let [start, end] = [Math.min(first.offset, last.offset), Math.max(first.offset, last.offset) + 1];
    const isInWord = (at: number): boolean => [at - 1, at].every((i) => WORD_CHARACTER.test(text.charAt(i)));
    while (isInWord(start)) start--;
    while (isInWord(end)) end++;
    return boxesOf(runs, { start, end });
  };
}
