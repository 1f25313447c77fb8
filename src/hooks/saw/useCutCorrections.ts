import { showToast } from '@/hooks/toast';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useProject, useProjectEditor } from '@/hooks/useProject';
import { useProjectInventory } from '@/hooks/useProjectInventory';
import { useSolverTask } from '@/hooks/useSolverTask';
import { useProjectStore } from '@/hooks/useStores';
import type { Plan } from '@/services/model/plan';
import { addToPlan } from '@/services/planning/addToPlan';
import {
  type CompletedCut,
  findUndoableCut,
  rejectCut,
  undoCut,
} from '@/services/planning/cutCorrections';
import { listPlannedRemnantIds } from '@/services/planning/inventory';
import { setPlanProgress, setPlans } from '@/services/planning/projectEdits';

interface CutCorrections {
  /** Returns the function that marks a program's last cut as not made, if that is possible. */
  getCutUndo: (programIndex: number) => (() => void) | null;
  /** Marks a cut as spoiled, and plans its piece again, in an offcut where one fits. */
  cutAgain: (cut: CompletedCut) => Promise<void>;
}

export function useCutCorrections(plan: Plan): CutCorrections {
  const { t, formatMark } = useLocalizer();
  const project = useProject();
  const { editProject } = useProjectEditor('cut');
  const { remnants } = useProjectInventory();
  const { runTask } = useSolverTask();
  const summaries = useProjectStore((state) => state.summaries);

  function getCutUndo(programIndex: number): (() => void) | null {
    const cut = findUndoableCut(plan, programIndex, listPlannedRemnantIds(summaries));
    return cut && (() => editProject((current) => setPlanProgress(current, undoCut(plan, cut))));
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
    editProject((current) => setPlans(current, [result.plan]));

    const mark = formatMark(cutRun.mark);
    const [placement] = result.placements;
    const message = placement
      ? t('saw.replanned', { mark, number: placement.programIndex + 1 })
      : t('saw.notReplanned', { mark });
    showToast({ message });
  }

  return { getCutUndo, cutAgain };
}
