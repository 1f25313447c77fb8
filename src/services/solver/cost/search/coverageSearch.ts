'worklet';

// Truncated branch and price for the multiple knapsack problem: when the stock is insufficient, it
// looks for the columns that plan the largest total size. The stock must be free of cost, so that
// the master problem minimises the size of its shortfalls alone.

import { updateIncumbent } from '../incumbent';
import { approximateRelaxation } from '../relaxation/columnGeneration';
import { roundSolution } from '../relaxation/residualRounding';
import { createRootNode } from '../searchNode';

import { branchOnLargestFraction } from './diving';
import type { SearchContext } from './searchContext';

/** Nothing is proved about a plan that leaves pieces out, so the search has a fixed effort. */
const MAX_DISCREPANCY = 3;
const WORK_LIMIT = 3_000_000;
/** The cost of a shortfall of 0.001 % of a bar. */
const OBJECTIVE_GAP = 0.01;

function getShortfallSize({ master, instance }: SearchContext): number {
  return master.shortfalls.reduce((size, { value }, row) => size + value * instance.sizes[row], 0);
}

export function maximizeCoverage(context: SearchContext): void {
  const { instance, master, incumbent, meter } = context;
  const endWork = meter.spentWork + WORK_LIMIT;
  const stack = [{ node: createRootNode(instance), discrepancy: 0 }];
  for (let entry = stack.pop(); entry && !meter.isStopped; entry = stack.pop()) {
    const { node, discrepancy } = entry;
    if (meter.spentWork > endWork) return;
    approximateRelaxation(master, node, OBJECTIVE_GAP);
    if (getShortfallSize(context) > incumbent.unplannedSize - 0.5) continue;
    updateIncumbent(incumbent, roundSolution(master, node));
    const children = branchOnLargestFraction(context, node);
    if (children.length === 0) continue;
    if (discrepancy < MAX_DISCREPANCY)
      stack.push({ node: children[1], discrepancy: discrepancy + 1 });
    stack.push({ node: children[0], discrepancy });
  }
}
