import { SQUARE_ENDS } from '@/services/model/angles';

import {
  buildPieces,
  buildPlannedProject,
  buildProject,
  calculateProject,
  IPE200,
} from '../../../dev/testing/projects';

import { getProjectInventory, NO_INVENTORY } from './inventory';
import { updateMaterialSettings } from './project/materials';
import { addPieces, removePieces, updatePieces } from './project/pieceEdits';
import { updateJobSettings } from './project/projectEdits';
import { listStaleReasons } from './staleness';

const REMNANT = { ...IPE200, id: 'remnant', lengthMm: 1500, sourceProjectId: null };

function changePiece(changes) {
  return (project) => updatePieces(project, [project.pieces[0].id], () => changes);
}

function changeSaw(changes) {
  return (project) => updateJobSettings(project, { saw: { ...project.settings.saw, ...changes } });
}

function changeMaterial(changes) {
  return (project) => updateMaterialSettings(project, IPE200, changes);
}

test.each([
  ['a new length', changePiece({ lengthMm: 1001 }), ['PIECE_CHANGED']],
  ['a new angle', changePiece({ angles: { ...SQUARE_ENDS, flangeEndDeg: 5 } }), ['PIECE_CHANGED']],
  ['a new profile', changePiece({ profile: 'IPE220' }), ['PIECE_CHANGED']],
  ['a new grade', changePiece({ grade: 'S355' }), ['PIECE_CHANGED']],
  ['a lower quantity', changePiece({ quantity: 1 }), ['QUANTITY_REDUCED']],
  ['a locked piece', changePiece({ isLocked: true }), ['PIECE_LOCKED']],
  [
    'a deleted piece',
    (project) => removePieces(project, [project.pieces[0].id]),
    ['PIECE_DELETED'],
  ],
  ['a new kerf', changeSaw({ kerfMm: 4 }), ['SAW_CHANGED']],
  [
    'a new stock quantity',
    changeMaterial({ stockItems: [{ lengthMm: 6000, quantity: 5 }] }),
    ['STOCK_CHANGED'],
  ],
  ['a higher quantity', changePiece({ quantity: 3 }), []],
  ['a new mark', changePiece({ mark: 'B7' }), []],
  ['a new price', changeMaterial({ pricePerKg: 2 }), []],
  ['a new piece', (project) => addPieces(project, buildPieces([[500]])), []],
])('judges a plan after %s', async (_, changeProject, expectedReasons) => {
  const project = changeProject(await buildPlannedProject([[1000, 2]]));
  expect(listStaleReasons(project, project.plans[0], NO_INVENTORY)).toEqual(expectedReasons);
});

test.each([
  ['was deleted', { remnants: [], removedIds: [REMNANT.id] }, ['REMNANT_UNAVAILABLE']],
  [
    'has another length',
    { remnants: [{ ...REMNANT, lengthMm: 900 }], removedIds: [] },
    ['REMNANT_UNAVAILABLE'],
  ],
  ['is listed only on another phone', { remnants: [], removedIds: [] }, []],
])('judges a plan whose remnant %s', async (_, storedInventory, expectedReasons) => {
  const project = await calculateProject(buildProject([[1000]]), { remnants: [REMNANT] });
  const inventory = getProjectInventory(project, storedInventory, []);
  expect(listStaleReasons(project, project.plans[0], inventory)).toEqual(expectedReasons);
});
