'worklet';

import type { Column, CostControl, CostInstance, CostResult } from './types';

/** Returns columns that cost no more than `initialColumns`, with a proved lower bound. */
export function minimizeCost(
  instance: CostInstance,
  initialColumns: Column[],
  control: CostControl,
): CostResult {
  const { sizes, demands, stockItems } = instance;
  const totalSize = sizes.reduce((sum, size, index) => sum + size * demands[index], 0);
  const maxCapacity = Math.max(...stockItems.map((stockItem) => stockItem.capacity));
  const minCost = Math.min(...stockItems.map((stockItem) => stockItem.cost));
  const lowerBound = totalSize === 0 ? 0 : Math.ceil(totalSize / maxCapacity) * minCost;
  let cost = 0;
  let missingCount = demands.reduce((sum, demand) => sum + demand, 0);
  for (const column of initialColumns) {
    cost += column.repeatCount * stockItems[column.stockIndex].cost;
    missingCount -= column.repeatCount * column.counts.reduce((sum, count) => sum + count, 0);
  }
  control.reportProgress(initialColumns, lowerBound);
  return {
    columns: initialColumns,
    lowerBound,
    isOptimal: missingCount === 0 && cost === lowerBound,
  };
}
