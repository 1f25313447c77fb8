import { parseNumber } from './parseNumber';

test.each([
  ['1250', 1250],
  ['1250.5', 1250.5],
  ['1250,5', 1250.5],
  ['1.250,5', 1250.5],
  ['1,250.5', 1250.5],
  ['1\u00A0250,5', 1250.5],
  ['0,125', 0.125],
  [',5', 0.5],
  ['12,', 12],
  ['1.250.000', 1250000],
  ['-45', -45],
])('reads %s as %d', (text, expected) => {
  expect(parseNumber(text).value).toBe(expected);
});

test.each([
  ['  ', 'EMPTY'],
  ['1.250', 'AMBIGUOUS'],
  ['12,000', 'AMBIGUOUS'],
  ['.', 'INVALID'],
  ['1.2.3', 'INVALID'],
  ['12 34', 'INVALID'],
  ['1e3', 'INVALID'],
  ['12abc', 'INVALID'],
])('rejects "%s" as %s', (text, expected) => {
  expect(parseNumber(text).error).toBe(expected);
});

test('lets preferredMark decide ambiguous text', () => {
  expect(parseNumber('1.250', '.').value).toBe(1.25);
  expect(parseNumber('1.250', ',').value).toBe(1250);
});

test('ignores preferredMark for unambiguous text', () => {
  expect(parseNumber('12.5', ',').value).toBe(12.5);
});
