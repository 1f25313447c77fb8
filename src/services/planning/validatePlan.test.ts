import { buildPlannedProject } from '../../../dev/testing/projects';

import { validatePlan } from './validatePlan';

test.each([
  ['an overfull bar', (program) => (program.cutRuns[0].count = 3), 'cuts need 6006 mm'],
  ['a missing clamp allowance', (program) => (program.saw.clampMm = 1998), 'cuts need 6001 mm'],
  ['a surplus piece', (program) => (program.barGroups[0].barCount = 3), '6 cuts of pieceId'],
  ['a wrong length', (program) => (program.cutRuns[0].lengthMm = 1999), 'match no piece'],
  [
    'an unlisted stock length',
    (program) => (program.stockLengthMm = 7000),
    'exceed the quantity 0',
  ],
  ['a fractional bar count', (program) => (program.barGroups[0].barCount = 1.5), 'barCount 1.5'],
  ['two bars on one remnant', (program) => (program.barGroups[0].remnantId = 'a'), 'one remnant'],
  [
    'progress past the last cut',
    (program) => (program.barGroups[0].completedCutCount = 3),
    'completedCutCount 3',
  ],
  [
    'a rejected cut that was never made',
    (program) => (program.cutRuns[0].rejection = 'SPOILED'),
    'is rejected',
  ],
])('rejects %s', async (_, corruptProgram, expectedMessage) => {
  const { plans, pieces } = structuredClone(await buildPlannedProject([[2000, 4]]));
  corruptProgram(plans[0].programs[0]);
  expect(() => validatePlan(plans[0], pieces)).toThrow(expectedMessage);
});
