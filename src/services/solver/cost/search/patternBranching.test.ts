import { addToPool, createMasterProblem } from '../relaxation/masterProblem';
import { createRootNode } from '../searchNode';
import { createWorkMeter } from '../workMeter';

import { branchOnPattern } from './patternBranching';

const instance = {
  sizes: [4, 1],
  demands: [7, 5],
  stockItems: [{ capacity: 10, cost: 1, availableCount: null }],
};

/** Branches on a solution that cuts 4 + 4 from `barCount` bars. */
function branchAt(barCount) {
  const master = createMasterProblem(
    instance,
    createWorkMeter(() => false),
  );
  const column = { stockIndex: 0, itemIndices: [0], counts: [2], repeatCount: 1 };
  addToPool(master, column).value = barCount;
  return branchOnPattern(master, createRootNode(instance), () => 0);
}

test('the first child fixes the count rounded up', () => {
  expect(branchAt(2.5)[0]).toMatchObject({ fixedCost: 3, demands: [1, 5] });
});

test('the second child limits the pattern to the count rounded down', () => {
  expect(branchAt(2.5)[1]).toMatchObject({
    fixedCost: 0,
    limits: [{ counts: [2], repeatCount: 2 }],
  });
});

test('fixes no more bars than the demand allows', () => {
  expect(branchAt(3.5)[0].fixedCost).toBe(3);
});

test('fills the offcut of a single bar', () => {
  expect(branchAt(0.5)[0].fixedColumns).toMatchObject([{ itemIndices: [0, 1], counts: [2, 2] }]);
});
