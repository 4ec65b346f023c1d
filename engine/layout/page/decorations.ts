import { centreY, heightOf, holdsCentreOf, overlapX, overlapY, unionOf, widthOf } from '../../geometry';
import type { Shape } from '../../pdf/page-content';
import type { Block, TextBlock } from '../blocks';
import { isNear } from '../statistics';
import { bottomOf, holdsOnlyPictures, topOf } from './stack';

/** In points. Word keeps a border at most this far from its text. */
const MAX_BORDER_SPACE = 31;
const TOUCHING = 1;
/** In ems: how far a border may stop short of its paragraph's indents, or pass them. */
const REACH = 1;

/** Joins rectangles of one colour and width that are stacked, as the shading of a paragraph's lines is. */
export function joinStackedFills(shapes: Shape[]): Shape[] {
  const joined: Shape[] = [];
  const open = new Map<string, Shape>();
  for (const shape of shapes.toSorted((a, b) => a.top - b.top)) {
    const key = `${shape.kind} ${shape.fill} ${Math.round(shape.left)} ${Math.round(shape.right)}`;
    const above = shape.stroke ? undefined : open.get(key);
    if (above && shape.top - above.bottom < TOUCHING) above.bottom = Math.max(above.bottom, shape.bottom);
    else {
      joined.push({ ...shape });
      if (!shape.stroke) open.set(key, joined.at(-1)!);
    }
  }
  return joined;
}

/** Makes shading and borders of the shapes that frame a column's paragraphs. Returns the other shapes. */
export function decorate(blocks: Block[], shapes: Shape[]): Shape[] {
  const paragraphs = blocks.filter((block) => block.kind === 'paragraph');
  if (paragraphs.length === 0) return shapes;
  const uprights = shapes.filter((shape) => shape.kind === 'rule' && heightOf(shape) > widthOf(shape));
  return shapes.filter((shape) => {
    if (shape.kind === 'rectangle') return !shade(paragraphs, blocks, shape);
    const isCorner = uprights.some(
      (other) => overlapX(other, shape) > -TOUCHING && overlapY(other, shape) > -TOUCHING,
    );
    return isCorner || !underline(blocks, shape);
  });
}

function spans(shape: Shape, block: TextBlock): boolean {
  const reach = REACH * block.style.size;
  const left = block.frame.left + block.indentLeft + Math.min(0, block.firstIndent);
  return isNear(shape.left, left, reach) && isNear(shape.right, block.frame.right - block.indentRight, reach);
}

function shade(paragraphs: TextBlock[], blocks: Block[], shape: Shape): boolean {
  const inside = paragraphs.filter((block) => holdsCentreOf(shape, block));
  if (!shape.fill || shape.stroke || inside.length === 0) return false;
  const text = unionOf(inside);
  const slack = 0.6 * inside[0]!.style.size;
  const isSnug = isNear(text.top, shape.top, slack) && isNear(text.bottom, shape.bottom, slack);
  const isAlone = blocks.every((block) => overlapY(block, text) < 1 || inside.some((own) => own === block));
  if (!isSnug || !isAlone || !inside.every((block) => spans(shape, block))) return false;
  for (const block of inside) block.shading = shape.fill;
  return true;
}

/** A rule across the text becomes the border of the nearer of the paragraphs above and below it. */
function underline(blocks: Block[], rule: Shape): boolean {
  const below = blocks.findIndex((block) => block.bottom > centreY(rule) + 1);
  const [upper, lower] = below < 0 ? [blocks.at(-1), undefined] : [blocks[below - 1], blocks[below]];
  const room = {
    bottom: upper ? rule.top - bottomOf(upper) : Infinity,
    top: lower ? topOf(lower) - rule.bottom : Infinity,
  };
  const side = room.bottom <= room.top ? 'bottom' : 'top';
  const block = side === 'bottom' ? upper : lower;
  if (
    block?.kind !== 'paragraph' ||
    holdsOnlyPictures(block.lines[0]!) ||
    !rule.fill ||
    block.borders?.[side]
  )
    return false;
  if (room[side] < -2 || room[side] > MAX_BORDER_SPACE || !spans(rule, block)) return false;
  const border = { width: heightOf(rule), colour: rule.fill, space: Math.max(0, Math.floor(room[side])) };
  block.borders = { ...block.borders, [side]: border };
  return true;
}
