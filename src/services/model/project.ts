import { z } from 'zod';

import { endAnglesSchema } from './angles';
import { MAX_ROW_COUNT } from './limits';
import { materialSchema } from './material';
import { pieceSchema } from './piece';
import { planSchema } from './plan';
import { sawSettingsSchema, stockItemsSchema } from './stock';
import { idSchema, priceSchema, timestampSchema, weightPerMetreSchema } from './values';

const jobSettingsSchema = materialSchema.extend({
  stockItems: stockItemsSchema,
  saw: sawSettingsSchema,
  pricePerKg: priceSchema.nullable(),
  currency: z.string(),
  /** Whether calculations may take remnants from the inventory. */
  usesInventory: z.boolean(),
});

const materialSettingsSchema = materialSchema.extend({
  stockItems: stockItemsSchema.nullable(),
  weightPerMetreKg: weightPerMetreSchema.nullable(),
  pricePerKg: priceSchema.nullable(),
});

const pieceDraftSchema = materialSchema.extend({
  mark: z.string(),
  lengthText: z.string(),
  quantityText: z.string(),
  angles: endAnglesSchema,
});

export const projectSchema = z.object({
  id: idSchema,
  /** May be empty. */
  name: z.string(),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
  settings: jobSettingsSchema,
  materialSettings: z.array(materialSettingsSchema),
  pieceDraft: pieceDraftSchema.nullable(),
  pieces: z.array(pieceSchema).max(MAX_ROW_COUNT),
  /** At most one per material, and none without programs. */
  plans: z.array(planSchema),
  /** The material last worked on at the saw. */
  sawMaterial: materialSchema.nullable(),
  /** The highest revision ever given to a plan. Undo keeps it, so no number is used twice. */
  lastRevision: z.int().nonnegative(),
});

/** The job's defaults. `profile` and `grade` are those of the first typed piece. */
export type JobSettings = z.infer<typeof jobSettingsSchema>;

/** What the user typed for one material. `null` leaves a value to `resolveMaterial`. */
export type MaterialSettings = z.infer<typeof materialSettingsSchema>;

/** The unfinished row of the entry form. */
export type PieceDraft = z.infer<typeof pieceDraftSchema>;

/** Immutable: a change makes a new object and shares every unchanged part. */
export type Project = z.infer<typeof projectSchema>;
