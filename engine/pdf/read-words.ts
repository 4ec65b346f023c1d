import { parseFontName } from './font-name';
import { angleOf, mapRectangle, mapX, mapY, multiply } from './matrix';
import type { TextStyle, Word } from './page-content';
import { matrixOf, type PageFrame, type PageObject, paintOf } from './page-objects';
import { floatOut, readString } from './pdfium';

/** A gap wider than this share of the font size parts two words. */
const WORD_GAP = 0.14;

export type StyleTable = Map<string, TextStyle>;

export function readWords(frame: PageFrame, objects: PageObject[], styles: StyleTable): Word[] {
  const { pdfium, toShown } = frame;
  const { calls, memory, out } = pdfium;
  const byHandle = new Map(objects.map((object) => [object.handle, object]));
  const describe = (object: PageObject) => {
    const font = calls.FPDFTextObj_GetFont(object.handle);
    const name = parseFontName(
      readString(pdfium, 'utf-8', (buffer, length) => calls.FPDFFont_GetBaseFontName(font, buffer, length)),
    );
    calls.FPDFTextObj_GetFontSize(object.handle, out);
    const scale = floatOut(pdfium);
    const matrix = multiply([scale, 0, 0, scale, 0, 0], matrixOf(pdfium, object));
    const style = {
      font: name.family,
      size: Math.round(Math.hypot(matrix[2], matrix[3]) * 10) / 10,
      bold: name.bold,
      italic: name.italic,
      monospace: /courier|mono|consol/i.test(name.family),
      colour: paintOf(pdfium, object.handle, 'fill')?.colour ?? '000000',
    };
    const key = Object.values(style).join();
    if (!styles.has(key)) styles.set(key, style);
    return { handle: object.handle, z: object.z, style: styles.get(key)!, angle: angleOf(matrix) };
  };

  const text = calls.FPDFText_LoadPage(frame.page);
  const words: Word[] = [];
  let word: Word | undefined;
  let run: ReturnType<typeof describe> | undefined;
  const count = calls.FPDFText_CountChars(text);
  for (let index = 0; index < count; index++) {
    const code = calls.FPDFText_IsHyphen(text, index) ? 0x2d : calls.FPDFText_GetUnicode(text, index);
    if (code <= 0x20 || code === 0xa0) {
      if (word && !calls.FPDFText_IsGenerated(text, index)) word.spaceAfter = true;
      word = undefined;
      continue;
    }
    const object = byHandle.get(calls.FPDFText_GetTextObject(text, index));
    if (!object) continue;
    if (run?.handle !== object.handle) run = describe(object);
    const { style, angle, z } = run;
    calls.FPDFText_GetCharOrigin(text, index, out, out + 8);
    const [x, y] = [memory.HEAPF64[out >>> 3]!, memory.HEAPF64[(out >>> 3) + 1]!];
    calls.FPDFText_GetLooseCharBox(text, index, out);
    const box = mapRectangle(
      toShown,
      floatOut(pdfium),
      floatOut(pdfium, 1),
      floatOut(pdfium, 2),
      floatOut(pdfium, 3),
    );
    const baseline = mapY(toShown, x, y);
    if (angle === 0) {
      box.left = mapX(toShown, x, y);
      box.top = baseline - 0.9 * style.size;
      box.bottom = baseline + 0.22 * style.size;
    }
    const character = String.fromCodePoint(code);
    const joins =
      word?.style === style &&
      word.angle === angle &&
      (angle !== 0 ||
        (Math.abs(word.baseline - baseline) < 0.15 * style.size &&
          box.left - word.right < WORD_GAP * style.size &&
          word.left - box.right < WORD_GAP * style.size));
    if (word && joins) {
      word.text += character;
      if (z > word.z) word.lastZ = z;
      word.left = Math.min(word.left, box.left);
      word.right = Math.max(word.right, box.right);
      word.top = Math.min(word.top, box.top);
      word.bottom = Math.max(word.bottom, box.bottom);
    } else {
      word = { ...box, text: character, style, baseline, angle, spaceAfter: false, z };
      words.push(word);
    }
  }
  calls.FPDFText_ClosePage(text);
  return words;
}
