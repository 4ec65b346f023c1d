import fc from 'fast-check';
import { expect, test } from 'vitest';
import { findMatches, foldQuery, snippetOf } from './text-search';

const found = (text: string, query: string) =>
  findMatches(text, foldQuery(query)).map(({ start, end }) => text.slice(start, end));

test.each([
  ['case', 'INVOICE and invoice', 'Invoice', ['INVOICE', 'invoice']],
  ['accents', 'Résumé, re\u0301sume, r´esum´e', 'resume', ['Résumé', 're\u0301sume', 'r´esum´e']],
  ['accents in the query', 'a cafe', 'CAFÉ', ['cafe']],
  ['ligatures', 'the oﬃce ﬁle', 'office file', ['oﬃce ﬁle']],
  ['part of a ligature', 'oﬃce', 'fic', ['ﬃc']],
  ['line breaks', 'total \n  amount', 'total amount', ['total \n  amount']],
  ['a word broken over lines', 'an agree-\nment', 'agreement', ['agree-\nment']],
  ['a compound broken over lines', 'well-\nknown, well-known', 'well-known', ['well-\nknown', 'well-known']],
  ['a half-typed compound', 'well-known', 'well-', ['well']],
  ['hyphens between digits', '12 and 1-2', '1-2', ['1-2']],
  ['sharp s and curly quotes', 'Straße’s', "strasse's", ['Straße’s']],
  ['Japanese over a line end', 'あいう\nえお', 'うえ', ['う\nえ']],
  ['voiced kana as other letters', 'がか', 'か', ['か']],
  ['Arabic presentation forms', 'ﺍﻟﻌﺮﺑﻴﺔ', 'العربية', ['ﺍﻟﻌﺮﺑﻴﺔ']],
  ['pattern characters as text', 'a.c abc (a.c)', '(a.c', ['(a.c']],
  ['an empty query', 'text', '  ', []],
])('search handles %s', (_, text, query, expected) => {
  expect(found(text, query)).toEqual(expected);
});

test('a word is found at its own offsets, whatever stands around it', () => {
  const noise = fc.string({ unit: fc.constantFrom(...'aÉﬃß-\n \u00ad\u0301あ😀İ') });
  fc.assert(
    fc.property(noise, noise, (before, after) => {
      expect(findMatches(`${before}Zéro${after}`, 'zero')).toEqual([
        { start: before.length, end: before.length + 4 },
      ]);
    }),
    { seed: 1 },
  );
});

test('a snippet is cut at whole words', () => {
  const text = `${'alpha '.repeat(20)}the\nInvoice ${'omega '.repeat(20)}`;
  const snippet = snippetOf(text, findMatches(text, 'invoice')[0]!);
  expect(snippet.before).toMatch(/^…(alpha )+the $/);
  expect(snippet.match).toBe('Invoice');
  expect(snippet.after).toMatch(/^( omega)+…$/);
});
