import { toDegrees } from '../shapes/angles';
import { createPolygon, createPolyline, getBounds } from '../shapes/paths';
import type { Bounds, Point, Polyline } from '../shapes/types';

import { type Edge, flattenEdges, getMidpoint } from './arcs';
import { dimensionEdges } from './edgeDimensions';
import { ANGLE_TOLERANCE_DEG, createOutlineFeature, getExtent } from './feature';
import { findSpans, isNear, TOLERANCE_MM } from './intervals';
import type { Feature, PieceEnd, ViewName } from './types';

/** Files give square ends with noise of about 0.1°. */
const SQUARE_TOLERANCE_DEG = 0.15;
const MAX_CUT_ANGLE_DEG = 80;
/** Of the face. Each of two cuts that meet in a point crosses about half of it. */
const MIN_CUT_FRACTION = 0.45;

interface Contour {
  viewName: ViewName;
  polygon: Polyline;
  bounds: Bounds;
  /** The piece's own angles in the plane of this contour. */
  endAnglesDeg: Record<PieceEnd, number>;
}

/** Signed like the piece's end angles. */
function getCutAngle({ start, end }: Edge): number {
  return toDegrees(Math.atan((start.x - end.x) / (end.y - start.y)));
}

/** Whether the edge is a side of the bar or a square end. */
function isStockEdge(edge: Edge, { minX, minY, maxX, maxY }: Bounds): boolean {
  const { start, end, radiusMm } = edge;
  if (radiusMm !== 0) return false;
  const isSquare = Math.abs(getCutAngle(edge)) < SQUARE_TOLERANCE_DEG;
  return (
    [minY, maxY].some((y) => isNear(start.y, y) && isNear(end.y, y)) ||
    [minX, maxX].some((x) => isNear(start.x, x) && isNear(end.x, x)) ||
    (isSquare && [minX, maxX].some((x) => isNear(start.x, x) || isNear(end.x, x)))
  );
}

function isOnBounds({ x, y }: Point, { minX, minY, maxX, maxY }: Bounds): boolean {
  return x === minX || x === maxX || y === minY || y === maxY;
}

/** The end of the piece that the edge is near, and from which no material hides it. */
function findExposedEnd({ start, end }: Edge, { polygon, bounds }: Contour): PieceEnd | null {
  const middle = getMidpoint(start, end);
  const reachMm = bounds.maxY - bounds.minY + Math.abs(end.x - start.x);
  if (!isNear(middle.x, bounds.minX, reachMm) && !isNear(middle.x, bounds.maxX, reachMm)) {
    return null;
  }
  const spans = findSpans([polygon], middle.y);
  if (spans.length === 0) return null;
  if (isNear(spans[0].min, middle.x)) return 'START';
  return isNear(spans[spans.length - 1].max, middle.x) ? 'END' : null;
}

/** A sloping edge is a saw cut when it crosses most of the face or has the piece's own angle. */
function findAngledCut(edge: Edge, contour: Contour): Feature | null {
  const { viewName, bounds, endAnglesDeg } = contour;
  const angleDeg = getCutAngle(edge);
  const slopeDeg = Math.abs(angleDeg);
  if (edge.radiusMm !== 0 || viewName === 'UNROLLED') return null;
  if (slopeDeg < SQUARE_TOLERANCE_DEG || slopeDeg > MAX_CUT_ANGLE_DEG) return null;

  const isLong =
    Math.abs(edge.end.y - edge.start.y) >= MIN_CUT_FRACTION * (bounds.maxY - bounds.minY);
  const hasEndAngle = (end: PieceEnd): boolean =>
    endAnglesDeg[end] !== 0 && isNear(endAnglesDeg[end], angleDeg, ANGLE_TOLERANCE_DEG);
  if (!isLong && !hasEndAngle('START') && !hasEndAngle('END')) return null;
  const end = findExposedEnd(edge, contour);
  if (!end || !(isLong || hasEndAngle(end))) return null;

  const points = [edge.start, edge.end];
  const spec = { type: 'ANGLED_CUT', angleDeg, end } as const;
  return createOutlineFeature(viewName, spec, createPolyline(points), {
    xPoints: points,
    yPoints: points,
    arcs: [],
  });
}

/** Splits the edges of a closed contour into the runs that `isIncluded` accepts. */
function listChains(edges: Edge[], isIncluded: boolean[], bounds: Bounds): Edge[][] {
  const startsChain = (index: number): boolean =>
    !isIncluded[(index + edges.length - 1) % edges.length] ||
    isOnBounds(edges[index].start, bounds);
  const firstIndex = Math.max(
    0,
    edges.findIndex((_, index) => startsChain(index)),
  );
  const chains: Edge[][] = [];
  for (let offset = 0; offset < edges.length; offset++) {
    const index = (firstIndex + offset) % edges.length;
    if (!isIncluded[index]) continue;
    if (chains.length === 0 || startsChain(index)) chains.push([]);
    chains[chains.length - 1].push(edges[index]);
  }
  return chains;
}

function findNotchEnd(notch: Bounds, { bounds }: Contour, cuts: Feature[]): PieceEnd | null {
  const touchesEnd = (end: PieceEnd, x: number, boundsX: number): boolean =>
    isNear(x, boundsX) ||
    cuts.some(
      ({ spec, xPoints }) =>
        'end' in spec && spec.end === end && xPoints.some((point) => point.x === x),
    );
  const isAtStart = touchesEnd('START', notch.minX, bounds.minX);
  const isAtEnd = touchesEnd('END', notch.maxX, bounds.maxX);
  if (isAtStart === isAtEnd) return null;
  return isAtStart ? 'START' : 'END';
}

function createNotch(chain: Edge[], contour: Contour, cuts: Feature[]): Feature[] {
  const points = flattenEdges(chain);
  const bounds = getBounds(points);
  const extent = getExtent(bounds);
  // The step that a mitre leaves across a wall has no area.
  if (Math.min(extent.lengthMm, extent.widthMm) < TOLERANCE_MM) return [];
  const end = findNotchEnd(bounds, contour, cuts);
  const spec = { type: 'NOTCH', ...extent, end } as const;
  return [
    createOutlineFeature(
      contour.viewName,
      spec,
      createPolyline(points),
      dimensionEdges(chain, false),
    ),
  ];
}

/** Finds the copes and the angled cuts that an outer contour describes. A rectangle has none. */
export function findContourFeatures(
  edges: Edge[],
  viewName: ViewName,
  endAnglesDeg: Record<PieceEnd, number>,
): Feature[] {
  const polygon = createPolygon(flattenEdges(edges));
  const contour = { viewName, polygon, bounds: getBounds(polygon.points), endAnglesDeg };
  const isStock = edges.map((edge) => isStockEdge(edge, contour.bounds));
  const edgeCuts = edges.map((edge, index) =>
    isStock[index] ? null : findAngledCut(edge, contour),
  );
  const cuts = edgeCuts.filter((cut) => cut !== null);
  const isNotchEdge = edges.map((_, index) => !isStock[index] && !edgeCuts[index]);
  const chains = listChains(edges, isNotchEdge, contour.bounds);
  return [...chains.flatMap((chain) => createNotch(chain, contour, cuts)), ...cuts];
}
