import type { Localizer } from '@/services/i18n/localizer';
import { groupBy } from '@/utils/collections';

import { isYDownwards } from '../geometry/faces';
import type { Feature, View } from '../geometry/types';
import { truncateText } from '../shapes/text';
import type { Point } from '../shapes/types';

import { describeSize, formatRadius } from './describeFeatures';

const MAX_MARKING_LENGTH = 20;

/** A note above the view, with a leader to one of its features. */
export interface Callout {
  text: string;
  target: Point;
  /** The leader stops this far from the target. */
  clearanceMm: number;
  /** Set for a marking, which is written on the piece instead when there is room. */
  marking?: { text: string; isVertical: boolean; groupId: string };
}

function prefixCount(count: number, text: string): string {
  return count > 1 ? `${count}× ${text}` : text;
}

/** The first of the points that are nearest to the row of callouts. */
function findTopmost(points: Point[], view: View): Point {
  const sign = isYDownwards(view.name) ? -1 : 1;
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
    const text = localizer.t(`drawing.features.${spec.type}`, { count: features.length, size });
    const clearanceMm = spec.type === 'SLOT' ? Math.min(spec.lengthMm, spec.widthMm) / 2 : 0;
    return [{ text, target, clearanceMm }];
  }
  const finish =
    spec.finish === 'PLAIN' ? '' : `, ${localizer.t(`drawing.finishes.${spec.finish}`)}`;
  return [
    { text: prefixCount(features.length, size + finish), target, clearanceMm: spec.diameterMm / 2 },
  ];
}

function listRadiusCallouts(view: View, localizer: Localizer): Callout[] {
  const allArcs = view.features.flatMap(({ arcs }) => arcs);
  const arcsByText = groupBy(allArcs, ({ radiusMm }) => formatRadius(radiusMm, localizer));
  return [...arcsByText].map(([text, arcs]) => {
    const middles = arcs.map(({ middle }) => middle);
    return {
      text: prefixCount(arcs.length, text),
      target: findTopmost(middles, view),
      clearanceMm: 0,
    };
  });
}

/** Lists the callouts of one view from left to right. */
export function listCallouts(view: View, localizer: Localizer): Callout[] {
  const groups = [...groupBy(view.features, ({ groupId }) => groupId).values()];
  return [
    ...groups.flatMap((features) => createGroupCallouts(features, view, localizer)),
    ...listRadiusCallouts(view, localizer),
  ].sort((left, right) => left.target.x - right.target.x);
}
