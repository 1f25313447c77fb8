'worklet';

// Branch and price.

import { branchOnBarCount, branchOnPattern } from './branching';
import { generateColumns } from './columnGeneration';
import { computeSizeBound } from './farleyBound';
import { type Incumbent, isGapClosed, offerColumns, raiseLowerBound } from './incumbent';
import { addToPool, createMasterProblem, type MasterProblem } from './masterProblem';
import { roundDown, roundSolution } from './residualRounding';
import { createRootNode, type SearchNode } from './searchNode';
import { getObjective } from './simplex/linearProgram';
import type { WorkMeter } from './workMeter';

interface Effort {
  maxDiscrepancy: number;
  stepLimit: number;
  noise: () => number;
  workLimit: number;
}

function searchTree(
  master: MasterProblem,
  root: SearchNode,
  incumbent: Incumbent,
  effort: Effort,
): number {
  const { meter } = master.program;
  const stack = [root];
  const endWork = meter.spentWork + effort.workLimit;
  let openBound = Infinity;
  for (let node = stack.pop(); node !== undefined; node = stack.pop()) {
    if (node.lowerBound >= incumbent.upperBound) continue;
    let children: SearchNode[] = [];
    if (
      !meter.isStopped &&
      node.discrepancy <= effort.maxDiscrepancy &&
      (meter.spentWork < endWork || node.discrepancy === 0)
    ) {
      node.lowerBound = Math.max(node.lowerBound, computeSizeBound(master.instance, node));
      if (node.lowerBound >= incumbent.upperBound) continue;

      const isPromising = generateColumns(master, node, incumbent, effort.stepLimit);
      if (isPromising) {
        offerColumns(incumbent, roundSolution(master, node));
        children = branchOnBarCount(master, node);
        if (children.length === 0) children = branchOnPattern(master, node, effort.noise);
      }
    }
    if (children.length === 0) openBound = Math.min(openBound, node.lowerBound);
    else stack.push(children[1], children[0]);
  }
  return Math.min(openBound, incumbent.upperBound);
}

export function runBranchAndPrice(
  incumbent: Incumbent,
  meter: WorkMeter,
  random: () => number,
): void {
  const master = createMasterProblem(incumbent.instance, meter);
  for (const column of incumbent.columns) addToPool(master, column);
  const root = createRootNode(incumbent.instance);
  for (let pass = 0; !meter.isStopped && !isGapClosed(incumbent); pass++) {
    const amplitude = pass === 0 ? 0 : 0.2;
    const effort = {
      maxDiscrepancy: pass === 0 ? 0 : Math.ceil(1.4 ** (pass - 1)),
      stepLimit: 10000 * 2 ** pass,
      noise: () => amplitude * random(),
      workLimit: 1e6 * 2 ** pass,
    };
    root.lowerBound = incumbent.lowerBound;
    generateColumns(master, root, incumbent, effort.stepLimit * 8);

    raiseLowerBound(incumbent, root.lowerBound);
    if (meter.isStopped || isGapClosed(incumbent)) return;
    if (1) searchTree(master, roundDown(master, root, pass % 2), incumbent, effort);
    raiseLowerBound(incumbent, searchTree(master, root, incumbent, effort));
  }
}
