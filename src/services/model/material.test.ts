import { getMaterialKey, normalizeDesignation } from './material';

test.each([
  [' ipe  300 ', 'IPE300'],
  ['L50*50*6', 'L50X50X6'],
  ['shs 80 × 4', 'SHS80X4'],
  ['L2  1/2 x 2 1/2', 'L2 1/2X2 1/2'],
])('normalises "%s" to "%s"', (designation, expected) => {
  expect(normalizeDesignation(designation)).toBe(expected);
});

test('distinguishes materials whose profile and grade join to the same text', () => {
  expect(getMaterialKey({ profile: 'AG', grade: 'B' })).not.toBe(
    getMaterialKey({ profile: 'A', grade: 'GB' }),
  );
});
