import type { Face, Machining } from '@/services/model/machining';
import type { NewPiece } from '@/services/model/piece';

import { createPolygon, createPolyline } from '../shapes/paths';
import type { Polyline } from '../shapes/types';

import { flattenEdges, listEdges } from './arcs';
import { getEndAngle, PIECE_ENDS, traceEndCut } from './endCuts';
import { isRound, isViewSizeKnown, listPerpendicularFaces } from './faces';
import { ANGLE_TOLERANCE_DEG, createOutlineFeature, isSameCut } from './feature';
import { listFeatures } from './machiningFeatures';
import type { DrawnSection, Feature, PieceEnd, ViewName } from './types';

/** An angle below this would be labelled 0°. */
const MIN_ANGLE_DEG = 0.05;

/** What the piece's data puts on one view. */
export interface Surface {
  contours: Polyline[];
  features: Feature[];
  /** Whether the piece has an end angle that the contours lack. */
  hasAngleConflict: boolean;
}

/** The front of a round section is unrolled when its y runs on past the diameter. */
function isFrontUnrolled({ machining }: NewPiece, section: DrawnSection): boolean {
  const exceedsDiameter = (item: Machining): boolean =>
    ('vertices' in item ? item.vertices : [item]).some(({ yMm }) => yMm > 1.02 * section.heightMm);
  return (
    isRound(section) && machining.some((item) => item.face === 'FRONT' && exceedsDiameter(item))
  );
}

function listMachining(piece: NewPiece, section: DrawnSection, viewName: ViewName): Machining[] {
  const frontViewName = isFrontUnrolled(piece, section) ? 'UNROLLED' : 'FRONT';
  return piece.machining.filter(
    ({ face }) => (face === 'FRONT' ? frontViewName : face) === viewName,
  );
}

function createEndCut(piece: NewPiece, section: DrawnSection, face: Face, end: PieceEnd): Feature {
  const cut = traceEndCut(piece, section, face, end);
  const points = [cut[0], cut[cut.length - 1]];
  // The short point depends on the size of the section, so an assumed size must not dimension it.
  const [side] = listPerpendicularFaces(face);
  const isExact = [face, side].every(
    (plane) => isViewSizeKnown(section, plane) || getEndAngle(piece.angles, plane, end) === 0,
  );
  return createOutlineFeature(
    face,
    { type: 'ANGLED_CUT', angleDeg: getEndAngle(piece.angles, face, end), end },
    createPolyline(points),
    { xPoints: isExact ? points : [], yPoints: [], arcs: [] },
  );
}

/** The piece's end angles that none of `features` shows already. */
function listEndCuts(
  piece: NewPiece,
  section: DrawnSection,
  face: Face,
  features: Feature[],
): Feature[] {
  return PIECE_ENDS.filter((end) => Math.abs(getEndAngle(piece.angles, face, end)) >= MIN_ANGLE_DEG)
    .map((end) => createEndCut(piece, section, face, end))
    .filter((cut) => !features.some(({ spec }) => isSameCut(spec, cut.spec)));
}

export function readSurface(piece: NewPiece, section: DrawnSection, viewName: ViewName): Surface {
  const machining = listMachining(piece, section, viewName);
  const contours = machining
    .filter((item) => item.type === 'OUTER_CONTOUR')
    .map(({ vertices }) => createPolygon(flattenEdges(listEdges(vertices, true)).slice(0, -1)))
    .filter(({ points }) => points.length > 2);
  const features = machining.flatMap((item) => listFeatures(item, viewName, piece.angles));
  const endCuts =
    viewName === 'FRONT' || viewName === 'TOP'
      ? listEndCuts(piece, section, viewName, features)
      : [];
  const hasAngleConflict =
    contours.length > 0 &&
    endCuts.some(({ spec }) => 'angleDeg' in spec && Math.abs(spec.angleDeg) > ANGLE_TOLERANCE_DEG);
  return { contours, features: [...features, ...endCuts], hasAngleConflict };
}
