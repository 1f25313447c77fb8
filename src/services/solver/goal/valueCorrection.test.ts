import { generateShopProblem } from '../../../../dev/testing/solverProblems';
import { countBars, getPlannedDemands } from '../columns';
import { createWorkMeter } from '../cost/workMeter';
import { packFirstFitDecreasing } from '../heuristics/firstFitDecreasing';
import { normalizeProblem } from '../instance';
import { createRandom } from '../random';

import { createObjective } from './objective';
import { searchByValueCorrection } from './valueCorrection';

it('cuts the items of a plan with fewer columns and no more bars', () => {
  const instance = normalizeProblem(generateShopProblem(1, 15)).byMark;
  const reference = packFirstFitDecreasing(instance);
  const search = {
    instance,
    objective: createObjective(instance, 'CHANGES'),
    random: createRandom(1),
    meter: createWorkMeter(() => false),
  };
  const columns = searchByValueCorrection(search, reference, 200_000);
  expect(getPlannedDemands(instance, columns)).toEqual(instance.demands);
  expect(countBars(columns)).toBeLessThanOrEqual(countBars(reference));
  expect(columns.length).toBeLessThan(reference.length);
});
