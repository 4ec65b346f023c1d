import { areaOf, holdsCentreOf } from '../../maths/geometry';
import type { PageContent, Shape } from '../../read/page-content';
import type { MarkedWord } from '../model';
import { typeDrawnMarkers } from '../page/stand-ins';
import { findTables } from '../tables/find-tables';
import type { Table } from '../tables/table';
import { groupLines } from '../text/lines';
import { markWords } from '../text/marks';
import { tabGapsOf } from '../text/tab-stops';
import { artworkOf } from './artwork';
import { findInsets } from './insets';
import type { Slide, SlideItem } from './slide';
import { findTextBoxes } from './text-boxes';

export function layOutSlide(content: PageContent): Slide {
  const insets = findInsets(content);
  const taken = new Set<object>(insets.flatMap(({ words, shapes }) => [...words, ...shapes]));
  const free = <Part extends object>(parts: Part[]): Part[] => parts.filter((part) => !taken.has(part));
  // PowerPoint underlines linked text, which would spoil a menu, so links to other slides become hot spots.
  const links = content.links.filter(({ target }) => 'url' in target);
  const page = typeDrawnMarkers(
    markWords({ ...content, words: free(content.words), shapes: free(content.shapes), links }),
  );

  const tables = findTables(page).filter((table) => suitsSlide(table, page.shapes));
  for (const table of tables)
    for (const part of [...table.shapes, ...table.ornaments, ...wordsOf(table)]) taken.add(part);
  const rest = { ...page, words: free(page.words), shapes: free(page.shapes) };

  const { background, items } = artworkOf(rest);
  const linked = new Set(page.words.map((word) => word.marks?.link));
  const others: SlideItem[] = [
    ...findTextBoxes({ ...rest, shapes: items.flatMap((item) => (item.kind === 'shape' ? item.shape : [])) }),
    ...tables.map((table) => ({ kind: 'table' as const, table, z: wordsOf(table)[0]!.z })),
    ...insets.map((figure) => ({ kind: 'picture' as const, figure, z: figure.z })),
    ...content.links
      .filter(({ target }) => !linked.has(target))
      .map((link) => ({ kind: 'link' as const, link, z: Number.MAX_SAFE_INTEGER })),
  ];
  return { background, items: [...items, ...others].sort((a, b) => a.z - b.z) };
}

const wordsOf = (table: Table): MarkedWord[] => table.cells.flatMap((cell) => cell.words);

/** On a slide, text that merely lines up is more often cards, labels or code than a table. */
function suitsSlide(table: Table, shapes: Shape[]): boolean {
  const words = wordsOf(table);
  if (
    words.length === 0 ||
    words.some(({ angle }) => angle !== 0) ||
    words.every(({ style }) => style.monospace)
  )
    return false;
  // The cells of a printed form hold text that no row of paragraphs reproduces, and would grow.
  if (table.cells.some((cell) => groupLines(cell.words).some((line) => tabGapsOf(line).length > 1)))
    return false;
  const [rows, columns] = [table.rowEdges.length - 1, table.columnEdges.length - 1];
  const arePanels =
    rows <= 4 &&
    shapes.some(
      (shape) => shape.kind === 'path' && holdsCentreOf(table, shape) && areaOf(shape) < areaOf(table),
    );
  if (arePanels) return false;
  const isDrawn = table.shapes.length >= rows - 1 && !table.shapes.some((shape) => shape.cornerRadius);
  return isDrawn || (rows >= 4 && columns >= 3 && words.length > 0.8 * rows * columns);
}
