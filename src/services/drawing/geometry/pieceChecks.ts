import type { Face } from '@/services/model/machining';
import type { NewPiece } from '@/services/model/piece';

import { doBoundsOverlap, getBounds, getSubpathBounds } from '../shapes/paths';

import { traceEndCut } from './endCuts';
import { FACES } from './faces';
import { getXInterval, isNear, TOLERANCE_MM } from './intervals';
import type { Surface } from './pieceSurfaces';
import type { DrawingWarning, View } from './types';
import type { PieceFaces } from './viewBody';

const MAX_LENGTH_DIFFERENCE_MM = 2;

function doEndCutsCross(piece: NewPiece, { section, outlines }: PieceFaces): boolean {
  return FACES.filter((face) => outlines[face].source === 'END_ANGLES').some((face) => {
    const startPoints = traceEndCut(piece, section, face, 'START');
    const endPoints = traceEndCut(piece, section, face, 'END');
    return startPoints.some(({ x }, index) => x > endPoints[index].x + TOLERANCE_MM);
  });
}

function doesOutlineDiffer({ lengthMm }: NewPiece, { outlines }: PieceFaces): boolean {
  if (FACES.every((face) => outlines[face].source === 'END_ANGLES')) return false;
  const { min, max } = getXInterval(FACES.flatMap((face) => outlines[face].polygons));
  return !isNear(max - min, lengthMm, MAX_LENGTH_DIFFERENCE_MM);
}

/** The start of an outline that has the piece's length, wherever its file put the origin. */
export function findStart(piece: NewPiece, faces: PieceFaces): number {
  const { min } = getXInterval(FACES.flatMap((face) => faces.outlines[face].polygons));
  return min < -TOLERANCE_MM && !doesOutlineDiffer(piece, faces) && !doEndCutsCross(piece, faces)
    ? min
    : 0;
}

function hasHoleOutside({ layers, features }: View): boolean {
  const material = getBounds(layers.flatMap(({ points }) => points));
  return features.some(
    ({ spec, subpath }) =>
      (spec.type === 'HOLE' || spec.type === 'SLOT') &&
      !doBoundsOverlap(material, getSubpathBounds(subpath)),
  );
}

/** What a fabricator must know before trusting the drawing. */
export function listWarnings(
  piece: NewPiece,
  faces: PieceFaces & { surfaces: Record<Face, Surface> },
  views: View[],
): DrawingWarning[] {
  const checks: [DrawingWarning, boolean][] = [
    ['CUTS_CROSS', doEndCutsCross(piece, faces)],
    ['OUTLINE_DIFFERS', doesOutlineDiffer(piece, faces)],
    ['ANGLES_DIFFER', FACES.some((face) => faces.surfaces[face].hasAngleConflict)],
    ['MACHINING_OUTSIDE', views.some(hasHoleOutside)],
    ['SECTION_UNKNOWN', !faces.section.isHeightKnown || !faces.section.isWidthKnown],
  ];
  return checks.filter(([, isRaised]) => isRaised).map(([warning]) => warning);
}
