import type { Point, Quad } from '../quad';
import type { Scene } from './scene';

const MAX_LINES = 48;
const ANGLES = 180;
const CELL = 2;
/** An edge's own direction is good to about this many degrees. */
const ANGLE_SLACK = 4;
const WEAKEST_EDGE = 0.1;
const LEAST_VOTES = 9;
/** A line takes up the edges within this distance and cosine, so that they found no other. */
const CLAIM_DISTANCE = 2;
const CLAIM_ALIGNMENT = 0.97;

/** A point on the line and its unit direction. */
export interface Line {
  x: number;
  y: number;
  dx: number;
  dy: number;
}

export interface WeightedPoint {
  x: number;
  y: number;
  weight: number;
}

const COS = Float32Array.from({ length: ANGLES }, (_, angle) => Math.cos((angle * Math.PI) / ANGLES));
const SIN = Float32Array.from({ length: ANGLES }, (_, angle) => Math.sin((angle * Math.PI) / ANGLES));

/** The scene's straight edges, strongest first, by a Hough transform in which each edge votes near its own angle. */
export function findLines({ width, height, edge, normalX, normalY }: Scene): Line[] {
  const reach = Math.hypot(width, height) / 2 + CELL;
  const cells = Math.ceil((2 * reach) / CELL) + 1;
  const votes = new Float32Array(ANGLES * cells);
  const points: (WeightedPoint & { at: number; angle: number })[] = [];
  const offsetOf = (x: number, y: number, angle: number): number =>
    (x - width / 2) * COS[angle]! + (y - height / 2) * SIN[angle]! + reach;
  const vote = ({ x, y, angle }: (typeof points)[number], weight: number): void => {
    for (let turn = -ANGLE_SLACK; turn <= ANGLE_SLACK; turn++) {
      const near = (angle + turn + ANGLES) % ANGLES;
      const place = offsetOf(x, y, near) / CELL;
      const cell = place | 0;
      votes[near * cells + cell]! += weight * (cell + 1 - place);
      votes[near * cells + cell + 1]! += weight * (place - cell);
    }
  };
  for (let at = 0; at < edge.length; at++) {
    if (edge[at]! < WEAKEST_EDGE) continue;
    const angle = (Math.round((Math.atan2(normalY[at]!, normalX[at]!) * ANGLES) / Math.PI) + ANGLES) % ANGLES;
    const point = { x: (at % width) + 0.5, y: Math.floor(at / width) + 0.5, weight: edge[at]!, at, angle };
    points.push(point);
    vote(point, point.weight);
  }

  let peaks: number[] = [];
  for (let i = 0; i < votes.length; i++) if (votes[i]! >= LEAST_VOTES) peaks.push(i);
  const lines: Line[] = [];
  while (lines.length < MAX_LINES && peaks.length > 0) {
    let peak = peaks[0]!;
    for (const other of peaks) if (votes[other]! > votes[peak]!) peak = other;
    const angle = Math.floor(peak / cells);
    const offset = (peak % cells) * CELL;
    const claimed = points.filter(
      ({ x, y, at, weight }) =>
        Math.abs(offsetOf(x, y, angle) - offset) <= CLAIM_DISTANCE &&
        weight > 0 &&
        Math.abs(normalX[at]! * COS[angle]! + normalY[at]! * SIN[angle]!) > CLAIM_ALIGNMENT,
    );
    lines.push(fitLine(claimed));
    for (const point of claimed) {
      vote(point, -point.weight);
      point.weight = 0;
    }
    peaks = peaks.filter((other) => votes[other]! >= LEAST_VOTES);
  }
  return lines;
}

export function fitLine(points: WeightedPoint[]): Line {
  let [total, x, y, xx, xy, yy] = [0, 0, 0, 0, 0, 0];
  for (const point of points) {
    total += point.weight;
    x += point.weight * point.x;
    y += point.weight * point.y;
    xx += point.weight * point.x * point.x;
    xy += point.weight * point.x * point.y;
    yy += point.weight * point.y * point.y;
  }
  const angle = Math.atan2(2 * (xy - (x * y) / total), xx - yy - (x * x - y * y) / total) / 2;
  return { x: x / total, y: y / total, dx: Math.cos(angle), dy: Math.sin(angle) };
}

export function lineThrough([x, y]: Point, [toX, toY]: Point): Line {
  const length = Math.hypot(toX - x, toY - y);
  return { x, y, dx: (toX - x) / length, dy: (toY - y) / length };
}

/** How far along `line` it meets `other`. */
export const meetingAlong = (line: Line, other: Line): number =>
  ((other.x - line.x) * other.dy - (other.y - line.y) * other.dx) / (line.dx * other.dy - line.dy * other.dx);

export const pointAlong = (line: Line, along: number): Point => [
  line.x + along * line.dx,
  line.y + along * line.dy,
];

/** How far a point lies to the right of a line: inside, for the sides of a quad. */
export const depthBehind = (line: Line, x: number, y: number): number =>
  (y - line.y) * line.dx - (x - line.x) * line.dy;

export const sidesOf = (quad: Quad): Line[] =>
  quad.map((corner, i) => lineThrough(corner, quad[(i + 1) % 4]!));

/** How far a point lies inside a quad's sides; negative outside. */
export function depthInside(sides: Line[], x: number, y: number): number {
  let depth = Infinity;
  for (const side of sides) depth = Math.min(depth, depthBehind(side, x, y));
  return depth;
}
