import fc from 'fast-check';

import { getTotalCost, getUnplannedSize, getUsedSize } from '../columns';
import { packFirstFitDecreasing } from '../heuristics/firstFitDecreasing';
import { createRandom } from '../random';
import { minimizeCost } from './minimizeCost';

const PROPERTY_SETTINGS = { seed: 1, numRuns: 300 };

function createInstance(stock, items) {
  return {
    sizes: items.map(([size]) => size),
    demands: items.map(([, demand]) => demand),
    stockItems: Array.isArray(stock) ? stock : [{ capacity: stock, cost: 1, availableCount: null }],
  };
}

function generateInstance(itemCount, demand) {
  const random = createRandom(itemCount);
  const step = Math.floor(3500 / itemCount);
  const items = Array.from({ length: itemCount }, (_, index) => [
    5500 - index * step - Math.floor(random() * step),
    demand,
  ]);
  return createInstance(12000, items);
}

function solveInstance(instance, { pollLimit = 2000, reportProgress = () => {} } = {}) {
  let pollCount = 0;
  const result = minimizeCost(instance, packFirstFitDecreasing(instance), {
    seed: 1,
    shouldStop: () => ++pollCount > pollLimit,
    reportProgress,
  });
  const cost = getTotalCost(instance, result.columns);
  return { ...result, cost, unplannedSize: getUnplannedSize(instance, result.columns), pollCount };
}

function listViolations({ sizes, demands, stockItems }, columns) {
  const violations = [];
  const pieceCounts = demands.map(() => 0);
  const barCounts = stockItems.map(() => 0);
  for (const column of columns) {
    const { stockIndex, itemIndices, counts, repeatCount } = column;
    const isWhole = [repeatCount, ...counts].every((count) => Number.isInteger(count) && count > 0);
    if (!isWhole || counts.length === 0) violations.push('invalid count');
    if (getUsedSize(sizes, column) > stockItems[stockIndex].capacity) violations.push('overfull');
    barCounts[stockIndex] += repeatCount;
    itemIndices.forEach(
      (index, position) => (pieceCounts[index] += counts[position] * repeatCount),
    );
  }
  if (pieceCounts.some((count, index) => count > demands[index])) violations.push('surplus');
  if (barCounts.some((count, index) => count > (stockItems[index].availableCount ?? count))) {
    violations.push('stock exceeded');
  }
  return violations;
}

/** Tries every bar for every piece. Returns the least unplanned size, and the least full cost. */
function solveByBruteForce({ sizes, demands, stockItems }) {
  const pieces = sizes.flatMap((size, index) => new Array(demands[index]).fill(size));
  const best = { unplannedSize: Infinity, cost: Infinity };
  const visitedKeys = new Set();

  function assignPiece(index, spaces, usedCounts, unplannedSize, cost) {
    const key = `${index}|${[...spaces].sort()}|${usedCounts}`;
    if (unplannedSize > best.unplannedSize || cost >= best.cost || visitedKeys.has(key)) return;
    visitedKeys.add(key);
    if (index === pieces.length) {
      Object.assign(best, { unplannedSize, cost: unplannedSize === 0 ? cost : Infinity });
      return;
    }
    const size = pieces[index];
    spaces.forEach((space, barIndex) => {
      if (space < size) return;
      assignPiece(index + 1, spaces.with(barIndex, space - size), usedCounts, unplannedSize, cost);
    });
    stockItems.forEach((stockItem, stockIndex) => {
      if (stockItem.capacity < size || usedCounts[stockIndex] === stockItem.availableCount) return;
      const nextSpaces = [...spaces, stockItem.capacity - size];
      const nextCounts = usedCounts.with(stockIndex, usedCounts[stockIndex] + 1);
      assignPiece(index + 1, nextSpaces, nextCounts, unplannedSize, cost + stockItem.cost);
    });
    assignPiece(index + 1, spaces, usedCounts, unplannedSize + size, cost);
  }

  assignPiece(0, [], new Array(stockItems.length).fill(0), 0, 0);
  return best;
}

const itemsArbitrary = fc
  .uniqueArray(fc.tuple(fc.integer({ min: 5, max: 40 }), fc.integer({ min: 1, max: 3 })), {
    minLength: 1,
    maxLength: 5,
    selector: ([size]) => size,
  })
  .map((items) => items.sort(([left], [right]) => right - left));

