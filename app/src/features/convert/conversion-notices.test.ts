import { describePages, noticesFor } from './conversion-notices';

test('pages are told as ranges, and a long list is cut short', () => {
  expect(describePages([3])).toBe('page 3');
  expect(describePages([1, 2, 3, 7])).toBe('pages 1–3, 7');
  expect(describePages(Array.from({ length: 50 }, (_, index) => 2 * index + 1))).toMatch(/13, 15 and more$/);
});

test('only what needs checking is mentioned', () => {
  const clean = { pageCount: 9, ocrPages: [], doubtfulPages: [], notices: [] };
  expect(noticesFor(clean)).toEqual([]);
  expect(noticesFor({ ...clean, ocrPages: [1, 2], doubtfulPages: [9] }).map(({ detail }) => detail)).toEqual([
    expect.stringContaining('pages 1–2'),
    expect.stringContaining('page 9'),
  ]);
});
