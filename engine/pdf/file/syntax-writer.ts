import { PDFArray, PDFDict, PDFName, PDFNull, type PDFObject, PDFRef } from '@cantoo/pdf-lib';
import { type AnyString, asString } from '../objects';

export interface Spelling {
  /** The number that `ref` has in the output, or undefined if it stands for null. */
  numberOf(ref: PDFRef): number | undefined;
  mapString?(string: AnyString): PDFObject;
}

const LEADING_DELIMITERS = '/[(<';
const TRAILING_DELIMITERS = '])>';

/** A value's syntax with no needless space, one character for each byte. */
export function spell(value: PDFObject, spelling: Spelling): string {
  if (value instanceof PDFName) return value.toString();
  if (value instanceof PDFRef) {
    const number = spelling.numberOf(value);
    return number === undefined ? 'null' : `${number} 0 R`;
  }
  if (value instanceof PDFDict) {
    let text = '<<';
    for (const [key, entry] of value.entries()) {
      const spelt = entry === PDFNull ? 'null' : spell(entry, spelling);
      if (spelt !== 'null') text += LEADING_DELIMITERS.includes(spelt[0]!) ? key + spelt : `${key} ${spelt}`;
    }
    return `${text}>>`;
  }
  if (value instanceof PDFArray) {
    let text = '[';
    let isOpen = false;
    for (const item of value.asArray()) {
      const spelt = spell(item, spelling);
      text += isOpen && !LEADING_DELIMITERS.includes(spelt[0]!) ? ` ${spelt}` : spelt;
      isOpen = !TRAILING_DELIMITERS.includes(spelt.at(-1)!);
    }
    return `${text}]`;
  }
  const string = spelling.mapString && asString(value);
  return (string ? spelling.mapString!(string) : value).toString();
}
