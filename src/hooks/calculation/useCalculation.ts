import { useLocalizer } from '@/hooks/useLocalizer';
import { useProject, useProjectEditor } from '@/hooks/useProject';
import { useProjectInventory } from '@/hooks/useProjectInventory';
import { useServices } from '@/hooks/useServices';
import type { Plan } from '@/services/model/plan';
import type { Project } from '@/services/model/project';
import { calculatePlan } from '@/services/planning/calculation/calculatePlan';
import { includeObsoletePlans, type PlanRequest } from '@/services/planning/calculation/workload';
import { findPlan } from '@/services/planning/project/materials';
import { setPlans } from '@/services/planning/project/projectEdits';

import { type PlanningTask, usePlanningTask } from './usePlanningTask';

type ProjectUpdate = (project: Project) => Project;

interface Calculation {
  task: PlanningTask;
  /**
   * Resolves to whether the plans were stored. `updateInputs` applies to the calculation, and is
   * stored only together with its plans.
   */
  calculatePlans: (requests: PlanRequest[], updateInputs?: ProjectUpdate) => Promise<boolean>;
}

const keepInputs: ProjectUpdate = (project) => project;

/** Returns a function that stores calculated plans as one change, with Undo if it replaces any. */
export function useStorePlans(): (plans: Plan[], updateInputs?: ProjectUpdate) => void {
  const project = useProject();
  const { editProject } = useProjectEditor();
  const { haptics } = useServices();
  const { t } = useLocalizer();

  return (plans, updateInputs = keepInputs) => {
    const count = plans.filter((plan) => findPlan(project, plan)).length;
    const undoMessage = count > 0 ? t('calculation.planReplaced', { count }) : undefined;
    editProject((latest) => setPlans(updateInputs(latest), plans), undoMessage);
    haptics.playFeedback('success');
  };
}

export function useCalculation(): Calculation {
  const project = useProject();
  const { remnants } = useProjectInventory();
  const task = usePlanningTask();
  const storePlans = useStorePlans();

  async function calculatePlans(
    requests: PlanRequest[],
    updateInputs = keepInputs,
  ): Promise<boolean> {
    const input = updateInputs(project);
    const plans = await task.runRequests(includeObsoletePlans(input, requests), (request, solver) =>
      calculatePlan(input, { ...request, remnants }, solver),
    );
    if (plans) storePlans(plans, updateInputs);
    return plans !== null;
  }

  return { task, calculatePlans };
}
