'worklet';

// The restricted master problem of Gilmore and Gomory: the linear relaxation over the patterns
// generated so far. It has one row per item and one per stock item:
//
//   item i:        pieces cut + exchange[i - 1] - exchange[i] + shortfall[i] = demand[i]
//   stock item j:  barCount[j] - bars cut - unusedBars[j] = 0
//
// Only bar counts and shortfalls have a cost. An exchange cuts the next smaller item in an item's
// position. These are the dual cuts of Valério de Carvalho, which keep the duals in order of size
// and so shorten column generation. A shortfall keeps the program feasible at a high cost.

import type { Instance } from '../../instance';
import { getRepeatLimit, isSamePattern } from '../dominance';
import { isProper, makeProper } from '../patterns';
import type { SearchNode } from '../searchNode';
import { runDualSimplex } from '../simplex/dualSimplex';
import {
  computeReducedCosts,
  createLinearProgram,
  createVariable,
  type LinearProgram,
  setBounds,
  type Variable,
} from '../simplex/linearProgram';
import { getMaxCapacity, getMaxCost } from '../stock';
import type { Column } from '../types';
import { spendWork, type WorkMeter } from '../workMeter';

interface PoolEntry {
  column: Column;
  variable: Variable;
}

export interface MasterProblem {
  instance: Instance;
  program: LinearProgram;
  /** The cost that the program counts as 1. */
  costUnit: number;
  barCounts: Variable[];
  shortfalls: Variable[];
  /** Every variable that is not a pattern. */
  permanentVariables: Variable[];
  /** The known patterns. The program holds those that are basic or that the node allows. */
  pool: PoolEntry[];
}

export const INTEGRALITY_TOLERANCE = 1e-6;
/** The cost of a shortfall as long as the longest bar, in units of `costUnit`. */
const SHORTFALL_COST = 1000;
/** Keeps the shortfall of a small item costlier than a bar, in units of the costliest bar. */
const MIN_SHORTFALL_COST = 10;
/** Pool sizes, in patterns per row, at which the usable and the unusable patterns are trimmed. */
const MAX_USABLE_PER_ROW = 3;
const MAX_UNUSABLE_PER_ROW = 8;

export function createMasterProblem(instance: Instance, meter: WorkMeter): MasterProblem {
  const { sizes, stockItems } = instance;
  const itemCount = sizes.length;
  const maxCapacity = getMaxCapacity(instance);
  const costUnit = Math.max(1, getMaxCost(instance));
  const minShortfallCost = (MIN_SHORTFALL_COST * getMaxCost(instance)) / costUnit;
  const shortfalls = sizes.map((size, row) =>
    createVariable([row], [1], Math.max(minShortfallCost, (SHORTFALL_COST * size) / maxCapacity)),
  );
  const exchanges = sizes.map((_, row) =>
    row + 1 < itemCount
      ? createVariable([row, row + 1], [-1, 1], 0)
      : createVariable([row], [-1], 0),
  );
  const barCounts = stockItems.map(({ cost }, index) =>
    createVariable([itemCount + index], [1], cost / costUnit),
  );
  const unusedBars = stockItems.map((_, index) => createVariable([itemCount + index], [-1], 0));
  return {
    instance,
    program: createLinearProgram(shortfalls.concat(barCounts), meter),
    costUnit,
    barCounts,
    shortfalls,
    permanentVariables: shortfalls.concat(exchanges, barCounts, unusedBars),
    pool: [],
  };
}

/** Makes the pattern of `column` available from the next `loadNode` on. */
export function addToPool(master: MasterProblem, column: Column): Variable {
  const rows = column.itemIndices.concat(master.instance.sizes.length + column.stockIndex);
  const variable = createVariable(rows, column.counts.concat(-1), 0);
  master.pool.push({ column, variable });
  return variable;
}

function selectProgramVariables(master: MasterProblem): void {
  const { pool } = master;
  const variables = master.permanentVariables.slice();
  for (let index = 0; index < pool.length; index++) {
    const { variable } = pool[index];
    if (variable.upper > 0 || variable.isBasic) variables.push(variable);
  }
  master.program.variables = variables;
}

