import { z } from 'zod';

const dimensionSchema = z.number().positive().nullable();

export const sectionSchema = z.object({
  type: z.enum([
    'I',
    'H',
    'U',
    'L',
    'T',
    'TUBE_RECT',
    'TUBE_ROUND',
    'FLAT',
    'ROUND',
    'SQUARE',
    'UNKNOWN',
  ]),
  /** Extent along Y, seen in the front view: the depth of a beam, the width of a flat. */
  heightMm: dimensionSchema,
  /** Extent along Z, seen in the top view: the flange width of a beam, the thickness of a flat. */
  widthMm: dimensionSchema,
  webThicknessMm: dimensionSchema,
  flangeThicknessMm: dimensionSchema,
  /** Root radius, or the outer corner radius of a rectangular tube. */
  radiusMm: dimensionSchema,
});

/** A cross-section. `FLAT` is any solid rectangle. A dimension is `null` when it is unknown. */
export type Section = z.infer<typeof sectionSchema>;
export type SectionType = Section['type'];
