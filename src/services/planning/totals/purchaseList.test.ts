import {
  buildPieces,
  buildPlannedProject,
  buildProject,
  calculateProject,
  IPE200,
} from '../../../../dev/testing/projects';
import { NO_INVENTORY } from '../inventory';
import { updateMaterialSettings } from '../project/materials';
import { addPieces } from '../project/pieceEdits';

import { buildPurchaseList } from './purchaseList';

const HEA160 = { profile: 'HEA160', grade: '' };

test('each stock length is a line with its bars, weight and cost', async () => {
  const stockItems = [12000, 6000].map((lengthMm) => ({ lengthMm, quantity: null }));
  const project = await buildPlannedProject([[11000, 2], [5000]], { stockItems, pricePerKg: 1.1 });
  expect(buildPurchaseList(project, NO_INVENTORY)).toMatchObject({
    entries: [
      {
        lines: [
          { lengthMm: 12000, barCount: 2, weightKg: 537.6, cost: 591.36 },
          { lengthMm: 6000, barCount: 1, weightKg: 134.4, cost: 147.84 },
        ],
      },
    ],
    barCount: 3,
    weightKg: 672,
    cost: 739.2,
  });
});

test('a remnant is listed and not bought', async () => {
  const remnants = [{ ...IPE200, id: 'r1', lengthMm: 4100, sourceProjectId: null }];
  const project = await calculateProject(buildProject([[4000, 2]]), { remnants });
  expect(buildPurchaseList(project, NO_INVENTORY)).toMatchObject({
    entries: [{ remnants: [{ lengthMm: 4100, barCount: 1 }] }],
    barCount: 1,
    weightKg: 134.4,
  });
});

test('the cost is incomplete when a material has no price', async () => {
  const project = await buildPlannedProject([[1000], [1000, 1, HEA160]]);
  const list = buildPurchaseList(
    updateMaterialSettings(project, IPE200, { pricePerKg: 1 }),
    NO_INVENTORY,
  );
  expect(list).toMatchObject({ cost: 134.4, isCostIncomplete: true, isWeightIncomplete: false });
});

test('unplanned pieces are grouped by material and reason', async () => {
  const project = await buildPlannedProject([[1000], [7000, 2], [8000]]);
  const latePieces = buildPieces([
    [500, 4, { mark: 'L1' }],
    [500, 5, { mark: 'L2', ...HEA160 }],
  ]);
  const list = buildPurchaseList(addPieces(project, latePieces), NO_INVENTORY);
  expect(list.entries.map(({ shortfalls }) => shortfalls)).toEqual([
    [
      { reason: 'TOO_LONG', pieceCount: 3, marks: ['P2', 'P3'] },
      { reason: 'AVAILABLE', pieceCount: 4, marks: ['L1'] },
    ],
    [{ reason: 'NO_PLAN', pieceCount: 5, marks: ['L2'] }],
  ]);
  expect(list.uncoveredPieceCount).toBe(12);
});
