import { findSection } from '@/services/sections/findSection';

import { buildBeam } from '../../../../dev/testing/drawings';

import { findSpans } from './intervals';
import { resolveSection } from './resolveSection';
import { getSectionOutline } from './sectionOutline';

const getOutline = (profile) => getSectionOutline(resolveSection(buildBeam({ profile })));

function getArea({ points, radius }) {
  if (!points) return Math.PI * radius ** 2;
  const terms = points.map(
    ({ x, y }, index) => points.at(index - 1).x * y - x * points.at(index - 1).y,
  );
  return Math.abs(terms.reduce((sum, term) => sum + term)) / 2;
}

test.each(['IPE200', 'HEB300', 'RHS100X50X5', 'CHS88.9X5', 'FL100X10', 'RD20', 'SQ20'])(
  'the drawn area of %s agrees with its weight',
  (profile) => {
    const [outerArea, hollowArea = 0] = getOutline(profile).map(getArea);
    expect(
      ((outerArea - hollowArea) * 0.00785) / findSection(profile).weightPerMetreKg,
    ).toBeCloseTo(1, 2);
  },
);

test.each([
  ['UPN200', 100, { min: 0, max: 8.5 }],
  ['L80X60X8', 4, { min: 0, max: 60 }],
  ['L80X60X8', 70, { min: 0, max: 8 }],
  ['T60', 30, { min: 0, max: 60 }],
  ['T60', 5, { min: 0, max: 7 }],
])('%s at the height %d covers %j', (profile, y, expected) => {
  expect(findSpans(getOutline(profile), y)).toEqual([expected]);
});

test('an imported section wins over the designation', () => {
  const section = { ...findSection('IPE200').section, heightMm: 197 };
  expect(resolveSection(buildBeam({ section })).heightMm).toBe(197);
});

test('an unknown section is a plain rectangle', () => {
  expect(findSpans(getOutline('ZED'), 100)).toEqual([{ min: 0, max: 100 }]);
});
