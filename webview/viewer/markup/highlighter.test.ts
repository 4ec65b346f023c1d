import { expect, test } from 'vitest';
import type { TextRun } from '../../pdfjs/page-geometry';
import { startHighlight } from './highlighter';

/** Every character is ten points wide. */
function line(text: string, y: number): TextRun {
  const edges = Float32Array.from({ length: text.length + 1 }, (_, index) => index * 10);
  const shape = { x: 100, y, angle: 0, length: text.length * 10, height: 12, edges };
  return { text, endsLine: true, fontFamily: 'serif', naturalLength: 1, ...shape };
}

const runs = [line('one two three', 100), line('four five', 120)];

test('a drag highlights whole words, a box for each line, in either direction', () => {
  const boxes = [
    { x: 140, y: 100, width: 90, height: 12 },
    { x: 100, y: 120, width: 40, height: 12 },
  ];
  expect(startHighlight(runs, [155, 105])?.([112, 125])).toEqual(boxes);
  expect(startHighlight(runs, [112, 125])?.([155, 105])).toEqual(boxes);
});

test('a drag that starts away from the text is left to scroll', () => {
  expect(startHighlight(runs, [400, 400])).toBeUndefined();
});

test('on a page without text, a drag draws a band', () => {
  expect(startHighlight([], [100, 100])?.([200, 100])).toEqual([{ x: 100, y: 94, width: 100, height: 12 }]);
});
