import { computeMartelloTothBound } from './martelloTothBound';
import { createRootNode } from './searchNode';

test.each([
  ['gives each item above half a bar its own bar', [6], [5], 5],
  ['adds bars for the items that fit beside no large one', [7, 4], [4, 5], 6],
  ['adds no bar for the items that fit beside a large one', [7, 3], [4, 4], 4],
  ['equals the size bound without large items', [4, 3], [4, 5], 4],
])('%s', (_, sizes, demands, expectedBound) => {
  const instance = {
    sizes,
    demands,
    stockItems: [{ capacity: 10, cost: 1, availableCount: null }],
  };

  expect(computeMartelloTothBound(instance, createRootNode(instance))).toBe(expectedBound);
});
