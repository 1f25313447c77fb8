'worklet';

// Primal simplex method, with Devex pricing and the Harris ratio test.

import {
  changeBasis,
  computeTableauColumn,
  computeTableauRow,
  FEASIBILITY_TOLERANCE,
  type LinearProgram,
  moveVariable,
  OPTIMALITY_TOLERANCE,
  PIVOT_TOLERANCE,
  type Variable,
} from './linearProgram';

/** Guards against cycling. No proof depends on the simplex method reaching its optimum. */
const MAX_ITERATIONS_PER_ROW = 50;

function selectEnteringVariable(variables: Variable[]): Variable | null {
  let bestVariable: Variable | null = null;
  let bestScore = 0;
  for (let index = variables.length - 1; index >= 0; index--) {
    const variable = variables[index];
    if (variable.isBasic) continue;
    const reducedCost = variable.reducedCost;
    const isImproving =
      reducedCost < 0
        ? reducedCost < -OPTIMALITY_TOLERANCE && variable.value < variable.upper
        : variable.value > variable.lower && reducedCost > OPTIMALITY_TOLERANCE;
    if (isImproving && reducedCost * reducedCost > bestScore * variable.weight) {
      bestVariable = variable;
      bestScore = (reducedCost * reducedCost) / variable.weight;
    }
  }
  return bestVariable;
}

/** The longest step in `direction` that keeps each basic value within tolerance of its bounds. */
function getMaxStep(program: LinearProgram, direction: number): number {
  const { basis, tableauColumn } = program;
  let maxStep = Infinity;
  for (let row = basis.length - 1; row >= 0; row--) {
    const rate = direction * tableauColumn[row];
    if (rate < PIVOT_TOLERANCE && rate > -PIVOT_TOLERANCE) continue;
    const variable = basis[row];
    const bound =
      rate > 0 ? variable.lower - FEASIBILITY_TOLERANCE : variable.upper + FEASIBILITY_TOLERANCE;
    const step = (variable.value - bound) / rate;
    if (step < maxStep) maxStep = step;
  }
  return Math.max(0, maxStep);
}

/** The row with the largest pivot among those that reach a bound within `maxStep`. */
function selectLeavingRow(program: LinearProgram, direction: number, maxStep: number): number {
  const { basis, tableauColumn } = program;
  let bestRow = -1;
  let bestMagnitude = PIVOT_TOLERANCE;
  for (let row = basis.length - 1; row >= 0; row--) {
    const rate = direction * tableauColumn[row];
    if (rate < bestMagnitude && rate > -bestMagnitude) continue;
    const variable = basis[row];
    if ((variable.value - (rate > 0 ? variable.lower : variable.upper)) / rate <= maxStep) {
      bestRow = row;
      bestMagnitude = Math.abs(rate);
    }
  }
  return bestRow;
}

/**
 * Takes a feasible basis with current reduced costs towards the optimum. Returns false when
 * `iterationLimit` interrupted it.
 */
export function runPrimalSimplex(program: LinearProgram, iterationLimit: number): boolean {
  const { variables, meter } = program;
  for (let index = variables.length - 1; index >= 0; index--) variables[index].weight = 1;
  const maxIterationCount = MAX_ITERATIONS_PER_ROW * program.basis.length;
  for (let iteration = 0; iteration < maxIterationCount && !meter.isStopped; iteration++) {
    const entering = selectEnteringVariable(variables);
    if (entering === null) return true;
    if (iteration >= iterationLimit) return false;
    const direction = entering.reducedCost < 0 ? 1 : -1;
    computeTableauColumn(program, entering);
    const maxStep = getMaxStep(program, direction);
    const oppositeBound = direction > 0 ? entering.upper : entering.lower;
    if (entering.upper - entering.lower < maxStep) {
      moveVariable(program, entering, oppositeBound - entering.value);
      continue;
    }
    if (maxStep === Infinity) return true;
    const row = selectLeavingRow(program, direction, maxStep);
    const { lower, upper } = program.basis[row];
    computeTableauRow(program, row);
    changeBasis(program, entering, row, direction * program.tableauColumn[row] > 0 ? lower : upper);
  }
  return true;
}
