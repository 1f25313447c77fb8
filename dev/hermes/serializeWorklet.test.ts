import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import fc from 'fast-check';

import {
  generateShopProblem,
  mixedStockArbitrary,
  singleStockArbitrary,
} from '../testing/solverProblems';
import { ALL_VARIANTS, solveWithLimits } from '../testing/solverRuns';

import { isHermesAvailable, runHermesScript } from './hermesVm';
import { serializeWorklet } from './serializeWorklet';

const describeOnHermes = isHermesAvailable() ? describe : describe.skip;

describeOnHermes('the solver on Hermes (skipped on Linux other than x86-64: no VM)', () => {
  const limits = { cost: 150, goal: 40 };
  const problems = [
    generateShopProblem(1, 5),
    generateShopProblem(2, 20, 200),
    generateShopProblem(3, 60),
    ...fc.sample(singleStockArbitrary, { seed: 1, numRuns: 3 }),
    ...fc.sample(mixedStockArbitrary, { seed: 1, numRuns: 8 }),
  ];
  let solverSource;

  beforeAll(async () => {
    solverSource = await serializeWorklet(
      require.resolve('@/services/solver/solveProblem'),
      'solveProblem',
    );
  });

  it('has no `let` declaration, which Hermes would not scope to its block', () => {
    expect(solverSource).not.toMatch(/\blet\b/);
  });

  it.each(ALL_VARIANTS)(
    'gives the solutions of a direct call for %s, %s',
    async (algorithm, goal) => {
      const script = `var solveProblem = ${solverSource};
      var limits = ${JSON.stringify(limits)};
      ${JSON.stringify(problems)}.forEach((problem) => {
        var counts = { cost: 0, goal: 0 };
        var shouldStop = (phase) => ++counts[phase] > limits[phase];
        var options = ${JSON.stringify({ algorithm, goal, seed: 1 })};
        print(JSON.stringify(solveProblem(problem, options, { shouldStop, reportProgress() {} })));
      });`;
      const solutions = [];
      await runHermesScript(script, (line) => solutions.push(JSON.parse(line)));
      expect(solutions).toEqual(
        problems.map((problem) => solveWithLimits(problem, algorithm, goal, limits)),
      );
    },
  );
});

describe('serializeWorklet', () => {
  let moduleDirectory;

  beforeEach(() => {
    moduleDirectory = mkdtempSync(path.join(tmpdir(), 'kerfbar-test-'));
  });
  afterEach(() => rmSync(moduleDirectory, { recursive: true }));

  function serializeSource(source) {
    const modulePath = path.join(moduleDirectory, 'module.ts');
    writeFileSync(modulePath, source);
    return serializeWorklet(modulePath, 'run');
  }

  it('rejects a captured function that is no worklet', async () => {
    const source = `function getOne() { return 1; }
      export function run() { 'worklet'; return getOne(); }`;
    await expect(serializeSource(source)).rejects.toThrow("run > getOne lacks the 'worklet'");
  });

  it('rejects a function that is used above its declaration', async () => {
    const source = `'worklet';
      export function run() { return getOne(); }
      function getOne() { return 1; }`;
    await expect(serializeSource(source)).rejects.toThrow('run > getOne is captured before');
  });
});
