'worklet';

// Gilmore-Gomory column generation.

import { getTotalCost, getUsedSize } from '../columns';
import { computeFarleyBound, getDemandValue } from './farleyBound';
import { type Incumbent, offerColumns } from './incumbent';
import {
  addColumns,
  getBreakEvenValues,
  getFractionalColumns,
  loadNode,
  type MasterProblem,
} from './masterProblem';
import { findColumns, listKnapsackItems, type PricingResult } from './pricing';
import { isProper } from './patterns';
import { getRepeatLimit } from './dominance';
import { roundSolution } from './residualRounding';
import { getCommittedCost, getCostStep, type SearchNode } from './searchNode';
import { getObjective } from './simplex/linearProgram';
import { spendWork } from './workMeter';

function priceStockItems(
  master: MasterProblem,
  node: SearchNode,
  itemValues: number[],
  barValues: number[],
  maxStepLimit: number,
): PricingResult {
  const { instance } = master;
  const { meter } = master.program;
  const items = listKnapsackItems(instance, node, itemValues);
  spendWork(meter, 30 * items.length);

  for (let stepLimit = 200; ; stepLimit *= 8) {
    const result: PricingResult = { columns: [], isComplete: true };
    for (let stockIndex = 0; stockIndex < barValues.length; stockIndex++) {
      if (node.maxBarCounts[stockIndex] === 0) continue;
      const { capacity } = instance.stockItems[stockIndex];
      const { columns, isComplete } = findColumns(items, {
        stockIndex,
        capacity,
        minValue: barValues[stockIndex],
        limits: node.limits,
        stepLimit,
        meter,
      });
      result.columns = result.columns.concat(columns);
      if (!isComplete) result.isComplete = false;
    }
    if (
      result.columns.length > 0 ||
      result.isComplete ||
      stepLimit >= maxStepLimit ||
      meter.isStopped
    )
      return result;
  }
}

export function generateColumns(
  master: MasterProblem,
  node: SearchNode,
  incumbent: Incumbent,
  maxStepLimit: number,
): boolean {
  const { instance, program, costUnit } = master;
  const { meter } = program;
  const step = getCostStep(instance, node);
  const committedCost = getCommittedCost(instance, node);
  const roundingInterval = 2000 * instance.sizes.length;
  let nextRoundingWork = meter.spentWork + roundingInterval;
  loadNode(master, node);
  let failedCost = -1;
  while (!meter.isStopped && node.lowerBound < incumbent.upperBound) {
    const objective = node.fixedCost + getObjective(program) * costUnit;
    const maxCost = Math.min(objective - 1e-7 * costUnit, incumbent.upperBound - 1);
    const excludedCost = committedCost + Math.floor((maxCost - committedCost) / step) * step;
    const needsProof = excludedCost >= node.lowerBound && excludedCost !== failedCost;
    const itemValues = instance.sizes.map((_, index) =>
      Math.max(0, Math.round(program.duals[index] * 2 ** 42) / 2 ** 42),
    );
    const demandValue = getDemandValue(node.demands, itemValues);
    let factor = 1;
    if (needsProof) {
      factor =
        1 /
        Math.max(
          1e-6,
          1 - (0.999999 * (objective - excludedCost - 5e-8 * costUnit)) / costUnit / demandValue,
        );
    } else {
      const usedCost = getTotalCost(instance, getFractionalColumns(master));
      if (usedCost > 0)
        factor =
          1 +
          Math.max(
            0,
            (0.3 * (Math.max(node.lowerBound, excludedCost + step) - node.fixedCost - usedCost)) /
              usedCost,
          );
    }
    const barValues = getBreakEvenValues(master).map((value) =>
      Math.max(value * factor, value + 1e-9),
    );
    const { columns, isComplete } = priceStockItems(
      master,
      node,
      itemValues,
      barValues,
      needsProof ? maxStepLimit : 0,
    );
    if (columns.length > 0) {
      addColumns(master, columns);
      if (meter.spentWork > nextRoundingWork) {
        offerColumns(incumbent, roundSolution(master, node));
        nextRoundingWork = meter.spentWork + roundingInterval;
      }
      continue;
    }
    if (!needsProof) return true;
    if (!isComplete) {
      return excludedCost + step < incumbent.upperBound;
    }
    const freeValue = node.limits.reduce(
      (value, limit) =>
        value +
        (isProper(limit, node.demands) && node.maxBarCounts[limit.stockIndex] > 0
          ? getRepeatLimit(limit, node.limits) *
            Math.max(0, getUsedSize(itemValues, limit) - barValues[limit.stockIndex])
          : 0),
      0,
    );
    node.lowerBound = Math.max(
      node.lowerBound,
      computeFarleyBound(instance, node, { demandValue, barValues, freeValue }),
    );
    if (node.lowerBound <= excludedCost) {
      failedCost = excludedCost;
    }
  }
  return false;
}
