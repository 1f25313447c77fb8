'worklet';

// Bounded subset sum: a short depth-first search, which settles most cases, then dynamic
// programming over a bitset of reachable sums.

import { spendWork, type WorkMeter } from '../cost/workMeter';

import { splitCount } from './binarySplitting';

export interface SubsetSum {
  /** The chosen count of each size. */
  counts: number[];
  totalSize: number;
}

/** Several copies of one item that are taken or left together. */
interface Bundle {
  itemIndex: number;
  count: number;
  size: number;
}

const WORD_BITS = 32;
/** 16 MB of bitset rows. */
const MAX_TABLE_WORDS = 4_000_000;
const MIN_NODE_LIMIT = 200;
const MAX_NODE_LIMIT = 100_000;

function searchDepthFirst(
  sizes: ArrayLike<number>,
  maxCounts: ArrayLike<number>,
  capacity: number,
  nodeLimit: number,
): SubsetSum & { isComplete: boolean } {
  const itemCount = sizes.length;
  const suffixSizes = new Array<number>(itemCount + 1).fill(0);
  for (let index = itemCount - 1; index >= 0; index--) {
    suffixSizes[index] = suffixSizes[index + 1] + sizes[index] * maxCounts[index];
  }
  const counts = new Array<number>(itemCount).fill(0);
  let bestCounts = counts.slice();
  let bestSpace = capacity;
  let nodeCount = 0;

  function visitNode(firstIndex: number, space: number): void {
    if (space < bestSpace) {
      bestSpace = space;
      bestCounts = counts.slice();
    }
    for (let index = firstIndex; index < itemCount; index++) {
      if (space - suffixSizes[index] >= bestSpace) return;
      nodeCount++;
      if (sizes[index] > space) continue;
      const maxCount = Math.min(maxCounts[index], Math.floor(space / sizes[index]));
      for (let count = maxCount; count > 0; count--) {
        const nextSpace = space - count * sizes[index];
        if (nextSpace - suffixSizes[index + 1] >= bestSpace) break;
        counts[index] = count;
        visitNode(index + 1, nextSpace);
        counts[index] = 0;
        if (bestSpace === 0 || nodeCount > nodeLimit) return;
      }
    }
  }

  visitNode(0, capacity);
  const isComplete = bestSpace === 0 || nodeCount <= nodeLimit;
  return { counts: bestCounts, totalSize: capacity - bestSpace, isComplete };
}

/** Splits each item into bundles of 1, 2, 4, ... copies, whose subsets give every count. */
function splitIntoBundles(
  sizes: ArrayLike<number>,
  maxCounts: ArrayLike<number>,
  capacity: number,
): Bundle[] {
  const bundles: Bundle[] = [];
  for (let itemIndex = 0; itemIndex < sizes.length; itemIndex++) {
    const maxCount = Math.min(maxCounts[itemIndex], Math.floor(capacity / sizes[itemIndex]));
    for (const count of splitCount(maxCount)) {
      bundles.push({ itemIndex, count, size: count * sizes[itemIndex] });
    }
  }
  return bundles;
}

function hasBit(bitset: Int32Array, position: number): boolean {
  return ((bitset[position >>> 5] >>> (position & 31)) & 1) === 1;
}

/** Returns `bitset | (bitset << shift)`. */
function uniteWithShifted(bitset: Int32Array, shift: number): Int32Array {
  const wordCount = bitset.length;
  const wordShift = shift >>> 5;
  const bitShift = shift & 31;
  const union = new Int32Array(wordCount);
  union.set(bitset);
  let carry = 0;
  for (let index = wordShift; index < wordCount; index++) {
    const word = bitset[index - wordShift];
    if (word === 0 && carry === 0) continue;
    union[index] |= (word << bitShift) | carry;
    carry = bitShift === 0 ? 0 : word >>> (WORD_BITS - bitShift);
  }
  return union;
}

/** Returns null when `meter` stops. */
function solveByBitset(
  bundles: Bundle[],
  itemCount: number,
  capacity: number,
  meter: WorkMeter,
): SubsetSum | null {
  // Bit s of rows[k] is set when some subset of the first k bundles sums to s.
  const rows: Int32Array[] = [new Int32Array(Math.floor(capacity / WORD_BITS) + 1)];
  rows[0][0] = 1;
  let usedCount = 0;
  while (usedCount < bundles.length && !hasBit(rows[usedCount], capacity)) {
    spendWork(meter, rows[0].length);
    if (meter.isStopped) return null;
    rows.push(uniteWithShifted(rows[usedCount], bundles[usedCount].size));
    usedCount++;
  }
  let totalSize = capacity;
  while (!hasBit(rows[usedCount], totalSize)) totalSize--;

  const counts = new Array<number>(itemCount).fill(0);
  let remainingSize = totalSize;
  for (let index = usedCount - 1; index >= 0; index--) {
    if (hasBit(rows[index], remainingSize)) continue;
    counts[bundles[index].itemIndex] += bundles[index].count;
    remainingSize -= bundles[index].size;
  }
  return { counts, totalSize };
}

/**
 * Returns the counts, each at most its entry of `maxCounts`, with the largest total size within
 * `capacity`. `sizes` are positive integers in descending order; ties favour the larger sizes.
 *
 * The result is exact unless `meter` stops, or the search passes `MAX_NODE_LIMIT` nodes and the
 * bitset would also pass `MAX_TABLE_WORDS`. It is then the best that the search has seen.
 */
export function solveSubsetSum(
  sizes: ArrayLike<number>,
  maxCounts: ArrayLike<number>,
  capacity: number,
  meter: WorkMeter,
): SubsetSum {
  const bundles = splitIntoBundles(sizes, maxCounts, capacity);
  const tableWords = (bundles.length * capacity) / WORD_BITS;
  const nodeLimit = Math.min(MAX_NODE_LIMIT, MIN_NODE_LIMIT + tableWords / 4);
  const { counts, totalSize, isComplete } = searchDepthFirst(sizes, maxCounts, capacity, nodeLimit);
  if (isComplete || tableWords > MAX_TABLE_WORDS) return { counts, totalSize };
  return solveByBitset(bundles, sizes.length, capacity, meter) ?? { counts, totalSize };
}
