import fc from 'fast-check';
import { expect, test } from 'vitest';
import { termsOf } from './text-terms';

test('splits words at punctuation and unspaced scripts into pairs', () => {
  expect(termsOf('rent: 1,200 eur')).toEqual(['rent', '1', '200', 'eur']);
  expect(termsOf('pdf請求書')).toEqual(['pdf', '請求', '求書', '書']);
});

test('any stretch of unspaced text is found by its terms', () => {
  const text = fc.string({ unit: fc.constantFrom(...'請求書の金額'), minLength: 1 });
  fc.assert(
    fc.property(text, text, text, (before, query, after) => {
      const terms = termsOf(before + query + after);
      return termsOf(query).every((wanted) => terms.some((term) => term.startsWith(wanted)));
    }),
    { seed: 1 },
  );
});
