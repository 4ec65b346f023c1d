import { centreX, centreY } from '../../geometry';
import type { Word } from '../../pdf/page-content';
import { quantile } from '../statistics';
import type { DrawingOrder } from './drawing-order';
import { edgesOf, type Fence, fencesOf, isDrawn, isImplied } from './fences';
import { crosses, withImpliedColumns, withImpliedRows } from './implied-fences';
import type { Lattice } from './lattices';
import { countOf, shareOf } from './shares';
import { slotAt } from './sorted';
import { isValue, type Phrase, phrasesOf, type Strip } from './strips';
import type { Grid, GridCell } from './table';
import { isYear, kindOf, startsInLowerCase } from './text-kinds';

/** More slots than a page of print can hold: graph paper or a barcode. */
const MAX_SLOTS = 40_000;
const MAX_HEADER_ROWS = 5;

/** The cells that a lattice's rules, and the alignment of its text, enclose. */
export function ruledGridOf(
  lattice: Lattice,
  strips: Strip[],
  words: Word[],
  order: DrawingOrder,
  keepDrawnCells: boolean,
): Grid | null {
  const size = quantile(
    words.map((word) => word.style.size),
    0.3,
  );
  const drawnColumns = fencesOf(lattice.posts, lattice.left, lattice.right, size);
  const drawnRows = fencesOf(lattice.rails, lattice.top, lattice.bottom, size);
  if (drawnColumns.length < 3 || drawnRows.length < 2 || drawnColumns.length * drawnRows.length > MAX_SLOTS)
    return null;
  const columns = withImpliedColumns(drawnColumns, drawnRows, strips);
  const rows = withImpliedRows(drawnRows, columns, strips, order, keepDrawnCells);

  const [xs, ys] = [edgesOf(columns), edgesOf(rows)];
  const { cells, owners } = enclose(columns, rows, strips);
  const place = (word: Word, x: number, y: number) => owners[slotAt(ys, y)]![slotAt(xs, x)]!.words.push(word);
  for (const phrase of phrasesOf(strips)) {
    for (const word of phrase.words) place(word, centreX(word), phrase.baseline - phrase.style.size / 3);
  }
  for (const word of words) if (word.angle !== 0) place(word, centreX(word), centreY(word));
  const grid = withoutIdleEdges({ columnEdges: xs, rowEdges: ys, cells, headerRows: 0 });
  return { ...grid, headerRows: headerRowsOf(grid) };
}

function enclose(columns: Fence[], rows: Fence[], strips: Strip[]) {
  const [xs, ys] = [edgesOf(columns), edgesOf(rows)];
  const [width, height] = [xs.length - 1, ys.length - 1];
  const texts = ys.slice(1).map((): Phrase[] => []);
  for (const phrase of phrasesOf(strips)) texts[slotAt(ys, centreY(phrase))]!.push(phrase);
  const textAt = (row: number, column: number) =>
    texts[row]!.filter((phrase) => slotAt(xs, centreX(phrase)) === column);

  const isWalled = (row: number, edge: number): boolean => {
    const [fence, top, bottom] = [columns[edge]!, ys[row]!, ys[row + 1]!];
    if (isDrawn(fence, top, bottom)) return true;
    return (
      isImplied(fence, top, bottom) &&
      texts[row]!.length > 1 &&
      !texts[row]!.some((phrase) => crosses(phrase, fence.at))
    );
  };
  /** A column without rules still has a cell in each row if its lines keep step with their rows. */
  const keepsStep = (edge: number, column: number): boolean => {
    const isInStep = (row: number) => {
      const [first] = row >= 0 && row < height ? textAt(row, column) : [];
      const isLevel = (other: Phrase) =>
        other !== first && Math.abs(other.baseline - first!.baseline) < first!.style.size / 4;
      return first && !startsInLowerCase(first.text) && texts[row]!.some(isLevel) ? first : undefined;
    };
    const [upper, lower] = [isInStep(edge - 1), isInStep(edge)];
    if (!lower) return false;
    if (upper && isValue(upper) && isValue(lower)) return true;
    const open = countOf(rows.slice(1, -1), (fence) => !isDrawn(fence, xs[column]!, xs[column + 1]!));
    return open > 0.7 * (height - 1) && open > 2 && shareOf(texts, (_, row) => isInStep(row)) > 0.6;
  };
  const isFloored = (edge: number, column: number): boolean =>
    isDrawn(rows[edge]!, xs[column]!, xs[column + 1]!) ||
    isImplied(rows[edge]!, xs[column]!, xs[column + 1]!) ||
    keepsStep(edge, column);

  const owners = texts.map(() => new Array<GridCell>(width));
  const cells: GridCell[] = [];
  for (let row = 0; row < height; row++) {
    for (let column = 0; column < width; column++) {
      if (owners[row]![column]) continue;
      let [right, bottom] = [column + 1, row + 1];
      while (right < width && !owners[row]![right] && !isWalled(row, right)) right++;
      const slots = Array.from({ length: right - column }, (_, offset) => column + offset);
      const goesOn = () =>
        slots.every((slot) => !isFloored(bottom, slot) && (slot === column || !isWalled(bottom, slot)));
      while (bottom < height && goesOn()) bottom++;
      const cell = { row, column, rowSpan: bottom - row, columnSpan: right - column, words: [] };
      for (let each = row; each < bottom; each++) owners[each]!.fill(cell, column, right);
      cells.push(cell);
    }
  }
  return { cells, owners };
}

