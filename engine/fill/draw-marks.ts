import { type PDFDict, PDFRawStream, type PDFRef, PDFString } from '@cantoo/pdf-lib';
import { holdsCentreOf, unionOf } from '../maths/geometry';
import { mapRectangle, mapX, mapY, multiply } from '../maths/matrix';
import { fieldTypeOf } from '../merge/catalog/fields';
import { freeName } from '../merge/catalog/trees';
import { detachPage } from '../merge/page-tree';
import { decodeStream } from '../pdf/decode-stream';
import { binaryText } from '../pdf/file/syntax-reader';
import type { LoadedPage } from '../pdf/load-pdf';
import {
  dictAt,
  dictsAt,
  holderOf,
  itemsAt,
  numberAt,
  numbersAt,
  rawAt,
  rawItemsAt,
  rounded,
  setEntries,
  streamAt,
  textAt,
} from '../pdf/objects';
import { colourFromHex, Drawing, type Lettering } from './drawing';
import type { HighlightMark, Mark, MarkStyle } from './markup';
import { boxAt, type ShownPage, shownPage } from './page-space';

const [HIDDEN_FLAG, PRINT_FLAG] = [2, 4];

/** Text and ink become part of the page, so no reader leaves them out. Highlights stay annotations. */
export function drawMarks(page: LoadedPage, marks: Mark[], style: MarkStyle, lettering: Lettering): void {
  detachPage(page.dict);
  const shown = shownPage(page.dict);
  const ink = colourFromHex(style.inkColour);
  const drawing = new Drawing(lettering);
  for (const mark of marks) {
    if (mark.kind === 'highlight') {
      addHighlight(page, mark, shown, new Drawing(lettering), style);
    } else if (mark.kind === 'ink') {
      const strokes = mark.strokes.map((stroke) => stroke.map(([x, y]) => [x, shown.height - y] as const));
      drawing.strokeWith(ink, mark.lineWidth).ink(strokes);
      uncover(page.dict, mark.strokes.flat(), shown);
    } else {
      for (const [row, line] of mark.text.split('\n').entries()) {
        const baseline = mark.y + mark.fontSize * (style.firstBaseline + row * style.lineHeight);
        drawing.text(line.replace(/\s/g, ' '), mark.x, shown.height - baseline, mark.fontSize, ink);
      }
      uncover(page.dict, [[mark.x + mark.fontSize / 2, mark.y + mark.fontSize / 2]], shown);
    }
  }
  if (marks.every(({ kind }) => kind === 'highlight')) return;
  const Matrix = multiply([1, 0, 0, -1, 0, shown.height], shown.toPage).map(rounded);
  drawOver(page.dict, drawing.toForm({ BBox: [0, 0, shown.width, shown.height], Matrix }));
}

function drawOver(page: PDFDict, form: PDFRef): void {
  const { context } = page;
  // Copied, since other pages may share them.
  const resources = dictAt(page, 'Resources')?.clone() ?? context.obj({});
  const drawings = dictAt(resources, 'XObject')?.clone() ?? context.obj({});
  const name = freeName('Marks', (other) => rawAt(drawings, other) !== undefined);
  setEntries(drawings, { [name]: form });
  setEntries(resources, { XObject: drawings });

  const own = streamAt(page, 'Contents') ? [rawAt(page, 'Contents')] : rawItemsAt(page, 'Contents');
  const after = `\n${'Q '.repeat(1 + unclosedStates(page))}/${name} Do`;
  const [opening, closing] = ['q\n', after].map((content) => context.register(context.stream(content)));
  setEntries(page, { Resources: resources, Contents: [opening, ...own, closing] });
}

/** Some writers end a page without restoring the states that they saved, which would displace the marks. */
function unclosedStates(page: PDFDict): number {
  const streams = itemsAt(page, 'Contents').filter((item) => item instanceof PDFRawStream);
  const content = streams.map((stream) => binaryText(decodeStream(stream))).join('\n');
  const stringOrImageOrState =
    /\((?:\\.|[^\\)])*\)|\sID\s.*?\sEI\s|%[^\r\n]*|(?<![^\s\])>])[qQ](?![^\s/[(<])/gs;
  let open = 0;
  for (const [token] of content.matchAll(stringOrImageOrState)) {
    if (token === 'q') open++;
    if (token === 'Q') open = Math.max(0, open - 1);
  }
  return open;
}

/** Widgets are drawn above the page, so an empty tinted box would hide the signature that was put in it. */
function uncover(page: PDFDict, points: [number, number][], { toPage }: ShownPage): void {
  const place = unionOf(points.map(([x, y]) => mapRectangle(toPage, x, y, x, y)));
  for (const widget of dictsAt(page, 'Annots')) {
    const isBlank = ['Tx', 'Sig'].includes(fieldTypeOf(widget) ?? '') && !textAt(holderOf(widget, 'V'), 'V');
    if (
      isBlank &&
      numbersAt(dictAt(widget, 'MK'), 'BG').length > 0 &&
      holdsCentreOf(boxAt(widget, 'Rect'), place)
    ) {
      setEntries(widget, { F: (numberAt(widget, 'F') ?? 0) | HIDDEN_FLAG });
    }
  }
}

function addHighlight(
  { ref, dict }: LoadedPage,
  { boxes }: HighlightMark,
  { toPage }: ShownPage,
  drawing: Drawing,
  style: MarkStyle,
): void {
  if (boxes.length === 0) return;
  const colour = colourFromHex(style.highlightColour);
  const corners = boxes.flatMap(
    ({ x, y, width, height }) =>
      [
        [x, y],
        [x + width, y],
        [x, y + height],
        [x + width, y + height],
      ] as const,
  );
  const bounds = unionOf(corners.map(([x, y]) => mapRectangle(toPage, x, y, x, y)));
  const Rect = [bounds.left, bounds.top, bounds.right, bounds.bottom].map(rounded);
  drawing.add('/Tint gs', ...toPage, 'cm').fillWith(colour);
  for (const { x, y, width, height } of boxes) drawing.add(x, y, width, height, 're');
  const annotation = dict.context.obj({
    Type: 'Annot',
    Subtype: 'Highlight',
    P: ref,
    F: PRINT_FLAG,
    M: PDFString.fromDate(new Date()),
    C: colour.map(rounded),
    Rect,
    QuadPoints: corners.flatMap(([x, y]) => [mapX(toPage, x, y), mapY(toPage, x, y)]).map(rounded),
    AP: { N: drawing.add('f').toForm({ BBox: Rect }, { ExtGState: { Tint: { BM: 'Multiply' } } }) },
  });
  setEntries(dict, { Annots: [...rawItemsAt(dict, 'Annots'), dict.context.register(annotation)] });
}
