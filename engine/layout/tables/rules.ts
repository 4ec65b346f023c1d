import { heightOf, widthOf } from '../../geometry';
import type { Shape } from '../../pdf/page-content';
import type { Border } from './table';

/** An upright line: `at` is its place across its direction, `from` and `to` are its ends. */
export interface Rule {
  at: number;
  from: number;
  to: number;
  /** Null for the edge of a shaded area, which divides cells without being drawn. */
  border: Border | null;
}

/** Both lists are sorted by `at`. */
export interface Rules {
  across: Rule[];
  down: Rule[];
}

/** Points. Lines closer than this are one line: a double rule, or a border beside its shading. */
export const SNAP = 3;
const SAME_LINE = 0.6;
const WHITE = 'FFFFFF';

export const isShading = (shape: Shape): boolean =>
  shape.kind === 'rectangle' && shape.fill !== null && shape.fill !== WHITE;

/** The page's lines and the edges of its boxes, with pieces and dashes joined. */
export function rulesOf(shapes: Shape[]): Rules {
  const across: Rule[] = [];
  const down: Rule[] = [];
  for (const shape of shapes) {
    const { left, top, right, bottom } = shape;
    if (shape.kind === 'rule') {
      const border = { width: Math.min(widthOf(shape), heightOf(shape)), colour: shape.fill ?? '000000' };
      if (widthOf(shape) >= heightOf(shape))
        across.push({ at: (top + bottom) / 2, from: left, to: right, border });
      else down.push({ at: (left + right) / 2, from: top, to: bottom, border });
    } else if (shape.kind === 'rectangle' && (shape.stroke || isShading(shape))) {
      const border = shape.stroke ? { width: shape.strokeWidth, colour: shape.stroke } : null;
      for (const at of [top, bottom]) across.push({ at, from: left, to: right, border });
      for (const at of [left, right]) down.push({ at, from: top, to: bottom, border });
    }
  }
  return { across: joinPieces(across), down: joinPieces(down) };
}

function joinPieces(pieces: Rule[]): Rule[] {
  const joined: Rule[] = [];
  for (const line of clusters(pieces, (rule) => rule.at, SAME_LINE)) {
    const open = new Map<string, Rule>();
    for (const piece of line.sort((a, b) => a.from - b.from)) {
      const look = piece.border ? `${piece.border.colour} ${Math.round(piece.border.width * 4)}` : '';
      const last = open.get(look);
      if (last && piece.from - last.to <= SNAP) last.to = Math.max(last.to, piece.to);
      else {
        open.set(look, piece);
        joined.push(piece);
      }
    }
  }
  return joined.filter((rule) => rule.to - rule.from > SNAP).sort((a, b) => a.at - b.at);
}

/** Sorts items into runs that each reach at most `reach` past their first. */
export function clusters<T>(items: T[], place: (item: T) => number, reach: number): T[][] {
  const runs: T[][] = [];
  let start = -Infinity;
  for (const item of [...items].sort((a, b) => place(a) - place(b))) {
    if (place(item) - start > reach) {
      runs.push([]);
      start = place(item);
    }
    runs.at(-1)!.push(item);
  }
  return runs;
}

/** The rule that covers most of the stretch, a drawn one for choice, if the stretch is mostly covered. */
export function ruleAlong(rules: Rule[], at: number, from: number, to: number): Rule | undefined {
  let best: Rule | undefined;
  for (const rule of rules) {
    if (Math.abs(rule.at - at) > SNAP) continue;
    if (Math.min(rule.to, to) - Math.max(rule.from, from) > (to - from) / 2 && !best?.border) best = rule;
  }
  return best;
}
