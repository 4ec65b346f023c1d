import type { TextRange } from '#contract/text-search';
import { type Box, boxAround, type TextRun } from '../pdfjs/page-geometry';

const lengthOf = ({ text, endsLine }: TextRun): number => text.length + (endsLine ? 1 : 0);

function cornersOf({ x, y, angle, height, edges }: TextRun, start: number, end: number): [number, number][] {
  const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
  return [edges[start] as number, edges[end] as number].flatMap((along) =>
    [0, height].map((down): [number, number] => [x + along * cos - down * sin, y + along * sin + down * cos]),
  );
}

/** A box for each line of a stretch of text. */
export function boxesOf(runs: TextRun[], { start, end }: TextRange): Box[] {
  const boxes: Box[] = [];
  let line: [number, number][] = [];
  let offset = 0;
  for (const run of runs) {
    if (offset >= end) break;
    const [from, to] = [Math.max(0, start - offset), Math.min(run.text.length, end - offset)];
    if (from < to && run.text.trim()) line.push(...cornersOf(run, from, to));
    if (run.endsLine && line.length > 0) {
      boxes.push(boxAround(line));
      line = [];
    }
    offset += lengthOf(run);
  }
  return line.length > 0 ? [...boxes, boxAround(line)] : boxes;
}

/** The character nearest to a point, and how far from the point it is. */
export function characterNear(
  runs: TextRun[],
  [x, y]: [number, number],
): { offset: number; distance: number } {
  let nearest = { offset: 0, distance: Infinity };
  let offset = 0;
  for (const run of runs) {
    const [cos, sin] = [Math.cos(run.angle), Math.sin(run.angle)];
    const along = (x - run.x) * cos + (y - run.y) * sin;
    const down = (y - run.y) * cos - (x - run.x) * sin;
    const distance = Math.hypot(
      Math.max(0, -along, along - run.length),
      Math.max(0, -down, down - run.height),
    );
    if (distance < nearest.distance && run.text.trim()) {
      const direction = (run.edges[0] as number) > 0 ? -1 : 1;
      const passed = run.edges.findLastIndex((edge) => (along - edge) * direction >= 0);
      nearest = { offset: offset + Math.min(run.text.length - 1, Math.max(0, passed)), distance };
    }
    offset += lengthOf(run);
  }
  return nearest;
}
