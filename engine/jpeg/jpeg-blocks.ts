import type { Raster } from '../host';

// biome-ignore format: the standard's example tables, which libjpeg scales by quality
const BASE_TABLES = [
  [
    16, 11, 10, 16, 24, 40, 51, 61, 12, 12, 14, 19, 26, 58, 60, 55, 14, 13, 16, 24, 40, 57, 69, 56,
    14, 17, 22, 29, 51, 87, 80, 62, 18, 22, 37, 56, 68, 109, 103, 77, 24, 35, 55, 64, 81, 104, 113, 92,
    49, 64, 78, 87, 103, 121, 120, 101, 72, 92, 95, 98, 112, 100, 103, 99,
  ],
  [
    17, 18, 24, 47, 99, 99, 99, 99, 18, 21, 26, 66, 99, 99, 99, 99, 24, 26, 56, 99, 99, 99, 99, 99,
    47, 66, ...Array<number>(38).fill(99),
  ],
];

/** The 64 places of a block along its diagonals, back and forth. */
const ZIGZAG = Uint8Array.from(Array(64).keys()).sort((a, b) => {
  const [diagonalA, diagonalB] = [(a >> 3) + (a & 7), (b >> 3) + (b & 7)];
  return diagonalA - diagonalB || (diagonalA & 1 ? a - b : b - a);
});

/** What the fast transform leaves each frequency multiplied by. */
const GAIN = Array.from({ length: 8 }, (_, at) =>
  at === 0 ? 1 : Math.SQRT2 * Math.cos((at * Math.PI) / 16),
);

/** The weights of red, green and blue in Y, Cb and Cr, and what centres each on zero. */
const PLANES = [
  [0.299, 0.587, 0.114, -128],
  [-0.168736, -0.331264, 0.5, 0],
  [0.5, -0.418688, -0.081312, 0],
] as const;

/** The steps for brightness and for colour, in zigzag order. */
export function quantisationTables(quality: number): Uint8Array[] {
  const percent = quality < 50 ? Math.floor(5000 / quality) : 200 - 2 * quality;
  return BASE_TABLES.map((table) =>
    ZIGZAG.map((at) => Math.max(1, Math.min(255, (table[at]! * percent + 50) / 100))),
  );
}

/** Arai, Agui and Nakajima's cosine transform of eight values, in place. */
function transform(block: Float32Array, start: number, step: number): void {
  const [i1, i2, i3, i4] = [start + step, start + 2 * step, start + 3 * step, start + 4 * step];
  const [i5, i6, i7] = [i4 + step, i4 + 2 * step, i4 + 3 * step];
  const sum0 = block[start]! + block[i7]!;
  const sum1 = block[i1]! + block[i6]!;
  const sum2 = block[i2]! + block[i5]!;
  const sum3 = block[i3]! + block[i4]!;
  const gap0 = block[start]! - block[i7]!;
  const gap1 = block[i1]! - block[i6]!;
  const gap2 = block[i2]! - block[i5]!;
  const gap3 = block[i3]! - block[i4]!;

  const turn = (sum1 - sum2 + sum0 - sum3) * Math.SQRT1_2;
  block[start] = sum0 + sum3 + sum1 + sum2;
  block[i4] = sum0 + sum3 - sum1 - sum2;
  block[i2] = sum0 - sum3 + turn;
  block[i6] = sum0 - sum3 - turn;

  const shared = (gap3 + gap2 - gap1 - gap0) * 0.382683433;
  const low = (gap3 + gap2) * 0.5411961 + shared;
  const high = (gap1 + gap0) * 1.306562965 + shared;
  const middle = (gap2 + gap1) * Math.SQRT1_2;
  block[i5] = gap0 - middle + low;
  block[i3] = gap0 - middle - low;
  block[i1] = gap0 + middle + high;
  block[i7] = gap0 + middle - high;
}

/** Fills `block` from one plane, each value the mean of `span` by `span` pixels. Edges repeat. */
function sample(
  { width, height, channels, data }: Raster,
  plane: number,
  left: number,
  top: number,
  span: number,
  block: Float32Array,
): void {
  const [red, green, blue, offset] = PLANES[plane]!;
  const next = channels === 1 ? 0 : 1;
  const shift = span - 1;
  block.fill(offset);
  for (let y = 0; y < 8 * span; y++) {
    const row = Math.min(top + y, height - 1) * width;
    for (let x = 0; x < 8 * span; x++) {
      const at = (row + Math.min(left + x, width - 1)) * channels;
      const value = red * data[at]! + green * data[at + next]! + blue * data[at + 2 * next]!;
      block[((y >> shift) << 3) + (x >> shift)]! += value / (span * span);
    }
  }
}

/** The plane of each block in one unit of the scan: grey alone, or four of brightness to one of each colour. */
export const planesOf = ({ channels }: Raster): number[] => (channels === 1 ? [0] : [0, 0, 0, 0, 1, 2]);

/** Every block's 64 quantised coefficients, in the order of the scan. */
export function quantisedBlocks(raster: Raster, tables: Uint8Array[]): Int16Array {
  const planes = planesOf(raster);
  const unit = planes.length === 1 ? 8 : 16;
  const factors = tables.map((table) =>
    Float32Array.from(ZIGZAG, (at, index) => 1 / (8 * table[index]! * GAIN[at >> 3]! * GAIN[at & 7]!)),
  );
  const coefficients = new Int16Array(
    Math.ceil(raster.width / unit) * Math.ceil(raster.height / unit) * planes.length * 64,
  );
  const block = new Float32Array(64);
  for (let top = 0, out = 0; top < raster.height; top += unit) {
    for (let left = 0; left < raster.width; left += unit) {
      for (let index = 0; index < planes.length; index++) {
        const plane = planes[index]!;
        if (plane > 0) sample(raster, plane, left, top, 2, block);
        else sample(raster, plane, left + 8 * (index & 1), top + 8 * (index >> 1), 1, block);
        for (let line = 0; line < 8; line++) transform(block, 8 * line, 1);
        for (let line = 0; line < 8; line++) transform(block, line, 8);
        const factor = factors[Math.min(plane, 1)]!;
        for (let at = 0; at < 64; at++) coefficients[out++] = Math.round(block[ZIGZAG[at]!]! * factor[at]!);
      }
    }
  }
  return coefficients;
}
