'worklet';

// Dual simplex method with cost shifting and Devex pricing. It makes the previous basis feasible
// again after bounds or the right-hand side have changed.

import {
  changeBasis,
  computeBasicValues,
  computeDuals,
  computeReducedCosts,
  computeTableauColumn,
  computeTableauRow,
  FEASIBILITY_TOLERANCE,
  type LinearProgram,
  PIVOT_TOLERANCE,
  type Variable,
} from './linearProgram';

/** Guards against cycling. */
const MAX_ITERATIONS_PER_ROW = 20;
/** Added to each reduced cost in the ratio test, so that ties go to the largest pivot. */
const RATIO_TOLERANCE = 1e-9;
/** Perturbations are multiples of this. They break the ties that make the method stall. */
const COST_PERTURBATION = 1e-9;
const PERTURBATION_COUNT = 97;

/** Gives every reduced cost the sign that dual feasibility requires, and perturbs those near 0. */
function shiftCosts(variables: Variable[]): void {
  for (let index = variables.length - 1; index >= 0; index--) {
    const variable = variables[index];
    if (variable.isBasic) continue;
    const sign = variable.value > variable.lower ? -1 : 1;
    const minMagnitude = COST_PERTURBATION * (1 + (index % PERTURBATION_COUNT));
    if (sign * variable.reducedCost < minMagnitude) variable.reducedCost = sign * minMagnitude;
  }
}

function selectLeavingRow(basis: Variable[], weights: Float64Array): number {
  let bestRow = -1;
  let bestScore = 0;
  for (let row = basis.length - 1; row >= 0; row--) {
    const { value, lower, upper } = basis[row];
    const violation = value < lower ? lower - value : value - upper;
    if (violation > FEASIBILITY_TOLERANCE && violation * violation > bestScore * weights[row]) {
      bestRow = row;
      bestScore = (violation * violation) / weights[row];
    }
  }
  return bestRow;
}

/** `sign` is 1 when the leaving value must fall, and -1 when it must rise. */
function selectEnteringVariable(variables: Variable[], sign: number): Variable | null {
  let bestVariable: Variable | null = null;
  let bestRatio = Infinity;
  for (let index = variables.length - 1; index >= 0; index--) {
    const variable = variables[index];
    if (variable.isBasic) continue;
    const direction = variable.value > variable.lower ? -1 : 1;
    const rate = sign * direction * variable.rowEntry;
    if (rate < PIVOT_TOLERANCE || variable.lower === variable.upper) continue;
    const ratio = (Math.max(0, direction * variable.reducedCost) + RATIO_TOLERANCE) / rate;
    if (ratio < bestRatio) {
      bestVariable = variable;
      bestRatio = ratio;
    }
  }
  return bestVariable;
}

function updateWeights(weights: Float64Array, tableauColumn: Float64Array, pivotRow: number): void {
  const scale = weights[pivotRow] / (tableauColumn[pivotRow] * tableauColumn[pivotRow]);
  for (let row = weights.length - 1; row >= 0; row--) {
    const weight = tableauColumn[row] * tableauColumn[row] * scale;
    if (weight > weights[row]) weights[row] = weight;
  }
  weights[pivotRow] = Math.max(1, scale);
}

/** Makes the basis feasible, and leaves its values, duals and reduced costs current. */
export function runDualSimplex(program: LinearProgram): void {
  const { variables, meter } = program;
  const weights = new Float64Array(program.basis.length);
  computeBasicValues(program);
  const maxIterationCount = MAX_ITERATIONS_PER_ROW * program.basis.length;
  for (let iteration = 0; iteration < maxIterationCount && !meter.isStopped; iteration++) {
    // A factorisation reorders the rows, which voids their weights.
    if (iteration === 0 || program.updateCount === 0) weights.fill(1);
    const row = selectLeavingRow(program.basis, weights);
    if (row < 0) break;
    if (iteration === 0) {
      computeReducedCosts(program, 0);
      shiftCosts(variables);
    }
    const { value, lower, upper } = program.basis[row];
    computeTableauRow(program, row);
    const entering = selectEnteringVariable(variables, value < lower ? -1 : 1);
    if (entering === null) break;
    computeTableauColumn(program, entering);
    updateWeights(weights, program.tableauColumn, row);
    changeBasis(program, entering, row, value < lower ? lower : upper);
  }
  computeDuals(program);
}
