'worklet';

// The state of the revised simplex method with bounded variables, and the basis change that its
// primal and dual forms share. The program is: minimise the total cost, subject to
// `matrix × values = rightHandSide` and each variable's bounds.

import { spendWork, type WorkMeter } from '../workMeter';

import {
  appendDenseEta,
  createEtaFile,
  type EtaFile,
  type SparseVector,
  transformBackward,
  transformForward,
} from './etaFile';
import { factorizeBasis } from './luFactorization';

export interface Variable extends SparseVector {
  cost: number;
  lower: number;
  upper: number;
  /** One of the bounds, unless the variable is basic. */
  value: number;
  isBasic: boolean;
  reducedCost: number;
  /** The variable's entry in the tableau row of the latest `computeTableauRow`. */
  rowEntry: number;
  /** Devex estimate of the squared length of the variable's edge. */
  weight: number;
}

export interface LinearProgram {
  rightHandSide: Float64Array;
  variables: Variable[];
  /** One variable per row whose column is the unit vector of that row. */
  unitVariables: Variable[];
  /** The basic variable of each row. */
  basis: Variable[];
  duals: Float64Array;
  inverse: EtaFile;
  /** Basis changes since the latest factorisation. */
  updateCount: number;
  /** The result of `computeTableauColumn`. */
  tableauColumn: Float64Array;
  /** The row of the basis inverse that the latest `computeTableauRow` used. */
  inverseRow: Float64Array;
  meter: WorkMeter;
}

export const FEASIBILITY_TOLERANCE = 1e-8;
export const OPTIMALITY_TOLERANCE = 1e-10;
export const PIVOT_TOLERANCE = 1e-7;
const MAX_UPDATE_COUNT = 25;

/** Creates a nonbasic variable that ranges from 0 to infinity. */
export function createVariable(rows: number[], coefficients: number[], cost: number): Variable {
  return {
    rows,
    coefficients,
    cost,
    lower: 0,
    upper: Infinity,
    value: 0,
    isBasic: false,
    reducedCost: 0,
    rowEntry: 0,
    weight: 1,
  };
}

/** Creates a program whose first basis is `unitVariables`. */
export function createLinearProgram(unitVariables: Variable[], meter: WorkMeter): LinearProgram {
  const rowCount = unitVariables.length;
  for (const variable of unitVariables) variable.isBasic = true;
  return {
    rightHandSide: new Float64Array(rowCount),
    variables: unitVariables.slice(),
    unitVariables,
    basis: unitVariables.slice(),
    duals: new Float64Array(rowCount),
    inverse: createEtaFile(),
    updateCount: 0,
    tableauColumn: new Float64Array(rowCount),
    inverseRow: new Float64Array(rowCount),
    meter,
  };
}

/** Changes the bounds. `runDualSimplex` must follow before the basic values are used. */
export function setBounds(variable: Variable, lower: number, upper: number): void {
  variable.lower = lower;
  variable.upper = upper;
  if (variable.isBasic) return;
  variable.value = variable.reducedCost < 0 && upper < Infinity ? upper : lower;
}

export function getObjective(program: LinearProgram): number {
  const { variables } = program;
  let objective = 0;
  for (let index = 0; index < variables.length; index++) {
    objective += variables[index].cost * variables[index].value;
  }
  return objective;
}

/** Computes the basic values from the right-hand side and the nonbasic values. */
export function computeBasicValues(program: LinearProgram): void {
  const { variables, basis, tableauColumn: values } = program;
  values.set(program.rightHandSide);
  for (let index = 0; index < variables.length; index++) {
    const variable = variables[index];
    if (variable.isBasic || variable.value === 0) continue;
    for (let position = 0; position < variable.rows.length; position++) {
      values[variable.rows[position]] -= variable.value * variable.coefficients[position];
    }
  }
  transformForward(program.inverse, values);
  for (let row = 0; row < basis.length; row++) basis[row].value = values[row];
}

/** Computes the reduced costs of the variables from `firstIndex` on. */
export function computeReducedCosts(program: LinearProgram, firstIndex: number): void {
  const { variables, duals } = program;
  for (let index = firstIndex; index < variables.length; index++) {
    const variable = variables[index];
    if (variable.isBasic) continue;
    const { rows, coefficients } = variable;
    let reducedCost = variable.cost;
    for (let position = rows.length - 1; position >= 0; position--) {
      reducedCost -= duals[rows[position]] * coefficients[position];
    }
    variable.reducedCost = reducedCost;
  }
}

