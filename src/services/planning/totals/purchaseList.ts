import type { Material } from '@/services/model/material';
import type { Plan } from '@/services/model/plan';
import type { Project } from '@/services/model/project';
import { groupBy, sumBy } from '@/utils/collections';

import type { ProjectInventory } from '../inventory';
import { countBars, isRemnantProgram, isStarted } from '../programs/bars';
import {
  findPlan,
  listMaterials,
  type ResolvedMaterial,
  resolveMaterial,
} from '../project/materials';
import { listStaleReasons } from '../staleness';

import { listUnplannedPieces, type UnplannedReason } from './quantities';
import { listStockUsage, type StockUsage } from './totals';
import { sumValuations, type Valuation, type ValuationSum, valueStockUsage } from './valuation';

/** New bars of one length. */
export type PurchaseLine = StockUsage & Valuation;

/** Required pieces that no bar on the list is for. */
export interface Shortfall {
  reason: UnplannedReason | 'NO_PLAN';
  pieceCount: number;
  marks: string[];
}

/** One material. Its weight and cost are those of its new bars. */
export interface PurchaseEntry extends Valuation {
  material: ResolvedMaterial;
  plan: Plan | null;
  isOutOfDate: boolean;
  lines: PurchaseLine[];
  /** The bars among `lines` on which cutting has started. */
  startedBarCount: number;
  remnants: StockUsage[];
  shortfalls: Shortfall[];
}

export interface PurchaseList extends ValuationSum {
  entries: PurchaseEntry[];
  barCount: number;
  startedBarCount: number;
  uncoveredPieceCount: number;
  outOfDateCount: number;
}

function listShortfalls(project: Project, material: Material, hasPlan: boolean): Shortfall[] {
  const groups = groupBy(listUnplannedPieces(project, material), ({ reason }) => reason);
  return [...groups].map(([reason, group]) => ({
    reason: reason === 'AVAILABLE' && !hasPlan ? 'NO_PLAN' : reason,
    pieceCount: sumBy(group, ({ quantity }) => quantity),
    marks: [...new Set(group.map(({ piece }) => piece.mark))].filter(Boolean),
  }));
}

function buildEntry(
  project: Project,
  material: ResolvedMaterial,
  inventory: ProjectInventory,
): PurchaseEntry {
  const plan = findPlan(project, material);
  const programs = plan?.programs ?? [];
  const newBarPrograms = programs.filter((program) => !isRemnantProgram(program));
  const lines = listStockUsage(newBarPrograms).map((usage) => ({
    ...usage,
    ...valueStockUsage(usage, material),
  }));
  const { weightKg, cost } = sumValuations(lines);
  return {
    material,
    plan,
    isOutOfDate: plan !== null && listStaleReasons(project, plan, inventory).length > 0,
    lines,
    weightKg,
    cost,
    startedBarCount: countBars(
      newBarPrograms.flatMap(({ barGroups }) => barGroups.filter(isStarted)),
    ),
    remnants: listStockUsage(programs.filter(isRemnantProgram)),
    shortfalls: listShortfalls(project, material, plan !== null),
  };
}

export function buildPurchaseList(project: Project, inventory: ProjectInventory): PurchaseList {
  const entries = listMaterials(project).map((material) =>
    buildEntry(project, resolveMaterial(project, material), inventory),
  );
  const lines = entries.flatMap((entry) => entry.lines);
  const shortfalls = entries.flatMap((entry) => entry.shortfalls);
  return {
    entries,
    ...sumValuations(lines),
    barCount: sumBy(lines, ({ barCount }) => barCount),
    startedBarCount: sumBy(entries, ({ startedBarCount }) => startedBarCount),
    uncoveredPieceCount: sumBy(shortfalls, ({ pieceCount }) => pieceCount),
    outOfDateCount: entries.filter(({ isOutOfDate }) => isOutOfDate).length,
  };
}

/** Returns `project` with no price, so that nothing made from it can reveal one. */
export function removePrices(project: Project): Project {
  return {
    ...project,
    settings: { ...project.settings, pricePerKg: null },
    materialSettings: project.materialSettings.map((entry) => ({ ...entry, pricePerKg: null })),
  };
}
