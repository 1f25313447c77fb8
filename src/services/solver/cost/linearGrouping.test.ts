import { groupItems, ungroupColumns } from './linearGrouping';
import { createWorkMeter } from './workMeter';

const instance = {
  sizes: [60, 58, 40, 39],
  demands: [1, 1, 3, 1],
  stockItems: [{ capacity: 140, cost: 1, availableCount: null }],
};

test('rounds each group up to its largest size', () => {
  expect(groupItems(instance, 2).instance).toMatchObject({ sizes: [60, 40], demands: [2, 4] });
});

test('fills the positions of a group with its original items', () => {
  const column = { stockIndex: 0, itemIndices: [0, 1], counts: [1, 2], repeatCount: 2 };
  const meter = createWorkMeter(() => false);

  expect(ungroupColumns(instance, groupItems(instance, 2), [column], meter)).toEqual([
    { stockIndex: 0, itemIndices: [0, 2], counts: [1, 2], repeatCount: 1 },
    { stockIndex: 0, itemIndices: [1, 2, 3], counts: [1, 1, 1], repeatCount: 1 },
  ]);
});
