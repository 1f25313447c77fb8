import { createDefaultSettings } from '@/services/model/appSettings';
import { createNewPiece } from '@/services/model/piece';
import { calculatePlan } from '@/services/planning/calculation/calculatePlan';
import { completeCut, getSawPosition } from '@/services/planning/cutting/cuttingProgress';
import { getRepeatCount } from '@/services/planning/programs/bars';
import { getBarUsage } from '@/services/planning/programs/programLayout';
import { createExampleProject } from '@/services/planning/project/exampleProject';
import { listMaterials } from '@/services/planning/project/materials';
import { addPieces } from '@/services/planning/project/pieceEdits';
import {
  createProject,
  setPlanProgress,
  setPlans,
  updateJobSettings,
} from '@/services/planning/project/projectEdits';
import { solveProblem } from '@/services/solver/solveProblem';

const MAX_ITERATION_COUNT = 300;

export const APP_SETTINGS = createDefaultSettings(['en']);
export const IPE200 = { profile: 'IPE200', grade: '' };

/** A `PlanSolver` that ends each phase by iteration count, so results do not depend on the clock. */
export async function solveDirectly({ problem, options }) {
  const iterationCounts = { cost: 0, goal: 0 };
  const shouldStop = (phase) => ++iterationCounts[phase] > MAX_ITERATION_COUNT;
  return solveProblem(problem, options, { shouldStop, reportProgress: () => {} });
}

/** Turns `[lengthMm, quantity, otherFields]` rows into IPE200 pieces marked P1, P2 and so on. */
export function buildPieces(rows) {
  return rows.map(([lengthMm, quantity = 1, fields = {}], index) =>
    createNewPiece({ ...IPE200, mark: `P${index + 1}`, lengthMm, quantity, ...fields }),
  );
}

/** Builds a project with no plan. Other options, such as `kerfMm`, are saw settings. */
export function buildProject(rows = [], options = {}) {
  const {
    name = 'Test job',
    barMm = 6000,
    stockItems = [{ lengthMm: barMm, quantity: null }],
    pricePerKg = null,
    ...sawSettings
  } = options;
  const project = addPieces(createProject(APP_SETTINGS, name), buildPieces(rows));
  const saw = { ...project.settings.saw, ...sawSettings };
  return updateJobSettings(project, { ...IPE200, stockItems, saw, pricePerKg });
}

/** Calculates every material. */
export async function calculateProject(project, options = {}) {
  const plans = [];
  for (const material of listMaterials(project)) {
    const request = { material, algorithm: 'OPTIMIZED', goal: 'WASTE', remnants: [], ...options };
    plans.push(await calculatePlan(project, request, solveDirectly));
  }
  return setPlans(project, plans);
}

export function buildPlannedProject(rows, options = {}) {
  return calculateProject(buildProject(rows, options));
}

export function buildExampleProject() {
  return createExampleProject(APP_SETTINGS, 'Mezzanine', solveDirectly);
}

/** Describes each program as `repeat count × [cut lengths] + offcut`. */
export function describePrograms(plan) {
  return plan.programs.map((program) => {
    const lengthsMm = program.cutRuns.flatMap(({ count, lengthMm }) => Array(count).fill(lengthMm));
    return `${getRepeatCount(program)} × [${lengthsMm.join(' ')}] + ${getBarUsage(program).offcutMm}`;
  });
}

/** Completes the next `cutCount` cuts. None but the last may leave an offcut to decide. */
export function completeCuts(plan, cutCount) {
  return cutCount === 0
    ? plan
    : completeCuts(completeCut(plan, getSawPosition(plan)), cutCount - 1);
}

/** Completes `cutCount` cuts of the programs 2 × [3500 2400] + 94, then 1 × [2000 1000] + 2994. */
export async function buildStartedProject(cutCount) {
  const rows = [[3500, 2], [2400, 2], [2000], [1000]];
  const project = await calculateProject(buildProject(rows), { algorithm: 'GREEDY' });
  return setPlanProgress(project, completeCuts(project.plans[0], cutCount));
}
