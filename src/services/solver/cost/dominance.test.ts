import { getRepeatLimit, isDominatedBy } from './dominance';

function createColumn(countByIndex, overrides = {}) {
  const itemIndices = Object.keys(countByIndex).map(Number);
  return {
    stockIndex: 0,
    itemIndices,
    counts: Object.values(countByIndex),
    repeatCount: 1,
    ...overrides,
  };
}

// A lower index is a larger item.
const PATTERN = { 1: 1, 3: 2 };

test.each([
  ['a part of itself', { 3: 2 }, true],
  ['as many smaller pieces', { 2: 1, 4: 2 }, true],
  ['a larger piece', { 0: 1 }, false],
  ['more pieces', { 5: 4 }, false],
])('a pattern compared with %s', (_, countByIndex, expected) => {
  expect(isDominatedBy(createColumn(countByIndex), createColumn(PATTERN))).toBe(expected);
});

test('a pattern dominates none of another stock item', () => {
  expect(isDominatedBy(createColumn(PATTERN, { stockIndex: 1 }), createColumn(PATTERN))).toBe(
    false,
  );
});

test('a limit of zero also forbids the dominated patterns', () => {
  const limits = [createColumn(PATTERN, { repeatCount: 0 })];

  expect(getRepeatLimit(createColumn({ 3: 2 }), limits)).toBe(0);
});

test('a positive limit applies to its own pattern only', () => {
  const limits = [createColumn(PATTERN, { repeatCount: 4 })];

  expect(getRepeatLimit(createColumn(PATTERN), limits)).toBe(4);
  expect(getRepeatLimit(createColumn({ 3: 2 }), limits)).toBe(Infinity);
});
