import type { Bounds, PathShape, PathStyle, Point, Polyline, Subpath } from './types';

export function createLine(x1: number, y1: number, x2: number, y2: number): Polyline {
  return {
    points: [
      { x: x1, y: y1 },
      { x: x2, y: y2 },
    ],
    isClosed: false,
  };
}

export function createPolygon(points: Point[]): Polyline {
  return { points, isClosed: true };
}

export function createPolyline(points: Point[]): Polyline {
  return { points, isClosed: false };
}

export function createRectangle({ minX, minY, maxX, maxY }: Bounds): Polyline {
  return createPolygon([
    { x: minX, y: minY },
    { x: maxX, y: minY },
    { x: maxX, y: maxY },
    { x: minX, y: maxY },
  ]);
}

/** Returns one shape, or none when there are no subpaths. */
export function createPaths(subpaths: Subpath[], style: PathStyle): PathShape[] {
  return subpaths.length === 0 ? [] : [{ type: 'path', subpaths, ...style }];
}

export function getBounds(points: readonly Point[]): Bounds {
  const bounds = { minX: Infinity, minY: Infinity, maxX: -Infinity, maxY: -Infinity };
  for (const { x, y } of points) {
    if (x < bounds.minX) bounds.minX = x;
    if (x > bounds.maxX) bounds.maxX = x;
    if (y < bounds.minY) bounds.minY = y;
    if (y > bounds.maxY) bounds.maxY = y;
  }
  return bounds;
}

/** Points that have the same bounds as `subpath`. */
export function getExtremePoints(subpath: Subpath): Point[] {
  if ('points' in subpath) return subpath.points;
  const { center, radius } = subpath;
  return [
    { x: center.x - radius, y: center.y - radius },
    { x: center.x + radius, y: center.y + radius },
  ];
}

export function getSubpathBounds(subpath: Subpath): Bounds {
  return getBounds(getExtremePoints(subpath));
}

export function growBounds({ minX, minY, maxX, maxY }: Bounds, margin: number): Bounds {
  return { minX: minX - margin, minY: minY - margin, maxX: maxX + margin, maxY: maxY + margin };
}

export function doBoundsOverlap(left: Bounds, right: Bounds): boolean {
  return (
    left.minX < right.maxX &&
    right.minX < left.maxX &&
    left.minY < right.maxY &&
    right.minY < left.maxY
  );
}

export function containsBounds(outer: Bounds, inner: Bounds): boolean {
  return (
    inner.minX >= outer.minX &&
    inner.maxX <= outer.maxX &&
    inner.minY >= outer.minY &&
    inner.maxY <= outer.maxY
  );
}
