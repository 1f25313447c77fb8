'worklet';

// Measures of an instance's stock.

import type { Instance } from '../instance';

export function getMaxCapacity({ stockItems }: Instance): number {
  return stockItems.reduce((max, stockItem) => Math.max(max, stockItem.capacity), 0);
}

export function getMaxCost({ stockItems }: Instance): number {
  return stockItems.reduce((max, stockItem) => Math.max(max, stockItem.cost), 0);
}
