import { type Box, heightOf, intersectionOf, isEmpty, widthOf } from '../geometry';
import { mapX, mapY, scaleOf } from './matrix';
import type { Shape } from './page-content';
import { boundsOf, clipOf, matrixOf, OBJECT_TYPE, type PageObject, paintOf } from './page-objects';
import { floatOut, intOut, type Pdfium } from './pdfium';

const SEGMENT = { line: 0, curve: 1, move: 2 } as const;
/** A filled rectangle up to this many points thick, and longer than that, is a rule. */
const MAX_RULE_THICKNESS = 3;
/** Points by which a line may lean and still be upright. */
const MAX_LEAN = 0.3;
/** What a stroke of width 0, "the thinnest possible", is taken to be. */
const HAIRLINE = 0.25;
const PATTERN_COLOUR = '808080';

interface Point {
  x: number;
  y: number;
}

type Look = Pick<Shape, 'fill' | 'stroke' | 'strokeWidth' | 'z'>;

/** The rules and rectangles that a path or shading is made of, or else the object as one `path`. */
export function readShapes(pdfium: Pdfium, object: PageObject): Shape[] {
  const clip = clipOf(pdfium, object);
  const look = lookOf(pdfium, object);
  if (!look.fill && !look.stroke) return [];
  const outlines = object.type === OBJECT_TYPE.path ? uprightOutlines(pdfium, object) : null;
  const shapes = (outlines && splitOutlines(outlines, look)) ?? [
    shape('path', boundsOf(pdfium, object), look),
  ];
  return shapes
    .map((each) => Object.assign(each, intersectionOf(each, clip)))
    .filter((each) => !isEmpty(each));
}

function shape(kind: Shape['kind'], { left, top, right, bottom }: Box, look: Look): Shape {
  return { left, top, right, bottom, kind, ...look };
}

function lookOf(pdfium: Pdfium, object: PageObject): Look {
  const { calls, out } = pdfium;
  const { handle, z } = object;
  if (object.type === OBJECT_TYPE.shading) return { fill: PATTERN_COLOUR, stroke: null, strokeWidth: 0, z };
  calls.FPDFPath_GetDrawMode(handle, out, out + 4);
  const [filled, stroked] = [intOut(pdfium), intOut(pdfium, 1)];
  const colourOf = (part: 'fill' | 'stroke') => {
    const paint = paintOf(pdfium, handle, part);
    return paint?.opacity === 0 ? null : (paint?.colour ?? PATTERN_COLOUR);
  };
  const fill = filled ? colourOf('fill') : null;
  const stroke = stroked ? colourOf('stroke') : null;
  if (!stroke) return { fill, stroke, strokeWidth: 0, z };
  calls.FPDFPageObj_GetStrokeWidth(handle, out);
  const strokeWidth = floatOut(pdfium) * scaleOf(matrixOf(pdfium, object));
  return { fill, stroke, strokeWidth: Math.max(strokeWidth, HAIRLINE), z };
}

/** The path's subpaths, or null as soon as one has a curve or a slanting line. */
function uprightOutlines(pdfium: Pdfium, object: PageObject): Point[][] | null {
  const { calls, out } = pdfium;
  const matrix = matrixOf(pdfium, object);
  const outlines: Point[][] = [];
  const count = calls.FPDFPath_CountSegments(object.handle);
  for (let index = 0; index < count; index++) {
    const segment = calls.FPDFPath_GetPathSegment(object.handle, index);
    const type = calls.FPDFPathSegment_GetType(segment);
    if (type === SEGMENT.curve) return null;
    calls.FPDFPathSegment_GetPoint(segment, out, out + 4);
    const [x, y] = [floatOut(pdfium), floatOut(pdfium, 1)];
    const point = { x: mapX(matrix, x, y), y: mapY(matrix, x, y) };
    const outline = outlines.at(-1);
    if (type === SEGMENT.move || !outline) outlines.push([point]);
    else if (isUpright(outline.at(-1)!, point)) outline.push(point);
    else return null;
  }
  return outlines.filter((outline) => outline.length > 1);
}

const isUpright = (a: Point, b: Point): boolean =>
  Math.min(Math.abs(a.x - b.x), Math.abs(a.y - b.y)) <= MAX_LEAN;

function boxAround(points: Point[]): Box {
  const box = { left: Infinity, top: Infinity, right: -Infinity, bottom: -Infinity };
  for (const { x, y } of points) {
    box.left = Math.min(box.left, x);
    box.right = Math.max(box.right, x);
    box.top = Math.min(box.top, y);
    box.bottom = Math.max(box.bottom, y);
  }
  return box;
}

function isRectangle(outline: Point[], box: Box): boolean {
  const near = (value: number, low: number, high: number) => Math.min(value - low, high - value) <= MAX_LEAN;
  return (
    outline.length >= 4 &&
    outline.every(({ x, y }) => near(x, box.left, box.right) && near(y, box.top, box.bottom))
  );
}

function splitOutlines(outlines: Point[][], look: Look): Shape[] | null {
  const shapes: Shape[] = [];
  for (const outline of outlines) {
    const box = boxAround(outline);
    const thickness = Math.min(widthOf(box), heightOf(box));
    if (thickness <= MAX_RULE_THICKNESS && Math.max(widthOf(box), heightOf(box)) > 2 * thickness) {
      shapes.push(rule(box, look));
    } else if (isRectangle(outline, box) && (look.fill || outline.length > 4)) {
      shapes.push(shape('rectangle', box, look));
    } else if (look.fill) {
      return null;
    } else {
      for (let index = 1; index < outline.length; index++) {
        shapes.push(rule(boxAround(outline.slice(index - 1, index + 1)), look));
      }
    }
  }
  return shapes;
}

function rule(box: Box, { fill, stroke, strokeWidth, z }: Look): Shape {
  const across = widthOf(box) >= heightOf(box);
  const grow = Math.max(strokeWidth, HAIRLINE - (across ? heightOf(box) : widthOf(box))) / 2;
  const thick = across
    ? { ...box, top: box.top - grow, bottom: box.bottom + grow }
    : { ...box, left: box.left - grow, right: box.right + grow };
  return shape('rule', thick, { fill: stroke ?? fill, stroke: null, strokeWidth: 0, z });
}
