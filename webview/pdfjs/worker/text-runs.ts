import { type PageViewport, Util } from 'pdfjs-dist/legacy/build/pdf.mjs';
import type { TextItem } from 'pdfjs-dist/types/src/display/api';
import type { TextRun } from '../page-geometry';
import { glyphWidths } from './glyph-widths';
import type { PageText } from './page-text';

/** The box of a line, in font sizes: how far it rises over the baseline, and its whole height. */
const ASCENT = 0.88;
const LINE_HEIGHT = 1.14;
/** In thousandths of the font size, for characters that the font has not been seen to draw. */
const USUAL_WIDTH = 500;
const SPACE_WIDTH = 270;
const MEASURING_SIZE = 100;

type Widths = Map<string, number>;

function characterEdges({ str, dir }: TextItem, length: number, widths?: Widths): Float32Array {
  const edges = new Float32Array(str.length + 1);
  let total = 0;
  for (let index = 0; index < str.length; index++) {
    const character = str.charAt(index);
    total += character === ' ' ? SPACE_WIDTH : (widths?.get(character) ?? USUAL_WIDTH);
    edges[index + 1] = total;
  }
  return edges.map((edge) => (dir === 'rtl' ? total - edge : edge) * (length / (total || 1)));
}

let ruler: OffscreenCanvasRenderingContext2D | undefined;

function naturalLength(text: string, fontFamily: string): number {
  ruler ??= new OffscreenCanvas(1, 1).getContext('2d') as OffscreenCanvasRenderingContext2D;
  ruler.font = `${MEASURING_SIZE}px ${fontFamily}`;
  return ruler.measureText(text).width / MEASURING_SIZE;
}

function toRun(item: TextItem, { styles }: PageText, viewport: PageViewport, widths?: Widths): TextRun {
  const [a, b, c, d, x, y] = Util.transform(viewport.transform, item.transform);
  const { vertical = false, fontFamily = 'sans-serif' } = styles[item.fontName] ?? {};
  const fontSize = Math.hypot(c, d);
  const angle = Math.atan2(b, a) + (vertical ? Math.PI / 2 : 0);
  const rise = fontSize * (vertical ? LINE_HEIGHT / 2 : ASCENT);
  const length = (vertical ? item.height : item.width) * viewport.userUnit;
  return {
    text: item.str,
    endsLine: item.hasEOL,
    x: x + rise * Math.sin(angle),
    y: y - rise * Math.cos(angle),
    angle,
    length,
    height: fontSize * LINE_HEIGHT,
    edges: characterEdges(item, length, vertical ? undefined : widths),
    fontFamily,
    naturalLength: naturalLength(item.str, fontFamily),
  };
}

/** Where each character of a page's text stands. */
export function textRuns(text: PageText, viewport: PageViewport): TextRun[] {
  const widths = new Map(Object.keys(text.styles).map((font) => [font, glyphWidths(font)]));
  return text.items.map((item) => toRun(item, text, viewport, widths.get(item.fontName)));
}
