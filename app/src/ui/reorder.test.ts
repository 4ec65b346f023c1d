import { moveItemsTo, stepItems } from './reorder';

const isCapital = (letter) => letter < 'a';

test.each([
  ['aBcD', -1, 'BaDc'],
  ['ABcD', -1, 'ABDc'],
  ['aBCd', 1, 'adBC'],
  ['AbCD', 1, 'bACD'],
])('the capitals of %s step by %i to give %s', (before, step, after) => {
  expect(stepItems([...before], isCapital, step).join('')).toBe(after);
});

test.each([
  [0, 'BDace'],
  [2, 'acBDe'],
  [4, 'aceBD'],
])('chosen items gather at %i as %s', (index, after) => {
  expect(moveItemsTo([...'aBcDe'], isCapital, index).join('')).toBe(after);
});
