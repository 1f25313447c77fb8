import type { Callout } from './callouts';
import { getCalloutWidth } from './labelSpace';
import { LABEL_PITCH } from './styles';
import type { Ordinate, ViewLabels } from './viewLabels';

function sampleEvenly<Item>(items: Item[], count: number): Item[] {
  if (items.length <= count) return items;
  const step = (items.length - 1) / Math.max(1, count - 1);
  return Array.from({ length: count }, (_, index) => items[Math.round(index * step)]);
}

/** Corners are kept first, since a table of positions describes them less well than holes. */
function limitOrdinates(ordinates: Ordinate[], stripLength: number): Ordinate[] {
  const maxCount = Math.max(2, Math.floor(stripLength / LABEL_PITCH));
  const isCorner = ({ corners, valueMm }: Ordinate): boolean => corners.length > 0 || valueMm === 0;
  const corners = sampleEvenly(ordinates.filter(isCorner), maxCount);
  const centers = sampleEvenly(
    ordinates.filter((ordinate) => !isCorner(ordinate)),
    maxCount - corners.length,
  );
  return [...corners, ...centers].sort((left, right) => left.valueMm - right.valueMm);
}

function limitCallouts(callouts: Callout[], stripLength: number): Callout[] {
  const markingsLast = [
    ...callouts.filter(({ marking }) => !marking),
    ...callouts.filter(({ marking }) => marking),
  ];
  const keptCallouts = new Set<Callout>();
  let usedWidth = 0;
  for (const callout of markingsLast) {
    usedWidth += getCalloutWidth(callout);
    if (usedWidth > stripLength) break;
    keptCallouts.add(callout);
  }
  return callouts.filter((callout) => keptCallouts.has(callout));
}

/** Leaves out the labels of each kind that exceed the length of their strip. */
export function limitLabels(
  labels: ViewLabels,
  stripLengths: Record<'xOrdinates' | 'yOrdinates' | 'callouts', number>,
): ViewLabels {
  return {
    ...labels,
    xOrdinates: limitOrdinates(labels.xOrdinates, stripLengths.xOrdinates),
    yOrdinates: limitOrdinates(labels.yOrdinates, stripLengths.yOrdinates),
    callouts: limitCallouts(labels.callouts, stripLengths.callouts),
  };
}

export function countLabels({ xOrdinates, yOrdinates, callouts }: ViewLabels): number {
  return xOrdinates.length + yOrdinates.length + callouts.length;
}
