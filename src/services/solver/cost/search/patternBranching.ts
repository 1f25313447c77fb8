'worklet';

// Branching on a pattern variable: either the pattern is cut at least k more times, or at most
// k - 1. The first child fixes those bars, and the second limits the pattern.

import { copyWithRepeatCount } from '../../columns';
import { getMaxRepeatCount } from '../../heuristics/residual';
import { isSamePattern } from '../dominance';
import { makeMaximal } from '../patterns';
import {
  getFractionalColumns,
  INTEGRALITY_TOLERANCE,
  type MasterProblem,
} from '../relaxation/masterProblem';
import { fixColumns, type SearchNode } from '../searchNode';
import type { Column } from '../types';

/** Rounds the repeat count up, as far as the node's demand and stock allow. */
function roundUp(master: MasterProblem, node: SearchNode, column: Column): Column {
  const repeatCount = Math.min(
    Math.ceil(column.repeatCount - INTEGRALITY_TOLERANCE),
    getMaxRepeatCount({ demands: node.demands, stockCounts: node.maxBarCounts }, column),
  );
  // A fuller bar loses no solution in the first child, and forbids more in the second.
  if (repeatCount === 1) return makeMaximal(master.instance, column, node.demands);
  return copyWithRepeatCount(column, repeatCount);
}

/** Branches on the pattern of the solution in `master` that has the highest score. */
export function branchOnPattern(
  master: MasterProblem,
  node: SearchNode,
  scoreColumn: (column: Column) => number,
): SearchNode[] {
  const candidates = getFractionalColumns(master);
  if (candidates.length === 0) return [];
  const scores = candidates.map(scoreColumn);
  const column = roundUp(master, node, candidates[scores.indexOf(Math.max(...scores))]);
  const limits = node.limits
    .filter((limit) => limit.repeatCount === 0 || !isSamePattern(limit, column))
    .concat(copyWithRepeatCount(column, column.repeatCount - 1));
  return [fixColumns(master.instance, node, [column]), { ...node, limits }];
}
