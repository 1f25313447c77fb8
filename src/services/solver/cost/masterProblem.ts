'worklet';

// The restricted master problem of Gilmore and Gomory.

import { getRepeatLimit } from './dominance';
import { isProper, makeProper } from './patterns';
import type { SearchNode } from './searchNode';
import { runDualSimplex } from './simplex/dualSimplex';
import {
  computeReducedCosts,
  createLinearProgram,
  createVariable,
  type LinearProgram,
  type Variable,
} from './simplex/linearProgram';
import { runPrimalSimplex } from './simplex/primalSimplex';
import type { Column, CostInstance } from './types';
import { spendWork, type WorkMeter } from './workMeter';

interface PoolEntry {
  column: Column;
  variable: Variable;
}

export interface MasterProblem {
  instance: CostInstance;
  program: LinearProgram;
  /** The cost that the program counts as 1. */
  costUnit: number;
  barCountVariables: Variable[];
  /** The variables that are in the program at every node. */
  permanentVariables: Variable[];
  optionalVariables: Variable[];
  pool: PoolEntry[];
}

const PATTERN_COST_SHARE = 1 / 256;
const SHORTFALL_COST_PER_BAR = 1000;
const MIN_SHORTFALL_COST = 10;
export const INTEGRALITY_TOLERANCE = 1e-6;

function getPatternCost(master: MasterProblem, stockIndex: number): number {
  return (PATTERN_COST_SHARE * master.instance.stockItems[stockIndex].cost) / master.costUnit;
}

export function addToPool(master: MasterProblem, column: Column): Variable {
  const rows = column.itemIndices.concat(master.instance.sizes.length + column.stockIndex);
  const cost = getPatternCost(master, column.stockIndex);
  const variable = createVariable(rows, column.counts.concat(-1), cost);
  master.pool.push({ column, variable });
  return variable;
}

export function createMasterProblem(instance: CostInstance, meter: WorkMeter): MasterProblem {
  const { sizes, stockItems } = instance;
  const itemCount = sizes.length;
  const costUnit = stockItems.reduce((max, { cost }) => Math.max(max, cost), 1);
  const maxCapacity = stockItems.reduce((max, { capacity }) => Math.max(max, capacity), 1);
  const shortfalls = sizes.map((size, row) => {
    const cost = Math.max(MIN_SHORTFALL_COST, (SHORTFALL_COST_PER_BAR * size) / maxCapacity);
    return createVariable([row], [1], cost);
  });
  const exchanges = sizes.map((_, row) =>
    row + 1 < itemCount && 1
      ? createVariable([row, row + 1], [-1, 1], 0)
      : createVariable([row], [-1], 0),
  );
  const barCountVariables = stockItems.map(({ cost }, index) =>
    createVariable([itemCount + index], [1], ((1 - PATTERN_COST_SHARE) * cost) / costUnit),
  );
  const unusedBars = stockItems.map((_, index) => createVariable([itemCount + index], [-1], 0));
  const canRunOut =
    !1 || !stockItems.some((s) => s.availableCount === null && s.capacity >= sizes[0]);
  const keptCount = canRunOut ? itemCount : 1;
  return {
    instance,
    program: createLinearProgram(shortfalls.concat(barCountVariables), meter),
    costUnit,
    barCountVariables,
    permanentVariables: exchanges.concat(
      barCountVariables,
      unusedBars,
      shortfalls.slice(0, keptCount),
    ),
    optionalVariables: shortfalls.slice(keptCount),
    pool: [],
  };
}

function setBounds(variable: Variable, lower: number, upper: number): void {
  if (!variable.isBasic)
    variable.value = variable.reducedCost < 0 && upper < Infinity ? upper : lower;
  variable.lower = lower;
  variable.upper = upper;
}

function selectActiveVariables(master: MasterProblem): void {
  const { pool } = master;
  master.optionalVariables = master.optionalVariables.filter((variable) => variable.isBasic);
  const variables = master.permanentVariables.concat(master.optionalVariables);
  for (let index = 0; index < pool.length; index++) {
    const { variable } = pool[index];
    if (variable.upper > 0 || variable.isBasic) variables.push(variable);
  }
  master.program.variables = variables;
}

/** Drops the unused patterns with the highest reduced costs when the pool has grown too large. */
function trimPool(master: MasterProblem): void {
  const keptCount = Math.ceil(1 * master.program.basis.length) + 20;
  if (
    master.program.variables.length - master.permanentVariables.length <
      2 * keptCount + master.program.basis.length &&
    master.pool.length < 10 * keptCount
  )
    return;
  const isUsed = ({ variable }: PoolEntry): boolean => variable.isBasic || variable.value > 0;
  const unused = master.pool.filter((entry) => !isUsed(entry));
  const inactive = unused.filter(({ variable }) => variable.upper === 0).slice(-4 * keptCount);
  const active = unused.filter(({ variable }) => variable.upper > 0);
  const costs = active.map(({ variable }) => variable.reducedCost).sort((a, b) => a - b);
  const maxCost = costs[keptCount] ?? Infinity;
  master.pool = inactive.concat(
    active.filter(({ variable }) => variable.reducedCost <= maxCost).slice(-keptCount),
    master.pool.filter(isUsed),
  );
  selectActiveVariables(master);
}

/** Solves the program for `node` over the patterns of the pool, starting from the latest basis. */
export function loadNode(master: MasterProblem, node: SearchNode): void {
  const { program, pool } = master;
  const { demands, limits, minBarCounts, maxBarCounts } = node;
  program.rightHandSide.set(demands);
  master.barCountVariables.forEach((variable, index) =>
    setBounds(variable, minBarCounts[index], maxBarCounts[index]),
  );
  for (let index = 0; index < pool.length; index++) {
    const { column, variable } = pool[index];
    let upper = 0;
    if (maxBarCounts[column.stockIndex] > 0) {
      if (isProper(column, demands)) {
        upper = limits.length === 0 ? Infinity : getRepeatLimit(column, limits);
      } else if (variable.isBasic && variable.upper > 0 && 1) {
        const properColumn = makeProper(column, demands);
        if (properColumn.counts.length > 0) addToPool(master, properColumn);
      }
    }
    if (upper !== variable.upper) setBounds(variable, 0, upper);
  }
  spendWork(program.meter, pool.length * (10 + 2 * limits.length));
  selectActiveVariables(master);
  runDualSimplex(program);
  runPrimalSimplex(program);
}

/** Adds patterns that are proper and unlimited at the loaded node, and solves the program again. */
export function addColumns(master: MasterProblem, columns: Column[]): void {
  const { program } = master;
  trimPool(master);
  const firstIndex = program.variables.length;
  for (const column of columns) program.variables.push(addToPool(master, column));
  computeReducedCosts(program, firstIndex);
  runPrimalSimplex(program);
}

/** Per stock item, the dual value that a pattern must exceed in order to improve the solution. */
export function getBreakEvenValues(master: MasterProblem): number[] {
  const { duals } = master.program;
  const { sizes, stockItems } = master.instance;
  return stockItems.map(
    (_, index) => getPatternCost(master, index) + Math.max(0, duals[sizes.length + index]),
  );
}

/** The patterns of the current solution. Their repeat counts may be fractional. */
export function getFractionalColumns(master: MasterProblem): Column[] {
  const { pool } = master;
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
