import { createMasterProblem, loadNode } from '../relaxation/masterProblem';
import { createRootNode } from '../searchNode';
import { createWorkMeter } from '../workMeter';

import { branchOnBarCount, isolateAssortment } from './barCountBranching';

const instance = {
  sizes: [5],
  demands: [7],
  stockItems: [
    { capacity: 15, cost: 15, availableCount: null },
    { capacity: 10, cost: 11, availableCount: 2 },
  ],
};
const root = createRootNode(instance);

function createMasterWithCounts(barCounts) {
  const master = createMasterProblem(
    instance,
    createWorkMeter(() => false),
  );
  loadNode(master, root);
  barCounts.forEach((count, index) => (master.barCounts[index].value = count));
  return master;
}

function formatRanges({ minBarCounts, maxBarCounts }) {
  return minBarCounts.map((count, index) => `${count}..${maxBarCounts[index]}`).join(' ');
}

test('branches on the costliest fractional count, the nearer integer first', () => {
  const children = branchOnBarCount(createMasterWithCounts([1.8, 0.8]), root);

  expect(children.map(formatRanges)).toEqual(['2..Infinity 0..2', '0..1 0..2']);
});

test('does not branch on whole counts', () => {
  expect(branchOnBarCount(createMasterWithCounts([1, 2]), root)).toEqual([]);
});

test('bounds an assortment by the cost of its bars', () => {
  const { assortment } = isolateAssortment(createMasterWithCounts([1, 2]), root);

  expect(assortment).toMatchObject({ maxBarCounts: [1, 2], lowerBound: 37 });
});

test('covers every count outside an assortment once', () => {
  const { others } = isolateAssortment(createMasterWithCounts([1, 2]), root);

  expect(others.map(formatRanges)).toEqual(['0..0 0..2', '2..Infinity 0..2', '1..1 0..1']);
});
