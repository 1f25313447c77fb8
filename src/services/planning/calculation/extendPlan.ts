import type { Remnant } from '@/services/model/inventory';
import type { CutRun, Plan, Program } from '@/services/model/plan';

import { fillOffcuts } from '../editing/fillOffcuts';
import { isStartedProgram } from '../programs/bars';
import { mergePrograms } from '../programs/mergePrograms';

import { getProgramsCost, setLowerBound, setUsableRemnants } from './proof';
import { solveDemands, type SolveProblem } from './solveDemands';
import {
  hasWiderKerf,
  listOffcutOptions,
  listStockOptions,
  takeRemainingBars,
} from './stockOptions';

/**
 * Fills the bars that were started with a wider blade by best fit, because the solver cannot use
 * them. Returns `null` when none of them takes a cut.
 */
function fillWideKerfBars(
  plan: Plan,
  demands: readonly CutRun[],
): { programs: Program[]; demands: CutRun[] } | null {
  const wideKerfPrograms = plan.programs.filter((program) => hasWiderKerf(program, plan.saw));
  const otherPrograms = plan.programs.filter((program) => !hasWiderKerf(program, plan.saw));
  const { groups, remainingDemands } = fillOffcuts(
    { ...plan, programs: wideKerfPrograms },
    demands,
  );
  if (groups.every(({ addedRuns }) => addedRuns.length === 0)) return null;
  return {
    programs: [...groups.map(({ bars }) => bars), ...otherPrograms],
    demands: remainingDemands,
  };
}

/**
 * Plans `demands` at the least added cost: in the room left on the bars of `basePlan`, which are
 * all started, on remnants and on new bars.
 */
export async function extendPlan(
  basePlan: Plan,
  demands: readonly CutRun[],
  remnants: readonly Remnant[],
  solve: SolveProblem,
): Promise<{ plan: Plan; isComplete: boolean }> {
  const filled = fillWideKerfBars(basePlan, demands);
  const offcutOptions = listOffcutOptions(filled?.programs ?? basePlan.programs, basePlan.saw);
  const options = [...offcutOptions, ...listStockOptions(basePlan, remnants)];
  const solved = await solveDemands(filled?.demands ?? demands, options, basePlan, solve);

  const programs = mergePrograms([
    ...takeRemainingBars(offcutOptions),
    ...solved.programs.filter(isStartedProgram),
    ...solved.programs.filter((program) => !isStartedProgram(program)),
  ]);
  const assumesStartedBars = basePlan.programs.length > 0;
  const plan = setLowerBound(
    setUsableRemnants({ ...basePlan, programs, assumesStartedBars }, remnants),
    // The solver's bound takes the best-fit filling as given, which another plan need not.
    getProgramsCost(basePlan.programs) + (filled ? 0 : solved.lowerBound),
  );
  return { plan, isComplete: solved.isComplete };
}
