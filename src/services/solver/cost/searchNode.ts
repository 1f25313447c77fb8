'worklet';

// A node of the search tree: the columns fixed so far, and the problem that they leave.

import { getGreatestCommonDivisor } from '../instance';
import type { Column, CostInstance } from './types';

export interface SearchNode {
  fixedColumns: Column[];
  fixedCost: number;
  /** The demand that `fixedColumns` leave. */
  demands: number[];
  /** Per stock item, the number of further bars that are paid for, whether used or not. */
  minBarCounts: number[];
  /** Per stock item, the number of further bars that may be used. */
  maxBarCounts: number[];
  /** Patterns that may be cut at most `repeatCount` more times. */
  limits: Column[];
  /** A proved bound on the total cost of any solution below this node. */
  lowerBound: number;
  /** How far the path from the root departs from the preferred branches. */
  discrepancy: number;
}

export function createRootNode({ demands, stockItems }: CostInstance): SearchNode {
  return {
    fixedColumns: [],
    fixedCost: 0,
    demands,
    minBarCounts: stockItems.map(() => 0),
    maxBarCounts: stockItems.map((stockItem) => stockItem.availableCount ?? Infinity),
    limits: [],
    lowerBound: 0,
    discrepancy: 0,
  };
}

/** The cost of the fixed columns and of the further bars that are already paid for. */
export function getCommittedCost(instance: CostInstance, node: SearchNode): number {
  return instance.stockItems.reduce(
    (cost, stockItem, index) => cost + stockItem.cost * node.minBarCounts[index],
    node.fixedCost,
  );
}

/** Every solution below `node` costs the committed cost plus a multiple of this step. */
export function getCostStep(instance: CostInstance, node: SearchNode): number {
  const costs = instance.stockItems.map((stockItem, index) =>
    node.maxBarCounts[index] > node.minBarCounts[index] ? stockItem.cost : 0,
  );
  return Math.max(1, getGreatestCommonDivisor(costs));
}

/** The demand and the stock that the node's fixed columns leave. */
export function getResidualInstance(instance: CostInstance, node: SearchNode): CostInstance {
  const stockItems = instance.stockItems.map(({ capacity, cost }, index) => {
    const count = node.maxBarCounts[index];
    return { capacity, cost, availableCount: count === Infinity ? null : count };
  });
  return { sizes: instance.sizes, demands: node.demands, stockItems };
}
