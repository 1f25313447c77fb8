import type { Face, Machining, Vertex } from '@/services/model/machining';

import type { DataRow } from './rows';

interface Path {
  face: Face;
  vertices: Vertex[];
  isClosed: boolean;
}

function isSamePoint(left: Vertex, right: Vertex): boolean {
  return left.xMm === right.xMm && left.yMm === right.yMm;
}

/** A path ends where the face changes or where it returns to its first point. */
function splitPaths(rows: readonly DataRow[]): Path[] {
  const paths: Path[] = [];
  for (const { face, numbers, flags } of rows) {
    // These rows give the theoretical corner of a notch, which is not on the outline.
    if (flags[1] === 't' || flags[1] === 'w') continue;

    const vertex = { xMm: numbers[0], yMm: numbers[1], radiusMm: numbers[2] ?? 0 };
    const path = paths.at(-1);
    if (!path || path.isClosed || path.face !== face) {
      paths.push({ face, vertices: [vertex], isClosed: false });
    } else if (isSamePoint(vertex, path.vertices[path.vertices.length - 1])) {
      path.vertices[path.vertices.length - 1] = vertex;
    } else if (isSamePoint(vertex, path.vertices[0])) {
      path.isClosed = true;
    } else {
      path.vertices.push(vertex);
    }
  }
  return paths;
}

function isClockwise(vertices: readonly Vertex[]): boolean {
  const doubleArea = vertices.reduce((total, vertex, index) => {
    const next = vertices[(index + 1) % vertices.length];
    return total + vertex.xMm * next.yMm - next.xMm * vertex.yMm;
  }, 0);
  return doubleArea < 0;
}

/** Tekla signs the arcs of the top and rear outlines as seen from outside the piece. */
function correctArcSigns({ face, vertices }: Path): Vertex[] {
  if ((face !== 'TOP' && face !== 'REAR') || !isClockwise(vertices)) return vertices;
  return vertices.map((vertex) => ({ ...vertex, radiusMm: 0 - vertex.radiusMm }));
}

function splitPolygons(rows: readonly DataRow[]): Path[] {
  return splitPaths(rows).filter(({ vertices }) => vertices.length >= 2);
}

export function readOuterContours(rows: readonly DataRow[]): Machining[] {
  return splitPolygons(rows).map((path) => ({
    type: 'OUTER_CONTOUR',
    face: path.face,
    vertices: correctArcSigns(path),
  }));
}

export function readInnerContours(rows: readonly DataRow[]): Machining[] {
  return splitPolygons(rows).map(({ face, vertices }) => ({
    type: 'INNER_CONTOUR',
    face,
    vertices,
  }));
}

export function readLineMarkings(rows: readonly DataRow[]): Machining[] {
  return splitPaths(rows).map(({ face, vertices, isClosed }) => {
    const { xMm, yMm } = vertices[0];
    if (vertices.length === 1) return { type: 'PUNCH_MARK', face, xMm, yMm };
    const closingVertices = isClosed ? [{ xMm, yMm, radiusMm: 0 }] : [];
    return { type: 'LINE_MARKING', face, vertices: [...vertices, ...closingVertices] };
  });
}
