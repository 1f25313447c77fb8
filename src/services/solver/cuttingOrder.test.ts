import { buildStockItem } from '../../../dev/testing/solverProblems';

import { sortForCutting } from './cuttingOrder';

/** Sorts one column per `[size, repeatCount]` row, and returns the sizes. */
function sortSizes(rows) {
  const sizes = rows.map(([size]) => size);
  const demands = rows.map(([, repeatCount]) => repeatCount);
  const columns = demands.map((repeatCount, index) => ({
    stockIndex: 0,
    itemIndices: [index],
    counts: [1],
    repeatCount,
  }));
  const sorted = sortForCutting({ sizes, demands, stockItems: [buildStockItem(100)] }, columns);
  return sorted.map((column) => sizes[column.itemIndices[0]]);
}

describe('sortForCutting', () => {
  it('puts the largest repeat count first', () => {
    expect(
      sortSizes([
        [99, 2],
        [98, 1],
        [97, 5],
      ]),
    ).toEqual([97, 99, 98]);
  });

  it('puts the long offcut last whatever its repeat count', () => {
    expect(
      sortSizes([
        [99, 2],
        [98, 1],
        [60, 5],
      ]),
    ).toEqual([99, 98, 60]);
  });
});
