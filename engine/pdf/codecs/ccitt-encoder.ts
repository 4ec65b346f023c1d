import type { Bilevel } from './bilevel';

const codes = (table: string): string[] => table.trim().split(/\s+/);

// The run-length codes of ITU-T T.4: runs of 0 to 63, then of 64 to 2560 in steps of 64.
const LONG_RUNS = `
  00000001000 00000001100 00000001101 000000010010 000000010011 000000010100 000000010101 000000010110
  000000010111 000000011100 000000011101 000000011110 000000011111`;
const WHITE_RUNS = codes(`
  00110101 000111 0111 1000 1011 1100 1110 1111 10011 10100 00111 01000 001000 000011 110100 110101
  101010 101011 0100111 0001100 0001000 0010111 0000011 0000100 0101000 0101011 0010011 0100100 0011000
  00000010 00000011 00011010 00011011 00010010 00010011 00010100 00010101 00010110 00010111 00101000
  00101001 00101010 00101011 00101100 00101101 00000100 00000101 00001010 00001011 01010010 01010011
  01010100 01010101 00100100 00100101 01011000 01011001 01011010 01011011 01001010 01001011 00110010
  00110011 00110100
  11011 10010 010111 0110111 00110110 00110111 01100100 01100101 01101000 01100111 011001100 011001101
  011010010 011010011 011010100 011010101 011010110 011010111 011011000 011011001 011011010 011011011
  010011000 010011001 010011010 011000 010011011 ${LONG_RUNS}`);
const BLACK_RUNS = codes(`
  0000110111 010 11 10 011 0011 0010 00011 000101 000100 0000100 0000101 0000111 00000100 00000111
  000011000 0000010111 0000011000 0000001000 00001100111 00001101000 00001101100 00000110111 00000101000
  00000010111 00000011000 000011001010 000011001011 000011001100 000011001101 000001101000 000001101001
  000001101010 000001101011 000011010010 000011010011 000011010100 000011010101 000011010110 000011010111
  000001101100 000001101101 000011011010 000011011011 000001010100 000001010101 000001010110 000001010111
  000001100100 000001100101 000001010010 000001010011 000000100100 000000110111 000000111000 000000100111
  000000101000 000001011000 000001011001 000000101011 000000101100 000001011010 000001100110 000001100111
  0000001111 000011001000 000011001001 000001011011 000000110011 000000110100 000000110101 0000001101100
  0000001101101 0000001001010 0000001001011 0000001001100 0000001001101 0000001110010 0000001110011
  0000001110100 0000001110101 0000001110110 0000001110111 0000001010010 0000001010011 0000001010100
  0000001010101 0000001011010 0000001011011 0000001100100 0000001100101 ${LONG_RUNS}`);
const LONGEST_RUN = 2560;

// The mode codes of T.6. A vertical code says how far an edge has moved since the row above, -3 to 3.
const VERTICAL = codes('0000010 000010 010 1 011 000011 0000011');
const PASS = '0001';
const HORIZONTAL = '001';
const END_OF_BLOCK = '000000000001000000000001';

class BitWriter {
  private bytes = new Uint8Array(2 ** 16);
  private bitCount = 0;

  put(code: string): void {
    if (this.bitCount + code.length > this.bytes.length * 8) {
      const larger = new Uint8Array(this.bytes.length * 2);
      larger.set(this.bytes);
      this.bytes = larger;
    }
    for (let index = 0; index < code.length; index++, this.bitCount++) {
      this.bytes[this.bitCount >>> 3]! |= (code.charCodeAt(index) & 1) << (7 - (this.bitCount & 7));
    }
  }

  putRun(length: number, table: string[]): void {
    let left = length;
    while (left >= 64) {
      const part = Math.min(left & ~63, LONGEST_RUN);
      this.put(table[63 + part / 64]!);
      left -= part;
    }
    this.put(table[left]!);
  }

  finish(): Uint8Array {
    return this.bytes.slice(0, Math.ceil(this.bitCount / 8));
  }
}

/** Fills `edges` with the columns where the colour changes, starting from white, then with the width. */
function findEdges({ width, data }: Bilevel, row: number, edges: Int32Array): void {
  const start = row * ((width + 7) >> 3);
  let count = 0;
  let sameColour = 0xff;
  for (let x = 0; x < width; x += 8) {
    const byte = data[start + (x >> 3)]!;
    if (byte === sameColour) continue;
    for (let bit = 0; bit < 8 && x + bit < width; bit++) {
      if (((byte ^ sameColour) << bit) & 0x80) {
        edges[count++] = x + bit;
        sameColour ^= 0xff;
      }
    }
  }
  edges.fill(width, count, count + 3);
}

/** Lossless CCITT Group 4, for `/CCITTFaxDecode` with `/DecodeParms << /K -1 /Columns width >>`. */
export function encodeCcittG4(image: Bilevel): Uint8Array {
  const writer = new BitWriter();
  let above = new Int32Array(image.width + 3).fill(image.width);
  let current = new Int32Array(image.width + 3);

  for (let row = 0; row < image.height; row++) {
    findEdges(image, row, current);
    // An even edge turns white to black, so the parity of `next` is the colour at `position`.
    for (let position = -1, next = 0, firstAbove = 0; position < image.width; ) {
      while (above[firstAbove]! <= position) firstAbove++;
      const match = firstAbove + ((firstAbove ^ next) & 1);
      const edge = current[next]!;
      const shift = edge - above[match]!;
      if (above[match + 1]! < edge) {
        writer.put(PASS);
        position = above[match + 1]!;
      } else if (Math.abs(shift) <= 3) {
        writer.put(VERTICAL[shift + 3]!);
        position = edge;
        next++;
      } else {
        writer.put(HORIZONTAL);
        writer.putRun(edge - Math.max(position, 0), next & 1 ? BLACK_RUNS : WHITE_RUNS);
        position = current[next + 1]!;
        writer.putRun(position - edge, next & 1 ? WHITE_RUNS : BLACK_RUNS);
        next += 2;
      }
    }
    [above, current] = [current, above];
  }
  writer.put(END_OF_BLOCK);
  return writer.finish();
}
