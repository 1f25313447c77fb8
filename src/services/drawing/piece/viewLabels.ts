import type { Localizer } from '@/services/i18n/localizer';

import { isMarking } from '../geometry/feature';
import type { Feature, PieceEnd, View } from '../geometry/types';
import type { Point } from '../shapes/types';

import { type Callout, listCallouts } from './callouts';
import { countDimensionSteps, describeSize, formatDimension } from './describeFeatures';

/** A running dimension from the view's origin. */
export interface Ordinate {
  valueMm: number;
  text: string;
  /** Holes and markings, all of which the extension line passes through. */
  centers: Point[];
  /** Points of an outline, of which the extension line reaches the nearest. */
  corners: Point[];
}

interface AngleLabel {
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
