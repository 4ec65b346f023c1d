// PDF.js reports only the length of a whole run. The fonts' own widths put a highlight on the right letters.
import { type LoadedFont, PartialEvaluator } from 'pdfjs-dist/legacy/build/pdf.worker.mjs';

const fonts = new Map<string, LoadedFont['font']>();
const { loadFont } = PartialEvaluator.prototype;

PartialEvaluator.prototype.loadFont = async function (...options) {
  const loaded = await loadFont.apply(this, options);
  fonts.set(loaded.loadedName, loaded.font);
  return loaded;
};

/** In thousandths of the font size, for each character that a font has drawn so far. */
export function glyphWidths(fontName: string): Map<string, number> {
  const glyphs = Object.values(fonts.get(fontName)?._glyphCache ?? {});
  return new Map(glyphs.map(({ unicode, width }) => [unicode, width]));
}

export function forgetFonts(): void {
  fonts.clear();
}
