import { PDFArray, type PDFDict, PDFName, type PDFRef } from '@cantoo/pdf-lib';
import type { LoadedPdf } from '../pdf/load-pdf';
import { dictAt, holderOf, numberAt, rawAt, rounded, setEntries, valueAt } from '../pdf/objects';
import { addTurns } from '../raster';
import { GLYPH_WIDTH, hexOf, registerInvisibleFont } from './invisible-font';
import type { PageText, TextLine } from './page-text';

const INVISIBLE = 3;
/** Readers join words that are closer than this share of the font size, as an overhanging f makes them. */
const LEAST_SPACE = 0.22;
const UNSPACED_SCRIPT = /[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}]$/u;

/** Lays each page's words invisibly over its picture, and turns the page by `turn`. */
export function addTextLayers({ context, pages }: LoadedPdf, texts: PageText[]): void {
  const codes = new Map<string, number>();
  const encode = (text: string): string =>
    Array.from(text, (character) => {
      if (!codes.has(character)) codes.set(character, codes.size + 1);
      return hexOf(codes.get(character)!);
    }).join('');
  const drawings = texts.map(({ lines }) => lines.map((line) => drawLine(line, encode)).join('\n'));
  const font = registerInvisibleFont(context, [...codes.keys()]);

  for (const [at, { index, turn }] of texts.entries()) {
    const page = pages[index]?.dict;
    if (!page) throw new RangeError(`This PDF has no page ${index + 1}`);
    if (turn) setEntries(page, { Rotate: addTurns(numberAt(holderOf(page, 'Rotate'), 'Rotate') ?? 0, turn) });
    if (!drawings[at]) continue;
    const layer = `q BT ${INVISIBLE} Tr ${addFont(page, font)} 1 Tf\n${drawings[at]}\nET Q\n`;
    const own = valueAt(page, 'Contents');
    const streams = own instanceof PDFArray ? own.asArray() : own ? [rawAt(page, 'Contents')] : [];
    // First, because the page's own drawing may leave the graphics state changed.
    setEntries(page, { Contents: [context.register(context.flateStream(layer)), ...streams] });
  }
}

/** Pages may share their resources, so this one gets its own copy. */
function addFont(page: PDFDict, font: PDFRef): PDFName {
  const resources = dictAt(holderOf(page, 'Resources'), 'Resources')?.clone() ?? page.context.obj({});
  const fonts = dictAt(resources, 'Font')?.clone() ?? page.context.obj({});
  const name = fonts.uniqueKey('Ocr');
  fonts.set(name, font);
  resources.set(PDFName.of('Font'), fonts);
  setEntries(page, { Resources: resources });
  return name;
}

/** Stretches each word to the width of its picture. Moves are in font sizes along the baseline. */
function drawLine({ size, angle, words }: TextLine, encode: (text: string) => string): string {
  const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
  const [first] = words;
  if (!first) return '';
  const matrix = [cos * size, sin * size, -sin * size, cos * size, first.x, first.y];
  let reached = 0;
  const drawn = words.map(({ text, x, y, width }, at) => {
    const next = words[at + 1];
    const isSpaced = !UNSPACED_SCRIPT.test(text);
    const room = next && isSpaced ? Math.hypot(next.x - x, next.y - y) - LEAST_SPACE * size : width;
    const hundredths = Math.round((100 * ((x - first.x) * cos + (y - first.y) * sin)) / size);
    const move = (hundredths - reached) / 100;
    reached = hundredths;
    const stretch = Math.max(
      1,
      Math.round((100 * Math.min(width, room)) / ((Array.from(text).length * size * GLYPH_WIDTH) / 1000)),
    );
    return `${move} 0 Td ${stretch} Tz<${encode(isSpaced ? `${text} ` : text)}>Tj`;
  });
  return `${matrix.map(rounded).join(' ')} Tm ${drawn.join(' ')}`;
}
