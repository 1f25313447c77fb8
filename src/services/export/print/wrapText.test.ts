import fc from 'fast-check';

import { measureText } from '@/services/drawing/shapes/text';

import { wrapText } from './wrapText';

/** Holds ten digits. */
const BOX = { width: 61, fontSize: 10, maxLineCount: Infinity };

test.each([
  ['at a space', '123456 789012', ['123456', '789012']],
  ['after a hyphen', '123456-789012', ['123456-', '789012']],
  ['inside a word wider than the box', '123456789012', ['1234567890', '12']],
  ['at a line break', '1\r\n2', ['1', '2']],
])('text breaks %s', (_, text, expected) => {
  expect(wrapText(text, BOX)).toEqual(expected);
});

test('text past the last line becomes an ellipsis', () => {
  expect(wrapText('1'.repeat(100), { ...BOX, maxLineCount: 2 })).toEqual([
    '1111111111',
    '11111111…',
  ]);
});

test('every line fits, and no character is lost', () => {
  fc.assert(
    fc.property(fc.string({ maxLength: 200, size: 'max' }), (text) => {
      const lines = wrapText(text, BOX);
      expect(lines.filter((line) => measureText(line, BOX.fontSize) > BOX.width + 1e-9)).toEqual(
        [],
      );
      expect(lines.join('').replace(/\s/g, '')).toBe(text.replace(/\s/g, ''));
    }),
  );
});
