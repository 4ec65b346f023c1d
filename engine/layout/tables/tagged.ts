import { unionOf } from '../../geometry';
import type { Word } from '../../pdf/page-content';
import { columnsOf } from './columns';
import { type Fence, withFences } from './fences';
import { headerLength } from './header';
import type { OpenTable } from './open-grid';
import { type Rule, SNAP } from './rules';
import { phraseOf, type Strip, stripOf } from './strips';
import type { Grid } from './table';

/** A cell with more words is a column of a page that was laid out with a table. */
const MAX_CELL_WORDS = 120;

function groupsOf(
  words: Word[],
  keyOf: (cell: { table: number; row: number; column: number }) => number,
): Word[][] {
  const groups = new Map<number, Word[]>();
  for (const word of words) {
    const key = keyOf(word.tag!.cell!);
    if (!groups.has(key)) groups.set(key, []);
    groups.get(key)!.push(word);
  }
  return [...groups].sort(([a], [b]) => a - b).map(([, group]) => group);
}

/** The tables that a tagged PDF declares, where their cells really lie in rows and columns. */
export function taggedTablesOf(words: Word[], rails: Rule[]): OpenTable[] {
  const tagged = words.filter((word) => word.tag?.cell && word.angle === 0);
  return groupsOf(tagged, (cell) => cell.table).flatMap((table) => {
    // Each cell stands in as one phrase, and each row as one strip.
    const strips = groupsOf(table, (cell) => cell.row).map((row) =>
      stripOf(groupsOf(row, (cell) => cell.column).map(phraseOf)),
    );
    if (!strips.every((strip, index) => isSound(strip, strips[index + 1]))) return [];
    const columns = columnsOf(strips);
    if (columns.length < Math.max(2, ...strips.map((strip) => strip.phrases.length))) return [];
    const length = Math.min(1, strips.length - 1, headerLength(strips, rails));
    const rows = strips.slice(length).map((strip) => [strip]);
    return { ...unionOf(strips), header: strips.slice(0, length), rows, columns };
  });
}

const isSound = ({ phrases, bottom, size }: Strip, next: Strip | undefined): boolean =>
  phrases.every(
    (cell, index) =>
      cell.words.length <= MAX_CELL_WORDS && !(cell.right > (phrases[index + 1]?.left ?? Infinity)),
  ) && !(next && bottom > next.top + size / 2);

/** Adds the borders that the author hid: where one ruled cell holds several tagged ones. Null if none does. */
export function withTaggedFences(
  grid: Grid,
  columns: Fence[],
  rows: Fence[],
): { columns: Fence[]; rows: Fence[] } | null {
  const [across, down] = [[...columns], [...rows]];
  let isChanged = false;
  const part = (fences: Fence[], low: number, high: number, stretch: Rule) => {
    if (high < low - SNAP) return;
    let index = fences.findLastIndex((fence) => fence.at > low - SNAP && fence.at < high + SNAP);
    if (index < 0) index = fences.push({ at: Math.max(high - SNAP, (low + high) / 2), rules: [] }) - 1;
    fences[index] = { ...fences[index]!, rules: [...fences[index]!.rules, stretch] };
    isChanged = true;
  };
  for (const { words, row, column, rowSpan, columnSpan } of grid.cells) {
    if (!words.every((word) => word.tag?.cell)) continue;
    const between = (edges: number[], first: number, span: number) => ({
      at: 0,
      from: edges[first]!,
      to: edges[first + span]!,
      border: null,
    });
    const tiers = groupsOf(words, (cell) => cell.row);
    const boxes = tiers.map(unionOf);
    boxes.forEach((box, index) => {
      const [above, below] = [boxes[index - 1], boxes[index + 1]];
      if (above) part(down, above.bottom, box.top, between(grid.columnEdges, column, columnSpan));
      const height = between(grid.rowEdges, row, rowSpan);
      const stretch = { ...height, from: above ? box.top - SNAP : height.from, to: below?.top ?? height.to };
      const parts = groupsOf(tiers[index]!, (cell) => cell.column).map(unionOf);
      for (const [place, next] of parts.slice(1).entries())
        part(across, parts[place]!.right, next.left, stretch);
    });
  }
  return isChanged ? { columns: withFences(across, []), rows: withFences(down, []) } : null;
}
