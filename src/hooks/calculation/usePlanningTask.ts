import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';

import { hideToast } from '@/hooks/toast';
import { type SolverTask, useSolverTask } from '@/hooks/useSolverTask';
import type { Material } from '@/services/model/material';
import type { PlanSolver } from '@/services/planning/calculation/planSolver';

/** The material that the solver works on, among those of the task. */
export interface TaskPosition {
  material: Material;
  index: number;
  count: number;
}

export interface PlanningTask extends Omit<SolverTask, 'runTask'> {
  position: TaskPosition | null;
  /** Runs `handleRequest` on each request in turn. Resolves to `null` as `runTask` does. */
  runRequests: <Request extends { material: Material }, Result>(
    requests: readonly Request[],
    handleRequest: (request: Request, solver: PlanSolver) => Promise<Result>,
  ) => Promise<Result[] | null>;
}

/** A solver task over one or more materials, as `ProgressSheet` shows it. */
export function usePlanningTask(): PlanningTask {
  const { runTask, ...solverTask } = useSolverTask();
  const [position, setPosition] = useState<TaskPosition | null>(null);

  // Another screen could change the plans that the task is about to replace.
  const { cancelTask } = solverTask;
  useFocusEffect(useCallback(() => cancelTask, [cancelTask]));

  const runRequests: PlanningTask['runRequests'] = (requests, handleRequest) =>
    runTask(async (solver) => {
      // The Undo button of a toast would change the project that the task has read.
      hideToast();
      const results = [];
      for (const [index, request] of requests.entries()) {
        setPosition({ material: request.material, index, count: requests.length });
        results.push(await handleRequest(request, solver));
      }
      return results;
    });

  return { ...solverTask, position, runRequests };
}
