import { freeName, nameProblem, safeStem } from './file-names';

test.each([
  '',
  '  ',
  '.pdf',
  '.hidden',
  'a'.repeat(121),
  '書'.repeat(100),
  ...[...'/\\:*?"<>|\n'].map((sign) => `a${sign}b`),
])('the name %j is refused, and its safe form is not', (name) => {
  expect(nameProblem(name)).not.toBeNull();
  expect(nameProblem(safeStem(name))).toBeNull();
});

test.each(['a', 'a'.repeat(120), 'Résumé 2.1 (final).PDF', 'عقد'])('the name %j is allowed', (name) => {
  expect(nameProblem(name)).toBeNull();
});

test('a taken name gets the first free number, whatever its case', () => {
  expect(freeName('Lease', '.pdf', ['Lease.docx'])).toBe('Lease.pdf');
  expect(freeName('Lease', '.pdf', ['lease.PDF', 'Lease (2).pdf', 'Lease (4).pdf'])).toBe('Lease (3).pdf');
});
