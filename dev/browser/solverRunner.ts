import type { SolverRunner } from '@/services/device/types';
import type { Solution } from '@/services/solver/types';

import type { RunMessage, RunReply } from './solverMessages';

/** Runs the solver in one Web Worker. Runs execute in the order in which they were started. */
export function createWorkerSolverRunner(): SolverRunner {
  const worker = new Worker(new URL('./solverWorker', window.location.href));

  return {
    startRun(request, onProgress) {
      const stopTokenUrl = URL.createObjectURL(new Blob());
      const { port1: pagePort, port2: workerPort } = new MessageChannel();
      const revokeStopToken = (): void => URL.revokeObjectURL(stopTokenUrl);

      const solution = new Promise<Solution>((resolve, reject) => {
        pagePort.onmessage = ({ data: reply }: MessageEvent<RunReply>) => {
          if (reply.type === 'progress') onProgress?.(reply.progress);
          else if (reply.type === 'solution') resolve(reply.solution);
          else reject(reply.error);
        };
      }).finally(() => {
        pagePort.close();
        revokeStopToken();
      });

      worker.postMessage({ request, stopTokenUrl } satisfies RunMessage, [workerPort]);
      return { solution, stop: revokeStopToken };
    },
  };
}