/** Drops the edges at which no cell starts, such as those of an underline that touches a border. */
function withoutIdleEdges(grid: Grid): Grid {
  const renumber = (edges: number[], starts: number[]) => {
    const kept = [...new Set([...starts, edges.length - 1])].sort((a, b) => a - b);
    return {
      edges: kept.map((index) => edges[index]!),
      numbers: new Map(kept.map((old, index) => [old, index])),
    };
  };
  const across = renumber(
    grid.columnEdges,
    grid.cells.map((cell) => cell.column),
  );
  const down = renumber(
    grid.rowEdges,
    grid.cells.map((cell) => cell.row),
  );
  const cells = grid.cells.map((cell) => {
    const [row, column] = [down.numbers.get(cell.row)!, across.numbers.get(cell.column)!];
    const rowSpan = down.numbers.get(cell.row + cell.rowSpan)! - row;
    return {
      row,
      column,
      rowSpan,
      columnSpan: across.numbers.get(cell.column + cell.columnSpan)! - column,
      words: cell.words,
    };
  });
  return { ...grid, columnEdges: across.edges, rowEdges: down.edges, cells };
}

/** The first row, and those under its spanning headings, if they differ from the rows that follow. */
function headerRowsOf({ cells, rowEdges }: Grid): number {
  const filledIn = (row: number) => cells.filter((cell) => cell.row === row && cell.words.length > 0);
  const isAmount = ({ words }: GridCell) => {
    const text = words.map((word) => word.text).join(' ');
    return kindOf(text) === 'value' && !isYear(text);
  };
  const height = rowEdges.length - 1;
  let count = 1;
  for (; count < Math.min(height - 1, MAX_HEADER_ROWS); count++) {
    const reachesDown = cells.some((cell) => cell.row < count && cell.row + cell.rowSpan > count);
    const spans = filledIn(count - 1).some((cell) => cell.columnSpan > 1) && filledIn(count).length > 1;
    if (!(reachesDown || spans) || (shareOf(filledIn(count), isAmount) > 0.3 && !reachesDown)) break;
  }
  const [header, body] = [
    filledIn(count - 1),
    cells.filter((cell) => cell.row >= count && cell.words.length > 0),
  ];
  const last = header.at(-1);
  if (!last || count >= height) return 0;
  const { style } = last.words[0]!;
  const standsOut =
    shareOf(
      body.filter((cell) => cell.column === last.column),
      (cell) => cell.words[0]!.style === style,
    ) < 0.5;
  return standsOut || (!header.some(isAmount) && body.some(isAmount) && header.length > 1) ? count : 0;
}
