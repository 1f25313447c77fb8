import type { Plan, Program } from '@/services/model/plan';
import { scaleLength } from '@/utils/units';

import { getProgramsCost, setLowerBound } from '../calculation/proof';
import { type BarReference, isRemnantProgram, splitBar, splitByBarGroup } from '../programs/bars';
import { replacePrograms } from '../programs/mergePrograms';
import { setPendingCuts } from '../programs/pendingCuts';

function isStockUnlimited({ stockItems }: Plan, bars: Program): boolean {
  return (
    !isRemnantProgram(bars) &&
    stockItems.some(({ lengthMm, quantity }) => lengthMm === bars.stockLengthMm && !quantity)
  );
}

/** A started bar stays with its completed cuts, so that those pieces are never cut again. */
function removeBars(plan: Plan, programIndex: number, removed: Program, kept: Program[]): Plan {
  const completedParts = splitByBarGroup([removed]).map((bars) => setPendingCuts(bars, []));
  const programs = replacePrograms(plan.programs, { [programIndex]: [...kept, ...completedParts] });
  // A cheaper plan for the other cuts, plus the removed bars, would beat the earlier bound. That
  // argument fails for limited stock, which the cheaper plan might use itself.
  const provedBound = isStockUnlimited(plan, removed)
    ? scaleLength(plan.lowerBoundMm) - getProgramsCost([removed])
    : 0;
  return setLowerBound({ ...plan, programs, greedyBarCount: null, nearMiss: null }, provedBound);
}

/** Makes the pending cuts of every bar of a program available again. */
export function deleteProgram(plan: Plan, programIndex: number): Plan {
  return removeBars(plan, programIndex, plan.programs[programIndex], []);
}

/** Makes the pending cuts of one bar available again. */
export function deleteBar(plan: Plan, { programIndex, barIndex }: BarReference): Plan {
  const { bar, others } = splitBar(plan.programs[programIndex], barIndex);
  return removeBars(plan, programIndex, bar, [others]);
}
