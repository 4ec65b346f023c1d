import type { Table } from './table';

/**
 * Whether `next`, the first thing on its page, carries on `previous`, the last thing on the page before.
 * If so, says how many rows at its top only repeat the header.
 */
export function continuationOf(previous: Table, next: Table): { repeatedRows: number } | null {
  if (previous.columnEdges.length !== next.columnEdges.length) return null;
  const sameColumns = previous.columnEdges.every((edge, i) => Math.abs(edge - next.columnEdges[i]!) < 4);
  return sameColumns ? { repeatedRows: rowText(previous, 0) === rowText(next, 0) ? 1 : 0 } : null;
}

const rowText = (table: Table, row: number): string =>
  table.cells.flatMap((cell) => (cell.row === row ? cell.words.map((word) => word.text) : [])).join('');
