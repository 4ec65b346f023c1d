import { areaOf, type Box, heightOf, holdsCentreOf, overlapX, overlapY } from '../../geometry';
import type { PageContent, Shape } from '../../pdf/page-content';
import type { Figure } from '../figures/figure';
import { findFigures } from '../figures/find-figures';
import { groupLines, splitAtGaps } from '../lines';
import { markWords } from '../marks';
import type { MarkedWord } from '../model';
import { findTables } from '../tables/find-tables';
import type { Table } from '../tables/table';
import { MIN_GUTTER } from './columns';
import { boxOf, type Item } from './items';

/** In ems of the text beside it: the tallest picture that is set in a line, and its greatest distance. */
const INLINE_HEIGHT = 1.5;
const INLINE_GAP = 1;
/** A picture with this share of some text or table on it is a ground, and takes no room in the flow. */
const COVERED = 0.4;

/** A page's content sorted by the part that it can play. */
export interface PreparedPage extends Pick<PageContent, 'index' | 'turn' | 'width' | 'height'> {
  items: Item[];
  /** Every picture on the page, wherever it went. */
  figures: Figure[];
  backdrops: Figure[];
  /** Rules and rectangles that nothing else accounts for. */
  shapes: Shape[];
  slanted: MarkedWord[];
}

export function preparePage(content: PageContent): PreparedPage {
  const page = markWords(content);
  const tables = findTables(page);
  const taken = new Set<object>(
    tables.flatMap((table) => [
      ...table.shapes,
      ...table.ornaments,
      ...table.cells.flatMap((cell) => cell.words),
    ]),
  );
  const free = <Part extends object>(parts: Part[]): Part[] => parts.filter((part) => !taken.has(part));
  const found = findFigures({ ...page, words: free(page.words), shapes: free(page.shapes) });
  const figures = [...found.figures, ...found.backdrops];
  for (const figure of figures) for (const part of [...figure.shapes, ...figure.words]) taken.add(part);

  const order = new Map(page.words.map((word, index) => [word, index]));
  const upright: MarkedWord[] = free(page.words).filter((word) => word.angle === 0);
  const backdrops = [...found.backdrops];
  const items: Item[] = tables.map((table) => ({
    kind: 'table',
    table,
    ...boxOf(table),
    order: orderOf(table, order),
  }));
  for (const figure of found.figures) {
    const cell = tables
      .flatMap((table) => (holdsCentreOf(table, figure) ? table.cells : []))
      .find((box) => holdsCentreOf(box, figure));
    const words = cell?.words ?? upright;
    const neighbour = words.find((word) => standsInLineWith(figure, word));
    if (words.some((word) => covers(figure, word))) backdrops.push(figure);
    else if (neighbour) {
      const word = pictureWord(figure, neighbour);
      order.set(word, order.get(neighbour)!);
      words.push(word);
    } else if (cell && covers(cell, figure, 0.95) && !words.some((word) => overlapY(word, figure) > 1)) {
      words.push(pictureWord(figure, { style: PICTURE_STYLE, baseline: figure.bottom }));
    } else if (tables.some((table) => overlapX(table, figure) > 2 && overlapY(table, figure) > 2))
      backdrops.push(figure);
    else items.push({ kind: 'picture', figure, ...boxOf(figure), order: null });
  }
  for (const line of groupLines(upright).flatMap((whole) => splitAtGaps(whole, MIN_GUTTER))) {
    items.push({ kind: 'text', line, ...boxOf(line), order: order.get(line.words[0]!)! });
  }
  const { index, turn, width, height } = page;
  const slanted = free(page.words).filter((word) => word.angle !== 0);
  return { index, turn, width, height, items, figures, backdrops, shapes: free(page.shapes), slanted };
}

function orderOf(table: Table, order: Map<MarkedWord, number>): number | null {
  const word = table.cells.find((cell) => cell.words.length > 0)?.words[0];
  return (word && order.get(word)) ?? null;
}

const covers = (ground: Box, box: Box, share = COVERED): boolean =>
  overlapX(ground, box) > 0 && overlapX(ground, box) * overlapY(ground, box) > share * areaOf(box);

function standsInLineWith(figure: Figure, word: MarkedWord): boolean {
  const { size } = word.style;
  return (
    heightOf(figure) <= INLINE_HEIGHT * size &&
    overlapY(figure, word) > 0.6 * Math.min(heightOf(figure), size) &&
    overlapX(figure, word) > -INLINE_GAP * size &&
    !word.marks?.picture
  );
}

export const PICTURE_STYLE: MarkedWord['style'] = {
  font: 'Arial',
  size: 10,
  bold: false,
  italic: false,
  monospace: false,
  colour: '000000',
};

/** Lets a picture take a word's place in a line. */
export function pictureWord(
  figure: Figure,
  { style, baseline }: Pick<MarkedWord, 'style' | 'baseline'>,
): MarkedWord {
  const marks = { picture: figure };
  return {
    ...boxOf(figure),
    text: '\ufffc',
    style,
    baseline,
    angle: 0,
    spaceAfter: false,
    z: figure.z,
    marks,
  };
}
