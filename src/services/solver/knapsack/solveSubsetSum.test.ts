import fc from 'fast-check';

import { createWorkMeter } from '../cost/workMeter';

import { solveSubsetSum } from './solveSubsetSum';

function solveToCompletion(sizes, maxCounts, capacity) {
  const meter = createWorkMeter(() => false);
  return solveSubsetSum(sizes, maxCounts, capacity, meter);
}

function findLargestSum(sizes, maxCounts, capacity) {
  const sums = new Set([0]);
  sizes.forEach((size, index) => {
    for (const sum of [...sums]) {
      for (let count = 1; count <= maxCounts[index] && sum + count * size <= capacity; count++) {
        sums.add(sum + count * size);
      }
    }
  });
  return Math.max(...sums);
}

// Even sizes cannot fill an odd capacity, which takes the search to its node limit and the bitset.
const problemArbitrary = fc
  .record({
    items: fc.array(fc.tuple(fc.integer({ min: 1, max: 120 }), fc.nat(6)), { maxLength: 12 }),
    factor: fc.constantFrom(1, 2),
    capacity: fc.nat(900),
  })
  .map(({ items, factor, capacity }) => {
    items.sort(([left], [right]) => right - left);
    const sizes = items.map(([size]) => size * factor);
    return { sizes, maxCounts: items.map(([, maxCount]) => maxCount), capacity };
  });

test('finds the largest sum within the capacity', () => {
  fc.assert(
    fc.property(problemArbitrary, ({ sizes, maxCounts, capacity }) => {
      const { totalSize } = solveToCompletion(sizes, maxCounts, capacity);

      expect(totalSize).toBe(findLargestSum(sizes, maxCounts, capacity));
    }),
    { seed: 1, numRuns: 300 },
  );
});

test('returns available counts that add up to the total size', () => {
  fc.assert(
    fc.property(problemArbitrary, ({ sizes, maxCounts, capacity }) => {
      const { counts, totalSize } = solveToCompletion(sizes, maxCounts, capacity);

      expect(counts.filter((count, index) => count > maxCounts[index])).toEqual([]);
      expect(counts.reduce((sum, count, index) => sum + count * sizes[index], 0)).toBe(totalSize);
    }),
    { seed: 1, numRuns: 300 },
  );
});

test('prefers larger sizes among equal sums', () => {
  expect(solveToCompletion([6, 5, 4, 2], [1, 2, 1, 5], 10).counts).toEqual([1, 0, 1, 0]);
});

test('is exact for sizes beyond 32 bits', () => {
  const result = solveToCompletion([6e9, 5e9 + 1, 5e9 - 1], [1, 2, 1], 1e10);

  expect(result).toEqual({ counts: [0, 1, 1], totalSize: 1e10 });
});

test('returns the fill of the depth-first search when stopped during dynamic programming', () => {
  const sizes = Array.from({ length: 20 }, (_, index) => 200 - 2 * index);
  const meter = createWorkMeter(() => true);

  const { totalSize } = solveSubsetSum(sizes, new Array(20).fill(5), 1001, meter);

  expect(meter.isStopped).toBe(true);
  expect(totalSize).toBe(1000);
});
