// Projects that put the documents under strain.
import { SQUARE_ENDS } from '@/services/model/angles';
import { rejectCut } from '@/services/planning/cutting/cutCorrections';
import { completeBar, completeCut } from '@/services/planning/cutting/cuttingProgress';
import { addPieces, updatePieces } from '@/services/planning/project/pieceEdits';
import { setPlanProgress, updateJobSettings } from '@/services/planning/project/projectEdits';

import { buildPieces, buildProject, calculateProject, completeCuts, IPE200 } from './projects';

const FIRST_CUT = { programIndex: 0, barIndex: 0, cutIndex: 0 };
const COMPOUND_ENDS = { webStartDeg: -22.5, webEndDeg: 45, flangeStartDeg: -10.5, flangeEndDeg: 0 };

/** Each long piece takes a bar, so the plan has exactly `programCount` programs. */
export function buildProgramsProject(programCount) {
  const rows = Array.from({ length: programCount }, (_, index) => [
    3100 + 7 * index,
    1 + (index % 4),
  ]);
  return calculateProject(buildProject(rows, { pricePerKg: 1.15 }), { algorithm: 'GREEDY' });
}

/** One bar with `pieceCount` different short pieces. */
export function buildCrowdedBarProject(pieceCount) {
  const rows = Array.from({ length: pieceCount }, (_, index) => [60 + index]);
  return calculateProject(buildProject(rows, { barMm: 200 * pieceCount }), { algorithm: 'GREEDY' });
}

/** Has long names, remnants, progress, a rejected cut, a stale plan and unplanned pieces. */
export async function buildWorstCaseProject() {
  const custom = { profile: 'PROFIL-SOUDE-RECONSTITUE-1200X400X12X25-TYPE-B', grade: 'S355J2W+N' };
  const rows = [
    [4210.5, 6, { mark: 'Poutre de rive, niveau 2, façade nord, entre les files A et B' }],
    [1730, 6, { mark: 'W'.repeat(60), angles: COMPOUND_ENDS }],
    [905, 3, { mark: '', angles: { ...SQUARE_ENDS, flangeEndDeg: 30 } }],
    [13000, 2, { mark: 'Long' }],
    [800, 4, { mark: 'Held', isLocked: true }],
    [2950, 9999, { mark: '<b>&"', ...custom }],
    [2000, 4, { profile: 'HEA160' }],
  ];
  const project = buildProject(rows, {
    name: 'Extension du centre logistique de Saint-Étienne-du-Rouvray, bâtiment C, tranche 2',
    stockItems: [12000, 6000].map((lengthMm) => ({ lengthMm, quantity: null })),
    pricePerKg: 1.15,
    trimMm: 10,
  });
  const remnants = [{ ...IPE200, id: 'remnant', lengthMm: 2800, sourceProjectId: null }];
  const planned = await calculateProject(project, { remnants });

  const rejectedPlan = rejectCut(completeBar(planned.plans[0], FIRST_CUT), FIRST_CUT);
  const startedPlan = completeCut(rejectedPlan, { ...FIRST_CUT, programIndex: 1 });
  const started = setPlanProgress(planned, startedPlan);
  const stale = updatePieces(started, [project.pieces[6].id], () => ({ lengthMm: 2100 }));
  return addPieces(stale, buildPieces([[1500, 5, { profile: 'UPN120', mark: 'U1' }]]));
}

/** Completes `completedCutCount` cuts of the first plan, and rejects the first of them. */
export function rejectFirstCut(project, completedCutCount = 1) {
  const plan = completeCuts(project.plans[0], completedCutCount);
  return setPlanProgress(project, rejectCut(plan, FIRST_CUT));
}

/** Puts every plan out of date. */
export function changeKerf(project) {
  const { saw } = project.settings;
  return updateJobSettings(project, { saw: { ...saw, kerfMm: saw.kerfMm + 1 } });
}
