'worklet';

// Divisor apportionment: shares the cuts of one size among its marks, keeping as many bars of each
// column identical as the marks' demands allow.

import { popIndex, pushIndex } from './binaryHeap';

/** The cuts of one size in one column: `count` on each of `repeatCount` bars. */
export interface CutGroup {
  count: number;
  repeatCount: number;
}

/** The marks that `repeatCount` bars of a cut group receive. */
export interface MarkShare {
  repeatCount: number;
  markCounts: { markIndex: number; count: number }[];
}

/** The most bars, up to `group.repeatCount`, that can all receive the same marks. */
function findLargestRepeatCount(demands: number[], group: CutGroup): number {
  let low = 1;
  let high = Math.min(group.repeatCount, demands[0]);
  while (low < high) {
    const middle = Math.ceil((low + high) / 2);
    let count = 0;
    for (const demand of demands) count += Math.floor(demand / middle);
    if (count >= group.count) low = middle;
    else high = middle - 1;
  }
  return low;
}

function takeShare(heap: number[], demands: number[], group: CutGroup): MarkShare {
  const markIndices: number[] = [];
  let coveredCount = 0;
  while (heap.length > 0 && markIndices.length < group.count && coveredCount < group.count) {
    const markIndex = popIndex(heap, demands);
    markIndices.push(markIndex);
    coveredCount += Math.floor(demands[markIndex] / group.repeatCount);
  }
  const largestDemands = markIndices.map((markIndex) => demands[markIndex]);
  const repeatCount = findLargestRepeatCount(largestDemands, group);
  const markCounts: MarkShare['markCounts'] = [];
  let missingCount = group.count;
  for (const markIndex of markIndices) {
    const count = Math.min(missingCount, Math.floor(demands[markIndex] / repeatCount));
    missingCount -= count;
    demands[markIndex] -= count * repeatCount;
    if (count > 0) markCounts.push({ markIndex, count });
    if (demands[markIndex] > 0) pushIndex(heap, demands, markIndex);
  }
  return { repeatCount, markCounts };
}

/** Returns the shares of each group. The groups' cuts must not outnumber the demands. */
export function apportionMarks(groups: CutGroup[], markDemands: number[]): MarkShare[][] {
  const demands = markDemands.slice();
  const heap: number[] = [];
  demands.forEach((_, markIndex) => pushIndex(heap, demands, markIndex));
  return groups.map(({ count, repeatCount }) => {
    const shares: MarkShare[] = [];
    let remainingCount = repeatCount;
    while (remainingCount > 0) {
      const share = takeShare(heap, demands, { count, repeatCount: remainingCount });
      shares.push(share);
      remainingCount -= share.repeatCount;
    }
    return shares;
  });
}
