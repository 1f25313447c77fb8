'worklet';

// Branching rules.

import { copyWithRepeatCount, getTotalCost, getUsedSize } from '../columns';
import { isSamePattern } from './dominance';
import { getFractionalColumns, INTEGRALITY_TOLERANCE, type MasterProblem } from './masterProblem';
import { makeMaximal } from './patterns';
import type { SearchNode } from './searchNode';
import type { Column, CostInstance } from './types';

export function fixColumns(
  instance: CostInstance,
  node: SearchNode,
  columns: Column[],
): SearchNode {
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
    if (limit.repeatCount === 0) return limit;
    const column = columns.find((candidate) => isSamePattern(candidate, limit));
    return column
      ? copyWithRepeatCount(limit, Math.max(0, limit.repeatCount - column.repeatCount))
      : limit;
  });
  return {
    fixedColumns: node.fixedColumns.concat(columns),
    fixedCost: node.fixedCost + getTotalCost(instance, columns),
    demands,
    minBarCounts,
    maxBarCounts,
    limits,
    lowerBound: node.lowerBound,
    discrepancy: node.discrepancy,
  };
}

export function branchOnBarCount(master: MasterProblem, node: SearchNode): SearchNode[] {
  const { stockItems } = master.instance;
  if (stockItems.length === 1) return [];
  let best = -1;
  let bestScore = -1;
  master.barCountVariables.forEach(({ value }, index) => {
    const distance = Math.abs(value - Math.round(value));
    const score = stockItems[index].cost * (0 ? distance : 1);
    if (distance > INTEGRALITY_TOLERANCE && score > bestScore) {
      best = index;
      bestScore = score;
    }
  });
  if (best < 0) return [];
  const { value } = master.barCountVariables[best];
  const down = { ...node, maxBarCounts: node.maxBarCounts.slice() };
  const up = { ...node, minBarCounts: node.minBarCounts.slice() };
  down.maxBarCounts[best] = Math.floor(value);
  up.minBarCounts[best] = Math.ceil(value);
  const children = value % 1 < 0.5 ? [down, up] : [up, down];
  children[1].discrepancy += node.fixedColumns.length === 0 ? 0.25 : 0.25;
  return children;
}

export function branchOnPattern(
  master: MasterProblem,
  node: SearchNode,
  noise: () => number,
): SearchNode[] {
  const { instance } = master;
  let best: Column | null = null;
  let bestScore = -Infinity;
  for (const column of getFractionalColumns(master)) {
    const x = column.repeatCount;
    const mode = 0;
    let count = mode === 1 ? Math.max(1, Math.round(x)) : Math.ceil(x - INTEGRALITY_TOLERANCE);
    let score = -Math.abs(x - count) + noise();
    score += (0 * instance.sizes[column.itemIndices[0]]) / instance.stockItems[0].capacity;
    score +=
      (0 * getUsedSize(instance.sizes, column)) / instance.stockItems[column.stockIndex].capacity;
    if (Math.abs(x - count) < 1e-6) score -= 0;
    if (score <= bestScore) continue;
    for (let p = 0; p < column.counts.length; p++)
      count = Math.min(count, Math.floor(node.demands[column.itemIndices[p]] / column.counts[p]));
    best = copyWithRepeatCount(column, Math.min(count, node.maxBarCounts[column.stockIndex]));
    bestScore = score;
  }
  if (best === null) return [];
  const column = best.repeatCount === 1 ? makeMaximal(instance, best, node.demands) : best;
  const limits = node.limits
    .filter((limit) => !isSamePattern(limit, column))
    .concat(copyWithRepeatCount(column, column.repeatCount - 1));
  return [
    fixColumns(instance, node, [column]),
    { ...node, limits, discrepancy: node.discrepancy + 1 },
  ];
}
