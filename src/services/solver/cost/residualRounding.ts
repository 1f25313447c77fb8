'worklet';

// Residual rounding: round the fractional solution down, and pack what is left by first-fit
// decreasing.

import { copyWithRepeatCount } from '../columns';
import { packFirstFitDecreasing } from '../heuristics/firstFitDecreasing';
import { createResidual, getMaxRepeatCount, subtractColumn } from '../heuristics/residual';
import { fixColumns } from './branching';
import { getFractionalColumns, INTEGRALITY_TOLERANCE, type MasterProblem } from './masterProblem';
import { isProper, makeProper } from './patterns';
import { getResidualInstance, type SearchNode } from './searchNode';
import type { Column } from './types';
import { spendWork } from './workMeter';

export function roundDown(master: MasterProblem, node: SearchNode, reserve: number): SearchNode {
  const residual = createResidual(getResidualInstance(master.instance, node));
  const columns: Column[] = [];
  for (const fractionalColumn of getFractionalColumns(master)) {
    let barCount = Math.floor(fractionalColumn.repeatCount + INTEGRALITY_TOLERANCE - reserve);
    while (barCount > 0) {
      const pattern = isProper(fractionalColumn, residual.demands)
        ? fractionalColumn
        : makeProper(fractionalColumn, residual.demands);
      const repeatCount = Math.min(barCount, getMaxRepeatCount(residual, pattern));
      if (pattern.counts.length === 0 || repeatCount === 0) break;
      const column = copyWithRepeatCount(pattern, repeatCount);
      subtractColumn(residual, column);
      columns.push(column);
      barCount -= repeatCount;
    }
  }
  return fixColumns(master.instance, node, columns);
}

export function roundSolution(master: MasterProblem, node: SearchNode): Column[] {
  const roundedNode = roundDown(master, node, 0);
  const columns = packFirstFitDecreasing(getResidualInstance(master.instance, roundedNode));
  spendWork(master.program.meter, 60 * master.program.basis.length);
  return roundedNode.fixedColumns.concat(columns);
}
