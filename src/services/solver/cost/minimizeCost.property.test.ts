import fc from 'fast-check';

import {
  buildInstance,
  listColumnViolations,
  solveInstance,
} from '../../../../dev/testing/solverInstances';

const PROPERTY_SETTINGS = { seed: 1, numRuns: 300 };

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
      buildInstance(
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
      expect(listColumnViolations(instance, solveInstance(instance))).toEqual([]);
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

      const result = solveInstance(buildInstance(1000, items));

      expect(result).toMatchObject({ cost: bars.length, isOptimal: true });
    }),
    { seed: 1, numRuns: 20 },
  );
});
