import type { EndAngles } from '@/services/model/angles';
import type { Face, MachiningOf } from '@/services/model/machining';

import { roundMeasurement } from '../fields';
import type { ImportIssue } from '../issues';

import type { DstvHeader } from './header';
import {
  getArcExtremes,
  getBounds,
  getOutlineAngles,
  isFullLengthRectangle,
  isStrip,
} from './outline';

export type Outline = MachiningOf<'OUTER_CONTOUR'>;

/** The angles that the geometry shows, or `null` where it shows none. */
type MeasuredAngles = Record<keyof EndAngles, number | null>;

const ANGLE_NAMES = ['webStartDeg', 'webEndDeg', 'flangeStartDeg', 'flangeEndDeg'] as const;
const WEB_FACES: Face[] = ['FRONT', 'REAR'];
const FLANGE_FACES: Face[] = ['BOTTOM', 'TOP'];

/** Smaller angles are modelling noise. */
const MIN_ANGLE_DEG = 0.3;
/** A steeper edge is a lengthwise taper, not an end cut. */
const MAX_MEASURED_ANGLE_DEG = 80;
const MAX_ANGLE_DIFFERENCE_DEG = 2;
const MAX_SIZE_DIFFERENCE_MM = 2;

function findOutline(outlines: readonly Outline[], faces: Face[]): Outline | undefined {
  return faces.flatMap((face) => outlines.filter((outline) => outline.face === face))[0];
}

/** Whether the outline is the whole face, which producers also write for unmachined pieces. */
export function isPlainOutline({ face, vertices }: Outline, header: DstvHeader): boolean {
  const { heightMm, widthMm } = header.section;
  const { minY, maxY } = getBounds(vertices);
  const faceSizeMm = (WEB_FACES.includes(face) ? heightMm : widthMm) ?? 0;
  return (
    maxY - minY >= faceSizeMm - MAX_SIZE_DIFFERENCE_MM &&
    isFullLengthRectangle(vertices, header.lengthsMm[0])
  );
}

/** Whether the outline is the unrolled surface of a round section, which no side view can show. */
export function isUnrolledOutline({ vertices }: Outline, { section }: DstvHeader): boolean {
  const isRound = section.type === 'ROUND' || section.type === 'TUBE_ROUND';
  return isRound && getBounds(vertices).maxY > (section.heightMm ?? 0) + MAX_SIZE_DIFFERENCE_MM;
}

export function isShapedPlate(outlines: readonly Outline[], { section }: DstvHeader): boolean {
  const outline = findOutline(outlines, WEB_FACES);
  return section.type === 'FLAT' && outline !== undefined && !isStrip(outline.vertices);
}

/** Returns the angle of the only cut plane at one end, towards `axis` (1 for Y, 2 for Z). */
function getCutPlaneAngle(endNormals: number[][], axis: number): number | null {
  if (endNormals.length !== 1) return null;
  return (Math.atan(endNormals[0][axis] / endNormals[0][0]) * 180) / Math.PI;
}

export function measureAngles(
  outlines: readonly Outline[],
  cutNormals: number[][],
): MeasuredAngles {
  const web = getOutlineAngles(findOutline(outlines, WEB_FACES)?.vertices ?? []);
  const flange = getOutlineAngles(findOutline(outlines, FLANGE_FACES)?.vertices ?? []);
  const startNormals = cutNormals.filter(([x]) => x < 0);
  const endNormals = cutNormals.filter(([x]) => x > 0);
  return {
    webStartDeg: web.startDeg ?? getCutPlaneAngle(startNormals, 1),
    webEndDeg: web.endDeg ?? getCutPlaneAngle(endNormals, 1),
    flangeStartDeg: flange.startDeg ?? getCutPlaneAngle(startNormals, 2),
    flangeEndDeg: flange.endDeg ?? getCutPlaneAngle(endNormals, 2),
  };
}

/** Takes each angle from the header, or from the geometry when the header has none. */
export function resolveAngles(headerAngles: EndAngles, measuredAngles: MeasuredAngles): EndAngles {
  const angles = { ...headerAngles };
  for (const name of ANGLE_NAMES) {
    if (Math.abs(angles[name]) >= MIN_ANGLE_DEG) continue;
    const measuredDeg = roundMeasurement(measuredAngles[name] ?? 0);
    const magnitudeDeg = Math.abs(measuredDeg);
    const isEndCut = magnitudeDeg >= MIN_ANGLE_DEG && magnitudeDeg <= MAX_MEASURED_ANGLE_DEG;
    angles[name] = isEndCut ? measuredDeg : 0;
  }
  return angles;
}

export function findAngleContradictions(
  headerAngles: EndAngles,
  measuredAngles: MeasuredAngles,
): ImportIssue[] {
  return ANGLE_NAMES.flatMap((name) => {
    const header = headerAngles[name];
    const outline = measuredAngles[name];
    if (outline === null || Math.abs(header) < MIN_ANGLE_DEG) return [];
    if (Math.abs(header - outline) <= MAX_ANGLE_DIFFERENCE_DEG) return [];
    return {
      code: 'ANGLE_CONTRADICTION',
      conflict: { header, outline: roundMeasurement(outline) },
    };
  });
}

export function findLengthContradictions(
  outlines: readonly Outline[],
  { lengthsMm, angles }: DstvHeader,
): ImportIssue[] {
  const hasFlangeCut = angles.flangeStartDeg !== 0 || angles.flangeEndDeg !== 0;
  // The long point can lie on a face that has no outline.
  if (!findOutline(outlines, hasFlangeCut ? FLANGE_FACES : WEB_FACES)) return [];

  const { minX, maxX } = getBounds(
    outlines.flatMap(({ vertices }) => [...vertices, ...getArcExtremes(vertices)]),
  );
  const extentMm = roundMeasurement(maxX - minX);
  if (lengthsMm.some((lengthMm) => Math.abs(lengthMm - extentMm) <= MAX_SIZE_DIFFERENCE_MM))
    return [];
  const conflict = { header: Math.max(...lengthsMm), outline: extentMm };
  return [{ code: 'LENGTH_CONTRADICTION', conflict }];
}
