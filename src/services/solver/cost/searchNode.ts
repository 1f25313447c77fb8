'worklet';

// A node of the search tree: the columns fixed so far, and the problem that they leave.

import { copyWithRepeatCount, getTotalCost } from '../columns';
import { getGreatestCommonDivisor } from '../instance';
import type { Instance } from '../instance';

import { isSamePattern } from './dominance';
import type { Column } from './types';

/** Nodes share their arrays, so only `lowerBound` is ever assigned. */
export interface SearchNode {
  readonly fixedColumns: Column[];
  readonly fixedCost: number;
  /** The demand that `fixedColumns` leave. */
  readonly demands: number[];
  /** Per stock item, the number of further bars that are paid for, whether used or not. */
  readonly minBarCounts: number[];
  /** Per stock item, the number of further bars that may be used. */
  readonly maxBarCounts: number[];
  /** Patterns that may be cut at most `repeatCount` more times. */
  readonly limits: Column[];
  /** A proved bound on the total cost of any solution below this node. */
  lowerBound: number;
}

export function createRootNode({ demands, stockItems }: Instance): SearchNode {
  return {
    fixedColumns: [],
    fixedCost: 0,
    demands,
    minBarCounts: stockItems.map(() => 0),
    maxBarCounts: stockItems.map((stockItem) => stockItem.availableCount ?? Infinity),
    limits: [],
    lowerBound: 0,
  };
}

/** Returns the child of `node` in which `columns` are cut. They must fit its demand and stock. */
export function fixColumns(instance: Instance, node: SearchNode, columns: Column[]): SearchNode {
  const demands = node.demands.slice();
  const minBarCounts = node.minBarCounts.slice();
  const maxBarCounts = node.maxBarCounts.slice();
  for (const { stockIndex, itemIndices, counts, repeatCount } of columns) {
    for (let position = 0; position < counts.length; position++) {
      demands[itemIndices[position]] -= counts[position] * repeatCount;
    }
    minBarCounts[stockIndex] = Math.max(0, minBarCounts[stockIndex] - repeatCount);
    maxBarCounts[stockIndex] -= repeatCount;
  }
  const limits = node.limits.map((limit) => {
    const column = limit.repeatCount > 0 && columns.find((other) => isSamePattern(other, limit));
    if (!column) return limit;
    return copyWithRepeatCount(limit, Math.max(0, limit.repeatCount - column.repeatCount));
  });
  return {
    fixedColumns: node.fixedColumns.concat(columns),
    fixedCost: node.fixedCost + getTotalCost(instance, columns),
    demands,
    minBarCounts,
    maxBarCounts,
    limits,
    lowerBound: node.lowerBound,
  };
}

/** The demand and the stock that the node's fixed columns leave. */
export function getResidualInstance(instance: Instance, node: SearchNode): Instance {
  const stockItems = instance.stockItems.map(({ capacity, cost }, index) => {
    const count = node.maxBarCounts[index];
    return { capacity, cost, availableCount: count === Infinity ? null : count };
  });
  return { sizes: instance.sizes, demands: node.demands, stockItems };
}

/** The cost of the fixed columns and of the further bars that are already paid for. */
export function getCommittedCost(instance: Instance, node: SearchNode): number {
  return instance.stockItems.reduce(
    (cost, stockItem, index) => cost + stockItem.cost * node.minBarCounts[index],
    node.fixedCost,
  );
}

/** Every solution below `node` costs the committed cost plus a multiple of this step. */
export function getCostStep(instance: Instance, node: SearchNode): number {
  const costs = instance.stockItems.map((stockItem, index) =>
    node.maxBarCounts[index] > node.minBarCounts[index] ? stockItem.cost : 0,
  );
  return Math.max(1, getGreatestCommonDivisor(costs));
}

/** The least total that is at least `cost` and that the bars below `node` could add up to. */
export function roundUpCost(instance: Instance, node: SearchNode, cost: number): number {
  const committedCost = getCommittedCost(instance, node);
  const step = getCostStep(instance, node);
  return committedCost + Math.ceil((cost - committedCost) / step) * step;
}
