import { areaOf, type Box, centreX, centreY, heightOf, holdsCentreOf, widthOf } from '../../geometry';
import type { PageContent, Word } from '../../pdf/page-content';
import { type Rule, type Rules, rulesBetween, SNAP } from './rules';
import { PAPER, type Shading } from './shading';
import { type Border, boxOfGrid, type Grid, type GridCell, type Table, type TableCell } from './table';

/** Gives a grid its empty cells, and every cell the borders and fill that the page draws for it. */
export function dressGrid(
  grid: Grid,
  page: PageContent,
  rules: Rules,
  shading: Shading,
  ornaments: Word[],
): Table {
  const { columnEdges, rowEdges } = grid;
  const box = boxOfGrid(grid);
  const isWithin = (shape: Box) =>
    shape.left > box.left - SNAP &&
    shape.right < box.right + SNAP &&
    shape.top > box.top - SNAP &&
    shape.bottom < box.bottom + SNAP;

  const cells = withEmptyCells(grid).map((cell): TableCell => {
    const [left, right] = [columnEdges[cell.column]!, columnEdges[cell.column + cell.columnSpan]!];
    const [top, bottom] = [rowEdges[cell.row]!, rowEdges[cell.row + cell.rowSpan]!];
    const place = { left, top, right, bottom };
    const shade = shading(centreX(place), centreY(place));
    const isFill = shade && shade.fill !== PAPER && isWithin(shade) && areaOf(shade) > areaOf(place) / 4;
    const borders = {
      left: borderAt(rules.posts, left, top, bottom),
      top: borderAt(rules.rails, top, left, right),
      right: borderAt(rules.posts, right, top, bottom),
      bottom: borderAt(rules.rails, bottom, left, right),
    };
    const { row, column, rowSpan, columnSpan, words } = cell;
    return {
      left,
      top,
      right,
      bottom,
      row,
      column,
      rowSpan,
      columnSpan,
      words,
      fill: isFill ? shade.fill : null,
      borders,
    };
  });

  const headerRows = grid.headerRows || Number(hasShadedHeader(cells));
  const held = new Set(ornaments.length > 0 ? cells.flatMap((cell) => cell.words) : []);
  const isOnEdge = (edges: number[], at: number) => edges.some((edge) => Math.abs(edge - at) <= SNAP);
  const shapes = page.shapes.filter((shape) => {
    if (shape.kind === 'path' || !isWithin(shape)) return false;
    const [onRow, onColumn] = [isOnEdge(rowEdges, centreY(shape)), isOnEdge(columnEdges, centreX(shape))];
    if (shape.kind === 'rule') return widthOf(shape) > heightOf(shape) ? onRow : onColumn;
    const isTickBox = Math.max(widthOf(shape), heightOf(shape)) < 5 * SNAP && !onRow && !onColumn;
    return !isTickBox;
  });
  return {
    ...box,
    columnEdges,
    rowEdges,
    cells,
    headerRows,
    shapes,
    ornaments: ornaments.filter((word) => holdsCentreOf(box, word) && !held.has(word)),
  };
}

/** A first row in a shade that the rows below do not repeat, as stripes would. */
function hasShadedHeader(cells: TableCell[]): boolean {
  const [{ fill }, last] = [cells[0]!, cells.at(-1)!];
  return (
    !!fill && last.row > 1 && cells.every((cell) => cell.row > 2 || (cell.fill === fill) === (cell.row === 0))
  );
}

function withEmptyCells({ cells, columnEdges, rowEdges }: Grid): GridCell[] {
  const width = columnEdges.length - 1;
  const covered = new Uint8Array(width * (rowEdges.length - 1));
  for (const { row, column, rowSpan, columnSpan } of cells) {
    for (let each = row; each < row + rowSpan; each++)
      covered.fill(1, each * width + column, each * width + column + columnSpan);
  }
  const all = [...cells];
  covered.forEach((isCovered, slot) => {
    if (!isCovered)
      all.push({ row: Math.floor(slot / width), column: slot % width, rowSpan: 1, columnSpan: 1, words: [] });
  });
  return all.sort((a, b) => a.row - b.row || a.column - b.column);
}

function borderAt(rules: Rule[], at: number, from: number, to: number): Border | null {
  const along = (rule: Rule) =>
    rule.border && Math.min(rule.to, to) - Math.max(rule.from, from) > (to - from) / 2;
  return rulesBetween(rules, at - SNAP, at + SNAP).find(along)?.border ?? null;
}
