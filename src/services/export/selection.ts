import { joinDetails, type Localizer } from '@/services/i18n/localizer';
import type { Piece } from '@/services/model/piece';
import type { Plan, Program } from '@/services/model/plan';
import type { Project } from '@/services/model/project';
import { getPlanProof, type PlanProof } from '@/services/planning/calculation/proof';
import type { ProjectInventory } from '@/services/planning/inventory';
import { hasCuttingStarted } from '@/services/planning/programs/bars';
import {
  ALL_PROGRAMS,
  listProgramsInRange,
  type ProgramRange,
} from '@/services/planning/programs/programSearch';
import { getMaterialPieces, listMaterials } from '@/services/planning/project/materials';
import { listStaleReasons } from '@/services/planning/staleness';
import {
  getPieceQuantities,
  listUnplannedPieces,
  type UnplannedPiece,
} from '@/services/planning/totals/quantities';

import { formatRange } from './wording';

export type ExportScope =
  | { type: 'range'; plan: Plan; range: { from: number; to: number } }
  | { type: 'material'; plan: Plan }
  | { type: 'project' };

export interface SelectedPlan {
  plan: Plan;
  /** Consecutive programs of `plan`, the first of which has the number `firstNumber`. */
  programs: Program[];
  firstNumber: number;
  isOutOfDate: boolean;
}

/** The part of a project that a document covers. */
export interface ExportSelection {
  project: Project;
  scope: ExportScope;
  plans: SelectedPlan[];
}

/** A `range` that matches every program, or none, stands for the whole plan. */
export function getPlanScope(plan: Plan, range: ProgramRange): ExportScope {
  const matches = listProgramsInRange(plan, range);
  if (matches.length === 0 || matches.length === plan.programs.length) {
    return { type: 'material', plan };
  }
  const from = matches[0].number;
  return { type: 'range', plan, range: { from, to: from + matches.length - 1 } };
}

export function selectScope(
  project: Project,
  scope: ExportScope,
  inventory: ProjectInventory,
): ExportSelection {
  const range = scope.type === 'range' ? scope.range : ALL_PROGRAMS;
  const plans = (scope.type === 'project' ? project.plans : [scope.plan]).map((plan) => ({
    plan,
    programs: listProgramsInRange(plan, range).map(({ program }) => program),
    firstNumber: range.from ?? 1,
    isOutOfDate: listStaleReasons(project, plan, inventory).length > 0,
  }));
  return { project, scope, plans };
}

/** For a range of programs, each piece has the quantity that those programs cut. */
export function listSelectedPieces({ project, scope, plans }: ExportSelection): Piece[] {
  if (scope.type === 'project') return project.pieces;
  const pieces = getMaterialPieces(project, scope.plan);
  if (scope.type === 'material') return pieces;

  const partialPlan = { ...scope.plan, programs: plans[0].programs };
  return pieces.flatMap((piece) => {
    const { plannedQuantity } = getPieceQuantities(piece, partialPlan);
    const quantity = Math.min(piece.quantity, plannedQuantity);
    return quantity > 0 ? { ...piece, quantity } : [];
  });
}

export function listSelectedUnplannedPieces({ project, scope }: ExportSelection): UnplannedPiece[] {
  const materials = scope.type === 'project' ? listMaterials(project) : [scope.plan];
  return materials.flatMap((material) => listUnplannedPieces(project, material));
}

/** A proof holds only for a whole plan that is up to date and was free to arrange every bar. */
export function getSelectedProof({ plan, programs, isOutOfDate }: SelectedPlan): PlanProof | null {
  const isWholePlan = programs.length === plan.programs.length;
  return isWholePlan && !isOutOfDate && !hasCuttingStarted(plan) ? getPlanProof(plan) : null;
}

/** `IPE200 · S275 · Programs 2–4 of 9`. */
export function describeScope(scope: ExportScope, { t, formatMaterial }: Localizer): string {
  if (scope.type === 'project') return t('exporting.scopes.project');
  if (scope.type === 'material') {
    return joinDetails(formatMaterial(scope.plan), t('report.allPrograms'));
  }
  const { from, to } = scope.range;
  const programs = t('report.programRange', {
    count: to - from + 1,
    range: formatRange(from, to),
    total: scope.plan.programs.length,
  });
  return joinDetails(formatMaterial(scope.plan), programs);
}
