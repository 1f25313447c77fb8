import fc from 'fast-check';

import { getUsedSize } from '../../columns';
import { getRepeatLimit } from '../dominance';
import { createRootNode } from '../searchNode';
import { createWorkMeter } from '../workMeter';

import { listKnapsackItems } from './knapsack';
import { findImprovingColumns } from './multiplePricing';
import { solveByDynamicProgramming } from './nemhauserUllmann';

const PROPERTY_SETTINGS = { seed: 1, numRuns: 300 };

function createInstance(sizes, demands, capacity) {
  return { sizes, demands, stockItems: [{ capacity, cost: 1, availableCount: null }] };
}

function runPricing(instance, itemValues, barValue, limits = []) {
  const node = { ...createRootNode(instance), limits };
  const request = { itemValues, barValues: [barValue], maxStepLimit: 4000 };
  return findImprovingColumns(
    instance,
    node,
    request,
    createWorkMeter(() => false),
  );
}

/** Every pattern, in descending order of value. The empty pattern is among them. */
function enumeratePatterns({ sizes, demands, stockItems }, values) {
  let patterns = [{ stockIndex: 0, itemIndices: [], counts: [], repeatCount: 1 }];
  demands.forEach((demand, index) => {
    const extend = (pattern) =>
      Array.from({ length: demand }, (_, offset) => ({
        ...pattern,
        itemIndices: [...pattern.itemIndices, index],
        counts: [...pattern.counts, offset + 1],
      }));
    patterns = [...patterns, ...patterns.flatMap(extend)].filter(
      (pattern) => getUsedSize(sizes, pattern) <= stockItems[0].capacity,
    );
  });
  return patterns.sort((left, right) => getUsedSize(values, right) - getUsedSize(values, left));
}

const problemArbitrary = fc
  .uniqueArray(
    fc.record({
      size: fc.integer({ min: 3, max: 40 }),
      demand: fc.integer({ min: 1, max: 4 }),
      value: fc.nat(8),
    }),
    { minLength: 1, maxLength: 6, selector: (item) => item.size },
  )
  .map((items) => {
    items.sort((left, right) => right.size - left.size);
    const listField = (name) => items.map((item) => item[name]);
    const instance = createInstance(listField('size'), listField('demand'), 60);
    return { instance, values: listField('value') };
  });

test.each([
  ['no limits', 0, 0],
  ['the best patterns forbidden', 3, 0],
  ['the best patterns limited', 3, 2],
])('separates exactly at the best value with %s', (_, limitCount, repeatCount) => {
  fc.assert(
    fc.property(problemArbitrary, ({ instance, values }) => {
      const patterns = enumeratePatterns(instance, values);
      const limits = patterns.slice(0, limitCount).map((pattern) => ({ ...pattern, repeatCount }));
      const best = patterns.find((pattern) => getRepeatLimit(pattern, limits) === Infinity);
      const bestValue = best ? getUsedSize(values, best) : 0;
      fc.pre(bestValue > 0);

      const [column] = runPricing(instance, values, bestValue - 0.5, limits).columns;
      expect(getUsedSize(values, column)).toBe(bestValue);
      expect(runPricing(instance, values, bestValue, limits)).toEqual({
        columns: [],
        isComplete: true,
      });
    }),
    PROPERTY_SETTINGS,
  );
});

test('dynamic programming finds a pattern of the best value', () => {
  fc.assert(
    fc.property(problemArbitrary, ({ instance, values }) => {
      fc.pre(values.some((value) => value > 0));
      const patterns = enumeratePatterns(instance, values);
      const items = listKnapsackItems(instance, createRootNode(instance), values);
      const knapsack = { stockIndex: 0, capacity: 60, minValue: 0, limits: [] };

      const { column } = solveByDynamicProgramming(
        knapsack,
        items,
        100,
        createWorkMeter(() => false),
      );

      expect(patterns).toContainEqual(column);
      expect(getUsedSize(values, column)).toBe(getUsedSize(values, patterns[0]));
    }),
    PROPERTY_SETTINGS,
  );
});

test('returns several patterns that share no item', () => {
  const sizes = [7, 6, 4, 3];

  const { columns } = runPricing(createInstance(sizes, [1, 1, 1, 1], 10), sizes, 9.5);

  expect(columns.map((column) => column.itemIndices)).toEqual([
    [0, 3],
    [1, 2],
  ]);
});

test('proves that many round sizes cannot fill an odd capacity', () => {
  const sizes = Array.from({ length: 40 }, (_, index) => 2100 - 50 * index);
  const instance = createInstance(sizes, new Array(40).fill(5), 12025);

  expect(runPricing(instance, sizes, 12000)).toEqual({ columns: [], isComplete: true });
});
