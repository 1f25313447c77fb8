import { sumBy } from '@/utils/collections';

import { isNear, mergeIntervals } from '../geometry/intervals';
import type { Interval, PieceGeometry } from '../geometry/types';
import type { Subpath } from '../shapes/types';

/** The length of a piece, and the stretches of it that no view has anything in. */
export interface Stretches extends Interval {
  gaps: Interval[];
}

/** Maps x along the piece to the page. Every view shares it, which keeps them aligned. */
interface LengthAxis {
  width: number;
  /** The middles of the shortened gaps. */
  breakOffsets: number[];
  getOffset: (xMm: number) => number;
}

function getLength({ min, max }: Interval): number {
  return max - min;
}

/** Only a horizontal edge can be shortened without changing a shape. */
function listDetailIntervals(subpath: Subpath): Interval[] {
  if ('center' in subpath) {
    return [{ min: subpath.center.x - subpath.radius, max: subpath.center.x + subpath.radius }];
  }
  const { points, isClosed } = subpath;
  let previous = points[isClosed ? points.length - 1 : 0];
  const intervals = [{ min: previous.x, max: previous.x }];
  for (const point of points) {
    const current = intervals[intervals.length - 1];
    if (isNear(previous.y, point.y)) {
      intervals.push({ min: point.x, max: point.x });
    } else {
      current.min = Math.min(current.min, point.x);
      current.max = Math.max(current.max, point.x);
    }
    previous = point;
  }
  return intervals;
}

export function findStretches({ views, section, startMm, lengthMm }: PieceGeometry): Stretches {
  const subpaths = views.flatMap(({ layers, features }) => [
    ...layers,
    ...features.map(({ subpath }) => subpath),
  ]);
  const ends = [0, startMm + lengthMm].map((x) => ({ min: x, max: x }));
  const minGapMm = Math.max(section.heightMm, section.widthMm);
  const details = mergeIntervals([...ends, ...subpaths.flatMap(listDetailIntervals)], minGapMm);
  return {
    min: details[0].min,
    max: details[details.length - 1].max,
    gaps: details.slice(1).map(({ min }, index) => ({ min: details[index].max, max: min })),
  };
}

/** The width of the axis with every gap shortened to `minGapWidth`. */
export function getMinAxisWidth(stretches: Stretches, scale: number, minGapWidth: number): number {
  const savedWidth = sumBy(stretches.gaps, (gap) =>
    Math.max(0, getLength(gap) * scale - minGapWidth),
  );
  return getLength(stretches) * scale - savedWidth;
}

/** Shortens the fewest, longest gaps that make the piece fit, all to one width. */
function selectBreaks(
  stretches: Stretches,
  scale: number,
  { maxWidth, minGapWidth }: AxisLimits,
): { gaps: Interval[]; gapWidth: number } {
  const gaps: Interval[] = [];
  let freeWidth = maxWidth - getLength(stretches) * scale;
  for (const gap of [...stretches.gaps].sort((left, right) => getLength(right) - getLength(left))) {
    const trueWidth = getLength(gap) * scale;
    // A whole gap must not look longer than a shortened one, which is the longer of the two.
    const isFitting = freeWidth >= gaps.length * Math.max(minGapWidth, trueWidth);
    if (isFitting || trueWidth <= minGapWidth) break;
    gaps.push(gap);
    freeWidth += trueWidth;
  }
  const gapWidth = gaps.length === 0 ? 0 : Math.max(minGapWidth, freeWidth / gaps.length);
  return { gaps: gaps.sort((left, right) => left.min - right.min), gapWidth };
}

interface AxisLimits {
  maxWidth: number;
  minGapWidth: number;
}

export function createLengthAxis(
  stretches: Stretches,
  scale: number,
  limits: AxisLimits,
): LengthAxis {
  const { gaps, gapWidth } = selectBreaks(stretches, scale, limits);
  const getOffset = (xMm: number): number => {
    let offset = (xMm - stretches.min) * scale;
    for (let index = 0; index < gaps.length && gaps[index].min < xMm; index++) {
      const { min, max } = gaps[index];
      offset -= ((xMm < max ? xMm : max) - min) * (scale - gapWidth / (max - min));
    }
    return offset;
  };
  const breakOffsets = gaps.map(({ min, max }) => getOffset((min + max) / 2));
  return { width: getOffset(stretches.max), breakOffsets, getOffset };
}
