'worklet';

// The L2 bound of Martello and Toth. For a threshold of at most half a bar, the items below it are
// ignored, and an item that leaves less than it counts as a whole bar.

import type { Instance } from '../instance';

import { computeFarleyBound } from './farleyBound';
import type { SearchNode } from './searchNode';
import { getMaxCapacity } from './stock';

/** The threshold that gives the demand its largest value. */
function selectThreshold(sizes: number[], demands: number[], capacity: number): number {
  let bestThreshold = 0;
  let bestGain = 0;
  let gain = 0;
  let largeIndex = 0;
  for (let index = sizes.length - 1; index >= largeIndex; index--) {
    const threshold = Math.min(sizes[index], capacity / 2);
    for (; largeIndex <= index && sizes[largeIndex] > capacity - threshold; largeIndex++) {
      gain += (capacity - sizes[largeIndex]) * demands[largeIndex];
    }
    if (gain > bestGain) {
      bestThreshold = threshold;
      bestGain = gain;
    }
    gain -= sizes[index] * demands[index];
  }
  return bestThreshold;
}

export function computeMartelloTothBound(instance: Instance, node: SearchNode): number {
  const maxCapacity = getMaxCapacity(instance);
  const threshold = selectThreshold(instance.sizes, node.demands, maxCapacity);
  const getValue = (size: number): number => {
    if (size < threshold) return 0;
    return size > maxCapacity - threshold ? maxCapacity : size;
  };
  const barValues = instance.stockItems.map((stockItem) => getValue(stockItem.capacity));
  return computeFarleyBound(instance, node, instance.sizes.map(getValue), barValues);
}
