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

export function getTotalOffcutSize(instance: Instance, columns: Column[]): number {
  return columns.reduce(
    (size, column) => size + column.repeatCount * getOffcutSize(instance, column),
    0,
  );
}

export function getLongestOffcutSize(instance: Instance, columns: Column[]): number {
  return columns.reduce((size, column) => Math.max(size, getOffcutSize(instance, column)), 0);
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

/** The pieces of each item that `columns` cut. */
export function getPlannedDemands(instance: Instance, columns: Column[]): number[] {
  const demands = instance.demands.map(() => 0);
  columns.forEach(({ itemIndices, counts, repeatCount }) => {
    for (let position = 0; position < counts.length; position++) {
      demands[itemIndices[position]] += counts[position] * repeatCount;
    }
  });
  return demands;
}

export function getUnplannedDemands(instance: Instance, columns: Column[]): number[] {
  const plannedDemands = getPlannedDemands(instance, columns);
  return instance.demands.map((demand, index) => demand - plannedDemands[index]);
}

export function getUnplannedSize(instance: Instance, columns: Column[]): number {
  const demands = getUnplannedDemands(instance, columns);
  return demands.reduce((size, demand, index) => size + demand * instance.sizes[index], 0);
}

export function copyWithRepeatCount(column: Column, repeatCount: number): Column {
  const { stockIndex, itemIndices, counts } = column;
  return { stockIndex, itemIndices, counts, repeatCount };
}

/** Equal for columns that differ at most in their repeat counts. */
export function getColumnKey(column: Column): string {
  return `${column.stockIndex}:${column.itemIndices.join()}:${column.counts.join()}`;
}

/** Adds up the repeat counts of equal columns, each at the position of its first occurrence. */
export function mergeEqualColumns(columns: Column[]): Column[] {
  const columnByKey = new Map<string, Column>();
  for (const column of columns) {
    const key = getColumnKey(column);
    const previousCount = columnByKey.get(key)?.repeatCount ?? 0;
    columnByKey.set(key, copyWithRepeatCount(column, previousCount + column.repeatCount));
  }
  return Array.from(columnByKey.values());
}

/** Builds a column from the positive count of each item index. */
export function createColumn(
  stockIndex: number,
  countByIndex: Map<number, number>,
  repeatCount: number,
): Column {
  const itemIndices = Array.from(countByIndex.keys()).sort((left, right) => left - right);
  const counts = itemIndices.map((index) => countByIndex.get(index) ?? 0);
  return { stockIndex, itemIndices, counts, repeatCount };
}

/** Negative when `left` plans a larger total size than `right`, or as much at a lower cost. */
export function compareByCost(instance: Instance, left: Column[], right: Column[]): number {
  return (
    getUnplannedSize(instance, left) - getUnplannedSize(instance, right) ||
    getTotalCost(instance, left) - getTotalCost(instance, right)
  );
}

/** Whether `columns` meet every demand at a cost that `lowerBound` proves minimal. */
export function meetsBound(instance: Instance, columns: Column[], lowerBound: number): boolean {
  return getTotalCost(instance, columns) <= lowerBound && getUnplannedSize(instance, columns) === 0;
}
