import {
  createSynchronizable,
  createWorkletRuntime,
  runOnRuntimeAsync,
  scheduleOnRN,
  type Synchronizable,
  type WorkletRuntime,
} from 'react-native-worklets';

import { runSolver } from '@/services/solver/runSolver';
import type { Solution, SolverProgress, SolverRequest } from '@/services/solver/types';

import type { SolverRunner } from './types';

function solveOnRuntime(
  request: SolverRequest,
  stopFlag: Synchronizable<boolean>,
  onProgress: (progress: SolverProgress) => void,
): Solution {
  'worklet';
  return runSolver(request, {
    isStopRequested: () => stopFlag.getBlocking(),
    reportProgress: (progress) => scheduleOnRN(onProgress, progress),
  });
}

/** Runs the solver on one worklet runtime. Runs execute in the order in which they were started. */
export function createWorkletSolverRunner(): SolverRunner {
  let runtime: WorkletRuntime | null = null;

  return {
    startRun(request, onProgress = () => {}) {
      runtime ??= createWorkletRuntime({ name: 'solver' });
      const stopFlag = createSynchronizable(false);
      // Serialisation caches each object by identity, and freezes it in development.
      const requestCopy = structuredClone(request);
      return {
        solution: runOnRuntimeAsync(runtime, solveOnRuntime, requestCopy, stopFlag, onProgress),
        stop: () => stopFlag.setBlocking(true),
      };
    },
  };
}
