// Applies random user actions to a project, and counts beside it the pieces that physically left
// the saw, as a model to compare the plan with.

import fc from 'fast-check';

import {
  findUndoableCut,
  listCompletedCuts,
  rejectCut,
  undoCut,
} from '@/services/planning/cutting/cutCorrections';
import {
  completeCut,
  completeProgram,
  getSawPosition,
  keepOffcuts,
  scrapOffcuts,
  selectProgram,
} from '@/services/planning/cutting/cuttingProgress';
import { addToPlan } from '@/services/planning/editing/addToPlan';
import { deleteBar, deleteProgram } from '@/services/planning/editing/deleteBars';
import { listMoveTargets, movePiece } from '@/services/planning/editing/movePiece';
import { getProjectInventory, listPlannedRemnantIds } from '@/services/planning/inventory';
import { getRepeatCount } from '@/services/planning/programs/bars';
import { sliceCuts } from '@/services/planning/programs/cutRuns';
import { getBarUsage, getCutLayout } from '@/services/planning/programs/programLayout';
import { addPieces, updatePieces } from '@/services/planning/project/pieceEdits';
import { setPlans, updateJobSettings } from '@/services/planning/project/projectEdits';
import { summarizeProject } from '@/services/planning/project/summarizeProject';
import { listStaleReasons } from '@/services/planning/staleness';

import { rowArbitrary } from './projectArbitraries';
import { buildPieces, buildProject, calculateProject, IPE200, solveDirectly } from './projects';

function getInventory({ project, remnants }) {
  return getProjectInventory(project, { remnants, removedIds: [] }, [summarizeProject(project)]);
}

export function listShopStaleReasons(shop) {
  return shop.project.plans.flatMap((plan) =>
    listStaleReasons(shop.project, plan, getInventory(shop)),
  );
}

export async function recalculateShop(shop) {
  shop.project = await calculateProject(shop.project, { remnants: getInventory(shop).remnants });
}

export async function createShop({ rows, options, remnants }) {
  const shop = { project: buildProject(rows, options), remnants, cutCounts: new Map() };
  await recalculateShop(shop);
  return shop;
}

export function getPhysicalCount(shop, pieceId, lengthMm) {
  return shop.cutCounts.get(`${pieceId} ${lengthMm}`) ?? 0;
}

function recordPhysicalCuts(shop, { pieceId, lengthMm }, count) {
  shop.cutCounts.set(`${pieceId} ${lengthMm}`, getPhysicalCount(shop, pieceId, lengthMm) + count);
}

async function addAvailablePieces(shop, mode) {
  const pieceIds = new Set(shop.project.pieces.map(({ id }) => id));
  const request = { material: IPE200, pieceIds, mode, remnants: getInventory(shop).remnants };
  return (await addToPlan(shop.project, request, solveDirectly)).plan;
}

/** Each returns the next plan. `choice` is a random integer. */
const PLAN_ACTIONS = {
  deleteProgram: ({ plan, programIndex }) => deleteProgram(plan, programIndex),
  deleteBar: ({ plan, program, programIndex, choice }) =>
    deleteBar(plan, { programIndex, barIndex: choice % getRepeatCount(program) }),
  movePiece: ({ plan, program, programIndex, choice }) => {
    const source = {
      programIndex,
      pieceId: program.cutRuns[choice % program.cutRuns.length].pieceId,
    };
    const targets = listMoveTargets(plan, source);
    return targets.length > 0
      ? movePiece(plan, source, targets[choice % targets.length].programIndex)
      : plan;
  },
  fillOffcuts: ({ shop }) => addAvailablePieces(shop, 'FILL_OFFCUTS'),
  addBars: ({ shop }) => addAvailablePieces(shop, 'NEW_BARS'),
  selectProgram: ({ plan, programIndex }) => selectProgram(plan, programIndex),
  advanceSaw: ({ shop, plan, choice }) => {
    const position = getSawPosition(plan);
    if (!position) return plan;
    const program = plan.programs[position.programIndex];
    const cut = getCutLayout(program, position.cutIndex);
    if (cut) {
      recordPhysicalCuts(shop, cut, 1);
      return completeCut(plan, position);
    }
    if (choice % 2 === 1) return scrapOffcuts(plan, position.programIndex);
    return keepOffcuts(plan, position.programIndex, getBarUsage(program).offcutMm);
  },
  completeProgram: ({ shop, plan, program, programIndex }) => {
    for (const { barCount, completedCutCount } of program.barGroups) {
      for (const cutRun of sliceCuts(program.cutRuns, completedCutCount)) {
        recordPhysicalCuts(shop, cutRun, barCount * cutRun.count);
      }
    }
    return completeProgram(plan, programIndex);
  },
  undoCut: ({ shop, plan, program, programIndex }) => {
    const cut = findUndoableCut(
      plan,
      programIndex,
      listPlannedRemnantIds([summarizeProject(shop.project)]),
    );
    if (!cut) return plan;
    recordPhysicalCuts(shop, getCutLayout(program, cut.cutIndex), -1);
    return undoCut(plan, cut);
  },
  spoilCut: ({ shop, plan, programIndex, choice }) => {
    const cuts = listCompletedCuts(plan, programIndex);
    if (cuts.length === 0) return plan;
    const { cutRun, reference } = cuts[choice % cuts.length];
    recordPhysicalCuts(shop, cutRun, -1);
    return rejectCut(plan, reference);
  },
};

/** Each returns the next project. */
const INPUT_ACTIONS = {
  addRow: ({ project, row }) => addPieces(project, buildPieces([row])),
  renamePiece: ({ project, piece, choice }) =>
    updatePieces(project, [piece.id], () => ({ mark: `A${choice}` })),
  changeLength: ({ project, piece, row }) =>
    updatePieces(project, [piece.id], () => ({ lengthMm: row[0] })),
  changeKerf: ({ project, choice }) =>
    updateJobSettings(project, { saw: { ...project.settings.saw, kerfMm: choice % 6 } }),
};

export function createStepsArbitrary(actionNames) {
  const step = fc.record({
    name: fc.constantFrom(...actionNames),
    index: fc.nat(50),
    choice: fc.nat(50),
    row: rowArbitrary,
  });
  return fc.array(step, { minLength: 5, maxLength: 40, size: 'max' });
}

/** As in the app, an out-of-date plan is recalculated before anything else is done with it. */
export async function applyStep(shop, { name, index = 0, choice = 0, row }) {
  const { project } = shop;
  const [plan] = project.plans;
  if (name in INPUT_ACTIONS) {
    const piece = project.pieces[index % project.pieces.length];
    shop.project = INPUT_ACTIONS[name]({ project, piece, choice, row });
  } else if (name === 'recalculate' || !plan || listShopStaleReasons(shop).length > 0) {
    await recalculateShop(shop);
  } else {
    const programIndex = index % plan.programs.length;
    const context = { shop, plan, program: plan.programs[programIndex], programIndex, choice };
    shop.project = setPlans(project, [await PLAN_ACTIONS[name](context)]);
  }
}
