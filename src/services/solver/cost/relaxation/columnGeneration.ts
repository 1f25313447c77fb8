'worklet';

// Gilmore-Gomory column generation with early termination. Costs come in steps, so the relaxation
// need not be solved to its optimum. Each round asks only whether the attainable cost just below
// the objective is possible: pricing either finds patterns that lead towards it, or finds none,
// and then Farley's bound excludes it.

import { computeFarleyBound, computeSizeBound, getDemandValue } from '../farleyBound';
import { type Incumbent, updateIncumbent } from '../incumbent';
import { findImprovingColumns } from '../pricing/multiplePricing';
import { getCostStep, roundUpCost, type SearchNode } from '../searchNode';
import { getObjective } from '../simplex/linearProgram';
import { runPrimalSimplex } from '../simplex/primalSimplex';
import { spendWork } from '../workMeter';

import { addColumns, loadNode, type MasterProblem } from './masterProblem';
import { roundSolution } from './residualRounding';

/** The error allowed for in the objective, in units of the costliest bar. */
const OBJECTIVE_TOLERANCE = 1e-7;
/** With several stock items the steps can be tiny, and a tighter bound is not worth its pricing. */
const MIXED_STOCK_TOLERANCE = 0.03;
/** Duals are rounded to multiples of this, so that equal ones compare as equal. */
const DUAL_RESOLUTION = 2 ** -42;
/** The least reduced cost of a new pattern. It exceeds the simplex method's tolerance. */
const MIN_IMPROVEMENT = 1e-9;
/** The part of the gap to the target cost that pricing may use. The rest absorbs rounding. */
const GAP_SHARE = 0.99;
/** Pricing is cheap, so a round ends after one simplex iteration per new pattern, plus these. */
const EXTRA_ITERATIONS_PER_ROUND = 5;
/** Guards against cycling. */
const MAX_ROUNDS_PER_ROW = 100;
/** The work per item between attempts to round the unfinished solution. */
const ROUNDING_INTERVAL_PER_ITEM = 4000;

/** The highest attainable cost that is below both the objective and `upperBound`. */
function getTargetCost(
  master: MasterProblem,
  node: SearchNode,
  objective: number,
  upperBound: number,
): number {
  const { instance, costUnit } = master;
  const isCoarse = instance.stockItems.length > 1 && objective < upperBound - 1;
  const tolerance = isCoarse ? MIXED_STOCK_TOLERANCE : OBJECTIVE_TOLERANCE;
  const costToBeat = Math.min(objective - tolerance * costUnit, upperBound);
  return roundUpCost(instance, node, costToBeat) - getCostStep(instance, node);
}

/**
 * Returns the duals as values. Higher bar values make pricing faster and Farley's bound weaker, so
 * they are raised until the bound would be almost `gap` below the objective.
 */
function getDualValues(
  { instance, program, costUnit }: MasterProblem,
  node: SearchNode,
  gap: number,
): { itemValues: number[]; barValues: number[] } {
  const { duals } = program;
  const itemValues = instance.sizes.map((_, row) =>
    duals[row] > 0 ? Math.round(duals[row] / DUAL_RESOLUTION) * DUAL_RESOLUTION : 0,
  );
  const relativeGap = gap / costUnit / getDemandValue(node.demands, itemValues);
  const factor = 1 / (1 - GAP_SHARE * Math.min(1, relativeGap));
  const barValues = instance.stockItems.map((_, index) => {
    const dual = Math.max(0, duals[itemValues.length + index]);
    return Math.max(dual * factor, dual + MIN_IMPROVEMENT);
  });
  return { itemValues, barValues };
}

/**
 * Solves the relaxation of `node` as far as matters, and raises `node.lowerBound`. Returns whether
 * the solution now in `master` promises to beat the incumbent. When pricing gives up at
 * `maxStepLimit`, the answer can be false although the bound does not exclude the node.
 */
export function solveRelaxation(
  master: MasterProblem,
  node: SearchNode,
  incumbent: Incumbent,
  maxStepLimit: number,
): boolean {
  const { instance, program } = master;
  const { meter } = program;
  node.lowerBound = Math.max(
    roundUpCost(instance, node, node.lowerBound),
    computeSizeBound(instance, node),
  );
  spendWork(meter, 20 * program.basis.length);
  if (node.lowerBound >= incumbent.upperBound) return false;
  loadNode(master, node);

  const roundingInterval = ROUNDING_INTERVAL_PER_ITEM * instance.sizes.length;
  let nextRoundingWork = meter.spentWork + roundingInterval;
  let iterationLimit = Infinity;
  for (let round = 0; round < MAX_ROUNDS_PER_ROW * program.basis.length; round++) {
    const isSolved = runPrimalSimplex(program, iterationLimit);
    if (meter.spentWork > nextRoundingWork) {
      updateIncumbent(incumbent, roundSolution(master, node));
      nextRoundingWork = meter.spentWork + roundingInterval;
    }
    if (meter.isStopped || node.lowerBound >= incumbent.upperBound) return false;
    const objective = node.fixedCost + getObjective(program) * master.costUnit;
    const targetCost = getTargetCost(master, node, objective, incumbent.upperBound);
    if (targetCost < node.lowerBound) return true;

    const { itemValues, barValues } = getDualValues(master, node, objective - targetCost);
    const request = { itemValues, barValues, maxStepLimit: isSolved ? maxStepLimit : 0 };
    const { columns, isComplete } = findImprovingColumns(instance, node, request, meter);
    if (columns.length === 0 && isSolved) {
      if (!isComplete) return targetCost + getCostStep(instance, node) < incumbent.upperBound;
      const bound = computeFarleyBound(instance, node, itemValues, barValues);
      node.lowerBound = Math.max(node.lowerBound, bound);
      return node.lowerBound < incumbent.upperBound;
    }
    addColumns(master, columns);
    iterationLimit = columns.length > 0 ? columns.length + EXTRA_ITERATIONS_PER_ROUND : Infinity;
  }
  return true;
}

/** Improves the relaxation of `node` until a short pricing search finds no gain above `gap`. */
export function approximateRelaxation(master: MasterProblem, node: SearchNode, gap: number): void {
  const { instance, program } = master;
  loadNode(master, node);
  for (let round = 0; round < MAX_ROUNDS_PER_ROW * program.basis.length; round++) {
    runPrimalSimplex(program, Infinity);
    const request = { ...getDualValues(master, node, gap), maxStepLimit: 0 };
    const { columns } = findImprovingColumns(instance, node, request, program.meter);
    if (columns.length === 0 || program.meter.isStopped) return;
    addColumns(master, columns);
  }
}
