import { z } from 'zod';

import { endAnglesSchema, SQUARE_ENDS } from './angles';
import { machiningSchema } from './machining';
import { materialSchema } from './material';
import { sectionSchema } from './section';
import { idSchema, lengthSchema, quantitySchema, weightPerMetreSchema } from './values';

export const pieceSchema = materialSchema.extend({
  id: idSchema,
  /** Not unique, and may be empty. */
  mark: z.string(),
  /** Index into the piece palette. Stored, so that a mark keeps its colour when rows change. */
  colorIndex: z.int().nonnegative(),
  /** Overall, long point to long point. */
  lengthMm: lengthSchema,
  /** The requirement. Planning never changes it. */
  quantity: quantitySchema,
  angles: endAnglesSchema,
  isLocked: z.boolean(),
  /** As imported. A typed piece takes its section from the designation. */
  section: sectionSchema.nullable(),
  /** As imported. */
  weightPerMetreKg: weightPerMetreSchema.nullable(),
  machining: z.array(machiningSchema),
  sourceFile: z.string().nullable(),
});

/** A row of the piece list. */
export type Piece = z.infer<typeof pieceSchema>;

/** A typed or imported row that is not in a project yet. */
export type NewPiece = Omit<Piece, 'id' | 'colorIndex'>;

/** Completes `fields` to an unlocked piece with square ends and no machining. */
export function createNewPiece(fields: Pick<NewPiece, 'lengthMm'> & Partial<NewPiece>): NewPiece {
  return {
    mark: '',
    profile: '',
    grade: '',
    quantity: 1,
    angles: SQUARE_ENDS,
    isLocked: false,
    section: null,
    weightPerMetreKg: null,
    machining: [],
    sourceFile: null,
    ...fields,
  };
}
