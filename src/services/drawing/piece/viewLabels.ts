import type { Localizer } from '@/services/i18n/localizer';
import { groupBy } from '@/utils/collections';

import { isMarking } from '../geometry/feature';
import type { Feature, PieceEnd, View } from '../geometry/types';
import { truncateText } from '../shapes/text';
import type { Point } from '../shapes/types';
import {
  countDimensionSteps,
  describeSize,
  formatDimension,
  formatRadius,
} from './describeFeatures';

const MAX_MARKING_LENGTH = 20;

/** A running dimension from the view's origin. */
export interface Ordinate {
  valueMm: number;
  text: string;
  /** Holes and markings, all of which the extension line passes through. */
  centers: Point[];
  /** Points of an outline, of which the extension line reaches the nearest. */
  corners: Point[];
}

/** A note above the view, with a leader to one of its features. */
export interface Callout {
  text: string;
  target: Point;
  /** The leader stops this far from the target. */
  clearanceMm: number;
  /** Set for a marking, which is written on the piece instead when there is room. */
  marking?: { text: string; isVertical: boolean; groupId: string };
}

export interface AngleLabel {
  text: string;
  end: PieceEnd;
  longPoint: Point;
  shortPoint: Point;
}

export interface ViewLabels {
  view: View;
  caption: string;
  xOrdinates: Ordinate[];
  yOrdinates: Ordinate[];
  callouts: Callout[];
  angleLabels: AngleLabel[];
}

/** Seen from outside with x to the right, y runs down the page on these faces. */
export function isYDownwards({ name }: View): boolean {
  return name === 'TOP' || name === 'REAR';
}

function isCentered({ spec }: Feature): boolean {
  return spec.type === 'HOLE' || spec.type === 'SLOT' || isMarking(spec);
}

function listOrdinates(view: View, axis: 'x' | 'y', localizer: Localizer): Ordinate[] {
  const ordinates = new Map<number, Ordinate>();
  const getOrdinate = (valueMm: number): Ordinate => {
    const key = countDimensionSteps(valueMm, localizer);
    const ordinate = ordinates.get(key) ?? {
      valueMm,
      text: formatDimension(valueMm, localizer),
      centers: [],
      corners: [],
    };
    ordinates.set(key, ordinate);
    return ordinate;
  };

  const pointsKey = axis === 'x' ? 'xPoints' : 'yPoints';
  const originPoints = view.layers
    .flatMap(({ points }) => points)
    .filter((point) => Math.round(point[axis]) === 0);
  getOrdinate(0).corners.push(...originPoints);
  for (const point of view[pointsKey]) getOrdinate(point[axis]).corners.push(point);
  for (const feature of view.features) {
    const role = isCentered(feature) ? 'centers' : 'corners';
    for (const point of feature[pointsKey]) getOrdinate(point[axis])[role].push(point);
  }
  return [...ordinates.values()].sort((left, right) => left.valueMm - right.valueMm);
}

function prefixCount(count: number, text: string): string {
  return count > 1 ? `${count}× ${text}` : text;
}

/** The first of the points that are nearest to the row of callouts. */
function findTopmost(points: Point[], view: View): Point {
  const sign = isYDownwards(view) ? -1 : 1;
  return points.reduce((top, point) => {
    const rise = sign * (point.y - top.y);
    return rise > 0 || (rise === 0 && point.x < top.x) ? point : top;
  });
}

function createGroupCallouts(features: Feature[], view: View, localizer: Localizer): Callout[] {
  const { spec, groupId } = features[0];
  const target = findTopmost(
    features.map(({ position }) => position),
    view,
  );
  if (spec.type === 'TEXT_MARKING') {
    const marking = { ...spec, text: truncateText(spec.text, MAX_MARKING_LENGTH), groupId };
    const text = prefixCount(features.length, describeSize(marking, localizer));
    return [{ text, target, clearanceMm: 0, marking: features.length === 1 ? marking : undefined }];
  }
  if (!('depthMm' in spec)) return [];

  const size = describeSize(spec, localizer);
  if (spec.type !== 'HOLE') {
    const text = prefixCount(features.length, features.length > 1 ? `(${size})` : size);
    const clearanceMm = spec.type === 'SLOT' ? Math.min(spec.lengthMm, spec.widthMm) / 2 : 0;
    return [{ text, target, clearanceMm }];
  }
  const finish =
    spec.finish === 'PLAIN' ? '' : `, ${localizer.t(`drawing.finishes.${spec.finish}`)}`;
  return [
    { text: prefixCount(features.length, size + finish), target, clearanceMm: spec.diameterMm / 2 },
  ];
}

function listCallouts(view: View, localizer: Localizer): Callout[] {
  const groups = [...groupBy(view.features, ({ groupId }) => groupId).values()];
  const allArcs = view.features.flatMap(({ arcs }) => arcs);
  const radiusCallouts = [
    ...groupBy(allArcs, ({ radiusMm }) => formatRadius(radiusMm, localizer)),
  ].map(([text, arcs]) => ({
    text: prefixCount(arcs.length, text),
    target: findTopmost(
      arcs.map(({ middle }) => middle),
      view,
    ),
    clearanceMm: 0,
  }));
  return [
    ...groups.flatMap((features) => createGroupCallouts(features, view, localizer)),
    ...radiusCallouts,
  ].sort((left, right) => left.target.x - right.target.x);
}

function listAngleLabels({ features }: View, localizer: Localizer): AngleLabel[] {
  return features.flatMap(({ spec, subpath }) => {
    if (spec.type !== 'ANGLED_CUT' || !('points' in subpath)) return [];
    const inwardSign = spec.end === 'START' ? 1 : -1;
    const [longPoint, shortPoint] = [...subpath.points].sort(
      (left, right) => inwardSign * (left.x - right.x),
    );
    return [{ text: describeSize(spec, localizer), end: spec.end, longPoint, shortPoint }];
  });
}

/** Lists the texts of one view. An ordinate that another dimension already gives is left out. */
export function listViewLabels(view: View, lengthMm: number, localizer: Localizer): ViewLabels {
  const lengthStepCount = countDimensionSteps(lengthMm, localizer);
  const xOrdinates = listOrdinates(view, 'x', localizer).filter(
    ({ valueMm }) => countDimensionSteps(valueMm, localizer) !== lengthStepCount,
  );
  const yOrdinates = listOrdinates(view, 'y', localizer);
  const sideStepCounts = [0, countDimensionSteps(view.bounds.maxY, localizer)];
  const isOnlyWidth =
    view.name !== 'FRONT' &&
    yOrdinates.every(({ valueMm }) =>
      sideStepCounts.includes(countDimensionSteps(valueMm, localizer)),
    );
  return {
    view,
    caption: localizer.t(`drawing.views.${view.name}`),
    xOrdinates: xOrdinates.some(({ valueMm }) => valueMm !== 0) ? xOrdinates : [],
    yOrdinates:
      yOrdinates.length > 1 && !(isOnlyWidth && view.features.length === 0) ? yOrdinates : [],
    callouts: listCallouts(view, localizer),
    angleLabels: listAngleLabels(view, localizer),
  };
}
