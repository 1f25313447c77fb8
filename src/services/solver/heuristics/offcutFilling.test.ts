import { buildStockItem } from '../../../../dev/testing/solverProblems';

import { fillOffcuts } from './offcutFilling';

it('splits off the bars whose offcuts receive unplanned items', () => {
  const instance = { sizes: [60, 20], demands: [4, 3], stockItems: [buildStockItem(100, 1, 3)] };
  const column = { stockIndex: 0, itemIndices: [0], counts: [1], repeatCount: 3 };
  expect(fillOffcuts(instance, [column])).toEqual([
    { stockIndex: 0, itemIndices: [0, 1], counts: [1, 2], repeatCount: 1 },
    { stockIndex: 0, itemIndices: [0, 1], counts: [1, 1], repeatCount: 1 },
    { stockIndex: 0, itemIndices: [0], counts: [1], repeatCount: 1 },
  ]);
});
