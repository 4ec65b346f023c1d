import fc from 'fast-check';
import { expect, test } from 'vitest';
import { bilevelImagesOf, imagePdf } from '#testing/image-pdf';
import { type Bilevel, toBilevel } from './bilevel';

import { encodeJbig2 } from './jbig2-encoder';

function draw(width: number, height: number, isWhite: (x: number, y: number) => boolean) {
  const data = new Uint8Array(width * height).map((_, at) =>
    isWhite(at % width, Math.floor(at / width)) ? 255 : 0,
  );
  return toBilevel({ width, height, channels: 1, data });
}

async function expectRoundTrip(images: Bilevel[]) {
  const stored = images.map((image) => ({
    bytes: encodeJbig2(image),
    entries: {
      Width: image.width,
      Height: image.height,
      ColorSpace: 'DeviceGray',
      BitsPerComponent: 1,
      Filter: 'JBIG2Decode',
    },
  }));
  const decoded = bilevelImagesOf(await imagePdf(stored));
  expect(decoded).toHaveLength(images.length);
  images.forEach(({ width, data }, index) => {
    const rowBytes = Math.ceil(width / 8);
    const padding = (1 << (rowBytes * 8 - width)) - 1;
    const unpadded = decoded[index]!.map((byte, at) => ((at + 1) % rowBytes ? byte : byte & ~padding));
    expect(Buffer.compare(unpadded, data)).toBe(0);
  });
}

test('poppler reads back runs of any length in both colours from JBIG2', async () => {
  const lengths = [...Array(64).keys(), ...Array.from({ length: 42 }, (_, step) => 64 * (step + 1) + step)];
  const image = draw(
    5600,
    lengths.length * 2,
    (x, y) => y % 2 === 0 || Math.floor(x / lengths[y >> 1]!) !== 1,
  );
  await expectRoundTrip([image]);
});

test('poppler reads back any image from JBIG2', async () => {
  const shapes = fc.tuple(
    fc.integer({ min: 1, max: 70 }),
    fc.array(fc.boolean(), { minLength: 300, maxLength: 300 }),
    fc.integer({ min: 1, max: 9 }),
  );
  const images = fc
    .sample(shapes, { seed: 1, numRuns: 60 })
    .map(([width, cells, run]) => draw(width, 20, (x, y) => cells[Math.floor((y * width + x) / run) % 300]!));
  await expectRoundTrip(images);
});