/** Drops the usable patterns with the highest reduced costs, and the oldest unusable ones. */
function trimPool(master: MasterProblem): void {
  const { pool, program, permanentVariables } = master;
  const rowCount = program.basis.length;
  const usableCount = program.variables.length - permanentVariables.length;
  const maxUnusableCount = MAX_UNUSABLE_PER_ROW * rowCount;
  if (usableCount < MAX_USABLE_PER_ROW * rowCount && pool.length - usableCount < maxUnusableCount) {
    return;
  }
  const isInSolution = ({ variable }: PoolEntry): boolean => variable.isBasic || variable.value > 0;
  const idleEntries = pool.filter((entry) => !isInSolution(entry));
  const usableEntries = idleEntries.filter(({ variable }) => variable.upper > 0);
  const reducedCosts = usableEntries.map(({ variable }) => variable.reducedCost);
  const maxReducedCost = reducedCosts.sort((left, right) => left - right)[rowCount] ?? Infinity;
  master.pool = [
    ...idleEntries.filter(({ variable }) => variable.upper === 0).slice(-maxUnusableCount / 2),
    ...usableEntries
      .filter(({ variable }) => variable.reducedCost <= maxReducedCost)
      .slice(-rowCount),
    ...pool.filter(isInSolution),
  ];
  selectProgramVariables(master);
}

/** Pricing skips limited patterns, so the program can use them only from the pool. */
function addLimitedPatterns(master: MasterProblem, node: SearchNode): void {
  for (const limit of node.limits) {
    if (limit.repeatCount === 0 || !isProper(limit, node.demands)) continue;
    if (!master.pool.some(({ column }) => isSamePattern(column, limit))) addToPool(master, limit);
  }
}

function setPatternBounds(master: MasterProblem, node: SearchNode): void {
  const { pool } = master;
  const { demands, limits, maxBarCounts } = node;
  for (let index = 0; index < pool.length; index++) {
    const { column, variable } = pool[index];
    const hasStock = maxBarCounts[column.stockIndex] > 0;
    let upper = 0;
    if (hasStock && isProper(column, demands)) {
      upper = limits.length === 0 ? Infinity : getRepeatLimit(column, limits);
    } else if (hasStock && variable.isBasic && variable.upper > 0) {
      // A close substitute lets the dual simplex replace this pattern in few steps.
      const substitute = makeProper(column, demands);
      if (substitute.counts.length > 0) addToPool(master, substitute);
    }
    if (upper !== variable.upper) setBounds(variable, 0, upper);
  }
  spendWork(master.program.meter, pool.length * (10 + 2 * limits.length));
}

/** Sets the program to `node` and makes the latest basis feasible for it. */
export function loadNode(master: MasterProblem, node: SearchNode): void {
  master.program.rightHandSide.set(node.demands);
  master.barCounts.forEach((variable, index) =>
    setBounds(variable, node.minBarCounts[index], node.maxBarCounts[index]),
  );
  addLimitedPatterns(master, node);
  setPatternBounds(master, node);
  selectProgramVariables(master);
  runDualSimplex(master.program);
}

/** Adds patterns to the program. The loaded node must allow them without limit. */
export function addColumns(master: MasterProblem, columns: Column[]): void {
  trimPool(master);
  const { program } = master;
  const firstIndex = program.variables.length;
  for (const column of columns) program.variables.push(addToPool(master, column));
  computeReducedCosts(program, firstIndex);
}

/** The patterns of the program's current solution. Their repeat counts may be fractional. */
export function getFractionalColumns({ pool }: MasterProblem): Column[] {
  const columns: Column[] = [];
  for (let index = 0; index < pool.length; index++) {
    const { column, variable } = pool[index];
    if (variable.value > INTEGRALITY_TOLERANCE && variable.upper > 0) {
      const { stockIndex, itemIndices, counts } = column;
      columns.push({ stockIndex, itemIndices, counts, repeatCount: variable.value });
    }
  }
  return columns;
}

/** The distance to the nearest integer, or 0 within the tolerance. */
export function getFractionality(value: number): number {
  const distance = Math.abs(value - Math.round(value));
  return distance > INTEGRALITY_TOLERANCE ? distance : 0;
}
