import { buildFileName } from './fileName';

test.each([
  [
    'joins the parts',
    ['Hall', '', 'IPE200 · S275', 'Cut list'],
    'Hall - IPE200 S275 - Cut list.csv',
  ],
  ['keeps accents', ['Travessão'], 'Travessão.csv'],
  ['drops path separators', ['../../A\\B'], 'A B.csv'],
  ['drops what file systems refuse', ['PL3/8"X8": <new>?'], 'PL3 8 X8 new.csv'],
  ['has a name when nothing is left', ['...', '?'], 'Kerfbar.csv'],
])('a file name %s', (_, parts, expected) => {
  expect(buildFileName(parts, 'csv')).toBe(expected);
});

test('a long project name leaves room for the rest', () => {
  expect(buildFileName(['A'.repeat(300), 'IPE200', 'Labels'], 'pdf')).toMatch(
    /IPE200 - Labels\.pdf$/,
  );
});

test('a long project name and a long profile leave room for the range and the document', () => {
  const fileName = buildFileName(['A'.repeat(60), 'B'.repeat(60), '2-4', 'Cutting plan'], 'pdf');
  expect(fileName).toMatch(/^A+ - B+ - 2-4 - Cutting plan\.pdf$/);
});

test('a name fits 255 bytes', () => {
  const fileName = buildFileName(Array(4).fill('鋼'.repeat(300)), 'kerfbar');
  expect(Buffer.byteLength(fileName)).toBeLessThanOrEqual(255);
});

test('shortening never splits a surrogate pair', () => {
  expect(buildFileName([`A${'🔩'.repeat(50)}`], 'pdf')).toBe(`A${'🔩'.repeat(19)}.pdf`);
});
