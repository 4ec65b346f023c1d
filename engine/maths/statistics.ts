/** The value with the greatest total weight; the earliest wins a tie. */
export function commonest<Item, Value>(
  items: Iterable<Item>,
  valueFor: (item: Item) => Value,
  weightFor: (item: Item) => number = () => 1,
): Value | undefined {
  const totals = new Map<Value, number>();
  let best: Value | undefined;
  let bestTotal = -1;
  for (const item of items) {
    const value = valueFor(item);
    const total = (totals.get(value) ?? 0) + weightFor(item);
    totals.set(value, total);
    if (total > bestTotal) {
      best = value;
      bestTotal = total;
    }
  }
  return best;
}

export function sumOf<Item>(items: Iterable<Item>, valueFor: (item: Item) => number): number {
  let sum = 0;
  for (const item of items) sum += valueFor(item);
  return sum;
}

/** `share` runs from 0 (the least) to 1 (the greatest). NaN for no values. */
export function quantile(values: number[], share: number): number {
  return values.toSorted((a, b) => a - b)[Math.round((values.length - 1) * share)] ?? Number.NaN;
}

export const spreadOf = (values: number[]): number => quantile(values, 1) - quantile(values, 0);

export const isNear = (a: number, b: number, tolerance: number): boolean => Math.abs(a - b) <= tolerance;
