import { getSubpathBounds } from '../shapes/paths';
import type { Bounds, Point, Subpath } from '../shapes/types';

import { isWebView } from './faces';
import { isNear } from './intervals';
import type { Feature, FeatureSpec, OutlineDimensions, ViewName } from './types';

export const ANGLE_TOLERANCE_DEG = 0.3;

/** Hides the floating-point noise that would split equal features into two groups. */
export function roundSize(sizeMm: number): number {
  return Math.round(sizeMm * 100) / 100;
}

export function getExtent({ minX, minY, maxX, maxY }: Bounds): {
  lengthMm: number;
  widthMm: number;
} {
  return { lengthMm: roundSize(maxX - minX), widthMm: roundSize(maxY - minY) };
}

function getGroupId(viewName: ViewName, spec: FeatureSpec): string {
  // One saw cut crosses both of two opposite faces.
  const location = spec.type === 'ANGLED_CUT' ? isWebView(viewName) : viewName;
  const values = Object.values(spec).map((value) =>
    typeof value === 'number' ? Math.round(value * 10) : value,
  );
  return `${location}|${values.join('|')}`;
}

/** Creates a feature that one point locates. */
export function createPointFeature(
  viewName: ViewName,
  spec: FeatureSpec,
  position: Point,
  subpath: Subpath = { center: position, radius: 0 },
): Feature {
  const points = [position];
  const groupId = getGroupId(viewName, spec);
  return { groupId, viewName, spec, subpath, position, xPoints: points, yPoints: points, arcs: [] };
}

/** Creates a feature that is dimensioned along its outline. */
export function createOutlineFeature(
  viewName: ViewName,
  spec: FeatureSpec,
  subpath: Subpath,
  dimensions: OutlineDimensions,
): Feature {
  const { minX, minY } = getSubpathBounds(subpath);
  const groupId = getGroupId(viewName, spec);
  return { groupId, viewName, spec, subpath, position: { x: minX, y: minY }, ...dimensions };
}

export function isMarking({ type }: FeatureSpec): boolean {
  return type === 'TEXT_MARKING' || type === 'LINE_MARKING' || type === 'PUNCH_MARK';
}

/** Whether the feature is a closed shape cut through its wall. */
export function isThrough(spec: FeatureSpec): boolean {
  return spec.type === 'OPENING' || ('depthMm' in spec && spec.depthMm === null);
}

export function isSameCut(left: FeatureSpec, right: FeatureSpec): boolean {
  if (left.type !== 'ANGLED_CUT' || right.type !== 'ANGLED_CUT') return false;
  return left.end === right.end && isNear(left.angleDeg, right.angleDeg, ANGLE_TOLERANCE_DEG);
}
