import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';

import { type PlanningTask, usePlanningTask } from '@/hooks/calculation/usePlanningTask';
import { useProject, useProjectEditor } from '@/hooks/useProject';
import { useProjectInventory } from '@/hooks/useProjectInventory';
import { useServices } from '@/hooks/useServices';
import { getMaterial, getMaterialKey } from '@/services/model/material';
import type { Plan } from '@/services/model/plan';
import type { PoolEntry } from '@/services/planning/editing/additionPool';
import {
  type AdditionMode,
  addToPlan,
  type Placement,
} from '@/services/planning/editing/addToPlan';
import { getRepeatCount, isRemnantProgram } from '@/services/planning/programs/bars';
import { findPlan } from '@/services/planning/project/materials';
import { setPlans } from '@/services/planning/project/projectEdits';
import { listStaleReasons } from '@/services/planning/staleness';
import { dedupeBy, sumBy } from '@/utils/collections';

/** What an addition did to the plan of one material. */
export interface AdditionResult {
  plan: Plan;
  placements: Placement[];
  newBarCount: number;
}

export interface Addition {
  task: PlanningTask;
  /** The plans to recalculate before they can take pieces. */
  stalePlans: Plan[];
  /** `null` until the pieces are added. */
  results: AdditionResult[] | null;
  addEntries: (mode: AdditionMode) => Promise<void>;
  undoAddition: () => void;
}

function countNewBars(plan: Plan | null): number {
  const newBarPrograms = plan?.programs.filter((program) => !isRemnantProgram(program));
  return sumBy(newBarPrograms ?? [], getRepeatCount);
}

/** Adds each of `entries` to the plan of its own material, as one change. */
export function useAddition(entries: readonly PoolEntry[]): Addition {
  const project = useProject();
  const inventory = useProjectInventory();
  const { editProject, undoChange } = useProjectEditor();
  const { haptics } = useServices();
  const task = usePlanningTask();
  const [results, setResults] = useState<AdditionResult[] | null>(null);

  // After an edit on another screen, `undoAddition` would take back that edit instead.
  useFocusEffect(useCallback(() => setResults(null), []));

  const pieces = entries.map(({ piece }) => piece);
  const materials = dedupeBy(pieces, getMaterialKey).map(getMaterial);
  const stalePlans = materials
    .flatMap((material) => findPlan(project, material) ?? [])
    .filter((plan) => listStaleReasons(project, plan, inventory).length > 0);

  async function addEntries(mode: AdditionMode): Promise<void> {
    const pieceIds = new Set(pieces.map(({ id }) => id));
    const { remnants } = inventory;
    const requests = materials.map((material) => ({ material, pieceIds, mode, remnants }));
    const additions = await task.runRequests(requests, async (request, solver) => {
      const { plan, placements } = await addToPlan(project, request, solver);
      const newBarCount = countNewBars(plan) - countNewBars(findPlan(project, plan));
      return { plan, placements, newBarCount };
    });
    if (!additions) return;

    const plans = additions.map(({ plan }) => plan);
    editProject((latest) => setPlans(latest, plans));
    haptics.playFeedback('success');
    setResults(additions);
  }

  function undoAddition(): void {
    undoChange();
    setResults(null);
  }

  return { task, stalePlans, results, addEntries, undoAddition };
}
