import { makeMaximal, makeProper } from './patterns';

const column = { stockIndex: 0, itemIndices: [0, 3], counts: [2, 1], repeatCount: 1 };

test.each([
  ['keeps a pattern that is in demand', [2, 0, 0, 1], [0, 3], [2, 1]],
  [
    'gives a surplus position to the next smaller item in demand',
    [1, 0, 5, 1],
    [0, 2, 3],
    [1, 1, 1],
  ],
  ['leaves a position empty when no smaller item is in demand', [2, 5, 5, 0], [0], [2]],
])('makeProper %s', (_, demands, itemIndices, counts) => {
  expect(makeProper(column, demands)).toMatchObject({ itemIndices, counts });
});

test('makeMaximal fills the offcut with the largest items in demand', () => {
  const demands = [2, 0, 1, 9];
  const stockItems = [{ capacity: 30, cost: 1, availableCount: null }];

  // 2 × 9 + 2 leaves 10, which takes one 5 and two more of 2.
  const maximal = makeMaximal({ sizes: [9, 7, 5, 2], demands, stockItems }, column, demands);

  expect(maximal).toMatchObject({ itemIndices: [0, 2, 3], counts: [2, 1, 3] });
});
