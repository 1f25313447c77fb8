import type { Interval } from '../geometry/types';
import { getBounds } from '../shapes/paths';
import type { Bounds, Point, Subpath } from '../shapes/types';

import type { LabelSpace } from './labelSpace';
import { LABEL_PITCH } from './styles';
import type { ViewLabels } from './viewLabels';

/** Keeps the smallest hole visible. */
const MIN_RADIUS = 1;

/** A lengthwise view at its position on the page. */
export interface PlacedView extends ViewLabels {
  space: LabelSpace;
  /** The rows of the page that hold the view itself. */
  band: Interval;
  toPage: (point: Point) => Point;
}

/** The part of the page that the view's material covers. */
export function getBodyBounds({ view, toPage }: PlacedView): Bounds {
  return getBounds(view.layers.flatMap(({ points }) => points).map(toPage));
}

/** The outer labels beside a view overhang it by half their height. */
export function getLabelColumn({ band }: PlacedView): Interval {
  return { min: band.min - LABEL_PITCH / 2, max: band.max + LABEL_PITCH / 2 };
}

export function mapSubpaths(
  subpaths: Subpath[],
  toPage: (point: Point) => Point,
  scale: number,
): Subpath[] {
  return subpaths.map((subpath) =>
    'points' in subpath
      ? { points: subpath.points.map(toPage), isClosed: subpath.isClosed }
      : { center: toPage(subpath.center), radius: Math.max(MIN_RADIUS, subpath.radius * scale) },
  );
}
