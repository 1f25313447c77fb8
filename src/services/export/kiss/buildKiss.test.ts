import { createLocalizer } from '@/services/i18n/localizer';
import { SQUARE_ENDS } from '@/services/model/angles';

import { exportPlan } from '../../../../dev/testing/exportContent';
import { importContent } from '../../../../dev/testing/importContent';
import { buildExampleProject, buildProject } from '../../../../dev/testing/projects';

import { listKissWarnings } from './listKissWarnings';

async function importExport(project, options) {
  return (await importContent(exportPlan(project, 'kiss', options))).pieces;
}

function getKissFields({ mark, profile, grade, quantity, lengthMm }) {
  return { mark, profile, grade, quantity, lengthMm };
}

test('each piece is an assembly of its own', () => {
  const project = buildProject([[5980, 4, { mark: 'B1', grade: 'S275JR' }]], {
    name: 'Warehouse frame',
  });
  expect(exportPlan(project, 'kiss').split('\r\n')).toEqual([
    'KISS,1.0,Kerfbar',
    'H,Warehous,Warehouse frame,,03/25/27,14:05:00,T',
    '*,Whole project',
    '*',
    'D,B1,,B1,B1,4,IPE,200,S275JR,5980.00,,',
    '',
  ]);
});

test('the file imports back to the same marks, materials, quantities and lengths', async () => {
  const project = await buildExampleProject();
  expect((await importExport(project)).map(getKissFields)).toEqual(
    project.pieces.map(getKissFields),
  );
});

test('a French export has a decimal point and reads back', async () => {
  const project = buildProject([[1250.5]]);
  expect(exportPlan(project, 'kiss', { language: 'fr' })).toContain(',1250.50,');
  expect(await importExport(project, { language: 'fr' })).toMatchObject([{ lengthMm: 1250.5 }]);
});

test.each(['W18X40', 'PL3/8"X8"', '60X200', 'TUBE40X3', 'HS20X4', 'MB200', 'MI5', ''])(
  'the profile %j reads back',
  async (profile) => {
    expect(await importExport(buildProject([[1000, 1, { profile }]]))).toMatchObject([{ profile }]);
  },
);

test('a round bar has the type D, which other programs know', () => {
  expect(exportPlan(buildProject([[1000, 1, { profile: 'Ø20' }]]), 'kiss')).toContain(',1,D,20,');
});

test.each([{ mark: '' }, { grade: 'S355J2W+N' }])('%j reads back', async (fields) => {
  expect(await importExport(buildProject([[1000, 1, fields]]))).toMatchObject([fields]);
});

test('text becomes ASCII with no comma or line break', async () => {
  const project = buildProject([[1000, 1, { mark: 'Peça,\nØ20' }]]);
  expect(await importExport(project)).toMatchObject([{ mark: 'Peca O20' }]);
});

test('shortened marks stay distinct from each other and from unchanged ones', async () => {
  const marks = ['STAIR-STRINGER-A-LEFT', 'STAIR-STRINGER-A-RIGHT', 'STAIR-STRINGER-A'];
  const pieces = await importExport(buildProject(marks.map((mark) => [1000, 1, { mark }])));
  expect(pieces.map(({ mark }) => mark)).toEqual([
    'STAIR-STRINGER~2',
    'STAIR-STRINGER~3',
    'STAIR-STRINGER-A',
  ]);
});

test.each([
  [{}, []],
  [
    { mark: 'STAIR-STRINGER-LEFT' },
    ['1 mark is shortened or respelled: STAIR-STRINGER-LEFT → STAIR-STRINGER-L.'],
  ],
  [{ profile: 'CHS48,3X3' }, ['1 profile or grade is respelled: CHS48,3X3 → CHS48.3X3.']],
  [{ lengthMm: 701.675 }, ['1 length is rounded to 0.01 mm: 701.675 → 701.68.']],
  [{ angles: { ...SQUARE_ENDS, webEndDeg: 45 } }, ['Angles and machining are left out.']],
  [{ grade: '' }, ['Other programs may read a missing grade as A36.']],
])('a piece with %j has the warnings %j', (fields, expected) => {
  const { pieces } = buildProject([[1000, 1, { grade: 'S275', ...fields }]]);
  expect(listKissWarnings(pieces, createLocalizer('en', 'MILLIMETRES'))).toEqual(expected);
});
