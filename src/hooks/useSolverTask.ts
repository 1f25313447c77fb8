import { useCallback, useEffect, useRef, useState } from 'react';

import type { SolverRun } from '@/services/device/types';
import type { PlanSolver } from '@/services/planning/calculation/planSolver';
import type { SolverProgress, SolverRequest } from '@/services/solver/types';

import { showToast } from './toast';
import { useLocalizer } from './useLocalizer';
import { useServices } from './useServices';

/** The limits for the runs that follow "Use this plan". */
const SHORT_RUN_LIMITS = { timeoutMs: 200, goalTimeoutMs: 0 };

export interface RunProgress extends SolverProgress {
  request: SolverRequest;
  /** The length that one unit of `cost` and `lowerBound` stands for. */
  costUnitMm: number;
  /** When the run began, and when its timeouts end it at the latest, as `Date.now` gives them. */
  startedAtMs: number;
  deadlineMs: number;
}

export interface SolverTask {
  /** Resolves to `null` when the task is cancelled, fails, or another one is still running. */
  runTask: <Result>(task: (solver: PlanSolver) => Promise<Result>) => Promise<Result | null>;
  cancelTask: () => void;
  /** Makes the task resolve soon, with the best plans found so far. */
  finishTask: () => void;
  isRunning: boolean;
  progress: RunProgress | null;
}

interface ActiveTask {
  status: 'running' | 'finishing' | 'cancelled';
  run: SolverRun | null;
}

/** Returns the progress listener of a run that starts now. */
function createProgressListener(
  request: SolverRequest,
  costUnitMm: number,
  onProgress: (progress: RunProgress) => void,
): (report: SolverProgress) => void {
  const startedAtMs = Date.now();
  let deadlineMs = startedAtMs + request.timeoutMs;
  return (report) => {
    if (report.phase === 'goal') {
      deadlineMs = Math.min(deadlineMs, Date.now() + request.goalTimeoutMs);
    }
    onProgress({ ...report, request, costUnitMm, startedAtMs, deadlineMs });
  };
}

/** Runs planning functions with the solver off this thread. Unmounting cancels the task. */
export function useSolverTask(): SolverTask {
  const { solverRunner } = useServices();
  const { t } = useLocalizer();
  const activeTaskRef = useRef<ActiveTask | null>(null);
  const [isRunning, setIsRunning] = useState(false);
  const [progress, setProgress] = useState<RunProgress | null>(null);

  const stopTask = useCallback((status: ActiveTask['status']) => {
    const activeTask = activeTaskRef.current;
    if (!activeTask) return;
    activeTask.status = status;
    activeTask.run?.stop();
  }, []);
  const releaseTask = useCallback(() => {
    activeTaskRef.current = null;
    setIsRunning(false);
  }, []);
  const cancelTask = useCallback(() => {
    stopTask('cancelled');
    releaseTask();
  }, [stopTask, releaseTask]);
  const finishTask = useCallback(() => stopTask('finishing'), [stopTask]);
  useEffect(() => cancelTask, [cancelTask]);

  const runTask = useCallback<SolverTask['runTask']>(
    async (task) => {
      if (activeTaskRef.current) return null;
      const activeTask: ActiveTask = { status: 'running', run: null };

      const solver: PlanSolver = (fullRequest, { purpose, costUnitMm }) => {
        if (activeTask.status === 'cancelled') throw new Error('The solver task is cancelled');
        const isFinishing = activeTask.status === 'finishing';
        const request = isFinishing ? { ...fullRequest, ...SHORT_RUN_LIMITS } : fullRequest;
        if (purpose === 'plan') setProgress(null);
        const listener = createProgressListener(request, costUnitMm, (runProgress) => {
          if (purpose === 'plan' && activeTask.status !== 'cancelled') setProgress(runProgress);
        });
        activeTask.run = solverRunner.startRun(request, listener);
        return activeTask.run.solution;
      };

      activeTaskRef.current = activeTask;
      setProgress(null);
      setIsRunning(true);
      try {
        const result = await task(solver);
        return activeTask.status === 'cancelled' ? null : result;
      } catch (error) {
        if (activeTask.status !== 'cancelled') {
          console.error(error);
          showToast({ message: t('common.calculationFailed'), tone: 'error' });
        }
        return null;
      } finally {
        if (activeTaskRef.current === activeTask) releaseTask();
      }
    },
    [solverRunner, t, releaseTask],
  );

  return { runTask, cancelTask, finishTask, isRunning, progress };
}
