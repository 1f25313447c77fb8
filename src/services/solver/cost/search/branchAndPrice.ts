'worklet';

// Depth-first branch and price with conflict-driven branching and restarts. When the minimum lies
// above the relaxation's bound, a few items are usually the cause. Branches that fail raise the
// scores of their items, so each restart decides those items nearer the root, in a smaller tree.

import { updateIncumbent } from '../incumbent';
import { solveRelaxation } from '../relaxation/columnGeneration';
import { getFractionality } from '../relaxation/masterProblem';
import { roundSolution } from '../relaxation/residualRounding';
import type { SearchNode } from '../searchNode';
import type { Column } from '../types';

import { runDive } from './diving';
import { branchOnPattern } from './patternBranching';
import { type Effort, isFinished, type SearchContext } from './searchContext';

const CONFLICT_DECAY = 0.85;
/** Weights in a pattern's score, relative to 1 for its conflicts. */
const SCARCITY_WEIGHT = 0.3;
const FRACTIONALITY_WEIGHT = 0.3;
const NOISE_WEIGHT = 0.1;
/** A proof at the start of the search settles every node below it, so it gets more pricing. */
const START_PRICING_FACTOR = 8;

function recordConflict(context: SearchContext, column: Column): void {
  context.conflictScores = context.conflictScores.map((score) => score * CONFLICT_DECAY);
  for (const itemIndex of column.itemIndices) context.conflictScores[itemIndex] += 1;
}

function branchOnConflicts(context: SearchContext, node: SearchNode): SearchNode[] {
  const { conflictScores } = context;
  const maxScore = conflictScores.reduce((max, score) => Math.max(max, score), 1);
  return branchOnPattern(context.master, node, ({ itemIndices, repeatCount }) => {
    const fractionality = getFractionality(repeatCount);
    if (fractionality === 0) return 0;
    const totalScore = itemIndices.reduce((sum, index) => sum + conflictScores[index], 0);
    const minDemand = Math.min(...itemIndices.map((index) => node.demands[index]));
    return (
      totalScore / itemIndices.length / maxScore +
      SCARCITY_WEIGHT / minDemand +
      FRACTIONALITY_WEIGHT * fractionality +
      NOISE_WEIGHT * context.random()
    );
  });
}

/** Returns the least bound among the leaves, including those that `effort` left unexplored. */
function searchDepthFirst(context: SearchContext, start: SearchNode, effort: Effort): number {
  const { master, incumbent, meter } = context;
  const endWork = meter.spentWork + effort.workLimit;
  const stack: { node: SearchNode; branchColumn?: Column }[] = [{ node: start }];
  let lowerBound = Infinity;
  for (let entry = stack.pop(); entry; entry = stack.pop()) {
    const { node, branchColumn } = entry;
    let children: SearchNode[] = [];
    if (meter.spentWork < endWork && !isFinished(context)) {
      if (solveRelaxation(master, node, incumbent, effort.pricingStepLimit)) {
        updateIncumbent(incumbent, roundSolution(master, node));
        children = branchOnConflicts(context, node);
      } else if (branchColumn) {
        recordConflict(context, branchColumn);
      }
    }
    if (children.length === 0) {
      lowerBound = Math.min(lowerBound, node.lowerBound);
      continue;
    }
    const column = children[0].fixedColumns[node.fixedColumns.length];
    stack.push({ node: children[1], branchColumn: column });
    stack.push({ node: children[0], branchColumn: column });
  }
  return lowerBound;
}

/** Solves the relaxation of `node` and rounds it. Returns whether the node still needs a search. */
export function boundNode(context: SearchContext, node: SearchNode, effort: Effort): boolean {
  const { master, incumbent } = context;
  const stepLimit = START_PRICING_FACTOR * effort.pricingStepLimit;
  if (!solveRelaxation(master, node, incumbent, stepLimit)) return false;
  updateIncumbent(incumbent, roundSolution(master, node));
  return node.lowerBound < incumbent.upperBound;
}

/** One attempt on `node`, directly after `boundNode`: a dive, then the exact search. */
export function exploreNode(context: SearchContext, node: SearchNode, effort: Effort): void {
  runDive(context, node, effort);
  node.lowerBound = searchDepthFirst(context, node, effort);
}
