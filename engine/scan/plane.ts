import type { Raster } from '../host';

/** One channel of a picture. */
export interface Plane {
  readonly width: number;
  readonly height: number;
  readonly data: Float32Array;
}

export const blankPlane = (width: number, height: number): Plane => ({
  width,
  height,
  data: new Float32Array(width * height),
});

/** More samples than this, each way, add time and no accuracy to a shrunken pixel. */
const MAX_SAMPLES = 3;

/** The colour channels of a raster (one, or three), averaged down to a given size. */
export function shrinkToPlanes(raster: Raster, width: number, height: number): Plane[] {
  const { channels, data } = raster;
  const samples = Math.min(MAX_SAMPLES, Math.ceil(raster.width / width));
  const offsets = (count: number, size: number, stride: number): Int32Array =>
    Int32Array.from(
      { length: count * samples },
      (_, i) => Math.floor(((i + 0.5) * size) / (count * samples)) * stride,
    );
  const columns = offsets(width, raster.width, channels);
  const rows = offsets(height, raster.height, raster.width * channels);
  const planes = Array.from({ length: Math.min(channels, 3) }, () => blankPlane(width, height));
  const share = 1 / samples ** 2;
  for (let row = 0; row < rows.length; row++) {
    const start = Math.floor(row / samples) * width;
    for (let channel = 0; channel < planes.length; channel++) {
      const target = planes[channel]!.data;
      const from = rows[row]! + channel;
      for (let x = 0, column = 0; x < width; x++) {
        let sum = 0;
        for (let i = 0; i < samples; i++) sum += data[from + columns[column++]!]!;
        target[start + x]! += sum * share;
      }
    }
  }
  return planes;
}

/** Filters the rows and writes them as columns, so that two passes filter both ways. */
type Pass = (row: Float32Array, radius: number, target: Float32Array, start: number, stride: number) => void;

function filterBothWays(plane: Plane, radius: number, pass: Pass): Plane {
  const once = ({ width, height, data }: Plane): Plane => {
    const turned = blankPlane(height, width);
    const row = new Float32Array(width + 2 * radius + 1);
    for (let y = 0; y < height; y++) {
      row.fill(data[y * width]!, 0, radius).fill(data[(y + 1) * width - 1]!, radius + width);
      row.set(data.subarray(y * width, (y + 1) * width), radius);
      pass(row, radius, turned.data, y, height);
    }
    return turned;
  };
  return once(once(plane));
}

const meanPass: Pass = (row, radius, target, start, stride) => {
  const span = 2 * radius + 1;
  let sum = 0;
  for (let i = 0; i < span; i++) sum += row[i]!;
  for (let x = 0, to = start; x + span < row.length; x++, to += stride) {
    target[to] = sum / span;
    sum += row[x + span]! - row[x]!;
  }
};

/** Doubles the span that each sample covers until it is the window's, so the radius hardly costs. */
const extremePass =
  (sign: 1 | -1): Pass =>
  (row, radius, target, start, stride) => {
    const span = 2 * radius + 1;
    for (let covered = 1; covered < span; ) {
      const step = Math.min(covered, span - covered);
      for (let x = 0; x + step < row.length; x++) {
        const here = row[x]!;
        const there = row[x + step]!;
        row[x] = (here + there + sign * Math.abs(here - there)) / 2;
      }
      covered += step;
    }
    for (let x = 0, to = start; x + span < row.length; x++, to += stride) target[to] = row[x]!;
  };
const [maxPass, minPass] = [extremePass(1), extremePass(-1)];

export const blur = (plane: Plane, radius: number): Plane => filterBothWays(plane, radius, meanPass);
export const spreadLight = (plane: Plane, radius: number): Plane => filterBothWays(plane, radius, maxPass);
export const spreadDark = (plane: Plane, radius: number): Plane => filterBothWays(plane, radius, minPass);

/** Fills in dark marks up to twice `radius` wide, and leaves the edges of wider shapes where they are. */
export const eraseMarks = (plane: Plane, radius: number): Plane =>
  spreadDark(spreadLight(plane, radius), radius);

export function lumaPlane(planes: Plane[]): Plane {
  if (planes.length === 1) return planes[0]!;
  const [{ width, height, data: red }, { data: green }, { data: blue }] = planes as [Plane, Plane, Plane];
  const result = blankPlane(width, height);
  for (let i = 0; i < red.length; i++) result.data[i] = 0.3 * red[i]! + 0.59 * green[i]! + 0.11 * blue[i]!;
  return result;
}

export const clamp = (value: number, low: number, high: number): number =>
  Math.min(high, Math.max(low, value));

/** Rises from 0 at `low` to 1 at `high`. */
export const ramp = (value: number, low: number, high: number): number =>
  clamp((value - low) / (high - low), 0, 1);

export function quantile(values: ArrayLike<number>, share: number): number {
  return Float32Array.from(values).sort()[Math.floor(share * (values.length - 1))] ?? 0;
}

export const mean = (values: number[]): number =>
  values.reduce((sum, value) => sum + value, 0) / (values.length || 1);
