import { createLocalizer } from '@/services/i18n/localizer';

import { buildProject, calculateProject } from '../../../../dev/testing/projects';

import { ALL_PROGRAMS, createCutFilter, searchPrograms } from './programSearch';

const ROWS = [
  [5480, 1, { mark: 'B1' }],
  [4215.5, 1, { mark: 'B12' }],
  [3810, 1, { mark: 'C1' }],
];

async function listMatches({ range = ALL_PROGRAMS, query = '', isImperial = false }) {
  const { plans } = await calculateProject(buildProject(ROWS), { algorithm: 'GREEDY' });
  const localizer = createLocalizer('en', isImperial ? 'FEET_AND_INCHES' : 'MILLIMETRES');
  const matches = searchPrograms(plans[0], range, createCutFilter(query, localizer));
  return matches.map(({ number }) => number);
}

test.each([
  [2, 3, [2, 3]],
  [2, null, [2, 3]],
  [null, 1, [1]],
  [4, 9, []],
])('the range from %s to %s holds programs %j', async (from, to, expected) => {
  expect(await listMatches({ range: { from, to } })).toEqual(expected);
});

test.each([
  ['part of a mark, in any case', 'b1', [1, 2]],
  ['the start of a length', '54', [1]],
  ['a length with a decimal comma', '4215,5', [2]],
  ['a length in another unit', '3.81 m', [3]],
  ['everything when it is blank', ' ', [1, 2, 3]],
])('a query matches %s', async (_, query, expected) => {
  expect(await listMatches({ query })).toEqual(expected);
});

test('a query matches a length that is displayed rounded', async () => {
  expect(await listMatches({ query: `17' 11 3/4"`, isImperial: true })).toEqual([1]);
});

test('a query searches only inside the range', async () => {
  expect(await listMatches({ query: 'B', range: { from: 2, to: null } })).toEqual([2]);
});
