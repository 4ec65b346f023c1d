import { concatBytes } from '../../memory-file';
import { shortInteger } from './type2-charstring';

/** An operator's operands, already encoded. Operators after the escape byte are counted from 100. */
export type CffDictionary = Map<number, number[]>;

export const [CHARSET, ENCODING, CHAR_STRINGS, PRIVATE] = [15, 16, 17, 18] as const;
const ESCAPE = 12;

const bigEndian = (value: number, length: number): number[] =>
  Array.from({ length }, (_, index) => (value >>> (8 * (length - 1 - index))) & 0xff);

export const uint16 = (value: number): number[] => bigEndian(value, 2);

/** Always five bytes, so that a dictionary's length is known before the offsets in it are. */
export const offsetOperand = (value: number): number[] => [29, ...bigEndian(value, 4)];

export function numberOperand(value: number): number[] {
  if (!Number.isFinite(value)) throw new RangeError('A font setting is not a number');
  if (Number.isInteger(value)) return Math.abs(value) < 0x8000 ? shortInteger(value) : offsetOperand(value);
  const digits = value.toFixed(10).replace(/0+$/, '').replace('.', 'a').replace('-', 'e');
  return [30, ...`${digits}ff`.match(/../g)!.map((pair) => Number.parseInt(pair, 16))];
}

export function writeDictionary(dictionary: CffDictionary): Uint8Array {
  return Uint8Array.from(
    [...dictionary].flatMap(([operator, operands]) =>
      operands.length === 0 ? [] : [...operands, ...(operator < 100 ? [operator] : [ESCAPE, operator - 100])],
    ),
  );
}

export function writeIndex(items: Uint8Array[]): Uint8Array {
  if (items.length === 0) return new Uint8Array(2);
  const offsets = [1];
  for (const item of items) offsets.push(offsets.at(-1)! + item.length);
  const offsetBytes = Math.ceil(offsets.at(-1)!.toString(16).length / 2);
  const header = [
    ...uint16(items.length),
    offsetBytes,
    ...offsets.flatMap((at) => bigEndian(at, offsetBytes)),
  ];
  return concatBytes([Uint8Array.from(header), ...items]);
}
