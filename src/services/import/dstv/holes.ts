import type { Face, Machining, MachiningOf } from '@/services/model/machining';

import { roundMeasurement } from '../fields';

import type { DataRow } from './rows';

const FINISHES: Partial<Record<string, MachiningOf<'HOLE'>['finish']>> = {
  g: 'THREAD',
  l: 'THREAD',
  s: 'COUNTERSINK',
};

const DIAMETER_INDEX = 2;

/** Reads `x y[type] diameter [depth[l width height angle]]`. */
export function readHole({ face, numbers, flags }: DataRow): Machining {
  const [xMm, yMm, diameterMm, depth = 0] = numbers;
  const typeFlag = flags[1] ?? '';
  const slotFlagIndex = flags.indexOf('l', DIAMETER_INDEX);
  const depthMm = depth > 0 && slotFlagIndex !== DIAMETER_INDEX ? depth : null;
  const [extensionXMm = 0, extensionYMm = 0, angleDeg = 0] =
    slotFlagIndex < 0 ? [] : numbers.slice(slotFlagIndex + 1);

  if (extensionXMm !== 0 || extensionYMm !== 0) {
    return {
      type: 'SLOT',
      face,
      xMm,
      yMm,
      diameterMm,
      depthMm,
      extensionXMm,
      extensionYMm,
      angleDeg,
    };
  }
  if (typeFlag === 'm' || diameterMm === 0) return { type: 'PUNCH_MARK', face, xMm, yMm };
  return {
    type: 'HOLE',
    face,
    xMm,
    yMm,
    diameterMm,
    depthMm,
    finish: FINISHES[typeFlag] ?? 'PLAIN',
  };
}

function getDirection(origin: number[], target: number[]): number[] {
  const offsets = [0, 1, 2].map((axis) => target[axis] - origin[axis]);
  return offsets.map((offset) => offset / Math.hypot(...offsets));
}

function getNearestFace(xAxis: number[], yAxis: number[]): Face {
  const normalY = xAxis[2] * yAxis[0] - xAxis[0] * yAxis[2];
  const normalZ = xAxis[0] * yAxis[1] - xAxis[1] * yAxis[0];
  if (Math.abs(normalZ) >= Math.abs(normalY)) return normalZ >= 0 ? 'FRONT' : 'REAR';
  return normalY > 0 ? 'TOP' : 'BOTTOM';
}

/**
 * Moves a row of an extra plane to the face that is most nearly parallel to it. `planeRows` give
 * the plane's origin and a point on each of its axes. Returns `null` when they define no plane.
 */
export function projectRow(row: DataRow, planeRows: readonly DataRow[]): DataRow | null {
  const coordinates = planeRows.flatMap(({ numbers }) => numbers);
  const [origin, xPoint, yPoint] = [0, 3, 6].map((start) => coordinates.slice(start, start + 3));
  const xAxis = getDirection(origin, xPoint);
  const yAxis = getDirection(origin, yPoint);
  if (![...xAxis, ...yAxis].every(Number.isFinite)) return null;

  const [planeX, planeY, ...otherNumbers] = row.numbers;
  const [x, y, z] = origin.map((start, axis) =>
    roundMeasurement(start + planeX * xAxis[axis] + planeY * yAxis[axis]),
  );
  const face = getNearestFace(xAxis, yAxis);
  return {
    ...row,
    face,
    numbers: [x, face === 'FRONT' || face === 'REAR' ? y : z, ...otherNumbers],
  };
}
