import { areaOf, type Box, centreX, holdsCentreOf, overlapX, overlapY, unionOf } from '../../geometry';
import type { PageContent, Word } from '../../pdf/page-content';
import { type DrawingOrder, drawingOrderOf } from './drawing-order';
import { dressGrid } from './dress-grid';
import { joinedSideways, type Lattice, latticesOf } from './lattices';
import { type OpenTable, openGridOf, openTableOf } from './open-grid';
import { asBlocks, partingOf } from './parting';
import { isDiagram, isOpenTable, isRuledTable } from './plausibility';
import { growRegion, seedsOf } from './regions';
import { ruledGridOf } from './ruled-grid';
import { coverage, placeOf, type Rules, rulesBetween, rulesOf, SNAP } from './rules';
import { withoutRunningText } from './running-text';
import { shadingOf } from './shading';
import { countOf } from './shares';
import { clusters, slotAt } from './sorted';
import { isValue, keepPhrases, type Strip, stripsOf } from './strips';
import { boxOfGrid, type Grid, type Table } from './table';
import { taggedTablesOf } from './tagged';

export interface TableOptions {
  /** Gives every record a row, even where the author typed several into one ruled cell. */
  rowPerRecord?: boolean;
  /** The table that ended the page before. A lone row that carries it on could not be told from text otherwise. */
  previous?: Table;
}

interface Sheet {
  page: PageContent;
  rules: Rules;
  order: DrawingOrder;
}

/**
 * The page's tables from top to bottom. No word is in two of them.
 *
 * Rules that touch each other enclose the cells of ruled tables. What text remains, paragraphs
 * aside, is searched for runs of lines that share their columns.
 */
export function findTables(
  page: PageContent,
  { rowPerRecord = false, previous }: TableOptions = {},
): Table[] {
  const shading = shadingOf(page);
  const rules = rulesOf(page, shading);
  const sheet = { page, rules, order: drawingOrderOf(page.words) };
  const ornaments = new Set<Word>();
  const cut = (words: Word[]) => stripsOf(words, rules.posts, ornaments);

  const ruled: Grid[] = [];
  const fragments: Grid[] = [];
  const diagrams: Box[] = [];
  let free = page.words;
  const lattices = rowPerRecord ? latticesOf(rules) : joinedSideways(latticesOf(rules));
  for (const lattice of lattices.sort((a, b) => areaOf(b) - areaOf(a))) {
    const words = free.filter((word) => holdsCentreOf(lattice, word));
    if (words.length < 2) continue;
    const grid = ruledGridOf(lattice, cut(words), words, sheet.order, !rowPerRecord);
    if (grid && isDiagram(grid, lattice, page)) diagrams.push(lattice);
    if (
      !grid ||
      diagrams.some((diagram) => holdsCentreOf(diagram, lattice)) ||
      !isRuledTable(grid, lattice, page)
    )
      continue;
    if (isFragment(grid, lattice, free)) fragments.push(grid);
    else {
      ruled.push(grid);
      free = free.filter((word) => !holdsCentreOf(lattice, word));
    }
  }

  const tagged = taggedTablesOf(free, rules.rails).filter(
    (table) =>
      !ruled.some((grid) => overlaps(boxOfGrid(grid), table)) &&
      !free.some((word) => !word.tag?.cell && holdsCentreOf(table, word)),
  );
  free = free.filter((word) => !tagged.some((table) => holdsCentreOf(table, word)));
  const { strips, prose } = withoutRunningText(cut(free), sheet.order);
  const obstacles = [...prose, ...diagrams, ...ruled.map(boxOfGrid), ...tagged];
  const open = openTablesIn(strips, obstacles, sheet);
  if (previous) open.push(...loneRowOf(previous, strips, [...obstacles, ...open], sheet));
  const grids = [...ruled, ...[...tagged, ...open].map((table) => openGridOf(table, rules))];
  for (const fragment of fragments) {
    const isClear = !grids.some((grid) => overlaps(boxOfGrid(grid), boxOfGrid(fragment)));
    if (isClear && standsAlone(fragment, rules, rowPerRecord)) grids.push(fragment);
  }
  return grids
    .map((grid) => dressGrid(grid, page, rules, shading, [...ornaments]))
    .sort((a, b) => a.top - b.top || a.left - b.left);
}

const overlaps = (a: Box, b: Box): boolean => overlapX(a, b) > 1 && overlapY(a, b) > 1;

