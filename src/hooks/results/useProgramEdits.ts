import { useLocalizer } from '@/hooks/useLocalizer';
import { useProjectEditor } from '@/hooks/useProject';
import { useServices } from '@/hooks/useServices';
import type { CutRun, Plan } from '@/services/model/plan';
import { deleteBar, deleteProgram } from '@/services/planning/editing/deleteBars';
import { movePiece } from '@/services/planning/editing/movePiece';
import { getRepeatCount } from '@/services/planning/programs/bars';
import { setPlans } from '@/services/planning/project/projectEdits';

interface ProgramEdits {
  deleteAllBars: () => void;
  deleteLastBar: () => void;
  moveCut: (cutRun: CutRun, targetIndex: number) => void;
}

/** Returns the edits of one program. Each is stored at once and offers Undo. */
export function useProgramEdits(plan: Plan, programIndex: number): ProgramEdits {
  const { t, formatLength } = useLocalizer();
  const { editProject } = useProjectEditor();
  const { haptics } = useServices();
  const number = programIndex + 1;

  function storePlan(editedPlan: Plan, undoMessage: string): void {
    haptics.playFeedback('impact');
    editProject((project) => setPlans(project, [editedPlan]), undoMessage);
  }

  function deleteAllBars(): void {
    storePlan(deleteProgram(plan, programIndex), t('results.edit.programDeleted', { number }));
  }

  function deleteLastBar(): void {
    const bar = { programIndex, barIndex: getRepeatCount(plan.programs[programIndex]) - 1 };
    storePlan(deleteBar(plan, bar), t('results.edit.barDeleted', { number }));
  }

  function moveCut({ pieceId, mark, lengthMm }: CutRun, targetIndex: number): void {
    const message = t('results.edit.moved', { name: mark || formatLength(lengthMm) });
    storePlan(movePiece(plan, { programIndex, pieceId }, targetIndex), message);
  }

  return { deleteAllBars, deleteLastBar, moveCut };
}
