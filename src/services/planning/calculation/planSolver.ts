import type { Solution, SolverOptions, SolverRequest } from '@/services/solver/types';
import { unscaleLength } from '@/utils/units';

import type { SolveProblem } from './solveDemands';

export interface SolverRunContext {
  /** A `comparison` run is short and only informs a hint, so it has no progress worth showing. */
  purpose: 'plan' | 'comparison';
  /** The length that one unit of the solver's costs and bounds stands for. */
  costUnitMm: number;
}

/** Runs the solver wherever the caller chooses: on another thread in the app, directly in tests. */
export type PlanSolver = (request: SolverRequest, context: SolverRunContext) => Promise<Solution>;

const SEARCH_TIMEOUT_MS = 10_000;
const GOAL_TIMEOUT_MS = 5000;
const COMPARISON_TIMEOUT_MS = 200;

export function createPlanRun(
  solver: PlanSolver,
  options: SolverOptions,
  searchTimeoutMs = SEARCH_TIMEOUT_MS,
): SolveProblem {
  // The goal's time comes on top, so that Optimized Plus searches for bars as long as Optimized.
  const timeoutMs =
    searchTimeoutMs + (options.algorithm === 'OPTIMIZED_PLUS' ? GOAL_TIMEOUT_MS : 0);
  return (problem, costUnit) =>
    solver(
      { problem, options, timeoutMs, goalTimeoutMs: GOAL_TIMEOUT_MS },
      { purpose: 'plan', costUnitMm: unscaleLength(costUnit) },
    );
}

export function createComparisonRun(solver: PlanSolver, options: SolverOptions): SolveProblem {
  return (problem, costUnit) =>
    solver(
      { problem, options, timeoutMs: COMPARISON_TIMEOUT_MS, goalTimeoutMs: 0 },
      { purpose: 'comparison', costUnitMm: unscaleLength(costUnit) },
    );
}