/** A boxed header, a shaded stripe or a ruled body may be only part of a table that alignment shows whole. */
function isFragment(grid: Grid, lattice: Lattice, words: Word[]): boolean {
  const { rowEdges, columnEdges, cells } = grid;
  const height = rowEdges.length - 1;
  const posts = clusters(lattice.posts, placeOf, SNAP).filter(
    ([post]) => post!.at > lattice.left + SNAP && post!.at < lattice.right - SNAP,
  );
  if (height === 1 || (posts.length === 1 && columnEdges.length > 4)) return true;
  const { size } = cells.find((cell) => cell.words.length > 0)!.words[0]!.style;
  const near = (box: Box) =>
    stripsOf(
      words.filter((word) => holdsCentreOf(box, word)),
      [],
      new Set(),
    );
  const keepsColumns = (strip: Strip) => keepsTo(columnEdges, strip);
  const below = near({ ...lattice, top: lattice.bottom, bottom: lattice.bottom + 4 * size });
  if (height <= 3 && below.some(keepsColumns) && grid.headerRows >= height - 1) return true;
  const above = near({ ...lattice, top: lattice.top - 2.5 * size, bottom: lattice.top });
  if (grid.headerRows === 0 && above.some(keepsColumns)) return true;

  const beside = near({ ...lattice, left: 0, right: lattice.left });
  const levels = cells.flatMap((cell) => cell.words.slice(0, 1)).map((word) => word.baseline);
  const isLabel = (strip: Strip) =>
    strip.phrases.length === 1 &&
    strip.phrases[0]!.words.length < 7 &&
    levels.some((level) => Math.abs(level - strip.baseline) < size / 4);
  return (
    countOf(beside, isLabel) > 0.7 * Math.max(height, beside.length) &&
    lattice.left - unionOf(beside).right < 4 * size
  );
}

/** One row of boxes is a table in a form, but not in a workbook, and a stripe of shading never is. */
function standsAlone(grid: Grid, { posts }: Rules, rowPerRecord: boolean): boolean {
  if (grid.rowEdges.length > 2) return true;
  const { top, bottom } = boxOfGrid(grid);
  const isDrawn = (x: number) =>
    coverage(
      rulesBetween(posts, x - 2, x + 2).filter((post) => post.border),
      top,
      bottom,
    ) > 0.8;
  return !rowPerRecord && grid.columnEdges.every(isDrawn);
}

/** The most lines of running header above a table that goes on from the page before. */
const MAX_LINES_ABOVE = 6;

function loneRowOf(previous: Table, strips: Strip[], obstacles: Box[], { rules, order }: Sheet): OpenTable[] {
  const seed = strips
    .slice(0, MAX_LINES_ABOVE)
    .find(
      (strip) =>
        strip.phrases.length > 2 && isValue(strip.phrases.at(-1)!) && keepsTo(previous.columnEdges, strip),
    );
  if (!seed || obstacles.some((box) => box.top < seed.bottom)) return [];
  const table = openTableOf(growRegion({ strips, rails: rules.rails, obstacles }, seed), rules, order);
  return table ? [table] : [];
}

/** Whether a strip fills most of these columns, with one phrase inside each. */
function keepsTo(edges: number[], { phrases }: Strip): boolean {
  return (
    phrases.length > Math.max(1, (edges.length - 1) / 2) &&
    phrases.every((phrase) => slotAt(edges, phrase.left + 1) === slotAt(edges, phrase.right - 1)) &&
    new Set(phrases.map((phrase) => slotAt(edges, centreX(phrase)))).size === phrases.length
  );
}

function openTablesIn(all: Strip[], obstacles: Box[], sheet: Sheet): OpenTable[] {
  const { page, rules, order } = sheet;
  const tables: OpenTable[] = [];
  const tried = new Set<Strip>();
  for (const seed of seedsOf(all)) {
    if (tried.has(seed)) continue;
    const region = growRegion(
      { strips: all, rails: rules.rails, obstacles: [...obstacles, ...tables] },
      seed,
    );
    for (const strip of region) tried.add(strip);
    const table = region.length > 1 ? openTableOf(region, rules, order) : null;
    if (!table) continue;
    const parting = partingOf(table, rules.rails, order);
    if (parting !== undefined) {
      for (const side of [-1, 1]) {
        const half = keepPhrases(region, (phrase) => side * (centreX(phrase) - parting) > 0);
        tables.push(...openTablesIn(half, obstacles, sheet));
      }
    } else if (isOpenTable(table, page, rules.rails) && !tables.some((other) => overlaps(other, table)))
      tables.push(asBlocks(table, order) ?? table);
  }
  return tables;
}
