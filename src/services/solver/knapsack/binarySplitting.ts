'worklet';

// Binary splitting, which turns a bounded knapsack item into a few 0-1 items.

/** Returns 1, 2, 4, ... and a remainder. Their subsets sum to every count from 0 to `maxCount`. */
export function splitCount(maxCount: number): number[] {
  const counts: number[] = [];
  for (let power = 1, remainingCount = maxCount; remainingCount > 0; power *= 2) {
    counts.push(Math.min(power, remainingCount));
    remainingCount -= power;
  }
  return counts;
}
