import fc from 'fast-check';

import { normalizeDesignation } from '@/services/model/material';
import { sectionSchema } from '@/services/model/section';

import { findSection } from './findSection';
import { SECTION_TABLE } from './sectionTable';

const findTyped = (text) => findSection(normalizeDesignation(text));

test('IPE200 has its nominal size and catalogue weight', () => {
  expect(findSection('IPE200')).toEqual({
    family: 'IPE',
    source: 'TABLE',
    weightPerMetreKg: 22.4,
    section: {
      type: 'I',
      heightMm: 200,
      widthMm: 100,
      webThicknessMm: 5.6,
      flangeThicknessMm: 8.5,
      radiusMm: 12,
    },
  });
});

test.each([
  ['HE 200 A', 'HEA200'],
  ['HE-200-B', 'HEB200'],
  ['HE-M 200', 'HEM200'],
  ['IPB200', 'HEB200'],
  ['UNP 160', 'UPN160'],
  ['ipe-300', 'IPE300'],
])('%s is a spelling of %s', (spelling, designation) => {
  expect(findTyped(spelling)).toEqual({ ...findSection(designation), source: 'TABLE' });
});

test.each(['IPE', 'HEA', 'HEB', 'HEM'])('every %s weight agrees with its dimensions', (family) => {
  for (const [, height, width, web, flange, radius, weight] of SECTION_TABLE[family]) {
    const area = 2 * width * flange + (height - 2 * flange) * web + (4 - Math.PI) * radius ** 2;
    expect(Math.abs((area * 0.00785) / weight - 1)).toBeLessThan(0.005);
  }
});

test.each([
  ['SHS100X100X5', 'TUBE_RECT', 14.7],
  ['SHS100X5', 'TUBE_RECT', 14.7],
  ['100x100x6 SHS', 'TUBE_RECT', 17.4],
  ['RHS100X50X5', 'TUBE_RECT', 10.8],
  ['Tube rect. 100x50x5', 'TUBE_RECT', 10.5],
  ['Tubo 40x40x2', 'TUBE_RECT', 2.31],
  ['HSS6X4X1/4', 'TUBE_RECT', 23.3],
  ['HSS51X51X4.8', 'TUBE_RECT', 6.5],
  ['HSS4.500X0.237', 'TUBE_ROUND', 16.1],
  ['CHS88.9X5', 'TUBE_ROUND', 10.3],
  ['RO48,3X3,2', 'TUBE_ROUND', 3.56],
  ['L50*50*5', 'L', 3.77],
  ['L60X6', 'L', 5.42],
  ['L50/5', 'L', 3.77],
  ['Cornière 100x100x10', 'L', 15],
  ['L3 1/2X3-1/2X1/4', 'L', 8.6],
  ['L8X8X1', 'L', 75.9],
  ['T50', 'T', 4.44],
  ['PL10X110', 'FLAT', 8.64],
  ['FL100X10', 'FLAT', 7.85],
  ['PL3/8X8', 'FLAT', 15.2],
  ['Ø20', 'ROUND', 2.47],
  ['Varão 12', 'ROUND', 0.888],
  ['SQ20', 'SQUARE', 3.14],
  ['W12X30', 'I', 44.6],
  ['W310X45', 'I', 45],
  ['C10X15.3', 'U', 22.8],
  ['UB254X146X31', 'I', 31],
])('%s is a %s within 1 percent of %d kg/m', (text, type, expectedWeightKg) => {
  const { section, weightPerMetreKg } = findTyped(text);
  expect(section.type).toBe(type);
  expect(Math.abs(weightPerMetreKg / expectedWeightKg - 1)).toBeLessThan(0.01);
});

test('a bare width and height is a solid rectangle with no weight', () => {
  expect(findSection('60X200')).toMatchObject({
    section: { type: 'FLAT', widthMm: 60, heightMm: 200 },
    weightPerMetreKg: null,
  });
});

test('the nominal depth of a W beam is not taken for its height', () => {
  expect(findSection('W14X730').section.heightMm).toBeNull();
});

test.each([
  '',
  'IPE205',
  'IPE200A',
  'UPE200',
  'PL10',
  'PL1X12',
  'PL.375X8',
  'RD2',
  'L80X40',
  'RHS100X50',
  'TUBO40X2',
  'C100X50',
  'HP200X10',
  'S275',
  'SHS40X40X25',
  'L50X0',
])('"%s" gets no weight', (profile) => {
  expect(findSection(profile)?.weightPerMetreKg ?? null).toBeNull();
});

test('any match is a valid section', () => {
  const profiles = fc.stringMatching(/^(L|T|U|W|C|SHS|CHS|HSS|PL|RD|)(\d{1,3}[./]?\d?X?){1,4}$/);
  fc.assert(
    fc.property(profiles, (profile) => {
      expect(sectionSchema.optional().safeParse(findSection(profile)?.section).success).toBe(true);
    }),
    { seed: 1, numRuns: 1000 },
  );
});
