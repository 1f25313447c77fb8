import type { AppSettings } from '@/services/model/appSettings';
import {
  getMaterial,
  getMaterialKey,
  isSameMaterial,
  type Material,
} from '@/services/model/material';
import type { Piece } from '@/services/model/piece';
import type { Plan } from '@/services/model/plan';
import type { MaterialSettings, Project } from '@/services/model/project';
import type { Section } from '@/services/model/section';
import type { StockItem } from '@/services/model/stock';
import { findSection } from '@/services/sections/findSection';
import { dedupeBy, groupBy } from '@/utils/collections';
import { memoizeByIdentity } from '@/utils/memoize';

export type WeightSource = 'TYPED' | 'IMPORTED' | 'SECTION';

/** The values that apply to one material of a project. */
export interface ResolvedMaterial extends Material {
  stockItems: StockItem[];
  section: Section | null;
  weightPerMetreKg: number | null;
  weightSource: WeightSource | null;
  pricePerKg: number | null;
}

/** A designation gives the weight in steel, which is three times that in such a grade. */
const ALUMINIUM_GRADE_PATTERN =
  /^(AL(U|MG|$)|(EN-?)?AW|(AA|AL)?(2024|3003|5052|5083|5754|60\d\d|7075)(-?[TH]\d|$))/;

const NO_PIECES: Piece[] = [];

const groupByMaterial = memoizeByIdentity((pieces: Piece[]) => groupBy(pieces, getMaterialKey));

export function getMaterialPieces(project: Project, material: Material): Piece[] {
  return groupByMaterial(project.pieces).get(getMaterialKey(material)) ?? NO_PIECES;
}

/** Lists the materials that have pieces or a plan, in the order of the piece list. */
export function listMaterials(project: Project): Material[] {
  const firstPieces = [...groupByMaterial(project.pieces).values()].map(([piece]) => piece);
  return dedupeBy<Material>([...firstPieces, ...project.plans], getMaterialKey).map(getMaterial);
}

export function findPlan(project: Project, material: Material): Plan | null {
  return project.plans.find((plan) => isSameMaterial(plan, material)) ?? null;
}

function createMaterialSettings(material: Material): MaterialSettings {
  return { ...getMaterial(material), stockItems: null, weightPerMetreKg: null, pricePerKg: null };
}

export function getMaterialSettings(project: Project, material: Material): MaterialSettings {
  const settings = project.materialSettings.find((entry) => isSameMaterial(entry, material));
  return settings ?? createMaterialSettings(material);
}

export function updateMaterialSettings(
  project: Project,
  material: Material,
  changes: Partial<Omit<MaterialSettings, keyof Material>>,
): Project {
  const otherSettings = project.materialSettings.filter(
    (entry) => !isSameMaterial(entry, material),
  );
  const settings = { ...getMaterialSettings(project, material), ...changes };
  return { ...project, materialSettings: [...otherSettings, settings] };
}

/**
 * Gives each material that is new to the project the stock remembered for its profile. It happens
 * once per material, so stock entered in later jobs never changes this one.
 */
export function applyRememberedStock(project: Project, { rememberedStock }: AppSettings): Project {
  const knownKeys = new Set(project.materialSettings.map(getMaterialKey));
  const newSettings = listMaterials(project)
    .filter((material) => !knownKeys.has(getMaterialKey(material)))
    .map((material) => {
      const remembered = rememberedStock.find(({ profile }) => profile === material.profile);
      const isPlanned = findPlan(project, material) !== null;
      const stockItems = remembered && !isPlanned ? remembered.stockItems : null;
      return { ...createMaterialSettings(material), stockItems };
    });
  if (newSettings.length === 0) return project;
  return { ...project, materialSettings: [...project.materialSettings, ...newSettings] };
}

export function resolveMaterial(project: Project, material: Material): ResolvedMaterial {
  const typed = getMaterialSettings(project, material);
  const pieces = getMaterialPieces(project, material);
  const known = findSection(material.profile);
  const weightsByPrecedence: [WeightSource, number | null | undefined][] = [
    ['TYPED', typed.weightPerMetreKg],
    ['IMPORTED', pieces.find((piece) => piece.weightPerMetreKg)?.weightPerMetreKg],
    ['SECTION', ALUMINIUM_GRADE_PATTERN.test(material.grade) ? null : known?.weightPerMetreKg],
  ];
  const [weightSource, weightPerMetreKg] = weightsByPrecedence.find(([, weight]) => weight) ?? [];
  return {
    ...getMaterial(material),
    stockItems: typed.stockItems ?? project.settings.stockItems,
    section: pieces.find((piece) => piece.section)?.section ?? known?.section ?? null,
    weightPerMetreKg: weightPerMetreKg ?? null,
    weightSource: weightSource ?? null,
    pricePerKg: typed.pricePerKg ?? project.settings.pricePerKg,
  };
}
