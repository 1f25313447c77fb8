import { z } from 'zod';

import type { AppSettings } from '@/services/model/appSettings';
import { isSameMaterial, type Material } from '@/services/model/material';
import type { MaterialSettings, Project } from '@/services/model/project';
import {
  isSameStock,
  type SawSettings,
  sawSettingsSchema,
  type StockItem,
  stockItemsSchema,
} from '@/services/model/stock';
import { priceSchema, weightPerMetreSchema } from '@/services/model/values';
import { roundLength } from '@/utils/units';

import {
  getMaterialPieces,
  getMaterialSettings,
  listMaterials,
  resolveMaterial,
  updateMaterialSettings,
} from './materials';
import { updateJobSettings } from './projectEdits';

const ALLOWANCE_NAMES = ['kerfMm', 'trimMm', 'clampMm'] as const;

export type AllowanceName = (typeof ALLOWANCE_NAMES)[number];
export type MaterialSettingName = Exclude<keyof MaterialSettings, keyof Material>;

/** The values of Job setup, and of one material's Stock and price. */
export interface SetupValues extends SawSettings {
  stockItems: StockItem[];
  weightPerMetreKg: number | null;
  pricePerKg: number | null;
}

/** Returns the length that every stock bar must exceed. */
export function getMinimumBarLength({ kerfMm, trimMm, clampMm }: SawSettings): number {
  return Math.max(kerfMm || 0, roundLength((trimMm || 0) + (clampMm || 0)));
}

/** Returns the length that an allowance must stay below. Fields without a number are ignored. */
export function getAllowanceLimit(name: AllowanceName, values: SetupValues): number {
  const shortestBarMm = Math.min(...values.stockItems.map(({ lengthMm }) => lengthMm || Infinity));
  // The trim and the clamp allowance take their lengths from the same bar.
  const takenMm = { kerfMm: 0, trimMm: values.clampMm, clampMm: values.trimMm }[name];
  return takenMm < shortestBarMm ? roundLength(shortestBarMm - takenMm) : shortestBarMm;
}

export const setupValuesSchema: z.ZodType<SetupValues> = sawSettingsSchema
  .extend({
    // An added row counts once it has a length.
    stockItems: z.preprocess(
      (rows: StockItem[]) => rows.filter((row, index) => index === 0 || row.lengthMm !== null),
      stockItemsSchema,
    ),
    weightPerMetreKg: weightPerMetreSchema.nullable(),
    pricePerKg: priceSchema.nullable(),
  })
  .superRefine((values, context) => {
    for (const name of ALLOWANCE_NAMES) {
      if (values[name] < getAllowanceLimit(name, values)) continue;
      const message = `${name} ${values[name]} leaves nothing of the shortest of stockItems`;
      context.addIssue({ code: 'custom', message, path: [name] });
      context.addIssue({ code: 'custom', message, path: ['stockItems'] });
    }
  });

/** Returns the imported or calculated weight, which applies while none is typed. */
export function getAutomaticWeight(project: Project, material: Material): number | null {
  const untypedProject = updateMaterialSettings(project, material, { weightPerMetreKg: null });
  return resolveMaterial(untypedProject, material).weightPerMetreKg;
}

function setWeight(project: Project, material: Material, weight: number | null): Project {
  const weightPerMetreKg = weight === getAutomaticWeight(project, material) ? null : weight;
  return updateMaterialSettings(project, material, { weightPerMetreKg });
}

export function getMaterialValues(project: Project, material: Material): SetupValues {
  const { stockItems, weightPerMetreKg, pricePerKg } = resolveMaterial(project, material);
  return { ...project.settings.saw, stockItems, weightPerMetreKg, pricePerKg };
}

/** A stock or price that equals the job's is not stored, so that it keeps following the job. */
export function setMaterialValues(
  project: Project,
  material: Material,
  values: SetupValues,
): Project {
  const { stockItems, weightPerMetreKg, pricePerKg } = values;
  return updateMaterialSettings(setWeight(project, material, weightPerMetreKg), material, {
    stockItems: isSameStock(stockItems, project.settings.stockItems) ? null : stockItems,
    pricePerKg: pricePerKg === project.settings.pricePerKg ? null : pricePerKg,
  });
}

export function getJobValues(project: Project): SetupValues {
  const { stockItems, pricePerKg } = project.settings;
  return { ...getMaterialValues(project, project.settings), stockItems, pricePerKg };
}

/** The weight is stored for the job's material only. The other values are the job's defaults. */
export function setJobValues(project: Project, values: SetupValues): Project {
  const { stockItems, weightPerMetreKg, pricePerKg, ...saw } = values;
  const weighedProject = setWeight(project, project.settings, weightPerMetreKg);
  return updateJobSettings(weighedProject, { stockItems, pricePerKg, saw });
}

/** False for an imported job that names no profile, where a weight would apply to nothing. */
export function hasJobMaterial(project: Project): boolean {
  const { settings, pieces } = project;
  const hasPieces = getMaterialPieces(project, settings).length > 0;
  return hasPieces || settings.profile !== '' || pieces.length === 0;
}

/** Lists the materials that Job setup's value for `setting` does not apply to. */
export function listOverridingMaterials(
  project: Project,
  setting: MaterialSettingName,
): Material[] {
  return listMaterials(project).filter((material) =>
    setting === 'weightPerMetreKg'
      ? !isSameMaterial(material, project.settings)
      : getMaterialSettings(project, material)[setting] !== null,
  );
}

export function findRememberedStock(appSettings: AppSettings, profile: string): StockItem[] | null {
  return appSettings.rememberedStock.find((entry) => entry.profile === profile)?.stockItems ?? null;
}

export function rememberStock(
  appSettings: AppSettings,
  profile: string,
  stockItems: StockItem[],
): AppSettings {
  const otherEntries = appSettings.rememberedStock.filter((entry) => entry.profile !== profile);
  return { ...appSettings, rememberedStock: [...otherEntries, { profile, stockItems }] };
}
