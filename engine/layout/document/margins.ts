import { widthOf } from '../../geometry';
import type { PageSetup } from '../blocks';
import type { Frame } from '../model';
import { type Item, linesIn } from '../page/items';
import type { Column, PageLayout } from '../page/page-layout';
import { bottomOf, topOf } from '../page/stack';
import { isNear, quantile } from '../statistics';

/** In points. */
const USUAL_MARGIN = 72;
const MIN_BODY = 36;
/** This share of lines may hang outside the margins. */
const OUTLIERS = 0.02;
/** In ems: room below the lowest line, for rounding, but too little for another line. */
const BOTTOM_SLACK = 0.45;

/** The left and right margins of pages of one size, from the items in their bodies. */
export function sideMargins(items: Item[], pageWidth: number, em: number): Frame {
  const lines = linesIn(items);
  const tables = items.filter((item) => item.kind === 'table');
  const boxes = lines.length > 10 ? lines : lines.length + tables.length > 0 ? [...lines, ...tables] : items;
  if (boxes.length === 0) return { left: pageWidth / 8, right: (7 * pageWidth) / 8 };
  const [lefts, rights] = [boxes.map((box) => box.left), boxes.map((box) => box.right)];
  const isJustifiedTo = (x: number): boolean => lines.filter((line) => isNear(line.right, x, 0.4)).length > 3;
  let left = quantile(lefts, OUTLIERS);
  let right = quantile(rights, 1);
  const usualRight = quantile(rights, 1 - OUTLIERS);
  if (right - usualRight > 1.5 * em || isJustifiedTo(usualRight)) right = usualRight;
  for (const table of tables) {
    if (table.left < left - em) left = table.left;
    if (table.right > right + em) right = table.right;
  }
  // Short or centred text does not show where its margins are; most pages have equal ones.
  const reaching = lines.filter((line) => line.right > right - 2 * em && widthOf(line) > 10 * em).length;
  const mirrored = pageWidth - left;
  if (right < mirrored && (reaching < 3 || mirrored - right < 2 * em) && !isJustifiedTo(right))
    right = mirrored;
  if (left > 2 * USUAL_MARGIN && reaching < 3) {
    left = Math.min(USUAL_MARGIN, pageWidth - right);
    right = pageWidth - left;
  }
  left = Math.max(0, Math.min(left, pageWidth - MIN_BODY));
  return { left, right: Math.min(pageWidth, Math.max(right, left + MIN_BODY)) };
}

/** Adds the top and bottom margins, which must hold as many lines as the PDF's pages do. */
export function pageSetupOf(layouts: PageLayout[], frame: Frame, em: number): PageSetup {
  const { width, height } = layouts[0]!.page;
  const startOf = ({ blocks }: Column): number => (blocks[0] ? topOf(blocks[0]) : Infinity);
  const endOf = ({ blocks, notesHeight }: Column): number =>
    blocks[0] ? bottomOf(blocks.at(-1)!) + notesHeight : 0;
  const highest = Math.min(...layouts.flatMap(({ bands }) => bands[0]?.map(startOf) ?? []));
  const bottoms = layouts.map(({ bands }) => Math.max(0, ...(bands.at(-1) ?? []).map(endOf)));
  const top = Math.max(0, highest > height / 4 ? Math.min(USUAL_MARGIN, height / 8) : highest);
  const footers = layouts.flatMap(({ heads }) => (heads.footer ? [topOf(heads.footer.blocks[0]!)] : []));
  const floor = Math.min(height, footers.length > 0 ? quantile(footers, 0.5) : height);
  const lowest = Math.max(...bottoms);
  const usual = Math.min(floor, height - Math.min(top, USUAL_MARGIN));
  const fullPages = bottoms.slice(0, -1).filter((bottom) => bottom > lowest - 2 * em).length;
  const isFilled = fullPages > 0 && lowest > usual - (fullPages > 1 ? 12 : 6) * em;
  const bottom = isFilled ? lowest + BOTTOM_SLACK * em : Math.max(usual, Math.min(floor, lowest + 3 * em));
  return {
    width,
    height,
    body: { ...frame, top, bottom: Math.min(height, Math.max(bottom, top + MIN_BODY)) },
  };
}
