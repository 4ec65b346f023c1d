import { areaOf, type Box, heightOf, holdsCentreOf, intersectionOf, isEmpty, widthOf } from '../../geometry';
import type { PageContent, Shape } from '../../pdf/page-content';
import { quantile, sumOf } from '../statistics';
import { type Column, holdsValues, linesUp } from './columns';
import type { Lattice } from './lattices';
import type { OpenTable } from './open-grid';
import { FULL_RAIL } from './regions';
import { coverage, type Rule, rulesBetween, SNAP } from './rules';
import { readsAsProse } from './running-text';
import { PAPER } from './shading';
import { countOf, shareOf } from './shares';
import { clusters } from './sorted';
import { type Phrase, phrasesOf } from './strips';
import { boxOfGrid, type Grid } from './table';
import { isBullet, isListLabel } from './text-kinds';

/** In ems: artwork larger than this is no tick, icon or bullet. */
const ICON_SIZE = 2.5;
const MIN_BARS = 4;
const NOTATION = /^[=+*/&|[\]]$|[=;{}∑∫√∂≈⎛-⎭︸︷\ue000-\uf8ff].|[=;{}]$|^\/\/|\w\(.*[,)]/;
const MATHS_FONT = /math|^cm(?:mi|sy|ex)|symbol/i;

/** Whether the cells of a lattice hold a table, rather than a chart, a diagram or a page's frame. */
export function isRuledTable(grid: Grid, lattice: Lattice, page: PageContent): boolean {
  const { cells, rowEdges, columnEdges } = grid;
  const filled = cells.filter((cell) => cell.words.length > 0);
  if (filled.length < 2 || columnEdges.length < 3) return false;
  const words = filled.flatMap((cell) => cell.words);
  const most = Math.max(...filled.map((cell) => cell.words.length));
  if (filled.length <= 4 && most > 60 && most > 0.8 * words.length) return false;

  const box = boxOfGrid(grid);
  const boxOf = ({ row, column, rowSpan, columnSpan }: (typeof cells)[number]): Box => ({
    left: columnEdges[column]!,
    right: columnEdges[column + columnSpan]!,
    top: rowEdges[row]!,
    bottom: rowEdges[row + rowSpan]!,
  });
  const spills = (cell: (typeof cells)[number]) => {
    const { left, right } = boxOf(cell);
    return cell.words.some((word) => Math.max(left - word.left, word.right - right) > word.style.size / 2);
  };
  if (shareOf(filled, spills) > 0.25) return false;

  const isRow = (row: number) => countOf(filled, (cell) => cell.row === row) > 1;
  const isDrawn = lattice.posts.some((post) => post.border) && lattice.rails.some((rail) => rail.border);
  const bleeds =
    lattice.left < 1 || lattice.top < 1 || lattice.right > page.width - 1 || lattice.bottom > page.height - 1;
  if (!isDrawn && countOf(rowEdges, (_, row) => isRow(row)) < (bleeds ? 3 : Math.min(2, rowEdges.length - 1)))
    return false;
  const { size } = words[0]!.style;
  if (shareOf(cells, (cell) => cell.rowSpan * cell.columnSpan > 1) > 0.3 && hasBars(box, page, size))
    return false;

  const isLabelled = (line: typeof cells) =>
    line.length > 1 && shareOf(line, (cell) => cell.words.length > 0) >= 0.6;
  const isBlankForm =
    isLabelled(cells.filter((cell) => cell.row === 0)) ||
    isLabelled(cells.filter((cell) => cell.column === 0));
  const filledArea = sumOf(filled, (cell) => areaOf(boxOf(cell))) / areaOf(box);
  const isSparse = filled.length < cells.length / 2;
  if (!isBlankForm && (filled.length < cells.length / 3 || filledArea < 0.3)) return false;
  const touches = (shape: Shape) =>
    shape.kind === 'path' && !isEmpty(intersectionOf(shape, box)) && !isInside(box, shape);
  if (filled.length < 4 && page.shapes.some(touches)) return false;
  const curves = artworkIn(box, page, size).filter(
    (art) => !cells.some((cell) => isInside(art, boxOf(cell))),
  );
  return curves.length === 0 || (!isSparse && filled.length > 4 * curves.length + 4);
}

/** Boxes and connectors: their lines make an irregular grid, with arrowheads or without an outline. */
export function isDiagram(
  { cells, columnEdges, rowEdges }: Grid,
  lattice: Lattice,
  page: PageContent,
): boolean {
  const isIrregular = (columnEdges.length - 1) * (rowEdges.length - 1) > 2 * cells.length;
  if (!isIrregular) return false;
  const { left, top, right, bottom, rails, posts } = lattice;
  const sides = [
    ...[top, bottom].map((y) => coverage(rulesBetween(rails, y - SNAP, y + SNAP), left, right)),
    ...[left, right].map((x) => coverage(rulesBetween(posts, x - SNAP, x + SNAP), top, bottom)),
  ];
  const arrowheads = countOf(page.shapes, (shape) => shape.kind === 'path' && holdsCentreOf(lattice, shape));
  return arrowheads >= 3 || countOf(sides, (side) => side > FULL_RAIL) < 2;
}

