import type { Ink } from '#contract/markup';

export type Strokes = Ink['strokes'];
type Point = [x: number, y: number];

/** In points: the room that a signature line usually gives, and a ballpoint's line. */
const ROOM = { width: 140, height: 44 };
const LINE_WIDTH = 1.3;

/** Cuts each corner once, since a finger is sampled too seldom to look like a pen. */
export function smooth(stroke: Point[]): Point[] {
  const cuts = stroke.slice(1).flatMap(([x, y], index): Point[] => {
    const [fromX, fromY] = stroke[index] as Point;
    return [0.25, 0.75].map((part) => [fromX + (x - fromX) * part, fromY + (y - fromY) * part]);
  });
  return cuts.length === 0 ? stroke : [stroke[0] as Point, ...cuts, stroke.at(-1) as Point];
}

/** What was drawn on the pad, at the size of a signature and centred on the origin. */
export function toSignature(drawn: Strokes): Ink {
  const points = drawn.flat();
  const span = (axis: 0 | 1): { middle: number; length: number } => {
    const low = points.reduce((least, point) => Math.min(least, point[axis]), Infinity);
    const high = points.reduce((most, point) => Math.max(most, point[axis]), -Infinity);
    return { middle: (low + high) / 2, length: high - low };
  };
  const [across, down] = [span(0), span(1)];
  const scale = Math.min(1, ROOM.width / across.length, ROOM.height / down.length);
  const fit = (value: number, middle: number): number => Math.round((value - middle) * scale * 100) / 100;
  return {
    lineWidth: LINE_WIDTH,
    strokes: drawn.map((stroke) =>
      smooth(stroke).map(([x, y]) => [fit(x, across.middle), fit(y, down.middle)]),
    ),
  };
}
