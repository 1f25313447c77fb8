import { getTotalCost, getUnplannedSize } from '@/services/solver/columns';
import { minimizeCost } from '@/services/solver/cost/minimizeCost';
import type { CostControl, CostResult } from '@/services/solver/cost/types';
import { packFirstFitDecreasing } from '@/services/solver/heuristics/firstFitDecreasing';
import type { Instance } from '@/services/solver/instance';
import type { StockItem } from '@/services/solver/types';

import { buildProblem, buildStockItem } from './solverProblems';
import { listViolations } from './solverRuns';

interface SolveSettings {
  pollLimit?: number;
  reportProgress?: CostControl['reportProgress'];
}

interface MeasuredResult extends CostResult {
  cost: number;
  unplannedSize: number;
  pollCount: number;
}

/** A row is a size and its demand. A number as `stock` is an unlimited capacity. */
export function buildInstance(stock: number | StockItem[], rows: number[][]): Instance {
  return {
    sizes: rows.map(([size]) => size),
    demands: rows.map(([, demand]) => demand),
    stockItems: typeof stock === 'number' ? [buildStockItem(stock)] : stock,
  };
}

/** Runs the minimum-cost search from first-fit decreasing, for up to `pollLimit` polls. */
export function solveInstance(
  instance: Instance,
  { pollLimit = 2000, reportProgress = () => {} }: SolveSettings = {},
): MeasuredResult {
  let pollCount = 0;
  const result = minimizeCost(instance, packFirstFitDecreasing(instance), {
    seed: 1,
    shouldStop: () => ++pollCount > pollLimit,
    reportProgress,
  });
  const cost = getTotalCost(instance, result.columns);
  return { ...result, cost, unplannedSize: getUnplannedSize(instance, result.columns), pollCount };
}

/** `listViolations` for a result of the minimum-cost search. */
export function listColumnViolations(
  { sizes, demands, stockItems }: Instance,
  { columns, lowerBound, isOptimal }: CostResult,
): string[] {
  const rows = sizes.map((size, index) => [size, demands[index]]);
  const patterns = columns.map(({ stockIndex, itemIndices, counts, repeatCount }) => ({
    stockIndex,
    itemCounts: itemIndices.map((itemIndex, position) => ({
      itemIndex,
      markIndex: 0,
      count: counts[position],
    })),
    repeatCount,
  }));
  return listViolations(buildProblem(stockItems, rows), { patterns, lowerBound, isOptimal });
}
