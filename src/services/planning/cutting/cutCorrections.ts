// Corrections to completed cuts: one that was never made, and one that spoiled its piece.
import type { CutRun, Plan } from '@/services/model/plan';
import { getSawKey } from '@/services/model/stock';
import { dedupeBy } from '@/utils/collections';

import { setLowerBound } from '../calculation/proof';
import { countBars, getBarGroup, isStarted, splitBar } from '../programs/bars';
import { joinCutRuns, sliceCuts } from '../programs/cutRuns';
import { replacePrograms } from '../programs/mergePrograms';
import { getCutLayout, getProgramLayout } from '../programs/programLayout';

import { type CutReference, setBarProgress } from './cuttingProgress';

export interface CompletedCut {
  cutRun: CutRun;
  reference: CutReference;
}

/**
 * Returns a program's last completed cut, unless something builds on it: it was rejected, the saw
 * settings have changed since, or a plan counts on the offcut that its bar left.
 */
export function findUndoableCut(
  plan: Plan,
  programIndex: number,
  plannedRemnantIds: readonly string[],
): CutReference | null {
  const program = plan.programs[programIndex];
  const barIndex = countBars(program.barGroups.filter(isStarted)) - 1;
  if (barIndex < 0 || getSawKey(program.saw) !== getSawKey(plan.saw)) return null;

  const { completedCutCount, offcutDisposal } = getBarGroup(program, barIndex);
  const cutIndex = completedCutCount - 1;
  const isOffcutInUse =
    offcutDisposal?.type === 'KEEP' && plannedRemnantIds.includes(offcutDisposal.remnantId);
  if (isOffcutInUse || getCutLayout(program, cutIndex)?.rejection) return null;
  return { programIndex, barIndex, cutIndex };
}

/** Withdraws a proof that may have taken the bar as started, or its offcut as gone. */
function revertBarProgress(plan: Plan, reference: CutReference, completedCutCount: number): Plan {
  const { offcutDisposal } = getBarGroup(plan.programs[reference.programIndex], reference.barIndex);
  const freesStock = completedCutCount === 0 || offcutDisposal !== null;
  const revertedPlan = setBarProgress(plan, reference, completedCutCount);
  return plan.assumesStartedBars && freesStock
    ? setLowerBound({ ...revertedPlan, assumesStartedBars: false }, 0)
    : revertedPlan;
}

/** Marks the cut that `findUndoableCut` returned as not made. A kept offcut leaves the rack. */
export function undoCut(plan: Plan, reference: CutReference): Plan {
  return revertBarProgress(plan, reference, reference.cutIndex);
}

/** Like `undoCut`, except that it first takes back a choice to keep or scrap the bar's offcut. */
export function undoSawStep(plan: Plan, reference: CutReference): Plan {
  const program = plan.programs[reference.programIndex];
  const { offcutDisposal, completedCutCount } = getBarGroup(program, reference.barIndex);
  const hasDecision = offcutDisposal !== null && getProgramLayout(program).isOffcutReusable;
  return hasDecision
    ? revertBarProgress(plan, reference, completedCutCount)
    : undoCut(plan, reference);
}

/** Lists, for each piece, a program's latest completed cut whose rejection is `rejection`. */
export function listCompletedCuts(
  plan: Plan,
  programIndex: number,
  rejection: CutRun['rejection'] = null,
): CompletedCut[] {
  const program = plan.programs[programIndex];
  const completedCuts = getProgramLayout(program).cutRuns.flatMap((cutRun) => {
    const groups = program.barGroups.filter(
      (group) => group.completedCutCount >= cutRun.firstOrder,
    );
    if (cutRun.rejection !== rejection || groups.length === 0) return [];
    const barIndex = countBars(groups) - 1;
    const { completedCutCount } = getBarGroup(program, barIndex);
    const cutIndex = Math.min(completedCutCount, cutRun.lastOrder) - 1;
    return { cutRun, reference: { programIndex, barIndex, cutIndex } };
  });
  return dedupeBy(completedCuts, ({ cutRun }) => cutRun.pieceId);
}

function setRejection(plan: Plan, reference: CutReference, rejection: CutRun['rejection']): Plan {
  const { programIndex, barIndex, cutIndex } = reference;
  const { bar, others } = splitBar(plan.programs[programIndex], barIndex);
  const [cut] = sliceCuts(bar.cutRuns, cutIndex, cutIndex + 1);
  const cutRuns = joinCutRuns([
    ...sliceCuts(bar.cutRuns, 0, cutIndex),
    { ...cut, rejection },
    ...sliceCuts(bar.cutRuns, cutIndex + 1),
  ]);
  const programs = replacePrograms(plan.programs, {
    [programIndex]: [{ ...bar, cutRuns }, others],
  });
  return { ...plan, programs, greedyBarCount: null, nearMiss: null };
}

/** Marks a completed cut as spoiled. It stays on its bar as waste, and its piece is available. */
export function rejectCut(plan: Plan, reference: CutReference): Plan {
  return setRejection(plan, reference, 'SPOILED');
}

/** Makes a cut that was marked as spoiled count again. Its replacement is then a surplus. */
export function acceptCut(plan: Plan, reference: CutReference): Plan {
  return setRejection(plan, reference, null);
}
