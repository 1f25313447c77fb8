import { replaceInvalidValues } from '@/utils/replaceInvalidValues';

import { buildProject, IPE200 } from '../../../../dev/testing/projects';

import {
  getJobValues,
  listOverridingMaterials,
  setJobValues,
  setMaterialValues,
  setupValuesSchema,
} from './jobSetup';
import { resolveMaterial } from './materials';

const RAIL = { profile: 'RAIL', grade: '' };
const PROJECT = buildProject([[1000], [1000, 1, RAIL]]);
const VALUES = getJobValues(PROJECT);

function buildStock(...lengthsMm) {
  return lengthsMm.map((lengthMm) => ({ lengthMm, quantity: null }));
}

function getValidValues(changes) {
  return replaceInvalidValues({ ...VALUES, ...changes }, VALUES, setupValuesSchema);
}

test.each([
  ['an empty bar length', { stockItems: buildStock(null) }],
  ['a repeated bar length', { stockItems: buildStock(9000, 9000) }],
  ['a bar shorter than the kerf', { stockItems: buildStock(2) }],
  ['a kerf as long as the bar', { kerfMm: 6000 }],
  ['a trim and a clamp that together take the bar', { trimMm: 3000, clampMm: 3000 }],
  ['unreadable text', { kerfMm: NaN }],
])('%s is left out while a valid price is kept', (_, changes) => {
  expect(getValidValues({ ...changes, pricePerKg: 2 })).toEqual({ ...VALUES, pricePerKg: 2 });
});

test('an added row with no length is ignored', () => {
  expect(getValidValues({ stockItems: buildStock(9000, null) }).stockItems).toEqual(
    buildStock(9000),
  );
});

test('a weight typed in Job setup prices no other profile', () => {
  const project = setJobValues(PROJECT, { ...VALUES, weightPerMetreKg: 25 });
  expect(resolveMaterial(project, IPE200).weightPerMetreKg).toBe(25);
  expect(resolveMaterial(project, RAIL).weightPerMetreKg).toBeNull();
});

test('the weight that the table filled in does not count as typed', () => {
  expect(resolveMaterial(setJobValues(PROJECT, VALUES), IPE200).weightSource).toBe('SECTION');
});

test('a material with its own price keeps following the stock of the job', () => {
  const project = setMaterialValues(PROJECT, IPE200, { ...VALUES, pricePerKg: 2 });
  expect(listOverridingMaterials(project, 'pricePerKg')).toEqual([IPE200]);
  expect(listOverridingMaterials(project, 'stockItems')).toEqual([]);
});
