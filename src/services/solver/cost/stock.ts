'worklet';

// Measures of an instance's stock.

import type { CostInstance } from './types';

export function getMaxCapacity({ stockItems }: CostInstance): number {
  return stockItems.reduce((max, stockItem) => Math.max(max, stockItem.capacity), 0);
}

export function getMaxCost({ stockItems }: CostInstance): number {
  return stockItems.reduce((max, stockItem) => Math.max(max, stockItem.cost), 0);
}