const isInside = (inner: Box, outer: Box): boolean => {
  const shared = intersectionOf(inner, outer);
  return !isEmpty(shared) && areaOf(shared) > 0.9 * areaOf(inner);
};

/** Curves and slanting lines in a box, other than small icons and a backdrop to the whole. */
function artworkIn(box: Box, page: PageContent, size: number): Box[] {
  return page.shapes.filter(
    (shape) =>
      shape.kind === 'path' &&
      holdsCentreOf(box, shape) &&
      Math.max(widthOf(shape), heightOf(shape)) > ICON_SIZE * size &&
      !(shape.fill && widthOf(shape) > 0.95 * widthOf(box)) &&
      !isInside(box, shape),
  );
}

/** Whether aligned text is a table, rather than a list, contents, columns of prose or a chart's labels. */
export function isOpenTable(table: OpenTable, page: PageContent, rails: Rule[]): boolean {
  const { header, rows } = table;
  const columns = table.columns.filter((column) => column.phrases.length > 0);
  const records = rows.filter((row) => phrasesOf(row).length > 1);
  if (records.length === 0 || columns.length < 2 || isChart(table, page) || isContents(table)) return false;
  const { size } = rows[0]![0]!;
  const lines = clusters(
    rulesBetween(rails, table.top - 1.5 * size, table.bottom + 1.5 * size),
    (rail) => rail.at,
    size / 2,
  );
  const railCount = countOf(lines, (line) => coverage(line, table.left, table.right) > FULL_RAIL);

  if (railCount < 2 && !standsWithoutRules(table)) return false;

  const isList = shareOf(columns[0]!.phrases, ({ text }) => isListLabel(text) || isBullet(text[0]!)) > 0.7;
  const content = isList && !holdsValues(columns[1]!) ? columns.slice(1) : columns;
  const solid = content.filter(
    (column) => column.phrases.length >= Math.min(records.length / 2, 3) && isAligned(column),
  );
  const amounts = countOf(
    solid,
    (column) => column !== columns[0] && holdsValues(column) && !isLabels(column),
  );
  if (solid.length < 2) return isList && header.length > 0 && railCount >= 3;
  if (records.length === 1) return header.length > 0 && solid.length >= 3 && amounts >= 2 && railCount > 0;
  if (amounts > 0) {
    const isDatedList =
      columns.length === 2 && !columns[1]!.phrases.some(isAmount) && records.length < rows.flat().length / 2;
    if (isDatedList || records.length < rows.length / 3) return false;
    return (
      records.length >= 3 ||
      header.length > 0 ||
      ((amounts >= 2 || railCount > 1) && !columns.every(holdsValues))
    );
  }

  const isProse = (column: Column) => column.phrases.length > 2 && readsAsProse(column.phrases);
  if (railCount >= 3 && railCount > records.length / 2) return true;
  if (solid.every(isProse) || (railCount < 2 && countOf(solid, isProse) > 0 && header.length === 0))
    return false;
  if (header.length > 0 && railCount + Math.min(solid.length - 2, records.length - 2, 1) >= 2) return true;
  const isFull =
    countOf(records, (row) => phrasesOf(row).length >= solid.length) >= Math.max(3, 0.7 * rows.length);
  const isTerse =
    quantile(
      phrasesOf(records.flat()).map((phrase) => phrase.words.length),
      0.5,
    ) <= 3;
  return solid.length >= 3 && isFull && isTerse && (header.length > 0 || records.length >= 5);
}

/** With no rules to vouch for it, a table must be regular, and not be code, mathematics or a dated list. */
function standsWithoutRules({ header, rows, columns }: OpenTable): boolean {
  const strips = rows.flat();
  const phrases = phrasesOf([...header, ...strips]);
  const isNotation = ({ text, words, style }: Phrase) =>
    (NOTATION.test(text) && (style.monospace || text.length < 4)) ||
    words.some((word) => MATHS_FONT.test(word.style.font) && !isBullet(word.text));
  if (shareOf(phrases, isNotation) > 0.15) return false;
  const records = strips.filter((strip) => strip.phrases.length > 1);
  if (sumOf(columns, (column) => column.phrases.length) < 0.8 * phrasesOf(records).length) return false;
  const hasAmounts = columns.slice(1).some((column) => shareOf(column.phrases, isAmount) > 0.5);
  return (
    hasAmounts ||
    (records.length > 0.6 * strips.length &&
      (header.length > 0 || records.length > 3) &&
      columns.every((column) => !isCounting(column) || header.length > 0))
  );
}

