import { expect, test } from 'vitest';
import { Places } from './places';

test.each([
  { count: 4, long: 'abcd', short: '', yields: 'd' },
  { count: 4, long: 'abc', short: 'd', yields: 'c' },
  { count: 4, long: 'ab', short: 'cd', yields: '' },
  { count: 4, long: 'abc', short: '', yields: '' },
  { count: 2, long: 'ba', short: '', yields: 'b' },
  { count: 1, long: 'a', short: '', yields: '' },
])('of $count places with long jobs $long and short jobs $short, $yields yields', (jobs) => {
  const places = new Places(jobs.count);
  const ids = [...jobs.long, ...jobs.short];
  for (const id of ids) places.take(id, id.charCodeAt(0));
  for (const id of jobs.long) places.markLong(id);
  expect(ids.filter((id) => places.isFirstToYield(id)).join()).toBe(jobs.yields);
});
