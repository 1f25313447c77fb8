import type { Remnant } from '@/services/model/inventory';
import type { CutRun, Plan, Program } from '@/services/model/plan';

import { getProgramsCost, setLowerBound, setUsableRemnants } from './proof';
import { solveDemands, type SolveProblem } from './solveDemands';
import { listOffcutOptions, listStockOptions, takeRemainingBars } from './stockOptions';
import { isStarted } from '../programs/bars';
import { mergePrograms } from '../programs/mergePrograms';

function isStartedProgram({ barGroups }: Program): boolean {
  return isStarted(barGroups[0]);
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
  const offcutOptions = listOffcutOptions(basePlan.programs, basePlan.saw);
  const options = [...offcutOptions, ...listStockOptions(basePlan, remnants)];
  const solved = await solveDemands(demands, options, basePlan, solve);

  const programs = mergePrograms([
    ...takeRemainingBars(offcutOptions),
    ...solved.programs.filter(isStartedProgram),
    ...solved.programs.filter((program) => !isStartedProgram(program)),
  ]);
  const assumesStartedBars = basePlan.programs.length > 0;
  const plan = setLowerBound(
    setUsableRemnants({ ...basePlan, programs, assumesStartedBars }, remnants),
    getProgramsCost(basePlan.programs) + solved.lowerBound,
  );
  return { plan, isComplete: solved.isComplete };
}
