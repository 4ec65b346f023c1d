import * as v from 'valibot';

// What a person has filled in and drawn on a PDF, before it is saved as a copy. Lengths are in points
// from the top left of the page as it is shown, so after its CropBox, Rotate and UserUnit.

export const MARK_TEXT_LIMIT = 5000;
/** Text marks are set in Helvetica. Both figures are multiples of the font size. */
export const MARK_LINE_HEIGHT = 1.2;
export const MARK_FIRST_BASELINE = 0.95;
export const INK_COLOUR = '#14213d';
export const HIGHLIGHT_COLOUR = '#ffe14d';

const coordinate = v.pipe(v.number(), v.finite());
const length = v.pipe(coordinate, v.minValue(0));
const onPage = { id: v.string(), page: v.pipe(v.number(), v.integer(), v.minValue(1)) };

/** Lines of straight segments with round caps and joins. A stroke of one point is a dot. */
export const Ink = v.object({
  strokes: v.array(v.array(v.tuple([coordinate, coordinate]))),
  lineWidth: length,
});
export type Ink = v.InferOutput<typeof Ink>;

export const Mark = v.variant('kind', [
  /** `x` and `y` are the top left of the first line. Lines break only at `\n`. */
  v.object({
    kind: v.literal('text'),
    ...onPage,
    x: coordinate,
    y: coordinate,
    fontSize: length,
    text: v.pipe(v.string(), v.maxLength(MARK_TEXT_LIMIT)),
  }),
  /** A signature or a tick. */
  v.object({ kind: v.literal('ink'), ...onPage, ...Ink.entries }),
  v.object({
    kind: v.literal('highlight'),
    ...onPage,
    boxes: v.array(v.object({ x: coordinate, y: coordinate, width: length, height: length })),
  }),
]);
export type Mark = v.InferOutput<typeof Mark>;

export const FieldValue = v.variant('kind', [
  v.object({ kind: v.literal('text'), text: v.string() }),
  /** A tick box or radio group: the export value of the widget that is on, or null for none. */
  v.object({ kind: v.literal('button'), on: v.nullable(v.string()) }),
  /** A list or drop-down: the export values that are chosen. */
  v.object({ kind: v.literal('choice'), chosen: v.array(v.string()) }),
]);
export type FieldValue = v.InferOutput<typeof FieldValue>;

export const Markup = v.object({
  /** Only the fields that were changed, by their full dotted names. */
  fields: v.array(v.object({ name: v.string(), value: FieldValue })),
  marks: v.array(Mark),
});
export type Markup = v.InferOutput<typeof Markup>;

export const NO_MARKUP: Markup = { fields: [], marks: [] };

/** Strokes as SVG path data. */
export function inkPath(strokes: Ink['strokes']): string {
  return strokes.map((stroke) => `M${stroke[0]?.join(' ')}L${stroke.flat().join(' ')}`).join('');
}
