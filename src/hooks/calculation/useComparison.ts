import { useEffect, useMemo, useState } from 'react';

import { useProject } from '@/hooks/useProject';
import { useProjectInventory } from '@/hooks/useProjectInventory';
import { useSolverTask } from '@/hooks/useSolverTask';
import type { Material } from '@/services/model/material';
import { ALGORITHMS, type Plan } from '@/services/model/plan';
import { calculatePlan } from '@/services/planning/calculation/calculatePlan';
import type { Algorithm, Goal } from '@/services/solver/types';

/** The fastest first, so that most rows fill at once. */
const RUN_ORDER = [...ALGORITHMS].reverse();

interface Comparison {
  /** The plans calculated so far. None of them is stored. */
  plans: Plan[];
  runningAlgorithm: Algorithm | undefined;
}

/** Calculates `material` with every algorithm, and starts again when an argument changes. */
export function useComparison({ profile, grade }: Material, goal: Goal): Comparison {
  // Read once, so that storing the adopted plan does not start another comparison.
  const [project] = useState(useProject());
  const [remnants] = useState(useProjectInventory().remnants);
  const { runTask, cancelTask, isRunning } = useSolverTask();
  const request = useMemo(
    () => ({ material: { profile, grade }, goal, remnants }),
    [profile, grade, goal, remnants],
  );
  const [result, setResult] = useState({ request, plans: [] as Plan[] });

  useEffect(() => {
    let isCurrent = true;
    void runTask(async (solver) => {
      const plans: Plan[] = [];
      for (const algorithm of RUN_ORDER) {
        plans.push(await calculatePlan(project, { ...request, algorithm }, solver));
        if (isCurrent) setResult({ request, plans: [...plans] });
      }
    });
    return () => {
      isCurrent = false;
      cancelTask();
    };
  }, [project, request, runTask, cancelTask]);

  const plans = result.request === request ? result.plans : [];
  return { plans, runningAlgorithm: isRunning ? RUN_ORDER[plans.length] : undefined };
}
