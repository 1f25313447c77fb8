import type { EndAngles } from '@/services/model/angles';
import type { Face } from '@/services/model/machining';
import type { NewPiece } from '@/services/model/piece';

import { toRadians } from '../shapes/angles';
import type { Point } from '../shapes/types';

import { sampleArc } from './arcs';
import {
  getViewDepth,
  getViewSize,
  getWall,
  isOutermost,
  isPrimaryView,
  isRound,
  isWebView,
} from './faces';
import { getSectionOutline } from './sectionOutline';
import type { DrawnSection, PieceEnd } from './types';

export const PIECE_ENDS: PieceEnd[] = ['START', 'END'];

/** The angle of the cut at `end` that is seen on `face`. */
export function getEndAngle(angles: EndAngles, face: Face, end: PieceEnd): number {
  if (isWebView(face)) return end === 'START' ? angles.webStartDeg : angles.webEndDeg;
  return end === 'START' ? angles.flangeStartDeg : angles.flangeEndDeg;
}

/**
 * Returns the x of the saw plane at a point of the section. The plane passes through the long
 * point, which is at 0 for the start and at the overall length for the end.
 */
function createCutPlane(
  piece: NewPiece,
  section: DrawnSection,
  end: PieceEnd,
): (point: Point) => number {
  const inwardSign = end === 'START' ? 1 : -1;
  const webSlope = -inwardSign * Math.tan(toRadians(getEndAngle(piece.angles, 'FRONT', end)));
  const flangeSlope = -inwardSign * Math.tan(toRadians(getEndAngle(piece.angles, 'TOP', end)));
  const getInset = ({ x, y }: Point): number => x * flangeSlope + y * webSlope;

  const [outline] = getSectionOutline({ ...section, radiusMm: 0 });
  const minInset =
    'points' in outline
      ? outline.points.reduce((min, point) => Math.min(min, getInset(point)), 0)
      : getInset(outline.center) - outline.radius * Math.hypot(webSlope, flangeSlope);
  const longPointX = end === 'START' ? 0 : piece.lengthMm;
  return (point) => longPointX + inwardSign * (getInset(point) - minInset);
}

/** Where along the line of sight the outline of `face` is taken. */
export function getOutlineDepth(section: DrawnSection, face: Face): number {
  const { min, max } = getWall(section, face);
  if (isPrimaryView(face) && isOutermost(section, face)) return getViewDepth(section, face);
  return min === 0 ? 0 : (min + max) / 2;
}

/** Points across `face` from y = 0 upwards, whose x is their position along the line of sight. */
function listSurfacePoints(section: DrawnSection, face: Face): Point[] {
  const sizeMm = getViewSize(section, face);
  if (!isRound(section)) return [0, sizeMm].map((y) => ({ x: getOutlineDepth(section, face), y }));
  const radius = sizeMm / 2;
  const sweepRad = isPrimaryView(face) ? Math.PI : -Math.PI;
  return sampleArc({ x: radius, y: radius }, radius, -Math.PI / 2, sweepRad);
}

/** The line that the piece's end angles cut across `face`, from y = 0 upwards. */
export function traceEndCut(
  piece: NewPiece,
  section: DrawnSection,
  face: Face,
  end: PieceEnd,
): Point[] {
  const getX = createCutPlane(piece, section, end);
  return listSurfacePoints(section, face).map(({ x: depth, y }) => ({
    x: getX(isWebView(face) ? { x: depth, y } : { x: y, y: depth }),
    y,
  }));
}
