import { buildStartedProject, describePrograms } from '../../../../dev/testing/projects';

import { deleteProgram } from './deleteBars';

test('keeps the completed cuts of a deleted program', async () => {
  const { plans } = await buildStartedProject(1);
  expect(describePrograms(deleteProgram(plans[0], 0))).toEqual([
    '1 × [3500] + 2497',
    '1 × [2000 1000] + 2994',
  ]);
});
