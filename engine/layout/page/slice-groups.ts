import { type Box, unionOf, widthOf } from '../../geometry';
import type { Frame } from '../model';
import { isNear } from '../statistics';
import { columnFrames } from './column-blocks';
import { findColumns, type Slice } from './columns';
import { linesIn, rowsOf } from './items';

/** Side-by-side text is set as columns if one has this many lines; less is easier to edit as a table. */
const MIN_COLUMN_LINES = 6;
/** In ems: the narrowest such column, and how far the same column may move between pages. */
const MIN_COLUMN_WIDTH = 7;
const COLUMN_DRIFT = 2;

/** A part of a page that one section can hold. */
export interface SliceGroup {
  columns: { frame: Frame; slices: Slice[] }[];
}

function isColumnar(slice: Slice, em: number): boolean {
  return (
    slice.length > 1 &&
    slice.every((column) => widthOf(unionOf(column)) >= MIN_COLUMN_WIDTH * em) &&
    slice.some((column) => rowsOf(linesIn(column)).length >= MIN_COLUMN_LINES)
  );
}

/** Groups each page's slices by their columns. Columns that recur get the same frames on every page. */
export function groupSlices(pages: Slice[][], frame: Frame, em: number): SliceGroup[][] {
  const grids: Box[][] = [];
  const gridOf = new Map<Slice, Box[]>();
  for (const slice of pages.flat().filter((candidate) => isColumnar(candidate, em))) {
    const boxes = slice.map(unionOf);
    const fits = (grid: Box[]): boolean =>
      grid.length === boxes.length &&
      boxes.slice(1).every(({ left }, at) => {
        const gutter = Math.min(left, grid[at + 1]!.left) - Math.max(boxes[at]!.right, grid[at]!.right);
        return isNear(left, grid[at + 1]!.left, COLUMN_DRIFT * em) && gutter > 0.5 * em;
      });
    const grid = grids.find(fits) ?? grids[grids.push(boxes) - 1]!;
    for (const [at, box] of boxes.entries()) grid[at] = unionOf([box, grid[at]!]);
    gridOf.set(slice, grid);
  }

  let lastFrames: Frame[] = [frame];
  return pages.map((slices) => {
    const groups: SliceGroup[] = [];
    for (const slice of slices) {
      const grid = gridOf.get(slice);
      const last = groups.at(-1)?.columns;
      if (grid) {
        const frames = columnFrames(grid, frame, em);
        groups.push({
          columns: slice.map((items, at) => ({ frame: frames[at]!, slices: findColumns(items, em) })),
        });
      } else if (last?.length === 1) last[0]!.slices.push(slice);
      else groups.push({ columns: [{ frame, slices: [slice] }] });
    }
    // The last page of an article may fill only its first column.
    if (
      lastFrames.length > 1 &&
      groups.length === 1 &&
      unionOf(slices.flat(2)).right <= lastFrames[0]!.right + em
    ) {
      groups[0] = { columns: lastFrames.map((own, at) => ({ frame: own, slices: at === 0 ? slices : [] })) };
    }
    lastFrames = groups.at(-1)?.columns.map((column) => column.frame) ?? [frame];
    return groups;
  });
}
