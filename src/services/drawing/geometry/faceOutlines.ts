import type { Face } from '@/services/model/machining';
import type { NewPiece } from '@/services/model/piece';

import { createPolygon, getBounds } from '../shapes/paths';
import type { Point, Polyline } from '../shapes/types';

import { getEndAngle, getOutlineDepth, traceEndCut } from './endCuts';
import {
  getViewDepth,
  getViewSize,
  isSolid,
  isWallShared,
  listPerpendicularFaces,
  OPPOSITE_FACES,
} from './faces';
import { findSpans, isNear, TOLERANCE_MM } from './intervals';
import type { DrawnSection, Interval, PieceEnd } from './types';

/** How far below a surface an outline is probed for the material that reaches it. */
export const PROBE_DEPTH_MM = 0.02;

export interface FaceOutline {
  polygons: Polyline[];
  source: 'CONTOUR' | 'PERPENDICULAR_CONTOUR' | 'END_ANGLES';
}

type Contours = Record<Face, Polyline[]>;

/** Two flanges are cut separately. Any other face without a contour follows its opposite. */
function findContours(contours: Contours, section: DrawnSection, face: Face): Polyline[] {
  const followsOpposite = isWallShared(section, face) || section.type.startsWith('TUBE');
  return contours[face].length === 0 && followsOpposite
    ? contours[OPPOSITE_FACES[face]]
    : contours[face];
}

/** Whether a span just below the surface runs between two corners, not across a point or an arc. */
function isFlatEdge({ min, max }: Interval, contours: Polyline[]): boolean {
  const isCorner = (x: number): boolean =>
    contours.some(({ points }) => points.some((point) => isNear(point.x, x)));
  return !isNear(min, max) && isCorner(min) && isCorner(max);
}

/**
 * The material of `face`: its outer contours, or else what the end angles leave of it. A cope in
 * the contour of a perpendicular face shortens it too.
 */
export function getFaceOutline(
  piece: NewPiece,
  section: DrawnSection,
  contours: Contours,
  face: Face,
): FaceOutline {
  const ownContours = findContours(contours, section, face);
  if (ownContours.length > 0) return { polygons: ownContours, source: 'CONTOUR' };

  const joinEnds = (start: Point[], end: Point[]): Polyline =>
    createPolygon([start[0], ...end, ...start.slice(1).reverse()]);
  const traceCut = (end: PieceEnd): Point[] => traceEndCut(piece, section, face, end);
  const sideContours = listPerpendicularFaces(face).flatMap((side) => contours[side]);
  if (sideContours.length === 0) {
    return { polygons: [joinEnds(traceCut('START'), traceCut('END'))], source: 'END_ANGLES' };
  }

  const traceSpanEnd = (x: number, end: PieceEnd): Point[] => {
    const cut = traceCut(end);
    const { minX, maxX } = getBounds(cut);
    const isOnCut = x >= minX - TOLERANCE_MM && x <= maxX + TOLERANCE_MM;
    if (isOnCut && getEndAngle(piece.angles, face, end) !== 0) return cut;
    return [0, getViewSize(section, face)].map((y) => ({ x, y }));
  };
  const { minY, maxY } = getBounds(sideContours.flatMap(({ points }) => points));
  const deepest = Math.min(maxY, getViewDepth(section, face)) - PROBE_DEPTH_MM;
  const depth = Math.max(minY + PROBE_DEPTH_MM, Math.min(getOutlineDepth(section, face), deepest));
  const spans = findSpans(sideContours, depth).filter(
    (span) => !isSolid(section) || isFlatEdge(span, sideContours),
  );
  const polygons = spans.map(({ min, max }) =>
    joinEnds(traceSpanEnd(min, 'START'), traceSpanEnd(max, 'END')),
  );
  return { polygons, source: 'PERPENDICULAR_CONTOUR' };
}
