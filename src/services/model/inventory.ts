import { z } from 'zod';

import { materialSchema } from './material';
import { idSchema, lengthSchema } from './values';

export const remnantSchema = materialSchema.extend({
  id: idSchema,
  lengthMm: lengthSchema,
  /** The project whose plan records this remnant as a kept offcut, if any. */
  sourceProjectId: idSchema.nullable(),
});

export const inventorySchema = z.object({
  /** Remnants that the user entered or edited, and those that outlived their project. */
  remnants: z.array(remnantSchema),
  /** Remnants that the user deleted, or that a deleted project had used up. */
  removedIds: z.array(idSchema),
});

/** An offcut kept for later jobs. */
export type Remnant = z.infer<typeof remnantSchema>;

/** The stored part of the rack. Plans record the rest: kept, reserved and used remnants. */
export type Inventory = z.infer<typeof inventorySchema>;

export const EMPTY_INVENTORY: Inventory = { remnants: [], removedIds: [] };
