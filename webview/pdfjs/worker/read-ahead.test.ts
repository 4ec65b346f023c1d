import fc from 'fast-check';
import { expect, test } from 'vitest';
import { readingAhead } from './read-ahead';

const CHUNK = 2 ** 14;
const file = Uint8Array.from({ length: 256 * CHUNK + 5 }, (_, index) => index % 251);

function countedReader() {
  const lengths: number[] = [];
  const read = readingAhead(async (position, length) => {
    lengths.push(length);
    return file.slice(position, position + length);
  }, file.length);
  return { read, lengths };
}

test('any order of reads gives the right bytes', async () => {
  const range = fc.tuple(fc.nat(256), fc.integer({ min: 1, max: 5 }));
  await fc.assert(
    fc.asyncProperty(fc.array(range, { maxLength: 30 }), async (ranges) => {
      const { read } = countedReader();
      for (const [first, count] of ranges) {
        const wanted = file.subarray(first * CHUNK, (first + count) * CHUNK);
        expect(Buffer.compare(await read(first * CHUNK, wanted.length), wanted)).toBe(0);
      }
    }),
    { seed: 1, numRuns: 40 },
  );
});

test.each(['forwards', 'backwards'])('reading steadily %s takes few trips', async (way) => {
  const { read, lengths } = countedReader();
  for (let step = 0; step < 256; step++) await read((way === 'forwards' ? step : 255 - step) * CHUNK, CHUNK);
  expect(lengths.length).toBeLessThan(12);
});

test('scattered reads stay small, after both ends of the file', async () => {
  const { read, lengths } = countedReader();
  for (let chunk = 0; chunk < 256; chunk += 64) await read(chunk * CHUNK, CHUNK);
  expect(Math.max(...lengths.slice(2))).toBe(2 * CHUNK);
});