function createInstanceArbitrary(countArbitrary, maxStockItemCount) {
  const stockItemArbitrary = fc.record({
    capacity: fc.integer({ min: 40, max: 90 }),
    cost: fc.integer({ min: 1, max: 30 }),
    availableCount: countArbitrary,
  });
  return fc
    .tuple(
      fc.array(stockItemArbitrary, { minLength: 1, maxLength: maxStockItemCount }),
      itemsArbitrary,
    )
    .map(([stockItems, items]) =>
      createInstance(
        stockItems.sort((left, right) => right.capacity - left.capacity),
        items,
      ),
    );
}

const limitedCountArbitrary = fc.integer({ min: 1, max: 3 });
const singleStockArbitrary = createInstanceArbitrary(fc.constant(null), 1);
const mixedStockArbitrary = createInstanceArbitrary(
  fc.option(limitedCountArbitrary, { freq: 2 }),
  4,
);
const scarceStockArbitrary = createInstanceArbitrary(fc.integer({ min: 1, max: 2 }), 2);

describe('against brute force', () => {
  test.each([
    ['one stock item', singleStockArbitrary],
    ['several stock items', mixedStockArbitrary],
  ])('finds and proves the minimum with %s', (_, instanceArbitrary) => {
    fc.assert(
      fc.property(instanceArbitrary, (instance) => {
        const { cost } = solveByBruteForce(instance);
        fc.pre(cost < Infinity);

        const expected = { cost, lowerBound: cost, isOptimal: true, unplannedSize: 0 };
        expect(solveInstance(instance)).toMatchObject(expected);
      }),
      PROPERTY_SETTINGS,
    );
  });

  test('plans the largest possible size when the stock runs out', () => {
    fc.assert(
      fc.property(scarceStockArbitrary, (instance) => {
        const { unplannedSize } = solveByBruteForce(instance);

        const expected = { unplannedSize, isOptimal: unplannedSize === 0 };
        expect(solveInstance(instance)).toMatchObject(expected);
      }),
      PROPERTY_SETTINGS,
    );
  });
});

test('returns valid columns for any stock', () => {
  fc.assert(
    fc.property(fc.oneof(mixedStockArbitrary, scarceStockArbitrary), (instance) => {
      expect(listViolations(instance, solveInstance(instance).columns)).toEqual([]);
    }),
    PROPERTY_SETTINGS,
  );
});

test('recovers a plan without waste from its shuffled pieces', () => {
  const barArbitrary = fc.tuple(
    fc.integer({ min: 380, max: 490 }),
    fc.integer({ min: 250, max: 300 }),
  );
  fc.assert(
    fc.property(fc.array(barArbitrary, { minLength: 8, maxLength: 14 }), (bars) => {
      const pieces = bars.flatMap(([first, second]) => [first, second, 1000 - first - second]);
      const items = [...new Set(pieces)]
        .sort((left, right) => right - left)
        .map((size) => [size, pieces.filter((piece) => piece === size).length]);

      const result = solveInstance(createInstance(1000, items));

      expect(result).toMatchObject({ cost: bars.length, isOptimal: true });
    }),
    { seed: 1, numRuns: 20 },
  );
});

test('saves the bar that first-fit decreasing wastes', () => {
  // First-fit decreasing cuts 4 + 4, 3 + 3 + 3 and 3. Two bars of 4 + 3 + 3 suffice.
  const instance = createInstance(10, [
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
  const instance = createInstance(30, [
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
  const instance = createInstance(1e10, [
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
  const result = solveInstance(createInstance(stockItems, [[5, 7]]));

  expect(result).toMatchObject({ cost: 37, isOptimal: true });
});

test('completes a plan for which first-fit decreasing runs out of stock', () => {
  const stockItems = [{ capacity: 10, cost: 1, availableCount: 2 }];

  const result = solveInstance(
    createInstance(stockItems, [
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
    createInstance(stockItems, [
      [20, 2],
      [4, 2],
      [3, 4],
    ]),
  );

  expect(result).toMatchObject({ unplannedSize: 20, cost: 4, isOptimal: false });
});

test('accepts an instance without items', () => {
  const result = solveInstance(createInstance([], []));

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

    expect(listViolations(instance, result.columns)).toEqual([]);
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
