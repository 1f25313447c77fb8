import type { SolverRunner } from '@/services/device/types';
import { solveProblem } from '@/services/solver/solveProblem';
import type { Solution, SolverProgress, SolverRequest } from '@/services/solver/types';

export interface DirectSolverRunner extends SolverRunner {
  requests: SolverRequest[];
  /** Each phase stops after this many calls of `shouldStop`. The request's timeouts are ignored. */
  maxIterationCount: number;
  /** Later runs report their progress, then stay open until they are stopped or released. */
  holdRuns: () => void;
  /** Resolves the open runs and stops holding new ones. */
  releaseRuns: () => void;
}

export function createDirectSolverRunner(): DirectSolverRunner {
  let isHoldingRuns = false;
  const releaseCallbacks: (() => void)[] = [];

  function solveRequest(
    request: SolverRequest,
    reportProgress: (progress: SolverProgress) => void,
  ): Solution {
    const iterationCounts = { cost: 0, goal: 0 };
    return solveProblem(request.problem, request.options, {
      shouldStop: (phase) => ++iterationCounts[phase] > runner.maxIterationCount,
      reportProgress,
    });
  }

  const runner: DirectSolverRunner = {
    requests: [],
    maxIterationCount: 5000,
    holdRuns() {
      isHoldingRuns = true;
    },
    releaseRuns() {
      isHoldingRuns = false;
      for (const releaseRun of releaseCallbacks.splice(0)) releaseRun();
    },
    startRun(request, onProgress = () => {}) {
      runner.requests.push(request);
      let releaseRun = () => {};
      const released = new Promise<void>((resolve) => {
        releaseRun = resolve;
      });
      if (isHoldingRuns) releaseCallbacks.push(releaseRun);
      else releaseRun();

      // Like a real runner, this one reports nothing before `startRun` has returned.
      const solution = Promise.resolve().then(async () => {
        const result = solveRequest(request, onProgress);
        await released;
        return result;
      });
      return { solution, stop: releaseRun };
    },
  };
  return runner;
}
