import fc from 'fast-check';

import { createRandom } from '@/services/solver/random';
import type { Problem, StockItem } from '@/services/solver/types';

export function buildStockItem(
  capacity: number,
  cost = 1,
  availableCount: number | null = null,
): StockItem {
  return { capacity, cost, availableCount };
}

/** A row is a size, then the demand of each mark. A number as `stock` is an unlimited capacity. */
export function buildProblem(stock: number | StockItem[], rows: number[][]): Problem {
  return {
    items: rows.map(([size, ...markDemands]) => ({ size, markDemands })),
    stockItems: typeof stock === 'number' ? [buildStockItem(stock)] : stock,
  };
}

/** A seeded job on 12 m bars with `sizeCount` distinct sizes and one mark each. */
export function generateShopProblem(seed: number, sizeCount: number, maxDemand = 12): Problem {
  const random = createRandom(seed);
  const sizes = new Set<number>();
  while (sizes.size < sizeCount) sizes.add(300 + Math.floor(random() * 6000));
  const rows = Array.from(sizes, (size) => [size, 1 + Math.floor(random() * maxDemand)]);
  return buildProblem(12003, rows);
}

/** Some demands are zero, and some sizes fit no stock item. */
const itemsArbitrary = fc.uniqueArray(
  fc.record({
    size: fc.integer({ min: 20, max: 1100 }),
    markDemands: fc.array(fc.oneof(fc.nat(6), fc.nat(6), fc.nat(300)), {
      minLength: 1,
      maxLength: 3,
    }),
  }),
  { selector: (item) => item.size, maxLength: 8 },
);

const stockItemArbitrary = fc.record({
  capacity: fc.integer({ min: 100, max: 1500 }),
  cost: fc.nat(4),
  availableCount: fc.option(fc.nat(12), { freq: 3 }),
});

export const singleStockArbitrary: fc.Arbitrary<Problem> = fc.record({
  items: itemsArbitrary,
  stockItems: fc.integer({ min: 1100, max: 3000 }).map((capacity) => [buildStockItem(capacity)]),
});

/** The stock is often insufficient. */
export const mixedStockArbitrary: fc.Arbitrary<Problem> = fc.record({
  items: itemsArbitrary,
  stockItems: fc.array(stockItemArbitrary, { maxLength: 4 }),
});
