'worklet';

// Adds the clock to `solveProblem`: timeouts, stop requests and throttled progress.

import { solveProblem } from './solveProblem';
import type { Solution, SolverPhase, SolverProgress, SolverRequest } from './types';

export interface SolverHost {
  isStopRequested: () => boolean;
  reportProgress: (progress: SolverProgress) => void;
}

interface ProgressThrottle {
  /** Sends `progress` at once if it is due or starts a phase, and otherwise holds it. */
  submit: (progress: SolverProgress, nowMs: number) => void;
  flushIfDue: (nowMs: number) => void;
  flush: (nowMs: number) => void;
}

const PROGRESS_INTERVAL_MS = 100;
const STOP_POLL_INTERVAL_MS = 20;
/** The goal phase counts as converged after this share of `goalTimeoutMs` without improvement. */
const STAGNATION_RATIO = 0.3;
/** The share of `timeoutMs` that the cost phase leaves to the goal phase. */
const GOAL_RESERVE_RATIO = 0.01;
const PLUS_GOAL_RESERVE_RATIO = 1 / 3;

function createProgressThrottle(host: SolverHost): ProgressThrottle {
  let pendingProgress: SolverProgress | null = null;
  let reportedPhase: SolverPhase | null = null;
  let nextReportMs = 0;

  const flush = (nowMs: number): void => {
    if (pendingProgress === null) return;
    const progress = pendingProgress;
    pendingProgress = null;
    reportedPhase = progress.phase;
    nextReportMs = nowMs + PROGRESS_INTERVAL_MS;
    host.reportProgress(progress);
  };
  const flushIfDue = (nowMs: number): void => {
    if (nowMs >= nextReportMs) flush(nowMs);
  };
  const submit = (progress: SolverProgress, nowMs: number): void => {
    pendingProgress = progress;
    if (progress.phase === reportedPhase) flushIfDue(nowMs);
    else flush(nowMs);
  };
  return { submit, flushIfDue, flush };
}

/** A cost search that ends without a proof must still leave time for the goal. */
function getCostTimeoutMs({ options, timeoutMs, goalTimeoutMs }: SolverRequest): number {
  const isPlus = options.algorithm === 'OPTIMIZED_PLUS';
  const ratio = isPlus ? PLUS_GOAL_RESERVE_RATIO : GOAL_RESERVE_RATIO;
  return timeoutMs - Math.min(goalTimeoutMs, ratio * timeoutMs);
}

/** Solves `request`. A timeout or a stop request ends the run with the best solution so far. */
export function runSolver(request: SolverRequest, host: SolverHost): Solution {
  const { problem, options, timeoutMs, goalTimeoutMs } = request;
  const throttle = createProgressThrottle(host);
  const startMs = Date.now();
  let endMs = startMs + timeoutMs;
  const deadlinesMs = { cost: startMs + getCostTimeoutMs(request), goal: endMs };
  let nextStopPollMs = 0;
  let isStopRequested = false;

  const shouldStop = (phase: SolverPhase): boolean => {
    const nowMs = Date.now();
    if (nowMs >= nextStopPollMs && !isStopRequested) {
      nextStopPollMs = nowMs + STOP_POLL_INTERVAL_MS;
      throttle.flushIfDue(nowMs);
      isStopRequested = host.isStopRequested();
    }
    return isStopRequested || nowMs >= deadlinesMs[phase];
  };

  // The goal phase reports its start and each improvement.
  const reportProgress = (progress: SolverProgress): void => {
    const nowMs = Date.now();
    throttle.submit(progress, nowMs);
    if (progress.phase !== 'goal') return;
    endMs = Math.min(endMs, nowMs + goalTimeoutMs);
    deadlinesMs.goal = Math.min(endMs, nowMs + STAGNATION_RATIO * goalTimeoutMs);
  };

  const solution = solveProblem(problem, options, { shouldStop, reportProgress });
  throttle.flush(Date.now());
  return solution;
}
