import { createWorkMeter } from '../cost/workMeter';

import { packMinimumSlack } from './minimumBinSlack';

function packFirstBar(sizes, demands, settings = {}) {
  const [{ itemIndices, counts }] = packMinimumSlack(
    { sizes, demands, stockItems: [{ capacity: 10, cost: 1, availableCount: null }] },
    { allowedSlack: 0, nodeLimit: 100, isLargestRequired: false, ...settings },
    createWorkMeter(() => false),
  );
  return itemIndices.flatMap((index, position) => new Array(counts[position]).fill(sizes[index]));
}

test('completes a bar with the least slack', () => {
  expect(packFirstBar([4, 3], [2, 4])).toEqual([4, 3, 3]);
});

test('accepts the first completion within the allowed slack', () => {
  expect(packFirstBar([4, 3], [2, 4], { allowedSlack: 2 })).toEqual([4, 4]);
});

test('omits the largest item when a bar without it is fuller', () => {
  expect(packFirstBar([8, 5], [1, 2])).toEqual([5, 5]);
});

test('keeps a required largest item although a bar without it is fuller', () => {
  expect(packFirstBar([8, 5], [1, 2], { isLargestRequired: true })).toEqual([8]);
});
