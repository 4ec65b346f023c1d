import {
  PDFArray,
  PDFBool,
  PDFDict,
  PDFName,
  PDFNull,
  PDFNumber,
  type PDFObject,
  PDFRef,
} from '@cantoo/pdf-lib';
import { type AnyString, asString } from '../objects';

export interface Spelling {
  /** The number that `ref` has in the output, or undefined if it stands for null. */
  numberOf(ref: PDFRef): number | undefined;
  mapString?(string: AnyString): PDFObject;
}

/** Numbers, references and keywords need a space to part them from a name or from each other. */
const isBare = (value: PDFObject): boolean =>
  value instanceof PDFNumber || value instanceof PDFRef || value instanceof PDFBool || value === PDFNull;

/** A value's syntax with no needless space, one character for each byte. */
export function spell(value: PDFObject, spelling: Spelling): string {
  if (value instanceof PDFName || value instanceof PDFNumber) return value.toString();
  if (value instanceof PDFRef) {
    const number = spelling.numberOf(value);
    return number === undefined ? 'null' : `${number} 0 R`;
  }
  if (value instanceof PDFDict) {
    let text = '<<';
    for (const key of value.keys()) {
      const entry = value.get(key);
      const spelt = entry ? spell(entry, spelling) : 'null';
      if (entry && spelt !== 'null') text += key.toString() + (isBare(entry) ? ' ' : '') + spelt;
    }
    return `${text}>>`;
  }
  if (value instanceof PDFArray) {
    let text = '[';
    let isOpen = false;
    for (let index = 0; index < value.size(); index++) {
      const item = value.get(index);
      const bare = isBare(item);
      text += (isOpen && bare ? ' ' : '') + spell(item, spelling);
      isOpen = bare || item instanceof PDFName;
    }
    return `${text}]`;
  }
  const string = spelling.mapString && asString(value);
  return (string ? spelling.mapString!(string) : value).toString();
}
