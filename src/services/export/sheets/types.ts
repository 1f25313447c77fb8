import type { PrintFonts } from '@/services/device/types';
import type { Localizer } from '@/services/i18n/localizer';
import type { Projection } from '@/services/model/appSettings';
import type { Piece } from '@/services/model/piece';
import type { Plan } from '@/services/model/plan';
import type { Project } from '@/services/model/project';
import type { ProjectInventory } from '@/services/planning/inventory';
import type { ResolvedMaterial } from '@/services/planning/project/materials';

export interface SheetsOptions {
  project: Project;
  pieces: readonly Piece[];
  projection: Projection;
  localizer: Localizer;
  fonts: PrintFonts;
  inventory: ProjectInventory;
}

/** What the sheets of one material share. */
export interface MaterialFacts {
  material: ResolvedMaterial;
  plan: Plan | null;
  isOutOfDate: boolean;
}
