import { type Column, holdsValues } from './columns';
import type { DrawingOrder } from './drawing-order';
import type { OpenTable } from './open-grid';
import { type Rule, rulesBetween } from './rules';
import { readsAsProse } from './running-text';
import { type Phrase, phraseOf, phrasesOf, stripOf } from './strips';

/** In ems: the least gap between two things that only happen to stand side by side. */
const MIN_GAP = 2;
const MAX_BLOCK_LINES = 10;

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
    if (after.left - before.right < size || isRailed(before, after, 0)) continue;
    if (phrases.some((phrase) => phrase.left < middle && phrase.right > middle)) continue;
    const [left, right] = [columns.slice(0, index), columns.slice(index)];
    if (areIndependent(left, right, order)) return middle;
    if (after.left - before.right < MIN_GAP * size || holdsValues(after)) continue;
    const hasOwnRails = right.length > 1 && (isRailed(left.at(-2), before) || isRailed(after, right[1]));
    if (hasOwnRails || isAside(left, right, order) || isAside(right, left, order)) return middle;
  }
  return undefined;
}

/** Two columns of a page: one is drawn whole before the other, and each is prose or has rows of its own. */
function areIndependent(left: Column[], right: Column[], order: DrawingOrder): boolean {
  const whole = (side: Column[]) => ({ ...side[0]!, phrases: side.flatMap((column) => column.phrases) });
  const isProse = ({ phrases }: Column) => phrases.length > 2 && readsAsProse(phrases);
  const hasRows = (side: Column[]) =>
    side.length > 1 && side.slice(1).every((column, index) => mingle(side[index]!, column, order));
  if (mingle(whole(left), whole(right), order)) return false;
  return (
    left.some(isProse) ||
    right.some(isProse) ||
    (hasRows(left) && hasRows(right) && !right.every(holdsValues))
  );
}

/** A block of text that is drawn in one go, beside labels and values that are drawn row by row. */
function isAside(block: Column[], pairs: Column[], order: DrawingOrder): boolean {
  if (block.length !== 1 || pairs.length !== 2 || holdsValues(block[0]!) || holdsValues(pairs[0]!))
    return false;

  const [aside, labels, values] = [block[0]!, pairs[0]!, pairs[1]!];
  return mingle(labels, values, order) && !mingle(aside, labels, order) && aside.phrases.length > 1;
}

function mingle(one: Column, other: Column, order: DrawingOrder): boolean {
  const [a, b] = [one.phrases.map(order.first), other.phrases.map(order.first)];
  return Math.min(...a) < Math.max(...b) && Math.min(...b) < Math.max(...a);
}

/** Blocks of unequal length that are drawn one after another, as in a letterhead, are one row of cells. */
export function asBlocks(table: OpenTable, order: DrawingOrder): OpenTable | undefined {
  const { columns, header, rows } = table;
  const strips = [...header, ...rows.flat()];
  const starts = columns.filter(
    (column, index) => index === 0 || !mingle(columns[index - 1]!, column, order),
  );
  if (starts.length < 2 || strips.length > MAX_BLOCK_LINES || starts.some(holdsValues)) return undefined;
  const blocks = starts.map((): Phrase[] => []);
  for (const phrase of phrasesOf(strips)) {
    blocks[
      Math.max(
        0,
        starts.findLastIndex((start) => start.left < phrase.right),
      )
    ]!.push(phrase);
  }
  if (
    blocks.some((block) => block.length === 0) ||
    new Set(starts.map((start) => start.phrases.length)).size +
      new Set(blocks.map((block) => block.length)).size ===
      2
  )
    return undefined;
  const row = stripOf(blocks.map((block) => phraseOf(block.flatMap((phrase) => phrase.words))));
  return {
    ...table,
    header: [],
    rows: [[row]],
    columns: row.phrases.map((phrase) => ({ left: phrase.left, right: phrase.right, phrases: [phrase] })),
  };
}
