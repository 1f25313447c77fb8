import { getBounds } from '../shapes/paths';
import type { Polyline } from '../shapes/types';

import type { Interval } from './types';

/** Coordinates in a file that differ by less than this mean the same position. */
export const TOLERANCE_MM = 0.5;

export function isNear(left: number, right: number, tolerance = TOLERANCE_MM): boolean {
  return Math.abs(left - right) <= tolerance;
}

/** Sorts `intervals` and joins those that are at most `maxGap` apart. */
export function mergeIntervals(intervals: readonly Interval[], maxGap = 0): Interval[] {
  const merged: Interval[] = [];
  for (const { min, max } of [...intervals].sort((left, right) => left.min - right.min)) {
    const last = merged[merged.length - 1];
    if (last && min - last.max <= maxGap) last.max = Math.max(last.max, max);
    else merged.push({ min, max });
  }
  return merged;
}

/** The parts of `whole` that `covers` leave, without slivers. */
export function subtractIntervals(whole: Interval, covers: readonly Interval[]): Interval[] {
  const parts: Interval[] = [];
  let min = whole.min;
  for (const cover of mergeIntervals(covers)) {
    parts.push({ min, max: Math.min(cover.min, whole.max) });
    min = Math.max(min, cover.max);
  }
  parts.push({ min, max: whole.max });
  return parts.filter((part) => part.max - part.min > TOLERANCE_MM);
}

function findPolygonSpans({ points }: Polyline, y: number): Interval[] {
  const crossings: number[] = [];
  points.forEach((start, index) => {
    const end = points[(index + 1) % points.length];
    if (Math.min(start.y, end.y) <= y && y < Math.max(start.y, end.y)) {
      crossings.push(start.x + ((y - start.y) * (end.x - start.x)) / (end.y - start.y));
    }
  });
  return crossings
    .sort((left, right) => left - right)
    .flatMap((min, index) => (index % 2 === 0 ? [{ min, max: crossings[index + 1] }] : []));
}

/** The stretches of the horizontal line at `y` that lie inside `polygons`, from left to right. */
export function findSpans(polygons: readonly Polyline[], y: number): Interval[] {
  return mergeIntervals(polygons.flatMap((polygon) => findPolygonSpans(polygon, y)));
}

export function getXInterval(polylines: readonly Polyline[]): Interval {
  const { minX, maxX } = getBounds(polylines.flatMap(({ points }) => points));
  return { min: minX, max: maxX };
}
