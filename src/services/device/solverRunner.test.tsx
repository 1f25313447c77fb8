// A .tsx test, because only the native projects compile with the worklets Babel plugin.

import { createWorkletRuntime, runOnRuntimeAsync, scheduleOnRN } from 'react-native-worklets';

import { createWorkletSolverRunner } from './solverRunner';

jest.mock('@/services/solver/runSolver', () => ({
  runSolver(request, host) {
    host.reportProgress({ barCount: 4 });
    return { request, wasStopped: host.isStopRequested() };
  },
}));

jest.mock('react-native-worklets', () => ({
  createWorkletRuntime: jest.fn(() => ({})),
  createSynchronizable: (value) => ({
    getBlocking: () => value,
    setBlocking: (newValue) => (value = newValue),
  }),
  // Like the phone, evaluates the serialised code with nothing but the captured closure.
  runOnRuntimeAsync: jest.fn(async (_runtime, worklet, ...args) => {
    await Promise.resolve();
    const { runInNewContext } = jest.requireActual('node:vm');
    return runInNewContext(`(${worklet.__initData.code})`).apply(worklet, args);
  }),
  scheduleOnRN: jest.fn(),
}));

const REQUEST = {
  problem: { items: [], stockItems: [{ capacity: 6000, cost: 1, availableCount: null }] },
  options: { algorithm: 'OPTIMIZED', goal: 'WASTE', seed: 1 },
  timeoutMs: 1000,
  goalTimeoutMs: 100,
};

beforeEach(() => jest.clearAllMocks());

test('resolves to the result of the solver', async () => {
  const run = createWorkletSolverRunner().startRun(REQUEST);

  expect(await run.solution).toEqual({ request: REQUEST, wasStopped: false });
});

test('schedules progress on the JavaScript thread', async () => {
  const onProgress = jest.fn();

  await createWorkletSolverRunner().startRun(REQUEST, onProgress).solution;

  expect(scheduleOnRN).toHaveBeenCalledWith(onProgress, { barCount: 4 });
});

test('stops only the run that was asked to stop', async () => {
  const runner = createWorkletSolverRunner();
  const firstRun = runner.startRun(REQUEST);
  const secondRun = runner.startRun(REQUEST);

  firstRun.stop();

  expect(await firstRun.solution).toMatchObject({ wasStopped: true });
  expect(await secondRun.solution).toMatchObject({ wasStopped: false });
});

test('creates one runtime, at the first run', async () => {
  const runner = createWorkletSolverRunner();
  expect(createWorkletRuntime).not.toHaveBeenCalled();

  await runner.startRun(REQUEST).solution;
  await runner.startRun(REQUEST).solution;

  expect(createWorkletRuntime).toHaveBeenCalledTimes(1);
});

test('sends a deep copy of the request', async () => {
  await createWorkletSolverRunner().startRun(REQUEST).solution;

  const [, , sentRequest] = runOnRuntimeAsync.mock.lastCall;
  expect(sentRequest.problem).not.toBe(REQUEST.problem);
});
