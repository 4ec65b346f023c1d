import { type Column, holdsValues } from './columns';
import type { DrawingOrder } from './drawing-order';
import type { OpenTable } from './open-grid';
import { type Rule, rulesBetween } from './rules';
import { phrasesOf } from './strips';

/** In ems: the least gap between two things that only happen to stand side by side. */
const MIN_GAP = 2;

/** Where a supposed table is really two, or one with an address beside it. */
export function partingOf(table: OpenTable, rails: Rule[], order: DrawingOrder): number | undefined {
  const { columns, rows, header } = table;
  const { size } = rows[0]![0]!;
  const phrases = phrasesOf([...header, ...rows.flat()]);
  const near = rulesBetween(rails, table.top - size, table.bottom + size);
  const isRailed = (a?: Column, b?: Column, overlap = size) =>
    !!a && !!b && near.some((rail) => rail.from < a.right - overlap && rail.to > b.left + overlap);

  for (let index = 1; index < columns.length; index++) {
    const [before, after] = [columns[index - 1]!, columns[index]!];
    const middle = (before.right + after.left) / 2;
    if (after.left - before.right < MIN_GAP * size || holdsValues(after) || isRailed(before, after, 0))
      continue;
    if (phrases.some((phrase) => phrase.left < middle && phrase.right > middle)) continue;
    const [left, right] = [columns.slice(0, index), columns.slice(index)];
    const hasOwnRails = right.length > 1 && (isRailed(left.at(-2), before) || isRailed(after, right[1]));
    if (hasOwnRails || isAside(left, right, order) || isAside(right, left, order)) return middle;
  }
  return undefined;
}

/** A block of text that is drawn in one go, beside labels and values that are drawn row by row. */
function isAside(block: Column[], pairs: Column[], order: DrawingOrder): boolean {
  if (block.length !== 1 || pairs.length !== 2 || holdsValues(block[0]!) || holdsValues(pairs[0]!))
    return false;
  const [aside, labels, values] = [...block, ...pairs].map(({ phrases }) => phrases.map(order.first));
  const mingle = (a: number[] = [], b: number[] = []) =>
    Math.min(...a) < Math.max(...b) && Math.min(...b) < Math.max(...a);
  return mingle(labels, values) && !mingle(aside, labels) && aside!.length > 1;
}
