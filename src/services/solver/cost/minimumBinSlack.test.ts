import { packMinimumSlack } from './minimumBinSlack';
import { createWorkMeter } from './workMeter';

function packFirstBar(sizes, demands, allowedSlack) {
  const instance = {
    sizes,
    demands,
    stockItems: [{ capacity: 10, cost: 1, availableCount: null }],
  };
  const meter = createWorkMeter(() => false);
  const [{ itemIndices, counts }] = packMinimumSlack(
    instance,
    { allowedSlack, nodeLimit: 100 },
    meter,
  );
  return itemIndices.flatMap((index, position) => new Array(counts[position]).fill(sizes[index]));
}

test('completes a bar with the least slack', () => {
  expect(packFirstBar([4, 3], [2, 4], 0)).toEqual([4, 3, 3]);
});

test('accepts the first completion within the allowed slack', () => {
  expect(packFirstBar([4, 3], [2, 4], 2)).toEqual([4, 4]);
});

test('keeps the largest item although a bar without it is fuller', () => {
  expect(packFirstBar([8, 5], [1, 2], 0)).toEqual([8]);
});
