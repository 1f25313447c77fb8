import { runSolver } from '@/services/solver/runSolver';
import type { Algorithm, Goal, Solution, SolverRequest } from '@/services/solver/types';

import { runHermesScript } from '../hermes/hermesVm';
import { serializeWorklet } from '../hermes/serializeWorklet';

import { createJobResult, createProblem, type Job, type JobResult } from './jobs';

export type Engine = 'node' | 'hermes';

export interface SolveSettings {
  algorithm: Algorithm;
  goal: Goal;
  engine: Engine;
  timeoutMs: number;
}

type SolutionHandler = (run: { solution: Solution; elapsedMs: number }) => void;

const SEED = 1;
const GOAL_TIMEOUT_MS = 5000;

function solveOnNode(requests: SolverRequest[], handleSolution: SolutionHandler): void {
  for (const request of requests) {
    const startMs = performance.now();
    const solution = runSolver(request, { isStopRequested: () => false, reportProgress: () => {} });
    handleSolution({ solution, elapsedMs: performance.now() - startMs });
  }
}

async function solveOnHermes(
  requests: SolverRequest[],
  handleSolution: SolutionHandler,
): Promise<void> {
  const modulePath = require.resolve('@/services/solver/runSolver');
  const script = `var runSolver = ${await serializeWorklet(modulePath, 'runSolver')};
    JSON.parse(${JSON.stringify(JSON.stringify(requests))}).forEach((request) => {
      var startMs = Date.now();
      var solution = runSolver(request, { isStopRequested: () => false, reportProgress: () => {} });
      print(JSON.stringify({ solution, elapsedMs: Date.now() - startMs }));
    });`;
  await runHermesScript(script, (line) => handleSolution(JSON.parse(line)));
}

/** Solves the jobs in order. `handleResult` receives each result as soon as it is known. */
export async function solveJobs(
  jobs: Job[],
  { algorithm, goal, engine, timeoutMs }: SolveSettings,
  handleResult?: (result: JobResult) => void,
): Promise<JobResult[]> {
  const requests = jobs.map((job) => ({
    problem: createProblem(job),
    options: { algorithm, goal, seed: SEED },
    timeoutMs,
    goalTimeoutMs: GOAL_TIMEOUT_MS,
  }));
  const results: JobResult[] = [];
  const solveRequests = engine === 'hermes' ? solveOnHermes : solveOnNode;
  await solveRequests(requests, ({ solution, elapsedMs }) => {
    const result = createJobResult(jobs[results.length], solution, elapsedMs);
    results.push(result);
    handleResult?.(result);
  });
  return results;
}
