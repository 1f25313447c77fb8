import { z } from 'zod';

import { remnantSchema } from './inventory';
import { materialSchema } from './material';
import { projectSchema } from './project';
import { sectionSchema } from './section';
import { idSchema } from './values';

export const projectSummarySchema = projectSchema
  .pick({ id: true, name: true, updatedAt: true })
  .extend({
    materialCount: z.int().nonnegative(),
    /** Of the first material. */
    profile: z.string(),
    sectionType: sectionSchema.shape.type,
    /** 0 for a draft, which has no plan. */
    barCount: z.int().nonnegative(),
    efficiencyPct: z.number(),
    /** `null` until the first cut. */
    cuttingProgress: z
      .object({
        /** The one to cut next, or `null` when every planned bar is finished. */
        material: materialSchema.nullable(),
        completedBarCount: z.int().nonnegative(),
        /** Every unlocked piece is cut, which takes more than finishing the planned bars. */
        isComplete: z.boolean(),
      })
      .nullable(),
    reservedRemnantIds: z.array(idSchema),
    consumedRemnantIds: z.array(idSchema),
    keptRemnants: z.array(remnantSchema),
  });

/** What Home and the rack need of a project. Derived from it, and stored in the same write. */
export type ProjectSummary = z.infer<typeof projectSummarySchema>;
