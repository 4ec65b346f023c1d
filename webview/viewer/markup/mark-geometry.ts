import type { Mark } from '#contract/markup';
import { type Box, boxAround, grow } from '../../pdfjs/page-geometry';

export type MovableMark = Exclude<Mark, { kind: 'highlight' }>;
export type InkMark = Extract<Mark, { kind: 'ink' }>;

export function inkBox({ strokes, lineWidth }: InkMark): Box {
  return grow(boxAround(strokes.flat()), lineWidth / 2);
}

export function moved(mark: MovableMark, across: number, down: number): MovableMark {
  if (mark.kind === 'text') return { ...mark, x: mark.x + across, y: mark.y + down };
  return { ...mark, strokes: mark.strokes.map((stroke) => stroke.map(([x, y]) => [x + across, y + down])) };
}

/** About its top left corner. */
export function scaled(mark: MovableMark, factor: number): MovableMark {
  if (mark.kind === 'text') return { ...mark, fontSize: mark.fontSize * factor };
  const { x: left, y: top } = inkBox(mark);
  return {
    ...mark,
    lineWidth: mark.lineWidth * factor,
    strokes: mark.strokes.map((stroke) =>
      stroke.map(([x, y]) => [left + (x - left) * factor, top + (y - top) * factor]),
    ),
  };
}
