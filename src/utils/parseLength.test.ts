import fc from 'fast-check';

import { formatFeetAndInches, formatInches } from './formatInches';
import { parseLength } from './parseLength';
import { convertToMm } from './units';

test.each([
  ['1250,5', 1250.5],
  ['3586 mm', 3586],
  ['12,5cm', 125],
  ['1.2 M', 1200],
  [`12'-6"`, 3810],
  [`2' 3-5/8"`, 701.675],
  [`2' 3 5/8"`, 701.675],
  ['2’ 3⅝”', 701.675],
  [`19'-2 3/4"`, 5861.05],
  ['12 ft 6 in', 3810],
  [`20'`, 6096],
  ['1/16"', 1.5875],
  ['3.125"', 79.375],
])('reads %s as %d mm', (text, expected) => {
  expect(parseLength(text, 'mm').value).toBe(expected);
});

test('applies defaultUnit to text with no unit', () => {
  expect(parseLength('27 5/8', 'in').value).toBe(701.675);
});

test.each([`19'-abc`, '35/8"', '3/0"', '12 kg', 'TBC'])('rejects %s', (text) => {
  expect(parseLength(text, 'mm').error).toBe('INVALID');
});

test.each([formatInches, formatFeetAndInches])('reads back every sixteenth from %p', (format) => {
  const property = fc.property(fc.integer({ min: 0, max: 600_000 }), (sixteenthCount) => {
    const lengthMm = convertToMm(sixteenthCount / 16, 'in');
    expect(parseLength(format(lengthMm), 'mm').value).toBe(lengthMm);
  });
  fc.assert(property, { seed: 1 });
});

test('gives a finite length or an error for any text', () => {
  const text = fc.string({ unit: fc.constantFrom(...`0123456789.,'"/- m`) });
  const property = fc.property(text, (input) => {
    const { value, error } = parseLength(input, 'in');
    expect(Number.isFinite(value)).toBe(error === null);
  });
  fc.assert(property, { seed: 1, numRuns: 2000 });
});
