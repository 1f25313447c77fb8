import type { Remnant } from '@/services/model/inventory';
import { isOptimizedAlgorithm, type Plan } from '@/services/model/plan';

import { getRepeatCount, isStartedProgram, splitByBarGroup } from '../programs/bars';
import { sortCutRuns } from '../programs/cutRuns';
import { listUnstartedBars } from '../programs/programStatus';

import { extendPlan } from './extendPlan';
import { createPlanRun, type PlanSolver } from './planSolver';
import { getProgramsCost } from './proof';

/** The user ends the search sooner with "Use this plan". */
const IMPROVEMENT_TIMEOUT_MS = 10 * 60_000;

export interface ImprovementRequest {
  remnants: readonly Remnant[];
  /** A new seed makes the search explore other plans than the last one did. */
  seed: number;
}

/** Searches longer for a cheaper plan of the same cuts. The programs change only if it finds one. */
export async function improvePlan(
  plan: Plan,
  { remnants, seed }: ImprovementRequest,
  solver: PlanSolver,
): Promise<Plan> {
  const startedBars = splitByBarGroup(plan.programs).filter(isStartedProgram);
  const unstartedBars = listUnstartedBars(plan.programs);
  const demands = sortCutRuns(
    unstartedBars.flatMap((bars) =>
      bars.cutRuns.map((cutRun) => ({ ...cutRun, count: cutRun.count * getRepeatCount(bars) })),
    ),
  );

  const algorithm = isOptimizedAlgorithm(plan.algorithm) ? plan.algorithm : 'OPTIMIZED_PLUS';
  const { plan: candidate, isComplete } = await extendPlan(
    { ...plan, algorithm, programs: startedBars, nearMiss: null },
    demands,
    remnants,
    createPlanRun(solver, { algorithm, goal: plan.goal, seed }, IMPROVEMENT_TIMEOUT_MS),
  );
  if (!isComplete) return plan;
  if (getProgramsCost(candidate.programs) < getProgramsCost(plan.programs)) return candidate;

  const { lowerBoundMm, assumesStartedBars, usableRemnantMm } = candidate;
  return lowerBoundMm > plan.lowerBoundMm
    ? { ...plan, lowerBoundMm, assumesStartedBars, usableRemnantMm }
    : plan;
}
