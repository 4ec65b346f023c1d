export function countOf<T>(items: readonly T[], test: (item: T, index: number) => unknown): number {
  let count = 0;
  for (let index = 0; index < items.length; index++) if (test(items[index]!, index)) count++;
  return count;
}

/** The share of the items that pass the test; 0 of none. */
export const shareOf = <T>(items: readonly T[], test: (item: T, index: number) => unknown): number =>
  countOf(items, test) / Math.max(items.length, 1);
