import { type Box, heightOf, overlapX, overlapY, unionOf } from '../../geometry';
import type { Block, Cell, Float, TableBlock, TextBlock } from '../blocks';
import type { Figure } from '../figures/figure';
import { groupLines, lineOf } from '../lines';
import type { Frame, Line } from '../model';
import { findParagraphs, paragraphOf } from '../paragraphs';
import type { HyphenRule } from '../text';
import { findColumns, type Slice } from './columns';
import { boxOf, type Item, rowsOf, wordsIn } from './items';
import { PICTURE_STYLE, pictureWord } from './prepare-page';
import { shareLineHeights, stack, textBlockOf } from './stack';
import { tableBlockOf } from './table-block';

/** In points: the most that text is kept from a picture beside it. */
const MAX_WRAP_DISTANCE = 12;

export interface BlockContext {
  /** The size of the body text. */
  em: number;
  hyphenRule: HyphenRule;
  /** Collects what leaves the flow, to be anchored once the page's blocks are known. */
  floats: Float[];
}

/** The blocks of one column, from the top down. Columns within it become a table without borders. */
export function columnBlocks(items: Item[], frame: Frame, context: BlockContext): Block[] {
  return sliceBlocks(findColumns(items, context.em), frame, context);
}

export function sliceBlocks(slices: Slice[], frame: Frame, context: BlockContext): Block[] {
  const blocks = slices.flatMap((slice) =>
    slice.length > 1 ? [sideBySide(slice, frame, context)] : plainBlocks(slice[0]!, frame, context),
  );
  shareLineHeights(blocks);
  return blocks;
}

function plainBlocks(items: Item[], frame: Frame, context: BlockContext): Block[] {
  const lines = groupLines(wordsIn(items));
  const tables = items.flatMap((item) =>
    item.kind === 'table' ? [tableBlockOf(item.table, frame, context)] : [],
  );
  const pictures = items.flatMap((item) => (item.kind === 'picture' ? [item.figure] : []));
  const solid: Block[] = [...tables];
  const wrapped: Box[] = [];
  for (const row of rowsOf(pictures)) {
    const beside = [...lines, ...tables].filter(
      (box) => overlapY(box, row) > 0.3 * Math.min(heightOf(box), heightOf(row)),
    );
    if (beside.length === 0 && fitsInLine(row.members, frame)) solid.push(pictureBlock(row.members, frame));
    else {
      for (const figure of row.members) {
        const wrap = wrapDistance(figure, lines);
        if (wrap !== undefined) wrapped.push(figure);
        context.floats.push({ ...boxOf(figure), content: { kind: 'picture', figure }, z: figure.z, wrap });
      }
    }
  }

  const blocks: Block[] = [];
  let next = 0;
  const addLinesAbove = (y: number): void => {
    const from = next;
    while (next < lines.length && lines[next]!.baseline < y) next++;
    for (const paragraph of findParagraphs(lines.slice(from, next), frame, context.hyphenRule)) {
      const block = textBlockOf(paragraph);
      if (wrapped.some((picture) => overlapY(picture, block) > 0 && overlapX(picture, block) > 0))
        clearIndents(block);
      blocks.push(block);
    }
  };
  for (const block of solid.sort((a, b) => a.top - b.top)) {
    addLinesAbove(block.top);
    blocks.push(block);
  }
  addLinesAbove(Infinity);
  return blocks;
}

function fitsInLine(figures: Figure[], frame: Frame): boolean {
  const sorted = figures.toSorted((a, b) => a.left - b.left);
  const { left, right, bottom } = unionOf(figures);
  const isLevel = (figure: Figure, at: number): boolean =>
    bottom - figure.bottom < 4 &&
    (at === 0 || figure.left - sorted[at - 1]!.right > 1.2 * PICTURE_STYLE.size);
  return left > frame.left - 12 && right < frame.right + 12 && sorted.every(isLevel);
}

function pictureBlock(figures: Figure[], frame: Frame): TextBlock {
  const look = { style: PICTURE_STYLE, baseline: unionOf(figures).bottom };
  const words = figures.toSorted((a, b) => a.left - b.left).map((figure) => pictureWord(figure, look));
  return textBlockOf(paragraphOf([lineOf(words)], frame));
}

/** Undefined unless lines of running text pass the picture on one side only. */
function wrapDistance(figure: Figure, lines: Line[]): number | undefined {
  const beside = lines.filter((line) => overlapY(line, figure) > 0.3 * heightOf(line));
  const distance = Math.min(...beside.map((line) => -overlapX(line, figure)));
  const passesAround = lines.some(
    (line) => overlapX(line, figure) > 0 && overlapY(line, figure) > -line.size,
  );
  return beside.length > 1 && distance > 0 && passesAround
    ? Math.min(MAX_WRAP_DISTANCE, distance - 0.5)
    : undefined;
}

/** The picture, and not an indent, holds this paragraph's lines in. */
function clearIndents(block: TextBlock): void {
  block.wrapsPicture = true;
  block.indentRight = Math.min(0, block.indentRight);
  if (Math.abs(block.firstIndent) > 4 * block.style.size) {
    block.indentLeft = block.left - block.frame.left;
    block.firstIndent = 0;
  }
  if (block.align === 'right' && !block.rightToLeft) block.align = 'justify';
}

/** The frames of a slice's columns, which together span `frame`. */
export function columnFrames(boxes: Box[], frame: Frame, em: number): Frame[] {
  return boxes.map((box, at) => {
    const next = boxes[at + 1];
    return {
      left: at === 0 ? frame.left : box.left,
      right: next ? Math.max(box.right, next.left - 3 * em) : frame.right,
    };
  });
}

function sideBySide(slice: Slice, frame: Frame, context: BlockContext): TableBlock {
  const boxes = slice.map(unionOf);
  const box = unionOf(boxes);
  const outer = { left: Math.min(frame.left, box.left), right: Math.max(frame.right, box.right) };
  const columnEdges = [outer.left, ...boxes.slice(1).map(({ left }) => left), outer.right];
  const cells = slice.map((items, column): Cell => {
    const blocks = columnBlocks(
      items,
      { left: columnEdges[column]!, right: columnEdges[column + 1]! },
      context,
    );
    box.bottom = Math.max(box.bottom, stack(blocks, box.top));
    const borders = { left: null, top: null, right: null, bottom: null };
    return {
      row: 0,
      column,
      rowSpan: 1,
      columnSpan: 1,
      blocks,
      fill: null,
      borders,
      verticalAlign: 'top',
      angle: 0,
    };
  });
  const rows = [{ height: heightOf(box), isHeader: false, cells }];
  return { kind: 'table', ...box, ...outer, frame, columnEdges, padding: 0, rows, spaceBefore: 0 };
}
