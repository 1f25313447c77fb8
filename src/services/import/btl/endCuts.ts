import type { EndAngles } from '@/services/model/angles';
import type { Face, Machining } from '@/services/model/machining';

import { roundMeasurement } from '../fields';

import type { Blank, EndCut, PartEnd } from './types';

const TOLERANCE_MM = 1;
const RADIANS_PER_DEGREE = Math.PI / 180;

/** A plane cut as x over the cross-section, with Y along the height and Z along the width. */
interface CutPlane {
  end: PartEnd;
  getX: (y: number, z: number) => number;
}

interface Point {
  xMm: number;
  yMm: number;
}

/** Returns the distance across the reference side and the depth below it, at Y and Z. */
function getSideCoordinates(side: number, blank: Blank, y: number, z: number): [number, number] {
  if (side === 1) return [z, y];
  if (side === 2) return [blank.heightMm - y, z];
  if (side === 3) return [blank.widthMm - z, blank.heightMm - y];
  return [y, blank.widthMm - z];
}

function createCutPlane(cut: EndCut, blank: Blank): CutPlane {
  const direction = cut.end === 'start' ? 1 : -1;
  const angle = cut.angleDeg * RADIANS_PER_DEGREE;
  const acrossSlope = direction / Math.tan(angle);
  const depthSlope =
    direction / Math.tan(cut.inclinationDeg * RADIANS_PER_DEGREE) / Math.sin(angle);
  return {
    end: cut.end,
    getX: (y, z) => {
      const [acrossMm, depthMm] = getSideCoordinates(cut.side, blank, y, z);
      return cut.xMm + (acrossMm - cut.yMm) * acrossSlope + (depthMm - cut.depthMm) * depthSlope;
    },
  };
}

/** Returns how far inside the blank's end the plane crosses each of the four long edges. */
function getInsets({ end, getX }: CutPlane, { lengthMm, heightMm, widthMm }: Blank): number[] {
  const positionsMm = [0, heightMm].flatMap((y) => [getX(y, 0), getX(y, widthMm)]);
  return positionsMm.map((xMm) => (end === 'start' ? xMm : lengthMm - xMm));
}

/** Returns the one cut that crosses the whole section at an end, if the end is that simple. */
function findMitre(planes: CutPlane[], end: PartEnd, blank: Blank): CutPlane | null {
  const endPlanes = planes.filter((plane) => plane.end === end);
  if (endPlanes.length !== 1) return null;
  const crossesSection = getInsets(endPlanes[0], blank).every((inset) => inset >= -TOLERANCE_MM);
  return crossesSection ? endPlanes[0] : null;
}

function getAngle(plane: CutPlane | null, y: number, z: number): number {
  if (!plane) return 0;
  return roundMeasurement(Math.atan(plane.getX(0, 0) - plane.getX(y, z)) / RADIANS_PER_DEGREE);
}

/** Sutherland–Hodgman: keeps the part of a convex polygon where `getClearance` is not negative. */
function clipPolygon(points: Point[], getClearance: (point: Point) => number): Point[] {
  return points.flatMap((from, index) => {
    const to = points[(index + 1) % points.length];
    const [fromClearance, toClearance] = [getClearance(from), getClearance(to)];
    const keptPoints = fromClearance >= 0 ? [from] : [];
    if (fromClearance * toClearance >= 0) return keptPoints;
    const share = fromClearance / (fromClearance - toClearance);
    const xMm = from.xMm + share * (to.xMm - from.xMm);
    return [...keptPoints, { xMm, yMm: from.yMm + share * (to.yMm - from.yMm) }];
  });
}

function buildOutline(face: Face, planes: CutPlane[], blank: Blank): Machining[] {
  const sizeMm = face === 'FRONT' ? blank.heightMm : blank.widthMm;
  let points: Point[] = [
    { xMm: 0, yMm: 0 },
    { xMm: blank.lengthMm, yMm: 0 },
    { xMm: blank.lengthMm, yMm: sizeMm },
    { xMm: 0, yMm: sizeMm },
  ];
  for (const { end, getX } of planes) {
    points = clipPolygon(points, ({ xMm, yMm }) => {
      const faceY = face === 'TOP' ? blank.heightMm : 0;
      const cutXMm = face === 'FRONT' ? getX(yMm, blank.widthMm) : getX(faceY, yMm);
      return end === 'start' ? xMm - cutXMm : cutXMm - xMm;
    });
  }
  const vertices = points.map(({ xMm, yMm }) => ({
    xMm: roundMeasurement(xMm),
    yMm: roundMeasurement(yMm),
    radiusMm: 0,
  }));
  return vertices.length >= 3 ? [{ type: 'OUTER_CONTOUR', face, vertices }] : [];
}

/**
 * Converts plane cuts to end angles. No angle describes an end that has several cuts or loses only
 * a corner: it is sawn square, and outlines show its shape.
 */
export function convertEndCuts(
  cuts: readonly EndCut[],
  blank: Blank,
): { angles: EndAngles; outlines: Machining[] } {
  const planes = cuts
    .map((cut) => createCutPlane(cut, blank))
    .filter((plane) => getInsets(plane, blank).some((inset) => inset > TOLERANCE_MM));
  const startMitre = findMitre(planes, 'start', blank);
  const endMitre = findMitre(planes, 'end', blank);
  const hasOnlyMitres = planes.every((plane) => plane === startMitre || plane === endMitre);
  const faces: Face[] = hasOnlyMitres ? [] : ['FRONT', 'TOP', 'BOTTOM'];
  return {
    angles: {
      webStartDeg: getAngle(startMitre, 1, 0),
      webEndDeg: getAngle(endMitre, 1, 0),
      flangeStartDeg: getAngle(startMitre, 0, 1),
      flangeEndDeg: getAngle(endMitre, 0, 1),
    },
    outlines: faces.flatMap((face) => buildOutline(face, planes, blank)),
  };
}
