'worklet';

// Truncated branch and bound for the bounded knapsack: the most valuable bar that the remaining
// demand allows a given number of times.

import { spendWork, type WorkMeter } from '../cost/workMeter';

export interface ValuedItem {
  index: number;
  size: number;
  demand: number;
  /** Value per unit of size. */
  density: number;
}

export interface FillRequest {
  capacity: number;
  repeatCount: number;
  /** Only a value above this is accepted. */
  minValue: number;
  maxOffcut: number;
  nodeLimit: number;
}

export interface ValueFill {
  items: ValuedItem[];
  counts: number[];
  value: number;
  offcut: number;
}

/** Keeps the recursion well within the stack of Hermes. */
const MAX_DEPTH = 200;

/** `items` must be in descending order of density. */
export function maximizeFillValue(
  items: ValuedItem[],
  { capacity, repeatCount, minValue, maxOffcut, nodeLimit }: FillRequest,
  meter: WorkMeter,
): ValueFill | null {
  const candidates: ValuedItem[] = [];
  for (let position = 0; position < items.length; position++) {
    if (items[position].demand >= repeatCount) candidates.push(items[position]);
  }
  const pathItems: ValuedItem[] = [];
  const pathCounts: number[] = [];
  let bestFill: ValueFill | null = null;
  let bestValue = minValue;
  let nodeCount = 0;
  let scanCount = items.length;

  function visitNode(firstPosition: number, depth: number, space: number, value: number): void {
    // The first descent always reaches a full bar.
    const maxNodeCount = depth < MAX_DEPTH ? nodeLimit + depth : 0;
    for (let position = firstPosition; position < candidates.length; position++) {
      const item = candidates[position];
      scanCount++;
      if (item.size > space) continue;
      if (value + space * item.density <= bestValue || nodeCount > maxNodeCount) break;
      let count = Math.floor(Math.min(item.demand / repeatCount, space / item.size));
      for (; count > 0 && nodeCount <= maxNodeCount; count--) {
        const size = count * item.size;
        nodeCount++;
        pathItems[depth] = item;
        pathCounts[depth] = count;
        visitNode(position + 1, depth + 1, space - size, value + size * item.density);
      }
    }
    if (value <= bestValue || space > maxOffcut) return;
    const counts = pathCounts.slice(0, depth);
    bestValue = value;
    bestFill = { items: pathItems.slice(0, depth), counts, value, offcut: space };
  }

  visitNode(0, 0, capacity, 0);
  spendWork(meter, 10 + scanCount / 2 + 2 * nodeCount);
  return bestFill;
}
