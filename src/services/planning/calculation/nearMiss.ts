import { MAX_LENGTH_MM } from '@/services/model/limits';
import { type CutRun, isOptimizedAlgorithm, type Plan } from '@/services/model/plan';
import { sumBy } from '@/utils/collections';
import { roundLength, unscaleLength } from '@/utils/units';

import { getBarCapacity, getCutSize } from '../programs/barFit';
import { getRepeatCount } from '../programs/bars';
import { countCuts } from '../programs/cutRuns';
import { getFreeSize } from '../programs/pendingCuts';

import { createComparisonRun, type PlanSolver } from './planSolver';
import { getSingleStockLength } from './proof';
import { solveDemands } from './solveDemands';
import { listStockOptions } from './stockOptions';

/** Delivered bars are often up to this much longer than their nominal length. */
const MAX_EXTRA_LENGTH_MM = 25;

interface Saving {
  barCount: number;
  /** Whole millimetres by which every bar could be shorter. */
  unusedMm: number;
}

async function findSaving(
  plan: Plan,
  demands: readonly CutRun[],
  lengthMm: number,
  solver: PlanSolver,
): Promise<Saving | null> {
  const { saw, goal } = plan;
  const plannedBarCount = sumBy(plan.programs, getRepeatCount);
  const capacity = getBarCapacity(lengthMm, saw);
  const totalSize = sumBy(demands, (run) => run.count * Math.min(capacity, getCutSize(run, saw)));
  if (totalSize > (plannedBarCount - 1) * capacity) return null;

  const algorithm = isOptimizedAlgorithm(plan.algorithm) ? 'OPTIMIZED' : plan.algorithm;
  const emptyPlan = { ...plan, stockItems: [{ lengthMm, quantity: null }], programs: [] };
  const solve = createComparisonRun(solver, { algorithm, goal, seed: 1 });
  const { programs } = await solveDemands(
    demands,
    listStockOptions(emptyPlan, []),
    emptyPlan,
    solve,
  );
  const barCount = sumBy(programs, getRepeatCount);
  if (barCount >= plannedBarCount) return null;

  const sharedBars = programs.filter(({ cutRuns }) => countCuts(cutRuns) > 1);
  const unusedSize = Math.min(...sharedBars.map((program) => getFreeSize(program, saw)));
  return { barCount, unusedMm: Math.floor(unscaleLength(unusedSize)) };
}

/** Finds, by bisection, the shortest slightly longer bar on which `demands` take fewer bars. */
export async function findNearMiss(
  plan: Plan,
  demands: readonly CutRun[],
  solver: PlanSolver,
): Promise<Plan['nearMiss']> {
  const nominalMm = getSingleStockLength(plan);
  if (nominalMm === null) return null;

  let nearMiss: Plan['nearMiss'] = null;
  let minExtraMm = 1;
  let maxExtraMm = Math.min(MAX_EXTRA_LENGTH_MM, Math.floor(MAX_LENGTH_MM - nominalMm));
  // Trying the longest bar first settles most jobs in one run.
  let extraMm = maxExtraMm;
  while (minExtraMm <= maxExtraMm) {
    const saving = await findSaving(plan, demands, roundLength(nominalMm + extraMm), solver);
    if (saving) {
      const neededMm = extraMm - saving.unusedMm;
      // A saving that needs no extra length comes from the search, not from the bar.
      if (neededMm <= 0) return null;
      nearMiss = { stockLengthMm: roundLength(nominalMm + neededMm), barCount: saving.barCount };
      maxExtraMm = neededMm - 1;
    } else {
      minExtraMm = extraMm + 1;
    }
    extraMm = Math.floor((minExtraMm + maxExtraMm) / 2);
  }
  return nearMiss;
}
