import { getTotalCost, getUnplannedSize } from '../../columns';
import { createIncumbent } from '../incumbent';
import { createRootNode, fixColumns } from '../searchNode';
import { createWorkMeter } from '../workMeter';

import { solveRelaxation } from './columnGeneration';
import { createMasterProblem } from './masterProblem';
import { roundSolution } from './residualRounding';

// Valuing 4 at a half and 3 at a quarter, no bar is worth more than 1 and the demand is worth 15.
// The sizes alone would need only 13 bars.
const instance = {
  sizes: [4, 3],
  demands: [28, 4],
  stockItems: [{ capacity: 10, cost: 1, availableCount: null }],
};

function solveRoot() {
  const master = createMasterProblem(
    instance,
    createWorkMeter(() => false),
  );
  const incumbent = createIncumbent(instance, [], () => {});
  const root = createRootNode(instance);
  solveRelaxation(master, root, incumbent, 1000);
  return { master, incumbent, root };
}

test('proves the bound of the linear relaxation', () => {
  expect(solveRoot().root.lowerBound).toBe(15);
});

test('raises the bound when a wasteful bar is fixed', () => {
  const { master, incumbent, root } = solveRoot();
  const column = { stockIndex: 0, itemIndices: [1], counts: [3], repeatCount: 1 };
  const node = fixColumns(instance, root, [column]);

  solveRelaxation(master, node, incumbent, 1000);

  expect(node.lowerBound).toBe(16);
});

test('raises the bound when a necessary pattern is limited', () => {
  const { master, incumbent, root } = solveRoot();
  const limits = [{ stockIndex: 0, itemIndices: [0, 1], counts: [1, 2], repeatCount: 1 }];
  const node = { ...root, limits };

  solveRelaxation(master, node, incumbent, 1000);

  expect(node.lowerBound).toBe(16);
});

test('its solution rounds to whole bars that meet the demand', () => {
  const { master, root } = solveRoot();

  const columns = roundSolution(master, root);

  expect(getUnplannedSize(instance, columns)).toBe(0);
  expect(getTotalCost(instance, columns)).toBe(15);
});
