import { type PlanningTask, usePlanningTask } from '@/hooks/calculation/usePlanningTask';
import { showToast } from '@/hooks/toast';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useProjectEditor } from '@/hooks/useProject';
import { useProjectInventory } from '@/hooks/useProjectInventory';
import type { Plan } from '@/services/model/plan';
import { improvePlan } from '@/services/planning/calculation/improvePlan';
import { getPlanProof } from '@/services/planning/calculation/proof';
import { replacePlans, setPlans } from '@/services/planning/project/projectEdits';

const MAX_SEED = 2 ** 31 - 1;

/** "Keep searching": a long search for a cheaper plan of the same cuts. */
export function useImprovement(plan: Plan): { task: PlanningTask; startSearch: () => void } {
  const { t } = useLocalizer();
  const { editProject } = useProjectEditor();
  const { remnants } = useProjectInventory();
  const task = usePlanningTask();

  function storeResult(result: Plan): void {
    if (result.programs !== plan.programs) {
      editProject((project) => setPlans(project, [result]), t('results.improvement.improved'));
      return;
    }
    // The bars are the same, so printed pages keep their revision.
    if (result.lowerBoundMm > plan.lowerBoundMm) {
      editProject((project) => replacePlans(project, [result]));
    }
    const outcome = getPlanProof(result).isOptimal ? 'proved' : 'unchanged';
    showToast({ message: t(`results.improvement.${outcome}`) });
  }

  async function startSearch(): Promise<void> {
    const seed = Math.ceil(Math.random() * MAX_SEED);
    const results = await task.runRequests(
      [{ material: plan, remnants, seed }],
      (request, solver) => improvePlan(plan, request, solver),
    );
    if (results) storeResult(results[0]);
  }

  return { task, startSearch };
}
