// A workshop mezzanine: floor beams, columns, bracing and a handrail.
import { SQUARE_ENDS } from '@/services/model/angles';
import type { AppSettings } from '@/services/model/appSettings';
import type { Face, Machining } from '@/services/model/machining';
import type { Material } from '@/services/model/material';
import { createNewPiece, type NewPiece } from '@/services/model/piece';
import type { Project } from '@/services/model/project';

import { calculatePlan } from '../calculation/calculatePlan';
import type { PlanSolver } from '../calculation/planSolver';

import { listMaterials, updateMaterialSettings } from './materials';
import { addPieces } from './pieceEdits';
import { createProject, setPlans, updateJobSettings } from './projectEdits';

const BEAM = { profile: 'IPE200', grade: 'S275' };
const COLUMN = { profile: 'HEA160', grade: 'S355' };
const BRACE = { profile: 'L60X6', grade: 'S275' };
const RAIL = { profile: 'SHS40X3', grade: 'S235' };

function createRow(
  material: Material,
  [mark, lengthMm, quantity]: [string, number, number],
  details: Partial<NewPiece> = {},
): NewPiece {
  return createNewPiece({ ...material, mark, lengthMm, quantity, ...details });
}

function createHoleGrid(
  face: Face,
  diameterMm: number,
  xsMm: number[],
  ysMm: number[],
): Machining[] {
  const hole = { type: 'HOLE', face, diameterMm, depthMm: null, finish: 'PLAIN' } as const;
  return xsMm.flatMap((xMm) => ysMm.map((yMm) => ({ ...hole, xMm, yMm })));
}

function createOutline(face: Face, points: number[][]): Machining {
  const vertices = points.map(([xMm, yMm, radiusMm = 0]) => ({ xMm, yMm, radiusMm }));
  return { type: 'OUTER_CONTOUR', face, vertices };
}

function createMarking(text: string, xMm: number, yMm: number): Machining {
  return { type: 'TEXT_MARKING', face: 'FRONT', text, xMm, yMm, heightMm: 20, angleDeg: 0 };
}

// prettier-ignore
const COPED_BEAM_OUTLINES = [
  createOutline('FRONT', [
    [0, 0], [4266.4, 0], [4320, 200], [70, 200], [70, 175, -10], [60, 165], [0, 165],
  ]),
  createOutline('TOP', [[70, 0], [4320, 0], [4320, 100], [70, 100]]),
];

const PIECES = [
  createRow(BEAM, ['B1', 5260, 8], {
    machining: [
      ...createHoleGrid('FRONT', 18, [40, 5220], [65, 135]),
      createMarking('B1', 150, 90),
    ],
  }),
  createRow(BEAM, ['B2', 4320, 12], {
    angles: { ...SQUARE_ENDS, webEndDeg: -15 },
    machining: [
      ...COPED_BEAM_OUTLINES,
      ...createHoleGrid('FRONT', 18, [40, 4220], [55, 120]),
      ...createHoleGrid('TOP', 14, [200], [22, 78]),
      createMarking('B2', 140, 90),
    ],
  }),
  createRow(BEAM, ['B3', 3340, 8], {
    machining: createHoleGrid('FRONT', 18, [40, 3300], [65, 135]),
  }),
  createRow(BEAM, ['J1', 2385, 8], {
    machining: createHoleGrid('FRONT', 14, [35, 2350], [70, 130]),
  }),
  createRow(BEAM, ['J2', 1105, 12]),
  createRow(BEAM, ['S1', 620, 2]),
  createRow(COLUMN, ['C1', 3150, 6], {
    machining: [
      ...createHoleGrid('TOP', 18, [2985, 3055], [35, 125]),
      createMarking('C1', 200, 66),
    ],
  }),
  createRow(COLUMN, ['C2', 2840, 4]),
  createRow(BRACE, ['D1', 3460, 4], {
    machining: createHoleGrid('FRONT', 14, [30, 80, 3380, 3430], [35]),
  }),
  createRow(BRACE, ['D2', 2480, 4], { machining: createHoleGrid('FRONT', 14, [30, 2450], [35]) }),
  createRow(BRACE, ['K1', 850, 6], { angles: { ...SQUARE_ENDS, webStartDeg: -45, webEndDeg: 45 } }),
  createRow(RAIL, ['R1', 2630, 6], { angles: { ...SQUARE_ENDS, webStartDeg: 45, webEndDeg: -45 } }),
  createRow(RAIL, ['P1', 1100, 12], { angles: { ...SQUARE_ENDS, webEndDeg: 45 } }),
];

/** Builds the example job and calculates it like any other. It leaves the user's rack alone. */
export async function createExampleProject(
  appSettings: AppSettings,
  name: string,
  solver: PlanSolver,
): Promise<Project> {
  let project = updateJobSettings(addPieces(createProject(appSettings, name), PIECES), {
    ...BEAM,
    stockItems: [{ lengthMm: 12000, quantity: null }],
    saw: { kerfMm: 3, trimMm: 0, clampMm: 0, minRemnantMm: 500 },
    pricePerKg: 1.15,
    usesInventory: false,
  });
  for (const material of [BRACE, RAIL]) {
    const stockItems = [{ lengthMm: 6000, quantity: null }];
    project = updateMaterialSettings(project, material, { stockItems });
  }

  const plans = [];
  for (const material of listMaterials(project)) {
    const request = { material, algorithm: 'OPTIMIZED', goal: 'WASTE', remnants: [] } as const;
    plans.push(await calculatePlan(project, request, solver));
  }
  return setPlans(project, plans);
}
