import type { Vertex } from '@/services/model/machining';

/** Coordinates that differ by no more than this are rounding noise. */
const TOLERANCE_MM = 0.6;

/** An edge is a whole end cut when it crosses this share of the face; flanges may step the rest. */
const MIN_END_EDGE_SHARE = 0.8;

export interface Bounds {
  minX: number;
  maxX: number;
  minY: number;
  maxY: number;
}

/** The angles of a face's end cuts; `null` where an end is not one straight edge. */
export interface OutlineAngles {
  startDeg: number | null;
  endDeg: number | null;
}

function isNear(leftMm: number, rightMm: number): boolean {
  return Math.abs(leftMm - rightMm) <= TOLERANCE_MM;
}

function hasArcs(vertices: readonly Vertex[]): boolean {
  return vertices.some(({ radiusMm }) => radiusMm !== 0);
}

/** Bounds the vertices; an arc can reach further. */
export function getBounds(vertices: readonly Vertex[]): Bounds {
  const bounds = { minX: Infinity, maxX: -Infinity, minY: Infinity, maxY: -Infinity };
  for (const { xMm, yMm } of vertices) {
    bounds.minX = Math.min(bounds.minX, xMm);
    bounds.maxX = Math.max(bounds.maxX, xMm);
    bounds.minY = Math.min(bounds.minY, yMm);
    bounds.maxY = Math.max(bounds.maxY, yMm);
  }
  return bounds;
}

/** Returns the points at which the outline's arcs reach furthest along the piece. */
export function getArcExtremes(vertices: readonly Vertex[]): Vertex[] {
  return vertices.flatMap((from, index) => {
    if (from.radiusMm === 0) return [];
    const to = vertices[(index + 1) % vertices.length];
    const deltaX = to.xMm - from.xMm;
    const deltaY = to.yMm - from.yMm;
    const chordMm = Math.hypot(deltaX, deltaY);
    const apothemMm = Math.sqrt(Math.max(0, from.radiusMm ** 2 - chordMm ** 2 / 4));
    const centreOffset = (Math.sign(from.radiusMm) * apothemMm) / chordMm;
    const centreX = from.xMm + deltaX / 2 - centreOffset * deltaY;
    const centreY = from.yMm + deltaY / 2 + centreOffset * deltaX;

    const crossesCentreLine = (from.yMm - centreY) * (to.yMm - centreY) < 0;
    if (!crossesCentreLine) return [];
    return { xMm: centreX + Math.sign(deltaY) * from.radiusMm, yMm: centreY, radiusMm: 0 };
  });
}

function isOnLine(point: Vertex, from: Vertex, to: Vertex): boolean {
  const deltaX = to.xMm - from.xMm;
  const deltaY = to.yMm - from.yMm;
  const crossProduct = deltaX * (point.yMm - from.yMm) - deltaY * (point.xMm - from.xMm);
  return Math.abs(crossProduct) <= TOLERANCE_MM * Math.hypot(deltaX, deltaY);
}

/** Drops the vertices in the middle of straight edges. */
function getCorners(vertices: readonly Vertex[]): Vertex[] {
  const corners: Vertex[] = [];
  vertices.forEach((vertex, index) => {
    const previous = corners.at(-1) ?? vertices[vertices.length - 1];
    const next = vertices[index + 1] ?? corners[0] ?? vertex;
    if (hasArcs([previous, vertex]) || !isOnLine(vertex, previous, next)) corners.push(vertex);
  });
  return corners;
}

/** Whether a saw can cut the outline from a flat bar: parallel sides, straight or angled ends. */
export function isStrip(vertices: readonly Vertex[]): boolean {
  const { minY, maxY } = getBounds(vertices);
  const corners = getCorners(vertices);
  return (
    !hasArcs(vertices) &&
    corners.length <= 4 &&
    corners.every(({ yMm }) => isNear(yMm, minY) || isNear(yMm, maxY))
  );
}

/** Whether the outline is a rectangle from 0 to `lengthMm`. */
export function isFullLengthRectangle(vertices: readonly Vertex[], lengthMm: number): boolean {
  return (
    isStrip(vertices) &&
    getCorners(vertices).filter(({ xMm }) => isNear(xMm, 0) || isNear(xMm, lengthMm)).length === 4
  );
}

export function getOutlineAngles(vertices: readonly Vertex[]): OutlineAngles {
  const { minX, maxX, minY, maxY } = getBounds(vertices);
  const corners = getCorners(vertices);
  const angles: OutlineAngles = { startDeg: null, endDeg: null };

  corners.forEach((from, index) => {
    const to = corners[(index + 1) % corners.length];
    const riseMm = to.yMm - from.yMm;
    if (from.radiusMm !== 0 || Math.abs(riseMm) <= MIN_END_EDGE_SHARE * (maxY - minY)) return;
    const end = from.xMm + to.xMm < minX + maxX ? 'startDeg' : 'endDeg';
    angles[end] = (Math.atan((from.xMm - to.xMm) / riseMm) * 180) / Math.PI;
  });
  return angles;
}
