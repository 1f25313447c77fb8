import type { AppSettings } from '@/services/model/appSettings';
import { getMaterial, getMaterialKey } from '@/services/model/material';
import type { Plan } from '@/services/model/plan';
import type { JobSettings, Project } from '@/services/model/project';
import { createId } from '@/utils/id';
import { MM_PER_UNIT } from '@/utils/units';

import { validatePlan } from '../validatePlan';

import { listMaterials } from './materials';

const METRIC_MIN_REMNANT_MM = 500;
const IMPERIAL_MIN_REMNANT_MM = 2 * MM_PER_UNIT.ft;

export function createProject(appSettings: AppSettings, name = ''): Project {
  const { unitSystem, defaultBarMm, defaultKerfMm, currency } = appSettings;
  const minRemnantMm =
    unitSystem === 'MILLIMETRES' ? METRIC_MIN_REMNANT_MM : IMPERIAL_MIN_REMNANT_MM;
  const timestamp = new Date().toISOString();
  return {
    id: createId(),
    name,
    createdAt: timestamp,
    updatedAt: timestamp,
    settings: {
      profile: '',
      grade: '',
      stockItems: [{ lengthMm: defaultBarMm, quantity: null }],
      saw: { kerfMm: defaultKerfMm, trimMm: 0, clampMm: 0, minRemnantMm },
      pricePerKg: null,
      currency,
      usesInventory: true,
    },
    materialSettings: [],
    pieceDraft: null,
    pieces: [],
    plans: [],
    sawMaterial: null,
    lastRevision: 0,
  };
}

export function updateJobSettings(project: Project, changes: Partial<JobSettings>): Project {
  return { ...project, settings: { ...project.settings, ...changes } };
}

/** Stores plans under the revisions that they have. */
export function replacePlans(project: Project, newPlans: readonly Plan[]): Project {
  for (const plan of newPlans) validatePlan(plan);
  const plansByKey = new Map(
    [...project.plans, ...newPlans].map((plan) => [getMaterialKey(plan), plan]),
  );
  const plans = listMaterials(project)
    .flatMap((material) => plansByKey.get(getMaterialKey(material)) ?? [])
    .filter(({ programs }) => programs.length > 0);
  return { ...project, plans };
}

/** Stores calculated or edited plans under the next revision. A plan with no programs is removed. */
export function setPlans(project: Project, plans: readonly Plan[]): Project {
  const revision = project.lastRevision + 1;
  const revisedPlans = plans.map((plan) => ({ ...plan, revision }));
  return replacePlans({ ...project, lastRevision: revision }, revisedPlans);
}

/** Stores a plan of which only the progress changed, so that printed pages keep their revision. */
export function setPlanProgress(project: Project, plan: Plan): Project {
  return replacePlans({ ...project, sawMaterial: getMaterial(plan) }, [plan]);
}
