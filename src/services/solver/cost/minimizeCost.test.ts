import {
  buildInstance,
  listColumnViolations,
  solveInstance,
} from '../../../../dev/testing/solverInstances';
import { getTotalCost } from '../columns';
import { createRandom } from '../random';

function generateInstance(itemCount, demand) {
  const random = createRandom(itemCount);
  const step = Math.floor(3500 / itemCount);
  const items = Array.from({ length: itemCount }, (_, index) => [
    5500 - index * step - Math.floor(random() * step),
    demand,
  ]);
  return buildInstance(12000, items);
}

test('saves the bar that first-fit decreasing wastes', () => {
  // First-fit decreasing cuts 4 + 4, 3 + 3 + 3 and 3. Two bars of 4 + 3 + 3 suffice.
  const instance = buildInstance(10, [
    [4, 2],
    [3, 4],
  ]);

  expect(solveInstance(instance).columns).toEqual([
    { stockIndex: 0, itemIndices: [0, 1], counts: [1, 2], repeatCount: 2 },
  ]);
});

// The sizes total one less than five bars, so four bars must be full. A full bar has only one size,
// which leaves 15 + 2 × 10 + 4 × 6 = 59 for two bars, and no part of that makes 30.
test.each([
  ['small', 0, 6],
  ['large', 1000, 3006],
])('proves a minimum above the linear bound for %s demands', (_, extraBarCount, expectedCost) => {
  const instance = buildInstance(30, [
    [15, 3 + 2 * extraBarCount],
    [10, 5 + 3 * extraBarCount],
    [6, 9 + 5 * extraBarCount],
  ]);

  expect(solveInstance(instance)).toMatchObject({ cost: expectedCost, isOptimal: true });
});

test.each([
  [0, 2],
  [1, 3],
])('is exact when sizes near 1e10 exceed the bar by %i', (excess, expectedCost) => {
  const instance = buildInstance(1e10, [
    [4e9 + excess, 2],
    [3e9, 4],
  ]);

  expect(solveInstance(instance)).toMatchObject({ cost: expectedCost, isOptimal: true });
});

test('combines stock lengths when that costs less than either alone', () => {
  const stockItems = [
    { capacity: 15, cost: 15, availableCount: null },
    { capacity: 10, cost: 11, availableCount: null },
  ];

  // Seven pieces take 15 + 2 × 11, against 3 × 15, 2 × 15 + 11 and 4 × 11.
  const result = solveInstance(buildInstance(stockItems, [[5, 7]]));

  expect(result).toMatchObject({ cost: 37, isOptimal: true });
});

test('completes a plan for which first-fit decreasing runs out of stock', () => {
  const stockItems = [{ capacity: 10, cost: 1, availableCount: 2 }];

  const result = solveInstance(
    buildInstance(stockItems, [
      [4, 2],
      [3, 4],
    ]),
  );

  expect(result).toMatchObject({ unplannedSize: 0, cost: 2, isOptimal: true });
});

test('minimises the cost of the other pieces when the long stock runs out', () => {
  const stockItems = [
    { capacity: 20, cost: 2, availableCount: 1 },
    { capacity: 10, cost: 1, availableCount: null },
  ];

  const result = solveInstance(
    buildInstance(stockItems, [
      [20, 2],
      [4, 2],
      [3, 4],
    ]),
  );

  expect(result).toMatchObject({ unplannedSize: 20, cost: 4, isOptimal: false });
});

test('accepts an instance without items', () => {
  const result = solveInstance(buildInstance([], []));

  expect(result).toMatchObject({ columns: [], lowerBound: 0, isOptimal: true });
});

test('does about as much work for 9999 pieces per length as for 100', () => {
  const smallResult = solveInstance(generateInstance(30, 100));
  const largeResult = solveInstance(generateInstance(30, 9999));

  expect(largeResult.isOptimal).toBe(true);
  expect(largeResult.pollCount).toBeLessThan(3 * smallResult.pollCount);
});

describe('when stopped early', () => {
  const instance = generateInstance(60, 700);

  test.each([0, 1, 2, 5, 10, 20])('has a complete plan after %i polls', (pollLimit) => {
    const result = solveInstance(instance, { pollLimit });

    expect(listColumnViolations(instance, result)).toEqual([]);
    expect(result).toMatchObject({ unplannedSize: 0, pollCount: pollLimit + 1 });
  });

  test('never claims a bound above the minimum', () => {
    const { cost, pollCount } = solveInstance(instance);

    for (let pollLimit = 0; pollLimit < pollCount; pollLimit += 3) {
      expect(solveInstance(instance, { pollLimit }).lowerBound).toBeLessThanOrEqual(cost);
    }
  });

  test('gives the same result for the same seed and poll limit', () => {
    expect(solveInstance(instance, { pollLimit: 20 })).toEqual(
      solveInstance(instance, { pollLimit: 20 }),
    );
  });
});

test('reports only gaps that narrow, down to zero', () => {
  const instance = generateInstance(60, 7);
  const gaps = [];

  solveInstance(instance, {
    reportProgress: (columns, lowerBound) =>
      gaps.push(getTotalCost(instance, columns) - lowerBound),
  });

  expect(gaps).toEqual([...new Set([...gaps, 0])].sort((left, right) => right - left));
});
