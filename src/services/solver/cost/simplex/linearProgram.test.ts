import { createWorkMeter } from '../workMeter';

import { runDualSimplex } from './dualSimplex';
import { createLinearProgram, createVariable, getObjective, setBounds } from './linearProgram';
import { runPrimalSimplex } from './primalSimplex';

function solveProgram(program) {
  runDualSimplex(program);
  runPrimalSimplex(program, Infinity);
}

/** Minimise x + y + 10 s + 10 t, subject to 3 x + y + s = 9 and x + 2 y + t = 8. */
function createExample() {
  const unitVariables = [0, 1].map((row) => createVariable([row], [1], 10));
  const program = createLinearProgram(
    unitVariables,
    createWorkMeter(() => false),
  );
  const x = createVariable([0, 1], [3, 1], 1);
  const y = createVariable([0, 1], [1, 2], 1);
  program.variables.push(x, y);
  program.rightHandSide.set([9, 8]);
  return { program, x, y };
}

test('finds the optimal values', () => {
  const { program, x, y } = createExample();

  solveProgram(program);

  expect([x.value, y.value]).toEqual([expect.closeTo(2, 9), expect.closeTo(3, 9)]);
});

test('finds the optimal duals', () => {
  const { program } = createExample();

  solveProgram(program);

  expect([...program.duals]).toEqual([expect.closeTo(0.2, 9), expect.closeTo(0.4, 9)]);
});

test('the dual simplex restores the optimum after a bound cuts it off', () => {
  const { program, x } = createExample();
  solveProgram(program);

  setBounds(x, 0, 1);
  runDualSimplex(program);

  // x = 1, y = 3.5 and s = 2.5.
  expect(getObjective(program)).toBeCloseTo(29.5, 9);
});

test('the primal simplex stops a variable at its upper bound', () => {
  const { program, x } = createExample();
  setBounds(x, 0, 1);

  solveProgram(program);

  expect(getObjective(program)).toBeCloseTo(29.5, 9);
});

test('the primal simplex reports that the iteration limit interrupted it', () => {
  const { program } = createExample();
  runDualSimplex(program);

  expect(runPrimalSimplex(program, 1)).toBe(false);
});
