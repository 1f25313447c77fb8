'worklet';

// Measures and basic operations on lists of columns.

import type { Column } from './cost/types';
import type { Instance } from './instance';

/** The total size of the items on one bar. */
export function getUsedSize(sizes: number[], column: Column): number {
  const { itemIndices, counts } = column;
  let usedSize = 0;
  for (let position = 0; position < counts.length; position++) {
    usedSize += sizes[itemIndices[position]] * counts[position];
  }
  return usedSize;
}

export function getOffcutSize(instance: Instance, column: Column): number {
  return instance.stockItems[column.stockIndex].capacity - getUsedSize(instance.sizes, column);
}

export function getTotalCost(instance: Instance, columns: Column[]): number {
  return columns.reduce(
    (cost, column) => cost + column.repeatCount * instance.stockItems[column.stockIndex].cost,
    0,
  );
}

export function countBars(columns: Column[]): number {
  return columns.reduce((count, column) => count + column.repeatCount, 0);
}

/** Distinct items per column, summed over the columns. */
export function countChanges(columns: Column[]): number {
  return columns.reduce((count, column) => count + column.itemIndices.length, 0);
}

/** The total size of the demand that `columns` leave unmet. */
export function getUnplannedSize(instance: Instance, columns: Column[]): number {
  const demands = instance.demands.slice();
  columns.forEach(({ itemIndices, counts, repeatCount }) => {
    for (let position = 0; position < counts.length; position++) {
      demands[itemIndices[position]] -= counts[position] * repeatCount;
    }
  });
  return demands.reduce((size, demand, index) => size + demand * instance.sizes[index], 0);
}

export function copyWithRepeatCount(column: Column, repeatCount: number): Column {
  const { stockIndex, itemIndices, counts } = column;
  return { stockIndex, itemIndices, counts, repeatCount };
}

/** Adds up the repeat counts of equal columns, each at the position of its first occurrence. */
export function mergeEqualColumns(columns: Column[]): Column[] {
  const columnByKey = new Map<string, Column>();
  for (const column of columns) {
    const key = `${column.stockIndex}:${column.itemIndices.join()}:${column.counts.join()}`;
    const previousCount = columnByKey.get(key)?.repeatCount ?? 0;
    columnByKey.set(key, copyWithRepeatCount(column, previousCount + column.repeatCount));
  }
  return Array.from(columnByKey.values());
}
