import { APP_SETTINGS, buildPieces, buildProject, IPE200 } from '../../../../dev/testing/projects';

import { rememberStock } from './jobSetup';
import {
  changePieceMaterial,
  getMaterialChanges,
  getSharedMaterial,
  setJobMaterial,
} from './materialEdits';
import { applyRememberedStock, resolveMaterial, updateMaterialSettings } from './materials';
import { createPieceDraft } from './pieceDraft';
import { addPieces } from './pieceEdits';

const HEA200 = { profile: 'HEA200', grade: '' };
const IPE200_S355 = { profile: 'IPE200', grade: 'S355' };

describe('setJobMaterial', () => {
  const weighedProject = updateMaterialSettings(buildProject(), IPE200, { weightPerMetreKg: 25 });

  test('a typed weight does not follow to another profile', () => {
    const project = setJobMaterial(weighedProject, HEA200);
    expect(resolveMaterial(project, HEA200).weightSource).toBe('SECTION');
  });

  test('a typed weight follows to another grade of its profile', () => {
    const project = setJobMaterial(weighedProject, IPE200_S355);
    expect(resolveMaterial(project, IPE200_S355).weightPerMetreKg).toBe(25);
  });

  test('the prefixes of a typed profile leave no settings behind', () => {
    const materials = ['H', 'HE', 'HEA', 'HEA200'].map((profile) => ({ profile, grade: '' }));
    const project = materials.reduce(setJobMaterial, buildProject());
    expect(project.materialSettings).toMatchObject([HEA200]);
  });

  test('the unfinished row takes the new material', () => {
    const project = { ...buildProject(), pieceDraft: createPieceDraft(buildProject()) };
    expect(setJobMaterial(project, HEA200).pieceDraft).toMatchObject(HEA200);
  });

  test('remembered stock does not override the stock that Job setup showed', () => {
    const appSettings = rememberStock(APP_SETTINGS, 'HEA200', [{ lengthMm: 15000, quantity: 2 }]);
    const project = addPieces(
      setJobMaterial(buildProject(), HEA200),
      buildPieces([[1000, 1, HEA200]]),
    );
    const { stockItems } = resolveMaterial(applyRememberedStock(project, appSettings), HEA200);
    expect(stockItems).toEqual([{ lengthMm: 6000, quantity: null }]);
  });
});

describe('changePieceMaterial', () => {
  const project = updateMaterialSettings(buildProject([[1000], [2000]]), IPE200, { pricePerKg: 2 });
  const pieceIds = project.pieces.map(({ id }) => id);

  test('changing a whole group also changes the job that named it', () => {
    expect(changePieceMaterial(project, pieceIds, HEA200).settings).toMatchObject(HEA200);
  });

  test('changing part of a group leaves the job as it is', () => {
    expect(changePieceMaterial(project, [pieceIds[0]], HEA200).settings).toBe(project.settings);
  });

  test('a group keeps its price when its grade changes', () => {
    const changedProject = changePieceMaterial(project, pieceIds, { grade: 'S355' });
    expect(resolveMaterial(changedProject, IPE200_S355).pricePerKg).toBe(2);
  });

  test('a group merged into another takes the price of that group', () => {
    const mixedProject = addPieces(project, buildPieces([[500, 1, IPE200_S355]]));
    const mergedProject = changePieceMaterial(mixedProject, pieceIds, { grade: 'S355' });
    expect(resolveMaterial(mergedProject, IPE200_S355).pricePerKg).toBeNull();
  });
});

test('typing a grade for rows of several profiles changes no profile', () => {
  const sharedMaterial = getSharedMaterial([IPE200, HEA200]);
  const changes = getMaterialChanges(sharedMaterial, { ...sharedMaterial, grade: 's355' });
  expect(changes).toEqual({ grade: 'S355' });
});

test.each([
  ['follows its own group', 1, 'UPN100'],
  ["ignores the job's group", 0, 'HEA200'],
])('when a group changes profile, the draft %s', (_, rowIndex, expectedProfile) => {
  const project = buildProject([[1000], [1000, 1, HEA200]]);
  const pieceDraft = { ...createPieceDraft(project), ...HEA200, lengthText: '800' };
  const changed = changePieceMaterial({ ...project, pieceDraft }, [project.pieces[rowIndex].id], {
    profile: 'UPN100',
  });
  expect(changed.pieceDraft.profile).toBe(expectedProfile);
});
