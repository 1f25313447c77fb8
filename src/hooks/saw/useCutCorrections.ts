import { useLocalizer } from '@/hooks/useLocalizer';
import { useProject, useProjectEditor } from '@/hooks/useProject';
import { useProjectInventory } from '@/hooks/useProjectInventory';
import { useProjectStore } from '@/hooks/useProjectStore';
import { useSolverTask } from '@/hooks/useSolverTask';
import type { Plan } from '@/services/model/plan';
import {
  acceptCut,
  type CompletedCut,
  findUndoableCut,
  rejectCut,
} from '@/services/planning/cutting/cutCorrections';
import type { CutReference } from '@/services/planning/cutting/cuttingProgress';
import { addToPlan } from '@/services/planning/editing/addToPlan';
import { listPlannedRemnantIds } from '@/services/planning/inventory';
import { setPlans } from '@/services/planning/project/projectEdits';

interface CutCorrections {
  /** Returns a program's last cut, if it can be marked as not made. */
  findLastCut: (programIndex: number) => CutReference | null;
  /** Marks a cut as spoiled, and plans its piece again, in an offcut where one fits. */
  cutAgain: (cut: CompletedCut) => Promise<void>;
  restoreCut: (cut: CompletedCut) => void;
}

export function useCutCorrections(plan: Plan): CutCorrections {
  const { t, formatMark } = useLocalizer();
  const project = useProject();
  const { editProject } = useProjectEditor('cut');
  const { remnants } = useProjectInventory();
  const { runTask } = useSolverTask();
  const { summaries } = useProjectStore();

  function findLastCut(programIndex: number): CutReference | null {
    return findUndoableCut(plan, programIndex, listPlannedRemnantIds(summaries));
  }

  function restoreCut({ reference }: CompletedCut): void {
    editProject((current) => setPlans(current, [acceptCut(plan, reference)]));
  }

  async function cutAgain({ cutRun, reference }: CompletedCut): Promise<void> {
    const result = await runTask((solver) =>
      addToPlan(
        setPlans(project, [rejectCut(plan, reference)]),
        { material: plan, pieceIds: new Set([cutRun.pieceId]), mode: 'FILL_OFFCUTS', remnants },
        solver,
      ),
    );
    if (!result) return;

    const mark = formatMark(cutRun.mark);
    const [placement] = result.placements;
    const message = placement
      ? t('saw.replanned', { mark, number: placement.programIndex + 1 })
      : t('saw.notReplanned', { mark });
    editProject((current) => setPlans(current, [result.plan]), message);
  }

  return { findLastCut, cutAgain, restoreCut };
}
