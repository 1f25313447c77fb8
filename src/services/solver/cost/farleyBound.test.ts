import { computeFarleyBound, computeSizeBound } from './farleyBound';
import { createRootNode } from './searchNode';

function createInstance(demand, ...stockItems) {
  return {
    sizes: [4],
    demands: [demand],
    stockItems: stockItems.map(([capacity, cost, availableCount = null]) => ({
      capacity,
      cost,
      availableCount,
    })),
  };
}

test.each([
  ['rounds up to whole bars', createInstance(6, [10, 7]), 21],
  ['does not round an exact fit up', createInstance(5, [10, 7]), 14],
  ['rounds up to the common divisor of the costs', createInstance(7, [15, 15], [10, 10]), 30],
  ['uses cheap stock only up to its count', createInstance(5, [10, 10], [8, 1, 1]), 13],
  ['is infinite when the stock is too short', createInstance(6, [10, 1, 2]), Infinity],
])('the size bound %s', (_, instance, expectedBound) => {
  expect(computeSizeBound(instance, createRootNode(instance))).toBe(expectedBound);
});

test('exceeds the size bound when a bar holds only two pieces', () => {
  const instance = createInstance(5, [10, 1]);

  expect(computeFarleyBound(instance, createRootNode(instance), [1], [2])).toBe(3);
});

test('is not raised by rounding errors in the values', () => {
  const instance = createInstance(3, [12, 1]);

  // In floating point, 3 × 0.1 exceeds 0.3.
  expect(computeFarleyBound(instance, createRootNode(instance), [0.1], [0.3])).toBe(1);
});

test('counts the bars that a node has paid for', () => {
  const instance = createInstance(1, [10, 7]);
  const node = { ...createRootNode(instance), fixedCost: 14, minBarCounts: [3] };

  expect(computeSizeBound(instance, node)).toBe(35);
});

test('lets a limited pattern exceed the bar value as often as its limit allows', () => {
  const instance = createInstance(6, [10, 1]);
  const limits = [{ stockIndex: 0, itemIndices: [0], counts: [2], repeatCount: 2 }];

  // Two bars hold two pieces each, and the other two pieces take a bar each.
  expect(computeFarleyBound(instance, { ...createRootNode(instance), limits }, [1], [1])).toBe(4);
});
