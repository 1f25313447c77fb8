'worklet';

// Diving with limited discrepancy search. A dive fixes the pattern that is closest to its next
// whole repeat count, solves the relaxation again, and repeats. It backtracks only along paths that
// depart from that choice a few times. It finds solutions and proves nothing.

import { updateIncumbent } from '../incumbent';
import { solveRelaxation } from '../relaxation/columnGeneration';
import { INTEGRALITY_TOLERANCE } from '../relaxation/masterProblem';
import { roundDown, roundSolution } from '../relaxation/residualRounding';
import type { SearchNode } from '../searchNode';

import { branchOnPattern } from './patternBranching';
import { type Effort, isFinished, type SearchContext } from './searchContext';

/** The random part of a pattern's score, which makes each dive take another path. */
const SCORE_NOISE = 0.2;
/** The part of an attempt's work limit after which a dive no longer backtracks. */
const WORK_SHARE = 0.5;

/** Branches on the pattern that is closest to its next whole repeat count. */
export function branchOnLargestFraction(context: SearchContext, node: SearchNode): SearchNode[] {
  return branchOnPattern(context.master, node, ({ repeatCount }) => {
    const roundingDistance = Math.ceil(repeatCount - INTEGRALITY_TOLERANCE) - repeatCount;
    return SCORE_NOISE * context.random() - roundingDistance;
  });
}

/** Dives from the whole bars of the relaxation of `start`, which the master problem must hold. */
export function runDive(context: SearchContext, start: SearchNode, effort: Effort): void {
  const { master, incumbent, meter } = context;
  const endWork = meter.spentWork + effort.workLimit * WORK_SHARE;
  // Odd levels free one bar of each pattern, in case no solution has all the whole bars.
  const stack = [{ node: roundDown(master, start, effort.level % 2), discrepancy: 0 }];
  for (let entry = stack.pop(); entry && !isFinished(context); entry = stack.pop()) {
    const { node, discrepancy } = entry;
    if (discrepancy > 0 && meter.spentWork > endWork) return;
    if (!solveRelaxation(master, node, incumbent, effort.pricingStepLimit)) continue;
    updateIncumbent(incumbent, roundSolution(master, node));
    const children = branchOnLargestFraction(context, node);
    if (children.length === 0) continue;
    if (discrepancy < effort.level) stack.push({ node: children[1], discrepancy: discrepancy + 1 });
    stack.push({ node: children[0], discrepancy });
  }
}
