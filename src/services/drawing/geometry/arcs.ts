import type { Vertex } from '@/services/model/machining';

import type { Point } from '../shapes/types';

/** The largest distance between an arc and the chords that replace it. */
const MAX_SAGITTA_MM = 0.05;
const MAX_CHORD_PAIR_COUNT = 32;
const MIN_EDGE_LENGTH_MM = 0.005;

/** A straight edge, or an arc of at most 180° that is counter-clockwise for a positive radius. */
export interface Edge {
  start: Point;
  end: Point;
  radiusMm: number;
}

export function getDistance(start: Point, end: Point): number {
  return Math.hypot(end.x - start.x, end.y - start.y);
}

export function getMidpoint(start: Point, end: Point): Point {
  return { x: (start.x + end.x) / 2, y: (start.y + end.y) / 2 };
}

export function listEdges(vertices: readonly Vertex[], isClosed: boolean): Edge[] {
  return (isClosed ? vertices : vertices.slice(0, -1))
    .map(({ xMm, yMm, radiusMm }, index) => {
      const next = vertices[(index + 1) % vertices.length];
      return { start: { x: xMm, y: yMm }, end: { x: next.xMm, y: next.yMm }, radiusMm };
    })
    .filter(({ start, end }) => getDistance(start, end) >= MIN_EDGE_LENGTH_MM);
}

/** A radius shorter than half the chord, which rounding in a file causes, gives a half circle. */
export function getArcCenter({ start, end, radiusMm }: Edge): Point {
  const chord = getDistance(start, end);
  const offset = Math.sqrt(Math.max(0, radiusMm ** 2 - chord ** 2 / 4)) * Math.sign(radiusMm);
  const { x, y } = getMidpoint(start, end);
  return {
    x: x - (offset * (end.y - start.y)) / chord,
    y: y + (offset * (end.x - start.x)) / chord,
  };
}

/** Lists points along an arc, both ends and the middle included. */
export function sampleArc(
  center: Point,
  radius: number,
  startRad: number,
  sweepRad: number,
): Point[] {
  const maxStepRad = Math.sqrt((8 * MAX_SAGITTA_MM) / radius);
  const pairCount = Math.ceil(Math.abs(sweepRad) / maxStepRad / 2);
  const stepCount = 2 * Math.min(Math.max(pairCount, 1), MAX_CHORD_PAIR_COUNT);
  const points: Point[] = [];
  for (let step = 0; step <= stepCount; step++) {
    const angleRad = startRad + (sweepRad * step) / stepCount;
    points.push({
      x: center.x + radius * Math.cos(angleRad),
      y: center.y + radius * Math.sin(angleRad),
    });
  }
  return points;
}

function listInnerPoints(edge: Edge): Point[] {
  const { start, end, radiusMm } = edge;
  if (radiusMm === 0) return [];
  const center = getArcCenter(edge);
  const radius = getDistance(center, start);
  const sweepRad = 2 * Math.asin(Math.min(1, getDistance(start, end) / (2 * radius)));
  const startRad = Math.atan2(start.y - center.y, start.x - center.x);
  return sampleArc(center, radius, startRad, sweepRad * Math.sign(radiusMm)).slice(1, -1);
}

/** Replaces the arcs of consecutive edges with chords. Closed edges end on their first point. */
export function flattenEdges(edges: readonly Edge[]): Point[] {
  if (edges.length === 0) return [];
  return [edges[0].start, ...edges.flatMap((edge) => [...listInnerPoints(edge), edge.end])];
}