export function computeDuals(program: LinearProgram): void {
  const { basis, duals } = program;
  for (let row = 0; row < basis.length; row++) duals[row] = basis[row].cost;
  transformBackward(program.inverse, duals);
  computeReducedCosts(program, 0);
}

export function computeTableauColumn(program: LinearProgram, variable: Variable): void {
  const { tableauColumn } = program;
  tableauColumn.fill(0);
  for (let position = 0; position < variable.rows.length; position++) {
    tableauColumn[variable.rows[position]] = variable.coefficients[position];
  }
  transformForward(program.inverse, tableauColumn);
}

export function computeTableauRow(program: LinearProgram, row: number): void {
  const { variables, inverseRow } = program;
  inverseRow.fill(0);
  inverseRow[row] = 1;
  transformBackward(program.inverse, inverseRow);
  for (let index = variables.length - 1; index >= 0; index--) {
    const variable = variables[index];
    if (variable.isBasic) continue;
    const { rows, coefficients } = variable;
    let rowEntry = 0;
    for (let position = rows.length - 1; position >= 0; position--) {
      rowEntry += inverseRow[rows[position]] * coefficients[position];
    }
    variable.rowEntry = rowEntry;
  }
}

/** Rebuilds the inverse. A unit variable replaces any column that rounding has made dependent. */
function refactorize(program: LinearProgram): void {
  const previousBasis = program.basis;
  const pivotRows = factorizeBasis(previousBasis, program.inverse, program.meter);
  program.basis = program.unitVariables.slice();
  previousBasis.forEach((variable, index) => {
    if (pivotRows[index] >= 0) {
      program.basis[pivotRows[index]] = variable;
    } else {
      variable.isBasic = false;
      variable.value = variable.lower;
    }
  });
  for (const variable of program.basis) variable.isBasic = true;
  program.updateCount = 0;
  computeBasicValues(program);
}

function updateDuals(program: LinearProgram, entering: Variable, leaving: Variable): void {
  const { variables, duals, inverseRow } = program;
  const step = entering.reducedCost / entering.rowEntry;
  const weightScale = entering.weight / (entering.rowEntry * entering.rowEntry);
  for (let index = variables.length - 1; index >= 0; index--) {
    const variable = variables[index];
    const rowEntry = variable.rowEntry;
    if (rowEntry === 0 || variable.isBasic) continue;
    variable.reducedCost -= step * rowEntry;
    const weight = rowEntry * rowEntry * weightScale;
    if (weight > variable.weight) variable.weight = weight;
  }
  for (let row = duals.length - 1; row >= 0; row--) duals[row] += step * inverseRow[row];
  leaving.reducedCost = -step;
  leaving.weight = Math.max(1, weightScale);
}

/** Changes a nonbasic value by `change`. Requires the variable's tableau column. */
export function moveVariable(program: LinearProgram, variable: Variable, change: number): void {
  const { basis, tableauColumn } = program;
  variable.value += change;
  if (change === 0) return;
  for (let row = basis.length - 1; row >= 0; row--) basis[row].value -= change * tableauColumn[row];
}

/**
 * Makes `entering` basic in `row`, whose variable leaves at the bound `leavingValue`. Requires the
 * tableau column of `entering` and the tableau row of `row`.
 */
export function changeBasis(
  program: LinearProgram,
  entering: Variable,
  row: number,
  leavingValue: number,
): void {
  const { basis, tableauColumn, inverse } = program;
  const leaving = basis[row];
  moveVariable(program, entering, (leaving.value - leavingValue) / tableauColumn[row]);
  updateDuals(program, entering, leaving);
  leaving.value = leavingValue;
  leaving.isBasic = false;
  entering.isBasic = true;
  basis[row] = entering;
  appendDenseEta(inverse, row, tableauColumn);
  const work = 2 * inverse.entryCount + 10 * basis.length + 4 * program.variables.length;
  spendWork(program.meter, work);
  if (++program.updateCount >= MAX_UPDATE_COUNT) refactorize(program);
}
