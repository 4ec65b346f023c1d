import { type PageViewport, Util } from 'pdfjs-dist/legacy/build/pdf.mjs';
import { Font } from 'pdfjs-dist/legacy/build/pdf.worker.mjs';
import type { TextItem } from 'pdfjs-dist/types/src/display/api';
import type { TextRun } from '../page-geometry';
import type { PageText } from './page-text';

/** The box of a line, in font sizes: how far it rises over the baseline, and its whole height. */
const ASCENT = 0.88;
const LINE_HEIGHT = 1.14;
/** In thousandths of the font size, for characters that the font has not been seen to draw. */
const USUAL_WIDTH = 500;
const SPACE_WIDTH = 270;
const MEASURING_SIZE = 100;

// PDF.js reports only the length of a whole run. The fonts' own widths put a highlight on the right letters.
const widthsByFont = new Map<string, Map<string, number>>();
const { charsToGlyphs } = Font.prototype;
let readers = 0;

function recordingCharsToGlyphs(this: Font, chars: string): ReturnType<Font['charsToGlyphs']> {
  const glyphs = charsToGlyphs.call(this, chars);
  const widths = widthsByFont.get(this.loadedName) ?? new Map<string, number>();
  widthsByFont.set(this.loadedName, widths);
  for (const { unicode, width } of glyphs) widths.set(unicode, width);
  return glyphs;
}

function characterEdges({ str, fontName, dir }: TextItem, length: number): Float32Array {
  const widths = dir === 'ttb' ? undefined : widthsByFont.get(fontName);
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

function toRun(item: TextItem, { styles }: PageText, viewport: PageViewport): TextRun {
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
    edges: characterEdges(item, length),
    fontFamily,
    naturalLength: naturalLength(item.str, fontFamily),
  };
}

/** Where each character of the text that `read` extracts stands on the page. */
export async function readTextRuns(
  read: () => Promise<PageText>,
  viewport: PageViewport,
): Promise<TextRun[]> {
  readers++;
  Font.prototype.charsToGlyphs = recordingCharsToGlyphs;
  try {
    const text = await read();
    return text.items.map((item) => toRun(item, text, viewport));
  } finally {
    if (--readers === 0) {
      Font.prototype.charsToGlyphs = charsToGlyphs;
      widthsByFont.clear();
    }
  }
}