const isAmount = ({ kind, text }: Phrase): boolean =>
  kind === 'value' && !/(?:19|20)\d\d\W?$/.test(text.replace(/^[\d,.]{5,}$/, ''));

/** Numbered lines, as in a transcript or a listing. */
const isCounting = ({ phrases }: Column): boolean =>
  phrases.length > 2 &&
  shareOf(phrases.slice(1), ({ text }, index) => +text === +phrases[index]!.text + 1) > 0.7;

const isLabels = ({ phrases }: Column): boolean =>
  shareOf(phrases, ({ text }) => /^\(\d+(\.\d+)?\)$|^\d+\.$/.test(text) && text.length < 5) > 0.8;

function isAligned({ phrases }: Column): boolean {
  const fits = (index: number) =>
    phrases
      .slice(Math.max(0, index - 3), index + 1)
      .some((other) => linesUp(other, phrases[index + 1]!, other.style.size / 3));
  return phrases.length === 1 || shareOf(phrases.slice(1), (_, index) => fits(index)) >= 0.5;
}

/** Titles, each followed by a page number no smaller than the last. */
function isContents({ columns, header }: OpenTable): boolean {
  const pages = columns.at(-1)!.phrases.map((phrase) => phrase.text);
  if (
    columns.length > 4 ||
    shareOf(pages, (text) => /^(?:\d{1,4}|[ivxl]+|[A-Z\d]{1,2}[-–]\d{1,3})$/i.test(text)) < 0.85
  )
    return false;
  if (
    columns
      .slice(1, -1)
      .some((column) => holdsValues(column) && !column.phrases.some(({ text }) => isListLabel(text)))
  )
    return false;
  const numbers = pages.map(Number).filter(Number.isFinite);
  const rises = shareOf(numbers.slice(1), (number, index) => number >= numbers[index]!);
  const titles = columns.slice(0, -1).flatMap((column) => column.phrases);
  const hasLeaders = countOf(titles, (phrase) => phrase.hasLeader) > pages.length / 2;
  const namesPages = phrasesOf(header).every(
    ({ text }, index, all) => index < all.length - 1 || /^(page|seite|p[aá]gina)/i.test(text),
  );
  return (
    (hasLeaders && (rises > 0.7 || numbers.length < 2)) ||
    (rises > 0.85 && namesPages && !titles.every(({ kind }) => kind === 'value'))
  );
}

/** Labels scattered over curves or bars, or the evenly stepped numbers of two axes. */
function isChart(table: OpenTable, page: PageContent): boolean {
  const { rows, columns } = table;
  const { size } = rows[0]![0]!;
  const phrases = phrasesOf(rows.flat());
  const isFull =
    phrases.length > 0.75 * rows.length * columns.length && columns.length > 2 && table.header.length > 0;
  const hasPicture = page.images.some(
    (image) =>
      holdsCentreOf(table, image) && heightOf(image) > heightOf(table) / 2 && !isInside(table, image),
  );
  const hasArt = artworkIn(table, page, size).length > 0 || hasBars(table, page, size) || hasPicture;
  return (
    (hasArt && !isFull) ||
    (isAxis(columns[0]!) && (isAxis(columns.at(-1)!) || phrases.length < 0.6 * rows.length * columns.length))
  );
}

/** Filled rectangles of one thickness that rise from one line to several different lengths. */
function hasBars(box: Box, page: PageContent, size: number): boolean {
  const lengths = new Map<string, Set<number>>();
  const file = (base: string, thickness: number, length: number) => {
    const key = `${base} ${Math.round(thickness / 2)}`;
    if (thickness > size / 3)
      lengths.set(key, (lengths.get(key) ?? new Set<number>()).add(Math.round(length / 2)));
  };
  for (const shape of page.shapes) {
    if (shape.kind !== 'rectangle' || !shape.fill || shape.fill === PAPER || !holdsCentreOf(box, shape))
      continue;
    file(`left ${Math.round(shape.left)}`, heightOf(shape), widthOf(shape));
    file(`bottom ${Math.round(shape.bottom)}`, widthOf(shape), heightOf(shape));
  }
  return [...lengths.values()].some((set) => set.size >= MIN_BARS);
}

function isAxis({ phrases }: Column): boolean {
  const numbers = phrases.map(({ text }) => Number.parseFloat(text.replace(/[^\d.-]/g, '')));
  const step = numbers[0]! - numbers[1]!;
  return (
    numbers.length > 2 &&
    step > 0 &&
    shareOf(numbers.slice(1), (number, index) => Math.abs(numbers[index]! - number - step) < step / 50) > 0.7
  );
}
