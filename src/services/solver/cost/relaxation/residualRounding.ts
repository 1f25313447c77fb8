'worklet';

// Residual rounding: round the fractional solution down, and pack what is left heuristically.

import { packMinimumSlack } from '../../heuristics/minimumBinSlack';
import { createResidual } from '../../heuristics/residual';
import { cutBars } from '../patterns';
import { fixColumns, getResidualInstance, type SearchNode } from '../searchNode';
import type { Column } from '../types';
import { spendWork } from '../workMeter';

import { getFractionalColumns, INTEGRALITY_TOLERANCE, type MasterProblem } from './masterProblem';

const RESIDUAL_NODE_LIMIT = 50;

/**
 * Returns the descendant of `node` that fixes the whole bars of the solution in `master`, less
 * `freeCount` bars of each pattern. Exchanges become real: a piece that is no longer in demand
 * gives its position to a smaller one.
 */
export function roundDown(master: MasterProblem, node: SearchNode, freeCount: number): SearchNode {
  const residual = createResidual(getResidualInstance(master.instance, node));
  const columns = getFractionalColumns(master).flatMap((column) =>
    cutBars(residual, column, Math.floor(column.repeatCount + INTEGRALITY_TOLERANCE) - freeCount),
  );
  spendWork(master.program.meter, 60 * master.program.basis.length);
  return fixColumns(master.instance, node, columns);
}

/** Turns the solution in `master` into whole bars, including those that `node` has fixed. */
export function roundSolution(master: MasterProblem, node: SearchNode): Column[] {
  const roundedNode = roundDown(master, node, 0);
  const residualColumns = packMinimumSlack(
    getResidualInstance(master.instance, roundedNode),
    { allowedSlack: 0, nodeLimit: RESIDUAL_NODE_LIMIT, isLargestRequired: true },
    master.program.meter,
  );
  return roundedNode.fixedColumns.concat(residualColumns);
}
