import { z } from 'zod';

const faceSchema = z.enum(['FRONT', 'REAR', 'TOP', 'BOTTOM']);

const vertexSchema = z.object({
  xMm: z.number(),
  yMm: z.number(),
  /**
   * Turns the edge to the next vertex into an arc of at most 180°; 0 is a straight edge.
   * Positive is counter-clockwise in plain (x, y), on every face.
   */
  radiusMm: z.number(),
});

const point = { face: faceSchema, xMm: z.number(), yMm: z.number() };

/** Closed; the first vertex is not repeated. A circle is two vertices joined by half arcs. */
const polygon = { face: faceSchema, vertices: z.array(vertexSchema).min(2) };

/** `null` goes through the wall. */
const depthSchema = z.number().positive().nullable();

export const machiningSchema = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('HOLE'),
    ...point,
    diameterMm: z.number().positive(),
    depthMm: depthSchema,
    finish: z.enum(['PLAIN', 'THREAD', 'COUNTERSINK']),
  }),
  // The hull of four circles centred at (0, 0), (extensionX, 0), (extensionX, extensionY) and
  // (0, extensionY), turned counter-clockwise by the angle about the first, which is at (x, y).
  z.object({
    type: z.literal('SLOT'),
    ...point,
    diameterMm: z.number().nonnegative(),
    depthMm: depthSchema,
    extensionXMm: z.number(),
    extensionYMm: z.number(),
    angleDeg: z.number(),
  }),
  // The material that remains of a face. A cope is a step in it.
  z.object({ type: z.literal('OUTER_CONTOUR'), ...polygon }),
  // An opening through the wall.
  z.object({ type: z.literal('INNER_CONTOUR'), ...polygon }),
  // Material removed from a face down to a depth, such as a timber lap.
  z.object({ type: z.literal('CUTOUT'), ...polygon, depthMm: depthSchema }),
  z.object({
    type: z.literal('TEXT_MARKING'),
    ...point,
    text: z.string(),
    heightMm: z.number().nonnegative(),
    angleDeg: z.number(),
  }),
  // An open polyline.
  z.object({
    type: z.literal('LINE_MARKING'),
    face: faceSchema,
    vertices: z.array(vertexSchema).min(2),
  }),
  z.object({ type: z.literal('PUNCH_MARK'), ...point }),
]);

/**
 * The DSTV faces v, h, o and u. On each, x runs from the start of the piece. On the front and the
 * rear, y runs up from the bottom flange; on the top and the bottom, from the rear edge forwards.
 */
export type Face = z.infer<typeof faceSchema>;
export type Vertex = z.infer<typeof vertexSchema>;
export type Machining = z.infer<typeof machiningSchema>;
export type MachiningOf<Type extends Machining['type']> = Extract<Machining, { type: Type }>;

/** Counts holes and slots. */
export function countHoles(machining: readonly Machining[]): number {
  return machining.filter(({ type }) => type === 'HOLE' || type === 'SLOT').length;
}
